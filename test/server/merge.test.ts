import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { sql } from '../../server/src/db/sql';
import { MOVES } from '../../server/src/privileged/moderation/merge-moves';
import { staff } from '../support/moderation';
import { stageRace } from '../support/races';
import { referencesTo, rowsMentioning } from '../support/schema';
import { ids, openWorld, refusal } from './world';

const world = await openWorld();
const [moderator, [member, other]] = await Promise.all([staff(world), world.members(2)]);

const page = (work) => member.call('GET /works/:id', { params: work });
const add = (list, work, note?) =>
  member.attempt('POST /lists/:id/items', { params: list, body: { workId: work.id, note } });
const itemsOf = ({ id }) =>
  world.db.all(
    sql`SELECT work_id AS id, note, position FROM list_items WHERE list_id = ${id} ORDER BY position`,
  );
const entriesOf = (works) =>
  world.db.all(sql`
    SELECT work_id AS id, kind, visibility, seen_on AS "seenOn" FROM archive_entries
    WHERE user_id = ${member.id} AND work_id = ANY (${ids(works)})`);
const recordsOn = async ({ id }) =>
  (await rowsMentioning(world.db, [id])).filter(
    (row) => !/^(work|search|moderation_log)/.test(row),
  );

test('a merge has a rule for every column that refers to a work', async () => {
  expect(Object.keys(MOVES).sort()).toEqual(await referencesTo(world.db, 'works'));
});

test('a member who rated, listed and archived both keeps both posts, one item, one entry and every note', async () => {
  const [duplicate, kept] = await world.works(2);
  const posts = [
    await member.post(duplicate, { rating: 2 }),
    await member.post(kept, { rating: 3 }),
  ];
  posts.push(await other.post(duplicate, { rating: 4 }));
  const list = await member.list();
  await add(list, duplicate, 'First note');
  await add(list, kept, 'Second note');
  await Promise.all([member.archive(duplicate, 'liked'), member.archive(kept, 'later')]);

  await moderator.merge(duplicate, kept);
  expect(ids(await member.readAll('GET /works/:id/posts', { params: kept })).sort()).toEqual(
    ids(posts).sort(),
  );
  expect(await page(kept)).toMatchObject({ archived: 'liked', ratingCount: 3, averageRating: 3 });
  expect(await itemsOf(list)).toEqual([
    { id: kept.id, note: 'First note\n\nSecond note', position: 0 },
  ]);
  expect(await recordsOn(duplicate)).toEqual([]);
  expect(await moderator.logOf(duplicate)).toMatchObject([
    { action: 'merge', change: `${duplicate.title} (film, 2000) → ${kept.title} (film, 2000)` },
  ]);
});

test('any list keeps its order, its notes and its positions without a gap', async () => {
  const bystanders = await world.works(3);
  const notes = fc.array(fc.constantFrom(null, 'One', 'Two'), { minLength: 5, maxLength: 5 });
  const lists = fc.sample(fc.tuple(fc.shuffledSubarray([0, 1, 2, 3, 4], { minLength: 2 }), notes), {
    seed: 3,
    numRuns: 20,
  });
  const [duplicate, kept] = await world.works(2);
  const works = [duplicate, kept, ...bystanders];
  const expected = new Map();
  for (const [order, noteOf] of lists) {
    const list = await member.list();
    const notesByWork = new Map();
    for (const n of order) {
      await add(list, works[n], noteOf[n]);
      const { id } = works[n] === duplicate ? kept : works[n];
      notesByWork.set(id, (notesByWork.get(id) ?? new Set()).add(noteOf[n]));
    }
    expected.set(list, [...notesByWork]);
  }

  await moderator.merge(duplicate, kept);
  for (const [list, items] of expected) {
    expect(await itemsOf(list)).toEqual(
      items.map(([id, texts], position) => ({
        id,
        position,
        note: [...texts].filter(Boolean).join('\n\n') || null,
      })),
    );
  }
});

test.each([
  ['public later', 'public seen', 'public seen'],
  ['public liked', 'public seen', 'public liked'],
  ['public seen', 'public seen', 'public seen'],
  ['private liked', 'public later', 'public later'],
  ['public later', 'private liked', 'public later'],
  ['private seen', 'private later', 'private seen'],
])('archived as %s and as %s, one %s entry stays with all dates', async (first, second, stays) => {
  const works = await world.works(2);
  for (const [n, entry] of [first, second].entries()) {
    const [visibility, kind] = entry.split(' ');
    await world.db.run(sql`
      INSERT INTO archive_entries (user_id, work_id, kind, visibility, seen_on, created_at)
      VALUES (${member.id}, ${works[n].id}, ${kind}, ${visibility}, ${[`202${n}-01-01`, '2024-01-01']}, 'epoch')`);
  }
  await moderator.merge(...works);
  const [visibility, kind] = stays.split(' ');
  expect(await entriesOf(works)).toEqual([
    { id: works[1].id, kind, visibility, seenOn: ['2020-01-01', '2021-01-01', '2024-01-01'] },
  ]);
});

test('an old id reaches the kept work through two merges, for writes too', async () => {
  const [first, second, kept] = await world.works(3);
  await moderator.merge(first, second);
  await moderator.merge(second, kept);

  expect((await member.post(first)).work.id).toBe(kept.id);
  await member.archive(first, 'seen');
  expect(await page(first)).toMatchObject({ id: kept.id, archived: 'seen' });
  const list = await member.list([first]);
  expect(ids(list.firstWorks)).toEqual([kept.id]);
  expect(await add(list, second)).toMatchObject(refusal(409, 'already_in_list'));

  await member.call('DELETE /archive/works/:id', { params: first });
  await member.call('DELETE /lists/:id/items/:workId', {
    params: { id: list.id, workId: first.id },
  });
  expect([await entriesOf([kept]), await itemsOf(list)]).toEqual([[], []]);
});

test('the duplicate stays merged when it is loaded or added again, and its ids find the kept work', async () => {
  const line = {
    type: 'film',
    id: 'doubled',
    title: 'Harbor Lights',
    year: 1999,
    externalIds: { imdb: 'tt1' },
  };
  const [duplicate, kept] = await world.worksFrom([line, { title: 'Lights of the Harbour' }]);
  await moderator.merge(duplicate, kept);

  await world.load([
    { type: 'film', title: kept.title, externalIds: line.externalIds, description: 'By id' },
  ]);
  await world.load([line]);
  expect(await page(duplicate)).toMatchObject({ ...kept, description: 'By id' });
  expect((await member.call('POST /works', { body: line })).id).toBe(kept.id);
  expect(ids(await member.readAll('GET /search/works', { query: { q: 'lights' } }))).toEqual([
    kept.id,
  ]);
});

test('merging a work closes the reports on it', async () => {
  const duplicate = await other.call('POST /works', {
    body: { type: 'film', title: 'Twin', year: 2000 },
  });
  await member.report('work', duplicate, 'A duplicate');
  await moderator.merge(duplicate, await world.work());
  expect(await moderator.reportsOn(duplicate, 'dismissed')).toMatchObject([{ content: null }]);
});

test('the preview shows both works, counts public records only, and changes nothing', async () => {
  const [duplicate, kept] = await world.works(2);
  for (const visibility of ['public', 'private']) {
    await Promise.all([
      member.post(duplicate, { visibility }),
      member.list([duplicate], { visibility }),
    ]);
  }
  await Promise.all([member.archive(duplicate), other.archive(duplicate), member.post(kept)]);
  const query = { duplicateId: duplicate.id, keptId: kept.id };
  expect(await moderator.call('GET /moderation/merges/preview', { query })).toMatchObject({
    duplicate,
    kept,
    moves: { posts: 1, listItems: 1, archiveEntries: 2 },
  });
  expect((await page(duplicate)).id).toBe(duplicate.id);
});

test('a merge into itself, with a merged work or across types is refused, and so is its preview', async () => {
  const [[film, merged, kept], book] = [await world.works(3), await world.work({ type: 'book' })];
  await moderator.merge(merged, kept);
  for (const [from, into, expected] of [
    [film, film, refusal(400, 'invalid', { keptId: expect.stringMatching(/itself/) })],
    [film, merged, refusal(400, 'invalid', { keptId: expect.stringMatching(/already/) })],
    [merged, film, refusal(400, 'invalid', { duplicateId: expect.stringMatching(/already/) })],
    [film, book, refusal(400, 'invalid', { keptId: expect.stringMatching(/same type/) })],
    [film, { id: randomUUID() }, refusal(404, 'not_found')],
  ]) {
    const pair = { duplicateId: from.id, keptId: into.id };
    expect(await moderator.attempt('POST /moderation/merges', { body: pair })).toMatchObject(
      expected,
    );
    expect(
      await moderator.attempt('GET /moderation/merges/preview', { query: pair }),
    ).toMatchObject(expected);
  }
});

// A merge writes its log last, so this stops one with all its work done and none of it saved.
const BEFORE_COMMIT = sql`LOCK moderation_log`;

test('what is written while a merge runs lands on the kept work, once', async () => {
  const [duplicate, kept] = await world.works(2);
  const [empty, withKept, withDuplicate] = [
    await member.list(),
    await member.list([kept]),
    await member.list([duplicate]),
  ];
  await member.archive(kept, 'later');

  const [, post, , ...adds] = await stageRace(world.db, BEFORE_COMMIT, [
    () => moderator.merge(duplicate, kept),
    () => member.post(duplicate),
    () => member.archive(duplicate, 'liked'),
    () => add(empty, duplicate),
    () => add(withKept, duplicate),
    () => add(withDuplicate, kept),
  ]);
  expect(post.work.id).toBe(kept.id);
  expect(adds.map(({ status }) => status)).toEqual([200, 409, 409]);
  expect(await entriesOf([duplicate, kept])).toMatchObject([{ id: kept.id, kind: 'liked' }]);
  expect(await recordsOn(duplicate)).toEqual([]);
});

test('what is edited or removed while a merge runs stays so', async () => {
  const [duplicate, kept, last] = await world.works(3);
  const [post, list] = [await member.post(duplicate), await member.list([duplicate, last])];
  await member.archive(duplicate);

  await stageRace(world.db, BEFORE_COMMIT, [
    () => moderator.merge(duplicate, kept),
    () => member.call('PATCH /posts/:id', { params: post, body: { visibility: 'private' } }),
    () => member.call('DELETE /archive/works/:id', { params: duplicate }),
    () =>
      member.call('DELETE /lists/:id/items/:workId', {
        params: { id: list.id, workId: duplicate.id },
      }),
  ]);
  expect(await page(kept)).toMatchObject({ archived: null, ratingCount: 0 });
  expect(await itemsOf(list)).toMatchObject([{ id: last.id, position: 0 }]);
});

test('a merge waits for a post that is being saved, and moves it', async () => {
  const [duplicate, kept] = await world.works(2);
  await stageRace(world.db, sql`LOCK rating_tallies`, [
    () => member.post(duplicate),
    () => moderator.merge(duplicate, kept),
  ]);
  expect((await page(kept)).ratingCount).toBe(1);
});

test('racing merges make neither a loop nor a chain', async () => {
  const [a, b, c] = await world.works(3);
  const merge = (duplicate, kept) => () =>
    moderator.attempt('POST /moderation/merges', {
      body: { duplicateId: duplicate.id, keptId: kept.id },
    });
  const replies = await stageRace(world.db, BEFORE_COMMIT, [merge(a, b), merge(b, a), merge(b, c)]);
  expect(replies.map(({ status }) => status)).toEqual([204, 400, 204]);
  expect(ids([await page(a), await page(b)])).toEqual([c.id, c.id]);
});
