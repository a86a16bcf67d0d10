import { ApiError, type Route } from '@taste-archive/contract';
import { QueryCache, QueryClient } from '@tanstack/react-query';
import { showToast } from '@/device/toast';

const SECOND = 1000;

const codeOf = (error: Error | null): string | undefined =>
  error instanceof ApiError ? error.code : undefined;

export const isGone = (error: Error | null): boolean =>
  codeOf(error) === 'not_found' || codeOf(error) === 'forbidden';

export const queryClient = new QueryClient({
  // The client has already retried what is worth retrying.
  defaultOptions: { queries: { retry: false, staleTime: 10 * SECOND, gcTime: 24 * 3600 * SECOND } },
  queryCache: new QueryCache({
    onError(error, query) {
      // What was deleted, hidden or blocked must not live on in the cache.
      if (isGone(error)) query.setState({ data: undefined });
      else if (query.state.data !== undefined && codeOf(error) !== 'unauthorized')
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
