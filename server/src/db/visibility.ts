import { createQueries, type Queries } from './queries';
import { raw, sql, type Sql } from './sql';

/** The viewer's id, in any statement of a narrowed database. */
export const VIEWER = raw('$1');

/**
 * Who may see what. Each expression takes the name of its table, so a statement that reads `posts`
 * reads only the posts that its viewer may see, and a forgotten filter cannot leak. The target of
 * an INSERT, UPDATE or DELETE is still the table itself.
 */
const NARROWED_TABLES = `
  -- Everyone the viewer may block or report, which a block by either does not change.
  known_users AS NOT MATERIALIZED (
    SELECT id, handle, display_name, avatar_url FROM users
    WHERE handle IS NOT NULL AND (NOT concealed OR id = $1)),

  -- The ratings that averages count, the same for every viewer. Sum count by work and rating.
  counted_ratings AS NOT MATERIALIZED (
    SELECT work_id, rating, count FROM rating_tallies
    UNION ALL
    SELECT work_id, rating, -1 FROM posts
    WHERE author_id = ANY (ARRAY(SELECT id FROM users WHERE concealed))
      AND published AND rating IS NOT NULL),

  unseen AS MATERIALIZED (
    SELECT blocked_id AS id FROM blocks WHERE blocker_id = $1
    UNION SELECT blocker_id FROM blocks WHERE blocked_id = $1
    UNION SELECT id FROM users WHERE concealed AND id <> $1),

  users AS NOT MATERIALIZED (
    SELECT id, handle, display_name, bio, avatar_url, hidden, created_at,
      CASE WHEN id = $1 THEN favourite_genres END AS favourite_genres,
      follower_count - (
        SELECT count(*) FROM follows
        WHERE follower_id = ANY (ARRAY(TABLE unseen)) AND followee_id = users.id
      ) AS follower_count
    FROM users WHERE handle IS NOT NULL AND id NOT IN (TABLE unseen)),

  follows AS NOT MATERIALIZED (
    SELECT * FROM follows
    WHERE follower_id NOT IN (TABLE unseen) AND followee_id NOT IN (TABLE unseen)),

  posts AS NOT MATERIALIZED (
    SELECT * FROM posts WHERE (published OR author_id = $1) AND author_id NOT IN (TABLE unseen)),

  likes AS NOT MATERIALIZED (SELECT * FROM likes WHERE user_id NOT IN (TABLE unseen)),

  comments AS NOT MATERIALIZED (
    SELECT * FROM comments c
    WHERE (NOT hidden OR author_id = $1) AND author_id NOT IN (TABLE unseen) AND (
      SELECT NOT EXISTS (
        SELECT FROM blocks
        WHERE blocker_id IN (c.author_id, p.author_id) AND blocked_id IN (c.author_id, p.author_id))
      FROM posts p WHERE p.id = c.post_id)),

  activity AS NOT MATERIALIZED (
    SELECT * FROM activity WHERE recipient_id = $1 AND actor_id NOT IN (TABLE unseen)),

  blocks AS NOT MATERIALIZED (SELECT * FROM blocks WHERE blocker_id = $1),

  dismissals AS NOT MATERIALIZED (SELECT * FROM dismissals WHERE user_id = $1),

  lists AS NOT MATERIALIZED (
    SELECT * FROM lists WHERE (published OR owner_id = $1) AND owner_id NOT IN (TABLE unseen)),

  list_items AS NOT MATERIALIZED (
    SELECT * FROM list_items WHERE EXISTS (SELECT FROM lists WHERE id = list_id)),

  archive_entries AS NOT MATERIALIZED (
    SELECT user_id, work_id, artist_id, target_id, kind, shelf, visibility, import_id, created_at,
      CASE WHEN user_id = $1 THEN seen_on ELSE '{}' END AS seen_on
    FROM archive_entries
    WHERE (visibility = 'public' OR user_id = $1) AND user_id NOT IN (TABLE unseen)),

  -- Any work opens by its id. Only these may be offered: in search, recommendations and credits.
  listed_works AS NOT MATERIALIZED (
    SELECT * FROM works w WHERE merged_into IS NULL AND NOT hidden AND (NOT imported OR EXISTS (
      SELECT FROM posts WHERE work_id = w.id
      UNION ALL SELECT FROM archive_entries WHERE work_id = w.id
      UNION ALL SELECT FROM list_items WHERE work_id = w.id))),

  listed_artists AS NOT MATERIALIZED (
    SELECT * FROM artists a WHERE source = 'bundled' OR (
      SELECT true FROM credits JOIN listed_works ON id = work_id WHERE artist_id = a.id LIMIT 1))
`;

/** Moderation's tools see past blocks and hiding, but never what a member keeps private. */
const MODERATED_TABLES = `
  users AS NOT MATERIALIZED (
    SELECT id, handle, display_name, bio, avatar_url, hidden, status, erase_at FROM users),

  posts AS NOT MATERIALIZED (SELECT * FROM posts WHERE visibility = 'public'),

  comments AS NOT MATERIALIZED (
    SELECT * FROM comments c WHERE EXISTS (SELECT FROM posts WHERE id = c.post_id)),

  lists AS NOT MATERIALIZED (SELECT * FROM lists WHERE visibility = 'public'),

  list_items AS NOT MATERIALIZED (
    SELECT * FROM list_items WHERE EXISTS (SELECT FROM lists WHERE id = list_id)),

  archive_entries AS NOT MATERIALIZED (
    SELECT user_id, work_id, target_id, kind, visibility FROM archive_entries
    WHERE visibility = 'public' OR user_id = $1)
`;

const LEADING_WITH = /^\s*WITH\s/;

function narrowing(tables: string): (db: Queries, viewerId: string) => Queries {
  const expressions = raw(tables.replace(/--.*/g, '').replace(/\s+/g, ' '));

  function narrow({ strings: [start = '', ...rest], values }: Sql, viewerId: string): Sql {
    const statement = sql([start.replace(LEADING_WITH, ', '), ...rest], ...values);
    return sql`WITH viewer AS (SELECT ${viewerId}::uuid), ${expressions} ${statement}`;
  }

  const narrowed = (db: Queries, viewerId: string): Queries =>
    createQueries(
      (statement) => db.execute(narrow(statement, viewerId)),
      (work) => db.transaction((tx) => work(narrowed(tx, viewerId))),
    );
  return narrowed;
}

/** The database as one member may see it. */
export const narrowTo = narrowing(NARROWED_TABLES);

/** The database as a moderator may see it, inside Moderation alone. */
export const narrowToModerator = narrowing(MODERATED_TABLES);
