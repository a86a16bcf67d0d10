import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { ids, openWorld, refusal } from './world';

const world = await openWorld();
const work = await world.work();

async function conversation() {
  const [author, reader, bystander] = await world.members(3);
  const post = await author.post(work);
  return { author, reader, bystander, post, params: { id: post.id } };
}
const unread = async (member) => (await member.call('GET /activity/unread')).unread;

test('a like counts once and can be taken back', async () => {
  const { author, reader, post, params } = await conversation();
  await Promise.all([reader.like(post), reader.like(post)]);
  expect(await reader.call('GET /posts/:id', { params })).toMatchObject({
    likeCount: 1,
    liked: true,
  });
  expect(await author.call('GET /posts/:id', { params })).toMatchObject({
    likeCount: 1,
    liked: false,
  });

  await reader.call('DELETE /posts/:id/like', { params });
  expect((await reader.call('GET /posts/:id', { params })).likeCount).toBe(0);
});

test('a comment sent twice is one comment and one notice, of at most 1,000 characters', async () => {
  const { author, reader, params } = await conversation();
  const body = { id: randomUUID(), body: '🎬'.repeat(1000) };
  await Promise.all([1, 2].map(() => reader.call('POST /posts/:id/comments', { params, body })));

  expect(ids(await author.readAll('GET /posts/:id/comments', { params }))).toEqual([body.id]);
  expect(await author.readAll('GET /activity')).toMatchObject([{ kind: 'comment', comment: body }]);
  expect(
    await reader.attempt('POST /posts/:id/comments', {
      params,
      body: { id: randomUUID(), body: 'x'.repeat(1001) },
    }),
  ).toMatchObject(refusal(400, 'invalid'));
});

test("the comment's author and the post's author can delete it, and nobody else", async () => {
  const { author, reader, bystander, post } = await conversation();
  for (const [member, status] of [
    [bystander, 404],
    [reader, 204],
    [author, 204],
  ]) {
    const { id } = await reader.comment(post);
    expect((await member.attempt('DELETE /comments/:id', { params: { id } })).status).toBe(status);
  }
});

test("after a block, their comments on each other's posts vanish for everyone", async () => {
  const { author, reader, bystander, post, params } = await conversation();
  await reader.comment(post);
  const kept = await bystander.comment(post);
  await reader.block(author);

  expect(ids(await bystander.readAll('GET /posts/:id/comments', { params }))).toEqual([kept.id]);
  expect((await bystander.call('GET /posts/:id', { params })).commentCount).toBe(1);
});

test('undoing removes the notice, and repeating does not notify again', async () => {
  const { author, reader, post, params } = await conversation();
  await author.like(post);
  expect(await unread(author)).toBe(false);

  await reader.follow(author);
  await reader.like(post);
  const comment = await reader.comment(post);
  const notices = await author.readAll('GET /activity');
  expect(notices.map(({ kind }) => kind)).toEqual(['comment', 'like', 'follow']);
  expect(await unread(author)).toBe(true);
  await author.call('PUT /activity/:id/read', { params: { id: notices[0].id } });

  await reader.call('DELETE /follows/:userId', { params: { userId: author.id } });
  await reader.call('DELETE /posts/:id/like', { params });
  await reader.call('DELETE /comments/:id', { params: { id: comment.id } });
  expect(await author.readAll('GET /activity')).toEqual([]);

  await reader.follow(author);
  await reader.like(post);
  expect(await author.readAll('GET /activity')).toHaveLength(2);
  expect(await unread(author)).toBe(false);
});
