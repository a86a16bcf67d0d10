import type { WorkType } from '@taste-archive/contract';
import { DAY, shift } from '../../clock';
import type { Queries } from '../../db/queries';
import { raw, sql, type Sql } from '../../db/sql';
import type { Traits } from './likeness';
import { fromCatalog, POPULAR_THIS_WEEK } from './reasons';
import { fillUp, firstNew, isNew, ROW_LENGTH, type Offer } from './row';

/** A week with up to this many records is counted on request. The job counts a busier one. */
export const QUIET_WEEK = raw('1000');

const ROW = raw(String(ROW_LENGTH));

/** `member_id, work_id` of the last seven days' public records, other than imported ones. */
export function recordsOfWeek(now: Date, limit: Sql): Sql {
  const latest = sql`
    import_id IS NULL AND created_at > ${shift(now, -7 * DAY)} ORDER BY created_at DESC LIMIT ${limit}`;
  return sql`(
    (SELECT author_id AS member_id, work_id FROM posts WHERE published AND ${latest})
    UNION ALL
    (SELECT user_id, work_id FROM archive_entries
     WHERE visibility = 'public' AND shelf <> 'artists' AND ${latest}))`;
}

/** Mixes the types. It needs nothing from the job, so it stands in when other queries fail. */
export async function readCatalogPopular(db: Queries, types: WorkType[]): Promise<Offer[]> {
  const works = await db.all<Pick<Traits, 'id' | 'type' | 'popularity'>>(sql`
    SELECT w.* FROM unnest(${types}::text[]) wanted, LATERAL (
      SELECT id, type, popularity FROM listed_works w WHERE type = wanted AND ${isNew(sql`w.id`)}
      ORDER BY popularity DESC, id DESC LIMIT ${ROW}) w
    ORDER BY popularity - row_number() OVER (PARTITION BY type ORDER BY popularity DESC, id DESC) DESC, id
    LIMIT ${ROW}`);
  return works.map((work) => ({ id: work.id, reason: fromCatalog(work) }));
}

export async function readPopular(db: Queries, types: WorkType[], now: Date): Promise<Offer[]> {
  const mostRecorded = sql`
    WITH charted AS (SELECT work_id, members FROM popular_works WHERE chart = 'this week'),
    counted AS (
      TABLE charted
      UNION ALL
      SELECT work_id, count(DISTINCT member_id) FROM ${recordsOfWeek(now, QUIET_WEEK)} records
      WHERE NOT EXISTS (TABLE charted) GROUP BY work_id)
    SELECT id
    FROM counted, LATERAL (SELECT id, type, popularity FROM listed_works WHERE id = work_id OFFSET 0) w
    WHERE type = ANY (${types}) ORDER BY members DESC, popularity DESC, id DESC`;
  const week = await db.all<Offer>(
    sql`SELECT id, ${POPULAR_THIS_WEEK}::text AS reason FROM ${firstNew(ROW, mostRecorded)} week`,
  );
  return week.length < ROW_LENGTH ? fillUp(week, await readCatalogPopular(db, types)) : week;
}
