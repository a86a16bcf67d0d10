import { raw, sql } from '../../server/src/db/sql';

// These ask PostgreSQL's own catalog, so a table that is added later is covered too.

/** Every column with a foreign key to a table, as "table.column", sorted. */
export async function referencesTo(db, table) {
  const rows = await db.all(sql`
    SELECT DISTINCT conrelid::regclass || '.' || attname AS name
    FROM pg_constraint JOIN pg_attribute ON attrelid = conrelid AND attnum = ANY (conkey)
    WHERE contype = 'f' AND confrelid = ${table}::regclass`);
  return rows.map(({ name }) => name).sort();
}

/** Every row of every table of every schema, as "table: {JSON}". */
export async function everyRow(db): Promise<string[]> {
  const { query } = await db.one(sql`
    SELECT string_agg(
      format('SELECT %L || to_jsonb(t.*)::text AS line FROM %s t', c.oid::regclass || ': ', c.oid::regclass),
      ' UNION ALL ') AS query
    FROM pg_class c JOIN pg_namespace n ON n.oid = relnamespace
    WHERE relkind IN ('r', 'm') AND relispopulated AND nspname !~ '^pg_|^information_schema$'`);
  return (await db.all(raw(query))).map(({ line }) => line);
}

/** The rows that hold any of these texts, as text or as bytes. */
export async function rowsMentioning(db, texts: string[]) {
  const traces = texts.flatMap((text) => [text.toLowerCase(), Buffer.from(text).toString('hex')]);
  return (await everyRow(db)).filter((row) =>
    traces.some((trace) => row.toLowerCase().includes(trace)),
  );
}

export const tableOf = (row: string) => row.slice(0, row.indexOf(':'));
