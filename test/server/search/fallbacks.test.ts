import { expect, onTestFinished, test } from 'vitest';
import { raw, sql } from '../../../server/src/db/sql';
import { limitTime } from '../../../server/src/db/time-limit';
import { ids, openWorld, refusal } from '../world';

const world = await openWorld();
const member = await world.member({ displayName: 'Harbour Master' });
const [exact, longer, popular] = await world.worksFrom([
  { title: 'Harbour', popularity: 10 },
  { title: 'Quiet Harbour', popularity: 20 },
  { title: 'Crowd Pleaser', popularity: 90 },
]);
const add = (title) => member.call('POST /works', { body: { type: 'book', title, year: 2020 } });
const added = await add('Harbour Diaries');
const searchWorks = (query = {}) =>
  member.call('GET /search/works', { query: { q: 'harbour', ...query } });

async function removeTable(table) {
  await world.db.run(raw(`ALTER TABLE ${table} RENAME TO removed`));
  onTestFinished(() => world.db.run(raw(`ALTER TABLE removed RENAME TO ${table}`)));
}

/** Whatever reads the table waits until `work` is done, or until PostgreSQL cancels it. */
const whileLocked = (table, work) =>
  world.db.transaction(async (tx) => {
    await tx.run(raw(`LOCK ${table}`));
    await work();
    const waiting = sql`
      SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`;
    expect(await tx.all(waiting)).toEqual([]);
  });

async function expectTitleMatchesThenPopular() {
  const { items, note, nextCursor } = await searchWorks({ type: 'film' });
  expect(ids(items)).toEqual(ids([exact, longer, popular]));
  expect(note).toContain('title matches and popular works');
  expect(nextCursor).toBeNull();
}

test('a search that works has no note', async () => {
  expect(await searchWorks()).not.toHaveProperty('note');
});

test('a slow search is cancelled in the database, and gives title matches and popular works', async () => {
  await whileLocked('search_names', expectTitleMatchesThenPopular);
  expect(world.logLines.join()).toContain('statement timeout');
  expect(world.logLines.join()).not.toContain('harbour');
});

test('the time limit holds for all the statements together', async () => {
  const db = limitTime(world.services.readDb, world.clock);
  await db.run(sql`SELECT`);
  world.clock.advance(1900);
  await expect(db.run(sql`SELECT pg_sleep(1)`)).rejects.toMatchObject({ code: '57014' });
});

test('a failed search gives title matches and popular works', async () => {
  await removeTable('search_names');
  await expectTitleMatchesThenPopular();
});

test('artists, lists and users fall back to their names, and still hide what is private', async () => {
  const artist = await world.artist({ name: 'Harbour Lights Trio' });
  const list = await member.list([], { title: 'Harbour films' });
  await member.list([], { title: 'Harbour secrets', visibility: 'private' });
  await removeTable('search_names');
  for (const [kind, { id }] of Object.entries({ artists: artist, lists: list, users: member }))
    expect(ids(await member.readAll(`GET /search/${kind}`, { query: { q: 'harbour' } }))).toEqual([
      id,
    ]);
});

test('a later page fails rather than repeat the first', async () => {
  await world.works(21, { type: 'music', genres: ['soul'] });
  const { nextCursor: cursor } = await searchWorks({ q: '', genre: 'soul' });
  await removeTable('search_genres');
  expect(
    await member.attempt('GET /search/works', { query: { genre: 'soul', cursor } }),
  ).toMatchObject(refusal(503, 'unavailable'));
});

const MEMBER_WORKS_ALONE = { items: [added], nextCursor: null, note: 'Some sources unavailable' };

test('without the table of works, member-added works are still found', async () => {
  await removeTable('works');
  expect(await searchWorks()).toEqual(MEMBER_WORKS_ALONE);
  expect((await searchWorks({ type: 'film' })).items).toEqual([]);
});

test.each(['artists', 'credits'])('a search of works needs no table of %s', async (table) => {
  const usual = await searchWorks();
  await removeTable(table);
  expect(await searchWorks()).toEqual(usual);
});

test('a catalog that never answers gives only the member-added works that may be offered', async () => {
  for (const change of [sql`hidden = true`, sql`imported = true`, sql`merged_into = ${added.id}`]) {
    const { id } = await add(`Harbour ${change.text}`);
    await world.db.run(sql`UPDATE works SET ${change} WHERE id = ${id}`);
  }
  await whileLocked('works', async () => expect(await searchWorks()).toEqual(MEMBER_WORKS_ALONE));
});
