import { setTimeout } from 'node:timers/promises';
import withTimeout from 'p-timeout';
import { SECOND } from '../clock';
import { connect } from '../db/database';
import type { Queries } from '../db/queries';
import { sql } from '../db/sql';
import type { JobServices } from './job';
import { startWorker, type Worker } from './worker';

// graphile-worker leaves a dead server's job locked for four hours. So each worker also holds an
// advisory lock, which ends with its connection, and frees the jobs of any worker that holds none.
// A worker that loses that connection is cut off from the database, and a new one takes its place.

const HEARTBEAT = 2 * SECOND;
const PATIENCE = { milliseconds: 10 * SECOND };

const pause = (signal: AbortSignal): Promise<void> =>
  setTimeout(HEARTBEAT, undefined, { signal }).catch(() => {});

const announce = (session: Queries, worker: Worker): Promise<number> =>
  // A machine that vanishes closes no connection, so PostgreSQL is told not to wait for it.
  session.run(sql`
    SELECT pg_advisory_lock(hashtextextended(${worker.id}, 0)),
      set_config('idle_session_timeout', '40s', false)`);

const freeAbandonedJobs = (session: Queries, worker: Worker): Promise<number> =>
  // A new worker can take a job in the moment before it is announced.
  session.run(sql`
    WITH others AS MATERIALIZED (
      SELECT DISTINCT locked_by AS id FROM graphile_worker.jobs
      WHERE locked_by <> ${worker.id} AND locked_at < now() - interval '2 seconds')
    SELECT graphile_worker.force_unlock_workers(ARRAY[id]) FROM others
    WHERE pg_try_advisory_xact_lock(hashtextextended(id, 0))`);

/** Runs one worker, on connections of its own, until it is told to stop or anything fails. */
async function work(services: JobServices, stopping: AbortSignal): Promise<void> {
  const bulkDb = connect(services.bulkDb.url, 'bulk');
  let worker: Worker | undefined;
  try {
    await bulkDb.session(async (session) => {
      worker = await withTimeout<Worker>(startWorker({ ...services, bulkDb }), PATIENCE);
      await withTimeout(announce(session, worker), PATIENCE);
      while (!stopping.aborted) {
        worker.failed.throwIfAborted();
        await withTimeout(freeAbandonedJobs(session, worker), PATIENCE);
        await pause(stopping);
      }
      await withTimeout(worker.stop(), PATIENCE);
    });
    await bulkDb.close();
  } catch (err) {
    services.log.warn({ err }, 'Jobs were interrupted, and will resume');
    void worker?.stop();
    bulkDb.sever();
  }
}

export function startJobs(services: JobServices): { stop(): Promise<void> } {
  const stopping = new AbortController();
  const stopped = (async () => {
    while (!stopping.signal.aborted) {
      await work(services, stopping.signal);
      await pause(stopping.signal);
    }
  })();
  return {
    stop() {
      stopping.abort();
      return stopped;
    },
  };
}
