import NetInfo from '@react-native-community/netinfo';
import { createDeviceNetworkStatus } from './deviceNetworkStatus';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock.js'),
);

describe('device network status', () => {
  it.each([
    [true, true],
    [null, true],
    [false, false],
  ])('maps isConnected %s to isOnline %s', (isConnected, isOnline) => {
    const listener = jest.fn();
    NetInfo.addEventListener.mockImplementation(handleState => handleState({ isConnected }));

    createDeviceNetworkStatus().subscribe(listener);

    expect(listener).toHaveBeenCalledWith(isOnline);
  });

  it('disables the reachability requests to a third party', () => {
    createDeviceNetworkStatus();

    const [configuration] = NetInfo.configure.mock.lastCall;
    expect(configuration.reachabilityShouldRun()).toBe(false);
  });
});
