import type { KeyCryptography } from '../../platform/keyCryptography';
import type { UserKeys } from '../../types/keys';
import type { KeyMedium } from './keyProfile';

export interface CounterStore {
  /** The last value that was used. */
  initialValue: number;
  saveValue(signatureCounter: number): Promise<void>;
}

export function createKeyFileMedium(
  crypto: KeyCryptography,
  keys: UserKeys,
  counterStore: CounterStore,
): KeyMedium {
  const { key: signingKey, ...signingKeyName } = keys.signing;
  let lastCounter = counterStore.initialValue;

  async function storeSignatureCounter(signatureCounter: number): Promise<void> {
    lastCounter = Math.max(lastCounter, signatureCounter);
    await counterStore.saveValue(lastCounter);
  }

  return {
    signingKeyName,
    storeSignatureCounter,
    async reserveSignatureCounter() {
      await storeSignatureCounter(lastCounter + 1);
      return lastCounter;
    },
    signDigest: digest => crypto.signPss(signingKey, digest),
    decryptMessageKey: encryptedKey => crypto.decryptRawRsa(keys.encryption.key, encryptedKey),
  };
}
