import type { feedEndpoints, FeedScope } from '@taste-archive/contract';
import { postById } from '../cards/post';
import { followedRows, newestRows } from '../db/followed-first';
import { afterCursor, FILLS_PAGE, orderBy, PAGE_LIMIT, readPage } from '../db/paging';
import { sql, type Sql } from '../db/sql';
import type { Handlers } from '../http/handler';

const MANY_FOLLOWS = sql`100`;

const newest = orderBy(newestRows);

/**
 * Only the followees who posted last can be on the page, and only with posts that are no older than
 * the oldest of those last posts.
 */
const mergeLatest = (posts: Sql): Sql => sql`
  WITH last_posts AS MATERIALIZED (
    SELECT r.* FROM followees, LATERAL (${posts} AND author_id = followee_id ${newest} LIMIT 1) r
    ${newest} ${PAGE_LIMIT}),
  horizon AS (SELECT CASE WHEN ${FILLS_PAGE} THEN min(created_at) ELSE '-infinity' END FROM last_posts)
  SELECT r.* FROM last_posts, LATERAL (
    ${posts} AND author_id = last_posts.member_id AND r.created_at >= (TABLE horizon)
    ${newest} ${PAGE_LIMIT}) r`;

/** Selects the `id` and `created_at` of some posts, the newest of which make the page. */
export function feedCandidates(scope: FeedScope, cursor?: string): Sql {
  const posts = sql`
    SELECT author_id AS member_id, created_at, id FROM posts r
    WHERE published AND import_id IS NULL AND ${afterCursor(newestRows, cursor)}`;
  return scope === 'following' ? followedRows(posts, MANY_FOLLOWS, mergeLatest(posts)) : posts;
}

export const feedHandlers: Handlers<typeof feedEndpoints> = {
  'GET /feed': ({ query: { scope, cursor }, db }) =>
    readPage(db, {
      item: postById(sql`r.id`),
      from: sql`(${feedCandidates(scope, cursor)}) r`,
      order: newestRows,
    }),
};
