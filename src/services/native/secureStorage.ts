import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { KeyValueStorage } from '../types';

/** The keychain holds one credential per service, so each key is a service. */
function getServiceName(key: string) {
  return `rw.agaseke.wallet.${key}`;
}

export const secureStorage: KeyValueStorage = {
  async getItem(key) {
    const credential = await getGenericPassword({
      service: getServiceName(key),
    });
    return credential ? credential.password : null;
  },

  async setItem(key, value) {
    const result = await setGenericPassword(key, value, {
      service: getServiceName(key),
      accessible: ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error('setGenericPassword returned false');
    }
  },

  async removeItem(key) {
    await resetGenericPassword({ service: getServiceName(key) });
  },
};
