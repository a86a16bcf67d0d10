import { LIMITS, type Post, type postEndpoints } from '@taste-archive/contract';
import { postById } from '../cards/post';
import { takeTurn } from '../db/locks';
import type { Queries } from '../db/queries';
import { assign, sql } from '../db/sql';
import { VIEWER } from '../db/visibility';
import type { Handlers } from '../http/handler';
import { refuseFutureDate, refuseLongEdit } from './input-rules';
import { insertOnce } from './insert-once';

const readPost = async (db: Queries, id: string): Promise<Post> =>
  (await db.one<{ post: Post }>(sql`SELECT * FROM ${postById(sql`${id}`)} found (post)`)).post;

export const postHandlers: Handlers<typeof postEndpoints> = {
  async 'POST /posts'({ body: post, db, now }) {
    refuseFutureDate('consumedOn', post.consumedOn, now);
    await insertOnce(
      db,
      sql`p.author_id`,
      sql`
      INSERT INTO posts AS p
        (id, author_id, work_id, rating, body, consumed_on, spoiler, visibility, created_at)
      VALUES (${post.id}, ${VIEWER}, ${post.workId}, ${post.rating}, ${post.body},
        ${post.consumedOn}, ${post.spoiler ?? false}, ${post.visibility ?? 'public'}, ${now})`,
    );
    return readPost(db, post.id);
  },

  'GET /posts/:id': ({ params, db }) => readPost(db, params.id),

  'PATCH /posts/:id': ({ params, body: edit, db, now }) =>
    db.transaction(async (tx) => {
      const own = sql`id = ${params.id} AND author_id = ${VIEWER}`;
      const stored = await tx.one<{ body: Post['body']; workId: string }>(
        sql`SELECT body, work_id AS "workId" FROM posts WHERE ${own}`,
      );
      refuseLongEdit('body', LIMITS.postBody, edit, stored);
      refuseFutureDate('consumedOn', edit.consumedOn, now);
      // An edit locks the tally of its new rating and then of its old one, so two could deadlock.
      await takeTurn(tx, `ratings of ${stored.workId}`);
      await tx.run(sql`
        UPDATE posts SET ${assign('rating', edit.rating)}, ${assign('body', edit.body)},
          ${assign('consumed_on', edit.consumedOn)}, ${assign('spoiler', edit.spoiler)},
          ${assign('visibility', edit.visibility)}, edited_at = ${now}
        WHERE ${own}`);
      return readPost(tx, params.id);
    }),

  async 'DELETE /posts/:id'({ params, db }) {
    await db.one(
      sql`DELETE FROM posts WHERE id = ${params.id} AND author_id = ${VIEWER} RETURNING id`,
    );
  },
};
