import type { PushEvent } from '../../src/api';
import type { PushGateway, PushListener } from '../../src/services';

export interface FakePushGateway extends PushGateway {
  /** Delivers a local event to the registered device. */
  emitEvent(event: PushEvent): void;
}

/** Emits local events, and also relays those of `upstream` when it is given. */
export function createFakePushGateway(upstream?: PushGateway): FakePushGateway {
  const listeners = new Set<PushListener>();

  return {
    registerDevice(sessionToken, listener) {
      listeners.add(listener);
      const unsubscribeUpstream = upstream?.registerDevice(
        sessionToken,
        listener
      );
      return () => {
        listeners.delete(listener);
        unsubscribeUpstream?.();
      };
    },
    async setCategoryPreferences(sessionToken, preferences) {
      await upstream?.setCategoryPreferences(sessionToken, preferences);
    },
    emitEvent(event) {
      listeners.forEach((listener) => listener.onEvent(event));
    },
  };
}
