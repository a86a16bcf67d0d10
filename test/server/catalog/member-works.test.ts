import { expect, test } from 'vitest';
import { sql } from '../../../server/src/db/sql';
import {
  correctMemberWork,
  findOrAddWorks,
} from '../../../server/src/features/catalog/member-works';
import { ids, openWorld, refusal } from '../world';

const world = await openWorld();
const [ana, ben] = await world.members(2);

const book = (title, fields = {}) => ({ type: 'book', title, year: 1999, ...fields });
const add = (body, member = ana) => member.call('POST /works', { body });
const page = (id) => ben.call('GET /works/:id', { params: { id } });
const creatorOf = async (id) => (await page(id)).credits[0].artist;
const worksOf = ({ id }) => ben.readAll('GET /artists/:id/works', { params: { id } });
const importWorks = (wanted) =>
  findOrAddWorks(world.db, wanted, { createdBy: ana.id, imported: true });

test('two members add the same missing book, in different letter case, and get one work', async () => {
  const first = await add(book('The Salt Almanac'));
  expect(first).toMatchObject({ title: 'The Salt Almanac', releaseYear: 1999, source: 'member' });
  expect(await add(book(' the SALT almanac!'), ben)).toEqual(first);
});

test('racing requests make one work, and one artist', async () => {
  const race = (bodyOf) => Promise.all([0, 1, 2, 3, 4, 5].map((n) => add(bodyOf(n))));
  const copies = await race((n) =>
    book(n % 2 ? 'Dead Heat' : 'DEAD HEAT', { creator: n % 3 ? 'Io Marsh' : null }),
  );
  expect(new Set(ids(copies)).size).toBe(1);

  const volumes = await race((n) => book(`Relay ${n}`, { creator: 'Una Voss' }));
  expect(await worksOf(await creatorOf(volumes[0].id))).toHaveLength(6);
});

test('another type, year or creator is another work', async () => {
  const first = book('Twilight Ferry', { creator: 'Mara Quill' });
  const works = [];
  for (const change of [{}, { type: 'film' }, { year: 2000 }, { creator: 'Tom Quill' }])
    works.push(await add({ ...first, ...change }));
  expect(new Set(ids(works)).size).toBe(4);
  expect(await add({ ...first, creator: 'tom quill' })).toEqual(works[3]);
});

test("the catalog's work is returned, also by its other titles and its creator's other names", async () => {
  const work = await world.work({ title: 'Low Tide', originalTitle: '썰물', year: 2019 });
  await world.artist({ name: 'Han Bora', altNames: ['한보라'] }, [work]);
  expect(await add({ type: 'film', title: '썰물', year: 2019, creator: '한보라' })).toMatchObject({
    ...work,
    source: 'bundled',
  });
});

test("a merged work's title leads to the kept work", async () => {
  const [duplicate, kept] = [await add(book('Teh Orchard')), await add(book('The Orchard'))];
  await world.db.run(sql`UPDATE works SET merged_into = ${kept.id} WHERE id = ${duplicate.id}`);
  expect(await add(book('Teh Orchard'))).toEqual(kept);
});

test('a named creator becomes a credit: an artist who exists, or a new one', async () => {
  const artist = await world.artist({ name: 'Zoë Brandt' });
  const known = await add(book('Pale Fields', { creator: 'zoe brandt' }));
  expect(await page(known.id)).toMatchObject({
    creator: 'Zoë Brandt',
    credits: [{ role: 'author', artist }],
  });

  const album = await add({ type: 'music', title: 'Hum', year: 2020, creator: 'The Pylons' });
  expect((await page(album.id)).credits).toMatchObject([
    { role: 'performer', artist: { name: 'The Pylons' } },
  ]);
});

test('titles of symbols alone, and the longest titles, are told apart', async () => {
  const longest = Array.from({ length: 300 }, (_, n) => String.fromCodePoint(0xac01 + n * 37)).join(
    '',
  );
  const titles = ['÷', '×', longest, '"}\\'];
  const works = await Promise.all([...titles, ...titles].map((title) => add(book(title))));
  expect(new Set(ids(works)).size).toBe(titles.length);
});

test.each([
  ['title', '\u200b '],
  ['year', null],
  ['year', 1999.5],
  ['type', 'game'],
])('a %s of %j is refused', async (field, value) => {
  expect(
    await ana.attempt('POST /works', { body: book('Fine', { [field]: value }) }),
  ).toMatchObject(refusal(400, 'invalid', { [field]: expect.any(String) }));
});

test('an import adds each work once, with or without a year, and changes none that exists', async () => {
  const existing = await add(book('Already Here'));
  const wanted = [
    book('already here', { creator: 'Late Comer' }),
    book('Undated', { year: null }),
    book('UNDATED', { year: null }),
    book('Undated'),
  ];
  const found = await importWorks(wanted);
  expect(found.map((id) => found.indexOf(id))).toEqual([0, 1, 1, 3]);
  expect(await page(found[0])).toMatchObject(existing);
  expect(await importWorks(wanted)).toEqual(found);
});

test('a work that only imports knew is listed once someone adds it by hand', async () => {
  const wanted = book('Private Shelf', { creator: 'Nell Ashby' });
  const [id] = await importWorks([wanted]);
  const artist = await creatorOf(id);
  expect(await worksOf(artist)).toEqual([]);
  await add(wanted, ben);
  expect(ids(await worksOf(artist))).toEqual([id]);
});

test("a correction changes a member's work and what it is recognised by, but never the catalog's", async () => {
  const { id } = await add(book('Wrnog', { creator: 'ida lund' }));
  const right = { type: 'film', title: 'Right', year: 2001, creator: 'Ida Lund' };
  await correctMemberWork(world.db, id, right);
  expect(await add(right)).toMatchObject({ id, title: 'Right', creator: 'Ida Lund' });
  expect((await page(id)).credits).toMatchObject([
    { role: 'director', artist: { name: 'Ida Lund' } },
  ]);
  await expect(correctMemberWork(world.db, (await world.work()).id, right)).rejects.toMatchObject({
    code: 'forbidden',
  });
});

test('an added work and its creator are found at once', async () => {
  const { id } = await add(book('Bladderwort Summer', { creator: 'Oona Threlfall' }));
  const found = async (route, q) => ids((await ben.call(route, { query: { q } })).items);
  expect(await found('GET /search/works', 'bladderw')).toEqual([id]);
  expect(await found('GET /search/artists', 'threlfall')).toEqual([(await creatorOf(id)).id]);
});
