import type { blockEndpoints } from '@taste-archive/contract';
import { userCard } from '../cards/user';
import { newestFirst, readPage } from '../db/paging';
import { sql } from '../db/sql';
import { VIEWER } from '../db/visibility';
import type { Handlers } from '../http/handler';
import { lockPair } from './people';

export const blockHandlers: Handlers<typeof blockEndpoints> = {
  'GET /blocks': ({ query, db }) =>
    readPage(db, {
      item: userCard,
      from: sql`blocks b JOIN known_users u ON u.id = b.blocked_id`,
      order: newestFirst('b.created_at', 'b.blocked_id'),
      cursor: query.cursor,
    }),

  'PUT /blocks/:userId': ({ params: { userId }, viewer, db, now }) =>
    db.transaction(async (tx) => {
      await lockPair(tx, viewer.id, userId);
      await tx.one(sql`SELECT id FROM known_users WHERE id = ${userId}`);
      await tx.run(
        sql`INSERT INTO blocks VALUES (${VIEWER}, ${userId}, ${now}) ON CONFLICT DO NOTHING`,
      );
      await tx.run(sql`
        DELETE FROM follows
        WHERE (follower_id, followee_id) IN ((${VIEWER}, ${userId}::uuid), (${userId}::uuid, ${VIEWER}))`);
    }),

  async 'DELETE /blocks/:userId'({ params, db }) {
    await db.run(
      sql`DELETE FROM blocks WHERE blocker_id = ${VIEWER} AND blocked_id = ${params.userId}`,
    );
  },
};
