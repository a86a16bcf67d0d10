import { raw, sql, type Sql } from '../../db/sql';

/** A work is paired with this many that a member recorded before it, and after it. */
const REACH = { before: raw('10'), after: raw('50') };
/** With this many records between them, two works count half as much as with none. */
const HALF_AS_CLOSE = raw('6::float');
/** What came before a work says less than what came after it. */
const BACKWARDS = raw('0.1');
/** What a work rated 3 or 3.5 gets of a pair's weight. */
const LUKEWARM = raw('0.6');
/** A much-recorded work lies near everything, so it is marked down by this. */
const FAME = raw('(1 + t.members / 10::float) ^ 0.35::float');
/** One member's history alone never shows through in another's row. */
export const FEWEST_MEMBERS = raw('2');
/** A work's latest records tell enough, which bounds the cost of a much-recorded one. */
const SAMPLE = raw('300');
const KEPT = raw('200');
const KEPT_OF_EACH_TYPE = raw('15');

/** `target, closeness` for the work `source`. */
const pairs = sql`
  SELECT target, sum(
    warmth * ${HALF_AS_CLOSE} / (${HALF_AS_CLOSE} + abs(distance) - 1)
      * CASE WHEN distance > 0 THEN 1 ELSE ${BACKWARDS}::float END
  ) AS closeness
  FROM (
    SELECT unnest(around) AS target, unnest(warmths) AS warmth,
      generate_series(first - place, first - place + cardinality(around) - 1) AS distance
    FROM unnest(source.sampled_members, source.sampled_places) sampled (member_id, place),
      greatest(1, place - ${REACH.before}) first,
      LATERAL (
        SELECT targets[first : place + ${REACH.after}] AS around, warmths[first : place + ${REACH.after}]
        FROM histories WHERE member_id = sampled.member_id OFFSET 0) history
  ) near
  WHERE distance <> 0 AND target IS NOT NULL GROUP BY target HAVING count(*) >= ${FEWEST_MEMBERS}`;

const neighbours = sql`
  SELECT type, array_agg(id ORDER BY place) AS neighbour_ids, array_agg(weight ORDER BY place) AS weights
  FROM (
    SELECT *, row_number() OVER (ORDER BY weight DESC, id) AS place,
      row_number() OVER (PARTITION BY type ORDER BY weight DESC, id) AS place_in_type
    FROM (
      SELECT t.id, t.type, (
        closeness * source.members / cardinality(source.sampled_places)
          / source.members ^ 0.5::float / ${FAME})::real AS weight
      FROM (${pairs}) pairs,
        LATERAL (SELECT id, type, members FROM recorded_works WHERE number = target OFFSET 0) t
    ) weighed) ranked
  WHERE place <= ${KEPT} OR place_in_type <= ${KEPT_OF_EACH_TYPE} GROUP BY type`;

/** Brings work_neighbours in line with `public_records`, a work at a time, so memory stays flat. */
export const REBUILD_NEIGHBOURS: Sql[] = [
  sql`
    CREATE TEMPORARY TABLE recorded_works ON COMMIT DROP AS
    SELECT (row_number() OVER ())::integer AS number, type, counted.*
    FROM (
      SELECT work_id AS id, count(*)::integer AS members,
        (array_agg(member_id))[:${SAMPLE}] AS sampled_members, (array_agg(place))[:${SAMPLE}] AS sampled_places
      FROM (SELECT * FROM public_records ORDER BY work_id, created_at DESC, member_id) latest_first
      GROUP BY work_id HAVING count(*) >= ${FEWEST_MEMBERS}) counted
    JOIN works USING (id)`,
  sql`CREATE UNIQUE INDEX ON recorded_works (number)`,
  sql`ANALYZE recorded_works (number, id)`,
  // A work that the member disliked keeps its place in their history, but nothing leads to it.
  sql`
    CREATE TEMPORARY TABLE histories ON COMMIT DROP AS
    SELECT member_id, array_agg(CASE WHEN rating < 3 THEN NULL ELSE number END ORDER BY place) AS targets,
      array_agg(CASE WHEN rating < 4 THEN ${LUKEWARM}::real ELSE 1 END ORDER BY place) AS warmths
    FROM public_records LEFT JOIN recorded_works ON id = work_id GROUP BY member_id`,
  sql`CREATE UNIQUE INDEX ON histories (member_id)`,
  sql`
    WITH fresh AS MATERIALIZED (
      SELECT source.id AS work_id, n.type, source.members, neighbour_ids, weights
      FROM recorded_works source, LATERAL (${neighbours}) n),
    removed AS (
      DELETE FROM work_neighbours stored
      WHERE NOT EXISTS (SELECT FROM fresh WHERE work_id = stored.work_id AND type = stored.type))
    INSERT INTO work_neighbours AS stored TABLE fresh
    ON CONFLICT (work_id, type) DO UPDATE
      SET members = excluded.members, neighbour_ids = excluded.neighbour_ids, weights = excluded.weights
      WHERE stored <> excluded`,
];
