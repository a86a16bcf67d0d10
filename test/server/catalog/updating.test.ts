import { expect, test } from 'vitest';
import { sql } from '../../../server/src/db/sql';
import { ids, openWorld } from '../world';

const world = await openWorld();
const member = await world.member();

const film = (title, fields = {}) => ({ type: 'film', title, year: 2019, ...fields });
const director = (artist, artistId?) => ({ role: 'director', artist, artistId });
const cast = (artist) => ({ role: 'cast', artist });
const search = async (what, q) =>
  ids((await member.call(`GET /search/${what}`, { query: { q } })).items);

/** The page of the one work with this title. */
async function page(title) {
  const works = await world.db.all(sql`SELECT id FROM works WHERE title = ${title}`);
  expect(works).toHaveLength(1);
  return member.call('GET /works/:id', { params: works[0] });
}

async function firstArtist(title) {
  const [{ artist }] = (await page(title)).credits;
  return member.call('GET /artists/:id', { params: { id: artist.id } });
}

test('a matched work keeps its id, and whatever the line leaves out or empty', async () => {
  await world.load([
    film('Draft', {
      id: 'w',
      genres: ['Hip-Hop', 'Nordic Noir'],
      description: 'Kept.',
      credits: [director('Ana Reis')],
    }),
  ]);
  const before = await page('Draft');
  expect(before.genres).toEqual(['hip hop', 'Nordic Noir']);

  await world.load([
    film('Quiet Harbour', { id: 'w', year: null, genres: [], description: ' ', credits: [] }),
  ]);
  expect(await page('Quiet Harbour')).toEqual({ ...before, title: 'Quiet Harbour' });
  expect(await search('works', 'quiet harb')).toEqual([before.id]);
  expect(await search('works', 'draft')).toEqual([]);
});

test('the bundled catalog never overwrites what an operator loaded, but still corrects the rest', async () => {
  const bundled = (description) => [
    film('Lantern', {
      id: 'lantern',
      genres: ['drama'],
      description,
      credits: [director('Bo Lind')],
    }),
    { type: 'artist', name: 'Bo Lind', birthPlace: 'Umeå', bio: description },
  ];
  await world.load(bundled('Old.'), 'bundled');
  await world.load([
    film('LANTERN', {
      year: 2020,
      genres: ['war'],
      credits: [director('Bo Lind'), cast('Al Moe')],
    }),
    { type: 'artist', name: 'Bo Lind', birthPlace: 'Luleå' },
  ]);
  await world.load(bundled('New.'), 'bundled');

  expect(await page('LANTERN')).toMatchObject({
    releaseYear: 2020,
    genres: ['war'],
    description: 'New.',
    credits: [{}, { role: 'cast' }],
  });
  expect(await firstArtist('LANTERN')).toMatchObject({ birthPlace: 'Luleå', bio: 'New.' });
});

test("a line lands on a member's work, which keeps its records", async () => {
  const add = (title) => member.call('POST /works', { body: film(title, { creator: 'eva luz' }) });
  const [added] = [await add('paper moons'), await add('Home Movie')];
  await member.post(added);
  await world.load([film('Paper Moons', { credits: [director('Éva Luz')] })]);

  expect(await page('Paper Moons')).toMatchObject({
    id: added.id,
    source: 'bundled',
    creator: 'Éva Luz',
    ratingCount: 1,
  });
  expect(await page('Home Movie')).toMatchObject({ source: 'member', creator: 'Éva Luz' });
});

test('a merged work stays merged, and is no rival to the kept one', async () => {
  const lines = [film('Echo', { id: 'kept' }), film('ECHO', { id: 'duplicate' })];
  await world.load(lines);
  const [kept, duplicate] = [await page('Echo'), await page('ECHO')];
  const moderator = await world.moderator();
  await moderator.call('POST /moderation/merges', {
    body: { duplicateId: duplicate.id, keptId: kept.id },
  });

  await world.load(lines.map((line) => ({ ...line, description: line.id })));
  await world.load([film('Echo', { genres: ['noir'] })]);
  expect(await page('ECHO')).toMatchObject({ id: kept.id, description: 'kept', genres: ['noir'] });
  expect(await search('works', 'echo')).toEqual([kept.id]);
});

test("a work's creator follows its credits, and its artists' names", async () => {
  const line = (...credits) => film('Relay', { id: 'relay', credits });
  await world.load([line(director('First Guess'), cast('An Actor'))]);
  await world.load([line(director('Jo Park', 'jo'), director('Li Wen'), director('Li Wen'))]);
  expect(await page('Relay')).toMatchObject({ creator: 'Jo Park, Li Wen', credits: [{}, {}] });

  await world.load([{ type: 'artist', id: 'jo', name: 'Josephine Park' }]);
  const { id, creator, credits } = await page('Relay');
  expect(creator).toBe('Josephine Park, Li Wen');
  expect(await search('works', 'josephine')).toEqual([id]);
  expect(await search('artists', 'josephine')).toEqual([credits[0].artist.id]);
});

test('a source that knows less takes away no translated title, co-director or cast', async () => {
  const credits = [director('Min Seo'), director('Yun Ha'), cast('Ko Ara')];
  await world.load([film('Low Tide', { originalTitle: '썰물', credits })], 'bundled');
  const before = await page('Low Tide');
  await world.load([film('썰물', { genres: ['drama'], credits: [director('Seo Min')] })]);
  expect(await page('Low Tide')).toEqual({ ...before, genres: ['drama'] });
});

test('a work that another source retitles is still found by its former title', async () => {
  const externalIds = { imdb: 'tt1' };
  await world.load([film('Northern Lights', { externalIds })], 'bundled');
  await world.load([film('The Compass', { externalIds })]);
  expect(await search('works', 'northern lights')).toEqual([(await page('The Compass')).id]);
});

test('namesakes are told apart by artistId, then by role and birth, and never by a guess', async () => {
  const name = 'Sam Rowe';
  await world.load([
    film('Rowe Acts', { year: 1963, credits: [{ ...cast(name), artistId: 'actor' }] }),
    film('Rowe Directs', { credits: [director(name, 'director')] }),
    { type: 'artist', id: 'actor', name, birthYear: 1930 },
    { type: 'artist', id: 'director', name, birthYear: 1969 },
  ]);
  await world.load([
    film('By Role', { credits: [director(name)] }),
    film('By Birth', { year: 1960, credits: [director(name)] }),
    film('Before Both', { year: 1920, credits: [cast(name)] }),
    film('Either', { credits: [{ role: 'composer', artist: name }] }),
  ]);

  const born = {
    'Rowe Acts': 1930,
    'Rowe Directs': 1969,
    'By Role': 1969,
    'By Birth': 1930,
    'Before Both': null,
    Either: null,
  };
  for (const [title, birthYear] of Object.entries(born))
    expect(await firstArtist(title), title).toMatchObject({ name, birthYear });
});
