import { Logger, parseCronItems, run, type Runner } from 'graphile-worker';
import { JOBS } from './all';
import type { JobServices } from './job';

export function startJobs(services: JobServices): Promise<Runner> {
  const jobs = Object.entries(JOBS);
  return run({
    pgPool: services.bulkDb.pool,
    concurrency: 2,
    noHandleSignals: true,
    logger: new Logger(
      () => (level: string, message) =>
        services.log[level === 'error' ? 'error' : 'debug'](message),
    ),
    taskList: Object.fromEntries(
      jobs.map(([name, job]) => [name, (payload) => job.run(services, payload)]),
    ),
    parsedCronItems: parseCronItems(
      jobs.flatMap(([task, { schedule }]) => (schedule ? { task, match: schedule } : [])),
    ),
  });
}
