import { type ReactNode, useState } from 'react';
import { StatusBar } from 'react-native';
import { AppProviders } from './AppProviders';
import { ErrorBoundary } from './components/crash';
import type { AppConfig } from './config';
import { RootNavigator } from './navigation';
import type { Services } from './services';
import { createAppStore } from './store';

interface Props {
  services: Services;
  config: AppConfig;
  /** Rendered beside the screens, with access to the store and the services. */
  children?: ReactNode;
}

export function App({ services, config, children }: Props) {
  const [store] = useState(() => createAppStore(services, config));

  return (
    <AppProviders services={services} store={store}>
      <StatusBar barStyle="light-content" />
      <ErrorBoundary onError={services.crashReporter.reportError}>
        <RootNavigator />
      </ErrorBoundary>
      {children}
    </AppProviders>
  );
}
