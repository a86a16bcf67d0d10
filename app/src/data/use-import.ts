import type { Import } from '@taste-archive/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { refresh } from './cache';
import { useReply } from './queries';

const POLL_MS = 500;

export const isRunning = (run: Import | undefined): boolean =>
  run?.state === 'matching' || run?.state === 'applying';

/** Follows an import while its job runs. When the job ends, anything may have changed. */
export function useImport(id: string): UseQueryResult<Import> {
  const query = useReply(
    'GET /imports/:id',
    { params: { id } },
    { fleeting: true, pollMs: (run) => isRunning(run) && POLL_MS },
  );
  const running = isRunning(query.data);
  useEffect(() => (running ? () => void refresh('everything') : undefined), [running]);
  return query;
}
