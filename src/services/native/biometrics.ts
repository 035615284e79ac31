import { Platform } from 'react-native';
import ReactNativeBiometrics from 'react-native-biometrics';
import {
  ACCESS_CONTROL,
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { BiometricPromptLabels, Biometrics } from '../biometrics';

const KEYCHAIN_ITEM = {
  service: 'rw.agaseke.wallet.biometricKey',
  accessControl: ACCESS_CONTROL.BIOMETRY_CURRENT_SET,
};
// Android's status, or LAErrorPasscodeNotSet and LAErrorBiometryNotEnrolled on iOS.
const NOT_ENROLLED_PATTERN = /NONE_ENROLLED|Code=-[57]\b/;
// createSignature's rejection when it cannot use its key, before any prompt.
const UNUSABLE_KEY_MESSAGE = 'Error generating signature';

const sensor = new ReactNativeBiometrics();

/**
 * On Android, BIOMETRY_CURRENT_SET only selects the prompt: the keychain's key
 * survives a new enrollment, and opens for 5 seconds after any phone unlock. The
 * signing key of react-native-biometrics does neither, so its prompt comes first,
 * and the keychain then opens within those 5 seconds without a second prompt.
 */
async function promptForCurrentEnrollment(labels: BiometricPromptLabels) {
  const { success } = await sensor.createSignature({
    promptMessage: labels.title,
    cancelButtonText: labels.cancel,
    payload: KEYCHAIN_ITEM.service,
  });
  return success;
}

async function removeKey() {
  await resetGenericPassword(KEYCHAIN_ITEM).catch(() => undefined);
}

export const biometrics: Biometrics = {
  async getSensor() {
    const result = await sensor.isSensorAvailable().catch(() => undefined);
    if (result?.available) {
      return result.biometryType === 'FaceID' ? 'face' : 'fingerprint';
    }
    return NOT_ENROLLED_PATTERN.test(result?.error ?? '')
      ? 'notEnrolled'
      : 'unavailable';
  },

  async saveKey(key, labels) {
    // The earlier key must not become readable with the new signing key.
    await removeKey();
    try {
      if (Platform.OS === 'android') {
        await sensor.createKeys();
        if (!(await promptForCurrentEnrollment(labels))) {
          return false;
        }
      }
      const result = await setGenericPassword('biometricKey', key, {
        ...KEYCHAIN_ITEM,
        accessible: ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM,
        authenticationPrompt: labels,
      });
      return Boolean(result);
    } catch {
      return false;
    }
  },

  async readKey(labels) {
    try {
      if (
        Platform.OS === 'android' &&
        !(await promptForCurrentEnrollment(labels))
      ) {
        return { status: 'refused' };
      }
      // After a new enrollment, iOS reports that the item does not exist.
      const item = await getGenericPassword({
        ...KEYCHAIN_ITEM,
        authenticationPrompt: labels,
      });
      return item
        ? { status: 'unlocked', key: item.password }
        : { status: 'invalidated' };
    } catch (error) {
      const isKeyUnusable = String(error).includes(UNUSABLE_KEY_MESSAGE);
      return { status: isKeyUnusable ? 'invalidated' : 'refused' };
    }
  },

  removeKey,
};
