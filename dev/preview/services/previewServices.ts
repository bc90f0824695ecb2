import AsyncStorage from '@react-native-async-storage/async-storage';
import { KontorError } from '../../../src/domain/errors';
import type { AppServices } from '../../../src/platform/appServices';
import { systemClock } from '../../../src/platform/clock';
import { createTcpFintsTransport } from '../../../src/platform/tcpFintsTransport';
import { createWebCryptoProvider } from '../../../src/platform/webCryptoProvider';
import { loadBackendServices } from '../../backendServices';
import { createFakeCardReader, type FakeCardReader } from '../../fakes/card/fakeCardReader';
import { showBrowserDialog } from './browserDialog';
import { browserDocumentPicker } from './browserDocumentPicker';
import { browserFileStore } from './browserFileStore';
import { createBrowserKeyCryptography } from './browserKeyCryptography';
import { browserNetworkStatus } from './browserNetworkStatus';
import { browserSharing } from './browserSharing';
import { createFakeKeystore, fakeBiometrics } from './fakeBiometricSensor';
import { createWorkerDatabaseDriver } from './workerDatabaseDriver';

declare global {
  interface Window {
    /** Lets the browser's console and the screenshot scenes unplug the reader or remove the card. */
    fakeCardReader: FakeCardReader;
  }
}

function refuseSocket(): never {
  throw new KontorError('platform.bankUnreachable', 'a browser cannot open a TCP socket');
}

export async function loadPreviewServices(opensUnlocked: boolean): Promise<AppServices> {
  const keyCryptography = createBrowserKeyCryptography(window.crypto);
  window.fakeCardReader = createFakeCardReader(keyCryptography, AsyncStorage);
  return {
    biometrics: fakeBiometrics,
    browser: {
      async openUrl(url) {
        window.open(url);
      },
    },
    cardReader: window.fakeCardReader,
    clipboard: { copyText: text => navigator.clipboard.writeText(text) },
    clock: systemClock,
    crypto: createWebCryptoProvider(window.crypto),
    databaseDriver: createWorkerDatabaseDriver(),
    deviceLocale: { getLanguageTag: () => navigator.language },
    documentPicker: browserDocumentPicker,
    fileStore: browserFileStore,
    keyCryptography,
    keystore: createFakeKeystore(opensUnlocked),
    keyValueStore: AsyncStorage,
    networkStatus: browserNetworkStatus,
    sharing: browserSharing,
    tcpTransport: createTcpFintsTransport(refuseSocket),
    ...(await loadBackendServices(window.location.origin, showBrowserDialog)),
  };
}
