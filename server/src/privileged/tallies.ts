import { sql } from '../db/sql';
import type { Job } from '../jobs/job';

const isBehind = sql`untallied = NOT concealed`;

/**
 * Takes the ratings of newly concealed members out of the tallies, and puts back those of members
 * who have returned. Until then each work's page corrects for them, which is exact but slower.
 */
export const talliesJob: Job = {
  schedule: '40 * * * *',
  async run({ bulkDb }) {
    const members = await bulkDb.all<{ id: string }>(sql`SELECT id FROM users WHERE ${isBehind}`);
    for (const { id } of members) {
      await bulkDb.transaction(async (tx) => {
        // FOR UPDATE is the one lock that the tally_ratings trigger waits for.
        await tx.run(sql`SELECT FROM users WHERE id = ${id} FOR UPDATE`);
        await tx.run(sql`
          WITH settled AS (
            UPDATE users SET untallied = concealed WHERE id = ${id} AND ${isBehind} RETURNING concealed)
          INSERT INTO rating_tallies AS tally
          SELECT work_id, rating, sum(CASE WHEN concealed THEN -1 ELSE 1 END) FROM settled, posts
          WHERE author_id = ${id} AND published AND rating IS NOT NULL
          GROUP BY work_id, rating ORDER BY work_id, rating
          ON CONFLICT (work_id, rating) DO UPDATE SET count = tally.count + excluded.count`);
      });
    }
  },
};
