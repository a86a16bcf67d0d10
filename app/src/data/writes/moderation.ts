import type { Input, ReportAction, Work } from '@taste-archive/contract';
import { dropCached } from '../cached-things';
import { api } from '../client';
import { write, type Outcome } from '../write';
import type { WorkFields } from './works';

export const judgeReport = (id: string, action: ReportAction): Outcome =>
  write({
    send: () => api('POST /moderation/reports/:id', { params: { id }, body: { action } }),
    onDone: () => dropCached(id),
    outdates: 'everything',
  });

export const mergeWorks = (body: Input<'POST /moderation/merges'>['body']): Outcome =>
  write({ send: () => api('POST /moderation/merges', { body }), outdates: 'everything' });

export const correctWork = (id: string, body: WorkFields): Outcome<Work> =>
  write({
    send: () => api('PUT /moderation/works/:id', { params: { id }, body }),
    outdates: 'everything',
    inForm: true,
  });
