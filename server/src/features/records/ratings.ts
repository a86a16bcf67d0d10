import { sql, type Sql } from '../../db/sql';

/** `work_id, rating` by work id: a member's latest rating of each work, among the posts that match `where`. */
export const latestRatings = (memberId: Sql | string, where = sql`true`): Sql => sql`(
  SELECT DISTINCT ON (work_id) work_id, rating FROM posts
  WHERE author_id = ${memberId} AND rating IS NOT NULL AND ${where}
  ORDER BY work_id, created_at DESC, id DESC)`;
