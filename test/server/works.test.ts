import { expect, test } from 'vitest';
import { sql } from '../../server/src/db/sql';
import { stageRace } from '../support/races';
import { ids, openWorld } from './world';

const world = await openWorld();
const viewer = await world.member();
const page = ({ id }, member = viewer) => member.call('GET /works/:id', { params: { id } });

async function ratedThrice() {
  const [work, raters] = await Promise.all([world.work(), world.members(3)]);
  const posts = await Promise.all(
    raters.map((rater, n) => rater.post(work, { rating: [3, 4, 5][n] })),
  );
  return { work, rater: raters[0], params: { id: posts[0].id } };
}

test('the average and histogram appear with the third public rating', async () => {
  const work = await world.work();
  await viewer.post(work, { rating: 3 });
  await viewer.post(work, { rating: 4.5 });
  await viewer.post(work, { rating: 1, visibility: 'private' });
  await viewer.post(work, { rating: null, body: 'No stars' });
  expect(await page(work)).toMatchObject({ ratingCount: 2, averageRating: null, histogram: null });

  await viewer.post(work, { rating: 4.5 });
  expect(await page(work)).toMatchObject({
    ratingCount: 3,
    averageRating: 4,
    histogram: [0, 0, 0, 0, 0, 1, 0, 0, 2, 0],
  });
});

test.each([
  ['deleted', ({ rater, params }) => rater.call('DELETE /posts/:id', { params })],
  [
    'made private',
    ({ rater, params }) =>
      rater.call('PATCH /posts/:id', { params, body: { visibility: 'private' } }),
  ],
  [
    'hidden',
    ({ params }) => world.db.run(sql`UPDATE posts SET hidden = true WHERE id = ${params.id}`),
  ],
  [
    'by a hidden member',
    ({ rater }) => world.db.run(sql`UPDATE users SET hidden = true WHERE id = ${rater.id}`),
  ],
])('the average goes, for everyone, when one of three ratings is %s', async (_, change) => {
  const rated = await ratedThrice();
  await change(rated);
  for (const member of [viewer, rated.rater]) {
    expect(await page(rated.work, member)).toMatchObject({ ratingCount: 2, averageRating: null });
  }
});

test('the average follows an edit, and ignores blocks', async () => {
  const { work, rater, params } = await ratedThrice();
  await rater.call('PATCH /posts/:id', { params, body: { rating: 4.5 } });
  await viewer.block(rater);
  expect((await page(work)).averageRating).toBe(4.5);
});

test('two members can trade ratings at the same moment', async () => {
  const [work, raters] = await Promise.all([world.work(), world.members(2)]);
  const posts = await Promise.all(raters.map((rater, n) => rater.post(work, { rating: 4 - n })));
  await stageRace(
    world.db,
    sql`SELECT FROM rating_tallies WHERE work_id = ${work.id} AND rating = 3 FOR UPDATE`,
    raters.map(
      (rater, n) => () =>
        rater.call('PATCH /posts/:id', { params: posts[n], body: { rating: 3 + n } }),
    ),
  );
  expect((await page(work)).ratingCount).toBe(2);
});

test("a work's posts are yours, then those of people you follow, then the rest, across pages", async () => {
  const [work, [me, friend, stranger]] = await Promise.all([world.work(), world.members(3)]);
  await me.follow(friend);
  const expected = [];
  for (const [member, count] of [
    [me, 2],
    [friend, 25],
    [stranger, 25],
  ]) {
    const posts = [];
    for (let n = 0; n < count; n++) {
      world.clock.advance(1);
      posts.unshift(await member.post(work));
    }
    expected.push(...posts);
  }
  expect(ids(await me.readAll('GET /works/:id/posts', { params: { id: work.id } }))).toEqual(
    ids(expected),
  );
});

test('archivers and lists put the people you follow first, and a private list leaves no trace', async () => {
  const [work, [me, friend, stranger]] = await Promise.all([world.work(), world.members(3)]);
  const params = { id: work.id };
  await me.follow(friend);
  await friend.archive(work);
  await stranger.archive(work, 'later');
  const lists = [await friend.list([work]), await stranger.list([work])];
  await me.list([work], { visibility: 'private' });

  expect(await me.readAll('GET /works/:id/archivers', { params })).toMatchObject([
    { id: friend.id, kind: 'liked', following: true },
    { id: stranger.id, kind: 'later', following: false },
  ]);
  expect(ids(await me.readAll('GET /works/:id/lists', { params }))).toEqual(ids(lists));
});

test("an artist's page has their works, newest first, and a work's credits lead to it", async () => {
  const works = [
    await world.work({ year: 2010 }),
    await world.work({ year: 1990 }),
    await world.work({ year: null }),
  ];
  const artist = await world.artist({ birthYear: 1958 }, works);
  const params = { id: artist.id };

  expect(await viewer.call('GET /artists/:id', { params })).toMatchObject({
    birthYear: 1958,
    archived: null,
  });
  expect(ids(await viewer.readAll('GET /artists/:id/works', { params }))).toEqual(ids(works));
  expect((await page(works[0])).credits).toEqual([{ role: 'director', artist }]);
});
