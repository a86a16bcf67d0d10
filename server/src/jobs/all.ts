import { avatarsJob } from '../privileged/avatars/files';
import { eraseJob } from '../privileged/deletion/erase';
import { recommendationsJob } from '../privileged/recommendations/job';
import { tidyJob } from '../privileged/sign-in/tidy';
import type { Job } from './job';

export const JOBS: Record<string, Job> = {
  avatars: avatarsJob,
  erase: eraseJob,
  recommendations: recommendationsJob,
  tidy: tidyJob,
};
