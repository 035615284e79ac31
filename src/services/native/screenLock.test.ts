import { Platform } from 'react-native';
import ReactNativeBiometrics from 'react-native-biometrics';
import { screenLock } from './screenLock';

const mockKeyguard = { requestUnlock: jest.fn() };

jest.mock('react-native/Libraries/TurboModule/TurboModuleRegistry', () =>
  require('../../../dev/testing/nativeModules').createRegistry({
    KeyguardAndroid: () => mockKeyguard,
  })
);

const LABELS = { title: 'Unlock', cancel: 'Cancel' };

const isSensorAvailable = jest.spyOn(
  ReactNativeBiometrics.prototype,
  'isSensorAvailable'
);
const simplePrompt = jest.spyOn(
  ReactNativeBiometrics.prototype,
  'simplePrompt'
);

const getApiLevel = jest.spyOn(Platform, 'Version', 'get');

beforeEach(() => {
  getApiLevel.mockReturnValue(30);
  isSensorAvailable.mockResolvedValue({ available: true });
});

it.each([
  [true, 'unlocked'],
  [false, 'refused'],
])('maps a prompt result of %s to %s', async (success, expected) => {
  simplePrompt.mockResolvedValue({ success });

  expect(await screenLock.requestUnlock(LABELS)).toBe(expected);
});

it('is refused when the prompt rejects', async () => {
  simplePrompt.mockRejectedValue(new Error('Too many attempts'));

  expect(await screenLock.requestUnlock(LABELS)).toBe('refused');
});

it('is unavailable on a phone without a screen lock', async () => {
  isSensorAvailable.mockResolvedValue({ available: false });

  expect(await screenLock.requestUnlock(LABELS)).toBe('unavailable');
});

it.each(['unlocked', 'refused', 'unavailable'])(
  'returns the keyguard’s result %s on Android 10',
  async (expected) => {
    getApiLevel.mockReturnValue(29);
    mockKeyguard.requestUnlock.mockResolvedValue(expected);

    expect(await screenLock.requestUnlock(LABELS)).toBe(expected);
  }
);
