import type {
  Biometrics,
  BiometricSensor,
  KeyValueStorage,
} from '../../src/services';
import { createFakeStorage } from './fakeStorage';

const KEY_ITEM = 'biometricKey';
const SENSOR_ITEM = 'biometricSensor';
const REFUSAL_ITEM = 'isBiometricPromptRefused';

/** A fingerprint sensor whose prompt succeeds at once. Its state is in `storage`. */
export function createFakeBiometrics(
  storage: KeyValueStorage = createFakeStorage()
) {
  const isPromptRefused = async () =>
    (await storage.getItem(REFUSAL_ITEM)) === 'true';

  const biometrics: Biometrics = {
    getSensor: async () =>
      ((await storage.getItem(SENSOR_ITEM)) ??
        'fingerprint') as BiometricSensor,
    async saveKey(key) {
      await storage.removeItem(KEY_ITEM);
      if (await isPromptRefused()) {
        return false;
      }
      await storage.setItem(KEY_ITEM, key);
      return true;
    },
    async readKey() {
      const key = await storage.getItem(KEY_ITEM);
      if (!key) {
        return { status: 'invalidated' };
      }
      return (await isPromptRefused())
        ? { status: 'refused' }
        : { status: 'unlocked', key };
    },
    removeKey: () => storage.removeItem(KEY_ITEM),
  };

  return {
    ...biometrics,
    setSensor: (sensor: BiometricSensor) =>
      storage.setItem(SENSOR_ITEM, sensor),
    setPromptRefused: (isRefused: boolean) =>
      storage.setItem(REFUSAL_ITEM, String(isRefused)),
    /** Adds a fingerprint in the phone's settings, which invalidates the key. */
    enrollFingerprint: () => storage.removeItem(KEY_ITEM),
  };
}
