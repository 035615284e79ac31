import { act, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { pressButton, testUser } from '../../../dev/testing';
import {
  createAuthServices,
  DEVICE_TOKEN_KEY,
  fillField,
  renderApp,
  submitCode,
  submitPhone,
  TEST_NATIONAL_ID,
  TEST_PIN,
  typePin,
  waitForStatus,
} from '../../../dev/testing/auth';

const FULL_NAME = "N'Gabo Émile";

async function openSignUp({ hasAccount = false } = {}) {
  const app = await renderApp({ services: createAuthServices({ hasAccount }) });
  await pressButton('Create account');
  return { ...app, fakeApi: app.services.fakeApi };
}

async function advanceToPin() {
  await submitPhone();
  await submitCode();
  await fillField('Full name', FULL_NAME);
  await fillField('National ID', TEST_NATIONAL_ID);
  await pressButton('Continue');
}

async function completeSignUp() {
  await advanceToPin();
  await typePin();
  await typePin();
}

afterEach(() => jest.restoreAllMocks());

test('creates the account from the values of every step', async () => {
  const { fakeApi, store } = await openSignUp();

  await completeSignUp();

  await waitForStatus(store, 'signedIn');
  expect(fakeApi.getRequests('POST /v1/users').map(({ body }) => body)).toEqual(
    [
      {
        verificationToken: 'verification-token',
        fullName: FULL_NAME,
        nationalId: TEST_NATIONAL_ID,
        pin: TEST_PIN,
        language: 'en',
        device: { name: 'Test phone', platform: 'android' },
      },
    ]
  );
});

test('stores the device token in the keychain', async () => {
  const { services, store } = await openSignUp();

  await completeSignUp();

  await waitForStatus(store, 'signedIn');
  expect(services.secureStorage.items.get(DEVICE_TOKEN_KEY)).toBe(
    'new-device-token'
  );
});

test('continues to sign-in when the number has an account', async () => {
  await openSignUp({ hasAccount: true });

  await submitPhone();
  await submitCode();

  expect(await screen.findByText(/already has an account/)).toBeVisible();
});

test('accepts the earlier code when a new one is refused as too soon', async () => {
  const { fakeApi } = await openSignUp();
  fakeApi.setError('POST /v1/one-time-codes', 'code_resend_too_soon', {
    retryAfterSeconds: 40,
  });

  await submitPhone();

  expect(await screen.findByText(/New code in 0:[34]\d/)).toBeVisible();
});

test('pastes the code from a copied SMS', async () => {
  const { fakeApi, services } = await openSignUp();
  await submitPhone();
  services.clipboard.copyText('Valid for 5 minutes: 048213');

  await pressButton('Paste');

  await screen.findByLabelText('Full name');
  expect(fakeApi.getRequests('POST /v1/verifications')[0]?.body).toEqual({
    phone: testUser.phone,
    purpose: 'sign_in',
    code: '048213',
  });
});

test('keeps the code when its verification times out', async () => {
  const { fakeApi } = await openSignUp();
  await submitPhone();
  fakeApi.setTimedOut('POST /v1/verifications');

  await submitCode('048213');

  await screen.findByRole('button', { name: 'Try again' });
  expect(screen.getByLabelText('Verification code')).toHaveDisplayValue(
    '048213'
  );
});

test('returns a refused national ID to its field with the typed text', async () => {
  const { fakeApi } = await openSignUp();
  fakeApi.setError('POST /v1/users', 'national_id_taken');

  await completeSignUp();

  expect(
    await screen.findByText(/national ID already has an account/)
  ).toBeVisible();
  expect(screen.getByLabelText('Full name')).toHaveDisplayValue(FULL_NAME);
  expect(screen.getByLabelText('National ID')).toHaveDisplayValue(
    '1 1990 8 0012340 1 23'
  );
});

test('keeps the identity through a second verification', async () => {
  const { fakeApi } = await openSignUp();
  fakeApi.setError('POST /v1/users', 'verification_expired');
  await completeSignUp();

  await pressButton('Continue');
  await submitCode();

  expect(await screen.findByLabelText('Full name')).toHaveDisplayValue(
    FULL_NAME
  );
});

test('sends nothing when the two PINs differ', async () => {
  const { fakeApi } = await openSignUp();
  await advanceToPin();

  await typePin('73915');
  await typePin('73916');

  expect(await screen.findByText(/PINs don’t match/)).toBeVisible();
  expect(fakeApi.getRequests('POST /v1/users')).toEqual([]);
});

test('Android Back returns one step', async () => {
  await openSignUp();
  jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await advanceToPin();

  await act(async () =>
    addListener.mock.lastCall?.[1]({ type: 'hardwareBackPress', timeStamp: 0 })
  );

  expect(screen.getByLabelText('Full name')).toHaveDisplayValue(FULL_NAME);
});

test('confirms that a new code was sent', async () => {
  const { fakeApi } = await openSignUp();
  fakeApi.setResponse('POST /v1/one-time-codes', { resendAfterSeconds: 0 });
  await submitPhone();

  await pressButton('Send a new code');

  expect(await screen.findByText('We sent you a new code.')).toBeVisible();
});

test('Back clears the digits of an incomplete PIN confirmation', async () => {
  await openSignUp();
  await advanceToPin();
  await typePin();
  await typePin('739');

  await pressButton('Back');

  expect(screen.getByLabelText('0 of 5 digits entered')).toBeVisible();
});

test('ignores Back while the PIN is being submitted', async () => {
  const { fakeApi } = await openSignUp();
  fakeApi.setHandler('POST /v1/users', () => new Promise(() => undefined));
  await completeSignUp();

  await pressButton('Back');

  expect(screen.getByText('Confirm your PIN')).toBeVisible();
});

test('discards a typed name only after a confirmation', async () => {
  await openSignUp();
  await submitPhone();
  await submitCode();
  await fillField('Full name', FULL_NAME);
  await pressButton('Back');

  await pressButton('Back');
  await pressButton('Leave');

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeVisible();
});
