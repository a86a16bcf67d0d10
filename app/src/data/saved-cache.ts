import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type {
  DehydratedState,
  InfiniteData,
  Query,
  QueryCacheNotifyEvent,
} from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
  type PersistedClient,
} from '@tanstack/react-query-persist-client';
import { storage } from '@/device/storage';
import { queryClient, refresh } from './cache';

/** Raise it when a screen comes to need a field that older saved replies lack. */
const VERSION = 1;
export const MOST_SAVED_CHARACTERS = 500_000;
const SAVED_FIRST = ['GET /feed', 'GET /me'];

type SavedQuery = DehydratedState['queries'][number];

export const firstPage = <Page>({ pages, pageParams }: InfiniteData<Page>): InfiniteData<Page> => ({
  pages: pages.slice(0, 1),
  pageParams: pageParams.slice(0, 1),
});

function shorten({ state, ...query }: SavedQuery): SavedQuery {
  const data =
    'pages' in (state.data as object) ? firstPage(state.data as InfiniteData<unknown>) : state.data;
  return {
    ...query,
    state: { ...state, data, status: 'success', error: null, fetchFailureReason: null },
  };
}

const rank = ({ queryKey }: SavedQuery): number => SAVED_FIRST.indexOf(queryKey[0] as string);

/** Keeps the account, the feeds, then the latest screens, one page of each, up to the bound. */
function serialize(client: PersistedClient): string {
  const byWorth = [...client.clientState.queries].sort(
    (a, b) => rank(b) - rank(a) || b.state.dataUpdatedAt - a.state.dataUpdatedAt,
  );
  const queries: SavedQuery[] = [];
  let room = MOST_SAVED_CHARACTERS;
  for (const query of byWorth.map(shorten)) {
    room -= JSON.stringify(query).length;
    if (room < 0) break;
    queries.push(query);
  }
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

const shouldDehydrateQuery = ({ state, meta }: Query): boolean =>
  state.data !== undefined && !meta?.fleeting;

/** A save holds up the screen, so scrolling and searching, which add nothing to it, cause none. */
function outdatesSave(event: QueryCacheNotifyEvent): boolean {
  if (event.query.meta?.fleeting) return false;
  if (event.type !== 'updated') return event.type === 'removed';
  const { action, query } = event;
  if (action.type !== 'success') return action.type === 'setState';
  return action.manual === true || !query.state.fetchMeta?.fetchMore;
}

const persister = createAsyncStoragePersister({ storage, key: 'cache', serialize });
let stopSaving: (() => void) | undefined;

export async function openSavedCache(memberId: string): Promise<void> {
  const options = { queryClient, persister, buster: `${VERSION}/${memberId}` };
  // An unreadable cache has been removed by the time this rejects, and the server has it all.
  await persistQueryClientRestore({ ...options, maxAge: Infinity }).catch(() => {});
  await refresh('everything');
  stopSaving?.();
  stopSaving = queryClient.getQueryCache().subscribe((event) => {
    if (outdatesSave(event))
      void persistQueryClientSave({ ...options, dehydrateOptions: { shouldDehydrateQuery } });
  });
}

export async function eraseSavedCache(): Promise<void> {
  // Cleared while still subscribed, so that a save that is waiting its turn writes nothing.
  queryClient.clear();
  stopSaving?.();
  await persister.removeClient();
}
