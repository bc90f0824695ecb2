import type { AppConfig } from '../config';
import type { AggregationService } from './aggregationService';
import type { BankDirectory } from './bankDirectory';
import type { Billing } from './billing';
import type { Biometrics } from './biometrics';
import type { Browser } from './browser';
import type { CardReader } from './cardReader';
import type { Clipboard } from './clipboard';
import type { Clock } from './clock';
import type { CryptoProvider } from './cryptoProvider';
import type { DatabaseDriver } from './databaseDriver';
import type { DeviceLocale } from './deviceLocale';
import type { DocumentPicker } from './documentPicker';
import type { FileStore } from './fileStore';
import type { FintsTransport } from './fintsTransport';
import type { KeyCryptography } from './keyCryptography';
import type { Keystore } from './keystore';
import type { KeyValueStore } from './keyValueStore';
import type { NetworkStatus } from './networkStatus';
import type { PurchaseVerifier } from './purchaseVerifier';
import type { Sharing } from './sharing';

/** Everything outside the app's own code. An entry point passes it to `App`. */
export interface AppServices {
  aggregationService: AggregationService;
  bankDirectory: BankDirectory;
  billing: Billing;
  biometrics: Biometrics;
  browser: Browser;
  cardReader: CardReader;
  clipboard: Clipboard;
  clock: Clock;
  config: AppConfig;
  crypto: CryptoProvider;
  databaseDriver: DatabaseDriver;
  deviceLocale: DeviceLocale;
  documentPicker: DocumentPicker;
  fileStore: FileStore;
  fintsTransport: FintsTransport;
  keyCryptography: KeyCryptography;
  keystore: Keystore;
  keyValueStore: KeyValueStore;
  networkStatus: NetworkStatus;
  purchaseVerifier: PurchaseVerifier;
  sharing: Sharing;
  /** For key files and chip cards only. It bypasses the relay. */
  tcpTransport: FintsTransport;
}
