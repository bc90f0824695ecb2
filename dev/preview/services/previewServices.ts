import AsyncStorage from '@react-native-async-storage/async-storage';
import type { AppServices } from '../../../src/platform/appServices';
import { systemClock } from '../../../src/platform/clock';
import { createWebCryptoProvider } from '../../../src/platform/webCryptoProvider';
import { loadBackendServices } from '../../backendServices';
import { browserDocumentPicker } from './browserDocumentPicker';
import { browserFileStore } from './browserFileStore';
import { browserNetworkStatus } from './browserNetworkStatus';
import { browserSharing } from './browserSharing';
import { fakeBiometrics, fakeKeystore } from './fakeBiometricSensor';
import { createWorkerDatabaseDriver } from './workerDatabaseDriver';

export async function loadPreviewServices(): Promise<AppServices> {
  return {
    biometrics: fakeBiometrics,
    clipboard: { copyText: text => navigator.clipboard.writeText(text) },
    clock: systemClock,
    crypto: createWebCryptoProvider(window.crypto),
    databaseDriver: createWorkerDatabaseDriver(),
    deviceLocale: { getLanguageTag: () => navigator.language },
    documentPicker: browserDocumentPicker,
    fileStore: browserFileStore,
    keystore: fakeKeystore,
    keyValueStore: AsyncStorage,
    networkStatus: browserNetworkStatus,
    sharing: browserSharing,
    ...(await loadBackendServices(window.location.origin)),
  };
}
