import type { NetworkStatus } from '../../../src/platform/networkStatus';

export const browserNetworkStatus: NetworkStatus = {
  subscribe(listener) {
    const reportStatus = (): void => listener(navigator.onLine);
    window.addEventListener('online', reportStatus);
    window.addEventListener('offline', reportStatus);
    reportStatus();
    return () => {
      window.removeEventListener('online', reportStatus);
      window.removeEventListener('offline', reportStatus);
    };
  },
};
