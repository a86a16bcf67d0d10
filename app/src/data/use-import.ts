import type { Import } from '@taste-archive/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import { atom, useAtom, useSetAtom } from 'jotai';
import { useEffect } from 'react';
import { refresh } from './cache';
import { useReply } from './queries';

const POLL_MS = 500;

const runningIdAtom = atom('');

export const isRunning = (run: Import | undefined): boolean =>
  run?.state === 'matching' || run?.state === 'applying';

const usePolledImport = (id: string): UseQueryResult<Import> =>
  useReply(
    'GET /imports/:id',
    { params: { id } },
    { enabled: id !== '', fleeting: true, pollMs: (run) => isRunning(run) && POLL_MS },
  );

export function useImport(id: string): UseQueryResult<Import> {
  const query = usePolledImport(id);
  const running = isRunning(query.data);
  const setRunningId = useSetAtom(runningIdAtom);
  useEffect(() => {
    if (running) setRunningId(id);
  }, [running, id, setRunningId]);
  return query;
}

/** Follows a running import wherever the member goes. When its job ends, anything may have changed. */
export function useRefreshAfterImport(): void {
  const [id, setId] = useAtom(runningIdAtom);
  const running = isRunning(usePolledImport(id).data);
  useEffect(() => {
    if (!id || running) return;
    setId('');
    void refresh('everything');
  }, [id, running, setId]);
}
