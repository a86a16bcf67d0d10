import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { sql } from '../../../server/src/db/sql';
import { dismiss, forYou, offeredIds, reasonFor, undismiss, UNUSED_GENRES } from './for-you';
import { ids, openWorld, refusal } from '../world';

const world = await openWorld();
const fan = (...genres) => world.member({ favouriteGenres: [...genres, ...UNUSED_GENRES] });
// Enough to fill a row, so that any other work has to earn its place.
const [hit] = await world.worksFrom(Array.from({ length: 25 }, (_, n) => ({ popularity: 99 - n })));

test('the fifth signal turns popular works into a row by taste', async () => {
  const [rated, liked, fair, later, seen] = await world.works(5);
  const { id } = await world.artist();
  const member = await world.member();
  const basis = async () => (await forYou(member)).basis;

  await member.post(rated, { rating: 4, visibility: 'private' });
  await member.post(rated, { rating: 5, visibility: 'private' });
  await member.post(fair, { rating: 3.5 });
  await member.archive(later, 'later');
  await member.archive(seen, 'seen');
  expect(await basis()).toBe('popular');

  await member.archive(liked);
  expect(await basis()).toBe('taste');
  await member.post(rated, { rating: 2 });
  expect(await basis()).toBe('popular');
  await member.call('PUT /archive/artists/:id', { params: { id }, body: {} });
  expect(await basis()).toBe('taste');
});

test('a new rating changes the row at once, across types, and the filter keeps to one', async () => {
  const [film, book, series] = await world.worksFrom(
    ['film', 'book', 'series'].map((type) => ({ type, genres: ['horror'] })),
  );
  const member = await fan();
  expect(await offeredIds(member)).not.toContain(book.id);

  await member.post(film);
  expect((await offeredIds(member)).slice(0, 2).sort()).toEqual(ids([book, series]).sort());
  const { works } = await forYou(member, 'book');
  expect(works).toMatchObject([{ work: book, reason: `Because you liked ${film.title}` }]);
});

test('each reason names the signal that led to the work', async () => {
  const [director, actor] = [
    { role: 'director', artist: 'Ana Reis' },
    { role: 'cast', artist: 'Rui Vaz' },
  ];
  const [liked, directed, acted, sung, western] = await world.worksFrom([
    { credits: [director, actor] },
    { credits: [director] },
    { credits: [actor] },
    { type: 'music' },
    { genres: ['western'] },
  ]);
  const { id } = await world.artist({ name: 'Lua' }, [sung]);
  const member = await fan('western');
  await member.archive(liked);
  await member.call('PUT /archive/artists/:id', { params: { id }, body: {} });

  expect(await reasonFor(member, directed)).toBe('Also by Ana Reis');
  expect(await reasonFor(member, acted)).toBe('Also with Rui Vaz');
  expect(await reasonFor(member, sung)).toBe('Because you like Lua');
  expect(await reasonFor(member, western)).toBe('Western is one of your genres');
  expect(await reasonFor(member, hit)).toBe('A popular film');
});

test('whatever the member does, nothing recorded, dismissed or unlisted is offered, and all else is', async () => {
  const unlist =
    (change) =>
    (_, { id }) =>
      world.db.run(sql`UPDATE works SET ${change} WHERE id = ${id}`);
  const removals = {
    post: (member, work) => member.post(work, { rating: 1, visibility: 'private' }),
    note: (member, work) => member.post(work, { rating: null, body: 'Hm.' }),
    later: (member, work) => member.archive(work, 'later'),
    seen: (member, work) => member.archive(work, 'seen'),
    dismiss,
    hide: unlist(sql`hidden = true`),
    'imported by another': unlist(sql`imported = true`),
  };
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.constantFrom(...Object.keys(removals), 'keep'), { minLength: 1, maxLength: 7 }),
      async (steps) => {
        const [liked, ...works] = await world.works(steps.length + 1, {
          genres: [randomUUID()],
          credits: [{ role: 'director', artist: randomUUID() }],
        });
        const member = await fan();
        await member.post(liked);
        for (const [index, step] of steps.entries()) await removals[step]?.(member, works[index]);

        const offered = await offeredIds(member);
        expect(new Set(offered).size).toBe(20);
        expect([liked, ...works].filter(({ id }) => offered.includes(id))).toEqual(
          works.filter((_, index) => steps[index] === 'keep'),
        );
      },
    ),
    { seed: 1, numRuns: 5, examples: [[Object.keys(removals)]] },
  );
});

test('"Not for me" is one member’s own, can be repeated, and can be undone', async () => {
  const [member, other] = await world.members(2);
  const album = await world.work({ type: 'music', popularity: 50 });
  await dismiss(member, album);
  await dismiss(member, album);
  await undismiss(other, album);
  expect(await offeredIds(member, 'music')).not.toContain(album.id);
  expect(await offeredIds(other, 'music')).toContain(album.id);

  await undismiss(member, album);
  expect(await offeredIds(member, 'music')).toContain(album.id);
});

test('an unknown work or type is refused', async () => {
  const { attempt } = await world.member();
  expect(
    await attempt('PUT /dismissals/:workId', { params: { workId: randomUUID() } }),
  ).toMatchObject(refusal(404, 'not_found'));
  expect(await attempt('GET /recommendations', { query: { type: 'opera' } })).toMatchObject(
    refusal(400, 'invalid', { type: expect.any(String) }),
  );
});

test('a dismissal follows a merge, made before it or after', async () => {
  const [duplicate, kept] = await world.works(2, { type: 'series' });
  const [before, both, after, neither] = await world.members(4);
  await Promise.all([dismiss(before, duplicate), dismiss(both, duplicate), dismiss(both, kept)]);
  const moderator = await world.moderator();
  await moderator.call('POST /moderation/merges', {
    body: { duplicateId: duplicate.id, keptId: kept.id },
  });
  await dismiss(after, duplicate);

  const ofPair = async (member) =>
    (await offeredIds(member, 'series')).filter((id) => ids([duplicate, kept]).includes(id));
  expect(await Promise.all([before, both, after, neither].map(ofPair))).toEqual([
    [],
    [],
    [],
    [kept.id],
  ]);
  await undismiss(before, duplicate);
  expect(await ofPair(before)).toEqual([kept.id]);
});

test('a failing query gives popular works', async () => {
  const member = await fan();
  await world.db.run(sql`ALTER TABLE work_neighbours RENAME TO mislaid`);
  const reply = await forYou(member).finally(() =>
    world.db.run(sql`ALTER TABLE mislaid RENAME TO work_neighbours`),
  );
  expect(reply.basis).toBe('popular');
  expect(reply.works[0]).toMatchObject({ work: hit, reason: 'A popular film' });
  expect((await forYou(member)).basis).toBe('taste');
});

test('a query that hangs is cancelled, and gives popular works that are new to the member', async () => {
  const member = await fan();
  await member.archive(hit, 'seen');
  await world.db.transaction(async (tx) => {
    await tx.run(sql`LOCK work_neighbours, popular_works`);
    const { basis, works } = await forYou(member);
    expect(basis).toBe('popular');
    expect(works.filter(({ work }) => work.id !== hit.id)).toHaveLength(20);
    expect(
      await tx.all(
        sql`SELECT FROM pg_stat_activity WHERE pg_backend_pid() = ANY (pg_blocking_pids(pid))`,
      ),
    ).toEqual([]);
  });
});
