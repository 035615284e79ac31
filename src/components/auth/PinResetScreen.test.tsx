import { act, screen } from '@testing-library/react-native';
import { pressButton, testUser } from '../../../dev/testing';
import {
  createAuthServices,
  fillField,
  renderApp,
  submitCode,
  TEST_NATIONAL_ID,
  TEST_PIN,
  testSession,
  typePin,
  waitForStatus,
} from '../../../dev/testing/auth';
import { sessionRejected } from '../../api';
import { lockApp, selectSessionStatus } from '../../store';

async function openPinResetFromLock() {
  const app = await renderApp({
    services: createAuthServices(),
    user: testUser,
  });
  act(() => {
    app.store.dispatch(lockApp());
  });
  await pressButton('Forgot PIN?');
  return { ...app, fakeApi: app.services.fakeApi };
}

async function completeReset() {
  await pressButton('Send code');
  await submitCode();
  await fillField('National ID', TEST_NATIONAL_ID);
  await pressButton('Continue');
  await typePin();
  await typePin();
}

test('states the payment cap before a code is sent', async () => {
  const { fakeApi } = await openPinResetFromLock();

  expect(screen.getByText(/up to 20,000.RWF a day/)).toBeVisible();
  expect(fakeApi.getRequests('POST /v1/one-time-codes')).toEqual([]);
});

test('Back returns to the lock, without unlocking', async () => {
  await openPinResetFromLock();

  await pressButton('Back');

  expect(screen.getByText('Enter your PIN to unlock.')).toBeVisible();
});

test('signs in with the new PIN and the new device token', async () => {
  const { fakeApi, store } = await openPinResetFromLock();

  await completeReset();

  await waitForStatus(store, 'signedIn');
  expect(fakeApi.getRequests('POST /v1/sessions')[0]?.body).toMatchObject({
    credential: { pin: TEST_PIN },
    deviceToken: 'reset-device-token',
  });
});

test('completes when the revoked session ends before the new one starts', async () => {
  const { fakeApi, store } = await openPinResetFromLock();
  fakeApi.setHandler('POST /v1/sessions', () => {
    store.dispatch(sessionRejected());
    return { status: 201, data: testSession };
  });

  await completeReset();

  await screen.findByText('Your PIN is changed');
  expect(selectSessionStatus(store.getState())).toBe('signedIn');
});

test('returns a mismatched national ID to its field', async () => {
  const { fakeApi } = await openPinResetFromLock();
  fakeApi.setError('POST /v1/pin-resets', 'national_id_mismatch', {
    attemptsLeft: 4,
  });

  await completeReset();

  expect(
    await screen.findByText(/doesn’t match the account. 4 attempts/)
  ).toBeVisible();
});

test('a reset during an account lock ends signed out', async () => {
  const { fakeApi, store } = await openPinResetFromLock();
  fakeApi.setError('POST /v1/sessions', 'account_locked', {
    retryAfterSeconds: 600,
  });

  await completeReset();

  await screen.findByText(/Try again in 10 minutes/);
  expect(selectSessionStatus(store.getState())).toBe('signedOut');
});

test('Back asks before it discards a typed national ID', async () => {
  await openPinResetFromLock();
  await pressButton('Send code');
  await submitCode();
  await fillField('National ID', TEST_NATIONAL_ID);
  await pressButton('Back');

  await pressButton('Back');

  expect(await screen.findByText('Leave this page?')).toBeOnTheScreen();
});
