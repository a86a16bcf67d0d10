import type { Comment, conversationEndpoints } from '@taste-archive/contract';
import { userById } from '../cards/user';
import { oldestFirst, readPage } from '../db/paging';
import { isoTime, sql } from '../db/sql';
import { VIEWER } from '../db/visibility';
import type { Handlers } from '../http/handler';
import { notify } from './activity';
import { insertOnce } from './insert-once';
import { findPostAuthorId } from './lookups';

const commentCard = sql`json_build_object(
  'id', c.id, 'postId', c.post_id, 'author', ${userById(sql`c.author_id`)}, 'body', c.body,
  'hidden', c.hidden, 'createdAt', ${isoTime('c.created_at')})`;

export const conversationHandlers: Handlers<typeof conversationEndpoints> = {
  'PUT /posts/:id/like': ({ params: { id: postId }, db, now }) =>
    db.transaction(async (tx) => {
      const recipientId = await findPostAuthorId(tx, postId);
      await tx.run(
        sql`INSERT INTO likes VALUES (${postId}, ${VIEWER}, ${now}) ON CONFLICT DO NOTHING`,
      );
      await notify(tx, { kind: 'like', recipientId, postId, now });
    }),

  async 'DELETE /posts/:id/like'({ params, db }) {
    await db.run(sql`DELETE FROM likes WHERE post_id = ${params.id} AND user_id = ${VIEWER}`);
  },

  async 'GET /posts/:id/comments'({ params, query, db }) {
    await findPostAuthorId(db, params.id);
    return readPage(db, {
      item: commentCard,
      from: sql`comments c`,
      where: sql`c.post_id = ${params.id}`,
      order: oldestFirst('c.created_at', 'c.id'),
      cursor: query.cursor,
    });
  },

  'POST /posts/:id/comments': ({ params: { id: postId }, body: { id, body }, db, now }) =>
    db.transaction(async (tx) => {
      const recipientId = await findPostAuthorId(tx, postId);
      await insertOnce(
        tx,
        sql`c.author_id`,
        sql`
        INSERT INTO comments AS c (id, post_id, author_id, body, created_at)
        VALUES (${id}, ${postId}, ${VIEWER}, ${body}, ${now})`,
      );
      const { comment } = await tx.one<{ comment: Comment }>(sql`
        SELECT ${commentCard} AS comment FROM comments c WHERE c.id = ${id} AND c.post_id = ${postId}`);
      await notify(tx, { kind: 'comment', recipientId, postId, commentId: id, now });
      return comment;
    }),

  async 'DELETE /comments/:id'({ params, db }) {
    await db.one(sql`
      DELETE FROM comments WHERE id = (
        SELECT c.id FROM comments c JOIN posts p ON p.id = c.post_id
        WHERE c.id = ${params.id} AND ${VIEWER} IN (c.author_id, p.author_id))
      RETURNING id`);
  },
};
