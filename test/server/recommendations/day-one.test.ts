import { countBy } from 'es-toolkit';
import { expect, test } from 'vitest';
import { sql } from '../../../server/src/db/sql';
import { loadBundledCatalog } from '../../../server/src/privileged/catalog/bundled';
import { openWorld } from '../world';
import { forYou } from './for-you';

const world = await openWorld();
await loadBundledCatalog(world.db);

test.each([
  {
    taste: 'Korean drama',
    type: 'series',
    titles: ['Crash Landing on You', 'Reply 1988', 'My Mister'],
    fits: sql`original_title ~ '[가-힣]'`,
  },
  {
    taste: 'anime',
    type: 'series',
    titles: ['Attack on Titan', 'Cowboy Bebop', 'Neon Genesis Evangelion'],
    fits: sql`original_title ~ '[ぁ-龥]'`,
  },
  {
    taste: 'horror',
    type: 'film',
    titles: ['The Shining', 'Hereditary', 'The Thing'],
    fits: sql`'horror' = ANY (genres)`,
  },
  {
    taste: 'jazz and soul',
    type: 'music',
    titles: ['Kind of Blue', 'A Love Supreme', "What's Going On"],
    fits: sql`genres && '{jazz,soul}'`,
  },
])(
  'with no community, a taste for $taste gets a fitting and varied row',
  async ({ type, titles, fits }) => {
    const member = await world.member({ favouriteGenres: ['drama', 'comedy', 'action'] });
    for (const title of titles) {
      const work = await world.db.one(
        sql`SELECT id FROM works WHERE type = ${type} AND title = ${title}`,
      );
      await member.post(work, { visibility: 'private' });
    }

    const { works } = await forYou(member);
    const fitting = await world.db.all(
      sql`SELECT FROM works WHERE id = ANY (${works.map(({ work }) => work.id)}) AND ${fits}`,
    );
    const mostOfOne = (key) => Math.max(...Object.values(countBy(works, key)));
    expect(fitting.length).toBeGreaterThanOrEqual(16);
    expect(mostOfOne(({ work }) => work.type)).toBeLessThan(20);
    expect(mostOfOne(({ work }) => work.creator)).toBeLessThanOrEqual(4);
    expect(mostOfOne(({ reason }) => reason)).toBeLessThanOrEqual(4);
  },
);

test.each([
  ['jazz', 'Kind of Blue', 'Whiplash'],
  ['rock', 'Abbey Road', 'Daisy Jones & the Six'],
  ['hip hop', 'Illmatic', 'Atlanta'],
])('with no community, a %s album leads to a story about that music', async (_, album, story) => {
  const params = await world.db.one(
    sql`SELECT id FROM works WHERE type = 'music' AND title = ${album}`,
  );
  const member = await world.member();
  const { items } = await member.call('GET /works/:id/related', { params });
  expect(items.map(({ title }) => title)).toContain(story);
});
