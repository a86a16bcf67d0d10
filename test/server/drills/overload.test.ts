import { once } from 'node:events';
import { request } from 'node:http';
import { LIMITS, locate } from '@taste-archive/contract';
import { expect, test } from 'vitest';
import { sql } from '../../../server/src/db/sql';
import { CAPACITY } from '../../../server/src/http/load';
import { fileForm } from '../../support/client';
import { uploadAvatar } from '../../support/pictures';
import { eventually, openDrill } from './drill';

const drill = await openDrill();
const server = await drill.start();

/** Sends a request's headers at once, and never its body. */
function begin({ token }, route, headers = {}) {
  const sending = request(server.url, {
    ...locate(route),
    headers: { authorization: `Bearer ${token}`, ...headers },
  });
  sending.flushHeaders();
  return {
    answer: once(sending, 'response').then(
      ([{ statusCode, headers }]) => ({ status: statusCode, retryAfter: headers['retry-after'] }),
      (error) => error,
    ),
    leave: () => sending.destroy(),
  };
}

const beginUpload = (member, bytes = LIMITS.avatarBytes) =>
  begin(member, 'POST /avatars', {
    'content-type': 'multipart/form-data; boundary=edge',
    ...(bytes ? { 'content-length': bytes } : { 'transfer-encoding': 'chunked' }),
  });

const SHED = { status: 503, retryAfter: '2' };

test('more requests than the database can take: the excess is refused unqueued', async () => {
  const member = await server.member();
  let answers;

  await drill.db.transaction(async (tx) => {
    await tx.run(sql`LOCK sessions`);
    answers = Array.from(
      { length: CAPACITY.waitingStatements + 60 },
      () => begin(member, 'GET /me').answer,
    );
    expect(await Promise.race(answers)).toEqual(SHED);
  });

  const statuses = (await Promise.all(answers)).map(({ status }) => status);
  expect(new Set(statuses)).toEqual(new Set([200, 503]));
  expect(server.logLines.filter((line) => line.includes('Overloaded'))).toHaveLength(1);
  await member.call('GET /me');
});

test('writes that wait for a lock hold up no reader', async () => {
  const member = await server.member();
  let writes;
  await drill.db.transaction(async (tx) => {
    await tx.run(sql`SELECT FROM users WHERE id = ${member.id} FOR UPDATE`);
    writes = Array.from({ length: 20 }, () =>
      member.call('PATCH /me', { body: { bio: 'Patient' } }),
    );
    await eventually(() =>
      drill.db.one(sql`
        SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'
        HAVING count(*) >= 6`),
    );
    for (const route of ['GET /me', 'GET /feed'])
      expect((await member.attempt(route)).status).toBe(200);
  });
  await Promise.all(writes);
});

test('more uploads than memory allows: the excess is refused unread', async () => {
  const [latecomer, ...uploaders] = await server.members(4);
  const perMember = Math.floor(CAPACITY.largeBodyBytesPerMember / LIMITS.avatarBytes);
  const inAll = Math.floor(CAPACITY.largeBodyBytes / LIMITS.avatarBytes);
  const open = [];
  async function openUploads(count) {
    while (open.length < count)
      open.push(beginUpload(uploaders[Math.floor(open.length / perMember)]));
    await eventually(() =>
      drill.db.one(sql`SELECT FROM rate_windows WHERE key LIKE 'upload from%' AND hits = ${count}`),
    );
  }

  await openUploads(perMember);
  expect(await beginUpload(uploaders[0]).answer).toEqual(SHED);
  await openUploads(inAll);
  expect(await beginUpload(latecomer).answer).toEqual(SHED);
  expect(await beginUpload(latecomer, null).answer).toEqual(SHED);
  await uploadAvatar(latecomer);

  expect((await beginUpload({ token: 'unknown' }).answer).status).toBe(401);
  expect((await beginUpload(latecomer, 2 * LIMITS.avatarBytes).answer).status).toBe(413);

  // Room comes back when a caller leaves, and when it is answered.
  for (const upload of open) upload.leave();
  const body = fileForm(Buffer.alloc(LIMITS.avatarBytes));
  const sendJunk = async () =>
    expect((await uploaders[0].attempt('POST /avatars', { body })).status).toBe(400);
  await eventually(sendJunk);
  for (let turn = 0; turn < perMember; turn++) await sendJunk();
});
