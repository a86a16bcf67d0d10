import type { Input, Page, Reply, Route } from '@taste-archive/contract';
import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { isOnline } from '@/device/online';
import { queryClient, queryKey } from './cache';
import { api } from './client';
import { firstPage } from './saved-cache';

type ReadRoute = Extract<Route, `GET ${string}`>;
type ItemOf<R extends Route> = Reply<R> extends Page<infer Item> ? Item : never;

interface Options {
  enabled?: boolean;
  /** While the input changes, the last reply stays on screen until the next arrives. */
  steady?: boolean;
  /** Not worth keeping: it is dropped soon after use, and never saved on the device. */
  fleeting?: boolean;
}

const read = api as (route: Route, input: unknown) => Promise<unknown>;

const baseOptions = (route: Route, input: unknown, { enabled, steady, fleeting }: Options) => ({
  queryKey: queryKey(route, input),
  enabled,
  // Offline the next reply will not come, and the last would pass for it.
  ...(steady && isOnline() && { placeholderData: keepPreviousData }),
  ...(fleeting && { gcTime: 60_000, meta: { fleeting } }),
});

export function useReply<R extends ReadRoute>(
  route: R,
  input: Input<R>,
  options: Options & { pollMs?: (reply: Reply<R> | undefined) => number | false } = {},
): UseQueryResult<Reply<R>> {
  return useQuery<Reply<R>>({
    ...baseOptions(route, input, options),
    queryFn: () => read(route, input) as Promise<Reply<R>>,
    refetchInterval: ({ state }) => options.pollMs?.(state.data),
  });
}

/** A screen is drawn again when one of these changes, and not each time a page is asked for. */
const WATCHED = [
  'data',
  'dataUpdatedAt',
  'error',
  'isPaused',
  'hasNextPage',
  'isFetchNextPageError',
] as const;

export type PagedQuery<Item> = Pick<
  UseInfiniteQueryResult<Item[]>,
  (typeof WATCHED)[number] | 'refetch' | 'fetchNextPage'
> & {
  /** What the server had to say about these results. */
  note?: string;
  loadMore: () => Promise<unknown>;
  refresh: () => Promise<unknown>;
};

const allItems = <Item>({ pages }: InfiniteData<Page<Item>>): Item[] =>
  pages.flatMap(({ items }) => items);

export function usePages<R extends ReadRoute>(
  route: R,
  input: Input<R>,
  options: Options = {},
): PagedQuery<ItemOf<R>> {
  const { params, query: filters } = input as { params?: object; query?: object };
  const query = useInfiniteQuery({
    ...baseOptions(route, input, options),
    queryFn: ({ pageParam }) =>
      read(route, { params, query: { ...filters, cursor: pageParam ?? undefined } }) as Promise<
        Page<ItemOf<R>>
      >,
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: allItems,
    notifyOnChangeProps: [...WATCHED],
    // A refetch reads every loaded page in turn, which is too much for a mere glance away.
    refetchOnWindowFocus: ({ state }) => (state.data?.pages.length ?? 0) <= 2,
  });
  return {
    ...query,
    note: queryClient.getQueryData<InfiniteData<{ note?: string }>>(queryKey(route, input))
      ?.pages[0]?.note,
    async loadMore() {
      const state = queryClient.getQueryState(queryKey(route, input));
      // A refetch under way is left to finish, or its news would be lost.
      if (state?.fetchStatus === 'fetching' && !state.fetchMeta?.fetchMore)
        await query.refetch({ cancelRefetch: false });
      return query.fetchNextPage({ cancelRefetch: false });
    },
    /** Starts again from the first page, along with whatever else the screen shows about its subject. */
    refresh() {
      queryClient.setQueryData<InfiniteData<unknown>>(
        queryKey(route, input),
        (data) => data && firstPage(data),
      );
      const subject = JSON.stringify(params);
      return queryClient.refetchQueries({
        type: 'active',
        predicate: ({ queryKey: [otherRoute, other] }) =>
          params
            ? JSON.stringify((other as { params?: object }).params) === subject
            : otherRoute === route,
      });
    },
  };
}
