import NetInfo from '@react-native-community/netinfo';
import type { NetworkStatus } from '../PlatformServices';
import { SettableNetworkStatus } from '../SettableNetworkStatus';

export function createNetworkStatus(): NetworkStatus {
  const network = new SettableNetworkStatus();
  // The reachability test polls a third-party host; sync finds out by itself whether the API answers.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  // `isConnected` is null while it is unknown, which must not stop sync.
  NetInfo.addEventListener(({ isConnected }) =>
    network.setOnline(isConnected !== false),
  );
  return network;
}
