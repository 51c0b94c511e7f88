import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { DehydratedState, InfiniteData } from '@tanstack/react-query';
import {
  type PersistedClient,
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';

import { queryClient } from '@/shared/api/query-client';
import { isRecordGone } from '@/shared/api/request-error';

/** Raise this when a cached response changes shape; an older cache is then dropped. */
export const CACHE_VERSION = '1';

/** Android reads at most 2 MB an entry, and a Cyrillic letter takes two bytes. */
const MAX_CACHE_CHARACTERS = 900_000;

type DehydratedQuery = DehydratedState['queries'][number];

/** Restores the cache under `key` and saves it on every change. Returns a function that stops saving. */
export async function persistCache(key: string): Promise<() => void> {
  let isStopped = false;
  const persister = createAsyncStoragePersister({
    key,
    serialize: serializeCache,
    storage: {
      getItem: (name) => AsyncStorage.getItem(name),
      removeItem: (name) => AsyncStorage.removeItem(name),
      // Writes are throttled, and a late one must not bring a signed-out account's data back.
      setItem: async (name, value) => (isStopped ? undefined : AsyncStorage.setItem(name, value)),
    },
  });
  const options = { queryClient, persister, buster: CACHE_VERSION };
  // A failed restore has already removed the corrupt entry, and the app starts with an empty cache.
  await persistQueryClientRestore({ ...options, maxAge: Infinity }).catch(() =>
    queryClient.clear(),
  );
  const unsubscribe = persistQueryClientSubscribe({
    ...options,
    dehydrateOptions: {
      // The default keeps only successful queries, and would lose the data after one failed refresh.
      shouldDehydrateQuery: ({ state, meta, gcTime }) =>
        state.data !== undefined &&
        !isRecordGone(state.error) &&
        meta?.isTransient !== true &&
        // A query that ends with its screen would be restored without that limit.
        gcTime !== 0,
      shouldDehydrateMutation: () => false,
    },
  });
  return () => {
    isStopped = true;
    unsubscribe();
  };
}

/** Keeps the first page of each list. Past the size limit, general keys win over detailed ones, then newer data. */
export function serializeCache(client: PersistedClient): string {
  const byPriority = client.clientState.queries
    .map(trimQuery)
    .sort(
      (a, b) =>
        a.queryKey.length - b.queryKey.length || b.state.dataUpdatedAt - a.state.dataUpdatedAt,
    );
  let characterCount = 0;
  const queries = byPriority.filter((query) => {
    const length = JSON.stringify(query).length;
    if (characterCount + length > MAX_CACHE_CHARACTERS) return false;
    characterCount += length;
    return true;
  });
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

function trimQuery(query: DehydratedQuery): DehydratedQuery {
  const { data } = query.state;
  return {
    ...query,
    state: {
      ...query.state,
      data: isPaged(data)
        ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) }
        : data,
      status: 'success',
      isInvalidated: false,
      error: null,
      fetchFailureReason: null,
    },
  };
}

function isPaged(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pages' in data;
}
