import { describe, expect, test } from 'vitest';
import { DAY, MINUTE } from '../../../server/src/clock';
import { sql } from '../../../server/src/db/sql';
import { learnFromRecords } from '../../../server/src/privileged/recommendations/job';
import { dismiss, forYou, offeredIds, reasonFor, UNUSED_GENRES } from './for-you';
import { ids, openWorld } from '../world';

const world = await openWorld();
await world.works(20, { popularity: 90 });

const nextWeek = () => world.clock.advance(7 * DAY);

async function fanOf(...works) {
  const member = await world.member({ favouriteGenres: UNUSED_GENRES });
  for (const work of works) await member.post(work, { visibility: 'private' });
  return member;
}

async function membersWhoPosted(count, works, fields = {}) {
  const members = await world.members(count);
  for (const work of works) await Promise.all(members.map((member) => member.post(work, fields)));
  return members;
}

const changePosts =
  (change) =>
  ({ id }) =>
    world.db.run(sql`UPDATE posts SET ${change} WHERE author_id = ${id}`);

const WITHDRAWALS = Object.entries({
  private: changePosts(sql`visibility = 'private'`),
  hidden: changePosts(sql`hidden = true`),
  'by a hidden member': ({ id }) =>
    world.db.run(sql`UPDATE users SET hidden = true WHERE id = ${id}`),
  'by a member who is leaving': (member) => member.call('POST /me/deletion'),
});

describe('what members record together', () => {
  test('leads from an album to a film, unless they disliked it', async () => {
    const [album, film, flop] = await world.worksFrom([{ type: 'music' }, {}, {}]);
    for (const member of await membersWhoPosted(2, [album])) {
      await member.archive(film);
      await member.post(flop, { rating: 1 });
    }
    const reader = await fanOf(album);
    nextWeek();
    expect(await offeredIds(reader)).not.toContain(film.id);

    await world.runJob('recommendations');
    expect((await forYou(reader)).works[0]).toMatchObject({
      work: film,
      reason: `Because you liked ${album.title}`,
    });
    expect(await offeredIds(reader)).not.toContain(flop.id);
  });

  test('puts a work they liked before a closer one that they found fair', async () => {
    const [liked, fair, loved] = await world.works(3);
    for (const member of await membersWhoPosted(2, [liked])) {
      world.clock.advance(DAY);
      await member.post(fair, { rating: 3.5 });
      world.clock.advance(DAY);
      await member.post(loved);
    }
    const reader = await fanOf(liked);
    await world.runJob('recommendations');
    expect((await offeredIds(reader)).slice(0, 2)).toEqual(ids([loved, fair]));
  });

  test('of two equally near works, prefers the one whose fans share a much earlier like', async () => {
    const [latest, ...rest] = await world.works(5);
    const camps = [rest.slice(0, 2), rest.slice(2)];
    const between = await world.works(25);
    const readers = [];
    for (const [early, next] of camps) {
      const fans = await membersWhoPosted(3, [latest]);
      // Twelve records on, `early` is too far to lead back to `next` by itself.
      for (const work of [next, ...between.slice(0, 12), early]) {
        world.clock.advance(MINUTE);
        const rating = between.includes(work) ? 1 : 5;
        await Promise.all(fans.map((fan) => fan.post(work, { rating })));
      }
      readers.push(await fanOf(early, ...between, latest));
    }
    await world.runJob('recommendations');
    for (const [camp, reader] of readers.entries())
      expect((await offeredIds(reader))[0]).toBe(camps[camp][1].id);
  });

  test.each(WITHDRAWALS)('leaves out records that are %s', async (_, withdraw) => {
    const [liked, next] = await world.works(2);
    const [author] = await membersWhoPosted(2, [liked, next]);
    const reader = await fanOf(liked);
    nextWeek();
    await world.runJob('recommendations');
    expect(await offeredIds(reader)).toContain(next.id);

    await withdraw(author);
    await world.runJob('recommendations');
    expect(await offeredIds(reader)).not.toContain(next.id);
    expect(await world.db.all(sql`SELECT FROM work_fans WHERE work_id = ${next.id}`)).toEqual([]);
  });

  test('holds up no reader, writer or merge while it is counted, and never offers a merged work', async () => {
    const [liked, duplicate, kept] = await world.works(3);
    const [author] = await membersWhoPosted(2, [liked, duplicate]);
    const [reader, moderator] = await Promise.all([fanOf(liked), world.moderator()]);
    nextWeek();
    await world.db.transaction(async (unfinished) => {
      await learnFromRecords(unfinished, world.clock.now());
      await author.post(liked);
      await moderator.call('POST /moderation/merges', {
        body: { duplicateId: duplicate.id, keptId: kept.id },
      });
      expect((await forYou(reader)).basis).toBe('taste');
    });
    expect(await offeredIds(reader)).not.toContain(duplicate.id);

    await world.runJob('recommendations');
    expect(await reasonFor(reader, kept)).toBe(`Because you liked ${liked.title}`);
  });
});

describe('popular this week', () => {
  const chart = async (member) =>
    (await forYou(member)).works.flatMap(({ work, reason }) =>
      reason === 'Popular this week' ? work.id : [],
    );

  test('counts distinct members over seven days, and is filled up from the catalog', async () => {
    const [old, rewatched, shared] = await world.works(3);
    const [one, other] = await membersWhoPosted(2, [old]);
    nextWeek();
    for (const work of [rewatched, rewatched, rewatched, shared]) await one.post(work);
    await other.archive(shared);

    const reader = await world.member();
    expect(await chart(reader)).toEqual(ids([shared, rewatched]));
    expect(await offeredIds(reader)).toHaveLength(20);
  });

  test.each([
    ['quiet', 1],
    ['busy', 1100],
  ])('counts only public records that were not imported, in a %s week', async (_, laterPosts) => {
    nextWeek();
    const [counted, withdrawn, flood] = await world.works(3);
    const [author] = await membersWhoPosted(2, [counted]);
    const anImport = await world.db.one(sql`
      INSERT INTO imports (user_id, service, file_name, row_count, skipped_count, title_count, created_at)
      VALUES (${author.id}, 'letterboxd', 'ratings.csv', 1, 0, 1, now()) RETURNING id`);
    for (const [, withdraw] of [
      ...WITHDRAWALS,
      ['imported', changePosts(sql`import_id = ${anImport.id}`)],
    ])
      await withdraw(...(await membersWhoPosted(1, [withdrawn])));
    await world.db.run(sql`
      INSERT INTO posts (id, author_id, work_id, rating, created_at)
      SELECT gen_random_uuid(), ${author.id}, ${flood.id}, 3, ${world.clock.now()}
      FROM generate_series(1, ${laterPosts}::integer)`);
    await world.runJob('recommendations');
    expect(await chart(await world.member())).toEqual(ids([counted, flood]));
  });
});

test('lists are offered by how well they fit, if they are another’s, public, and hold something new', async () => {
  const [first, second, fresh, unrelated] = await world.works(4);
  const [curator, blocked] = await world.members(2);
  const reader = await fanOf(first, second);
  const loose = await curator.list([first, unrelated, fresh]);
  const close = await curator.list([first, second, fresh]);
  await curator.list([first, second]);
  await curator.list([unrelated]);
  await curator.list([first, second, fresh], { visibility: 'private' });
  await reader.list([first, second, fresh]);
  await blocked.list([first, second, fresh]);
  await blocked.block(reader);

  expect(ids((await forYou(reader)).lists)).toEqual(ids([close, loose]));
});

describe('people', () => {
  test('share the member’s taste, with the match that their profile shows', async () => {
    const works = await world.works(10);
    const [reader, kindred, followed, blocked] = await membersWhoPosted(4, works, { rating: 5 });
    const [opposite] = await membersWhoPosted(1, works, { rating: 1 });
    const secretive = await fanOf(...works);
    await reader.follow(followed);
    await blocked.block(reader);

    const { users } = await forYou(reader);
    expect(users[0]).toMatchObject({ id: kindred.id, match: { band: 'kindred', sharedCount: 10 } });
    for (const { id } of [reader, followed, blocked, opposite, secretive])
      expect(ids(users)).not.toContain(id);
  });

  test('who post in a new member’s genres come first, and other active ones follow', async () => {
    const [album, film] = await world.worksFrom([{ type: 'music', genres: ['funk'] }, {}]);
    const [funkFan] = await membersWhoPosted(1, [album]);
    const [active] = await membersWhoPosted(1, [film]);
    const newcomer = await world.member({ favouriteGenres: ['funk', 'soul', 'blues'] });

    expect((await forYou(newcomer)).users[0]).toMatchObject({
      id: funkFan.id,
      match: { band: null, sharedCount: 0 },
    });
    await newcomer.follow(funkFan);
    await world.db.run(
      sql`UPDATE posts SET hidden = true WHERE author_id <> ALL (${ids([funkFan, active])})`,
    );
    expect(ids((await forYou(newcomer)).users)).toEqual([active.id]);
  });
});

test('erasure takes a member’s dismissals', async () => {
  const member = await world.member();
  await dismiss(member, await world.work());
  await member.call('POST /me/deletion');
  world.clock.advance(30 * DAY);
  await world.runJob('erase');
  expect(await world.db.all(sql`TABLE dismissals`)).toEqual([]);
});
