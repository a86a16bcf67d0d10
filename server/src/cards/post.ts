import { isoTime, sql, type Sql } from '../db/sql';
import { VIEWER } from '../db/visibility';
import { userById } from './user';
import { workById } from './work';

export const talliedPosts = sql`posts p LEFT JOIN like_tallies t ON t.post_id = p.id`;

export const likeCount = sql`coalesce(t.count, 0)`;
export const viewerLikes = sql`t.post_id IS NOT NULL AND (
  SELECT count(*) > 0 FROM likes WHERE post_id = p.id AND user_id = ${VIEWER})`;

const postCard = sql`json_build_object(
  'id', p.id, 'author', ${userById(sql`p.author_id`)}, 'work', ${workById(sql`p.work_id`)},
  'rating', p.rating, 'body', p.body, 'consumedOn', p.consumed_on, 'spoiler', p.spoiler,
  'visibility', p.visibility, 'hidden', p.hidden,
  'createdAt', ${isoTime('p.created_at')}, 'editedAt', ${isoTime('p.edited_at')},
  'likeCount', ${likeCount},
  'commentCount', p.comment_count,
  'liked', ${viewerLikes})`;

export const postById = (id: Sql): Sql =>
  sql`(SELECT ${postCard} FROM ${talliedPosts} WHERE p.id = ${id})`;
