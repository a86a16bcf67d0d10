import { expect, test } from 'vitest';
import { sql } from '../../server/src/db/sql';
import { ids, openWorld, refusal } from './world';

const world = await openWorld();
const profile = (viewer, { handle }) =>
  viewer.attempt('GET /users/:handle', { params: { handle } });
const followers = async (viewer, { handle }) =>
  ids(await viewer.readAll('GET /users/:handle/followers', { params: { handle } }));

test('following twice counts once, shows on both profiles, and can be undone', async () => {
  const [fan, star] = await world.members(2);
  await Promise.all([fan.follow(star), fan.follow(star)]);

  expect((await profile(fan, star)).body).toMatchObject({
    followerCount: 1,
    following: true,
    followsYou: false,
  });
  expect((await profile(star, fan)).body).toMatchObject({
    followingCount: 1,
    following: false,
    followsYou: true,
  });
  expect(await followers(fan, star)).toEqual([fan.id]);
  expect(
    ids(await star.readAll('GET /users/:handle/following', { params: { handle: fan.handle } })),
  ).toEqual([star.id]);

  await fan.call('DELETE /follows/:userId', { params: { userId: star.id } });
  expect((await profile(fan, star)).body).toMatchObject({ followerCount: 0, following: false });
});

test.each(['PUT /follows/:userId', 'PUT /blocks/:userId'])('%s refuses oneself', async (route) => {
  const member = await world.member();
  expect(await member.attempt(route, { params: { userId: member.id } })).toMatchObject(
    refusal(400, 'invalid'),
  );
});

test('a block makes each a 404 to the other, and unblocking restores no follow', async () => {
  const [a, b] = await world.members(2);
  await Promise.all([b.follow(a), a.follow(b)]);
  await a.block(b);

  expect([(await profile(a, b)).status, (await profile(b, a)).status]).toEqual([404, 404]);
  expect(ids(await a.readAll('GET /blocks'))).toEqual([b.id]);
  expect(await b.readAll('GET /blocks')).toEqual([]);

  await a.call('DELETE /blocks/:userId', { params: { userId: b.id } });
  expect((await profile(b, a)).body).toMatchObject({
    following: false,
    followsYou: false,
    followerCount: 0,
  });
});

test('the blocked member can block back, and that outlasts the first block', async () => {
  const [a, b] = await world.members(2);
  await a.block(b);
  await b.block(a);
  await a.call('DELETE /blocks/:userId', { params: { userId: b.id } });
  expect((await profile(a, b)).status).toBe(404);
});

test('a follow that races a block does not survive it', async () => {
  const [target, ...fans] = await world.members(9);
  await Promise.all(
    fans.flatMap((fan) => [
      fan.attempt('PUT /follows/:userId', { params: { userId: target.id } }),
      target.block(fan),
    ]),
  );
  expect(await world.db.all(sql`SELECT FROM follows WHERE followee_id = ${target.id}`)).toEqual([]);
});

test('the follower count leaves out whom the list leaves out', async () => {
  const [star, viewer, blocked, fan] = await world.members(4);
  await Promise.all([blocked.follow(star), fan.follow(star), viewer.block(blocked)]);

  expect(await followers(viewer, star)).toEqual([fan.id]);
  expect((await profile(viewer, star)).body.followerCount).toBe(1);
  expect((await profile(fan, star)).body.followerCount).toBe(2);
});
