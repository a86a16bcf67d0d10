import type { ArchiveKind, Artist, Route, Work } from '@taste-archive/contract';
import { showToast } from '@/device/toast';
import { patchCached } from '../cached-things';
import { api } from '../client';
import { write, type Outcome } from '../write';

function setArchived(
  { id, archived }: Work | Artist,
  kind: ArchiveKind | null,
  send: () => Promise<unknown>,
  outdates: Route[],
): Outcome {
  const show = (shown: ArchiveKind | null) => () =>
    patchCached<Work>(id, 'archived', () => ({ archived: shown }));
  return write({
    send,
    optimistic: { target: id, show: show(kind), undo: show(archived) },
    outdates: ['GET /users/:handle/archive', 'GET /recommendations', ...outdates],
  });
}

const WORK_PAGE: Route[] = ['GET /works/:id', 'GET /works/:id/archivers'];

export const archiveWork = (work: Work, kind: ArchiveKind, seenOn?: string[]): Outcome =>
  setArchived(
    work,
    kind,
    () => api('PUT /archive/works/:id', { params: { id: work.id }, body: { kind, seenOn } }),
    WORK_PAGE,
  );

export function unarchiveWork(work: Work): Outcome {
  const params = { id: work.id };
  async function send(): Promise<void> {
    // Only the work's page knows the entry's dates, which Undo has to bring back.
    const { archived: kind, seenOn } = await api('GET /works/:id', { params });
    await api('DELETE /archive/works/:id', { params });
    if (kind)
      showToast('Removed from your archive', {
        label: 'Undo',
        onPress: () => archiveWork({ ...work, archived: null }, kind, seenOn),
      });
  }
  return setArchived(work, null, send, WORK_PAGE);
}

export function archiveArtist(artist: Artist, kind: 'liked' | null): Outcome {
  const params = { id: artist.id };
  const send = (): Promise<unknown> =>
    kind
      ? api('PUT /archive/artists/:id', { params, body: { kind } })
      : api('DELETE /archive/artists/:id', { params });
  return setArchived(artist, kind, send, ['GET /artists/:id/archivers']);
}
