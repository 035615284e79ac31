import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { Session } from '../../src/api';
import { RootNavigator } from '../../src/navigation';
import {
  selectSessionStatus,
  type AppStore,
  type SessionStatus,
} from '../../src/store';
import {
  createFakeServices,
  pressButton,
  renderWithProviders,
  testUser,
} from './index';

export const TEST_PIN = '73915';
export const TEST_NATIONAL_ID = '1199080012340123';
export const DEVICE_TOKEN_KEY = `deviceToken.${testUser.phone}`;

export const testSession: Session = {
  sessionToken: 'new-session-token',
  deviceToken: 'new-device-token',
  user: testUser,
};

/** Fake services whose API accepts every authentication request. */
export function createAuthServices({ hasAccount = true } = {}) {
  const services = createFakeServices();
  const { setResponse } = services.fakeApi;
  setResponse('POST /v1/one-time-codes', {
    resendAfterSeconds: 60,
    expiresInSeconds: 300,
  });
  setResponse('POST /v1/verifications', {
    verificationToken: 'verification-token',
    hasAccount,
  });
  setResponse('POST /v1/users', testSession);
  setResponse('POST /v1/sessions', testSession);
  setResponse('POST /v1/session/unlock');
  setResponse('POST /v1/pin-resets', { deviceToken: 'reset-device-token' });
  return services;
}

export function renderApp(options: Parameters<typeof renderWithProviders>[1]) {
  return renderWithProviders(<RootNavigator />, options);
}

export async function fillField(label: string, text: string) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

export async function typePin(pin = TEST_PIN) {
  await screen.findByLabelText('0 of 5 digits entered');
  for (const digit of pin) {
    await act(async () => fireEvent.press(screen.getByText(digit)));
  }
}

export async function submitPhone(phone = testUser.phone) {
  await fillField('Phone number', phone);
  await pressButton('Continue');
}

export function submitCode(code = '482913') {
  return fillField('Verification code', code);
}

export function waitForStatus(store: AppStore, expected: SessionStatus) {
  return waitFor(() =>
    expect(selectSessionStatus(store.getState())).toBe(expected)
  );
}
