import type { SuggestedPerson } from '@taste-archive/contract';
import { personFields } from '../../cards/user';
import { FOLLOWEES } from '../../db/followed-first';
import type { Queries } from '../../db/queries';
import { raw, sql } from '../../db/sql';
import { VIEWER } from '../../db/visibility';
import { tasteMatches } from '../taste/match';

const POSTS_OF_A_WORK = raw('30');
const LATEST_POSTS = raw('2000');
const LATEST_POSTS_BY_STRANGERS = raw('150');
const PEOPLE = raw('8');

const byStranger = sql`author_id <> ${VIEWER} AND author_id NOT IN (${FOLLOWEES})`;

/**
 * People whom the viewer does not follow: those who lately loved these works, then those who post
 * in these genres, then anyone who posts. Others' favourite genres are private, so posts stand in.
 */
export async function readSuggestedPeople(
  db: Queries,
  workIds: string[],
  genres: string[],
): Promise<SuggestedPerson[]> {
  const rows = await db.all<{ person: SuggestedPerson }>(sql`
    WITH fans AS (
      SELECT author_id, count(DISTINCT wanted) AS score FROM unnest(${workIds}::uuid[]) wanted, LATERAL (
        SELECT author_id, rating FROM posts WHERE work_id = wanted
        ORDER BY created_at DESC LIMIT ${POSTS_OF_A_WORK}) p
      WHERE rating >= 4 AND ${byStranger} GROUP BY author_id),
    active AS (
      SELECT author_id, (0.1 + count(*) FILTER (WHERE in_genres)) / (2 + count(*)) AS score
      FROM (
        SELECT author_id, coalesce(rating >= 3, true)
          AND (SELECT genres && ${genres} FROM works WHERE id = work_id) AS in_genres
        FROM (
          SELECT author_id, work_id, rating FROM posts WHERE published AND import_id IS NULL
          ORDER BY created_at DESC LIMIT ${LATEST_POSTS}) p
        WHERE ${byStranger} LIMIT ${LATEST_POSTS_BY_STRANGERS}) p
      GROUP BY author_id),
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
