import type { KeyValueStorage } from '../../../services';

/** Holds one user's unresolved idempotency key, across restarts and sign-outs. */
export function createPaymentKeyStore(
  storage: KeyValueStorage,
  userId: string
) {
  const itemName = `unresolvedPaymentKey:${userId}`;
  let isKnownEmpty = false;

  return {
    async readKey(): Promise<string | null> {
      return isKnownEmpty ? null : storage.getItem(itemName);
    },
    async saveKey(key: string): Promise<void> {
      await storage.setItem(itemName, key);
      isKnownEmpty = false;
    },
    /** Never rejects: a key that remains is resolved again at the next launch. */
    async clearKey(): Promise<void> {
      isKnownEmpty = true;
      await storage.removeItem(itemName).catch(() => undefined);
    },
  };
}
