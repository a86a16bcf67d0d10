import type { Services } from '../services';

export type JobServices = Pick<Services, 'bulkDb' | 'media' | 'clock' | 'log'>;

/** A job that fails runs again later, so it must be safe to repeat. */
export interface Job {
  /** A crontab pattern, in UTC. Without one, the job runs when it is enqueued. */
  schedule?: string;
  run(services: JobServices, payload: unknown): Promise<void>;
}
