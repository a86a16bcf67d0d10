import { randomUUID } from 'node:crypto';
import { beforeAll, expect, test } from 'vitest';
import { sql } from '../../../server/src/db/sql';
import { BATCH_SIZE } from '../../../server/src/features/imports/run';
import { fileForm } from '../../support/client';
import { ids } from '../world';
import { ERASED, eventually, memberDueForErasure, openDrill, UNTOUCHED } from './drill';

// One server is killed in the middle of everything at once, and another is started in its place.

const drill = await openDrill();
const [film, duplicate, kept] = await drill.works(3);
const [sent, acknowledged] = [[], []];
const IMPORTED = BATCH_SIZE + 20;
let writer, moderator, importer, importParams, erasure, erasureAtKill, importedAtKill, server;

const publish = (client, id) =>
  client.call('POST /posts', { body: { id, workId: film.id, rating: 4 } });

const merge = (client) =>
  client.call('POST /moderation/merges', { body: { duplicateId: duplicate.id, keptId: kept.id } });

const countImported = () => drill.db.run(sql`SELECT FROM posts WHERE author_id = ${importer.id}`);

const importReaches = (state, client) =>
  eventually(async () =>
    expect(await client.call('GET /imports/:id', { params: importParams })).toMatchObject({
      state,
    }),
  );

async function prepareImport() {
  const rows = Array.from(
    { length: IMPORTED },
    (_, n) => `tt${9e6 + n},8,${randomUUID()},Movie,1999`,
  );
  const file = ['Const,Your Rating,Title,Title Type,Year', ...rows].join('\n');
  const { id } = await importer.call('POST /imports', { body: fileForm(file, 'ratings.csv') });
  importParams = { id };
  await importReaches('ready', importer);
  return {
    // The first batch is committed, and the second comes to this title.
    lock: sql`SELECT FROM import_titles ORDER BY subject DESC LIMIT 1 FOR UPDATE`,
    work: () => importer.call('POST /imports/:id/apply', { params: importParams, body: {} }),
  };
}

beforeAll(async () => {
  const doomed = await drill.start();
  [writer, moderator, importer] = await doomed.members(3);
  await drill.db.run(sql`UPDATE users SET role = 'moderator' WHERE id = ${moderator.id}`);
  await Promise.all([
    moderator.post(duplicate),
    moderator.archive(duplicate),
    moderator.list([duplicate]),
  ]);
  erasure = await memberDueForErasure(drill, doomed);

  const merging = {
    // A merge moves the posts last.
    lock: sql`SELECT FROM posts WHERE work_id = ${duplicate.id} FOR UPDATE`,
    work: () => merge(moderator),
  };
  async function writeUntilKilled() {
    for (;;) {
      sent.push(randomUUID());
      acknowledged.push((await publish(writer, sent.at(-1))).id);
      if (acknowledged.length === 30) await doomed.stop('SIGKILL');
    }
  }
  await drill.midway([await prepareImport(), merging, erasure], () =>
    Promise.allSettled(Array.from({ length: 8 }, writeUntilKilled)),
  );
  expect(doomed.process.signalCode).toBe('SIGKILL');

  erasureAtKill = await erasure.state();
  importedAtKill = await countImported();
  server = await drill.start();
});

test('no acknowledged write is lost, and none that is sent again is doubled', async () => {
  const client = server.as(writer);
  const params = { id: film.id };
  const stored = async () => ids(await client.readAll('GET /works/:id/posts', { params })).sort();
  expect(await stored()).toEqual(expect.arrayContaining(acknowledged));

  await Promise.all(sent.map((id) => publish(client, id)));
  expect(await stored()).toEqual(sent.sort());
  expect((await client.call('GET /works/:id', { params })).ratingCount).toBe(sent.length);
});

test('the merge has moved nothing, and can be done again', async () => {
  const recordsOf = ({ id }) =>
    drill.db.run(sql`
      SELECT FROM posts WHERE work_id = ${id} UNION ALL SELECT FROM list_items WHERE work_id = ${id}
      UNION ALL SELECT FROM archive_entries WHERE work_id = ${id}`);
  expect([await recordsOf(duplicate), await recordsOf(kept)]).toEqual([3, 0]);

  await merge(server.as(moderator));
  expect([await recordsOf(duplicate), await recordsOf(kept)]).toEqual([0, 3]);
});

test('the erasure is not left half done, and resumes by itself', async () => {
  expect(erasureAtKill).toEqual(UNTOUCHED);
  await eventually(async () => expect(await erasure.state()).toEqual(ERASED));
});

test('the import resumes by itself, and adds each record once', async () => {
  expect(importedAtKill).toBe(BATCH_SIZE);
  await importReaches('done', server.as(importer));
  expect(await countImported()).toBe(IMPORTED);
  expect(await drill.db.run(sql`SELECT FROM works WHERE source = 'member'`)).toBe(IMPORTED);
});

test('SIGTERM lets an open request finish, and takes no new one', async () => {
  const id = randomUUID();
  const posting = {
    lock: sql`SELECT FROM works WHERE id = ${film.id} FOR UPDATE`,
    work: () => publish(server.as(writer), id),
  };
  let stopped;
  const [post] = await drill.midway([posting], async () => {
    stopped = server.stop('SIGTERM');
    await eventually(() => expect(server.health()).rejects.toThrow());
    server.process.kill('SIGTERM');
  });
  await stopped;

  expect(post).toMatchObject({ id });
  expect(server.process.exitCode).toBe(0);
});
