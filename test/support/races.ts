import { setTimeout } from 'node:timers/promises';
import { sql } from '../../server/src/db/sql';

/**
 * Stages a race, so that it goes the same way on every run. While `lock` is held, each request is
 * started in turn and runs until it waits for a lock or ends. Then all are let go.
 */
export async function stageRace(db, lock, requests) {
  const replies = [];
  let unfinished = 0;
  const waiting = () =>
    db.run(sql`
      SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`);
  await db.transaction(async (tx) => {
    await tx.run(lock);
    for (const request of requests) {
      unfinished++;
      replies.push(request().finally(() => unfinished--));
      while ((await waiting()) < unfinished) await setTimeout(5);
    }
  });
  return Promise.all(replies);
}
