import type { Recommendation } from '@taste-archive/contract';
import { workById } from '../../cards/work';
import type { Queries } from '../../db/queries';
import { sql } from '../../db/sql';
import { VIEWER } from '../../db/visibility';

export const ROW_LENGTH = 20;

export interface Offer {
  id: string;
  reason: string;
}

/** A common table expression: the works that the viewer has posted about, archived or dismissed. */
export const KNOWN_WORKS = sql`known_works AS MATERIALIZED (
  SELECT work_id FROM posts WHERE author_id = ${VIEWER}
  UNION ALL SELECT target_id FROM archive_entries WHERE user_id = ${VIEWER}
  UNION ALL SELECT work_id FROM dismissals)`;

export const fillUp = (row: Offer[], more: Offer[]): Offer[] =>
  [...row, ...more.filter(({ id }) => !row.some((offer) => offer.id === id))].slice(0, ROW_LENGTH);

export const readCards = (db: Queries, row: Offer[]): Promise<Recommendation[]> =>
  db.all(sql`
    SELECT ${workById(sql`offer.id`)} AS work, reason
    FROM json_to_recordset(${JSON.stringify(row)}) offer (id uuid, reason text)`);
