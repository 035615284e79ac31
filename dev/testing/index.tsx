import { render, renderHook, waitFor } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
import type { User } from '../../src/api';
import { AppProviders } from '../../src/AppProviders';
import { SheetHost } from '../../src/components/common';
import {
  createAppStore,
  selectSessionStatus,
  startSession,
} from '../../src/store';
import { createFakeServices, type FakeServices } from '../fakes';
import { TEST_SESSION_TOKEN } from './fixtures';

export * from './fixtures';
export * from './pressButton';
export { createFakeServices, type FakeServices };

const WINDOW_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
};

interface Options {
  /** Pass the services of an earlier render to simulate a restart. */
  services?: FakeServices;
  /** Signs this user in before the first render. */
  user?: User;
}

async function launchApp({ services = createFakeServices(), user }: Options) {
  const store = createAppStore(services, { apiUrl: 'http://127.0.0.1' });
  await waitFor(
    () => expect(selectSessionStatus(store.getState())).not.toBe('restoring'),
    { interval: 1 }
  );
  if (user) {
    await store.dispatch(
      startSession({ sessionToken: TEST_SESSION_TOKEN, user })
    );
  }

  function Providers({ children }: { children: ReactNode }) {
    return (
      <AppProviders
        services={services}
        store={store}
        windowMetrics={WINDOW_METRICS}
      >
        <SheetHost>{children}</SheetHost>
      </AppProviders>
    );
  }
  return { services, store, Providers };
}

/** Renders `element` inside the app's providers, with fake services. */
export async function renderWithProviders(
  element: ReactElement,
  options: Options = {}
) {
  const { Providers, ...app } = await launchApp(options);
  return { ...app, ...render(element, { wrapper: Providers }) };
}

export async function renderHookWithProviders<Result>(
  useHook: () => Result,
  options: Options = {}
) {
  const { Providers, ...app } = await launchApp(options);
  return { ...app, ...renderHook(useHook, { wrapper: Providers }) };
}
