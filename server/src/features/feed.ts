import { PAGE_SIZE, type feedEndpoints, type FeedScope } from '@taste-archive/contract';
import { postById } from '../cards/post';
import { FOLLOWEES } from '../db/followed-first';
import { afterCursor, newestFirst, orderBy, PAGE_LIMIT, readPage } from '../db/paging';
import { raw, sql, type Sql } from '../db/sql';
import type { Handlers } from '../http/handler';

const MANY_FOLLOWS = raw('400');
const RECENT_POSTS = raw('4000');
const FILL_PAGE = raw(`count(*) > ${PAGE_SIZE}`);

const order = newestFirst('p.created_at', 'p.id');
const newest = orderBy(order);

const feedPosts = (cursor: string | undefined): Sql => sql`
  SELECT p.id, p.created_at, p.author_id FROM posts p
  WHERE p.published AND p.import_id IS NULL AND ${afterCursor(order, cursor)}`;

/**
 * Someone who follows many people finds a page among the community's recent posts. Otherwise only
 * the followees who posted last can be on the page, and only with posts that are no older than
 * the last of theirs.
 */
const followedPosts = (posts: Sql): Sql => sql`
  WITH followees AS MATERIALIZED (${FOLLOWEES}),
  from_recent AS MATERIALIZED (
    SELECT * FROM (${posts} ${newest} LIMIT ${RECENT_POSTS}) p
    WHERE (SELECT count(*) FROM followees) >= ${MANY_FOLLOWS}
      AND (p.author_id IN (TABLE followees)) IS TRUE
    ${newest} ${PAGE_LIMIT}),
  recent_suffice AS (SELECT ${FILL_PAGE} FROM from_recent),
  last_posts AS MATERIALIZED (
    SELECT p.* FROM followees, LATERAL (${posts} AND p.author_id = followee_id ${newest} LIMIT 1) p
    ${newest} ${PAGE_LIMIT}),
  horizon AS (SELECT CASE WHEN ${FILL_PAGE} THEN min(created_at) ELSE '-infinity' END FROM last_posts)
  SELECT * FROM from_recent WHERE (TABLE recent_suffice)
  UNION ALL
  SELECT p.* FROM last_posts, LATERAL (
    ${posts} AND p.author_id = last_posts.author_id AND p.created_at >= (TABLE horizon)
    ${newest} ${PAGE_LIMIT}) p
  WHERE NOT (TABLE recent_suffice)`;

/** Selects the `id` and `created_at` of some posts, the newest of which make the page. */
export const feedCandidates = (scope: FeedScope, cursor?: string): Sql =>
  scope === 'following' ? followedPosts(feedPosts(cursor)) : feedPosts(cursor);

export const feedHandlers: Handlers<typeof feedEndpoints> = {
  'GET /feed': ({ query: { scope, cursor }, db }) =>
    readPage(db, {
      item: postById(sql`chosen.id`),
      from: sql`(${feedCandidates(scope, cursor)}) chosen`,
      order: newestFirst('chosen.created_at', 'chosen.id'),
    }),
};
