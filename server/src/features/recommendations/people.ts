import type { SuggestedPerson } from '@taste-archive/contract';
import { personFields } from '../../cards/user';
import { FOLLOWEES } from '../../db/followed-first';
import type { Queries } from '../../db/queries';
import { raw, sql } from '../../db/sql';
import { VIEWER } from '../../db/visibility';
import { tasteMatches } from '../taste/match';
import { sampleAroundViewer } from './sample';
import type { Signals } from './signals';

const WORKS = 20;
const LATEST_POSTS = raw('2000');
const LATEST_POSTS_BY_STRANGERS = raw('100');
/** Loving a work that was only picked for the viewer counts this much of loving one that they like. */
const PICKED = raw('0.1');
const PEOPLE = raw('6');

const raters = sampleAroundViewer(
  sql`SELECT author_id, rating FROM posts WHERE work_id = wanted`,
  sql`author_id`,
  raw('25'),
);

const byStranger = sql`author_id <> ${VIEWER} AND author_id NOT IN (${FOLLOWEES})`;

/**
 * People whom the viewer does not follow: those who loved these works, which start with the liked
 * ones, then those who post in the viewer's genres, then anyone who posts. Others' favourite genres
 * are private, so their posts stand in.
 */
export async function readSuggestedPeople(
  db: Queries,
  workIds: string[],
  { works, genres }: Signals,
): Promise<SuggestedPerson[]> {
  const rows = await db.all<{ person: SuggestedPerson }>(sql`
    WITH fans AS (
      SELECT author_id, sum(CASE WHEN place <= ${works.length} THEN 1 ELSE ${PICKED}::real END) AS score
      FROM (
        SELECT DISTINCT author_id, place
        FROM unnest(${workIds.slice(0, WORKS)}::uuid[]) WITH ORDINALITY typical (wanted, place), LATERAL ${raters} p
        WHERE rating >= 4) loves
      WHERE ${byStranger} GROUP BY author_id),
    active AS (
      SELECT author_id, (0.1 + count(*) FILTER (WHERE in_genres)) / (2 + count(*)) AS score
      FROM (
        SELECT author_id, coalesce(rating >= 3, true)
          AND (SELECT genres && ${genres} FROM works WHERE id = work_id) AS in_genres
        FROM (
          SELECT author_id, work_id, rating FROM posts WHERE published AND import_id IS NULL
          ORDER BY created_at DESC LIMIT ${LATEST_POSTS}) p
        WHERE ${byStranger} LIMIT ${LATEST_POSTS_BY_STRANGERS}) p
      WHERE (SELECT count(*) FROM fans WHERE score >= 1) < ${PEOPLE} GROUP BY author_id),
    shortlist AS MATERIALIZED (
      SELECT author_id AS member_id, sum(score) AS score FROM (TABLE fans UNION ALL TABLE active) found
      GROUP BY author_id ORDER BY score DESC, author_id LIMIT ${PEOPLE})
    SELECT (
      SELECT json_build_object(${personFields}, 'match', match) FROM users u WHERE u.id = member_id
    ) AS person
    FROM shortlist JOIN ${tasteMatches(sql`ARRAY(SELECT member_id FROM shortlist)`)} m USING (member_id)
    WHERE match ->> 'band' IS DISTINCT FROM 'apart'
    ORDER BY similarity DESC NULLS LAST, score DESC, member_id`);
  return rows.map(({ person }) => person);
}
