import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';
import { api, createHttpClient, sessionRejected } from '../api';
import type { AppConfig } from '../config';
import { i18n, languages } from '../i18n';
import type { DeviceLocale, Services } from '../services';
import { startOfflineListeners } from './offline/offlineListeners';
import { retainOfflineResponses } from './offline/offlineQueries';
import { createResponseStorage } from './offline/responseStorage';
import { selectLanguage, setLanguage } from './preferencesSlice';
import { createRootReducer } from './rootReducer';
import { selectUser } from './sessionSlice';
import { endSession, restoreSession } from './sessionThunks';
import { createSessionTokens } from './sessionTokens';
import type { AppDispatch, AppStore, RootState, ThunkContext } from './types';

function findDeviceLanguage(locale: DeviceLocale) {
  return locale
    .getLanguageCodes()
    .map((code) => languages.find((language) => language === code))
    .find(Boolean);
}

function createListeners({ responseStorage }: ThunkContext) {
  const listeners = createListenerMiddleware<RootState, AppDispatch>();
  listeners.startListening({
    actionCreator: sessionRejected,
    effect: (_action, { dispatch }) =>
      dispatch(endSession({ hasExpired: true })),
  });
  listeners.startListening({
    predicate: (_action, state) => selectLanguage(state) !== i18n.language,
    effect: async (_action, { getState }) => {
      await i18n.changeLanguage(selectLanguage(getState()));
    },
  });
  startOfflineListeners(listeners.startListening, responseStorage);
  return listeners;
}

/** Creates the store, and starts to restore its state from the device. */
export function createAppStore(
  services: Services,
  config: AppConfig
): AppStore {
  const context: ThunkContext = {
    flushSlices: () => persistor.flush(),
    httpClient: createHttpClient(config.apiUrl, services.httpAdapter),
    responseStorage: createResponseStorage(services, () => ({
      userId: selectUser(store.getState())?.id,
      apiState: store.getState().api,
    })),
    services,
    sessionTokens: createSessionTokens(services.secureStorage),
  };
  const store: AppStore = configureStore({
    reducer: createRootReducer(services.storage),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: context },
        // Both checks walk the whole response cache on every action.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(createListeners(context).middleware, retainOfflineResponses)
        .concat(api.middleware),
    // Notify subscribers in a microtask, instead of a frame later.
    enhancers: (getDefaultEnhancers) =>
      getDefaultEnhancers({ autoBatch: { type: 'tick' } }),
  });

  // A stored language replaces this default.
  store.dispatch(setLanguage(findDeviceLanguage(services.locale) ?? 'en'));
  const persistor = persistStore(store, null, () =>
    store.dispatch(restoreSession())
  );
  return store;
}
