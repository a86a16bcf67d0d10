import { readdir } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { latestCode } from '../../../dev/mailbox';
import { sql } from '../../../server/src/db/sql';
import { RATE_LIMITS } from '../../../server/src/http/rate-limits';
import { MIGRATIONS_DIR } from '../../../server/src/paths';
import { ERASED, eventually, memberDueForErasure, openDrill } from './drill';

const drill = await openDrill({ emptyDatabase: true });
const { db } = drill;
const servers = await Promise.all(['0', '1'].map((index) => drill.start({ PGAPPNAME: index })));
const [one, other] = servers;

test('servers that start together migrate once, and load the catalog once', async () => {
  expect(await db.run(sql`SELECT FROM migrations`)).toBe((await readdir(MIGRATIONS_DIR)).length);
  // A second load would have noted the catalog's digest in a transaction of its own.
  const writers = await db.all(sql`SELECT DISTINCT xmin::text FROM works`);
  expect(writers).toEqual(await db.all(sql`SELECT xmin::text FROM bundled_catalog`));
});

test('they share codes and sessions', async () => {
  const email = 'traveller@example.test';
  const { requestId } = await one.visitor.call('POST /auth/code', { body: { email } });
  const session = await other.visitor.call('POST /auth/session', {
    body: { requestId, code: latestCode(drill.mailbox, email) },
  });
  await one.as(session).call('DELETE /auth/session');
  expect((await other.as(session).attempt('GET /me')).status).toBe(401);
});

test('they share rate limits', async () => {
  const body = { email: 'eager@example.test' };
  const replies = await Promise.all(
    Array.from({ length: RATE_LIMITS.code.emailFromNetwork + 2 }, (_, turn) =>
      servers[turn % 2].visitor.attempt('POST /auth/code', { body }),
    ),
  );
  expect(replies.filter(({ status }) => status === 429)).toHaveLength(2);
});

test("one leaves the other's job alone, and takes it over when the other dies", async () => {
  const erasure = await memberDueForErasure(drill, one);

  await drill.midway([erasure], async () => {
    const { busy } = await db.one(sql`
      SELECT application_name AS busy FROM pg_stat_activity
      WHERE datname = current_database() AND wait_event_type = 'Lock'`);
    const jobAfterOthersSweep = await eventually(() =>
      db.one(sql`
        SELECT attempts FROM graphile_worker.jobs, pg_stat_activity
        WHERE task_identifier = 'erase' AND datname = current_database()
          AND application_name <> ${busy} AND state = 'idle' AND query LIKE '%force\\_unlock%'
          AND query_start > locked_at + interval '2 seconds'`),
    );
    expect(jobAfterOthersSweep).toEqual({ attempts: 1 });
    await servers[busy].stop('SIGKILL');
  });
  await eventually(async () => expect(await erasure.state()).toEqual(ERASED));
});
