import { randomUUID } from 'node:crypto';
import { chmod, readdir } from 'node:fs/promises';
import { describe, expect, test } from 'vitest';
import { sql } from '../../../server/src/db/sql';
import { giveAvatar, pictureForm } from '../../support/pictures';
import { ids, refusal } from '../world';
import { ERASED, eventually, memberDueForErasure, openDrill } from './drill';

// Root writes anywhere, unless it gives up that right.
const OBEY_FILE_MODES =
  process.getuid() === 0 ? ['setpriv', '--bounding-set=-dac_override', '--inh-caps=-all'] : [];
// A limit of one block on file size cuts a write short as a full disk does, and needs no rights.
const FULL_DISK = ['sh', '-c', 'ulimit -f 1; exec "$0" "$@"'];

async function openSite(wrapper) {
  const drill = await openDrill();
  const server = await drill.start({}, [...wrapper, process.execPath]);
  return { drill, server, member: await server.member() };
}
const sites = await Promise.all([openSite(OBEY_FILE_MODES), openSite(FULL_DISK)]);

const upload = async (member) => member.attempt('POST /avatars', { body: await pictureForm() });

const told = (words) => ({
  status: 503,
  body: { error: 'unavailable', message: expect.stringContaining(words) },
});

async function expectRecoveryFrom(fault, { drill, server, member }) {
  const erasure = await memberDueForErasure(drill, server);
  await drill.midway([erasure], fault);
  const [read, write, health] = await Promise.all([
    member.attempt('GET /feed'),
    member.attempt('PATCH /me', { body: { bio: 'Lost' } }),
    server.health(),
  ]);
  expect([read.status, write.status, health]).toEqual([503, 503, 503]);
  expect(read.body).toEqual({ error: 'unavailable' });

  await drill.database.restore();
  await eventually(async () => expect(await erasure.state()).toEqual(ERASED));
  await eventually(() => member.call('PATCH /me', { body: { bio: 'Back' } }));
}

describe.concurrent('on one server', () => {
  const { drill, server, member } = sites[0];

  test.sequential(
    'a read-only media folder: the old avatar stays, and uploads resume',
    async () => {
      const avatarUrl = await giveAvatar(member);

      await chmod(drill.mediaDir, 0o500);
      expect(await upload(member)).toMatchObject(told('picture could not be saved'));
      expect(await member.call('GET /me')).toMatchObject({ avatarUrl });
      expect((await fetch(server.url + avatarUrl)).status).toBe(200);

      await chmod(drill.mediaDir, 0o700);
      expect((await upload(member)).status).toBe(200);
    },
  );

  test.sequential('a database that hangs: 503, and then requests and a job resume', () =>
    expectRecoveryFrom(drill.database.hang, sites[0]),
  );
});

describe.concurrent('on another', () => {
  const { drill, server, member } = sites[1];

  test.sequential('a full media folder: the member is told, and no half file stays', async () => {
    expect(await upload(member)).toMatchObject(told('picture could not be saved'));
    expect(await readdir(drill.mediaDir)).toEqual([]);
  });

  test.sequential('a database that refuses: 503, and then requests and a job resume', () =>
    expectRecoveryFrom(drill.database.refuse, sites[1]),
  );

  test.sequential(
    'a database that drops after a commit: sent again, the write stands once',
    async () => {
      const params = { id: (await member.post(await drill.work())).id };
      const comment = { params, body: { id: randomUUID(), body: 'Agreed.' } };
      const stored = async () => ids(await drill.db.all(sql`SELECT id FROM comments`));

      drill.database.loseReply('COMMIT');
      expect(await member.attempt('POST /posts/:id/comments', comment)).toMatchObject(
        refusal(503, 'unavailable'),
      );
      expect(await stored()).toEqual([comment.body.id]);

      drill.database.drop();
      await drill.database.restore();
      await eventually(() => member.call('POST /posts/:id/comments', comment));
      expect(await stored()).toEqual([comment.body.id]);
    },
  );

  test.sequential(
    'a mail server that is down or slow: the member is told, and can try again',
    async () => {
      const askForCode = () =>
        server.visitor.attempt('POST /auth/code', { body: { email: member.email } });

      drill.smtp.refuse();
      expect(await askForCode()).toMatchObject(told('e-mail could not be sent'));

      await drill.smtp.restore();
      // No one reply is late, but together they are.
      drill.smtp.delayReplies(3000);
      expect(await askForCode()).toMatchObject(told('e-mail could not be sent'));

      await drill.smtp.restore();
      await server.signIn();
    },
  );
});
