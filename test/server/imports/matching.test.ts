import { expect, test } from 'vitest';
import { goodreads, imdb, letterboxd, rym, storygraph } from '../../support/export-files';
import { ids, openWorld, refusal } from '../world';
import { importer } from './importer';

const world = await openWorld();
const by = (artist, role = 'author') => [{ role, artist }];
const [dune, aliens, amelie, festival, twinA, twinB, series, book, album] = await world.worksFrom([
  { title: 'Dune', year: 2021 },
  { title: 'Aliens', year: 1986 },
  { title: 'Amélie', year: 2001, externalIds: { imdb: 'tt0211915' } },
  { title: 'Festival Cut', year: 2014 },
  { title: 'Twin', year: 1999 },
  { title: 'Twin', year: 1999 },
  { type: 'series', title: 'Long Winter', year: 2020 },
  {
    type: 'book',
    title: 'Dark Water',
    year: 2016,
    credits: by('Ana Reis'),
    externalIds: { isbn: '9780306406157' },
  },
  { type: 'music', title: 'Wings', year: 1977, credits: by('Gulls', 'performer') },
]);
const rated = (...films) =>
  letterboxd.ratings(...films.map(([Name, Year]) => ({ Name, Year, Rating: 4 })));
const pick = (member, { id }, title, workId) =>
  member.attempt('PUT /imports/:id/titles/:titleId', {
    params: { id, titleId: title.id },
    body: { workId },
  });
const previewer = await importer(world);

test.each([
  [
    'an external id, whatever the title',
    imdb.ratings({ Const: 'tt0211915', Title: 'Il favoloso mondo' }),
    amelie,
  ],
  ['an ISBN-10', goodreads({ Title: 'Ciemna woda', ISBN: '="0306406152"' }), book],
  ['title and year, without accents', rated(['AMELIE', 2001]), amelie],
  ['a year that is one off', rated(['Festival Cut', 2015]), festival],
  ['title and author', storygraph({ Title: 'Dark Water' }), book],
  ['a band with "The"', rym({ 'First Name': 'The', 'Last Name': 'Gulls', Title: 'Wings' }), album],
  ['a series that Letterboxd lists', rated(['Long Winter', 2020]), series],
])('matches %s', async (_, file, { id }) => {
  expect(await previewer.titles(await previewer.preview(file), 'matched')).toMatchObject([
    { work: { id } },
  ]);
});

test.each([
  ['another year', rated(['Dune', 1984]), []],
  ['a near title', rated(['Alien', 1979], ['Alien', 1986]), []],
  [
    'another author',
    storygraph({ Title: 'Dark Water', Authors: 'Rui Melo', 'Star Rating': 4 }),
    [],
  ],
  ['another IMDb id', imdb.ratings({ Const: 'tt0000009', Title: 'Amélie', Year: 2001 }), [amelie]],
  ['no year', rated(['Dune', '']), [dune]],
  ['a subtitle', rated(['Aliens: Special Edition', 1986]), [aliens]],
  [
    'a translated title',
    goodreads({ Title: 'Ciemna woda', 'Original Publication Year': 2016, 'My Rating': 4 }),
    [book],
  ],
  ['two equal works', rated(['Twin', 1999]), [twinA, twinB]],
])('never silently takes %s', async (_, file, candidates) => {
  const member = await importer(world);
  const [preview, second] = [await member.preview(file), await member.preview(file)];
  expect(preview.summary.works.matched).toBe(0);
  const unsure = await member.titles(preview, 'unsure');
  expect(ids(unsure.flatMap((title) => title.candidates)).sort()).toEqual(ids(candidates).sort());

  await member.apply(preview);
  expect((await member.apply(second)).summary.records.posts).toBe(0);
  expect(new Set((await member.posts()).map(({ work }) => work.source))).toEqual(
    new Set(['member']),
  );
});

test('a year that is one off does not take the work that another row names exactly', async () => {
  const preview = await previewer.preview(rated(['Festival Cut', 2014], ['Festival Cut', 2015]));
  expect(await previewer.titles(preview, 'matched')).toMatchObject([{ year: 2014 }]);
});

test('a match whose year is one off comes first, and can be turned down', async () => {
  const member = await importer(world);
  const preview = await member.preview(rated(['Dune', 2021], ['Festival Cut', 2013]));
  const [arguable, sure] = await member.titles(preview, 'matched');
  expect([ids(arguable.candidates), sure.candidates]).toEqual([[festival.id], []]);
  await pick(member, preview, arguable, null);
  await member.apply(preview);
  expect((await member.posts()).map(({ work }) => work.releaseYear).sort()).toEqual([2013, 2021]);
});

test('a pick corrects the preview, is applied, and is remembered for its member alone', async () => {
  const member = await importer(world);
  await member.save(twinB, 'liked');
  const file = letterboxd.diary({ Name: 'Twin', Year: 1999, 'Watched Date': '2020-02-02' });
  const preview = await member.preview(file);
  const [title] = await member.titles(preview, 'unsure');
  expect(preview.summary.records.archiveEntries).toBe(1);

  expect(await pick(member, preview, title, dune.id)).toMatchObject(refusal(400, 'invalid'));
  await pick(member, preview, title, twinB.id);
  expect((await member.read(preview)).summary.records.archiveEntries).toBe(0);
  await member.apply(preview);
  expect(await member.shelf()).toEqual(['Twin: liked 2020-02-02']);
  expect(await pick(member, preview, title, null)).toMatchObject(refusal(409, 'conflict'));

  expect((await member.preview(file)).summary.works).toMatchObject({ matched: 1 });
  expect((await previewer.preview(file)).summary.works).toMatchObject({ unsure: 1 });
});

test("ids in one member's file change no work, and steer nobody else's matches", async () => {
  const liar = await importer(world);
  const readDune = () => previewer.call('GET /works/:id', { params: { id: dune.id } });
  const before = await readDune();
  await liar.bring(
    imdb.watchlist(
      { Const: 'tt0000100', Title: 'Dune', Year: 2021, Directors: 'Not Him' },
      { Const: 'tt0000101', Title: 'Decoy' },
    ),
    'public',
  );
  expect(await readDune()).toEqual(before);
  const honest = imdb.ratings(
    { Const: 'tt0000100', Title: 'One' },
    { Const: 'tt0000101', Title: 'Two' },
  );
  expect((await previewer.preview(honest)).summary.works).toEqual({
    matched: 0,
    added: 2,
    unsure: 0,
  });
});

test("a work that only another member's private import has is shared, but never shown", async () => {
  const [first, second] = [await importer(world), await importer(world)];
  const search = async () =>
    (await second.call('GET /search/works', { query: { q: 'Secret Vice' } })).items;
  const done = await first.bring(rated(['Secret Vice', 2010]));

  const preview = await second.preview(rated(['Secret Vice', 2010], ['Secret', 2010]));
  expect(preview.summary.works).toEqual({ matched: 0, added: 2, unsure: 0 });
  expect(await search()).toEqual([]);

  await first.publish(done);
  const [{ id }] = await search();
  await second.apply(preview);
  expect((await second.posts()).map(({ work }) => work.id)).toContain(id);
});

test('a merge between preview and import, or between two imports, doubles nothing', async () => {
  const [member, moderator] = [await importer(world), await world.moderator()];
  const [a, b, c] = await world.worksFrom([{ title: 'Echo' }, { title: 'Eco' }, { title: 'Ekho' }]);
  const merge = (from, to) =>
    moderator.call('POST /moderation/merges', { body: { duplicateId: from.id, keptId: to.id } });
  const file = rated(['Echo', 2000]);
  const preview = await member.preview(file);
  await merge(a, b);
  await member.apply(preview);
  await member.edit((await member.posts())[0], { rating: 1 });
  await merge(b, c);
  await member.bring(file);
  expect(await member.posts()).toMatchObject([{ work: { id: c.id }, rating: 1 }]);
});
