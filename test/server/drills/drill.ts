import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { afterAll, vi } from 'vitest';
import { openMailbox } from '../../../dev/mailbox';
import { createDatabase, dropDatabase } from '../../../dev/postgres';
import { startProductionServer } from '../../../dev/production-server';
import { connect } from '../../../server/src/db/database';
import { sql } from '../../../server/src/db/sql';
import { apiClient } from '../../support/client';
import { cloneTemplate } from '../../support/databases';
import { accounts } from '../../support/members';
import { catalogOf } from '../../support/works';
import { openRelay } from './relay';

export const eventually = (check) => vi.waitFor(check, { timeout: 50_000, interval: 100 });

/** With nowhere to note a load, a server starts without one, which would take most of its time. */
export const skipBundledCatalog = (db) => db.run(sql`DELETE FROM bundled_catalog`);

async function createEmptyDatabase() {
  const name = `${process.env.TEST_TEMPLATE}_empty`;
  return { url: await createDatabase(name), drop: () => dropDatabase(name) };
}

function relayDatabase(url) {
  const { host, port } = new pg.Client(url);
  return openRelay(host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port });
}

function through(relay, address) {
  const url = new URL(address);
  url.host = `127.0.0.1:${relay.port}`;
  url.searchParams.delete('host');
  return url.href;
}

/** A database, a mailbox and a media folder for production servers, which last for the calling file. */
export async function openDrill({ emptyDatabase = false } = {}) {
  const [stored, mailbox, mediaDir] = await Promise.all([
    emptyDatabase ? createEmptyDatabase() : cloneTemplate(),
    openMailbox(),
    mkdtemp(join(tmpdir(), 'taste-drill-')),
  ]);
  const db = connect(stored.url, 'bulk');
  const database = await relayDatabase(stored.url);
  const smtp = await openRelay({ host: '127.0.0.1', port: new URL(mailbox.smtpUrl).port });
  const settings = {
    DATABASE_URL: through(database, stored.url),
    SMTP_URL: through(smtp, mailbox.smtpUrl),
    MEDIA_DIR: mediaDir,
    SECRET: randomBytes(32).toString('hex'),
  };
  const servers = [];

  afterAll(async () => {
    await Promise.all(servers.map((server) => server.stop('SIGKILL')));
    if (process.env.TEST_LOG) console.log(servers.flatMap(({ logLines }) => logLines).join('\n'));
    database.refuse();
    smtp.refuse();
    await Promise.all([db.close(), mailbox.close(), rm(mediaDir, { recursive: true })]);
    await stored.drop();
  });

  if (!emptyDatabase) await skipBundledCatalog(db);

  return {
    ...catalogOf(db),
    db,
    database,
    smtp,
    mailbox,
    mediaDir,

    async start(changedSettings = {}, launcher?) {
      const server = await startProductionServer({ ...settings, ...changedSettings }, launcher);
      servers.push(server);
      return {
        ...server,
        ...accounts(server.url, mailbox),
        /** The same member's session, on this server. */
        as: ({ token }) => apiClient(server.url, { authorization: `Bearer ${token}` }),
        health: async () => (await fetch(`${server.url}/health`)).status,
      };
    },

    /** Lets each `work` run until it waits for its `lock`, strikes, and lets go of the locks. */
    async midway(operations, strike) {
      const outcomes = [];
      await db.transaction(async (tx) => {
        for (const { lock, work } of operations) {
          await tx.run(lock);
          outcomes.push(work().catch((error) => error));
          await eventually(() =>
            tx.one(sql`
              SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY (pg_blocking_pids(pid))
              HAVING count(*) >= ${outcomes.length}`),
          );
        }
        await strike();
      });
      return Promise.all(outcomes);
    },
  };
}

/** A member with a post and a list, whose 30 days are over. */
export async function memberDueForErasure({ db, work }, server) {
  const [member, film] = await Promise.all([server.member(), work()]);
  await Promise.all([member.post(film), member.list([film])]);
  await member.call('POST /me/deletion');
  await db.run(sql`UPDATE users SET erase_at = now() - interval '1 hour' WHERE id = ${member.id}`);
  return {
    // Erasure takes the profile and the lists before it comes to the posts.
    lock: sql`SELECT FROM posts WHERE author_id = ${member.id} FOR UPDATE`,
    work: () => db.run(sql`SELECT graphile_worker.add_job('erase')`),
    state: () =>
      db.one(sql`
        SELECT status, (SELECT count(*) FROM lists WHERE owner_id = u.id) AS lists,
          (SELECT count(*) FROM posts WHERE author_id = u.id) AS posts
        FROM users u WHERE id = ${member.id}`),
  };
}

export const UNTOUCHED = { status: 'deletion_requested', lists: 1, posts: 1 };
export const ERASED = { status: 'deleted', lists: 0, posts: 0 };
