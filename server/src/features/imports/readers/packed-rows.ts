import { uniq } from 'es-toolkit';
import type { Facts, Mark, Title, TitleFacts, Verdict } from '../history';

// A whole history waits in memory until its last row is read. It is kept off the heap, which grows
// to several times what it holds. Code that runs for each row also puts a spread last in an object:
// Node 20 makes a new hidden class for every `{ ...row, more }`.

const CREATORS_PER_TITLE = 20;

interface NumberedRow {
  title: Title;
  verdicts: Verdict[];
  marks: Mark[];
  items: Omit<Facts['items'][number], 'row'>[];
}

type Packed = [number, Title, Verdict[], Mark[], NumberedRow['items']];

/** Only the first row about a title describes it. The others can add keys and traces. */
export function packRow(number: number, row: NumberedRow, isFirst: boolean): Buffer {
  const { keys, traces } = row.title;
  const title = isFirst ? row.title : { keys, traces };
  return Buffer.from(JSON.stringify([number, title, row.verdicts, row.marks, row.items]));
}

export function unpackRows(packed: Buffer[]): TitleFacts {
  const rows = JSON.parse(`[${packed.join()}]`) as [Packed, ...Packed[]];
  const [[, title]] = rows;
  title.creators.splice(CREATORS_PER_TITLE);
  title.keys = uniq(rows.flatMap(([, { keys }]) => keys)) as Title['keys'];
  title.traces = uniq(rows.flatMap(([, { traces = [] }]) => traces));
  return {
    title,
    facts: {
      verdicts: rows.flatMap(([row, , verdicts]) => verdicts.map((v) => ({ rows: [row], ...v }))),
      marks: rows.flatMap(([row, , , marks]) => marks.map((mark) => ({ rows: [row], ...mark }))),
      items: rows.flatMap(([row, , , , items]) => items.map((item) => ({ row, ...item }))),
    },
  };
}
