import type { ReactNode } from 'react';
import { Provider } from 'react-redux';
import { useConnectivityMonitor } from './effects/useConnectivityMonitor';
import { useForegroundMonitor } from './effects/useForegroundMonitor';
import { useLiveUpdates } from './effects/useLiveUpdates';
import type { AppStore } from './types';

function StoreEffects() {
  useConnectivityMonitor();
  useForegroundMonitor();
  useLiveUpdates();
  return null;
}

interface Props {
  store: AppStore;
  children: ReactNode;
}

/** Provides the store, and keeps it in step with the device and the server. */
export function StoreProvider({ store, children }: Props) {
  return (
    <Provider store={store}>
      <StoreEffects />
      {children}
    </Provider>
  );
}
