import NetInfo from '@react-native-community/netinfo';
import type { NetworkStatus } from '../networkStatus';

export function createDeviceNetworkStatus(): NetworkStatus {
  // By default NetInfo polls a Google server to test reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // `isConnected` is null while the state is unknown, which must not disable payments.
    subscribe: listener => NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}
