import type { CashOut, Home } from '../../api';
import type { Services } from '../../services';
import {
  type ApiState,
  type CachedQueries,
  selectStorableQueries,
} from './offlineQueries';

/** Increase this when a response changes shape, to discard stored responses. */
const CACHE_VERSION = 1;

const RESPONSES_KEY = 'responses';
const CASH_OUT_KEY = 'activeCashOut';
const HOME_CACHE_KEY = 'getHome(undefined)';

interface StoredResponses {
  version: number;
  userId: string;
  queries: CachedQueries;
  providedTags: ApiState['provided']['keys'];
}

interface Snapshot {
  userId: string | undefined;
  apiState: ApiState;
}

export type ResponseStorage = ReturnType<typeof createResponseStorage>;

function getCashOut(queries: CachedQueries) {
  return (queries[HOME_CACHE_KEY]?.data as Home | undefined)?.activeCashOut;
}

function replaceCashOut(queries: CachedQueries, activeCashOut?: CashOut) {
  const home = queries[HOME_CACHE_KEY];
  const data = { ...(home?.data as Home), activeCashOut };
  return { ...queries, [HOME_CACHE_KEY]: { ...home, data } } as CachedQueries;
}

/**
 * Stores one user's offline responses. They are unencrypted, except for Home's
 * withdrawal code, which is in the keychain. No method rejects: the only effect
 * of a storage failure is a missing response offline.
 */
export function createResponseStorage(
  { storage, secureStorage }: Services,
  getSnapshot: () => Snapshot
) {
  let lastWrite: Promise<unknown> = Promise.resolve();
  let isWriteQueued = false;
  // The keychain is slow, so it is written only when its value changes.
  let keychainJson: string | null | undefined;

  async function writeCode(cashOut?: CashOut) {
    const json = cashOut
      ? JSON.stringify({ [cashOut.transactionId]: cashOut.code })
      : null;
    if (json !== keychainJson) {
      await (json
        ? secureStorage.setItem(CASH_OUT_KEY, json)
        : secureStorage.removeItem(CASH_OUT_KEY));
      keychainJson = json;
    }
  }

  async function readCode({ transactionId }: CashOut) {
    const json = await secureStorage.getItem(CASH_OUT_KEY).catch(() => null);
    const codes: Partial<Record<string, string>> = JSON.parse(json ?? '{}');
    return codes[transactionId];
  }

  async function writeResponses({ userId, apiState }: Snapshot) {
    if (!userId) {
      return storage.removeItem(RESPONSES_KEY);
    }
    const queries = selectStorableQueries(apiState.queries);
    const cashOut = getCashOut(queries);
    const stored: StoredResponses = {
      version: CACHE_VERSION,
      userId,
      queries: cashOut
        ? replaceCashOut(queries, { ...cashOut, code: '' })
        : queries,
      providedTags: Object.fromEntries(
        Object.entries(apiState.provided.keys).filter(([key]) => key in queries)
      ),
    };
    return storage.setItem(RESPONSES_KEY, JSON.stringify(stored));
  }

  async function readResponses(userId: string) {
    const json = await storage.getItem(RESPONSES_KEY);
    const stored: StoredResponses | null = JSON.parse(json ?? 'null');
    if (stored?.version !== CACHE_VERSION || stored.userId !== userId) {
      return undefined;
    }
    let { queries } = stored;
    const cashOut = getCashOut(queries);
    if (cashOut) {
      const code = await readCode(cashOut);
      queries = replaceCashOut(
        queries,
        code ? { ...cashOut, code } : undefined
      );
    }
    return { queries, provided: { keys: stored.providedTags }, mutations: {} };
  }

  return {
    /** Returns the state to restore, if any is stored for `userId`. */
    load: (userId: string) => readResponses(userId).catch(() => undefined),

    /** Stores the current responses. Calls during a write share the next one. */
    save(): Promise<unknown> {
      if (!isWriteQueued) {
        isWriteQueued = true;
        lastWrite = lastWrite.then(() => {
          isWriteQueued = false;
          const snapshot = getSnapshot();
          return Promise.allSettled([
            writeResponses(snapshot),
            writeCode(getCashOut(snapshot.apiState.queries)),
          ]);
        });
      }
      return lastWrite;
    },
  };
}
