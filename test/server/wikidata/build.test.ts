import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { execa } from 'execa';
import { expect, onTestFinished, test } from 'vitest';
import { buildCatalog } from '../../../server/src/admin/wikidata/build';
import { buildCommand } from '../../../server/src/admin/wikidata/command';
import { sql } from '../../../server/src/db/sql';
import { readCatalogFiles } from '../../../server/src/privileged/catalog/file';
import { loadCatalog } from '../../../server/src/privileged/catalog/load';
import { entity, startWikidata, time } from '../../support/wikidata';
import { openWorld } from '../world';

const world = await openWorld();

const film = (id, title, claims = {}) =>
  entity(id, title, { P31: 'Q11424', P577: time('+2019-05-21'), ...claims });

const ENTITIES = [
  film('Q101', 'Quiet Harbour', {
    description: 'film by Ana Reis',
    aliases: { en: ['Quiet Harbor'] },
    P1476: { text: 'Porto Calmo', language: 'pt' },
    P577: [time('+2019-05-21'), time('+2021-01-01')],
    P136: ['Q401', 'Q499'],
    P57: 'Q201',
    P161: ['Q299', 'somevalue', 'Q203'],
    P345: 'tt0000101',
  }),
  entity('Q102', 'Paper Foxes', { P31: ['Q5398426', 'Q63952888'], P580: time('+2004-04-01') }),
  entity('Q103', { mul: 'Low Tide' }, { P31: 'Q482994', P577: 'somevalue', P175: 'Q202' }),
  entity('Q104', 'On Salt', {
    P31: 'Q7725634',
    P577: time('-0380-00-00', 9),
    P212: '978-0-00-000000-2',
  }),
  film('Q105', 'Little Known', { sitelinks: 2 }),
  film('Q106', 'Since Deleted'),
  film('Q107', 'Since Merged'),
  entity('Q201', 'Ana Reis', { description: 'director', P569: time('+1971-03-02'), P19: 'Q301' }),
  entity('Q202', { mul: 'The Moorings' }, { P571: time('+1988-00-00', 9), P740: 'Q301' }),
  entity('Q301', 'Porto', { P17: 'Q302' }),
  entity('Q302', 'Portugal'),
  entity('Q401', 'romantic drama film'),
];
const CHANGES = { deleted: ['Q106'], redirects: { Q107: 'Q101', Q203: 'Q201' } };

async function prepare(entities, behaviour = {}, name = 'catalog.jsonl') {
  const wikidata = await startWikidata(entities, behaviour);
  const folder = await mkdtemp(join(tmpdir(), 'taste-wikidata-'));
  onTestFinished(() => Promise.all([wikidata.close(), rm(folder, { recursive: true })]));
  const { sparqlUrl, apiUrl, requests } = wikidata;
  const file = join(folder, name);
  const options = { sparqlUrl, apiUrl, contact: 'operator@example.test', minPopularity: 40 };
  const read = () => readCatalogFiles(file);
  return {
    requests,
    build: (choices = {}) => buildCatalog(file, { ...options, ...choices }),
    command: () =>
      execa({
        extendEnv: false,
        reject: false,
      })`${process.execPath} --import tsx server/src/admin/main.ts catalog build ${file}
        --sparql-url ${sparqlUrl} --api-url ${apiUrl} --contact ${options.contact}`,
    files: () => readdir(folder),
    lines: async () => (await Readable.from(read()).toArray()).map(({ line }) => line),
    load: () => loadCatalog(world.db, { read, origin: 'operator' }),
  };
}

test('a build writes each well-known work and its artists once, in a file that loads', async () => {
  const { build, lines, files, load } = await prepare(ENTITIES, CHANGES, 'catalog.jsonl.gz');
  expect(await build()).toEqual({ works: 4, artists: 2 });
  expect(await files()).toEqual(['catalog.jsonl.gz']);
  const anaReis = { artist: 'Ana Reis', artistId: 'wikidata/Q201' };
  expect(await lines()).toMatchObject([
    {
      type: 'film',
      title: 'Quiet Harbour',
      originalTitle: 'Porto Calmo',
      altTitles: ['Quiet Harbor'],
      year: 2019,
      genres: ['romance', 'drama'],
      credits: [
        { role: 'director', ...anaReis },
        { role: 'cast', ...anaReis },
      ],
      description: 'Film by Ana Reis',
      popularity: 70,
      externalIds: { wikidata: ['Q101'], imdb: ['tt0000101'] },
    },
    { type: 'series', title: 'Paper Foxes', year: 2004, genres: ['animation'] },
    { type: 'music', title: 'Low Tide', credits: [{ role: 'performer', artist: 'The Moorings' }] },
    { type: 'book', title: 'On Salt', year: -380, externalIds: { isbn: ['9780000000002'] } },
    { id: 'wikidata/Q201', birthYear: 1971, birthPlace: 'Porto, Portugal', bio: 'Director' },
    { name: 'The Moorings', birthYear: 1988, birthPlace: 'Porto, Portugal' },
  ]);
  expect(await load()).toMatchObject({ works: { added: 4 }, artists: { added: 2 } });
});

test('a bundled work gains its ids, is not doubled, and keeps its description', async () => {
  const credits = [{ role: 'director', artist: 'Bong Joon Ho' }];
  await world.load(
    [
      { type: 'film', title: 'Parasite', year: 2019, credits, description: 'Two families.' },
      { type: 'artist', name: 'Bong Joon Ho', bio: 'Mixes genres.' },
    ],
    'bundled',
  );
  const { build, load } = await prepare([
    film('Q1', 'Parasite', { description: '2019 film', P57: 'Q2' }),
    entity('Q2', 'Bong Joon-ho', { description: 'film director' }),
  ]);
  await build();
  const updated = { added: 0, updated: 1 };
  expect(await load()).toMatchObject({ works: updated, artists: updated });
  expect(
    await world.db.all(sql`
      SELECT description, bio FROM works w JOIN credits ON work_id = w.id
      JOIN artists a ON a.id = artist_id WHERE title = 'Parasite'`),
  ).toEqual([{ description: 'Two families.', bio: 'Mixes genres.' }]);
});

test('the command needs no database, keeps to the limits, and resumes after being killed', async () => {
  const films = Array.from({ length: 400 }, (_, n) => film(`Q${1000 + n}`, `Film ${n}`));
  const { command, requests, files, lines } = await prepare(films, {
    interfere: ({ ids }) => ids?.includes('Q1399') && interrupted.kill('SIGKILL'),
  });
  const interrupted = command();
  expect(await interrupted).toMatchObject({ signal: 'SIGKILL' });
  expect(await files()).toEqual(['catalog.jsonl.parts']);

  const before = requests.splice(0);
  expect(Math.max(...before.map(({ atOnce }) => atOnce))).toBeLessThanOrEqual(3);
  for (const { headers } of before)
    expect(headers['user-agent']).toContain('operator@example.test');

  const { stdout } = await command();
  expect(stdout).toContain('Reading works: 100% (400 of 400)');
  expect(stdout).toContain('Wrote 400 works');
  expect((await lines()).map(({ title }) => title)).toEqual(films.map((_, n) => `Film ${n}`));
  expect(requests.length, 'only those that were under way').toBeLessThanOrEqual(3);
});

test('a stopped build can go on with another popularity', async () => {
  let refusing = true;
  const { build } = await prepare(ENTITIES, {
    ...CHANGES,
    interfere: ({ ids }, response) => ids && refusing && response.writeHead(403).end(),
  });
  await expect(build()).rejects.toThrow(/api answered 403$/);
  refusing = false;
  expect(await build({ minPopularity: 0 })).toMatchObject({ works: 5 });
});

test.each([
  ['--min-popularity', '101', 'from 0 to 100'],
  ['--contact', 'me', 'an e-mail address'],
  ['--sparql-url', 'sparql', 'an http or https address'],
])('%s refuses "%s"', (flag, text, advice) => {
  const option = buildCommand.options.find(({ long }) => long === flag);
  expect(() => option.parseArg(text)).toThrow(advice);
});
