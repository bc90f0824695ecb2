import type { BankKeys, KeyPurpose, UserKeys } from '../../types/keys';

// An RDH-10 key file is a sequence of records: tag, length and content. All integers, and the
// encrypted part of a user key, are little-endian. Text is padded with spaces.

export const TAGS = {
  header: 0x4e56,
  /** Contains one `loginDetails` record and the `userKey` records. */
  login: 0x564b,
  loginDetails: 0x444b,
  userKey: 0x4553,
  bankKey: 0x53d6,
  date: 0x4452,
  /** An HMAC over all other records. */
  checksum: 0x4d44,
} as const;

export const TEXT_LENGTHS = { country: 3, identifier: 30, bankName: 60, address: 50 } as const;
export const KEY_PURPOSE_CODES: Record<KeyPurpose, number> = { signing: 0, encryption: 1 };
export const PROFILE_VERSION = 10;
export const SALT_BYTE_COUNT = 20;
export const FILE_CIPHER = 'des-ede3-cbc';
/** The cipher's key is the start of the derived key. The HMAC uses all of it. */
export const CIPHER_KEY_BYTE_COUNT = 24;

export interface KeyFileLogin {
  bankCode: string;
  bankName: string;
  address: string;
  userId: string;
  customerId: string | null;
  userKeys: UserKeys;
  bankKeys: BankKeys | null;
}
