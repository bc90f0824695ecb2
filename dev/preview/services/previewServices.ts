import AsyncStorage from '@react-native-async-storage/async-storage';
import type { AppServices } from '../../../src/platform/appServices';
import { systemClock } from '../../../src/platform/clock';
import { createWebCryptoProvider } from '../../../src/platform/webCryptoProvider';
import { loadBackendServices } from '../../backendServices';
import { showBrowserDialog } from './browserDialog';
import { browserDocumentPicker } from './browserDocumentPicker';
import { browserFileStore } from './browserFileStore';
import { browserNetworkStatus } from './browserNetworkStatus';
import { browserSharing } from './browserSharing';
import { createFakeKeystore, fakeBiometrics } from './fakeBiometricSensor';
import { createWorkerDatabaseDriver } from './workerDatabaseDriver';

export async function loadPreviewServices(opensUnlocked: boolean): Promise<AppServices> {
  return {
    biometrics: fakeBiometrics,
    browser: {
      async openUrl(url) {
        window.open(url);
      },
    },
    clipboard: { copyText: text => navigator.clipboard.writeText(text) },
    clock: systemClock,
    crypto: createWebCryptoProvider(window.crypto),
    databaseDriver: createWorkerDatabaseDriver(),
    deviceLocale: { getLanguageTag: () => navigator.language },
    documentPicker: browserDocumentPicker,
    fileStore: browserFileStore,
    keystore: createFakeKeystore(opensUnlocked),
    keyValueStore: AsyncStorage,
    networkStatus: browserNetworkStatus,
    sharing: browserSharing,
    ...(await loadBackendServices(window.location.origin, showBrowserDialog)),
  };
}
