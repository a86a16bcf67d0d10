import { expect, test } from 'vitest';
import { explain, traceStatements } from '../../bench/support/statements';
import { sql } from '../../server/src/db/sql';
import { ids, openWorld } from './world';

const RECORDS = 300;

const { db, services, members, works, worksFrom } = await openWorld();
const { pool } = services.readDb;
const trace = traceStatements(pool);
const [[viewer, compared], films] = await Promise.all([members(2), works(RECORDS)]);

const record = (member, recorded, time) =>
  db.run(sql`
    WITH posted AS (
      INSERT INTO posts (id, author_id, work_id, rating, created_at)
      SELECT gen_random_uuid(), ${member.id}, unnest(${ids(recorded)}::uuid[]), 4, ${time} RETURNING *)
    INSERT INTO archive_entries (user_id, work_id, kind, created_at)
    SELECT author_id, work_id, 'liked', created_at FROM posted`);

async function expectNoRecordComparedWithEveryOther() {
  for (const [route, query] of [
    ['GET /users/:handle/match'],
    ['GET /users/:handle/match/works', { group: 'disagree' }],
    ['GET /users/:handle/archive', { sort: 'highest' }],
  ]) {
    for (const statement of await trace(() => viewer.call(route, { params: compared, query }))) {
      const plan = await explain(pool, statement);
      const wasted = Array.from(
        plan.matchAll(/Removed by Join Filter: (\d+)/g),
        ([, rows]) => +rows,
      );
      expect(Math.max(0, ...wasted), route).toBeLessThan(RECORDS);
    }
  }
}

test('long histories are compared in one pass, whatever the planner believes of them', async () => {
  for (const member of [viewer, compared]) await record(member, films, new Date());
  await expectNoRecordComparedWithEveryOther();

  // Now the average member has a single post.
  await db.run(sql`
    WITH crowd AS (
      INSERT INTO users (email, created_at) SELECT n, now() FROM generate_series(1, 2000) n RETURNING id)
    INSERT INTO posts (id, author_id, work_id, rating, created_at)
    SELECT id, id, (SELECT id FROM works LIMIT 1), 3, now() FROM crowd`);
  await db.run(sql`ANALYZE`);
  await expectNoRecordComparedWithEveryOther();
});

test('a search finds the same records once the history has grown long', async () => {
  const [member] = await members(1);
  const [lighthouse, other, credited] = await worksFrom([
    { title: 'The Lighthouse', altTitles: ['Lighthouse Keepers'] },
    { title: 'Tides', type: 'book' },
    { title: 'Salt', credits: [{ role: 'director', artist: 'Ana Lightfoot' }] },
  ]);
  await member.post(lighthouse, { body: 'A lighthouse, twice found.', rating: 2 });
  await member.post(lighthouse, { visibility: 'private' });
  await member.post(other, { body: 'Read by LIGHTHOUSE lamp.', rating: 5 });
  await member.post(other, { body: 'A light secret.', visibility: 'private' });
  await member.post(credited);
  await member.archive(lighthouse);
  await member.archive(credited, 'later');
  const searchAll = () =>
    Promise.all(
      [viewer, member].flatMap((reader) =>
        [{ q: 'light' }, { q: 'lighthouse', sort: 'lowest' }, { q: 'light', type: 'book' }].flatMap(
          (query) =>
            ['posts', 'archive'].map((kind) =>
              reader.readAll(`GET /users/:handle/${kind}`, { params: member, query }),
            ),
        ),
      ),
    );

  const before = await searchAll();
  expect(before.map(({ length }) => length)).toEqual([3, 1, 2, 1, 1, 0, 5, 1, 3, 1, 2, 0]);
  await record(member, films, '2021-01-01');
  expect(await searchAll()).toEqual(before);
});

test('a word that is in thousands of titles is found behind hundreds of other records', async () => {
  const [member] = await members(1);
  const titled = await worksFrom(
    Array.from({ length: 3000 }, (_, n) => ({ title: `Common ${n}` })),
  );
  const wanted = titled.filter((_, n) => n % 150 === 0);
  await record(member, wanted, '2020-01-01');
  await record(member, films, '2021-01-01');

  const found = await viewer.readAll('GET /users/:handle/posts', {
    params: member,
    query: { q: 'common' },
  });
  expect(found.map(({ work }) => work.id).sort()).toEqual(ids(wanted).sort());
});
