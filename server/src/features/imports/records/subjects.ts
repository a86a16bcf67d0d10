import { groupBy } from 'es-toolkit';
import type { Queries } from '../../../db/queries';
import { sql, type Sql } from '../../../db/sql';
import type { Facts } from '../history';

/** A work, or a liked artist, with all that the file says about it. */
export interface Subject extends Facts {
  id: string;
  isArtist?: boolean;
}

/** Reads rows that have a "subjectId", by subject. Receipts may name a work since merged into it. */
export async function readBySubject<Row>(
  db: Queries,
  subjects: Subject[],
  select: (ids: string[]) => Sql,
): Promise<Record<string, Row[] | undefined>> {
  if (!subjects.length) return {};
  const ids = subjects.map(({ id }) => id);
  const merged = await db.all<{ id: string; kept: string }>(
    sql`SELECT id, merged_into AS kept FROM works WHERE merged_into = ANY (${ids})`,
  );
  const kept = new Map(merged.map((work) => [work.id, work.kept]));
  const rows = await db.all<Row & { subjectId: string }>(select([...ids, ...kept.keys()]));
  return groupBy(rows, ({ subjectId }) => kept.get(subjectId) ?? subjectId);
}

/** Where an id on a receipt leads after any merge. */
export const afterMerges = (id: Sql): Sql =>
  sql`coalesce((SELECT merged_into FROM works WHERE id = ${id}), ${id})`;

/** When a post or an archive entry last changed. It equals a receipt's stamp until the member edits it. */
export const lastChange = (record: Sql): Sql =>
  sql`coalesce(${record}.edited_at, ${record}.created_at)`;
