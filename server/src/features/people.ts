import type { Page, peopleEndpoints, Person, Profile } from '@taste-archive/contract';
import { personById, personFields } from '../cards/user';
import { takeTurn } from '../db/locks';
import { newestFirst, readPage } from '../db/paging';
import type { Queries } from '../db/queries';
import { raw, sql } from '../db/sql';
import { VIEWER } from '../db/visibility';
import type { Call, Handlers } from '../http/handler';
import { notify } from './activity';
import { findMemberId } from './lookups';

/** Without it, a follow could slip in beside a block that is being saved. */
export const lockPair = (tx: Queries, oneId: string, otherId: string): Promise<void> =>
  takeTurn(tx, [oneId, otherId].sort().join());

type FollowEnd = 'f.follower_id' | 'f.followee_id';

const listFollows =
  (member: FollowEnd, listed: FollowEnd) =>
  async ({ params, query, db }: Call<'GET /users/:handle/followers'>): Promise<Page<Person>> =>
    readPage(db, {
      item: personById(raw(listed)),
      from: sql`follows f`,
      where: sql`${raw(member)} = ${await findMemberId(db, params.handle)}`,
      order: newestFirst('f.created_at', listed),
      cursor: query.cursor,
    });

export const peopleHandlers: Handlers<typeof peopleEndpoints> = {
  async 'GET /users/:handle'({ params, db }) {
    const { profile } = await db.one<{ profile: Profile }>(sql`
      SELECT json_build_object(${personFields}, 'bio', u.bio, 'hidden', u.hidden,
        'followerCount', u.follower_count,
        'followingCount', (SELECT count(*) FROM follows WHERE follower_id = u.id),
        'followsYou', (
          SELECT count(*) > 0 FROM follows WHERE follower_id = u.id AND followee_id = ${VIEWER})
      ) AS profile
      FROM users u WHERE u.handle = ${params.handle}`);
    return profile;
  },

  'GET /users/:handle/followers': listFollows('f.followee_id', 'f.follower_id'),
  'GET /users/:handle/following': listFollows('f.follower_id', 'f.followee_id'),

  'PUT /follows/:userId': ({ params: { userId }, viewer, db, now }) =>
    db.transaction(async (tx) => {
      await lockPair(tx, viewer.id, userId);
      await tx.one(sql`SELECT id FROM users WHERE id = ${userId}`);
      await tx.run(
        sql`INSERT INTO follows VALUES (${VIEWER}, ${userId}, ${now}) ON CONFLICT DO NOTHING`,
      );
      await notify(tx, { kind: 'follow', recipientId: userId, now });
    }),

  async 'DELETE /follows/:userId'({ params, db }) {
    await db.run(
      sql`DELETE FROM follows WHERE follower_id = ${VIEWER} AND followee_id = ${params.userId}`,
    );
  },
};
