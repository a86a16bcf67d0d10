import type { Recommendation } from '@taste-archive/contract';
import { workById } from '../../cards/work';
import type { Queries } from '../../db/queries';
import { sql, type Sql } from '../../db/sql';
import { VIEWER } from '../../db/visibility';

export const ROW_LENGTH = 20;

export interface Offer {
  id: string;
  reason: string;
}

/**
 * Whether the viewer has neither posted about, archived nor dismissed a work. It is asked work by
 * work, so that a long history costs no more than a short one.
 */
export const isNew = (workId: Sql): Sql => sql`NOT EXISTS (
  SELECT FROM posts WHERE author_id = ${VIEWER} AND work_id = ${workId}
  UNION ALL SELECT FROM archive_entries WHERE user_id = ${VIEWER} AND target_id = ${workId}
  UNION ALL SELECT FROM dismissals WHERE work_id = ${workId})`;

/** The first rows of `ordered` whose `id` is new to the viewer. No later row is asked about. */
export const firstNew = (count: Sql, ordered: Sql): Sql =>
  sql`(SELECT * FROM (${ordered} OFFSET 0) ordered WHERE ${isNew(sql`ordered.id`)} LIMIT ${count})`;

export const fillUp = (row: Offer[], more: Offer[]): Offer[] =>
  [...row, ...more.filter(({ id }) => !row.some((offer) => offer.id === id))].slice(0, ROW_LENGTH);

export const readCards = (db: Queries, row: Offer[]): Promise<Recommendation[]> =>
  db.all(sql`
    SELECT ${workById(sql`offer.id`)} AS work, reason
    FROM json_to_recordset(${JSON.stringify(row)}) offer (id uuid, reason text)`);
