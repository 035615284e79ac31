import { combineReducers } from '@reduxjs/toolkit';
import { QueryStatus } from '@reduxjs/toolkit/query';
import {
  createTransform,
  type PersistedState,
  persistReducer,
} from 'redux-persist';
import { api } from '../api';
import type { KeyValueStorage } from '../services';
import { connectivitySlice } from './connectivitySlice';
import { notificationsSlice } from './notificationsSlice';
import { preferencesSlice } from './preferencesSlice';
import { receiptsSlice } from './receiptsSlice';
import { sessionSlice } from './sessionSlice';
import { ticketDraftsSlice } from './ticketDraftsSlice';

/** Increase this when a response changes shape, to discard stored responses. */
const CACHE_VERSION = 1;

type CachedQueries = ReturnType<typeof api.reducer>['queries'];

/** Keeps each query's last response, also during or after a failed refetch. */
function selectStorableQueries(queries: CachedQueries) {
  return Object.fromEntries(
    Object.entries(queries)
      .filter(([, query]) => query?.data !== undefined)
      .map(([cacheKey, query]) => [
        cacheKey,
        { ...query, status: QueryStatus.fulfilled, error: undefined },
      ])
  );
}

async function migrateCache(stored: PersistedState) {
  // Mutations are never stored, because their responses hold tokens.
  return stored?._persist.version === CACHE_VERSION
    ? { queries: {}, provided: {}, mutations: {}, ...stored }
    : undefined;
}

export function createRootReducer(storage: KeyValueStorage) {
  // With a timeout, a slow read would be replaced by the initial state.
  const persistence = { storage, timeout: 0 };

  return combineReducers({
    connectivity: connectivitySlice.reducer,
    notifications: notificationsSlice.reducer,
    preferences: persistReducer(
      { ...persistence, key: preferencesSlice.name },
      preferencesSlice.reducer
    ),
    receipts: persistReducer(
      { ...persistence, key: receiptsSlice.name },
      receiptsSlice.reducer
    ),
    session: persistReducer(
      { ...persistence, key: sessionSlice.name, whitelist: ['user'] },
      sessionSlice.reducer
    ),
    ticketDrafts: persistReducer(
      { ...persistence, key: ticketDraftsSlice.name },
      ticketDraftsSlice.reducer
    ),
    [api.reducerPath]: persistReducer<ReturnType<typeof api.reducer>>(
      {
        ...persistence,
        key: api.reducerPath,
        whitelist: ['queries', 'provided'],
        version: CACHE_VERSION,
        migrate: migrateCache,
        // The API merges stored responses itself, in extractRehydrationInfo.
        stateReconciler: false,
        transforms: [
          createTransform(selectStorableQueries, null, {
            whitelist: ['queries'],
          }),
        ],
      },
      api.reducer
    ),
  });
}
