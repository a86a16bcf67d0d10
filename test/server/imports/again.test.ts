import fc from 'fast-check';
import { expect, test } from 'vitest';
import { goodreads, imdb, letterboxd, rym, zip } from '../../support/export-files';
import { openWorld } from '../world';
import { importer, NO_RECORDS, titlesOf } from './importer';

const world = await openWorld();
const { films, ratings, diary, reviews, list } = letterboxd;

const tide = { Name: 'Tide', Rating: 4, Date: '2019-05-02', 'Watched Date': '2019-05-01' };
const fog = { Name: 'Fog', Date: '2019-06-01', 'Watched Date': '2019-06-01' };
const older = await zip({
  'diary.csv': diary(tide, fog),
  'watchlist.csv': films(
    { Name: 'Reef', Date: '2019-01-01' },
    { Name: 'Salt', Date: '2019-01-01' },
  ),
  'lists/sea.csv': list({ Name: 'Sea', URL: 'https://example.org/sea' }, [
    { Name: 'Tide' },
    { Name: 'Fog' },
  ]),
});
const newer = await zip({
  'diary.csv': diary(
    tide,
    fog,
    { Name: 'Fog', 'Watched Date': '2022-01-01' },
    { Name: 'Reef', 'Watched Date': '2022-02-02', Rating: 5 },
    { Name: 'Salt', 'Watched Date': '2022-03-03' },
  ),
  'reviews.csv': reviews({ ...tide, Review: 'Written since' }),
  'lists/sea.csv': list({ Name: 'Sea', URL: 'https://example.org/1' }, [
    { Name: 'Reef' },
    { Name: 'Tide' },
    { Name: 'Fog' },
  ]),
});
const everything = (member) => Promise.all([member.posts(), member.archive(), member.lists()]);

test('the same file twice adds nothing, even when both were previewed first', async () => {
  const member = await importer(world);
  const [first, second] = [await member.preview(newer), await member.preview(newer)];
  await member.apply(first);
  const before = await everything(member);
  const summary = { records: NO_RECORDS, rows: { total: 9, used: 0, alreadyHere: 9 } };
  expect(await member.apply(second, 'public')).toMatchObject({ summary });
  expect(await member.preview(newer)).toMatchObject({ summary });
  expect(await everything(member)).toEqual(before);
});

test('an older export after a newer one undoes nothing, and nothing goes back to Later', async () => {
  const member = await importer(world);
  await member.bring(newer);
  const before = await everything(member);
  await member.bring(older);
  expect(await everything(member)).toEqual(before);
});

test('a book with only an undated review does not go back to Later either', async () => {
  const member = await importer(world);
  await member.bring(goodreads({ Title: 'Elm', 'My Review': 'Fine' }));
  await member.bring(goodreads({ Title: 'Elm', 'Exclusive Shelf': 'to-read' }));
  expect(await member.shelf()).toEqual([]);
});

test('a newer export adds only what is new, and its Undo takes only that away', async () => {
  const member = await importer(world);
  await member.bring(older);
  const before = await everything(member);

  const done = await member.bring(newer);
  expect(done.summary.records).toEqual({ ...NO_RECORDS, posts: 1 });
  expect(await member.posts()).toMatchObject([{ rating: 5 }, { rating: 4, body: 'Written since' }]);
  expect(await member.shelf()).toContain('Fog: seen 2019-06-01 2022-01-01');
  expect((await member.lists()).map(({ items }) => titlesOf(items))).toEqual([
    ['Tide', 'Fog', 'Reef'],
  ]);

  await member.undo(done);
  expect(await everything(member)).toEqual(before);
});

test('undoing the older import keeps what the newer one added', async () => {
  const member = await importer(world);
  const [first, second] = [await member.bring(older), await member.bring(newer)];
  await member.undo(first);
  expect(await member.posts()).toMatchObject([{ rating: 5 }, { body: 'Written since' }]);
  expect(await member.shelf()).toEqual(['Fog: seen 2022-01-01', 'Salt: seen 2022-03-03']);
  expect(await member.lists()).toMatchObject([
    { itemCount: 1, items: [{ work: { title: 'Reef' } }] },
  ]);

  await member.undo(second);
  expect(await everything(member)).toEqual([[], [], []]);
});

test('a private import adds nothing to the public records of an earlier one', async () => {
  const [member, stranger] = [await importer(world), await world.member()];
  await member.bring(older, 'public');
  const shown = () =>
    Promise.all([member.posts(stranger), member.archive(stranger), member.lists(stranger)]);
  const before = await shown();

  await member.bring(newer);
  expect(await shown()).toEqual(before);
  expect(await member.posts()).toContainEqual(
    expect.objectContaining({ body: 'Written since', rating: null }),
  );
  expect(await member.lists()).toMatchObject([
    { title: 'Sea' },
    { title: 'Sea (part 2)', itemCount: 1 },
  ]);
  expect((await member.preview(newer)).summary.rows.used).toBe(0);
});

test('what the member has edited or deleted does not come again', async () => {
  const member = await importer(world);
  await member.bring(newer);
  const [[reef, post], [entry], [sea]] = await everything(member);
  await member.call('DELETE /posts/:id', { params: { id: reef.id } });
  await member.edit(post, { rating: 1, body: null, consumedOn: '2001-01-01' });
  await member.call('DELETE /archive/works/:id', { params: { id: entry.work.id } });
  await member.call('PATCH /lists/:id', { params: { id: sea.id }, body: { title: 'Renamed' } });
  await member.call('DELETE /lists/:id/items/:workId', {
    params: { id: sea.id, workId: reef.work.id },
  });
  const before = await everything(member);
  await member.bring(newer);
  expect(await everything(member)).toEqual(before);

  await member.call('DELETE /lists/:id', { params: { id: sea.id } });
  expect((await member.bring(newer)).summary.records).toEqual(NO_RECORDS);
});

test("Letterboxd's files one after another still make one post of a viewing", async () => {
  const files = [ratings(tide), diary(tide), reviews({ ...tide, Review: 'Fine' })];
  for (const order of [files, files.toReversed()]) {
    const member = await importer(world);
    for (const file of order) await member.bring(file);
    await member.bring(films(tide), 'private', 'watched.csv');
    expect(await member.posts()).toMatchObject([
      { rating: 4, body: 'Fine', consumedOn: '2019-05-01' },
    ]);
    expect(await member.archive()).toEqual([]);
  }
});

test('a film that Letterboxd has renamed is known by its diary entry', async () => {
  const member = await importer(world);
  const log = (...names) =>
    diary(...names.map((Name, day) => ({ Name, Rating: 3, 'Watched Date': `2020-01-1${day}` })));
  await member.bring(log('A', 'B', 'C', 'D', 'The Bit Part'));
  expect((await member.preview(log('A', 'B', 'C', 'D', 'Extra'))).summary.records).toEqual(
    NO_RECORDS,
  );
  // The same days in a diary that is otherwise different prove nothing.
  expect((await member.preview(log('A', 'W', 'X', 'Y', 'Z'))).summary.records.posts).toBe(4);
});

test('a changed rating is a new post only if the file dates it later', async () => {
  const member = await importer(world);
  const rate = (rating, day) =>
    imdb.ratings({ Title: 'Moor', 'Your Rating': rating, 'Date Rated': day });
  for (const file of [rate(6, '2020-01-01'), rate(8, '2022-01-01'), rate(2, '2018-01-01')])
    await member.bring(file);
  for (const Rating of [10, 4])
    await member.bring(rym({ 'Last Name': 'Tern', Title: 'Shore', Rating }));
  expect((await member.posts()).map(({ rating }) => rating)).toEqual([5, 4, 3]);
});

test('a rating given since never lands on a private note', async () => {
  const member = await importer(world);
  const book = { Title: 'Birch', 'Private Notes': 'Lent out' };
  await member.bring(goodreads(book), 'public');
  await member.bring(goodreads({ ...book, 'My Rating': 3 }), 'public');
  expect(
    (await member.posts()).map(({ rating, visibility }) => `${rating} ${visibility}`).sort(),
  ).toEqual(['3 public', 'null private']);
});

test('any files, in any order, add what their previews say, once, and can all be undone', async () => {
  const Name = fc.constantFrom('Tide', 'TIDE', 'Fog');
  const some = (fields) => fc.array(fc.record({ Name, ...fields }), { maxLength: 3 });
  const Rating = fc.constantFrom('', 2, 4);
  const file = fc
    .tuple(
      some({
        Rating,
        Review: fc.constantFrom('', 'Yes', 'No'),
        'Watched Date': fc.constantFrom('', '2020-01-01', '2021-01-01'),
      }),
      some({ Rating }),
      some({}),
      some({}),
    )
    .map(([reviewed, rated, wanted, listed]) => ({
      'reviews.csv': reviews(...reviewed),
      'ratings.csv': ratings(...rated),
      'watchlist.csv': films(...wanted),
      'lists/sea.csv': list({ Name: 'Sea' }, listed),
    }));

  await fc.assert(
    fc.asyncProperty(
      fc.tuple(file, file, file),
      fc.shuffledSubarray([0, 1, 2], { minLength: 3 }),
      async (files, undoOrder) => {
        const member = await importer(world);
        const imports = [];
        for (const tables of files) {
          const preview = await member.preview(zip(tables));
          expect((await member.apply(preview)).summary).toEqual(preview.summary);
          imports.push(preview);
        }
        const added = (kind) =>
          imports.reduce((sum, { summary }) => sum + summary.records[kind], 0);
        expect((await everything(member)).map(({ length }) => length)).toEqual(
          Object.keys(NO_RECORDS).map(added),
        );
        for (const tables of files)
          expect((await member.preview(zip(tables))).summary.records).toEqual(NO_RECORDS);

        for (const index of undoOrder) await member.undo(imports[index]);
        expect(await everything(member)).toEqual([[], [], []]);
      },
    ),
    { seed: 6, numRuns: 4 },
  );
});
