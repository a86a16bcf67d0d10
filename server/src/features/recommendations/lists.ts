import type { List } from '@taste-archive/contract';
import { listCard, listSize } from '../../cards/list';
import type { Queries } from '../../db/queries';
import { raw, sql } from '../../db/sql';
import { VIEWER } from '../../db/visibility';
import { isNew } from './row';
import { sampleAroundViewer } from './sample';

const SHORTLIST = raw('20');
const FIRST_ITEMS = raw('50');
const LISTS = raw('6');

const holders = sampleAroundViewer(
  sql`SELECT list_id FROM list_items WHERE work_id = wanted`,
  sql`list_id`,
  raw('5'),
);

/** Others' lists that hold many of these works for their length, and something new to the viewer. */
export async function readFittingLists(db: Queries, workIds: string[]): Promise<List[]> {
  const rows = await db.all<{ list: List }>(sql`
    WITH shortlist AS (
      SELECT list_id, count(*) AS held FROM unnest(${workIds}::uuid[]) wanted, LATERAL ${holders} i
      GROUP BY list_id ORDER BY held DESC, list_id LIMIT ${SHORTLIST}),
    ranked AS (
      SELECT list_id, held / sqrt(4 + ${listSize(sql`s.list_id`)}) AS fit
      FROM shortlist s ORDER BY fit DESC, list_id)
    SELECT ${listCard} AS list FROM ranked, LATERAL (
      SELECT * FROM lists l WHERE id = list_id AND owner_id <> ${VIEWER} AND (
        SELECT true FROM list_items i
        WHERE list_id = l.id AND position < ${FIRST_ITEMS} AND ${isNew(sql`i.work_id`)} LIMIT 1)
      OFFSET 0) l
    ORDER BY fit DESC, list_id LIMIT ${LISTS}`);
  return rows.map(({ list }) => list);
}
