import type { KeyValueStorage } from '../services';

const STORAGE_KEY = 'session';

interface StoredSession {
  userId: string;
  token: string;
}

export type SessionTokens = ReturnType<typeof createSessionTokens>;

/**
 * Keeps the session token in the keychain, with a copy in memory for requests.
 * A keychain failure never rejects: its only effect is a sign-in at the next launch.
 */
export function createSessionTokens(secureStorage: KeyValueStorage) {
  let currentToken: string | null = null;

  return {
    getToken: () => currentToken,

    /** Loads the stored token, and reports whether `userId` has one. */
    async loadToken(userId: string): Promise<boolean> {
      try {
        const json = await secureStorage.getItem(STORAGE_KEY);
        const stored: StoredSession | null = json ? JSON.parse(json) : null;
        currentToken = stored?.userId === userId ? stored.token : null;
      } catch {
        currentToken = null;
      }
      return currentToken !== null;
    },

    async saveToken(userId: string, token: string): Promise<void> {
      currentToken = token;
      const stored: StoredSession = { userId, token };
      await secureStorage
        .setItem(STORAGE_KEY, JSON.stringify(stored))
        .catch(() => undefined);
    },

    async clearToken(): Promise<void> {
      currentToken = null;
      await secureStorage.removeItem(STORAGE_KEY).catch(() => undefined);
    },
  };
}
