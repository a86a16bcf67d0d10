import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { execa } from 'execa';
import { afterAll, expect, test } from 'vitest';
import { createQueries } from '../../../server/src/db/queries';
import { sql } from '../../../server/src/db/sql';
import { BATCH_SIZE } from '../../../server/src/privileged/catalog/batches';
import { loadBundledCatalog } from '../../../server/src/privileged/catalog/bundled';
import { readCatalogFiles } from '../../../server/src/privileged/catalog/file';
import { loadCatalog } from '../../../server/src/privileged/catalog/load';
import { catalogOf } from '../../support/works';
import { ids, openWorld } from '../world';

const world = await openWorld();
const scratch = await mkdtemp(join(tmpdir(), 'taste-catalog-'));
afterAll(() => rm(scratch, { recursive: true }));

const line = (title, fields = {}) =>
  `${JSON.stringify({ type: 'film', title, year: 2019, ...fields })}\n`;
const countWorks = async () => (await world.db.one(sql`SELECT count(*) FROM works`)).count;

async function fileOf(content, name = 'works.jsonl') {
  const path = join(await mkdtemp(join(scratch, 'case-')), name);
  await writeFile(path, content);
  return path;
}

const load = (path, db = world.db, onProgress?) =>
  loadCatalog(db, {
    read: () => readCatalogFiles(path),
    origin: 'operator',
    onProgress,
    indexDb: db,
  });

test('the admin command loads a .gz file, and shows its progress and totals', async () => {
  const path = await fileOf(
    gzipSync(line('Quiet Harbour') + line('Loud Harbour')),
    'works.jsonl.gz',
  );
  const env = { DATABASE_URL: world.databaseUrl, MEDIA_DIR: world.mediaDir };
  const { stdout } = await execa({ env })`npm run admin -- catalog load ${path}`;
  expect(stdout).toContain('Writing: 2 of 2 lines');
  expect(stdout).toContain('Works: 2 added, 0 updated, 0 unchanged.');
  const found = await (
    await world.member()
  ).readAll('GET /search/works', { query: { q: 'harbuor' } });
  expect(found).toHaveLength(2);
});

test('a byte-order mark, CRLF, blank lines, unknown fields and no last line break are all fine', async () => {
  const text = `\ufeff${line('Saved\u2028on Windows', { runtime: 90 })}\n${line('Last').trim()}`;
  const { works } = await load(await fileOf(text.replaceAll('\n', '\r\n')));
  expect(works.added).toBe(2);
});

test.each([
  ['broken JSON', '{"type":"film",', /JSON/],
  ['a list', '[]', /object/],
  ['an unknown type', line('Pong', { type: 'game' }), /type: .*film, series/],
  ['a blank title', line(' '), /title/],
  ['a year as text', line('Late', { year: '2019' }), /year: .*found "2019"/],
  ['a popularity over 100', line('Hit', { popularity: 101 }), /popularity/],
  [
    'a credit without an artist',
    line('Anon', { credits: [{ role: 'cast' }] }),
    /credits\.0\.artist/,
  ],
  ['a character that cannot be stored', line('Nul\0'), /title/],
  ['an artist without a name', '{"type":"artist"}', /name/],
  ['a repeated id', line('Again', { id: 'first' }), /already the id of works.jsonl, line 1/],
  ['Latin-1', Buffer.from(line('Amélie'), 'latin1'), /UTF-8/],
  ['no end', 'x'.repeat(2 ** 21), /1 MB/],
])('a line with %s stops the load, is named, and changes nothing', async (_, bad, reason) => {
  const before = await countWorks();
  const failure = load(await fileOf([line('Good', { id: 'first' }), '\n', bad]));
  await expect(failure).rejects.toThrow(/^works.jsonl, line 3: /);
  await expect(failure).rejects.toThrow(reason);
  expect(await countWorks()).toBe(before);
});

test('a file that is missing or cut short is named', async () => {
  const cut = await fileOf(gzipSync(line('Whole')).subarray(0, -4), 'cut.gz');
  await expect(load(cut)).rejects.toThrow(/cut.gz cannot be read/);
  await expect(load(join(scratch, 'missing.gz'))).rejects.toThrow(/missing.gz cannot be read/);
});

test('a failure while one batch is written and the next is under way leaves nothing', async () => {
  const countNames = () => world.db.one(sql`SELECT count(*) FROM search_names`);
  const [before, names] = [await countWorks(), await countNames()];
  const path = await fileOf(
    Array.from({ length: BATCH_SIZE + 1 }, (_, n) => line(`${n}`)).join(''),
  );
  const failure = load(path, world.db, ({ step }) => {
    if (step === 'Writing') throw new Error('Interrupted');
  });
  await expect(failure).rejects.toThrow('Interrupted');
  expect(await countWorks()).toBe(before);
  expect(await countNames()).toEqual(names);
});

test('no step of a load compares each line with every stored credit', async () => {
  const artists = Array.from({ length: 300 }, (_, n) => ({ type: 'artist', name: `Player ${n}` }));
  const cast = artists.map(({ name }) => ({ role: 'cast', artist: name }));
  await world.load(artists);
  await world.works(30, { credits: cast });
  await world.db.run(sql`ANALYZE`);

  const wasted = [];
  await world.db.transaction((tx) => {
    const explaining = createQueries(async (statement) => {
      if (statement.text.startsWith('DECLARE')) {
        const { text, values } = statement;
        const plan = JSON.stringify(
          (await tx.execute({ text: `EXPLAIN ANALYZE ${text}`, values })).rows,
        );
        wasted.push(0, ...(plan.match(/(?<=Removed by Join Filter: )\d+/g) ?? []));
      }
      return tx.execute(statement);
    });
    return catalogOf(explaining).load(artists);
  });
  expect(wasted).not.toEqual([]);
  expect(Math.max(...wasted)).toBeLessThan(10 * artists.length);
});

test('members read, record and add works while a load holds all its locks', async () => {
  const credits = [{ role: 'director', artist: 'Ana Reis' }];
  const [member, work] = await Promise.all([world.member(), world.work({ id: 'busy', credits })]);
  const add = (title, creator) =>
    member.call('POST /works', { body: { type: 'film', title, year: 2019, creator } });
  const own = await add('Homemade', 'rui sa');
  const page = () => member.call('GET /works/:id', { params: { id: work.id } });
  const path = await fileOf([
    line('Zeppelin Days', { id: 'busy', credits }),
    line('Homemade', { credits: [{ role: 'director', artist: 'Rui Sá' }] }),
    '{"type":"artist","name":"Ana Reis","birthYear":1971}',
  ]);

  await world.db.transaction(async (tx) => {
    await load(path, tx);
    expect(await page()).toMatchObject(work);
    await member.post(work);
    await member.archive(own);
    await member.list([work, own]);
    expect((await add('Homemade', null)).id).toBe(own.id);
    const added = [await add('Zeppelin Nights', 'Ana Reis'), await add('Zeppelin Noon', 'Rui Sa')];
    const { items } = await member.call('GET /search/works', { query: { q: 'zeppelin' } });
    expect(ids(items).sort()).toEqual(ids(added).sort());
  });
  expect(await page()).toMatchObject({ title: 'Zeppelin Days', ratingCount: 1 });
});

test('servers that start together load the bundled catalog once, and again only when it changes', async () => {
  const path = await fileOf(line('Starter'));
  const start = () => loadBundledCatalog(world.db, dirname(path));
  const before = await countWorks();
  expect((await Promise.all([start(), start(), start()])).sort()).toEqual([false, false, true]);

  await world.db.transaction(async (tx) => {
    await load(path, tx);
    expect(await start(), "a start does not wait for an operator's load").toBe(false);
  });

  await writeFile(path, line('Sequel'));
  expect(await start()).toBe(true);
  expect(await countWorks()).toBe(before + 2);
});
