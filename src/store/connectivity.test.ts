import { act, waitFor } from '@testing-library/react-native';
import { createFakeServices, createHome } from '../../dev/testing';
import { renderLoadedHome, restartApp } from '../../dev/testing/homeState';
import { signOut } from '.';

jest.useFakeTimers();

async function renderWithUnreachableApi() {
  const app = await renderLoadedHome();
  app.services.fakeApi.setTimedOut('GET /v1/home');
  app.services.fakeApi.setTimedOut('GET /v1/health');
  act(() => app.services.push.emitEvent({ changedTags: ['Wallet'] }));
  await waitFor(() => expect(app.result.current.isOffline).toBe(true));
  return app;
}

describe('offline detection', () => {
  it('is offline without a network', async () => {
    const { services, result } = await renderLoadedHome();

    act(() => services.network.setValue(false));

    expect(result.current.isOffline).toBe(true);
  });

  it('keeps the cached balance when NetInfo says connected and the API times out', async () => {
    const { result } = await renderWithUnreachableApi();

    expect(result.current).toMatchObject({ isOffline: true, balance: 5_000 });
  });

  it('restores the cached balance after a restart', async () => {
    const { result } = await restartApp(await renderWithUnreachableApi());

    await waitFor(() =>
      expect(result.current).toMatchObject({ isOffline: true, balance: 5_000 })
    );
  });

  it('recovers when a later health probe succeeds', async () => {
    const { services, result } = await renderWithUnreachableApi();
    await act(() => jest.advanceTimersByTimeAsync(60_000));

    services.fakeApi.setResponse('GET /v1/health');
    services.fakeApi.setResponse('GET /v1/home', createHome(4_000));
    await act(() => jest.advanceTimersByTimeAsync(15_000));

    await waitFor(() =>
      expect(result.current).toMatchObject({ isOffline: false, balance: 4_000 })
    );
  });

  it('does not probe in the background', async () => {
    const { services } = await renderWithUnreachableApi();

    act(() => services.appLifecycle.setValue(false));
    await act(() => jest.advanceTimersByTimeAsync(60_000));

    expect(services.fakeApi.getRequests('GET /v1/health')).toEqual([]);
  });
});

describe('refetching', () => {
  it('loads Home with one request', async () => {
    const { services } = await renderLoadedHome();

    await act(() => jest.advanceTimersByTimeAsync(60_000));

    expect(services.fakeApi.getRequests('GET /v1/home')).toHaveLength(1);
  });

  it.each(['network', 'appLifecycle'] as const)(
    'follows an interruption of %s',
    async (serviceName) => {
      const { services, result } = await renderLoadedHome();
      services.fakeApi.setResponse('GET /v1/home', createHome(4_000));

      act(() => services[serviceName].setValue(false));
      act(() => services[serviceName].setValue(true));

      await waitFor(() => expect(result.current.balance).toBe(4_000));
    }
  );

  it('follows a live event, whose unknown tags are ignored', async () => {
    const { services, result } = await renderLoadedHome();
    services.fakeApi.setResponse('GET /v1/home', createHome(4_000));

    act(() => services.push.emitEvent({ changedTags: ['Unknown', 'Wallet'] }));

    await waitFor(() => expect(result.current.balance).toBe(4_000));
  });

  it('unregisters from the push gateway at sign-out', async () => {
    const services = createFakeServices();
    const unregister = jest.fn();
    services.push.registerDevice = () => unregister;
    const { store } = await renderLoadedHome(services);

    await act(() => store.dispatch(signOut()));

    expect(unregister).toHaveBeenCalledTimes(1);
  });
});
