import type { UseQueryResult } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { Awaiting } from '@/ui/Awaiting';
import { Screen } from '@/ui/Screen';

interface Props<Data> {
  title: string;
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** Waits for fresh data, so that saving cannot put back what was since changed on another device. */
export function LoadedForm<Data>({ title, query, children }: Props<Data>): ReactNode {
  const { data, isFetching, isFetchedAfterMount } = query;
  // Once open, it stays so through any later fetch.
  const [open, setOpen] = useState(false);
  if (!open && data && (isFetchedAfterMount || !isFetching)) setOpen(true);
  if (open && data) return children(data);
  return (
    <Screen kind="form" title={title}>
      <Awaiting query={query} shape="row" count={1} />
    </Screen>
  );
}
