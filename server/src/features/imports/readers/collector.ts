import {
  ApiError,
  isBlank,
  LIMITS,
  textLength,
  type ImportService,
  type SkippedRow,
} from '@taste-archive/contract';
import { union } from 'es-toolkit';
import { sameNameKey } from '../../../text/normalise';
import { refuseFutureDate } from '../../input-rules';
import type { History, LikedArtist, Row, SourceList, Title, TitleFacts } from '../history';
import { excerpt } from './cells';
import { packRow, unpackRows } from './packed-rows';
import { Skip, tooLarge, unreadable } from './refusals';
import { settleViewings } from './viewings';

/** More than anyone records of one work. Past it, comparing the records would hold up the server. */
const ROWS_PER_TITLE = 2000;
const OTHER_YEARS = 100;

const nameOf = ({ type, title }: Title): string => `${type} ${sameNameKey(title)}`;

function limitLength(texts: (string | null | undefined)[], limit: number, what: string): void {
  if (texts.some((text) => text && text.length > limit && textLength(text) > limit))
    throw new Skip(`Its ${what} is longer than ${limit.toLocaleString('en')} characters`);
}

/** Gathers the rows of every file by title, and holds them to the limits. */
export class Collector {
  service: ImportService | undefined;
  rowCount = 0;
  readonly lists = new Map<string, SourceList & { number: number }>();
  readonly artists: History['artists'] = [];
  readonly skipped: SkippedRow[] = [];
  private readonly rowsByTitle = new Map<string, Buffer[]>();
  private readonly yearsByName = new Map<string, Title['year'][]>();
  private lineCount = 0;

  constructor(private readonly now: Date) {}

  setService(service: ImportService): void {
    if ((this.service ??= service) !== service)
      throw unreadable('This holds files from several services. Import them one at a time');
  }

  countLine(): void {
    if (++this.lineCount > LIMITS.importRows) throw tooLarge(LIMITS.importRows, 'rows');
  }

  /** Runs `read`, and notes the row as skipped if it says so. */
  attempt(place: { file: string; line: number }, title: () => string, read: () => void): void {
    try {
      read();
    } catch (error) {
      if (!(error instanceof Skip)) throw error;
      this.skip({ title: title(), reason: error.message, ...place });
    }
  }

  skip({ file, line, title, reason }: SkippedRow): void {
    this.rowCount++;
    this.skipped.push({ file: excerpt(file), line, title: excerpt(title), reason });
  }

  /** A list's own record, which is not counted as a row. It may come after the list's items. */
  addHeading(list: SourceList): SourceList & { number: number } {
    limitLength([list.title, list.criterion], LIMITS.storedText, 'text');
    const number = this.lists.get(list.keys[0])?.number ?? this.lists.size;
    if (number === LIMITS.importLists) throw tooLarge(LIMITS.importLists, 'lists');
    const numbered = { ...list, title: isBlank(list.title) ? 'Untitled' : list.title, number };
    this.lists.set(list.keys[0], numbered);
    return numbered;
  }

  addArtist(artist: LikedArtist): void {
    if (this.artists.length === LIMITS.importLists) throw tooLarge(LIMITS.importLists, 'artists');
    this.artists.push({ ...artist, rows: [++this.rowCount] });
  }

  addRow({ title, verdicts = [], marks = [], items = [] }: Row): void {
    this.check({ title, verdicts, marks, items });
    const numbered = items.map(({ list, note }) => ({
      list: (this.lists.get(list.keys[0]) ?? this.addHeading(list)).number,
      note,
    }));
    // A row on several shelves weighs as much as several rows.
    items.slice(1).forEach(() => this.countLine());

    const rows = this.rowsByTitle.get(title.keys[0]) ?? [];
    if (rows.length === ROWS_PER_TITLE)
      throw new Skip(`One work has more than ${ROWS_PER_TITLE.toLocaleString('en')} rows`);
    if (!rows.length) {
      const name = nameOf(title);
      this.yearsByName.set(name, union(this.yearsByName.get(name) ?? [], [title.year]));
    }
    const row = packRow(++this.rowCount, { title, verdicts, marks, items: numbered }, !rows.length);
    this.rowsByTitle.set(title.keys[0], rows.concat(row));
  }

  /** Made anew for each reading, so that only one title's objects exist at a time. */
  *titles(): Generator<TitleFacts> {
    for (const rows of this.rowsByTitle.values()) {
      const { title, facts } = unpackRows(rows);
      const years = this.yearsByName.get(nameOf(title)) ?? [];
      title.otherYears = years.filter((year) => year !== title.year).slice(0, OTHER_YEARS);
      yield { title, facts: settleViewings(facts) };
    }
  }

  private check({ title, verdicts, marks, items }: Required<Row>): void {
    if (isBlank(title.title)) throw new Skip('It has no title');
    if (!verdicts.length && !marks.length && !items.length)
      throw new Skip('It is not rated, reviewed, finished, wished for or on a shelf');
    limitLength([title.title, ...title.creators], LIMITS.importedName, 'title or creator');
    const texts = [...verdicts.map(({ body }) => body), ...items.map(({ note }) => note)];
    limitLength(texts, LIMITS.storedText, 'text');
    const days = [...verdicts.map((v) => v.consumedOn), ...marks.flatMap((mark) => mark.seenOn)];
    for (const day of days) {
      try {
        if (day) refuseFutureDate('day', day, this.now);
      } catch (error) {
        throw error instanceof ApiError ? new Skip(`${day} is in the future`) : error;
      }
    }
  }
}
