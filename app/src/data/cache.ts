import type { Route } from '@taste-archive/contract';
import { QueryCache, QueryClient } from '@tanstack/react-query';
import { showToast } from '@/device/toast';

const SECOND = 1000;

export const queryClient = new QueryClient({
  // The client has already retried what is worth retrying.
  defaultOptions: { queries: { retry: false, staleTime: 10 * SECOND, gcTime: 24 * 3600 * SECOND } },
  queryCache: new QueryCache({
    onError(error, query) {
      // What is gone must not live on in the cache.
      if (error.isGone) query.setState({ data: undefined });
      else if (query.state.data !== undefined && error.code !== 'unauthorized')
        showToast(error.message);
    },
  }),
});

export const queryKey = (route: Route, input: unknown = {}): unknown[] => [route, input];

/** Fetches these routes again: now where they are on screen, and elsewhere when next shown. */
export const refresh = (routes: readonly Route[] | 'everything'): Promise<void> =>
  queryClient.invalidateQueries({
    predicate: ({ queryKey: [route] }) =>
      routes === 'everything' || routes.includes(route as Route),
  });
