import { Platform } from 'react-native';
import ReactNativeBiometrics from 'react-native-biometrics';
import NativeKeyguard from '../../../modules/device/src/NativeKeyguardAndroid';
import type { ScreenLock } from '../types';

const ANDROID_11_API_LEVEL = 30;

const biometrics = new ReactNativeBiometrics({ allowDeviceCredentials: true });

export const screenLock: ScreenLock = {
  async requestUnlock({ title, cancel }) {
    try {
      // Before Android 11, the library offers biometrics but not the passcode.
      if (NativeKeyguard && Number(Platform.Version) < ANDROID_11_API_LEVEL) {
        return await NativeKeyguard.requestUnlock(title);
      }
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
