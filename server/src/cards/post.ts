import { isoTime, sql, type Sql } from '../db/sql';
import { VIEWER } from '../db/visibility';
import { userById } from './user';
import { workById } from './work';

export const likeCount = sql`(SELECT count(*) FROM likes WHERE post_id = p.id)`;
export const viewerLikes = sql`(
  SELECT count(*) > 0 FROM likes WHERE post_id = p.id AND user_id = ${VIEWER})`;

/** A Post, from `posts p`. */
export const postCard = sql`json_build_object(
  'id', p.id, 'author', ${userById(sql`p.author_id`)}, 'work', ${workById(sql`p.work_id`)},
  'rating', p.rating, 'body', p.body, 'consumedOn', p.consumed_on, 'spoiler', p.spoiler,
  'visibility', p.visibility, 'hidden', p.hidden,
  'createdAt', ${isoTime('p.created_at')}, 'editedAt', ${isoTime('p.edited_at')},
  'likeCount', ${likeCount},
  'commentCount', p.comment_count,
  'liked', ${viewerLikes})`;

export const postById = (id: Sql): Sql => sql`(SELECT ${postCard} FROM posts p WHERE p.id = ${id})`;
