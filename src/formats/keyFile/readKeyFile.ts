import { toBigInt } from '@exodus/bytes/bigint.js';
import { toHex } from '@exodus/bytes/hex.js';
import { windows1252fromString } from '@exodus/bytes/single-byte.js';
import { utf8fromString } from '@exodus/bytes/utf8.js';
import { lcm, modInv } from 'bigint-mod-arith';
import { KontorError } from '../../domain/errors';
import { buildPublicKey, decodeKeyMember, encodeKeyMember } from '../../domain/rsaKeys';
import type { KeyCryptography } from '../../platform/keyCryptography';
import type { KeyPurpose, NamedKey, RsaPrivateKey, RsaPublicKey } from '../../types/keys';
import { concatenateBytes } from '../../utils/concatenateBytes';
import {
  CIPHER_KEY_BYTE_COUNT,
  FILE_CIPHER,
  KEY_PURPOSE_CODES,
  PROFILE_VERSION,
  SALT_BYTE_COUNT,
  TAGS,
  TEXT_LENGTHS,
  type KeyFileLogin,
} from './keyFileLayout';
import { RecordReader, type FileRecord } from './recordReader';

export const MAX_KEY_FILE_BYTE_COUNT = 2 ** 20;

/** The header of an RDH-2 file has no profile version. */
const RDH_2_HEADER_BYTE_COUNT = 26;
const MAX_ITERATION_COUNT = 5_000_000;

type Decrypt = (ciphertext: Uint8Array) => Promise<Uint8Array>;

function openRecords(records: FileRecord[], tag: number): RecordReader[] {
  return records
    .filter(record => record.tag === tag)
    .map(({ content }) => new RecordReader(content));
}

function readHeader(records: FileRecord[]): { salt: Uint8Array; iterationCount: number } {
  const content = records.find(({ tag }) => tag === TAGS.header)?.content ?? new Uint8Array();
  if (content.length === RDH_2_HEADER_BYTE_COUNT) {
    throw new KontorError('keys.fileOutdated', 'key file has the profile RDH-2');
  }
  const reader = new RecordReader(content);
  const profileVersion = reader.readInteger(2);
  reader.readInteger(2); // Format version.
  const salt = reader.readBytes(SALT_BYTE_COUNT);
  const iterationCount = reader.readInteger(4);
  if (
    profileVersion !== PROFILE_VERSION ||
    !iterationCount ||
    iterationCount > MAX_ITERATION_COUNT
  ) {
    throw new KontorError(
      'keys.fileUnreadable',
      `header has profileVersion ${profileVersion} and iterationCount ${iterationCount}`,
    );
  }
  return { salt, iterationCount };
}

/** The format does not fix the password's encoding, so each program uses that of its platform. */
function listPasswordEncodings(password: string): Uint8Array[] {
  const text = password.normalize('NFC');
  const hasWindowsForm = /^[ -~\u00a0-\u00ff€]*$/.test(text) && /[^ -~]/.test(text);
  return [utf8fromString(text), ...(hasWindowsForm ? [windows1252fromString(text)] : [])];
}

async function deriveFileKey(
  crypto: KeyCryptography,
  records: FileRecord[],
  password: string,
): Promise<Uint8Array> {
  const { salt, iterationCount } = readHeader(records);
  const checksum = records.find(({ tag }) => tag === TAGS.checksum);
  if (!checksum) {
    throw new KontorError('keys.fileUnreadable', 'key file has no HMAC record');
  }
  const data = concatenateBytes(
    records.filter(record => record !== checksum).map(record => record.bytes),
  );
  for (const passwordBytes of listPasswordEncodings(password)) {
    const key = await crypto.deriveKey(passwordBytes, salt, iterationCount);
    if (toHex(await crypto.computeHmac(key, data)) === toHex(checksum.content)) {
      return key.subarray(0, CIPHER_KEY_BYTE_COUNT);
    }
  }
  throw new KontorError('keys.wrongPassword', 'HMAC of the key file does not match');
}

/** The file has the primes, but neither the private exponent nor the CRT coefficient. */
function readPrivateKey(publicKey: RsaPublicKey, plaintext: Uint8Array): RsaPrivateKey {
  const reader = new RecordReader(plaintext);
  reader.readSizedField(); // The modulus again.
  const p = toBigInt(reader.readSizedField());
  const q = toBigInt(reader.readSizedField());
  const d = modInv(decodeKeyMember(publicKey.e), lcm(p - 1n, q - 1n));
  return {
    ...publicKey,
    d: encodeKeyMember(d),
    p: encodeKeyMember(p),
    q: encodeKeyMember(q),
    dp: encodeKeyMember(d % (p - 1n)),
    dq: encodeKeyMember(d % (q - 1n)),
    qi: encodeKeyMember(modInv(q, p)),
  };
}

async function findUserKey(
  loginRecords: FileRecord[],
  { purpose, userId }: { purpose: KeyPurpose; userId: string },
  decrypt: Decrypt,
): Promise<NamedKey<RsaPrivateKey> | null> {
  for (const reader of openRecords(loginRecords, TAGS.userKey)) {
    const [, purposeCode] = reader.readBytes(2);
    if (purposeCode === KEY_PURPOSE_CODES[purpose]) {
      const number = reader.readInteger(2);
      const version = reader.readInteger(2);
      const exponent = reader.readSizedField();
      const publicKey = buildPublicKey(reader.readSizedField(), exponent);
      const key = readPrivateKey(publicKey, await decrypt(reader.readSizedField()));
      return { userId, number, version, key };
    }
  }
  return null;
}

function findBankKey(
  records: FileRecord[],
  bankCode: string,
  purpose: KeyPurpose,
): NamedKey | null {
  for (const reader of openRecords(records, TAGS.bankKey)) {
    reader.readText(TEXT_LENGTHS.country);
    const ownerCode = reader.readText(TEXT_LENGTHS.identifier);
    const [, purposeCode] = reader.readBytes(2);
    if (ownerCode === bankCode && purposeCode === KEY_PURPOSE_CODES[purpose]) {
      const version = reader.readInteger(2);
      const number = reader.readInteger(2);
      const userId = reader.readText(TEXT_LENGTHS.identifier);
      const modulus = reader.readSizedField();
      return { userId, number, version, key: buildPublicKey(modulus, reader.readSizedField()) };
    }
  }
  return null;
}

function readLoginDetails(reader: RecordReader): Omit<KeyFileLogin, 'userKeys' | 'bankKeys'> {
  reader.readText(TEXT_LENGTHS.country);
  const bankCode = reader.readText(TEXT_LENGTHS.identifier);
  const bankName = reader.readText(TEXT_LENGTHS.bankName);
  const userId = reader.readText(TEXT_LENGTHS.identifier);
  const customerId = reader.readText(TEXT_LENGTHS.identifier) || null;
  reader.readText(TEXT_LENGTHS.identifier); // The system ID of the program that wrote the file.
  reader.readInteger(1); // Transport.
  return { bankCode, bankName, userId, customerId, address: reader.readText(TEXT_LENGTHS.address) };
}

async function readLogin(
  fileRecords: FileRecord[],
  loginRecords: FileRecord[],
  decrypt: Decrypt,
): Promise<KeyFileLogin | null> {
  const [details] = openRecords(loginRecords, TAGS.loginDetails).map(readLoginDetails);
  if (!details) {
    return null;
  }
  const { bankCode, userId } = details;
  const signing = await findUserKey(loginRecords, { purpose: 'signing', userId }, decrypt);
  const encryption = await findUserKey(loginRecords, { purpose: 'encryption', userId }, decrypt);
  const bankEncryptionKey = findBankKey(fileRecords, bankCode, 'encryption');
  const bankKeys = bankEncryptionKey && {
    encryption: bankEncryptionKey,
    signing: findBankKey(fileRecords, bankCode, 'signing'),
  };
  return signing && encryption && { ...details, userKeys: { signing, encryption }, bankKeys };
}

/** Throws unless `content` is an RDH-10 key file. It needs no password. */
export function checkKeyFile(content: Uint8Array): void {
  readHeader(new RecordReader(content).readRecords());
}

/** Returns the logins of an RDH-10 key file that have both user keys. */
export async function readKeyFile(
  crypto: KeyCryptography,
  content: Uint8Array,
  password: string,
): Promise<KeyFileLogin[]> {
  const records = new RecordReader(content).readRecords();
  const key = await deriveFileKey(crypto, records, password);
  const decrypt: Decrypt = ciphertext => crypto.decryptCbc(FILE_CIPHER, key, ciphertext);
  const logins = await Promise.all(
    openRecords(records, TAGS.login).map(reader =>
      readLogin(records, reader.readRecords(), decrypt),
    ),
  );
  return logins.filter(login => login !== null);
}
