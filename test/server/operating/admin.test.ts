import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { execa } from 'execa';
import { afterAll, expect, test, vi } from 'vitest';
import { catalogCommand } from '../../../server/src/admin/catalog';
import { jobsCommand } from '../../../server/src/admin/jobs';
import { moderatorCommand } from '../../../server/src/admin/moderator';
import { sql } from '../../../server/src/db/sql';
import { ERASED, memberDueForErasure } from '../drills/drill';
import { openWorld } from '../world';

const world = await openWorld();
vi.stubEnv('DATABASE_URL', world.databaseUrl).stubEnv('MEDIA_DIR', world.mediaDir);
for (const name of ['S3_URL', 'S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY']) vi.stubEnv(name, '');
const print = vi.spyOn(console, 'log').mockImplementation(() => {});
afterAll(() => void vi.unstubAllEnvs().restoreAllMocks());

const run = (command, ...words) => command.parseAsync(words, { from: 'user' });

test('`moderator add` makes a moderator, and `remove` undoes it', async () => {
  const member = await world.member();
  const openQueue = async () => (await member.attempt('GET /moderation/reports')).status;

  await execa`npm run admin -- moderator add ${member.email.toUpperCase()}`;
  expect(await openQueue()).toBe(200);
  await run(moderatorCommand, 'remove', member.email);
  expect(await openQueue()).toBe(403);
});

test('an address that has no account cannot moderate', async () => {
  await expect(run(moderatorCommand, 'add', 'nobody@example.test')).rejects.toThrow(
    'No member has the address',
  );
});

test('`jobs run` waits for its job', async () => {
  const erasure = await memberDueForErasure(world, world);
  await run(jobsCommand, 'run', 'erase');
  expect(await erasure.state()).toEqual(ERASED);

  await run(jobsCommand, 'run', 'recommendations');
  expect(print).toHaveBeenLastCalledWith('Finished recommendations.');
});

test('`catalog load` takes a compressed file', async () => {
  const file = join(world.mediaDir, 'catalog.jsonl.gz');
  await writeFile(file, gzipSync('{"type":"film","title":"Quiet Harbour"}'));
  await run(catalogCommand, 'load', file);
  expect(await world.db.run(sql`SELECT FROM works WHERE title = 'Quiet Harbour'`)).toBe(1);
});
