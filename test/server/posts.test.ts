import { randomUUID } from 'node:crypto';
import { afterEach, expect, test, vi } from 'vitest';
import { DAY, HOUR, shift } from '../../server/src/clock';
import { sql } from '../../server/src/db/sql';
import { openWorld, refusal } from './world';

const world = await openWorld();
const [author, other] = await world.members(2);
const work = await world.work();
const publish = (fields, member = author) =>
  member.attempt('POST /posts', { body: { id: randomUUID(), workId: work.id, ...fields } });
const edit = ({ id }, body) => author.attempt('PATCH /posts/:id', { params: { id }, body });
const dayAt = (offset) => shift(world.clock.now(), offset).toISOString().slice(0, 10);

afterEach(() => vi.unstubAllEnvs());

test('a rating alone or a sentence alone is a post', async () => {
  expect((await publish({ rating: 3.5 })).body).toMatchObject({
    rating: 3.5,
    body: null,
    visibility: 'public',
  });
  expect((await publish({ body: ' <b>Good</b> ' })).body).toMatchObject({
    rating: null,
    body: '<b>Good</b>',
  });
});

test.each([
  ['body', {}],
  ['body', { body: ' \u200b\u2060\n' }],
  ['body', { body: 'x'.repeat(5001) }],
  ['body', { body: 'a\0b' }],
  ['body', { body: 'a\ud800b' }],
  ['rating', { rating: 0 }],
  ['rating', { rating: 3.25 }],
  ['rating', { rating: 5.5 }],
  ['consumedOn', { rating: 3, consumedOn: '2023-02-29' }],
  ['consumedOn', { rating: 3, consumedOn: '0000-01-01' }],
  ['consumedOn', { rating: 3, consumedOn: dayAt(2 * DAY) }],
])('a post with a bad %s is refused by name (%#)', async (field, fields) => {
  expect(await publish(fields)).toMatchObject(
    refusal(400, 'invalid', { [field]: expect.any(String) }),
  );
});

test('today in the earliest time zone is not the future', async () => {
  expect((await publish({ rating: 3, consumedOn: dayAt(14 * HOUR) })).status).toBe(200);
});

test('a post about no work is a 404', async () => {
  expect(await publish({ rating: 3, workId: randomUUID() })).toMatchObject(
    refusal(404, 'not_found'),
  );
});

test('Publish sent again makes one post, and nobody else can take its id', async () => {
  const member = await world.member();
  const fields = { id: randomUUID(), rating: 4 };
  const replies = await Promise.all([1, 2, 3].map(() => publish(fields, member)));

  expect(replies.map(({ status }) => status)).toEqual([200, 200, 200]);
  expect(
    await member.readAll('GET /users/:handle/posts', { params: { handle: member.handle } }),
  ).toHaveLength(1);
  expect(await publish(fields, other)).toMatchObject(refusal(400, 'invalid'));
});

test('"Watched on" reads the same in every time zone', async () => {
  vi.stubEnv('TZ', 'America/Los_Angeles');
  const { id, consumedOn } = await author.post(work, { consumedOn: '2024-03-01' });
  vi.stubEnv('TZ', 'Pacific/Auckland');
  expect(consumedOn).toBe('2024-03-01');
  expect((await other.call('GET /posts/:id', { params: { id } })).consumedOn).toBe('2024-03-01');
});

test('a second post about a work leaves the first as it was', async () => {
  const first = await author.post(work, { rating: 2, body: 'Not yet.', consumedOn: '2020-01-01' });
  await author.post(work, { rating: 5, body: 'Now I see.', consumedOn: '2024-01-01' });
  expect(await author.call('GET /posts/:id', { params: { id: first.id } })).toEqual(first);
});

test('an edit changes only what it names, and cannot empty the post', async () => {
  const post = await author.post(work, { body: 'First thought', spoiler: true });
  expect((await edit(post, { rating: null })).body).toEqual({
    ...post,
    rating: null,
    editedAt: expect.any(String),
  });
  expect(await edit(post, { body: ' ' })).toMatchObject(
    refusal(400, 'invalid', { body: 'Add a rating or a few words' }),
  );
});

test('only text that was stored past the typing limit may stay past it', async () => {
  const post = await author.post(work);
  expect((await edit(post, { body: 'x'.repeat(5001) })).status).toBe(400);
  await world.db.run(sql`UPDATE posts SET body = repeat('x', 6000) WHERE id = ${post.id}`);
  expect((await edit(post, { body: 'y'.repeat(6001) })).body.body).toHaveLength(6001);
});

test('a deleted post is gone', async () => {
  const params = { id: (await author.post(work)).id };
  expect((await other.attempt('DELETE /posts/:id', { params })).status).toBe(404);
  await author.call('DELETE /posts/:id', { params });
  expect((await author.attempt('GET /posts/:id', { params })).status).toBe(404);
});
