import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryStatus } from '@reduxjs/toolkit/query/react';
import { createTransform, persistReducer } from 'redux-persist';

import type { ApiError } from './api-error';
import type { ApiState } from './base-api';
import { api, OFFLINE_ENDPOINTS } from './cache-rules';

/** Increment when a cached response changes shape. A cache of another version is discarded. */
const CACHE_VERSION = 1;
/** Android reads at most 2 MB from one AsyncStorage row, and an Arabic character takes 2 bytes. */
export const MAX_CACHE_CHARACTERS = 700_000;
const WRITE_THROTTLE_MS = 200;

type Queries = ApiState['queries'];
type QueryEntry = NonNullable<Queries[string]>;

function isStorable(pair: [string, Queries[string]]): pair is [string, QueryEntry] {
  const [, entry] = pair;
  return (
    entry?.endpointName !== undefined &&
    entry.data !== undefined &&
    OFFLINE_ENDPOINTS.includes(entry.endpointName) &&
    (entry.error as ApiError | undefined)?.status !== 404
  );
}

/** Each write would otherwise serialise every entry once more, only to measure it. */
const lengthsByEntry = new WeakMap<QueryEntry, number>();

/** Returns the most recently fetched offline queries that fit in `MAX_CACHE_CHARACTERS`. */
function selectStoredQueries(queries: Queries): Queries {
  const newestFirst = Object.entries(queries)
    .filter(isStorable)
    .sort(([, a], [, b]) => Number(b.fulfilledTimeStamp) - Number(a.fulfilledTimeStamp));

  const storedQueries: Queries = {};
  let characterCount = 0;
  for (const [cacheKey, entry] of newestFirst) {
    // The last good response is stored even if its refetch is running or has failed.
    const storedEntry = { ...entry, status: QueryStatus.fulfilled, error: undefined } as QueryEntry;
    const entryLength =
      lengthsByEntry.get(entry) ?? cacheKey.length + JSON.stringify(storedEntry).length;
    lengthsByEntry.set(entry, entryLength);
    if (characterCount + entryLength <= MAX_CACHE_CHARACTERS) {
      storedQueries[cacheKey] = storedEntry;
      characterCount += entryLength;
    }
  }
  return storedQueries;
}

export function createPersistedApiReducer() {
  return persistReducer<ReturnType<typeof api.reducer>>(
    {
      key: api.reducerPath,
      storage: AsyncStorage,
      version: CACHE_VERSION,
      migrate: async (stored) => (stored?._persist.version === CACHE_VERSION ? stored : undefined),
      whitelist: ['queries', 'provided'],
      transforms: [createTransform(selectStoredQueries, null, { whitelist: ['queries'] })],
      // `extractRehydrationInfo` merges the stored cache.
      stateReconciler: false,
      throttle: WRITE_THROTTLE_MS,
      timeout: 0,
    },
    api.reducer,
  );
}
