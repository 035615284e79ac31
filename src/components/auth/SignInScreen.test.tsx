import { act, screen, waitFor } from '@testing-library/react-native';
import { pressButton, testUser } from '../../../dev/testing';
import {
  createAuthServices,
  DEVICE_TOKEN_KEY,
  renderApp,
  submitCode,
  submitPhone,
  testSession,
  typePin,
  waitForStatus,
} from '../../../dev/testing/auth';
import { createTrustedDevice } from './utils/trustedDevice';

async function openSignIn({ isTrusted = false, hasAccount = true } = {}) {
  const services = createAuthServices({ hasAccount });
  if (isTrusted) {
    await createTrustedDevice(services.secureStorage).saveToken(
      testUser.phone,
      'device-token'
    );
  }
  const app = await renderApp({ services });
  await pressButton('Sign in');
  return { ...app, fakeApi: services.fakeApi };
}

afterEach(() => jest.useRealTimers());

test('a trusted device signs in with the PIN alone', async () => {
  const { fakeApi, store } = await openSignIn({ isTrusted: true });

  await typePin();

  await waitForStatus(store, 'signedIn');
  expect(fakeApi.getRequests('POST /v1/sessions')[0]?.body).toMatchObject({
    phone: testUser.phone,
    deviceToken: 'device-token',
  });
});

test('an untrusted device verifies a code before the PIN', async () => {
  const { fakeApi, store } = await openSignIn();

  await submitPhone('0780-000-123');
  await submitCode();
  await typePin();

  await waitForStatus(store, 'signedIn');
  expect(fakeApi.getRequests('POST /v1/sessions')[0]?.body).toMatchObject({
    phone: testUser.phone,
    verificationToken: 'verification-token',
  });
});

test('the device token of one number is not used for another', async () => {
  await openSignIn({ isTrusted: true });

  await pressButton('Use another number');
  await submitPhone('0790000123');

  expect(await screen.findByText('Enter the code')).toBeVisible();
});

test('device_not_trusted discards the token and asks for a code', async () => {
  const { fakeApi, services } = await openSignIn({ isTrusted: true });
  fakeApi.setError('POST /v1/sessions', 'device_not_trusted');

  await typePin();

  expect(await screen.findByText('Enter the code')).toBeVisible();
  expect(services.secureStorage.items.has(DEVICE_TOKEN_KEY)).toBe(false);
});

test('an unreadable keychain counts as an untrusted device', async () => {
  const services = createAuthServices();
  jest
    .spyOn(services.secureStorage, 'getItem')
    .mockRejectedValue(new Error('keychain is unavailable'));
  await renderApp({ services });

  await pressButton('Sign in');
  await submitPhone();

  expect(await screen.findByText('Enter the code')).toBeVisible();
});

test('a number without an account continues to sign-up', async () => {
  await openSignIn({ hasAccount: false });

  await submitPhone();
  await submitCode();

  expect(await screen.findByLabelText('Full name')).toBeVisible();
});

test('a wrong PIN shows the attempts left', async () => {
  const { fakeApi } = await openSignIn({ isTrusted: true });
  fakeApi.setError('POST /v1/sessions', 'pin_incorrect', { attemptsLeft: 3 });

  await typePin();

  expect(await screen.findByText('Wrong PIN. 3 attempts left.')).toBeVisible();
});

test('a countdown replaces the keypad until the lock ends', async () => {
  const { fakeApi } = await openSignIn({ isTrusted: true });
  fakeApi.setError('POST /v1/sessions', 'account_locked', {
    retryAfterSeconds: 90,
  });
  jest.useFakeTimers();

  await typePin();
  await screen.findByText('1:30');
  expect(screen.queryByText('5')).toBeNull();

  await act(() => jest.advanceTimersByTimeAsync(91_000));
  expect(screen.getByText('5')).toBeVisible();
});

test('the keypad is disabled offline', async () => {
  const { services } = await openSignIn({ isTrusted: true });

  act(() => services.network.setValue(false));

  expect(await screen.findByRole('button', { name: '5' })).toBeDisabled();
});

test('sign-in sends the app language when the user has another', async () => {
  const { fakeApi } = await openSignIn({ isTrusted: true });
  fakeApi.setResponse('POST /v1/sessions', {
    ...testSession,
    user: { ...testUser, language: 'rw' },
  });

  await typePin();

  await waitFor(() =>
    expect(
      fakeApi.getRequests('PATCH /v1/profile').map(({ body }) => body)
    ).toEqual([{ language: 'en' }])
  );
});
