import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { sql } from '../../server/src/db/sql';
import { ids, openWorld, refusal } from './world';

const world = await openWorld();
const [owner, other] = await world.members(2);
const works = await world.works(505);
const add = ({ id }, work) =>
  owner.attempt('POST /lists/:id/items', { params: { id }, body: { workId: work.id } });
const items = ({ id }, query = {}) =>
  owner.readAll('GET /lists/:id/items', { params: { id }, query });
const outcomes = (replies) => replies.map(({ body }) => body.error ?? 'added').sort();

test('a list sent twice is made once, and can be edited and deleted', async () => {
  const member = await world.member();
  const own = () =>
    member.readAll('GET /users/:handle/lists', { params: { handle: member.handle } });
  const body = {
    id: randomUUID(),
    title: 'Cities at night',
    criterion: 'Neon',
    visibility: 'public',
  };
  const params = { id: body.id };
  await Promise.all([member.call('POST /lists', { body }), member.call('POST /lists', { body })]);

  await member.call('PATCH /lists/:id', {
    params,
    body: { criterion: null, visibility: 'private' },
  });
  expect(await own()).toMatchObject([
    { title: 'Cities at night', criterion: null, visibility: 'private' },
  ]);
  expect((await other.attempt('GET /lists/:id', { params })).status).toBe(404);

  await member.call('DELETE /lists/:id', { params });
  expect(await own()).toEqual([]);
});

test.each([
  ['title', ' '],
  ['title', 'x'.repeat(81)],
  ['criterion', 'x'.repeat(501)],
])('an edit with a bad %s is refused by name (%#)', async (field, value) => {
  const { id } = await owner.list();
  expect(
    await owner.attempt('PATCH /lists/:id', { params: { id }, body: { [field]: value } }),
  ).toMatchObject(refusal(400, 'invalid', { [field]: expect.any(String) }));
});

test('racing requests cannot add a work twice', async () => {
  const list = await owner.list();
  const replies = await Promise.all([1, 2, 3].map(() => add(list, works[0])));
  expect(outcomes(replies)).toEqual(['added', 'already_in_list', 'already_in_list']);
  expect(replies.find(({ status }) => status === 409).body.message).toBe('Already in this list');
});

test('racing requests cannot add a 501st work', async () => {
  const list = await owner.list();
  await world.db.run(sql`
    INSERT INTO list_items SELECT ${list.id}, id, n - 1
    FROM unnest(${ids(works.slice(0, 498))}::uuid[]) WITH ORDINALITY AS work (id, n)`);

  const replies = await Promise.all(works.slice(500, 504).map((work) => add(list, work)));
  expect(outcomes(replies)).toEqual(['added', 'added', 'list_full', 'list_full']);
  expect((await add(list, works[0])).body.error).toBe('already_in_list');
  expect(await items(list)).toEqual(await items(list, { limit: 500 }));
  expect(await items(list)).toHaveLength(500);
});

test('your lists say which of them hold a work', async () => {
  const member = await world.member();
  const [without, holding] = [
    await member.list([works[1]]),
    await member.list([works[0]], { visibility: 'private' }),
  ];
  expect(
    await member.readAll('GET /works/:id/own-lists', { params: { id: works[0].id } }),
  ).toMatchObject([
    { id: holding.id, hasWork: true },
    { id: without.id, hasWork: false },
  ]);
});

test('any run of adds, moves, notes and removals leaves what an array would hold', async () => {
  const step = fc.record({
    action: fc.constantFrom('add', 'move', 'note', 'remove'),
    work: fc.nat(5),
    to: fc.nat(7),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 8, maxLength: 16 }), async (steps) => {
      const list = await owner.list(works.slice(0, 4));
      const model = works.slice(0, 4).map(({ id }) => ({ work: { id }, note: null }));
      for (const { action, work, to } of steps) {
        const params = { id: list.id, workId: works[work].id };
        const at = model.findIndex((item) => item.work.id === params.workId);
        if (action === 'add') await add(list, works[work]);
        else if (action === 'remove')
          await owner.call('DELETE /lists/:id/items/:workId', { params });
        else
          await owner.attempt('PATCH /lists/:id/items/:workId', {
            params,
            body: action === 'move' ? { position: to } : { note: `${to}` },
          });

        if (at < 0 && action === 'add') model.push({ work: { id: params.workId }, note: null });
        if (at >= 0 && action === 'remove') model.splice(at, 1);
        if (at >= 0 && action === 'move') model.splice(to, 0, ...model.splice(at, 1));
        if (at >= 0 && action === 'note') model[at].note = `${to}`;
      }
      expect(await items(list)).toMatchObject(model);
      expect(await owner.call('GET /lists/:id', { params: { id: list.id } })).toMatchObject({
        itemCount: model.length,
        firstWorks: model.slice(0, 3).map((item) => item.work),
      });
    }),
    { seed: 1, numRuns: 12 },
  );
});
