import { act, waitFor } from '@testing-library/react-native';
import {
  createFakeServices,
  renderHookWithProviders,
  TEST_SESSION_TOKEN,
  testUser,
} from '../../dev/testing';
import {
  renderLoadedHome,
  restartApp,
  useHomeState,
} from '../../dev/testing/homeState';
import { api } from '../api';
import { selectHasSessionExpired, signOut, startSession } from '.';

jest.useFakeTimers();

const FIVE_MINUTES_MS = 300_000;

async function rejectAccess(): Promise<never> {
  throw new Error('E_STORAGE_ACCESS_ERROR');
}

describe('launch', () => {
  it('is signed out on a fresh install', async () => {
    const { result } = await renderHookWithProviders(useHomeState);

    expect(result.current.status).toBe('signedOut');
  });

  it('is locked with a stored session', async () => {
    const { result } = await restartApp(await renderLoadedHome());

    await waitFor(() => expect(result.current.status).toBe('locked'));
  });

  it('is signed out when the keychain read throws', async () => {
    const app = await renderLoadedHome();
    app.services.secureStorage.getItem = rejectAccess;

    const { result } = await restartApp(app);

    expect(result.current).toMatchObject({
      status: 'signedOut',
      balance: undefined,
    });
  });

  it('is signed out when the keychain outlives a reinstall', async () => {
    const { secureStorage } = (await renderLoadedHome()).services;

    const { result } = await renderHookWithProviders(useHomeState, {
      services: { ...createFakeServices(), secureStorage },
    });

    expect(result.current.status).toBe('signedOut');
  });

  it('does not pair a user with the stored token of another', async () => {
    const app = await renderLoadedHome();
    app.services.secureStorage.setItem = rejectAccess;
    const user = { ...testUser, id: 'another-user' };
    await act(() =>
      app.store.dispatch(startSession({ sessionToken: 'another', user }))
    );

    const { result } = await restartApp(app);

    expect(result.current.status).toBe('signedOut');
  });
});

describe('session token', () => {
  it('is sent with requests', async () => {
    const { services } = await renderLoadedHome();

    const [request] = services.fakeApi.getRequests('GET /v1/home');

    expect(request.headers.Authorization).toBe(`Bearer ${TEST_SESSION_TOKEN}`);
  });

  it('is not written to unencrypted storage', async () => {
    const { services, store } = await renderLoadedHome();
    services.fakeApi.setResponse('POST /v1/sessions', {
      sessionToken: TEST_SESSION_TOKEN,
    });
    const signInRequest = {
      phone: testUser.phone,
      credential: { pin: '78901' },
      device: services.device.getDescription(),
    };

    await act(() =>
      store.dispatch(api.endpoints.createSession.initiate({ signInRequest }))
    );
    await act(() => jest.advanceTimersByTimeAsync(100));

    const storedText = [...services.storage.items.values()].join();
    expect(storedText).toContain('balance');
    expect(storedText).not.toContain(TEST_SESSION_TOKEN);
  });
});

describe('sign-out', () => {
  it('revokes the session on the server', async () => {
    const { services, store } = await renderLoadedHome();

    await act(() => store.dispatch(signOut()));

    const [request] = services.fakeApi.getRequests('DELETE /v1/session');
    expect(request.headers.Authorization).toBe(`Bearer ${TEST_SESSION_TOKEN}`);
  });

  it('erases the token and the cached data, also when the API times out', async () => {
    const { services, store } = await renderLoadedHome();
    services.fakeApi.setTimedOut('DELETE /v1/session');
    await act(() => jest.advanceTimersByTimeAsync(100));

    await act(() => store.dispatch(signOut()));
    await act(() => jest.advanceTimersByTimeAsync(100));

    expect(services.secureStorage.items.size).toBe(0);
    expect([...services.storage.items.values()].join()).not.toContain(
      testUser.phone
    );
  });

  it('follows a session_expired response', async () => {
    const { services, store, result } = await renderLoadedHome();
    services.fakeApi.setError('GET /v1/home', 'session_expired', {}, 401);

    act(() => services.push.emitEvent({ changedTags: ['Wallet'] }));

    await waitFor(() => expect(result.current.status).toBe('signedOut'));
    expect(selectHasSessionExpired(store.getState())).toBe(true);
  });
});

describe('app lock', () => {
  it.each([
    [FIVE_MINUTES_MS - 1, 'signedIn'],
    [FIVE_MINUTES_MS, 'locked'],
  ])(
    'after %d ms in the background the status is %s',
    async (durationMs, expected) => {
      const { services, result } = await renderLoadedHome();

      await act(async () => {
        services.appLifecycle.setValue(false);
        services.clock.advanceByMs(durationMs);
        services.appLifecycle.setValue(true);
      });

      expect(result.current.status).toBe(expected);
    }
  );
});
