import { expect, test } from 'vitest';
import { ids, openWorld, refusal } from './world';

const world = await openWorld();
const [work, artist] = [await world.work(), await world.artist()];
const shelf = (viewer, { handle }, filter) =>
  viewer.readAll('GET /users/:handle/archive', { params: { handle }, query: { filter } });

test('a work moves between Liked, Later and Seen, and can be cleared', async () => {
  const member = await world.member();
  const sizes = () =>
    Promise.all(
      ['works', 'later', 'seen'].map(
        async (filter) => (await shelf(member, member, filter)).length,
      ),
    );
  for (const [kind, expected] of [
    ['liked', [1, 0, 0]],
    ['later', [0, 1, 0]],
    ['seen', [0, 0, 1]],
  ]) {
    await member.archive(work, kind);
    expect(await sizes()).toEqual(expected);
    expect((await member.call('GET /works/:id', { params: { id: work.id } })).archived).toBe(kind);
  }
  await member.call('DELETE /archive/works/:id', { params: { id: work.id } });
  expect(await sizes()).toEqual([0, 0, 0]);
});

test('racing requests make one entry', async () => {
  const [member, raced] = [await world.member(), await world.work()];
  await Promise.all(['liked', 'later', 'seen', 'liked'].map((kind) => member.archive(raced, kind)));
  expect(
    ids(await member.readAll('GET /works/:id/archivers', { params: { id: raced.id } })),
  ).toEqual([member.id]);
});

test('dates outlast a change of kind, and only the owner sees them', async () => {
  const [owner, other] = await world.members(2);
  await owner.call('PUT /archive/works/:id', {
    params: { id: work.id },
    body: { kind: 'seen', seenOn: ['2024-03-01', '2020-01-02'] },
  });
  await owner.archive(work, 'liked');

  expect(await shelf(owner, owner, 'works')).toMatchObject([
    { seenOn: ['2020-01-02', '2024-03-01'] },
  ]);
  expect(await shelf(other, owner, 'works')).toMatchObject([{ seenOn: [] }]);
});

test('an artist can only be liked', async () => {
  const member = await world.member();
  const params = { id: artist.id };
  expect(
    await member.attempt('PUT /archive/artists/:id', { params, body: { kind: 'later' } }),
  ).toMatchObject(refusal(400, 'invalid'));

  await member.call('PUT /archive/artists/:id', { params, body: { kind: 'liked' } });
  expect(await shelf(member, member, 'artists')).toMatchObject([
    { artist: { id: artist.id, archived: 'liked' } },
  ]);
  expect(ids(await member.readAll('GET /artists/:id/archivers', { params }))).toEqual([member.id]);

  await member.call('DELETE /archive/artists/:id', { params });
  expect(await shelf(member, member, 'artists')).toEqual([]);
});

test("an archived artist's id is no work, and an archived work's is no artist", async () => {
  const [member, work, artist] = await Promise.all([world.member(), world.work(), world.artist()]);
  const put = (shelf, params, kind) =>
    member.attempt(`PUT /archive/${shelf}/:id`, { params, body: { kind } });
  await Promise.all([put('works', work, 'seen'), put('artists', artist, 'liked')]);
  expect((await put('works', artist, 'seen')).status).toBe(404);
  expect((await put('artists', work, 'liked')).status).toBe(404);
});
