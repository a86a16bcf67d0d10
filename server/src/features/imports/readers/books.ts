import { hasVerdict } from '@taste-archive/contract';
import type { Row, Verdict } from '../history';
import { noonOf } from './cells';

const UNFINISHED = ['to-read', 'currently-reading', 'paused'];
const BUILT_IN = ['', 'read', ...UNFINISHED];

function withIsbn13(isbn: string): string[] {
  if (isbn.length === 13) return [isbn];
  const stem = `978${isbn.slice(0, 9)}`;
  const sum = [...stem].reduce((total, digit, at) => total + Number(digit) * (at % 2 ? 3 : 1), 0);
  return [isbn, `${stem}${(10 - (sum % 10)) % 10}`];
}

/** Whatever is no ISBN, such as a shop's id or a number that a spreadsheet rounded, is left out. */
export function readIsbns(...cells: string[]): string[] {
  const isbns = cells
    .map((cell) => cell.replace(/[="-]/g, ''))
    .filter((text) => /^(\d{13}|\d{9}[\dX])$/.test(text));
  return [...new Set(isbns.flatMap(withIsbn13))];
}

interface Reading extends Pick<Verdict, 'rating' | 'body' | 'spoiler'> {
  status: string;
  shelves: string[];
  daysRead: (string | null)[];
  addedAt: string | null;
}

/** The verdict is that of the last reading. A shelf or status of the member's own is a list. */
export function shelve(reading: Reading): Required<Omit<Row, 'title'>> {
  const { status, shelves, daysRead, addedAt, ...verdict } = reading;
  const days = [...new Set(daysRead)].filter((day) => day !== null).sort();
  const lastDay = days.at(-1) ?? null;
  const readAt = noonOf(lastDay) ?? addedAt;
  const judged = hasVerdict(verdict);
  const seenOn = judged ? days.slice(0, -1) : days;

  const marks: Row['marks'] = [];
  if (UNFINISHED.includes(status)) marks.push({ kind: 'later', seenOn, addedAt });
  else if (seenOn.length || (status === 'read' && !judged))
    marks.push({ kind: 'seen', seenOn, addedAt: readAt });

  return {
    verdicts: judged ? [{ consumedOn: lastDay, postedAt: readAt, ...verdict }] : [],
    marks,
    items: [...new Set([...shelves, status])]
      .filter((shelf) => !BUILT_IN.includes(shelf.toLowerCase()))
      .map((title) => ({ list: { keys: [`shelf ${title.toLowerCase()}`], title }, note: null })),
  };
}

export const hidesSpoiler = (html: string): boolean => /<spoiler>|class=.?spoiler/i.test(html);
