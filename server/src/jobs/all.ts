import { applyImportJob, expireImportsJob, previewImportJob } from '../features/imports/jobs';
import { avatarsJob } from '../privileged/avatars/files';
import { eraseJob } from '../privileged/deletion/erase';
import { recommendationsJob } from '../privileged/recommendations/job';
import { searchOrderJob } from '../privileged/search-order';
import { tidyJob } from '../privileged/sign-in/tidy';
import { undoImportJob } from '../privileged/undo-import/works';
import { talliesJob } from '../privileged/tallies';
import type { Job } from './job';

export const JOBS: Record<string, Job> = {
  'apply-import': applyImportJob,
  avatars: avatarsJob,
  erase: eraseJob,
  'expire-imports': expireImportsJob,
  'preview-import': previewImportJob,
  recommendations: recommendationsJob,
  'search-order': searchOrderJob,
  tallies: talliesJob,
  tidy: tidyJob,
  'undo-import': undoImportJob,
};
