import { writeKeyFile } from '../../src/formats/keyFile/writeKeyFile';
import type { KeyCryptography } from '../../src/platform/keyCryptography';
import type { KeyPurpose, RsaPrivateKey, UserKeys } from '../../src/types/keys';
import { BANK_PROFILES } from './bankProfiles';
import testKeys from './data/rsaKeys.json';

type KeyPair = Record<KeyPurpose, RsaPrivateKey>;

/** Fixed, so that stored logins survive a restart of the fake bank. They protect nothing. */
export const TEST_KEYS: Record<'bank' | 'customer', KeyPair> = testKeys;

export const KEY_BANKS = Object.values(BANK_PROFILES).filter(bank => bank.keyMethod);

/** The fake banks know the customer's keys under these two user IDs. */
export const KEY_FILE_USER_ID = 'keyfile';
export const CARD_USER_ID = 'card';
export const KEY_FILE_PASSWORD = 'keyfile-demo';
export const CARD_PIN = '246810';

/** Any other user ID can submit keys, which become active after this time. */
export const KEY_ACTIVATION_DELAY_MS = 20_000;

export function nameKeys(userId: string, { signing, encryption }: KeyPair): UserKeys {
  const keyName = { userId, number: 10, version: 1 };
  return { signing: { ...keyName, key: signing }, encryption: { ...keyName, key: encryption } };
}

/** Returns a key file with one login at each fake bank that accepts keys. */
export function writeSampleKeyFile(crypto: KeyCryptography): Promise<Uint8Array> {
  const logins = KEY_BANKS.map(({ code, name }) => ({
    bankCode: code,
    bankName: name,
    address: '',
    userId: KEY_FILE_USER_ID,
    customerId: null,
    userKeys: nameKeys(KEY_FILE_USER_ID, TEST_KEYS.customer),
    bankKeys: nameKeys(code, TEST_KEYS.bank),
  }));
  return writeKeyFile(crypto, logins, { password: KEY_FILE_PASSWORD, createdAt: Date.now() });
}
