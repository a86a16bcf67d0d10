import { expect, test } from 'vitest';
import { ids, openWorld } from './world';

const world = await openWorld();
const works = await world.works(45);

async function rater(ratings, fields = {}) {
  const member = await world.member();
  await Promise.all(ratings.map((rating, n) => member.post(works[n], { rating, ...fields })));
  return member;
}
const match = (viewer, { handle }) =>
  viewer.call('GET /users/:handle/match', { params: { handle } });
const compared = (viewer, { handle }, group) =>
  viewer.readAll('GET /users/:handle/match/works', { params: { handle }, query: { group } });
const places = (items) => items.map(({ work }) => ids(works).indexOf(work.id));

const ALTERNATING = [5, 1, 5, 1, 5, 1, 5, 1, 5, 1];
const viewer = await rater(ALTERNATING);

test.each([
  ['kindred', [4, 2, 4, 2, 4, 2, 4, 2, 4, 4]],
  ['close', [5, 1, 5, 1, 5, 1, 5, 1, 1, 5]],
  ['mixed', [5, 1, 5, 1, 5, 1, 5, 5, 1, 5]],
  ['apart', [1, 5, 1, 5, 1, 5, 1, 5, 1, 5]],
  ['apart', Array(10).fill(3)],
])('the band is %s for %j, from either side', async (band, ratings) => {
  const other = await rater([...ratings, 0.5, 0.5, 0.5, 0.5]);
  expect(await match(viewer, other)).toMatchObject({ band, sharedCount: 10 });
  expect(await match(other, viewer)).toMatchObject({ band, sharedCount: 10 });
});

test('two who give 3 stars to everything they share are not called apart', async () => {
  const [one, other] = [await rater(Array(10).fill(3)), await rater(Array(10).fill(3))];
  expect(await match(one, other)).toMatchObject({ band: 'kindred' });
});

test('a match needs ten works, each counted once by its latest public rating', async () => {
  expect(await match(viewer, await world.member())).toEqual({
    band: null,
    sharedCount: 0,
    bothLove: [],
  });
  const other = await rater(ALTERNATING.slice(0, 9));
  await other.post(works[0], { rating: 0.5 });
  await other.post(works[2], { rating: 0.5, visibility: 'private' });
  await other.post(works[9], { rating: 1, visibility: 'private' });

  for (const [one, two] of [
    [viewer, other],
    [other, viewer],
  ]) {
    const { bothLove, ...rest } = await match(one, two);
    expect(rest).toEqual({ band: null, sharedCount: 9 });
    expect(ids(bothLove)).toEqual(
      ids([2, 4, 6, 8].map((n) => works[n]))
        .sort()
        .reverse()
        .slice(0, 3),
    );
    expect(places(await compared(one, two, 'disagree'))).toEqual([0]);
  }
});

test('a match opens onto shared loves and disagreements, strongest first', async () => {
  const [you, they] = [await rater([4, 5, 3.5, 2, 5, 3]), await rater([4, 4.5, 5, 4, 1, 3])];
  expect(await compared(you, they, 'both-love')).toMatchObject([
    { work: { id: works[1].id }, yours: 5, theirs: 4.5 },
    { work: { id: works[0].id }, yours: 4, theirs: 4 },
  ]);
  expect(places(await compared(you, they, 'disagree'))).toEqual([4, 3]);
});

test('what they love leaves out what you have recorded, even privately, but not your Later', async () => {
  const they = await rater(works.map((_, n) => (n === 44 ? 3.5 : 4 + (n % 2))));
  const you = await rater([3], { visibility: 'private' });
  await you.post(works[1], { rating: null, body: 'Hm.' });
  await you.archive(works[2], 'liked');
  await you.archive(works[3], 'seen');
  await you.archive(works[4], 'later');

  const news = await compared(you, they, 'they-love');
  expect(places(news).sort((a, b) => a - b)).toEqual(Array.from({ length: 40 }, (_, n) => n + 4));
  expect(news.map(({ theirs }) => theirs)).toEqual([...Array(20).fill(5), ...Array(20).fill(4)]);
});
