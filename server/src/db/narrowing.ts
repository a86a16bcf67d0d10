import { memoize } from 'es-toolkit';
import { createQueries, type Queries } from './queries';

/** Table expressions by name. Each may read those before it, and has the viewer's id as $0. */
type Expressions = Record<string, string>;

const LEADING_WITH = /^\s*WITH\s/;

/** Puts first the expressions that a statement names. PostgreSQL would lock the others' tables too. */
function prefix(expressions: Expressions, statement: string): string {
  const text = Object.entries(expressions).reduceRight(
    (text, [name, body]) =>
      new RegExp(`\\b${name}\\b`, 'i').test(text) ? `, ${name} AS ${body} ${text}` : text,
    statement.replace(LEADING_WITH, ', '),
  );
  return `WITH viewer AS (SELECT $0::uuid) ${text}`.replace(/(?<=\$)\d+/g, (n) =>
    String(Number(n) + 1),
  );
}

/** Makes databases whose statements read the expressions in place of the tables of the same names. */
export function narrowing(expressions: Expressions): (db: Queries, viewerId: string) => Queries {
  const narrow = memoize((text: string) => prefix(expressions, text));
  const narrowed = (db: Queries, viewerId: string): Queries =>
    createQueries(
      ({ text, values }) => db.execute({ text: narrow(text), values: [viewerId, ...values] }),
      {
        transaction: (work) => db.transaction((tx) => work(narrowed(tx, viewerId))),
        session: (work) => db.session((session) => work(narrowed(session, viewerId))),
      },
    );
  return narrowed;
}
