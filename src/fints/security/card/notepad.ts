import { fromHex, toHex } from '@exodus/bytes/hex.js';
import { latin1toString } from '@exodus/bytes/single-byte.js';
import type { CardReader } from '../../../platform/cardReader';
import type { KeyName } from '../../../types/keys';
import { readRecords, selectDirectory } from './apdu';
import { findTlvValue } from './tlv';

const NOTEPAD_APPLICATION = fromHex('d2760000254e500100');
const NOTEPAD_FILE = fromHex('a611');
const LOGIN_RECORD_TAG = 0xf0;
const TAG_PATHS = {
  bankCode: [0xe1, 0xc3],
  /** Key number and version in three digits each, the hash algorithm, the hash. */
  bankKeyHash: [0xe1, 0xc4],
  keyStatus: [0xe1, 0xc5],
  address: [0xe2, 0xc7],
  userId: [0xe3, 0xc8],
  customerId: [0xe3, 0xc9],
  /** Number and version of the signing key, then of the other keys, in three digits each. */
  keyNames: [0xe3, 0xca],
};
const HASH_ALGORITHM_OFFSET = 6;
const SHA_256_ALGORITHM = 3;
const SUBMISSION_PENDING_FLAG = 0x01;

/** One bank login on a card. */
export interface CardLogin {
  bankCode: string;
  address: string;
  userId: string;
  customerId: string | null;
  /** Its number is the version of the security profile. */
  signingKeyName: KeyName;
  bankFingerprint: string | null;
  areKeysSubmitted: boolean;
}

function parseLogin(record: Uint8Array): CardLogin {
  const readBytes = (field: keyof typeof TAG_PATHS): Uint8Array =>
    findTlvValue(record, LOGIN_RECORD_TAG, ...TAG_PATHS[field]) ?? new Uint8Array();
  const readText = (field: keyof typeof TAG_PATHS): string =>
    latin1toString(readBytes(field)).trim();
  const userId = readText('userId');
  const keyNames = latin1toString(readBytes('keyNames'));
  const keyHash = readBytes('bankKeyHash');
  return {
    bankCode: readText('bankCode'),
    address: readText('address'),
    userId,
    customerId: readText('customerId') || null,
    signingKeyName: {
      userId,
      number: Number(keyNames.slice(0, 3)),
      version: Number(keyNames.slice(3, 6)),
    },
    bankFingerprint:
      keyHash[HASH_ALGORITHM_OFFSET] === SHA_256_ALGORITHM
        ? toHex(keyHash.subarray(HASH_ALGORITHM_OFFSET + 1))
        : null,
    areKeysSubmitted: (readBytes('keyStatus')[0] & SUBMISSION_PENDING_FLAG) === 0,
  };
}

/** Requires a verified PIN. */
export async function readCardLogins(reader: CardReader): Promise<CardLogin[]> {
  await selectDirectory(reader, NOTEPAD_APPLICATION);
  const records = await readRecords(reader, NOTEPAD_FILE);
  return records.filter(record => record[0] === LOGIN_RECORD_TAG).map(parseLogin);
}
