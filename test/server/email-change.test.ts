import { ApiError } from '@taste-archive/contract';
import { expect, test, vi } from 'vitest';
import { latestCode } from '../../dev/mailbox';
import { sql } from '../../server/src/db/sql';
import { uniqueHandle } from '../support/members';
import { stageRace } from '../support/races';
import { openWorld, refusal } from './world';

const world = await openWorld();
const newAddress = () => `${uniqueHandle()}@example.test`;
const lastMail = (email) => world.mailbox.mails.findLast(({ to }) => to === email);
const change = (member, body) => member.attempt('PUT /me/email', { body });
const badCode = refusal(400, 'invalid', { code: expect.any(String) });

async function askForCode(member, email, route = 'POST /me/email/code') {
  const { requestId } = await member.call(route, { body: { email } });
  return { requestId, code: latestCode(world.mailbox, email) };
}

test('the new address takes over the account, and the old one is told', async () => {
  const [member, email] = [await world.member(), newAddress()];
  const answer = await askForCode(member, email);
  expect((await member.call('GET /me')).email).toBe(member.email);

  expect((await change(member, answer)).body).toEqual({ ...member.me, email });
  expect(lastMail(member.email).subject).toMatch(/has changed/);
  expect(lastMail(member.email).text).not.toContain(email);
  expect((await world.signIn(email)).id).toBe(member.id);
  expect((await world.signIn(member.email)).id).not.toBe(member.id);
  expect(await change(member, answer)).toMatchObject(badCode);
});

test('a taken address answers like a free one, and only its mailbox hears why no code came', async () => {
  const [member, other] = await world.members(2);
  async function probe(email) {
    const { requestId } = await member.call('POST /me/email/code', { body: { email } });
    const replies = [];
    for (let n = 0; n < 6; n++)
      replies.push((await change(member, { requestId, code: '00000000' })).body);
    return replies;
  }
  expect(await probe(other.email.toUpperCase())).toEqual(await probe(newAddress()));
  expect(lastMail(other.email).subject).toMatch(/already has/);
  expect(lastMail(other.email).text).not.toMatch(/\d{8}/);
});

test('a code works only for the member and the purpose that it was sent for', async () => {
  const [member, other] = await world.members(2);
  const body = await askForCode(member, newAddress());
  expect(await change(other, body)).toMatchObject(badCode);
  expect(await world.visitor.attempt('POST /auth/session', { body })).toMatchObject(badCode);
  const forSignIn = await askForCode(member, newAddress(), 'POST /auth/code');
  expect(await change(member, forSignIn)).toMatchObject(badCode);
});

test('racing members cannot share an address', async () => {
  const [rivals, email] = [await world.members(2), newAddress()];
  const answers = [await askForCode(rivals[0], email), await askForCode(rivals[1], email)];
  const replies = await stageRace(
    world.db,
    sql`LOCK users IN SHARE MODE`,
    rivals.map((rival, n) => () => change(rival, answers[n])),
  );
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 400]);
});

test('nothing changes while the old address cannot be told', async () => {
  const member = await world.member();
  const answer = await askForCode(member, newAddress());
  vi.spyOn(world.services.mailer, 'send').mockRejectedValueOnce(new ApiError('unavailable'));
  expect((await change(member, answer)).status).toBe(503);
  expect((await member.call('GET /me')).email).toBe(member.email);
});

test.each(['two..dots@example.test', '.@example.test'])(
  '%s, which takes no mail, cannot be taken up but can be left',
  async (email) => {
    const member = await world.member();
    expect(await member.attempt('POST /me/email/code', { body: { email } })).toMatchObject(
      refusal(400, 'invalid', { email: 'Mail cannot be delivered to this address' }),
    );
    await world.db.run(sql`UPDATE users SET email = ${email} WHERE id = ${member.id}`);
    expect((await change(member, await askForCode(member, newAddress()))).status).toBe(200);
  },
);
