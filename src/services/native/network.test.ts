import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { createNetworkStatus } from './network';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock')
);

const API_URL = 'https://api.example.com';

it.each([
  [true, true],
  [false, false],
  [null, true],
])('reports an isConnected of %s as %s', (isConnected, expected) => {
  const listener = jest.fn();
  createNetworkStatus(API_URL).subscribe(listener);
  const [emitState] = jest.mocked(NetInfo.addEventListener).mock.lastCall!;

  emitState({ isConnected } as NetInfoState);

  expect(listener).toHaveBeenCalledWith(expected);
});

it('turns the library’s reachability probe off', () => {
  createNetworkStatus(API_URL);

  const [settings] = jest.mocked(NetInfo.configure).mock.lastCall!;
  expect(settings.reachabilityShouldRun?.()).toBe(false);
});
