import { takeTurn } from '../../db/locks';
import type { Queries } from '../../db/queries';
import { raw, sql, type Sql } from '../../db/sql';
import { QUIET_WEEK, recordsOfWeek } from '../../features/recommendations/popular';
import type { Job } from '../../jobs/job';
import { REBUILD_FANS } from './fans';
import { FEWEST_MEMBERS, REBUILD_NEIGHBOURS } from './neighbours';

const CHARTED_OF_EACH_TYPE = raw('100');

const byShownMember = sql`member_id NOT IN (SELECT id FROM users WHERE concealed)`;

/** Each member's last public verdict on each work, and its place in their history. */
const GATHER_RECORDS = [
  sql`
    CREATE TEMPORARY TABLE public_records ON COMMIT DROP AS
    SELECT *, (row_number() OVER (
      -- An import gives many records one time. Each member's are shuffled, or the same works would always meet.
      PARTITION BY member_id ORDER BY created_at, uuid_hash_extended(work_id, uuid_hash(member_id))
    ))::integer AS place
    FROM (
      SELECT DISTINCT ON (member_id, work_id) * FROM (
        SELECT author_id AS member_id, work_id, created_at, rating FROM posts WHERE published
        UNION ALL
        SELECT user_id, work_id, created_at, CASE kind WHEN 'liked' THEN 5 END FROM archive_entries
        WHERE visibility = 'public' AND shelf IN ('works', 'seen')) records
      WHERE ${byShownMember} ORDER BY member_id, work_id, rating IS NULL, created_at DESC) verdicts`,
  sql`ANALYZE public_records`,
];

/** `counts` selects `work_id, members`. */
const drawChart = (chart: string, counts: Sql): Sql => sql`
  INSERT INTO popular_works
  SELECT ${chart}, type, work_id, members FROM (
    SELECT type, work_id, members,
      row_number() OVER (PARTITION BY type ORDER BY members DESC, popularity DESC, id DESC) AS place
    FROM (${counts}) counts (work_id, members) JOIN works ON id = work_id) ranked
  WHERE place <= ${CHARTED_OF_EACH_TYPE}`;

const rebuildCharts = (now: Date): Sql[] => [
  sql`DELETE FROM popular_works`,
  drawChart(
    'most liked',
    sql`
      SELECT work_id, count(*) FROM public_records WHERE rating >= 4
      GROUP BY work_id HAVING count(*) >= ${FEWEST_MEMBERS}`,
  ),
  drawChart(
    'this week',
    sql`
      WITH week AS (SELECT * FROM ${recordsOfWeek(now, raw('ALL'))} records WHERE ${byShownMember})
      SELECT work_id, count(DISTINCT member_id) FROM week
      WHERE (SELECT count(*) FROM week) > ${QUIET_WEEK} GROUP BY work_id`,
  ),
];

/** Learns from public records which works go together. Readers see the old result until it commits. */
export const learnFromRecords = (bulkDb: Queries, now: Date): Promise<void> =>
  bulkDb.transaction(async (tx) => {
    await takeTurn(tx, 'recommendations');
    await tx.run(sql`SET LOCAL work_mem = '64MB'`);
    for (const step of [
      GATHER_RECORDS,
      REBUILD_NEIGHBOURS,
      REBUILD_FANS,
      rebuildCharts(now),
    ].flat())
      await tx.run(step);
  });

export const recommendationsJob: Job = {
  schedule: '40 * * * *',
  run: ({ bulkDb, clock }) => learnFromRecords(bulkDb, clock.now()),
};
