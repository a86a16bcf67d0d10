import { LIMITS, type Input, type ListItem, type Page } from '@taste-archive/contract';
import type { InfiniteData } from '@tanstack/react-query';
import { queryClient, queryKey } from './cache';
import { usePages, type PagedQuery } from './queries';

// A list is read whole, so that a work can be dragged from one end to the other.
const wholeList = (id: string): Input<'GET /lists/:id/items'> => ({
  params: { id },
  query: { limit: LIMITS.listItems },
});

const keyOf = (listId: string): unknown[] => queryKey('GET /lists/:id/items', wholeList(listId));

export const useListItems = (listId: string): PagedQuery<ListItem> =>
  usePages('GET /lists/:id/items', wholeList(listId));

export const cachedItems = (listId: string): ListItem[] =>
  queryClient.getQueryData<InfiniteData<Page<ListItem>>>(keyOf(listId))?.pages[0]?.items ?? [];

export function showItems(listId: string, items: ListItem[]): void {
  queryClient.setQueryData<InfiniteData<Page<ListItem>>>(
    keyOf(listId),
    (data) => data && { ...data, pages: [{ items, nextCursor: null }] },
  );
}
