import sql, { raw, type Sql } from 'sql-template-tag';

export { empty, join, raw, type Sql } from 'sql-template-tag';
export { sql };

/** A time as JavaScript writes it. Connections run in UTC. */
export const isoTime = (column: string): Sql =>
  raw(`to_char(${column}, 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`);

/** For an UPDATE: sets a column to `value`, or keeps it when a partial edit left it out. */
export const assign = (column: string, value: unknown): Sql =>
  sql`${raw(column)} = CASE WHEN ${value === undefined} THEN ${raw(column)} ELSE ${value} END`;
