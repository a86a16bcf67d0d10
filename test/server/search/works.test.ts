import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { ids, openWorld, refusal } from '../world';

const world = await openWorld();
const member = await world.member();
const search = async (q, filters = {}) =>
  (await member.call('GET /search/works', { query: { q, ...filters } })).items;
const titles = async (q, filters?) => (await search(q, filters)).map(({ title }) => title);
const by = (artist) => [{ role: 'director', artist }];

const FELLOWSHIP = 'The Lord of the Rings: The Fellowship of the Ring';
await world.load([{ type: 'artist', name: 'Bong Joon-ho', altNames: ['봉준호'] }]);
await world.worksFrom([
  ...['It', 'Us', 'Up', 'The Who', '÷'].map((title) => ({ title })),
  ...["It's a Wonderful Life", 'The Usual Suspects', 'Up in the Air', 'The Whole Nine Yards'].map(
    (title) => ({ title, popularity: 100 }),
  ),
  { title: 'Amélie', originalTitle: "Le Fabuleux Destin d'Amélie Poulain", popularity: 80 },
  { title: 'Æon Flux' },
  { title: 'X&Y' },
  { title: '×', credits: by('Ed Sheeran') },
  { title: 'Autumn Variations', credits: by('Ed Sheeran'), popularity: 40 },
  { title: 'WALL·E', year: 2008, popularity: 80 },
  { title: "Ocean's Eleven", popularity: 70 },
  { title: 'Pride & Prejudice', popularity: 70 },
  { title: 'Spider-Man', credits: by('Sam Raimi'), popularity: 80 },
  { title: 'Parasite', originalTitle: '기생충', credits: by('Bong Joon-ho'), popularity: 95 },
  { title: '슬기로운 의사생활', type: 'series' },
  {
    title: 'Spirited Away',
    originalTitle: '千と千尋の神隠し',
    credits: by('Hayao Miyazaki'),
    popularity: 95,
  },
  { title: 'となりのトトロ', credits: by('Hayao Miyazaki'), popularity: 85 },
  { title: '花樣年華' },
  { title: 'Сталкер' },
  { title: 'Interstellar', genres: ['science fiction'], popularity: 95 },
  { title: 'The Godfather', popularity: 98 },
  { title: 'The Godfather Part II', popularity: 90 },
  { title: 'Godfather', popularity: 5 },
  { title: FELLOWSHIP, credits: by('J. R. R. Tolkien'), popularity: 90 },
  { title: 'Fellowship Hall', popularity: 95 },
  { title: 'Dune', year: 2021, credits: by('Denis Villeneuve'), popularity: 90 },
  { title: 'Dune', year: 1984, credits: by('David Lynch'), popularity: 50 },
  { title: 'Dune', year: 1965, type: 'book', genres: ['classics'], popularity: 85 },
  { title: 'The Shining', genres: ['horror'], popularity: 90 },
]);

describe.each([
  ['a title of stop words', { It: 'It', Us: 'Us', Up: 'Up', 'The Who': 'The Who' }],
  ['a title of symbols', { '÷': '÷', '× sheeran': '×' }],
  [
    'a half-typed title',
    { interst: 'Interstellar', 'the sh': 'The Shining', 'spirited a': 'Spirited Away' },
  ],
  ['a title without its article', { shining: 'The Shining', godfather: 'The Godfather' }],
  [
    'a typo',
    {
      intersteller: 'Interstellar',
      'teh shinning': 'The Shining',
      spidreman: 'Spider-Man',
      сталкре: 'Сталкер',
      기셍충: 'Parasite',
    },
  ],
  [
    'a typo that spells another word',
    { 'fellowship wall': 'Fellowship Hall', 'felowship wall': 'Fellowship Hall' },
  ],
  ['a typo in a half-typed title', { intersr: 'Interstellar', 'spirted aw': 'Spirited Away' }],
  ['missing accents', { amelie: 'Amélie', 'aeon flux': 'Æon Flux', СТАЛКЕР: 'Сталкер' }],
  [
    'missing punctuation',
    {
      walle: 'WALL·E',
      xy: 'X&Y',
      'oceans eleven': "Ocean's Eleven",
      'pride and prejudice': 'Pride & Prejudice',
    },
  ],
  ['other spacing', { spiritedaway: 'Spirited Away', 'inter stellar': 'Interstellar' }],
  ['another title', { 'fabuleux destin': 'Amélie', 기생충: 'Parasite' }],
  [
    'each keystroke of a Korean title',
    { ㄱ: 'Parasite', 기: 'Parasite', 깃: 'Parasite', 기새: 'Parasite', 기생ㅊ: 'Parasite' },
  ],
  [
    'part of a Korean, Japanese or Chinese title',
    {
      '의사 생활': '슬기로운 의사생활',
      생충: 'Parasite',
      神隠し: 'Spirited Away',
      ととろ: 'となりのトトロ',
      年華: '花樣年華',
    },
  ],
  [
    'a number written another way',
    { 'godfather 2': 'The Godfather Part II', 'oceans 11': "Ocean's Eleven" },
  ],
  ['initials', { lotr: FELLOWSHIP, 'lotr fellowship': FELLOWSHIP, 'lotr fe': FELLOWSHIP }],
  [
    'a creator',
    {
      miyazaki: 'Spirited Away',
      봉준호: 'Parasite',
      'jrr tolkien': FELLOWSHIP,
      'bong joonho': 'Parasite',
      'spiderman raimi': 'Spider-Man',
    },
  ],
  ['a genre', { horror: 'The Shining', 'science fic': 'Interstellar', scifi: 'Interstellar' }],
  ['a word too many', { 'interstellar movie': 'Interstellar', 'walle 2009': 'WALL·E' }],
])('%s', (_, firstTitles) => {
  test.each(Object.entries(firstTitles))('%s finds %s first', async (q, title) => {
    expect((await titles(q))[0]).toBe(title);
  });
});

test('popularity chooses among works of one title, unless the query does', async () => {
  const year = async (q, filters?) => (await search(q, filters))[0].releaseYear;
  expect(await year('dune')).toBe(2021);
  for (const q of ['dune 1984', 'dune lynch', 'lynch dune', 'dune by david lynch', 'dune lnych'])
    expect(await year(q)).toBe(1984);
  expect(await year('dune book')).toBe(1965);
  expect(await search('dune', { type: 'book' })).toMatchObject([{ releaseYear: 1965 }]);
  expect(await search('dune', { genre: 'classics' })).toMatchObject([{ releaseYear: 1965 }]);
});

test('a half-typed last word is completed, unless the query is a well-known title', async () => {
  await world.worksFrom([
    { title: 'Tin Star', popularity: 60 },
    { title: 'Tin Starl' },
    ...['Tin Starfish', 'Return of the Tin Star', 'Song of the Tin Starling'].map((title) => ({
      title,
    })),
  ]);
  expect(await titles('tin starl')).toContain('Song of the Tin Starling');
  expect(await titles('tin star')).toEqual([
    'Tin Star',
    'Tin Starl',
    'Tin Starfish',
    'Return of the Tin Star',
  ]);
});

test('a member-added work is found at once, by anyone, with the same forgiveness', async () => {
  const adder = await world.member();
  const body = {
    type: 'book',
    title: 'Marmalade Années',
    year: 2020,
    creator: 'Odile Quenneville',
  };
  const { id } = await adder.call('POST /works', { body });
  for (const q of ['marmalade annees', 'marmal', 'marmelade', 'quenneville'])
    expect(ids(await search(q))).toEqual([id]);
});

test('a newer catalog changes what a work is found by', async () => {
  const line = { id: 'renamed', type: 'film' };
  await world.load([{ ...line, title: 'Provisional Name', genres: ['western'] }]);
  await world.load([{ ...line, title: 'Definitive Name', genres: ['noir'] }]);
  expect(await titles('provisional')).toEqual([]);
  expect(await titles('', { genre: 'western' })).toEqual([]);
  expect(await titles('definitive')).toEqual(['Definitive Name']);
  expect(await titles('', { genre: 'noir' })).toEqual(['Definitive Name']);
});

describe('many matches', async () => {
  const etudes = await world.worksFrom(
    Array.from({ length: 90 }, (_, number) => ({
      type: number % 2 ? 'music' : 'book',
      title: number % 3 ? `Zither Etude ${number}` : `Etude ${number} for Zither`,
      altTitles: [`The Zither Study ${number}`, `Zither Piece ${number}`],
      genres: ['folk'],
      popularity: Math.floor(number / 4),
    })),
  );
  const readAll = async (query) => ids(await member.readAll('GET /search/works', { query }));
  const popularities = (found) => found.map((id) => Math.floor(ids(etudes).indexOf(id) / 4));

  test.each(['zither', 'zithre', 'zi'])('the pages of %s hold each work once', async (q) => {
    expect((await readAll({ q })).sort()).toEqual(ids(etudes).sort());
  });

  test('a genre pages through all its works, most popular first', async () => {
    const found = await readAll({ genre: 'folk' });
    expect(found.toSorted()).toEqual(ids(etudes).sort());
    expect(popularities(found)).toEqual(popularities(ids(etudes)).reverse());
    expect(await readAll({ genre: 'folk', type: 'music' })).toHaveLength(45);
  });

  test('no query gives the most popular works', async () => {
    expect((await titles(''))[4]).toBe('The Godfather');
    expect((await titles(' ', { type: 'book' }))[0]).toBe('Dune');
  });
});

test('a query that matches nothing finds nothing', async () => {
  for (const q of ['xylophonist', 'qqq www', '%', "':* | !qx", '\\'])
    expect(await search(q)).toEqual([]);
});

test('bad input is refused by its field', async () => {
  for (const [field, value] of [
    ['q', 'a'.repeat(201)],
    ['q', 'a\0'],
    ['cursor', 'nonsense'],
    ['type', 'game'],
  ]) {
    expect(
      await member.attempt('GET /search/works', { query: { q: 'dune', [field]: value } }),
    ).toMatchObject(refusal(400, 'invalid', { [field]: expect.any(String) }));
  }
});

test('any title, in any script, is found by typing it', async () => {
  const text = fc.oneof(
    ...['grapheme', 'grapheme-ascii'].map((unit) =>
      fc.string({ unit, minLength: 1, maxLength: 30 }),
    ),
  );
  const samples = [
    ...fc.sample(text, { seed: 1, numRuns: 80 }),
    '뷁'.repeat(200),
    'ﷺ'.repeat(200),
    '𠮷'.repeat(200),
  ];
  const works = await world.worksFrom(
    samples.filter((title) => title.trim()).map((title) => ({ title })),
  );
  for (const { id, title } of works) {
    const page = await member.call('GET /search/works', { query: { q: title } });
    expect(page.note, title).toBeUndefined();
    expect(ids(page.items), title).toContain(id);
  }
});
