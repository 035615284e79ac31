import ReactNativeBiometrics from 'react-native-biometrics';
import { screenLock } from './screenLock';

const LABELS = { title: 'Unlock', cancel: 'Cancel' };

const isSensorAvailable = jest.spyOn(
  ReactNativeBiometrics.prototype,
  'isSensorAvailable'
);
const simplePrompt = jest.spyOn(
  ReactNativeBiometrics.prototype,
  'simplePrompt'
);

beforeEach(() => isSensorAvailable.mockResolvedValue({ available: true }));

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
