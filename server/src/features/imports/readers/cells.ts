import { CalendarDate, isBlank, ReleaseYear } from '@taste-archive/contract';
import { memoize } from 'es-toolkit';
import { plainText } from './plain-text';
import { Skip, unreadable } from './refusals';

const YEAR_FIRST = /^(\d{4})[-/.](\d\d?)[-/.](\d\d?)(?:[ T]\d\d?:.*)?$/;
const YEAR_LAST = /^\d\d?[-/. ]+(?:\d\d?|\p{L}+)[-/. ]+\d{2,4}\b|^\p{L}+ \d\d?, \d{4}$|^\d{5}$/u;
const THOUSANDS_SEPARATOR = /[,. ](?=\d{3}\b)/g;

export const columnKey = (name: string): string => name.toLowerCase().replace(/[^a-z\d]/g, '');

/** For the few names that readers ask for. */
const keyOf = memoize(columnKey);

/** Without control characters, and with one spelling of accents and line ends. */
export const storable = (text: string): string =>
  text
    .replace(/\r\n?/g, '\n')
    .replace(/[^\P{Cc}\t\n]|\p{Surrogate}/gu, '')
    .normalize()
    .trim();

/** For naming a value in a message. */
export const excerpt = (text: string): string =>
  storable(text.length > 200 ? `${text.slice(0, 200)}…` : text);

export const oneLine = (text: string): string => text.replace(/\s+/g, ' ').trim();

/** Noon in UTC is the same day almost everywhere. */
export const noonOf = (day: string | null): string | null => day && `${day}T12:00:00.000Z`;

/** A row of a CSV file, read by column name. A column that the file lacks is empty. */
export class Cells {
  constructor(
    private readonly columns: Map<string, number>,
    private readonly values: string[],
    private readonly place: { file: string; line: number },
  ) {}

  has(column: string): boolean {
    return this.columns.has(keyOf(column));
  }

  raw(column: string): string {
    return storable(this.values[this.columns.get(keyOf(column)) ?? -1] ?? '');
  }

  text(column: string): string {
    return oneLine(this.raw(column));
  }

  keyword(column: string): string {
    return this.text(column).normalize('NFKC').toLowerCase();
  }

  commaSeparated(column: string): string[] {
    const values = this.text(column).split(',').map(oneLine);
    return [...new Set(values)].filter((value) => !isBlank(value));
  }

  prose(column: string): string | null {
    const text = storable(plainText(this.raw(column)));
    return isBlank(text) ? null : text;
  }

  year(column: string): number | null {
    const text = this.keyword(column);
    if (!text) return null;
    const year = Number(text.replace(THOUSANDS_SEPARATOR, ''));
    if (!Number.isInteger(year)) this.reject(column, text, 'a year');
    return ReleaseYear.safeParse(year).data ?? null;
  }

  /** Empty unless every digit is there: rounded to 1.27E+07, many ids would be one. */
  numericId(column: string): string {
    const text = this.keyword(column).replace(THOUSANDS_SEPARATOR, '');
    return /^(\d+)(\.0+)?$/.exec(text)?.[1] ?? '';
  }

  /** To the nearest half star, a quarter rounding up. Zero means unrated. */
  stars(column: string, outOf: 5 | 10): number | null {
    const text = this.keyword(column);
    const rating = Number(text.replace(',', '.'));
    if (!(rating >= 0 && rating <= outOf)) this.reject(column, text, `a rating up to ${outOf}`);
    return rating ? Math.max(1, Math.round((rating * 10) / outOf)) / 2 : null;
  }

  day(column: string, text = this.text(column)): string | null {
    if (!text) return null;
    if (YEAR_LAST.test(text)) {
      // Every date of the file is then in doubt: 01/02 is January or February.
      throw unreadable(
        `A spreadsheet seems to have rewritten the dates: line ${this.place.line} of ${this.place.file} has “${excerpt(text)}”. Use the original file, or format them as YYYY-MM-DD`,
      );
    }
    const parts = YEAR_FIRST.exec(text)?.slice(1) ?? [];
    const day = parts.map((part) => part.padStart(2, '0')).join('-');
    return CalendarDate.safeParse(day).data ?? this.reject(column, text, 'a date');
  }

  time(column: string): string | null {
    return noonOf(this.day(column));
  }

  private reject(column: string, text: string, expected: string): never {
    throw new Skip(`${column} is “${excerpt(text)}”, which is not ${expected}`);
  }
}
