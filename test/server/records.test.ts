import { expect, test } from 'vitest';
import { ids, openWorld, refusal } from './world';

const world = await openWorld();
const [amelie, parasite, homogenic, divide] = await world.worksFrom([
  {
    title: 'Amélie',
    originalTitle: "Le Fabuleux Destin d'Amélie Poulain",
    credits: [{ role: 'director', artist: 'Jean-Pierre Jeunet' }],
  },
  { title: 'Parasite', altTitles: ['기생충'] },
  { type: 'music', title: 'Homogenic', credits: [{ role: 'performer', artist: 'Björk' }] },
  { type: 'music', title: '÷' },
]);

const ROUTES = ['GET /users/:handle/posts', 'GET /users/:handle/archive'];
const records = (route, viewer, { handle }, query) =>
  viewer.readAll(route, { params: { handle }, query });
const workIds = (items) => ids(items.map(({ work }) => work));

test.each(ROUTES)(
  '%s finds records by any title or creator, as search folds them',
  async (route) => {
    const member = await world.member();
    for (const work of [amelie, parasite, homogenic, divide]) {
      await member.post(work);
      await member.archive(work);
    }
    for (const [query, expected] of [
      [{ q: 'AMELIE' }, [amelie]],
      [{ q: 'destin fabul' }, [amelie]],
      [{ q: 'amelie jeunet' }, [amelie]],
      [{ q: 'bjork' }, [homogenic]],
      [{ q: '생충' }, [parasite]],
      [{ q: '÷' }, [divide]],
      [{ q: 'site' }, []],
      [{ q: '%' }, []],
      [{ q: '\\' }, []],
      [{ q: 'bjork', type: 'film' }, []],
      [{ q: ' ', type: 'music' }, [divide, homogenic]],
    ]) {
      expect(workIds(await records(route, member, member, query)), query.q).toEqual(ids(expected));
    }
  },
);

test('a post is found by its text, and a private one only by its author', async () => {
  const [author, other] = await world.members(2);
  const open = await author.post(amelie, { body: 'That ACCORDION, 100% of the time' });
  const secret = await author.post(parasite, { body: 'No accordion', visibility: 'private' });
  await author.post(divide, { body: '1000 songs' });
  const found = async (viewer, q) => ids(await records(ROUTES[0], viewer, author, { q }));

  expect(await found(author, 'accordion')).toEqual([secret.id, open.id]);
  expect(await found(other, 'accordion')).toEqual([open.id]);
  expect(await found(other, '100%')).toEqual([open.id]);
});

test("an archive entry has the owner's latest rating that the viewer may see", async () => {
  const [owner, other] = await world.members(2);
  await owner.archive(amelie);
  await owner.post(amelie, { rating: 2 });
  await owner.post(amelie, { rating: 3.5 });
  await owner.post(amelie, { rating: 5, visibility: 'private' });
  await owner.post(amelie, { rating: null, body: 'Again.' });
  const ratings = async (viewer, query) =>
    (await records(ROUTES[1], viewer, owner, query)).map(({ rating }) => rating);

  expect(await ratings(owner)).toEqual([5]);
  expect(await ratings(other)).toEqual([3.5]);
  expect(await ratings(other, { rating: 3.5 })).toEqual([3.5]);
  expect(await ratings(other, { rating: 5 })).toEqual([]);
  expect(await ratings(other, { rating: 2 })).toEqual([]);
});

test('every sort pages through tied ratings and times once, with the unrated last', async () => {
  const member = await world.member();
  const works = await world.worksFrom(
    Array.from({ length: 66 }, (_, n) => ({ type: n % 3 ? 'film' : 'book' })),
  );
  const posts = [];
  world.clock.freeze();
  for (const [n, work] of works.entries()) {
    if (n % 25 === 0) world.clock.advance(1000);
    posts.push(await member.post(work, { rating: [0.5, 5, null, 3][n % 4], body: 'Seen.' }));
    await member.archive(work);
  }
  world.clock.thaw();

  for (const [route, idOf] of [
    [ROUTES[0], (post) => post.id],
    [ROUTES[1], (post) => post.work.id],
  ]) {
    const key = (post) => post.createdAt + idOf(post);
    const oldest = posts
      .filter(({ work }) => work.type === 'film')
      .sort((a, b) => (key(a) < key(b) ? -1 : 1));
    const newest = oldest.toReversed();
    const highest = newest.toSorted((a, b) => (b.rating ?? 0) - (a.rating ?? 0));
    const lowest = newest.toSorted((a, b) => (a.rating ?? 9) - (b.rating ?? 9));
    for (const [sort, expected] of Object.entries({ oldest, newest, highest, lowest })) {
      const listed = await records(route, member, member, { sort, type: 'film' });
      expect(workIds(listed), `${route} ${sort}`).toEqual(workIds(expected));
    }
  }
});

test.each([{ rating: 3.2 }, { month: 13 }, { year: 0 }, { sort: 'best' }, { artistId: 'x' }])(
  'the filter %j is refused by name',
  async (query) => {
    const member = await world.member();
    const [field] = Object.keys(query);
    expect(
      await member.attempt(ROUTES[0], { params: { handle: member.handle }, query }),
    ).toMatchObject(refusal(400, 'invalid', { [field]: expect.any(String) }));
  },
);
