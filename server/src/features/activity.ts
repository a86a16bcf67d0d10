import type { Activity, activityEndpoints } from '@taste-archive/contract';
import { personById } from '../cards/user';
import { workById } from '../cards/work';
import { newestFirst, readPage } from '../db/paging';
import type { Queries } from '../db/queries';
import { isoTime, sql } from '../db/sql';
import { VIEWER } from '../db/visibility';
import type { Handlers } from '../http/handler';

interface Notice {
  kind: Activity['kind'];
  recipientId: string;
  postId?: string;
  commentId?: string;
  now: Date;
}

/** Tells a member what the viewer did, unless they have been told before. */
export async function notify(
  db: Queries,
  { kind, recipientId, postId, commentId, now }: Notice,
): Promise<void> {
  await db.run(sql`
    INSERT INTO activity (recipient_id, actor_id, kind, post_id, comment_id, created_at)
    SELECT ${recipientId}, ${VIEWER}, ${kind}, ${postId}, ${commentId}, ${now}
    WHERE ${VIEWER} <> ${recipientId}
    ON CONFLICT DO NOTHING`);
}

const stillStands = sql`CASE a.kind
  WHEN 'follow' THEN (SELECT true FROM follows WHERE follower_id = a.actor_id AND followee_id = ${VIEWER})
  WHEN 'like' THEN (SELECT true FROM likes WHERE post_id = a.post_id AND user_id = a.actor_id)
  WHEN 'comment' THEN (SELECT true FROM comments WHERE id = a.comment_id)
END`;

const activityCard = sql`json_build_object(
  'id', a.id, 'kind', a.kind, 'actor', ${personById(sql`a.actor_id`)},
  'post', (
    SELECT json_build_object('id', p.id, 'work', ${workById(sql`p.work_id`)}, 'spoiler', p.spoiler)
    FROM posts p WHERE p.id = a.post_id),
  'comment', (SELECT json_build_object('id', id, 'body', body) FROM comments WHERE id = a.comment_id),
  'unread', a.unread, 'createdAt', ${isoTime('a.created_at')})`;

export const activityHandlers: Handlers<typeof activityEndpoints> = {
  'GET /activity': ({ query, db }) =>
    readPage(db, {
      item: activityCard,
      from: sql`activity a`,
      where: stillStands,
      order: newestFirst('a.created_at', 'a.id'),
      cursor: query.cursor,
    }),

  'GET /activity/unread': ({ db }) =>
    db.one(sql`SELECT EXISTS (SELECT FROM activity a WHERE a.unread AND ${stillStands}) AS unread`),

  async 'PUT /activity/:id/read'({ params, db }) {
    await db.run(sql`
      UPDATE activity SET unread = false
      WHERE recipient_id = ${VIEWER} AND unread
        AND created_at <= (SELECT created_at FROM activity WHERE id = ${params.id})`);
  },
};
