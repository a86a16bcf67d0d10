import { narrowing } from './narrowing';
import { raw } from './sql';

/** The viewer's id, in any statement of a narrowed database. */
export const VIEWER = raw('$0');

/**
 * A binary search. NOT IN would build a hash table of its own for every table that a statement reads,
 * which takes longer than the rest of most statements.
 */
const outside = (sortedIds: string, id: string): string =>
  `(${sortedIds})[width_bucket(${id}, (${sortedIds}))] IS DISTINCT FROM ${id}`;

const seen = (memberId: string): string => outside('TABLE unseen', memberId);

/** Counts the `rows` whose member is seen or, where that is less work, takes the others off their `total`. */
const countSeen = (memberId: string, rows: string, total: string): string => `
  CASE WHEN ${total} < 10 * cardinality((TABLE unseen))
    THEN (SELECT count(*) FROM ${rows} AND ${seen(memberId)})
    ELSE ${total} - (
      SELECT count(DISTINCT unseen_id) FROM unnest((TABLE unseen)) unseen_id
      WHERE (SELECT true FROM ${rows} AND ${memberId} = unseen_id))
  END`;

/** Those whom a member has blocked, and those who have blocked the member. */
const partedFrom = (memberId: string): string => `
  SELECT blocked_id AS id FROM blocks WHERE blocker_id = ${memberId}
  UNION ALL SELECT blocker_id FROM blocks WHERE blocked_id = ${memberId}`;

const COMMENT_IS_SHOWN = `(NOT c.hidden OR c.author_id = $0) AND ${seen('c.author_id')}`;

const inline = (select: string): string => `NOT MATERIALIZED (${select})`;
const once = (select: string): string => `MATERIALIZED (${select})`;

/**
 * Who may see what. Each expression takes the name of its table, so a statement that reads `posts`
 * reads only the posts that its viewer may see, and a forgotten filter cannot leak. The target of
 * an INSERT, UPDATE or DELETE is still the table itself.
 */
const NARROWED_TABLES = {
  // Everyone the viewer may block or report, which a block by either does not change.
  known_users: inline(`
    SELECT id, handle, display_name, avatar_url FROM users
    WHERE handle IS NOT NULL AND (NOT concealed OR id = $0)`),

  // The ratings that averages count, the same for every viewer. Sum count by work and rating.
  counted_ratings: inline(`
    SELECT work_id, rating, count FROM rating_tallies
    UNION ALL
    SELECT w.id, rating, CASE WHEN concealed THEN -1 ELSE 1 END FROM works w, users u, LATERAL (
      SELECT rating FROM posts WHERE work_id = w.id AND author_id = u.id AND published OFFSET 0) p
    WHERE untallied = NOT concealed AND rating IS NOT NULL`),

  unseen: once(`
    SELECT ARRAY(
      ${partedFrom('$0')} UNION ALL SELECT id FROM users WHERE concealed AND id <> $0 ORDER BY id)`),

  users: inline(`
    SELECT id, handle, display_name, bio, avatar_url, hidden, popularity, created_at,
      CASE WHEN id = $0 THEN favourite_genres END AS favourite_genres,
      ${countSeen('follower_id', 'follows WHERE followee_id = users.id', 'follower_count')} AS follower_count
    FROM users WHERE handle IS NOT NULL AND ${seen('id')}`),

  follows: inline(`
    SELECT * FROM follows
    WHERE ${seen('follower_id')} AND ${seen('followee_id')}`),

  posts: inline(`
    SELECT *, (
      SELECT count(*) FROM comments c WHERE post_id = p.id AND ${COMMENT_IS_SHOWN}
        AND ${outside(`ARRAY(${partedFrom('p.author_id')} ORDER BY id)`, 'c.author_id')}
    ) AS comment_count
    FROM posts p
    -- As two conditions, so that an index of published posts settles the first without the table.
    WHERE (published OR author_id = $0) AND (author_id = $0 OR ${seen('author_id')})`),

  like_tallies: inline(`
    SELECT post_id, ${countSeen('user_id', 'likes WHERE post_id = t.post_id', 'count')} AS count
    FROM like_tallies t`),

  likes: inline(`SELECT * FROM likes WHERE ${seen('user_id')}`),

  comments: inline(`
    SELECT * FROM comments c WHERE ${COMMENT_IS_SHOWN} AND (
      SELECT NOT EXISTS (SELECT FROM (${partedFrom('p.author_id')}) parted WHERE id = c.author_id)
      FROM posts p WHERE p.id = c.post_id)`),

  activity: inline(`
    SELECT * FROM activity WHERE recipient_id = $0 AND ${seen('actor_id')}`),

  blocks: inline(`SELECT * FROM blocks WHERE blocker_id = $0`),

  dismissals: inline(`SELECT * FROM dismissals WHERE user_id = $0`),

  lists: inline(`
    SELECT * FROM lists WHERE (published OR owner_id = $0) AND ${seen('owner_id')}`),

  list_items: inline(`
    SELECT * FROM list_items WHERE EXISTS (SELECT FROM lists WHERE id = list_id)`),

  archive_entries: inline(`
    SELECT user_id, work_id, artist_id, target_id, kind, shelf, visibility, import_id, created_at,
      CASE WHEN user_id = $0 THEN seen_on ELSE '{}' END AS seen_on
    FROM archive_entries
    WHERE (visibility = 'public' OR user_id = $0) AND ${seen('user_id')}`),

  // Any work opens by its id. Only these may be offered: in search, recommendations and credits.
  listed_works: inline(`
    SELECT * FROM works w WHERE merged_into IS NULL AND NOT hidden AND (NOT imported OR EXISTS (
      SELECT FROM posts WHERE work_id = w.id
      UNION ALL SELECT FROM archive_entries WHERE work_id = w.id
      UNION ALL SELECT FROM list_items WHERE work_id = w.id))`),

  listed_artists: inline(`
    SELECT * FROM artists a WHERE source = 'bundled' OR (
      SELECT true FROM credits JOIN listed_works ON id = work_id WHERE artist_id = a.id LIMIT 1)`),
};

/** Moderation's tools see past blocks and hiding, but never what a member keeps private. */
const MODERATED_TABLES = {
  users: inline(`
    SELECT id, handle, display_name, bio, avatar_url, hidden, status, erase_at FROM users`),

  posts: inline(`SELECT * FROM posts WHERE visibility = 'public'`),

  comments: inline(`
    SELECT * FROM comments c WHERE EXISTS (SELECT FROM posts WHERE id = c.post_id)`),

  lists: inline(`SELECT * FROM lists WHERE visibility = 'public'`),

  list_items: inline(`
    SELECT * FROM list_items WHERE EXISTS (SELECT FROM lists WHERE id = list_id)`),

  archive_entries: inline(`
    SELECT user_id, work_id, target_id, kind, visibility FROM archive_entries
    WHERE visibility = 'public' OR user_id = $0`),
};

/** The database as one member may see it. */
export const narrowTo = narrowing(NARROWED_TABLES);

/** The database as a moderator may see it, inside Moderation alone. */
export const narrowToModerator = narrowing(MODERATED_TABLES);
