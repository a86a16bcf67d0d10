import { LIMITS } from '@taste-archive/contract';
import { expect, test } from 'vitest';
import { goodreads, imdb, letterboxd, rym, storygraph, zip } from '../../support/export-files';
import { openWorld } from '../world';
import { importer, titlesOf } from './importer';

const world = await openWorld();
const { films, ratings, diary, reviews, list } = letterboxd;

test('Letterboxd: one viewing in four files is one post, and rewatches stay apart', async () => {
  const member = await importer(world);
  const first = {
    Name: 'Tide',
    'Letterboxd URI': 'e1',
    Date: '2023-01-02',
    Rating: 3,
    'Watched Date': '2023-01-01',
  };
  const unrated = { Name: 'Tide', 'Letterboxd URI': 'e2', 'Watched Date': '2023-06-01' };
  const last = { Name: 'Tide', 'Letterboxd URI': 'e3', Rating: 4.5, 'Watched Date': '2024-03-01' };
  const preview = await member.preview(
    zip({
      'profile.csv': 'Date Joined,Username,Email Address\n2019-01-01,owl,owl@example.test\n',
      'watched.csv': films({ Name: 'Tide' }, { Name: 'Fog' }, { Name: 'Salt' }, { Name: 'Kelp' }),
      'ratings.csv': ratings(
        { Name: 'Tide', Rating: 4.5 },
        { Name: 'Kelp', Rating: 2, Date: '2022-02-03' },
      ),
      'diary.csv': diary(first, unrated, last, {
        Name: 'Kelp',
        Date: '2022-02-02',
        'Watched Date': '2022-02-01',
      }),
      'reviews.csv': reviews({
        ...last,
        Review: '<i>Slow</i> &amp; sure <3\nSee <a href="https://example.org">this</a>',
      }),
      'watchlist.csv': films({ Name: 'Reef' }, { Name: 'Fog' }),
      'likes/films.csv': films({ Name: 'Salt' }),
      'deleted/diary.csv': diary({ Name: 'Regret', Rating: 1 }),
      'lists/sea.csv': list({ Name: 'Sea', Description: 'Wet.\n\nCold.' }, [
        { Name: 'Salt', Description: '<b>First</b>' },
        { Name: 'Tide' },
      ]),
    }),
  );
  const summary = {
    records: { posts: 3, archiveEntries: 4, lists: 1 },
    works: { matched: 0, added: 5, unsure: 0 },
    rows: { total: 18, used: 16, alreadyHere: 0, skipped: 2 },
  };
  expect(preview).toMatchObject({ state: 'ready', service: 'letterboxd', summary });
  expect([await member.posts(), await member.archive(), await member.lists()]).toEqual([
    [],
    [],
    [],
  ]);
  expect(await member.skipped(preview)).toEqual([
    { file: 'profile.csv', line: 2, title: '', reason: 'Your profile is not imported' },
    { file: 'deleted/diary.csv', line: 2, title: 'Regret', reason: 'You deleted it on Letterboxd' },
  ]);

  expect(await member.apply(preview)).toMatchObject({ state: 'done', progress: 1, summary });
  expect(await member.posts()).toMatchObject([
    {
      rating: 4.5,
      consumedOn: '2024-03-01',
      createdAt: '2024-03-05T12:00:00.000Z',
      body: 'Slow & sure <3\nSee this (https://example.org)',
    },
    { rating: 3, consumedOn: '2023-01-01', body: null },
    { rating: 2, consumedOn: '2022-02-01', work: { title: 'Kelp', source: 'member' } },
  ]);
  expect(await member.shelf()).toEqual([
    'Fog: seen',
    'Reef: later',
    'Salt: liked',
    'Tide: seen 2023-06-01',
  ]);
  expect(await member.lists()).toMatchObject([
    {
      title: 'Sea',
      criterion: 'Wet.\n\nCold.',
      items: [
        { work: { title: 'Salt' }, note: 'First' },
        { work: { title: 'Tide' }, note: null },
      ],
    },
  ]);
});

test.each([
  ['watched (1).csv', 'seen'],
  ['WATCHLIST.CSV', 'later'],
  ['films.csv', 'liked'],
])('Letterboxd: %s by itself', async (name, kind) => {
  const member = await importer(world);
  await member.bring(films({ Name: 'Tide' }), 'private', name);
  expect(await member.shelf()).toEqual([`Tide: ${kind}`]);
});

test('Goodreads: verdicts, shelves and notes', async () => {
  const member = await importer(world);
  await member.bring(
    goodreads(
      {
        Title: 'Ash (Embers, #2)',
        'My Rating': 4,
        'My Review': 'Good.<br/><spoiler>He lives.</spoiler>',
        'Date Read': '2022/04/05',
        'Exclusive Shelf': 'currently-reading',
        Bookshelves: 'fav, currently-reading',
      },
      {
        Title: 'Birch',
        'Date Read': '2021/02/03',
        'Private Notes': 'Lent out',
        'Original Publication Year': -441,
      },
      { Title: 'Cedar', 'My Review': 'All a dream', Spoiler: 'true', 'Date Added': '2019/01/01' },
      { Title: 'Elm', 'Exclusive Shelf': 'to-read' },
      { Title: 'Fir', 'Exclusive Shelf': 'dropped', Bookshelves: 'dropped' },
    ),
    'public',
  );
  expect(await member.posts()).toMatchObject([
    {
      work: { title: 'Ash', creator: 'Ana Reis' },
      rating: 4,
      body: 'Good.\nHe lives.',
      spoiler: true,
      visibility: 'public',
    },
    {
      work: { title: 'Birch', releaseYear: -441 },
      rating: null,
      body: 'Lent out',
      visibility: 'private',
    },
    { body: 'All a dream', spoiler: true, consumedOn: null },
  ]);
  expect(await member.shelf()).toEqual(['Ash: later', 'Birch: seen 2021-02-03', 'Elm: later']);
  expect((await member.lists()).map(({ title, items }) => [title, ...titlesOf(items)])).toEqual([
    ['dropped', 'Fir'],
    ['fav', 'Ash'],
  ]);
});

test('The StoryGraph: a quarter star rounds up, and each reading keeps its last day', async () => {
  const member = await importer(world);
  const done = await member.bring(
    storygraph(
      { Title: 'Gorse', 'Star Rating': 3.75, 'Dates Read': '2021/01/01-2021/02/02, 2023/03/31' },
      { Title: 'Hazel', 'Star Rating': 0.25, 'Dates Read': '2019' },
      { Title: 'Ivy', 'Read Status': 'paused' },
      { Title: 'Only owned', 'Read Status': '' },
    ),
  );
  expect(await member.posts()).toMatchObject([
    { rating: 4, consumedOn: '2023-03-31' },
    { rating: 0.5, consumedOn: null },
  ]);
  expect(await member.shelf()).toEqual(['Gorse: seen 2021-02-02', 'Ivy: later']);
  expect(await member.skipped(done)).toMatchObject([{ line: 5, title: 'Only owned' }]);
});

test('IMDb: 7 of 10 is 3.5, and an episode rates neither a film nor its series', async () => {
  const member = await importer(world);
  await world.work({ type: 'series', title: 'Harbour' });
  const done = await member.bring(
    imdb.ratings(
      { Const: 'tt0000001', Title: 'Dunes', 'Title Type': 'Mini serie TV' },
      ...['tvEpisode', 'Episodio TV', 'Épisode télévisé'].map((type) => ({
        Title: 'Harbour: Pilot',
        'Title Type': type,
      })),
    ),
  );
  expect(await member.posts()).toMatchObject([
    {
      work: { type: 'series', title: 'Dunes' },
      rating: 3.5,
      consumedOn: null,
      createdAt: '2021-05-06T12:00:00.000Z',
    },
  ]);
  expect(await member.skipped(done)).toMatchObject(
    Array(3).fill({ reason: expect.stringContaining('one episode') }),
  );
});

test('IMDb: a watchlist row can be rated, and a file from 2017 still reads', async () => {
  const member = await importer(world);
  await member.bring(imdb.watchlist({ Title: 'Moor', 'Your Rating': 8 }, { Title: 'Heath' }));
  await member.bring(
    '"position","const","created","Title","Title type","You rated","Year"\n"1","tt0000002","Sun Mar  1 10:00:00 2015","Fen","Feature Film","6","2015"\n',
  );
  expect(await member.shelf()).toEqual(['Heath: later', 'Moor: later']);
  expect(await member.posts()).toMatchObject([
    { rating: 4 },
    { rating: 3, createdAt: '2015-03-01T10:00:00.000Z' },
  ]);
});

test('Rate Your Music: entities, stray spaces, and 0 for unrated', async () => {
  const member = await importer(world);
  await member.bring(
    `${rym()}"1","The","Gulls","","","&#34;Wings&#34; &amp; Tails","1977","9","n",  ""\n"2","","Tern","","","Shore","","0","w",  ""\n`,
    'private',
    'export.txt',
  );
  expect(await member.posts()).toMatchObject([
    {
      work: { type: 'music', title: '"Wings" & Tails', creator: 'The Gulls' },
      rating: 4.5,
      body: null,
    },
  ]);
  expect(await member.shelf()).toEqual(['Shore: later']);
});

test('the longest names that a file may hold can be stored and indexed', async () => {
  const member = await importer(world);
  const hangul = (length) =>
    Array.from({ length }, (_, at) =>
      String.fromCharCode(0xac00 + ((at * at * 7919) % 11172)),
    ).join('');
  const [Name, listName] = [hangul(LIMITS.importedName), hangul(LIMITS.storedText)];
  await member.bring(
    list({ Name: listName, Description: listName.replace(/(...)./g, '$1 ') }, [{ Name }]),
  );
  await member.bring(goodreads({ Title: Name, Author: Name, 'My Rating': 1 }));
  expect(await member.lists()).toMatchObject([
    { title: listName, items: [{ work: { title: Name } }] },
  ]);
  expect(await member.posts()).toMatchObject([{ work: { creator: Name } }]);
});

test('long text is kept whole and can be edited, and a long list becomes parts that export in order', async () => {
  const member = await importer(world);
  const long = 'word '.repeat(3000).trim();
  const names = Array.from({ length: 502 }, (_, index) => `Reel ${index}`);
  const done = await member.bring(
    zip({
      'reviews.csv': reviews({ Name: 'Tide', Review: long }),
      'lists/all.csv': list(
        { Name: 'All', Description: long },
        names.map((Name) => ({ Name })),
      ),
    }),
  );
  const [post] = await member.posts();
  expect((await member.edit(post, { body: `${post.body}!` })).body).toBe(`${long}!`);

  const parts = await member.lists();
  expect(done.summary.records.lists).toBe(2);
  expect(parts).toMatchObject([
    { title: 'All (part 1)', itemCount: 500, criterion: long },
    { title: 'All (part 2)', itemCount: 2 },
  ]);
  expect(parts.flatMap(({ items }) => titlesOf(items))).toEqual(names);

  const { listItems } = await member.exported();
  const itemsOf = ({ id }) => listItems.filter(({ listId }) => listId === id);
  expect(titlesOf(parts.flatMap(itemsOf))).toEqual(names);
});
