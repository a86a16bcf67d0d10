import { EventEmitter } from 'node:events';
import { Logger, parseCronItems, run, type WorkerEvents } from 'graphile-worker';
import { JOBS } from './all';
import type { JobServices } from './job';

export interface Worker {
  /** What its jobs are locked by. */
  id: string;
  /** Aborts once the queue may hold a job for it that it is not running. */
  failed: AbortSignal;
  /** Takes no more jobs, and waits for the running ones. */
  stop(): Promise<void>;
}

export async function startWorker(services: JobServices): Promise<Worker> {
  const jobs = Object.entries(JOBS);
  const failure = new AbortController();
  const fail = ({ error }: { error: unknown }): void => failure.abort(error);
  let id = '';

  const events = new EventEmitter() as WorkerEvents;
  events.on('pool:create', ({ workerPool }) => (id = workerPool.id));
  events.on('worker:getJob:error', fail);
  events.on('pool:fatalError', fail);
  events.on('stop', () => failure.abort());
  events.on('job:error', ({ job, error }) =>
    services.log.error(
      { err: error, job: job.task_identifier, attempt: job.attempts },
      'A job failed',
    ),
  );

  const runner = await run({
    pgPool: services.bulkDb.pool,
    concurrency: 2,
    noHandleSignals: true,
    events,
    // Its own lines quote errors whole.
    logger: new Logger(() => () => {}),
    // Unless they are batched, a job's result that cannot be saved ends the process.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    taskList: Object.fromEntries(
      jobs.map(([name, job]) => [name, (payload) => job.run(services, payload)]),
    ),
    parsedCronItems: parseCronItems(
      jobs.flatMap(([task, { schedule }]) => (schedule ? { task, match: schedule } : [])),
    ),
  });
  // Stopping a runner that has stopped by itself is refused.
  return { id, failed: failure.signal, stop: () => runner.stop().catch(() => {}) };
}
