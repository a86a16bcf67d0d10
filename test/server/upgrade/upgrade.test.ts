import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { connect } from '../../../server/src/db/database';
import { migrate } from '../../../server/src/db/migrate';
import { raw, sql } from '../../../server/src/db/sql';
import { cloneTemplate, emptyDatabase } from '../../support/databases';
import { startWorld } from '../../support/world';

// Each file is a small community as a release stored it, named after that release's last migration:
// pg_dump --inserts --no-owner --no-privileges --exclude-schema=graphile_worker, less psql's own lines.
const DUMPS = readdirSync(import.meta.dirname).filter((name) => name.endsWith('.sql.gz'));

function open({ url }) {
  const db = connect(url, 'bulk');
  onTestFinished(() => db.close());
  return db;
}

async function restore(dump) {
  const database = await emptyDatabase();
  const client = new pg.Client(database.url);
  await client.connect();
  await client.query(String(gunzipSync(readFileSync(join(import.meta.dirname, dump)))));
  await client.end();
  return database;
}

async function readRows(db) {
  const tables = await db.all(sql`
    SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'migrations'`);
  const rows = {};
  for (const { tablename } of tables) rows[tablename] = await db.all(raw(`TABLE ${tablename}`));
  return rows;
}

const readSchema = (db) =>
  db.all(sql`
    SELECT concat_ws(' ', table_name, column_name, udt_name, is_nullable) AS part
    FROM information_schema.columns WHERE table_schema = 'public'
    UNION ALL SELECT indexdef FROM pg_indexes WHERE schemaname = 'public'
    UNION ALL SELECT proname || prosrc FROM pg_proc WHERE pronamespace = 'public'::regnamespace
    ORDER BY part`);

test.each(DUMPS)('%s keeps every row, and gets the schema of a new database', async (dump) => {
  const db = open(await restore(dump));
  const before = await readRows(db);
  await migrate(db);
  expect(await readRows(db)).toMatchObject(before);
  expect(await readSchema(db)).toEqual(await readSchema(open(await cloneTemplate())));
});

test.each(DUMPS)('a member of %s signs in to what they stored', async (dump) => {
  const database = await restore(dump);
  await migrate(open(database));
  const world = await startWorld({ database });
  onTestFinished(() => world.close());
  for (const job of ['recommendations', 'search-order']) await world.runJob(job);
  const { email } = await world.db.one(sql`SELECT email FROM users WHERE handle = 'keeper'`);
  const { call, readAll } = await world.signIn(email);
  const params = { handle: 'keeper' };

  expect(await readAll('GET /users/:handle/posts', { params })).toMatchObject([
    { work: { title: 'Quiet Harbour' } },
    { work: { title: '바다의 책' }, rating: 2.5, visibility: 'private' },
    { body: 'Slow, and worth it. 🌊', consumedOn: '2024-03-01', likeCount: 1, commentCount: 1 },
    { work: { title: 'Late Spring' }, consumedOn: '2019-02-10' },
  ]);
  const search = (kind, q) => readAll(`GET /search/${kind}`, { query: { q } });
  expect(await search('works', 'quiet harbuor')).toMatchObject([{ title: 'Quiet Harbour' }]);
  expect(await search('lists', 'salt')).toMatchObject([{ title: 'By the sea', itemCount: 2 }]);
  expect(await search('users', 'freind')).toMatchObject([{ handle: 'friend', following: true }]);
  expect((await call('GET /users/:handle', { params })).followerCount).toBe(1);
});
