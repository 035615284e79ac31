import type { KeyValueStorage } from '../../../services';

const LAST_PHONE_KEY = 'lastSignInPhone';

function getTokenKey(phone: string): string {
  return `deviceToken.${phone}`;
}

/**
 * Keeps one device token per phone number in the keychain, through sign-out.
 * A keychain failure never rejects: its only effect is a one-time code at sign-in.
 */
export function createTrustedDevice(secureStorage: KeyValueStorage) {
  async function readItem(key: string): Promise<string | undefined> {
    return (await secureStorage.getItem(key).catch(() => null)) ?? undefined;
  }

  function readToken(phone: string) {
    return readItem(getTokenKey(phone));
  }

  return {
    readToken,

    /** Returns the number that signed in last, while it has a token. */
    async readLastPhone(): Promise<string | undefined> {
      const phone = await readItem(LAST_PHONE_KEY);
      return phone && (await readToken(phone)) ? phone : undefined;
    },

    async saveToken(phone: string, deviceToken: string): Promise<void> {
      await Promise.all([
        secureStorage.setItem(getTokenKey(phone), deviceToken),
        secureStorage.setItem(LAST_PHONE_KEY, phone),
      ]).catch(() => undefined);
    },

    async removeToken(phone: string): Promise<void> {
      await secureStorage.removeItem(getTokenKey(phone)).catch(() => undefined);
    },
  };
}
