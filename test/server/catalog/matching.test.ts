import { expect, test } from 'vitest';
import { sql } from '../../../server/src/db/sql';
import { openWorld } from '../world';

const world = await openWorld();

const by = (...names) => ({ credits: names.map((artist) => ({ role: 'director', artist })) });
const starring = (artist) => ({ credits: [{ role: 'cast', artist }] });
const ids = (externalIds) => ({ externalIds });
const book = (title, year = 2000, artist = 'Ines Marlow') => ({
  type: 'book',
  title,
  year,
  credits: [{ role: 'author', artist }],
});
const artist = (fields) => ({ type: 'artist', ...fields });

// Each case is a line and the stored records it meets. The title is the case's name and the year
// 2000, unless they are given.

const SAME_AS_FIRST = {
  'a shared external id, whatever else differs': [
    { title: 'Renamed', year: 1950, ...ids({ isbn: ['1', '0-2'] }), ...by('Ana Reis') },
    { ...ids({ isbn: '02' }), ...by('Rui Sá') },
    { title: 'Renamed', year: 1950 },
  ],
  'another case, accents and punctuation': [{ title: 'lete a l’ile!' }, { title: "L'Été à l'Île" }],
  'a year within one': [{}, { year: 2001 }],
  'a year before the common era': [{ year: -700 }, { year: -701 }, { year: 700 }],
  'no year on either': [{ year: null }, { year: null }],
  'the exact year among several': [{}, {}, { year: 1999 }, { year: 2001 }],
  'external ids of different schemes': [ids({ imdb: 'tt1' }), ids({ wikidata: 'Q1' })],
  'creators on one side only': [by('Ana Reis'), {}],
  'one creator in common': [by('Ana Reis', 'Rui Sá'), by('RUI SA', 'Eva Luz'), by('Eva Luz')],
  'a different cast': [starring('Ana Reis'), starring('Rui Sá')],
  'a middle initial': [by('Ana M. Reis'), by('Ana Reis')],
  'the family name first': [by('Mori Aki'), by('Aki Mori')],
  'a joint credit': [by('Ana & Rui Reis'), by('Ana Reis', 'Rui Reis')],
  'a missing year, with a creator in common': [by('Ana Reis'), { year: null, ...by('Ana Reis') }],
  'the original title': [{ title: '겨울 바다' }, { originalTitle: '겨울바다' }],
  "one of the line's other titles": [
    { altTitles: ['Harbour Lights'] },
    { title: 'Harbour Lights' },
  ],
  'two translations of one original title': [
    { title: 'The Outsider', originalTitle: 'Fora', ...by('Ana Reis') },
    { title: 'The Stranger', originalTitle: 'Fora', ...by('Ana Reis') },
  ],
  'the main title before another title': [
    { title: 'Tide' },
    { title: 'Tide', year: 2001 },
    { altTitles: ['Tide'] },
  ],
  "a book's subtitle": [book('Salt: A Life at Sea'), book('Salt')],
  "a book's series": [book('Ember'), book('Ember (The Kiln, #2)', 2001)],
  'a first volume': [book('Kite, Vol. 01: Lift'), book('Kite')],
  "an artist's name": [artist({ birthYear: 1950 }), artist({})],
  "an artist's birth year among namesakes": [
    artist({ birthYear: 1930 }),
    artist({ birthYear: 1930 }),
    artist({ birthYear: 1969 }),
  ],
  "an artist's other name": [artist({ name: '한보라' }), artist({ altNames: ['한보라'] })],
};

const NEW = {
  'an author’s later book of the same title': [book('Poems', 1975), book('Poems', 1950)],
  'another type': [{}, { type: 'series' }],
  'a film two years on, even by the same director': [
    by('Ana Reis'),
    { year: 2002, ...by('Ana Reis') },
  ],
  'a missing year alone': [{}, { year: null }],
  'a longer title': [{ title: 'Aliens' }, { title: 'Alien' }],
  'other symbols': [{ title: '÷' }, { title: '×' }],
  'external ids that disagree': [ids({ imdb: 'tt2' }), ids({ imdb: 'tt3' })],
  'no creator in common': [by('Ana Reis'), by('Rui Reis')],
  "the creator's son": [by('Rui Reis Jr.'), by('Rui Reis')],
  'a tie between neighbouring years': [{}, { year: 1999 }, { year: 2001 }],
  'a tie in the exact year': [{}, by('Ana Reis'), by('Rui Sá'), { year: 2001 }],
  'a title that is secondary to both': [
    { title: 'Duel 1', altTitles: ['Duel'], ...by('Ana Reis') },
    { title: 'Duel 2', altTitles: ['Duel'], ...by('Ana Reis') },
  ],
  "a film's subtitle": [
    { title: 'Rift: Return', ...by('Ana Reis') },
    { title: 'Rift', ...by('Ana Reis') },
  ],
  "a book's sequel": [book('Moth: The Long Night', 2001), book('Moth')],
  'two subtitles': [book('Reed: The Spring'), book('Reed: The Autumn')],
  'a part of a book': [book('Storm: Steel and Rain'), book('Storm')],
  "a boxed set that lists a book's title": [
    { ...book('Fern Boxed Set'), altTitles: ['Fern'] },
    book('Fern'),
  ],
  'a later volume': [book('Wren, Vol. 2'), book('Wren')],
  "another author's book": [book('Clay: A History'), book('Clay', 2000, 'Tom Hale')],
  'a namesake born in another year': [artist({ birthYear: 1802 }), artist({ birthYear: 1824 })],
};

const cases = Object.entries({ ...SAME_AS_FIRST, ...NEW }).map(([name, records]) =>
  records.map((fields, n) => ({
    id: `${name} ${n}`,
    type: 'film',
    title: name,
    name,
    year: 2000,
    ...fields,
  })),
);
await world.load(cases.flatMap(([, ...stored]) => stored));
await world.load(cases.map(([line]) => line));

async function linesOfSameRecord(lineId) {
  const rows = await world.db.all(sql`
    WITH known (line_id, id) AS (TABLE work_line_ids UNION ALL TABLE artist_line_ids)
    SELECT other.line_id FROM known JOIN known other USING (id)
    WHERE known.line_id = ${lineId} ORDER BY 1`);
  return rows.map((row) => row.line_id);
}

test.each(Object.keys(SAME_AS_FIRST))('matches with %s', async (name) => {
  expect(await linesOfSameRecord(`${name} 0`)).toEqual([`${name} 0`, `${name} 1`]);
});

test.each(Object.keys(NEW))('does not match with %s', async (name) => {
  expect(await linesOfSameRecord(`${name} 0`)).toEqual([`${name} 0`]);
});

test('the same id comes before a shared external id', async () => {
  const film = (id, imdb) => ({ type: 'film', id, title: imdb, ...ids({ imdb }) });
  await world.load([film('a', 'tt10'), film('b', 'tt11')]);
  expect((await world.load([film('a', 'tt11')])).works).toMatchObject({ added: 0, updated: 1 });
  expect(await linesOfSameRecord('a')).toEqual(['a']);
});

test('two lines of one file are never the same work, and the nearer one gets the stored work', async () => {
  const film = (id, year) => ({ type: 'film', id, title: 'Twins', year, ...ids({ imdb: 'tt20' }) });
  await world.load([film('stored', 2000)]);
  await world.load([film('far', 2001), film('near', 2000)]);
  expect(await linesOfSameRecord('stored')).toEqual(['near', 'stored']);
});

test("a creator's other name counts, even from a later line of the same file", async () => {
  const series = { type: 'series', year: 2000 };
  await world.load([
    { ...series, id: 'en', title: 'First Snow', originalTitle: '첫눈', ...by('Seo Mina') },
  ]);
  await world.load([
    { ...series, id: 'ko', title: '첫눈', ...by('서미나') },
    artist({ name: 'Seo Mina', altNames: ['서미나'] }),
  ]);
  expect(await linesOfSameRecord('ko')).toEqual(['en', 'ko']);
});

test('matches a bundled book by its date of writing', async () => {
  await world.load([{ id: 'printed', ...book('Ferryman', 1623) }], 'bundled');
  await world.load([{ id: 'written', ...book('The Ferryman', 1600) }]);
  expect(await linesOfSameRecord('written')).toEqual(['printed', 'written']);
});
