import { expect, test } from 'vitest';
import { DAY } from '../../../server/src/clock';
import { sql } from '../../../server/src/db/sql';
import { ids, openWorld } from '../world';

const world = await openWorld();
const [owner, stranger] = await world.members(2);
const found = async (viewer, kind, q, filters = {}) =>
  ids(await viewer.readAll(`GET /search/${kind}`, { query: { q, ...filters } }));

test('a private list is found by nobody, until it is made public', async () => {
  const work = await world.work({ genres: ['afrobeat'] });
  const { id } = await owner.list([work], { title: 'Confidential', visibility: 'private' });
  for (const viewer of [owner, stranger]) {
    for (const q of ['confidential', 'confidental', 'afrobeat'])
      expect(await found(viewer, 'lists', q)).toEqual([]);
  }
  await owner.call('PATCH /lists/:id', { params: { id }, body: { visibility: 'public' } });
  expect(await found(stranger, 'lists', 'confidental')).toEqual([id]);
});

test('private lists neither change a correction nor crowd a public list out', async () => {
  const { id } = await owner.list([], { title: 'Lanterns' });
  for (const title of ['Lantarns', ...Array(35).fill('Lanterns')])
    await owner.list([], { title, visibility: 'private' });
  for (const q of ['lanterns', 'lantarns', 'lanturns'])
    expect(await found(stranger, 'lists', q)).toEqual([id]);
});

test('an imported work and its creator stay out of sight until it has a public record', async () => {
  const listed = await world.work({ title: 'Quicksilver' });
  const imported = await owner.call('POST /works', {
    body: { type: 'book', title: 'Quicksalver', year: 2001, creator: 'Unheard Scribe' },
  });
  await world.db.run(sql`UPDATE works SET imported = true WHERE id = ${imported.id}`);
  await owner.post(imported, { visibility: 'private' });

  expect(await found(owner, 'works', 'quicksalver')).toEqual([imported.id]);
  for (const q of ['quicksalver', 'quicksolver'])
    expect(await found(stranger, 'works', q)).toEqual([listed.id]);
  expect(await found(stranger, 'artists', 'unheard scribe')).toEqual([]);

  await owner.post(imported);
  expect(await found(stranger, 'works', 'quicksalver')).toEqual([imported.id]);
  expect(await found(stranger, 'artists', 'unheard scribe')).toHaveLength(1);
});

test('hidden and merged works are not offered', async () => {
  const [kept, hidden, merged] = await world.works(3, { title: 'Triplicate', genres: ['spy'] });
  await world.db.run(sql`UPDATE works SET hidden = true WHERE id = ${hidden.id}`);
  await world.db.run(sql`UPDATE works SET merged_into = ${kept.id} WHERE id = ${merged.id}`);
  expect(await found(stranger, 'works', 'triplicate')).toEqual([kept.id]);
  expect(await found(stranger, 'works', '', { genre: 'spy' })).toEqual([kept.id]);
  expect(await found(stranger, 'works', '')).not.toContain(hidden.id);
});

test("a block takes each member, and their lists, out of the other's search", async () => {
  const blocker = await world.member({ displayName: 'Portcullis' });
  const blocked = await world.member({ displayName: 'Portcullis' });
  const work = await world.work({ genres: ['funk'] });
  const lists = [await blocker.list([work]), await blocked.list([work])];
  await blocker.block(blocked);
  for (const [index, member] of [blocker, blocked].entries()) {
    expect(await found(member, 'users', 'portcullis')).toEqual([member.id]);
    expect(await found(member, 'lists', 'funk')).toEqual([lists[index].id]);
  }
});

test('an erased member leaves no word in the index', async () => {
  const traces = () =>
    world.db.all(sql`
      SELECT FROM (SELECT n::text FROM search_names n UNION ALL SELECT w::text FROM search_words w) r (text)
      WHERE text LIKE '%ephemer%'`);
  const member = await world.member({ handle: 'ephemeral', displayName: 'Ephemera' });
  await member.call('PATCH /me', { body: { displayName: 'Ephemeris' } });
  await member.list([], { title: 'Ephemerids', criterion: 'Ephemerality' });
  expect(await traces()).not.toEqual([]);

  await member.call('POST /me/deletion');
  expect(await found(stranger, 'users', 'ephemeral')).toEqual([]);
  world.clock.advance(31 * DAY);
  await world.runJob('erase');
  expect(await traces()).toEqual([]);
});
