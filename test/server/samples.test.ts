import { SHARED_WORKS_FOR_MATCH } from '@taste-archive/contract';
import { expect, test } from 'vitest';
import { addSamples, SAMPLE_ADDRESSES } from '../../dev/samples';
import { ADDED_WORKS, POSTS } from '../../dev/samples/data';
import { sql } from '../../server/src/db/sql';
import { loadBundledCatalog } from '../../server/src/privileged/catalog/bundled';
import { openWorld } from './world';

const world = await openWorld();
await loadBundledCatalog(world.db);
// This fails if the samples name a work that the catalog lacks.
await addSamples({ ...world, bulkDb: world.db });
const [filmOwl, , moderator] = await Promise.all(
  Object.keys(SAMPLE_ADDRESSES).map((email) => world.signIn(email)),
);

test('the written posts are the newest in the feed', async () => {
  const { items } = await filmOwl.call('GET /feed', { query: { scope: 'everyone' } });
  expect(items.map(({ body }) => body)).toEqual(POSTS.slice(0, 20).map(({ body }) => body));
});

test('only the works that members add are outside the catalog', async () => {
  const added = await world.db.all(sql`SELECT title FROM works WHERE source = 'member'`);
  expect(added.map(({ title }) => title).sort()).toEqual(
    ADDED_WORKS.map(({ work }) => work.title).sort(),
  );
});

test.each(['works', 'artists', 'later', 'seen'])('an archive has %s', async (filter) => {
  const { items } = await filmOwl.call('GET /users/:handle/archive', {
    params: { handle: 'side_b' },
    query: { filter },
  });
  expect(items).not.toEqual([]);
});

test('tastes overlap enough to compare, and differ', async () => {
  const others = await world.db.all(
    sql`SELECT handle FROM users WHERE status = 'active' AND id <> ${filmOwl.id}`,
  );
  const matches = await Promise.all(
    others.map((params) => filmOwl.call('GET /users/:handle/match', { params })),
  );
  for (const { sharedCount } of matches)
    expect(sharedCount).toBeGreaterThanOrEqual(SHARED_WORKS_FOR_MATCH);
  expect(new Set(matches.map(({ band }) => band)).size).toBeGreaterThanOrEqual(3);
});

test('the moderator has reports and a deletion request waiting', async () => {
  const reports = await moderator.readAll('GET /moderation/reports');
  expect(reports.map(({ targetType }) => targetType).sort()).toEqual(['comment', 'post', 'work']);
  expect(await moderator.readAll('GET /moderation/deletions')).toMatchObject([
    { status: 'deletion_requested' },
  ]);
});
