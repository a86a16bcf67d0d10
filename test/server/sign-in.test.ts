import { expect, test } from 'vitest';
import { latestCode } from '../../dev/mailbox';
import { DAY, MINUTE } from '../../server/src/clock';
import { sql } from '../../server/src/db/sql';
import { apiClient } from '../support/client';
import { uniqueHandle } from '../support/members';
import { openWorld, refusal } from './world';

const world = await openWorld();
const newAddress = () => `${uniqueHandle()}@example.test`;
const from = (ip) => apiClient(world.url, { 'x-forwarded-for': ip });

async function askForCode(email = newAddress(), client = world.visitor) {
  const { requestId } = await client.call('POST /auth/code', { body: { email } });
  return { requestId, code: latestCode(world.mailbox, email.trim().toLowerCase()) };
}
const answer = (body) => world.visitor.attempt('POST /auth/session', { body });
const wrong = ({ requestId, code }) => ({
  requestId,
  code: code.replace(/./, (digit) => String((+digit + 1) % 10)),
});
const badCode = refusal(400, 'invalid', { code: expect.any(String) });

test('a code stands in the subject and text, works once, and is not stored', async () => {
  const request = await askForCode();
  expect(world.mailbox.mails.at(-1).text).toContain(request.code);
  expect(JSON.stringify(await world.db.all(sql`SELECT c::text FROM email_codes c`))).not.toContain(
    request.code,
  );

  const answers = await Promise.all([answer(request), answer(request), answer(request)]);
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 400, 400]);
});

test('an address is the same account however it is spaced or cased', async () => {
  const { id, email } = await world.signIn();
  const again = await answer(await askForCode(`  ${email.toUpperCase()} `));
  expect(again.body.me.id).toBe(id);
});

test('a code allows five tries', async () => {
  for (const [misses, status] of [
    [4, 200],
    [5, 400],
  ]) {
    const request = await askForCode();
    for (let miss = 0; miss < misses; miss++)
      expect(await answer(wrong(request))).toMatchObject(badCode);
    expect((await answer(request)).status).toBe(status);
  }
});

test('a code lasts ten minutes', async () => {
  const [early, late] = [await askForCode(), await askForCode()];
  world.clock.advance(9 * MINUTE);
  expect((await answer(early)).status).toBe(200);
  world.clock.advance(MINUTE);
  expect(await answer(late)).toMatchObject(badCode);
});

test('a stranger cannot lock a member out', async () => {
  const email = newAddress();
  const own = await askForCode(email);
  const stranger = from('203.0.113.7');
  const replies = await Promise.all(
    Array.from({ length: 120 }, () => stranger.attempt('POST /auth/code', { body: { email } })),
  );

  expect(replies.filter(({ status }) => status === 200)).toHaveLength(10);
  expect(
    Number(replies.find(({ status }) => status === 429).headers.get('retry-after')),
  ).toBeGreaterThan(0);
  expect((await answer(own)).status).toBe(200);
  expect((await answer(await askForCode(email))).status).toBe(200);
});

test('the addresses of one IPv6 subscriber count as one', async () => {
  const body = { email: newAddress() };
  const replies = await Promise.all(
    Array.from({ length: 11 }, (_, n) =>
      from(`2001:db8::${n + 1}`).attempt('POST /auth/code', { body }),
    ),
  );
  expect(replies.filter(({ status }) => status === 429)).toHaveLength(1);
});

test.each([
  '',
  'nobody',
  'a@example.test\r\nBcc: b@example.test',
  'a@example.test, b@example.test',
])('%j is not an address', async (email) => {
  expect(await world.visitor.attempt('POST /auth/code', { body: { email } })).toMatchObject(
    refusal(400, 'invalid', { email: expect.any(String) }),
  );
});

test('a session ends after 30 idle days, or after 180 in use', async () => {
  const [idle, busy] = await world.members(2);
  for (let day = 29; day < 180; day += 29) {
    world.clock.advance(29 * DAY);
    await busy.call('GET /me');
  }
  expect((await idle.attempt('GET /me')).status).toBe(401);
  world.clock.advance(7 * DAY);
  expect((await busy.attempt('GET /me')).status).toBe(401);
});

test('signing out ends one session, and signing out everywhere ends all', async () => {
  const phone = await world.signIn();
  const [laptop, tablet] = [await world.signIn(phone.email), await world.signIn(phone.email)];
  await phone.call('DELETE /auth/session');
  expect((await phone.attempt('GET /me')).status).toBe(401);
  await laptop.call('DELETE /auth/sessions');
  expect((await tablet.attempt('GET /me')).status).toBe(401);
});
