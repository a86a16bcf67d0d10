import fc from 'fast-check';
import { expect, test } from 'vitest';
import { sql } from '../../server/src/db/sql';
import { openWorld } from './world';

const world = await openWorld();
const by = (artist, ...roles) => roles.map((role) => ({ role, artist }));
const works = await world.worksFrom([
  { year: 1999, genres: ['drama', 'war'], credits: by('Ana Reis', 'director', 'writer') },
  {
    year: 2000,
    genres: ['drama'],
    credits: [...by('Ana Reis', 'cast'), ...by('Li Bo', 'director')],
  },
  { type: 'series', year: 2009, genres: ['comedy'] },
  { type: 'music', year: null, genres: ['jazz'], credits: by('Li Bo', 'performer') },
  { type: 'book', year: -725, genres: ['poetry', 'war'], credits: by('Homer', 'author') },
]);
const taste = (viewer, { handle }, year?) =>
  viewer.call('GET /users/:handle/taste', { params: { handle }, query: { year } });

test('the taste page counts posts by the day of the experience, or else of posting', async () => {
  const member = await world.member();
  await member.post(works[0], { rating: 5, consumedOn: '2020-01-01' });
  await member.post(works[0], { rating: 4, consumedOn: '2019-12-31' });
  const undated = await member.post(works[4], { rating: null, body: 'Long.' });

  expect(await taste(member, member)).toMatchObject({
    years: [new Date(undated.createdAt).getUTCFullYear(), 2020, 2019],
    types: { film: 2, series: 0, music: 0, book: 1 },
    averageRating: 4.5,
    histogram: [0, 0, 0, 0, 0, 0, 0, 1, 0, 1],
    genres: [
      { genre: 'war', count: 3 },
      { genre: 'drama', count: 2 },
      { genre: 'poetry', count: 1 },
    ],
    decades: [
      { decade: -730, count: 1 },
      { decade: 1990, count: 2 },
    ],
    artists: [
      { name: 'Ana Reis', count: 2 },
      { name: 'Homer', count: 1 },
    ],
  });
  const { months, years } = await taste(member, member, 2019);
  expect(months.map(({ film }) => film)).toEqual([0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 1]);
  expect(years).toHaveLength(3);
  expect(await taste(member, member, 1980)).toMatchObject({ averageRating: null, genres: [] });
});

const barsOf = ({ types, histogram, months, genres, decades, artists }) => [
  ...Object.entries(types).map(([type, count]) => ({ type, count })),
  ...histogram.map((count, step) => ({ rating: (step + 1) / 2, count })),
  ...months
    .flatMap((counts, index) =>
      Object.entries(counts).map(([type, count]) => ({ month: index + 1, type, count })),
    )
    .filter(({ count }) => count),
  ...genres,
  ...decades,
  ...artists.map(({ id, count }) => ({ artistId: id, count })),
];

const anyRecord = fc.record({
  work: fc.constantFrom(...works),
  rating: fc.constantFrom(null, 0.5, 3.5, 5),
  consumedOn: fc.constantFrom(null, '2019-12-31', '2020-01-01', '2020-02-29', '2020-12-31'),
  visibility: fc.constantFrom('public', 'public', 'private'),
  hidden: fc.constantFrom(false, false, false, true),
});

test('every bar opens as many records as it counts, for the owner and for others', async () => {
  const other = await world.member();
  await fc.assert(
    fc.asyncProperty(
      fc.array(anyRecord, { maxLength: 30, size: 'max' }),
      fc.constantFrom(undefined, 2020),
      async (records, year) => {
        const owner = await world.member();
        for (const { work, hidden, ...fields } of records) {
          const { id } = await owner.post(work, { ...fields, body: 'Noted.' });
          if (hidden) await world.db.run(sql`UPDATE posts SET hidden = true WHERE id = ${id}`);
        }
        const own = records.filter(({ consumedOn }) => !year || consumedOn?.startsWith(year));
        const published = own.filter(
          ({ visibility, hidden }) => visibility === 'public' && !hidden,
        );

        for (const [viewer, counted] of [
          [owner, own],
          [other, published],
        ]) {
          const bars = barsOf(await taste(viewer, owner, year));
          const monthly = bars.filter(({ month }) => month);
          expect(monthly.reduce((sum, { count }) => sum + count, 0)).toBe(counted.length);
          for (const { count, ...filter } of bars) {
            const opened = await viewer.readAll('GET /users/:handle/posts', {
              params: { handle: owner.handle },
              query: { ...filter, year },
            });
            expect(opened, JSON.stringify(filter)).toHaveLength(count);
          }
        }
      },
    ),
    { seed: 1, numRuns: 8 },
  );
});
