import type { Input, Work } from '@taste-archive/contract';
import { api } from '../client';
import { write, type Outcome } from '../write';

export type WorkFields = Input<'POST /works'>['body'];

export const addWork = (body: WorkFields): Outcome<Work> =>
  write({
    send: () => api('POST /works', { body }),
    outdates: ['GET /search/works'],
    inForm: true,
  });

export const setDismissed = (workId: string, dismissed: boolean): Outcome =>
  write({
    send: () =>
      api(dismissed ? 'PUT /dismissals/:workId' : 'DELETE /dismissals/:workId', {
        params: { workId },
      }),
    outdates: ['GET /recommendations'],
  });
