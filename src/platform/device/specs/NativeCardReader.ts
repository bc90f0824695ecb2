import { TurboModuleRegistry, type TurboModule } from 'react-native';

/** CryptoTokenKit on iOS, USB CCID on Android. */
export interface Spec extends TurboModule {
  listReaders(): Promise<string[]>;
  /** Resolves with `false` if the reader holds no card. */
  connectCard(readerName: string): Promise<boolean>;
  /** `command` and the response are in base64. */
  transmitApdu(command: string): Promise<string>;
  disconnectCard(): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeCardReader');
