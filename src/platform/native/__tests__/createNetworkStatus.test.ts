import NetInfo from '@react-native-community/netinfo';
import { createNetworkStatus } from '../createNetworkStatus';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
}));

it.each([
  [true, true],
  [null, true],
  [false, false],
])('maps isConnected %s to isOnline %s', (isConnected, expectedStatus) => {
  const network = createNetworkStatus();

  NetInfo.addEventListener.mock.lastCall[0]({ isConnected });

  expect(network.isOnline()).toBe(expectedStatus);
});

it('notifies a subscriber of changes only', () => {
  const listener = jest.fn();
  createNetworkStatus().subscribe(listener);

  [true, false, false, true].forEach(isConnected =>
    NetInfo.addEventListener.mock.lastCall[0]({ isConnected }),
  );

  expect(listener.mock.calls).toEqual([[false], [true]]);
});
