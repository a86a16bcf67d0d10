import { GENRES, WorkType } from '@taste-archive/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readEntity } from '../../../server/src/admin/wikidata/entity';
import { genresFrom } from '../../../server/src/admin/wikidata/genres';
import { artistLine, workLine } from '../../../server/src/admin/wikidata/lines';
import { fewestSitelinks, popularityOf } from '../../../server/src/admin/wikidata/popularity';
import { entity, ranked, time } from '../../support/wikidata';

const lineOf = (claims, labels = 'Salt Road', artwork = false) =>
  workLine(readEntity(entity('Q1', labels, { P31: 'Q11424', ...claims })), {
    named: new Map(),
    artwork,
  });

test.each([
  ['the earliest of several', [time('+2001-05-01'), time('+1999-00-00', 9)], 1999],
  ['a preferred one', [time('+1999-01-01'), ranked('preferred', time('+2001-01-01'))], 2001],
  [
    'never a deprecated one',
    [ranked('deprecated', time('+1899-01-01')), time('+1999-01-01')],
    1999,
  ],
  ['before the year 1', [time('-0380-00-00', 9)], -380],
  ['a known one among unknown ones', ['somevalue', 'novalue', time('+1999-01-01')], 1999],
  ['not made up from a century', [time('+1300-00-00', 7)], undefined],
  ['left out when absurd', [time('+19999-01-01')], undefined],
])('the year is %s', (_, P577, year) => {
  expect(lineOf({ P577 }).year).toBe(year);
});

test.each([
  [{ en: 'Salt Road', mul: 'Via Salaria' }, 'Salt Road'],
  [{ mul: 'Via Salaria', ko: '소금길' }, 'Via Salaria'],
  [{ ko: '소금길' }, '소금길'],
  [{}, 'Estrada do Sal'],
])('with the labels %o the title is %s', (labels, title) => {
  expect(lineOf({ P1476: { text: 'Estrada do Sal', language: 'pt' } }, labels).title).toBe(title);
});

test('an item with no name, of no known class, or that would not load gives no line', () => {
  expect(lineOf({}, {})).toBeUndefined();
  expect(lineOf({ P31: 'Q5' })).toBeUndefined();
  expect(lineOf({}, 'x'.repeat(1500))).toBeUndefined();
});

test('empty maps may be absent or written as lists', () => {
  expect(readEntity({ id: 'Q1', labels: [], claims: [] })).toMatchObject({ labels: [], facts: {} });
});

test.each([
  [{ P31: 'Q482994', P436: 'ab-12' }, 'https://coverartarchive.org/release-group/ab-12/front-500'],
  [{ P31: 'Q571', P648: 'OL1W' }, 'https://covers.openlibrary.org/w/olid/OL1W-L.jpg?default=false'],
  [{ P31: 'Q571', P648: 'OL1M' }, 'https://covers.openlibrary.org/b/olid/OL1M-L.jpg?default=false'],
  [{ P31: 'Q11424', P436: 'ab-12', P18: 'Premiere.jpg' }, undefined],
])('the artwork of %o is linked only on request', (claims, url) => {
  expect(lineOf(claims).artwork).toBeUndefined();
  expect(lineOf(claims, 'Salt Road', true).artwork).toBe(url);
});

test('a portrait is linked only on request', () => {
  const artist = readEntity(entity('Q1', 'Ana Reis', { P18: 'Ana Reis #2.jpg' }));
  expect(artistLine(artist, { named: new Map(), artwork: false }).image).toBeUndefined();
  expect(artistLine(artist, { named: new Map(), artwork: true }).image).toBe(
    'https://commons.wikimedia.org/wiki/Special:FilePath/Ana%20Reis%20%232.jpg?width=500',
  );
});

test.each([
  ['film', ['romantic comedy film', 'comedy-drama'], ['romance', 'comedy', 'drama']],
  ['film', ['science fiction film', 'time-travel film'], ['science fiction']],
  ['film', ['folk horror'], ['horror']],
  ['film', ['Christmas film', 'neo-noir'], ['noir', 'christmas']],
  ['series', ['police procedural', 'soap opera'], ['crime', 'drama']],
  ['book', ["children's literature", 'Bildungsroman'], ['children', 'coming of age']],
  ['music', ['gothic rock', 'K-pop', 'contemporary R&B'], ['rock', 'k-pop', 'r&b']],
])('for a %s, %j are %j', (type, labels, genres) => {
  expect(genresFrom(type, labels)).toEqual(genres);
});

test('every genre of the vocabulary can be found in a longer label', () => {
  const found = (genre) => WorkType.options.flatMap((type) => genresFrom(type, [`Irish ${genre}`]));
  expect(GENRES.filter((genre) => !found(genre).includes(genre))).toEqual([]);
});

test('the works that are asked for are exactly those with the chosen popularity', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...WorkType.options),
      fc.nat(100),
      fc.nat(300),
      (type, popularity, sitelinks) => {
        const asked = sitelinks >= fewestSitelinks(type, popularity);
        expect(asked).toBe(popularityOf(type, sitelinks) >= popularity);
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});
