import { combineReducers } from '@reduxjs/toolkit';
import { persistReducer } from 'redux-persist';
import { api } from '../api';
import type { KeyValueStorage } from '../services';
import { connectivitySlice } from './connectivitySlice';
import { notificationsSlice } from './notificationsSlice';
import { preferencesSlice } from './preferencesSlice';
import { receiptsSlice } from './receiptsSlice';
import { sessionSlice } from './sessionSlice';
import { ticketDraftsSlice } from './ticketDraftsSlice';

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
    // Stored by offline/responseStorage.ts.
    [api.reducerPath]: api.reducer,
  });
}
