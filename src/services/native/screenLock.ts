import ReactNativeBiometrics from 'react-native-biometrics';
import type { ScreenLock } from '../types';

// On Android 10 and older, the library offers biometrics but not the passcode.
const biometrics = new ReactNativeBiometrics({ allowDeviceCredentials: true });

export const screenLock: ScreenLock = {
  async requestUnlock({ title, cancel }) {
    try {
      const { available } = await biometrics.isSensorAvailable();
      if (!available) {
        return 'unavailable';
      }
      const { success } = await biometrics.simplePrompt({
        promptMessage: title,
        cancelButtonText: cancel,
      });
      return success ? 'unlocked' : 'refused';
    } catch {
      // The prompt rejects on a lockout, and when the system dismisses it.
      return 'refused';
    }
  },
};
