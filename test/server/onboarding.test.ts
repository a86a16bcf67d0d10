import { expect, test } from 'vitest';
import { openWorld, refusal } from './world';

const world = await openWorld();
const profile = {
  handle: 'film_owl',
  displayName: 'Film Owl',
  favouriteGenres: ['drama', 'noir', 'jazz'],
};

test('a new account opens nothing until Onboarding is saved whole', async () => {
  const account = await world.signIn();
  expect(account.me.handle).toBeNull();
  expect((await account.call('GET /genres')).items).toContain('noir');
  expect(await account.attempt('GET /feed')).toMatchObject(refusal(403, 'forbidden'));

  const partial = await account.attempt('PATCH /me', { body: { handle: 'film_owl' } });
  expect(Object.keys(partial.body.fields)).toEqual(['displayName', 'favouriteGenres']);

  expect(
    await account.call('PATCH /me', { body: { ...profile, role: 'moderator' } }),
  ).toMatchObject({ ...profile, role: 'member' });
  expect(await account.call('GET /feed')).toEqual({ items: [], nextCursor: null });
});

test.each([
  ['handle', 'ab'],
  ['handle', 'Film Owl'],
  ['displayName', ' \u200b '],
  ['bio', '🦉'.repeat(301)],
  ['favouriteGenres', ['drama', 'drama', 'noir']],
  ['favouriteGenres', ['drama', 'noir', 'knitting']],
])('a bad %s is refused by name', async (field, value) => {
  const member = await world.member();
  expect(await member.attempt('PATCH /me', { body: { [field]: value } })).toMatchObject(
    refusal(400, 'invalid', { [field]: expect.any(String) }),
  );
});

test('an edit keeps what it leaves out, and lengths count code points', async () => {
  const member = await world.member();
  const bio = '🦉'.repeat(300);
  expect(await member.call('PATCH /me', { body: { bio } })).toEqual({ ...member.me, bio });
});

test('racing members cannot share a handle', async () => {
  const rivals = await world.members(5);
  const replies = await Promise.all(
    rivals.map((rival) => rival.attempt('PATCH /me', { body: { handle: 'wanted' } })),
  );
  expect(replies.filter(({ status }) => status === 200)).toHaveLength(1);
  expect(replies.filter(({ body }) => body.error === 'handle_taken')).toHaveLength(4);
});
