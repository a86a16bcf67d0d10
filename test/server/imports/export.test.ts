import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { hasVerdict, isBlank } from '@taste-archive/contract';
import { parse } from 'csv-parse/sync';
import { omit, sortBy } from 'es-toolkit';
import fc from 'fast-check';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { fileForm } from '../../support/client';
import { letterboxd, unzip } from '../../support/export-files';
import { openWorld } from '../world';
import { importer, NO_RECORDS } from './importer';

const world = await openWorld();
const download = (member) => member.call('GET /me/export');
const rowsOf = (file) => parse(file, { columns: true });

test('importing an export into an empty account gives the same posts, lists and archive', async () => {
  const adder = await world.member();
  const works = [
    ...(await world.works(2, { title: 'Twin' })),
    ...(await world.worksFrom([{ type: 'book' }, { type: 'music' }])),
    await adder.call('POST /works', { body: { type: 'series', title: '=Home "made"', year: -5 } }),
  ];
  const artists = [
    await world.artist({ name: 'Namesake' }),
    await world.artist({ name: 'Namesake' }),
  ];

  const text = fc
    .string({
      unit: fc.constantFrom(...'a ",\\\n\r\t=', '<b>', '&amp;', 'e\u0301', '👩‍🎨', '\u2028'),
    })
    .filter((value) => !isBlank(value));
  const day = fc.constantFrom('0001-01-01', '2024-02-29', '2024-03-01');
  const visibility = fc.constantFrom('public', 'private');
  const maybe = (value) => fc.option(value, { freq: 2 });
  const work = fc.constantFrom(...works);
  const account = fc.record({
    posts: fc.array(
      fc
        .record({
          work,
          rating: maybe(fc.constantFrom(0.5, 5)),
          body: maybe(text),
          consumedOn: maybe(day),
          spoiler: fc.boolean(),
          visibility,
        })
        .filter(hasVerdict),
    ),
    entries: fc.array(
      fc.record({
        work,
        kind: fc.constantFrom('liked', 'later', 'seen'),
        seenOn: fc.array(day, { maxLength: 2 }),
      }),
      { maxLength: 5 },
    ),
    liked: fc.subarray(artists),
    lists: fc.array(
      fc.record({
        title: fc.oneof(fc.constant('Same'), text),
        criterion: maybe(text),
        visibility,
        items: fc.shuffledSubarray(works),
        note: maybe(text),
      }),
      { maxLength: 3 },
    ),
  });
  const contents = async (member) =>
    (await Promise.all([member.posts(), member.lists(), member.archive()])).map((records) =>
      sortBy(
        records.map((record) => omit(record, ['id', 'author', 'owner'])),
        [JSON.stringify],
      ),
    );

  await fc.assert(
    fc.asyncProperty(account, async ({ posts, entries, liked, lists }) => {
      const [from, to] = await Promise.all([importer(world), importer(world)]);
      for (const { work, ...fields } of posts) await from.post(work, fields);
      for (const { work, ...body } of entries)
        await from.call('PUT /archive/works/:id', { params: { id: work.id }, body });
      for (const { id } of liked)
        await from.call('PUT /archive/artists/:id', { params: { id }, body: {} });
      for (const { items, note, ...fields } of lists) {
        const { id } = await from.list([], fields);
        for (const item of items)
          await from.call('POST /lists/:id/items', {
            params: { id },
            body: { workId: item.id, note },
          });
      }

      const file = await download(from);
      const preview = await to.preview(file);
      expect((await to.apply(preview, 'public')).summary).toEqual(preview.summary);
      expect(await contents(to)).toEqual(await contents(from));
      for (const member of [from, to])
        expect((await member.preview(file)).summary).toMatchObject({
          records: NO_RECORDS,
          rows: { used: 0, skipped: 0 },
        });
    }),
    { seed: 6, numRuns: 6 },
  );
});

test('version 1, from another server, still imports, and is still what is written', async () => {
  const file = readFileSync(new URL('export-v1.json', import.meta.url));
  const film = await world.work({
    title: 'Quiet Harbour',
    year: 2019,
    externalIds: { imdb: 'tt0000019' },
  });
  const director = await world.artist({ name: 'Ana Reis', birthYear: 1971 }, [film]);
  const member = await importer(world);
  await member.bring(file, 'public');

  const exported = await member.exported();
  expect(exported.posts[0].work).toMatchObject({
    id: film.id,
    externalIds: { imdb: ['tt0000019'] },
  });
  expect(await member.archive()).toMatchObject([{ kind: 'seen' }, { artist: { id: director.id } }]);

  const OURS_ALONE = [
    'id',
    'listId',
    'externalIds',
    'exportedAt',
    'handle',
    'displayName',
    'email',
  ];
  const portable = (json) =>
    JSON.parse(
      JSON.stringify({ ...json, archive: sortBy(json.archive, ['kind']) }).replaceAll(
        'Porto Calmo',
        film.title,
      ),
      (key, value) => OURS_ALONE.includes(key) || value,
    );
  expect(portable(exported)).toEqual(portable(JSON.parse(String(file))));
});

test('what was added to a list after it went private is never published', async () => {
  const [from, to] = [await world.member(), await importer(world)];
  const [open, secret] = await world.works(2);
  const params = { id: (await from.list([open])).id };
  const first = await to.bring(download(from));
  await from.call('PATCH /lists/:id', { params, body: { visibility: 'private' } });
  await from.call('POST /lists/:id/items', { params, body: { workId: secret.id } });
  for (const done of [first, await to.bring(download(from))]) await to.publish(done);
  expect(await to.lists(from)).toMatchObject([{ items: [{ work: { id: open.id } }] }]);
});

test('it holds all that the member made, private or out of their sight, and nothing of others', async () => {
  const [member, other, friend] = await world.members(3);
  const [film, book] = await world.worksFrom([{ title: '=1+1' }, { type: 'book', title: '@Home' }]);
  const picture = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'red' } })
    .png()
    .toBuffer();
  const { url } = await member.call('POST /avatars', { body: fileForm(picture) });
  await member.call('PATCH /me', { body: { avatarUrl: url } });
  await member.post(film, { body: '-said "no"', consumedOn: '2024-03-01' });
  await member.post(film, { body: 'For me', visibility: 'private' });
  await member.post(book, { rating: 3.5, body: '+1', visibility: 'private' });
  await member.follow(friend);
  const theirs = await other.post(film, { body: 'Not yours' });
  await member.comment(theirs, 'My comment');
  await member.like(theirs);
  await member.call('PUT /dismissals/:workId', { params: { workId: book.id } });
  await other.block(member);

  const files = await unzip(await download(member));
  expect(JSON.parse(String(files['taste-archive.json']))).toMatchObject({
    profile: { email: member.email },
    posts: [{ body: '-said "no"' }, { body: 'For me' }, { body: '+1' }],
    comments: [{ postId: theirs.id, body: 'My comment' }],
    likes: [{ postId: theirs.id }],
    following: [{ handle: friend.handle }],
    blocked: [],
    notForMe: [{ id: book.id }],
  });
  expect(Object.values(files).join()).not.toContain('Not yours');
  expect(files['avatar.jpg']).toEqual(
    Buffer.from(await (await fetch(world.url + url)).arrayBuffer()),
  );
  expect(rowsOf(files['letterboxd/diary.csv'])).toMatchObject([
    {
      Title: "'=1+1",
      Year: '2000',
      Rating: '4',
      WatchedDate: '2024-03-01',
      Review: "'-said &quot;no&quot;",
    },
  ]);
  expect(rowsOf(files['letterboxd/diary-only-me.csv'])).toMatchObject([{ Review: 'For me' }]);
  expect(rowsOf(files['goodreads/books.csv'])).toMatchObject([
    { Title: "'@Home", 'My Rating': '4', Shelves: 'read', 'My Review': '', 'Private Notes': "'+1" },
  ]);
});

test('a history of several pages comes out whole, in files that Letterboxd accepts', async () => {
  const member = await importer(world);
  const rows = Array.from({ length: 520 }, (_, row) => ({
    Name: `Reel ${row % 20}`,
    'Letterboxd URI': row,
    Review: randomUUID().repeat(60),
  }));
  await member.bring(letterboxd.reviews(...rows), 'public');
  const { 'taste-archive.json': json, ...parts } = await unzip(await download(member));
  const reviews = rows.map(({ Review }) => Review).sort();

  expect(
    JSON.parse(String(json))
      .posts.map(({ body }) => body)
      .sort(),
  ).toEqual(reviews);
  expect(Object.values(parts).map(({ length }) => length <= 1e6)).toEqual([true, true]);
  expect(
    Object.values(parts)
      .flatMap(rowsOf)
      .map(({ Review }) => Review)
      .sort(),
  ).toEqual(reviews);
});
