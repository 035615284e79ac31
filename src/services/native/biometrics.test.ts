import { Platform } from 'react-native';
import ReactNativeBiometrics from 'react-native-biometrics';
import { getGenericPassword, STORAGE_TYPE } from 'react-native-keychain';
import { biometrics } from './biometrics';

// The library requires its native module at import.
jest.mock('react-native-keychain', () => ({
  ACCESS_CONTROL: {},
  STORAGE_TYPE: {},
  getGenericPassword: jest.fn(),
}));

const LABELS = { title: 'Unlock', cancel: 'Use PIN' };
const { prototype } = ReactNativeBiometrics;
const isSensorAvailable = jest.spyOn(prototype, 'isSensorAvailable');
const createSignature = jest.spyOn(prototype, 'createSignature');
const readItem = jest.mocked(getGenericPassword);

beforeEach(() =>
  readItem.mockResolvedValue({
    service: 'service',
    username: 'biometricKey',
    password: 'key',
    storage: STORAGE_TYPE.AES_GCM,
  })
);

it.each([
  [{ available: true, biometryType: 'FaceID' }, 'face'],
  [{ available: true, biometryType: 'Biometrics' }, 'fingerprint'],
  [{ available: false, error: 'BIOMETRIC_ERROR_NONE_ENROLLED' }, 'notEnrolled'],
  [
    { available: false, error: 'LocalAuthentication Code=-7 ""' },
    'notEnrolled',
  ],
  [{ available: false, error: 'BIOMETRIC_ERROR_NO_HARDWARE' }, 'unavailable'],
] as const)('maps the sensor status %j to %s', async (status, expected) => {
  isSensorAvailable.mockResolvedValue(status);

  expect(await biometrics.getSensor()).toBe(expected);
});

describe('on Android', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'android'));

  it('returns the key after the prompt succeeds', async () => {
    createSignature.mockResolvedValue({ success: true });

    expect(await biometrics.readKey(LABELS)).toEqual({
      status: 'unlocked',
      key: 'key',
    });
  });

  it('withholds a readable key when the prompt is cancelled', async () => {
    createSignature.mockResolvedValue({ success: false });

    expect(await biometrics.readKey(LABELS)).toEqual({ status: 'refused' });
  });

  it.each([
    ['Error generating signature: Key permanently invalidated', 'invalidated'],
    ['Too many attempts. Try again later.', 'refused'],
  ])('maps the rejection "%s" to %s', async (message, status) => {
    createSignature.mockRejectedValue(new Error(message));

    expect(await biometrics.readKey(LABELS)).toEqual({ status });
  });
});

describe('on iOS', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'ios'));

  it('reports a missing item as invalidated', async () => {
    readItem.mockResolvedValue(false);

    expect(await biometrics.readKey(LABELS)).toEqual({ status: 'invalidated' });
  });

  it('reports a cancelled prompt as refused', async () => {
    readItem.mockRejectedValue(new Error('User canceled the operation.'));

    expect(await biometrics.readKey(LABELS)).toEqual({ status: 'refused' });
  });
});
