import type { AxiosAdapter } from 'axios';
import { createAuthorizationHeader, createHttpClient } from '../api';
import { calculateRetryDelayMs } from '../utils/retryDelay';
import type { PushGateway } from './types';

/** Receives events from `GET /v1/events`, and reconnects with backoff. */
export function createWebSocketPushGateway(
  apiUrl: string,
  httpAdapter: AxiosAdapter
): PushGateway {
  const eventsUrl = `${apiUrl.replace(/^http/, 'ws')}/v1/events`;
  const httpClient = createHttpClient(apiUrl, httpAdapter);

  return {
    async setCategoryPreferences(sessionToken, preferences) {
      await httpClient.put('/v1/notification-preferences', preferences, {
        headers: createAuthorizationHeader(sessionToken),
        validateStatus: (status) => status === 204,
      });
    },

    registerDevice(sessionToken, listener) {
      let socket: WebSocket;
      let retryCount = 0;
      let retryTimer: ReturnType<typeof setTimeout> | undefined;

      function openSocket() {
        socket = new WebSocket(eventsUrl, [
          'agaseke.v1',
          `bearer.${sessionToken}`,
        ]);
        socket.onopen = () => {
          if (retryCount > 0) {
            listener.onReconnect();
          }
          retryCount = 0;
        };
        socket.onmessage = ({ data }) => listener.onEvent(JSON.parse(data));
        socket.onclose = () => {
          retryTimer = setTimeout(
            openSocket,
            calculateRetryDelayMs(retryCount)
          );
          retryCount += 1;
        };
      }

      openSocket();

      return () => {
        clearTimeout(retryTimer);
        socket.onopen = null;
        socket.onmessage = null;
        socket.onclose = null;
        socket.close();
      };
    },
  };
}
