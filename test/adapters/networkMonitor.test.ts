import NetInfo from '@react-native-community/netinfo';

import { createNetworkMonitor } from '@/adapters/networkMonitor';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

test('the reachability request to a third party is turned off', () => {
  createNetworkMonitor();

  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

test.each([
  [true, true],
  [null, true],
  [false, false],
])('isConnected=%p counts as %p, whatever the reachability', async (isConnected, expected) => {
  NetInfo.refresh.mockResolvedValue({ isConnected, isInternetReachable: false });

  expect(await createNetworkMonitor().isConnected()).toBe(expected);
});

test('a listener is notified of changes only', () => {
  const listener = jest.fn();
  createNetworkMonitor().subscribe(listener);
  const [emitState] = NetInfo.addEventListener.mock.lastCall;

  for (const isConnected of [true, true, false, false, true]) emitState({ isConnected });

  expect(listener.mock.calls).toEqual([[true], [false], [true]]);
});
