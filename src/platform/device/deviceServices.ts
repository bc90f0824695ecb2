import AsyncStorage from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import { Linking } from 'react-native';
import QuickCrypto from 'react-native-quick-crypto';
import TcpSocket from 'react-native-tcp-socket';
import type { AppConfig } from '../../config';
import type { AppServices } from '../appServices';
import { createBankDirectory } from '../bundledBankDirectory';
import { systemClock } from '../clock';
import { createNodeKeyCryptography } from '../nodeKeyCryptography';
import { createRelayAggregationService } from '../relayAggregationService';
import { createRelayFintsTransport } from '../relayFintsTransport';
import { createRelayPurchaseVerifier } from '../relayPurchaseVerifier';
import { createTcpFintsTransport } from '../tcpFintsTransport';
import { createWebCryptoProvider } from '../webCryptoProvider';
import { deviceBilling } from './deviceBilling';
import { deviceBiometrics } from './deviceBiometrics';
import { deviceCardReader } from './deviceCardReader';
import { deviceDatabaseDriver } from './deviceDatabaseDriver';
import { deviceDocumentPicker } from './deviceDocumentPicker';
import { createDeviceFileStore } from './deviceFileStore';
import { deviceKeystore } from './deviceKeystore';
import { createDeviceNetworkStatus } from './deviceNetworkStatus';
import { createDeviceSharing } from './deviceSharing';

export function createDeviceServices(config: AppConfig): AppServices {
  return {
    aggregationService: createRelayAggregationService(config.relayUrl),
    bankDirectory: createBankDirectory(),
    billing: deviceBilling,
    biometrics: deviceBiometrics,
    browser: { openUrl: url => Linking.openURL(url) },
    cardReader: deviceCardReader,
    clipboard: { copyText: text => Clipboard.setString(text) },
    clock: systemClock,
    config,
    crypto: createWebCryptoProvider(QuickCrypto),
    databaseDriver: deviceDatabaseDriver,
    deviceLocale: { getLanguageTag: () => Intl.DateTimeFormat().resolvedOptions().locale },
    documentPicker: deviceDocumentPicker,
    fileStore: createDeviceFileStore(),
    fintsTransport: createRelayFintsTransport(config.relayUrl),
    keyCryptography: createNodeKeyCryptography(QuickCrypto),
    keystore: deviceKeystore,
    // Unlike the instances from `createAsyncStorage`, the default one is excluded from iOS backups.
    keyValueStore: AsyncStorage,
    networkStatus: createDeviceNetworkStatus(),
    purchaseVerifier: createRelayPurchaseVerifier(config.relayUrl),
    sharing: createDeviceSharing(),
    tcpTransport: createTcpFintsTransport(endpoint =>
      TcpSocket.createConnection(endpoint, () => {}),
    ),
  };
}
