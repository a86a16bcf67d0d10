import { Readable } from 'node:stream';
import { GENRES } from '@taste-archive/contract';
import { groupBy, partition } from 'es-toolkit';
import { expect, test } from 'vitest';
import { readBundledCatalog } from '../../../server/src/privileged/catalog/bundled';
import { sameNameKey } from '../../../server/src/text/normalise';

const lines = (await Readable.from(readBundledCatalog()).toArray()).map(({ line }) => line);
const [artists, works] = partition(lines, ({ type }) => type === 'artist');

const idsWhere = (records, isFaulty) => records.filter(isFaulty).map(({ id }) => id);
const repeats = (records, keyOf) =>
  Object.entries(groupBy(records, keyOf)).flatMap(([key, same]) => (same.length > 1 ? key : []));
const makersOf = ({ credits = [] }) => credits.filter(({ role }) => role !== 'cast');

test.each([
  [1200, 'film'],
  [400, 'series'],
  [700, 'music'],
  [700, 'book'],
])('there are at least %i works of the type %s', (count, type) => {
  expect(works.filter((work) => work.type === type).length).toBeGreaterThanOrEqual(count);
});

test('every work has a year, genres, a maker, a popularity and a description', () => {
  const isWhole = (work) =>
    work.year && work.genres && makersOf(work).length && work.popularity && work.description;
  expect(idsWhere(works, (work) => !isWhole(work))).toEqual([]);
});

test('the genres in use are exactly the vocabulary', () => {
  expect(new Set(works.flatMap(({ genres }) => genres))).toEqual(new Set(GENRES));
});

test('every maker is one artist with a bio, born before the work', () => {
  const artistsByName = groupBy(artists, ({ name }) => name);
  const isKnown = ({ artist, artistId }, year) => {
    const named = (artistsByName[artist] ?? []).filter(({ id }) => !artistId || id === artistId);
    return named.length === 1 && named[0].bio && (named[0].birthYear ?? year) <= year;
  };
  expect(
    idsWhere(works, (work) => !makersOf(work).every((maker) => isKnown(maker, work.year))),
  ).toEqual([]);
});

test('no id, work, description or bio occurs twice', () => {
  expect(repeats(lines, ({ id }) => id)).toEqual([]);
  expect(repeats(works, ({ type, title, year }) => [type, sameNameKey(title), year])).toEqual([]);
  expect(repeats(lines, ({ description, bio }) => description ?? bio)).toEqual([]);
});
