import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { SMTPServer } from 'smtp-server';
import { expect, test, vi } from 'vitest';
import { latestCode } from '../../../dev/mailbox';
import { sql } from '../../../server/src/db/sql';
import { JOBS } from '../../../server/src/jobs/all';
import { smtpMailer } from '../../../server/src/mail/mailer';
import { pictureForm } from '../../support/pictures';
import { openWorld } from '../world';

const TEXT = 'a private thought';

const world = await openWorld({ runJobs: true });
world.services.log.level = 'debug';
const member = await world.member();
const film = await world.work();
const secrets = [member.token, member.email, latestCode(world.mailbox, member.email), TEXT];

/** As a careless library would throw it. */
const talkativeError = () =>
  Object.assign(
    new Error(`Cannot handle ${secrets.join('\n    at ')}`, { cause: new Error(TEXT) }),
    {
      code: 'E_TALKATIVE',
      input: secrets,
    },
  );

const publish = () =>
  member.attempt('POST /posts', { body: { id: randomUUID(), workId: film.id, body: TEXT } });

async function expectCleanLog(clue = '') {
  await vi.waitFor(() => expect(world.logLines.join('')).toContain(clue), { timeout: 30_000 });
  const log = world.logLines.splice(0).join('');
  for (const secret of secrets) expect(log).not.toContain(secret);
}

test('signing in, posting and bad requests leave nothing personal in the log', async () => {
  await publish();
  await fetch(`${world.url}/api/v1/nothing/${member.email}?token=${member.token}`);
  await fetch(`${world.url}/api/v1/posts`, {
    method: 'POST',
    headers: { authorization: `Bearer ${member.token}`, 'content-type': 'application/json' },
    body: TEXT,
  });
  await expectCleanLog();
});

test.each([
  ['quotes the row', sql`false`, 'refuses_all'],
  ['quotes the value', sql`body::integer > 0`, '22P02'],
])('nor does a database error that %s', async (_, check, clue) => {
  await world.db.run(sql`ALTER TABLE posts ADD CONSTRAINT refuses_all CHECK (${check}) NOT VALID`);
  expect((await publish()).status).toBe(503);
  await world.db.run(sql`ALTER TABLE posts DROP CONSTRAINT refuses_all`);
  await expectCleanLog(clue);
});

test('nor does an unexpected error, though the log says where it came from', async () => {
  vi.spyOn(world.services.mailer, 'send').mockRejectedValueOnce(talkativeError());
  const reply = await world.visitor.attempt('POST /auth/code', { body: { email: member.email } });
  expect(reply.body).toEqual({ error: 'internal', message: 'Something went wrong on our side' });
  await expectCleanLog('log.test.ts');
});

test('nor does a failing media store', async () => {
  vi.spyOn(world.services.media, 'put').mockRejectedValueOnce(talkativeError());
  expect((await member.attempt('POST /avatars', { body: await pictureForm() })).status).toBe(503);
  await expectCleanLog('E_TALKATIVE');
});

test('nor does a failing job', async () => {
  vi.spyOn(JOBS.tidy, 'run').mockRejectedValueOnce(talkativeError());
  await world.db.run(sql`SELECT graphile_worker.add_job('tidy')`);
  await expectCleanLog('A job failed');
});

test('nor does a mail server that quotes the address it refuses', async ({ onTestFinished }) => {
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: ({ address }, _, answer) => answer(new Error(`No mailbox for ${address}`)),
  });
  const listener = smtp.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  onTestFinished(() => smtp.close());

  const mailer = smtpMailer(
    `smtp://127.0.0.1:${listener.address().port}`,
    'hello@example.test',
    world.services.log,
  );
  await expect(mailer.send({ to: member.email, subject: TEXT, text: TEXT })).rejects.toThrow();
  await expectCleanLog('"responseCode":550');
});
