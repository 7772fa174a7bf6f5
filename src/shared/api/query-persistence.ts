import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { DehydratedState, InfiniteData, QueryClient } from '@tanstack/react-query';
import { type PersistedClient, persistQueryClient } from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';

import { CACHE_MAX_AGE_MS } from './query-client';
import { queryKeys } from './query-keys';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** `false` keeps a query off the disk: searches, previews and the device's own state. */
      persist?: boolean;
    };
  }
}

export const CACHE_STORAGE_KEY = 'queryCache';

/** In characters. Android cannot read an AsyncStorage value above 2 MB. */
export const MAX_CACHE_LENGTH = 500_000;

/** The app cannot open offline without these, so they are never evicted. */
const PINNED_DOMAINS: readonly unknown[] = [queryKeys.profile.all[0], queryKeys.cards.all[0]];

type DehydratedQuery = DehydratedState['queries'][number];

/**
 * Restores the stored queries into `queryClient`, then stores each change. Resolves to a function
 * that stops storing and deletes the stored copy.
 */
export async function startQueryPersistence(
  queryClient: QueryClient,
): Promise<() => Promise<void>> {
  const persister = createAsyncStoragePersister({
    storage: AsyncStorage,
    key: CACHE_STORAGE_KEY,
    serialize: serializeCache,
  });
  const [unsubscribe, restoration] = persistQueryClient({
    queryClient,
    persister,
    maxAge: CACHE_MAX_AGE_MS,
    // Another version of the app may expect other response shapes.
    buster: Constants.expoConfig?.version,
    dehydrateOptions: {
      // The default would drop a query whose last refetch failed, although it still has data.
      shouldDehydrateQuery: ({ state, meta }) =>
        state.data !== undefined && meta?.persist !== false,
      shouldDehydrateMutation: () => false,
    },
  });
  // The library deletes a stored copy that it cannot read, and the cache starts empty.
  await restoration.catch(() => undefined);

  return async () => {
    unsubscribe();
    await persister.removeClient();
  };
}

export function deletePersistedQueries(): Promise<void> {
  return AsyncStorage.removeItem(CACHE_STORAGE_KEY);
}

/** Keeps the most recently updated queries that fit into `MAX_CACHE_LENGTH`. */
function serializeCache(client: PersistedClient): string {
  const candidates = client.clientState.queries.map(compactQuery).sort(compareByPriority);
  const queries: DehydratedQuery[] = [];
  let totalLength = 0;
  for (const query of candidates) {
    const length = JSON.stringify(query).length;
    if (totalLength + length <= MAX_CACHE_LENGTH) {
      queries.push(query);
      totalLength += length;
    }
  }
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

function compareByPriority(first: DehydratedQuery, second: DehydratedQuery): number {
  return (
    Number(isPinned(second)) - Number(isPinned(first)) ||
    second.state.dataUpdatedAt - first.state.dataUpdatedAt
  );
}

function isPinned(query: DehydratedQuery): boolean {
  return PINNED_DOMAINS.includes(query.queryKey[0]);
}

/** Drops the error of a failed refetch, and every page of a paged list but the first. */
function compactQuery(query: DehydratedQuery): DehydratedQuery {
  const { data } = query.state;
  return {
    ...query,
    state: {
      ...query.state,
      status: 'success',
      error: null,
      fetchFailureReason: null,
      data: isInfiniteData(data)
        ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) }
        : data,
    },
  };
}

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}
