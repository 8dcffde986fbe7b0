import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { QueryClient } from '@tanstack/react-query';
import { type PersistedClient, persistQueryClient } from '@tanstack/react-query-persist-client';
import type { KeyValueStorage } from '@/api/storage/member-storage';
import { noop, orderBy } from '@/tree-shaken/es-toolkit';

type StoredQuery = PersistedClient['clientState']['queries'][number];

/** At three UTF-8 bytes a character, this stays under Android's 2 MB for one AsyncStorage value. */
export const MAX_PERSISTED_CHARACTER_COUNT = 600_000;
/** Increment when a persisted response changes shape. */
const CACHE_VERSION = '1';

/** Keeps the data of a query whose last refetch failed, and marks it for a refetch after the restart. */
function resetQueryStatus(query: StoredQuery): StoredQuery {
  return {
    ...query,
    state: { ...query.state, status: 'success', error: null, fetchFailureReason: null, isInvalidated: true },
  };
}

/** Serialises the most recently updated queries that fit in `MAX_PERSISTED_CHARACTER_COUNT`. */
function serializeWithinLimit(client: PersistedClient): string {
  const newestFirst = orderBy(client.clientState.queries, [(query) => query.state.dataUpdatedAt], ['desc']);
  const queries: StoredQuery[] = [];
  let freeCharacterCount = MAX_PERSISTED_CHARACTER_COUNT;
  for (const query of newestFirst.map(resetQueryStatus)) {
    const characterCount = JSON.stringify(query).length;
    if (characterCount > freeCharacterCount) continue;
    queries.push(query);
    freeCharacterCount -= characterCount;
  }
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}

/** Restores the `PERSISTED_QUERY` queries from `storage` and saves their changes. Returns the stop function. */
export function startQueryPersistence(queryClient: QueryClient, storage: KeyValueStorage): () => void {
  const [stopPersistence, restoration] = persistQueryClient({
    queryClient,
    persister: createAsyncStoragePersister({ storage, key: 'queries', serialize: serializeWithinLimit }),
    buster: CACHE_VERSION,
    maxAge: Infinity,
    hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
    dehydrateOptions: {
      shouldDehydrateQuery: (query) => query.meta?.isPersisted === true && query.state.data !== undefined,
    },
  });
  // The library discards an unreadable cache, and the queries then load from the server.
  restoration.catch(noop);
  return stopPersistence;
}
