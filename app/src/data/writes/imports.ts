import type { Import, ImportTitle, Visibility, Work } from '@taste-archive/contract';
import type { PickedFile } from '@/device/pick-document';
import { queryClient, queryKey } from '../cache';
import { dropCached, patchCached } from '../cached-things';
import { api, fileForm } from '../client';
import { write, type Outcome } from '../write';

const showImport = (run: Import): unknown =>
  queryClient.setQueryData(queryKey('GET /imports/:id', { params: { id: run.id } }), run);

const advance = (send: () => Promise<Import>): Outcome<Import> =>
  write({ send, onDone: showImport, outdates: 'everything' });

export const uploadImport = (file: PickedFile): Outcome<Import> =>
  write({
    send: () => api('POST /imports', { body: fileForm(file) }),
    onDone: showImport,
    outdates: ['GET /imports'],
    inForm: true,
  });

export const applyImport = (id: string, visibility: Visibility): Outcome =>
  advance(() => api('POST /imports/:id/apply', { params: { id }, body: { visibility } }));

export const publishImport = (id: string): Outcome =>
  advance(() => api('POST /imports/:id/publish', { params: { id } }));

export const undoImport = (id: string): Outcome =>
  advance(() => api('POST /imports/:id/undo', { params: { id } }));

export const discardImport = (id: string): Outcome =>
  write({
    send: () => api('DELETE /imports/:id', { params: { id } }),
    onDone: () => dropCached(id),
  });

export function pickWork(id: string, title: ImportTitle, work: Work | null): Outcome {
  const show = (shown: Work | null) => () =>
    patchCached<ImportTitle>(title.id, 'candidates', () => ({ work: shown }));
  return write({
    send: () =>
      api('PUT /imports/:id/titles/:titleId', {
        params: { id, titleId: title.id },
        body: { workId: work?.id ?? null },
      }),
    optimistic: { target: title.id, show: show(work), undo: show(title.work) },
    outdates: ['GET /imports/:id'],
  });
}
