import { readFileSync } from 'node:fs';
import { ApiError, LIMITS } from '@taste-archive/contract';
import { parse } from 'csv-parse/sync';
import { stringify } from 'csv-stringify/sync';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readHistory } from '../../../server/src/features/imports/readers/read-history';
import { goodreads, imdb, letterboxd, rym, storygraph, zip } from '../../support/export-files';

async function read(content) {
  const history = await readHistory(
    { name: 'a.csv', bytes: Buffer.from(await content) },
    new Date('2025-01-01'),
  );
  return { ...history, titles: [...history.titles()] };
}
const ownExport = readFileSync(new URL('export-v1.json', import.meta.url), 'utf8');
const words = 'One; two, "three"\nand\tfour';
const samples = [
  letterboxd.reviews({ Name: 'Été, 85', Rating: 3.5, Review: words, 'Watched Date': '2024-03-01' }),
  goodreads({
    'Book Id': 1,
    Title: 'Été',
    'My Rating': 4,
    'My Review': words,
    Bookshelves: 'a, b',
  }),
  storygraph({ Title: 'Été', 'Star Rating': 3.75, Review: words, 'Dates Read': '2023/03/31' }),
  imdb.watchlist({ Const: 'tt0000001', Title: 'Été', Directors: 'Ana Reis, Rui Melo' }),
  rym({ 'RYM Album': 1, 'Last Name': 'Кино', Title: 'Été' }),
];

test('a file reads the same with columns added or moved, and however a spreadsheet saves it', async () => {
  const saving = fc.record({
    delimiter: fc.constantFrom(',', ';', '\t'),
    record_delimiter: fc.constantFrom('\n', '\r\n', '\r'),
    quoted: fc.boolean(),
    bom: fc.boolean(),
  });
  const edits = fc.subarray([
    ([header, ...rows]) => [header.map((name) => `${name.toUpperCase()} `), ...rows],
    (rows) => rows.map((row) => ['New', ...row.toReversed()]),
    (rows) => rows.map((row) => [...row.map((cell) => cell.normalize('NFD')), '']),
    (rows) => rows.map((row) => row.map((cell) => cell.replace(/^(\d)\.(\d+)$/, '$1,$2'))),
    (rows) => [['My export'], [], ...rows, rows[0].map(() => '')],
  ]);
  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...samples), edits, saving, async (file, edits, options) => {
      const rows = edits.reduce((edited, edit) => edit(edited), parse(file));
      expect(await read(stringify(rows, { ...options, quoted_match: '\n' }))).toEqual(
        await read(file),
      );
    }),
    { seed: 6 },
  );
});

test('numbers that a spreadsheet formatted neither join nor lose rows', async () => {
  const album = { 'RYM Album': '1.27E+07', Release_Date: '1,977' };
  expect(
    (await read(rym({ ...album, Title: 'One' }, { ...album, Title: 'Two' }))).titles,
  ).toMatchObject([{ title: { title: 'One', year: 1977 } }, { title: { title: 'Two' } }]);
});

test('the sections of our own export can come in any order', async () => {
  const reversed = Object.fromEntries(Object.entries(JSON.parse(ownExport)).reverse());
  const { lists, rowCount } = await read(ownExport);
  expect(await read(JSON.stringify(reversed))).toMatchObject({ lists, rowCount, skipped: [] });
});

test.each([
  ['<blockquote>Said</blockquote>Yes', '> Said\n\nYes'],
  ['<div><p>One</p><p>Two</p></div>', 'One\n\nTwo'],
  ['<h2>Title</h2>It&#39;s <i>so <sigh> 1 < 2\n\nOh', "Title\n\nIt's so <sigh> 1 < 2\n\nOh"],
  ['R&D  <a joke>', 'R&D  <a joke>'],
])('the review %j is plain text', async (Review, body) => {
  const { titles } = await read(letterboxd.reviews({ Name: 'Tide', Review }));
  expect(titles[0].facts.verdicts).toMatchObject([{ body }]);
});

test('a column that is not needed can be dropped', async () => {
  const { titles } = await read('Const,Your Rating,Title,Title Type\ntt0000001,7,Moor,movie\n');
  expect(titles).toMatchObject([{ facts: { verdicts: [{ rating: 3.5 }] } }]);
});

test.each([
  ['an empty file', '', 'empty'],
  ['an unknown header', 'a,b\n1,2\n', 'Its header is not'],
  ['a needed column', 'Const,Title\ntt1,Moor\n', 'lacks the column “Title Type”'],
  [
    'rewritten dates',
    goodreads({ Title: 'A', 'Date Read': '01/02/2024' }),
    'line 2 of a.csv has “01/02/2024”',
  ],
  ['another encoding', Buffer.from(samples[1], 'latin1'), 'CSV UTF-8'],
  ['a workbook', zip({ 'xl/workbook.xml': '<a/>' }), 'CSV UTF-8'],
  ['an open quote', `${samples[3]}1,"cut`, 'Line 3 of a.csv is cut off'],
  ['a renamed watchlist', letterboxd.films({ Name: 'Tide' }), 'its own name'],
  ['two services', zip({ 'a.csv': samples[0], 'b.csv': samples[1] }), 'several services'],
  [
    'half a ZIP file',
    zip({ 'a.csv': samples[0] }).then((bytes) => bytes.subarray(0, 90)),
    'damaged',
  ],
  ['half our own export', ownExport.slice(0, 900), 'damaged'],
  ['a later version', '{"version":2}', 'only version 1'],
])('a refusal names its cause: %s', async (_, file, cause) => {
  await expect(read(file)).rejects.toMatchObject({
    fields: { file: expect.stringContaining(cause) },
  });
});

test.each([
  [{ Rating: 11 }, 'Rating is “11”'],
  [{ Rating: '#N/A' }, 'not a rating'],
  [{ 'Watched Date': '2023-02-30' }, 'not a date'],
  [{ 'Watched Date': '2025-02-01' }, 'in the future'],
  [{ Name: '\u200b' }, 'no title'],
  [{ Review: 'x'.repeat(LIMITS.storedText + 1) }, 'longer than 100,000'],
  [{ Review: '<b>'.repeat(9000) }, 'too much markup'],
])('a bad row is reported, and the others are read (%#)', async (cells, reason) => {
  expect(await read(letterboxd.reviews({ Name: 'Bad', ...cells }, { Name: 'Good' }))).toMatchObject(
    {
      rowCount: 2,
      titles: [{ title: { title: 'Good' } }],
      skipped: [{ line: 2, reason: expect.stringContaining(reason) }],
    },
  );
});

test('a folder that was zipped again on a Mac reads the same', async () => {
  const rezipped = zip({
    'me/reviews.csv': samples[0],
    '__MACOSX/me/._reviews.csv': Buffer.of(255),
  });
  expect(await read(rezipped)).toEqual(await read(samples[0]));
});

test('too many rows or unpacked bytes are refused, even when the ZIP file understates them', async () => {
  const stating = async (size) => {
    const bytes = await zip({ 'reviews.csv': samples[0] });
    bytes.writeUInt32LE(size, bytes.indexOf('PK\x01\x02') + 24);
    return bytes;
  };
  await expect(read(stating(LIMITS.importUnpackedBytes + 1))).rejects.toMatchObject({
    code: 'too_large',
  });
  await expect(read(stating(10))).rejects.toThrow('damaged');
  await expect(read('\n'.repeat(LIMITS.importRows + 1))).rejects.toThrow('250,000 rows');
});

test('a damaged file is read or refused, and never breaks the reader', async () => {
  const files = [...samples, ownExport, await zip({ 'reviews.csv': samples[0] })];
  const changes = fc.array(fc.tuple(fc.nat(), fc.constantFrom(...Buffer.from('\0\n",[{0-\\é'))), {
    maxLength: 4,
  });
  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...files), changes, async (file, changes) => {
      const bytes = Buffer.from(file);
      for (const [at, byte] of changes) bytes[at % bytes.length] = byte;
      await read(bytes).then(
        (history) => expect(JSON.stringify(history)).not.toMatch(/\\u0000|\\ud/),
        (error) => expect(error).toBeInstanceOf(ApiError),
      );
    }),
    { seed: 6, numRuns: 300 },
  );
});
