import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';
import { api, createHttpClient, sessionRejected } from '../api';
import type { AppConfig } from '../config';
import type { DeviceLocale, Services } from '../services';
import { setLanguage } from './preferencesSlice';
import { createRootReducer } from './rootReducer';
import { endSession, restoreSession } from './sessionThunks';
import { createSessionTokens } from './sessionTokens';
import type { AppDispatch, AppStore, RootState, ThunkContext } from './types';

const languages = ['en', 'fr', 'rw'] as const;

function findDeviceLanguage(locale: DeviceLocale) {
  return locale
    .getLanguageCodes()
    .map((code) => languages.find((language) => language === code))
    .find(Boolean);
}

function createListeners() {
  const listeners = createListenerMiddleware<RootState, AppDispatch>();
  listeners.startListening({
    actionCreator: sessionRejected,
    effect: (_action, { dispatch }) =>
      dispatch(endSession({ hasExpired: true })),
  });
  return listeners;
}

/** Creates the store, and starts to restore its state from the device. */
export function createAppStore(
  services: Services,
  config: AppConfig
): AppStore {
  const context: ThunkContext = {
    httpClient: createHttpClient(config.apiUrl, services.httpAdapter),
    services,
    sessionTokens: createSessionTokens(services.secureStorage),
  };
  const store = configureStore({
    reducer: createRootReducer(services.storage),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: context },
        // Both checks walk the whole response cache on every action.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(createListeners().middleware)
        .concat(api.middleware),
  });

  // A stored language replaces this default.
  store.dispatch(setLanguage(findDeviceLanguage(services.locale) ?? 'en'));
  persistStore(store, null, () => store.dispatch(restoreSession()));
  return store;
}
