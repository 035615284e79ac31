import { waitFor } from '@testing-library/react-native';
import { useGetHomeQuery } from '../../src/api';
import {
  selectSessionStatus,
  useAppSelector,
  useIsOffline,
} from '../../src/store';
import {
  createFakeServices,
  createHome,
  renderHookWithProviders,
  testUser,
} from '.';

/** The store's state as a screen sees it. */
export function useHomeState() {
  const status = useAppSelector(selectSessionStatus);
  const { data } = useGetHomeQuery(undefined, { skip: status === 'signedOut' });
  return { status, balance: data?.wallet.balance, isOffline: useIsOffline() };
}

/** Signs in and loads Home with a balance of 5,000. */
export async function renderLoadedHome(services = createFakeServices()) {
  services.fakeApi.setResponse('GET /v1/home', createHome(5_000));
  const app = await renderHookWithProviders(useHomeState, {
    services,
    user: testUser,
  });
  await waitFor(() => expect(app.result.current.balance).toBe(5_000));
  return app;
}

/** Relaunches the app on the same device, after pending writes have finished. */
export async function restartApp({
  services,
  unmount,
}: Awaited<ReturnType<typeof renderLoadedHome>>) {
  unmount();
  await jest.advanceTimersByTimeAsync(100);
  return renderHookWithProviders(useHomeState, { services });
}
