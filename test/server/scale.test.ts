import { expect, test } from 'vitest';
import { requestsOf } from '../../bench/endpoints/visits';
import { readCast } from '../../bench/support/community/cast';
import { generateCommunity } from '../../bench/support/community/generate';
import { send } from '../../bench/support/http';
import { authorizationFor } from '../../bench/support/product';
import { countBuffers, explain, traceStatements } from '../../bench/support/statements';
import { sql } from '../../server/src/db/sql';
import { apiClient } from '../support/client';
import { ids, openWorld } from './world';

const { db, url, services } = await openWorld();
await generateCommunity(db, 1000);
const cast = await readCast(db);
const clientOf = async ({ id }) => apiClient(url, await authorizationFor(db, id));
const { pool } = services.readDb;
const trace = traceStatements(pool);
const requests = await requestsOf(url, { ...cast, db }, 0);

/** Half as much again as each needs. A page that reads a whole table or history goes far past it. */
const MOST_BUFFERS = {
  'GET /feed: ordinary': 1000,
  'GET /feed: avid': 600,
  'GET /feed: everyone': 600,
  'GET /activity: famous': 500,
  'GET /posts/:id: hit': 60,
  'GET /works/:id: hit': 80,
  'GET /works/:id/posts: hit': 900,
  'GET /works/:id/posts: hit, as avid': 600,
  'GET /works/:id/archivers: ordinary, as avid': 300,
  'GET /works/:id/lists: hit': 1600,
  'GET /users/:handle: famous': 60,
  'GET /users/:handle/followers: famous': 250,
  'GET /users/:handle/posts: prolific': 600,
  'GET /users/:handle/posts: prolific, best books': 1000,
  'GET /users/:handle/posts: prolific, one title': 3000,
  'GET /users/:handle/archive: prolific': 300,
};

test('the main pages keep their plans', async () => {
  for (const [label, most] of Object.entries(MOST_BUFFERS)) {
    const statements = await trace(() => send(requests.get(label)));
    const buffers = await countBuffers(pool, statements);
    expect.soft(buffers, label).toBeGreaterThan(0);
    expect.soft(buffers, label).toBeLessThanOrEqual(most);
  }
});

test('the feeds choose their posts without reading the table', async () => {
  for (const label of ['GET /feed: ordinary', 'GET /feed: everyone']) {
    const statements = await trace(() => send(requests.get(label)));
    const scans = (await explain(pool, statements.at(-1))).match(
      /Index (Only )?Scan(?=.* feed_by_)/g,
    );
    expect(new Set(scans), label).toEqual(new Set(['Index Only Scan']));
  }
});

test('for someone who follows hundreds, a busy work still lists them first, and everyone once', async () => {
  const { avid, hitWorkId: id } = cast;
  const expected = await db.all(sql`
    SELECT p.id FROM posts p JOIN users u ON u.id = author_id
    LEFT JOIN follows ON follower_id = ${avid.id} AND followee_id = author_id
    WHERE work_id = ${id} AND published AND NOT concealed
    ORDER BY followee_id IS NULL, p.created_at DESC, p.id DESC`);
  const listed = await (await clientOf(avid)).readAll('GET /works/:id/posts', { params: { id } });
  expect(ids(listed)).toEqual(ids(expected));
});

test('a search of a long history finds the same records from either end', async () => {
  const { readAll } = await clientOf(cast.prolific);
  const search = (q, sort) =>
    readAll('GET /users/:handle/posts', { params: cast.prolific, query: { q, sort } });
  const works = await db.all(sql`
    SELECT p.id, title, creator FROM posts p JOIN works w ON w.id = work_id
    WHERE author_id = ${cast.prolific.id} ORDER BY created_at LIMIT 3`);
  for (const { id, title, creator } of works) {
    for (const q of [title, creator.slice(0, -1)]) {
      const found = ids(await search(q, 'newest'));
      expect(found).toContain(id);
      expect(found).toEqual(ids(await search(q, 'oldest')).reverse());
    }
  }
});

test('filters on a long history find just the records that match', async () => {
  const { readAll } = await clientOf(cast.prolific);
  const posts = (query) => readAll('GET /users/:handle/posts', { params: cast.prolific, query });
  const all = await posts({});
  const {
    type,
    genres: [genre],
    releaseYear,
  } = all.at(-1).work;
  const decadeOf = (year) => Math.floor(year / 10) * 10;
  const decade = decadeOf(releaseYear);
  for (const [query, matches] of [
    [{ genre }, (work) => work.genres.includes(genre)],
    [{ type, decade }, (work) => work.type === type && decadeOf(work.releaseYear) === decade],
    [{ type, genre }, (work) => work.type === type && work.genres.includes(genre)],
  ])
    expect(ids(await posts(query))).toEqual(ids(all.filter(({ work }) => matches(work))));
});

test('large counts equal their lists, when members are blocked, hidden or both', async () => {
  const { avid, famous, hitPostId: id } = cast;
  const viewer = await clientOf(avid);
  const followers = () => viewer.readAll('GET /users/:handle/followers', { params: famous });
  const comments = () => viewer.readAll('GET /posts/:id/comments', { params: { id } });
  const [fans, remarks] = [await followers(), await comments()];
  for (const [blocker, blocked] of [
    [avid, fans[0]],
    [fans[0], avid],
    [avid, fans[1]],
    [avid, remarks[0].author],
    [remarks[1].author, famous],
  ]) {
    await (await clientOf(blocker)).call('PUT /blocks/:userId', { params: { userId: blocked.id } });
  }
  await db.run(sql`UPDATE users SET hidden = true WHERE id IN (${fans[1].id}, ${fans[2].id})`);

  const { followerCount } = await viewer.call('GET /users/:handle', { params: famous });
  const { commentCount } = await viewer.call('GET /posts/:id', { params: { id } });
  expect(followerCount).toBeLessThanOrEqual(fans.length - 3);
  expect(await followers()).toHaveLength(followerCount);
  expect(commentCount).toBeLessThanOrEqual(remarks.length - 2);
  expect(await comments()).toHaveLength(commentCount);
});
