import type { BiometricPromptLabels, Services } from '../../../services';

const OWNER_KEY = 'biometricKeyPhone';

/**
 * The phone's one biometric key, and the number that it belongs to. Turning
 * biometrics on for a second account turns them off for the first.
 */
export function createBiometricKeyStore({
  biometrics,
  secureStorage,
}: Services) {
  async function hasKey(phone: string): Promise<boolean> {
    return (await secureStorage.getItem(OWNER_KEY).catch(() => null)) === phone;
  }

  return {
    hasKey,

    /** Reports whether the key was stored. */
    async saveKey(
      phone: string,
      key: string,
      labels: BiometricPromptLabels
    ): Promise<boolean> {
      try {
        await secureStorage.removeItem(OWNER_KEY);
        const isSaved = await biometrics.saveKey(key, labels);
        if (isSaved) {
          await secureStorage.setItem(OWNER_KEY, phone);
        }
        return isSaved;
      } catch {
        return false;
      }
    },

    async removeKey(phone: string): Promise<void> {
      if (await hasKey(phone)) {
        await biometrics.removeKey();
        await secureStorage.removeItem(OWNER_KEY).catch(() => undefined);
      }
    },
  };
}
