import { tidyJob } from '../privileged/sign-in/tidy';
import type { Job } from './job';

export const JOBS: Record<string, Job> = {
  tidy: tidyJob,
};
