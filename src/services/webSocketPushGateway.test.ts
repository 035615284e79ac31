import { createWebSocketPushGateway } from './webSocketPushGateway';

jest.useFakeTimers();

class FakeWebSocket {
  static instances: FakeWebSocket[] = [];
  onopen?: () => void;
  onmessage?: (message: { data: string }) => void;
  onclose?: () => void;

  constructor(
    readonly url: string,
    readonly protocols: string[]
  ) {
    FakeWebSocket.instances.push(this);
  }

  close() {
    this.onclose?.();
  }
}

function registerDevice() {
  FakeWebSocket.instances = [];
  Object.assign(globalThis, { WebSocket: FakeWebSocket });
  const listener = { onEvent: jest.fn(), onReconnect: jest.fn() };
  const unregister = createWebSocketPushGateway(
    'https://api.test',
    jest.fn()
  ).registerDevice('token', listener);
  return { listener, sockets: FakeWebSocket.instances, unregister };
}

it('sends the token as a subprotocol, not in the URL', () => {
  const { sockets } = registerDevice();

  expect(sockets).toMatchObject([
    {
      url: 'wss://api.test/v1/events',
      protocols: ['agaseke.v1', 'bearer.token'],
    },
  ]);
});

it('delivers each message as an event', () => {
  const { listener, sockets } = registerDevice();

  sockets[0].onmessage?.({ data: '{"changedTags":["Wallet"]}' });

  expect(listener.onEvent).toHaveBeenCalledWith({ changedTags: ['Wallet'] });
});

it('reports a reconnection, but not the first connection', () => {
  const { listener, sockets } = registerDevice();

  sockets[0].onopen?.();
  sockets[0].close();
  jest.runOnlyPendingTimers();
  sockets[1].onopen?.();

  expect(listener.onReconnect).toHaveBeenCalledTimes(1);
});

it('doubles the retry delay up to 15 seconds', () => {
  jest.spyOn(Math, 'random').mockReturnValue(1);
  const { sockets } = registerDevice();

  const delaysMs = Array.from({ length: 6 }, (_, index) => {
    const closedAt = Date.now();
    sockets[index].close();
    jest.runOnlyPendingTimers();
    return Date.now() - closedAt;
  });

  jest.restoreAllMocks();
  expect(delaysMs).toEqual([1_000, 2_000, 4_000, 8_000, 15_000, 15_000]);
});

it('does not reconnect once unregistered', () => {
  const { sockets, unregister } = registerDevice();

  sockets[0].close();
  unregister();
  jest.runOnlyPendingTimers();

  expect(sockets).toHaveLength(1);
});
