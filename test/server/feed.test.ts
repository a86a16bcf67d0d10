import fc from 'fast-check';
import { expect, test } from 'vitest';
import { sql } from '../../server/src/db/sql';
import { ids, openWorld, refusal } from './world';

const world = await openWorld();
const work = await world.work();
const feed = async (member, scope) => ids(await member.readAll('GET /feed', { query: { scope } }));

test('Following holds the public posts of the people followed; Everyone holds all public posts', async () => {
  const [reader, friend, stranger] = await world.members(3);
  await reader.follow(friend);
  const byFriend = await friend.post(work);
  const byStranger = await stranger.post(work);
  await friend.post(work, { visibility: 'private' });
  await reader.post(work, { visibility: 'private' });

  expect(await feed(reader, 'following')).toEqual([byFriend.id]);
  expect(await feed(reader, 'everyone')).toEqual([byStranger.id, byFriend.id]);
});

test.each([
  ['GET /feed', () => ({ query: { scope: 'following' } })],
  ['GET /users/:handle/posts', ({ handle }) => ({ params: { handle } })],
  ['GET /works/:id/posts', (_, { id }) => ({ params: { id } })],
])('%s gives 45 posts of one moment once each, while new ones arrive', async (route, inputFor) => {
  const [reader, author] = await world.members(2);
  const subject = await world.work();
  await reader.follow(author);
  world.clock.freeze();
  const posts = await Promise.all(Array.from({ length: 45 }, () => author.post(subject)));
  world.clock.thaw();

  const input = inputFor(author, subject);
  const pages = [];
  do {
    pages.push(
      await reader.call(route, {
        ...input,
        query: { ...input.query, cursor: pages.at(-1)?.nextCursor },
      }),
    );
    await author.post(subject);
  } while (pages.at(-1).nextCursor);

  expect(pages.map(({ items }) => items.length)).toEqual([20, 20, 5]);
  expect(ids(pages.flatMap(({ items }) => items))).toEqual(ids(posts).sort().reverse());
});

test('Following equals the plain query, for few follows and for many, busy or quiet', async () => {
  await world.db.run(sql`
    INSERT INTO users (email, handle, created_at)
    SELECT n || '@example.test', 'crowd' || n, now() FROM generate_series(1, 600) n`);
  // The last member's 4,200 posts bury everyone else's older ones.
  await world.db.run(sql`
    INSERT INTO posts (id, author_id, work_id, rating, visibility, created_at)
    SELECT gen_random_uuid(), u.id, ${work.id}, 3, CASE n % 7 WHEN 0 THEN 'private' ELSE 'public' END,
      now() - n / 3 * interval '1 minute'
    FROM generate_series(1, 4400) n JOIN users u
      ON u.handle = 'crowd' || CASE WHEN n BETWEEN 80 AND 4279 THEN 600 ELSE 1 + n * n % 599 END`);

  await fc.assert(
    fc.asyncProperty(fc.integer({ min: 0, max: 599 }), async (follows) => {
      const reader = await world.member();
      await world.db.run(sql`
        INSERT INTO follows SELECT ${reader.id}, id, now() FROM users
        WHERE handle IN (SELECT 'crowd' || generate_series(1, ${follows}::integer))`);
      const expected = await world.db.all(sql`
        SELECT id FROM posts JOIN follows ON followee_id = author_id
        WHERE follower_id = ${reader.id} AND visibility = 'public' ORDER BY posts.created_at DESC, id DESC`);
      expect(await feed(reader, 'following')).toEqual(ids(expected));
    }),
    { seed: 1, numRuns: 8, examples: [[99], [100], [599]] },
  );
});

test('a made-up cursor is refused by name', async () => {
  const reader = await world.member();
  const cursor = Buffer.from('["yesterday",1]').toString('base64url');
  expect(await reader.attempt('GET /feed', { query: { cursor } })).toMatchObject(
    refusal(400, 'invalid', { cursor: expect.any(String) }),
  );
});
