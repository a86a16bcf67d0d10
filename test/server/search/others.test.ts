import { expect, test } from 'vitest';
import { sql } from '../../../server/src/db/sql';
import { indexLists, indexUsers } from '../../../server/src/features/search/indexing';
import { ids, openWorld } from '../world';

const world = await openWorld();
const [viewer, owner] = await world.members(2);
const search = (kind, q) => viewer.readAll(`GET /search/${kind}`, { query: { q } });
const found = async (kind, q) => ids(await search(kind, q));

await world.load([
  ...['Björk', 'Sigur Rós', 'The Who', 'The The'].map((name) => ({ type: 'artist', name })),
  { type: 'artist', name: 'Bong Joon-ho', altNames: ['봉준호'] },
  ...Object.entries({ 'The Whole Band': 100, 'Gorō Miyazaki': 40, 'Hayao Miyazaki': 90 }).map(
    ([artist, popularity]) => ({
      type: 'film',
      title: `By ${artist}`,
      popularity,
      credits: [{ role: 'director', artist }],
    }),
  ),
]);

test.each([
  ['bjork', 'Björk'],
  ['sigur ros', 'Sigur Rós'],
  ['The Who', 'The Who'],
  ['the the', 'The The'],
  ['miyazaki', 'Hayao Miyazaki'],
  ['miyazki', 'Hayao Miyazaki'],
  ['miyazaki goro', 'Gorō Miyazaki'],
  ['joonho', 'Bong Joon-ho'],
  ['준호', 'Bong Joon-ho'],
])('%s finds the artist %s first', async (q, name) => {
  expect((await search('artists', q))[0].name).toBe(name);
});

test('a member is found by handle or name, as soon as either is saved', async () => {
  const member = await world.member({ handle: 'film_owl', displayName: 'Noctule Réveillée' });
  for (const q of ['film_owl', '@film_owl', 'filmowl', 'owl', 'noct', 'reveillee', 'noctuel'])
    expect(await found('users', q)).toEqual([member.id]);

  await member.call('PATCH /me', { body: { displayName: 'Barn Dweller' } });
  expect(await found('users', 'noctule')).toEqual([]);
  expect(await found('users', 'dweller')).toEqual([member.id]);
});

test('of two members with one name, the more followed comes first', async () => {
  const pair = await Promise.all([1, 2].map(() => world.member({ displayName: 'Namesake' })));
  for (const [followed, other] of [pair, pair.toReversed()]) {
    await viewer.follow(followed);
    await viewer.call('DELETE /follows/:userId', { params: { userId: other.id } });
    expect(await found('users', 'namesake')).toEqual([followed.id, other.id]);
  }
});

test('among more matches than a search ranks, the followed member and the full list still lead', async () => {
  const crowd = await world.db.all(sql`
    WITH crowd AS (
      INSERT INTO users (email, handle, display_name, created_at)
      SELECT n, 'crowd' || n, 'Quill ' || n, now() FROM generate_series(100, 200) n RETURNING *)
    INSERT INTO lists (id, owner_id, title, visibility, created_at, updated_at)
    SELECT gen_random_uuid(), id, display_name, 'public', now(), now() FROM crowd RETURNING id, owner_id`);
  await indexLists(world.db, ids(crowd));
  await indexUsers(
    world.db,
    crowd.map((list) => list.owner_id),
  );
  const followed = await world.member({ displayName: 'Quill Zed' });
  for (const fan of await world.members(7)) await fan.follow(followed);
  const full = await owner.list(await world.works(10), { title: 'Quill Zed' });

  await world.runJob('search-order');
  for (const [kind, { id }] of Object.entries({ users: followed, lists: full })) {
    for (const q of ['qu', 'quill']) {
      const { items } = await viewer.call(`GET /search/${kind}`, { query: { q } });
      expect(items[0].id).toBe(id);
    }
  }
});

test('a list is found by title or criterion, as soon as either is saved', async () => {
  const { id } = await owner.list([], { title: 'Rainy Matinées', criterion: 'For umbrellas' });
  for (const q of ['rainy matinees', 'rai', 'matinnees', 'umbrellas'])
    expect(await found('lists', q)).toEqual([id]);

  await owner.call('PATCH /lists/:id', { params: { id }, body: { title: 'Drizzle' } });
  expect(await found('lists', 'matinees')).toEqual([]);
  expect(await found('lists', 'drizzle')).toEqual([id]);
});

test("lists are found by their works' genres, after those with it in their title", async () => {
  const frights = await world.works(2, { genres: ['horror', 'found footage'] });
  const mixed = await owner.list([frights[0], await world.work()], { title: 'Korean nights' });
  const pure = await owner.list(frights, { title: 'Lights on' });
  const named = await owner.list([], { title: 'Horror' });
  const unrelated = await owner.list([await world.work()], { title: 'Korean days' });

  for (const q of ['horror', 'horr', 'horrer'])
    expect(await found('lists', q)).toEqual(ids([named, pure, mixed]));
  expect(await found('lists', 'Found Footage')).toEqual(ids([pure, mixed]));
  expect(await found('lists', 'korean horror')).toEqual([mixed.id]);
  expect(await found('lists', 'korean')).toContain(unrelated.id);
});

test("a list's genres follow its items through a merge and a removal", async () => {
  const [duplicate, kept] = await world.worksFrom([
    { genres: ['reggae'] },
    { genres: ['martial arts'] },
  ]);
  const { id } = await owner.list([duplicate]);
  expect(await found('lists', 'reggae')).toEqual([id]);

  const moderator = await world.moderator();
  await moderator.call('POST /moderation/merges', {
    body: { duplicateId: duplicate.id, keptId: kept.id },
  });
  expect(await found('lists', 'reggae')).toEqual([]);
  expect(await found('lists', 'martial arts')).toEqual([id]);

  await owner.call('DELETE /lists/:id/items/:workId', { params: { id, workId: kept.id } });
  expect(await found('lists', 'martial arts')).toEqual([]);
});

test.each(['artists', 'lists', 'users'])('no query finds no %s', async (kind) => {
  expect(await search(kind, '')).toEqual([]);
});
