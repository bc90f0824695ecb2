import { latin1fromString } from '@exodus/bytes/single-byte.js';
import { utf8fromString } from '@exodus/bytes/utf8.js';
import moment from 'moment';
import { decodeKeyMember, encodeInteger, getExponent, getModulus } from '../../domain/rsaKeys';
import { transliteratePurpose } from '../../domain/sepaText';
import { BLOCK_BYTE_COUNTS, type KeyCryptography } from '../../platform/keyCryptography';
import type { KeyPurpose, RsaPrivateKey } from '../../types/keys';
import type { Timestamp } from '../../types/primitives';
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

const FORMAT_VERSION = 1;
const ITERATION_COUNT = 200_000;
const GERMANY_COUNTRY_CODE = '280';
const UNASSIGNED_SYSTEM_ID = '0';
const INITIAL_SIGNATURE_COUNTER = 1;
const TCP_TRANSPORT = 2;
const ACTIVE_KEY_STATUS = 2;
const BANK_KEY_CONFIRMED_FLAG = 0x04;

function writeInteger(value: number, byteCount: number): Uint8Array {
  return encodeInteger(BigInt(value), byteCount).reverse();
}

function writeText(text: string, length: number): Uint8Array {
  return latin1fromString(text.padEnd(length).slice(0, length));
}

function writeSizedField(bigEndianBytes: Uint8Array): Uint8Array {
  const content = Uint8Array.from(bigEndianBytes).reverse();
  return concatenateBytes([writeInteger(content.length, 2), content]);
}

function writeRecord(tag: number, fields: Uint8Array[]): Uint8Array {
  const content = concatenateBytes(fields);
  return concatenateBytes([writeInteger(tag, 2), writeInteger(content.length, 2), content]);
}

/** Returns the private members, followed by the two CRT basis values and PKCS #7 padding. */
function writePrivateKey(key: RsaPrivateKey): Uint8Array {
  const [n, p, q, dp, dq, qi] = [key.n, key.p, key.q, key.dp, key.dq, key.qi].map(decodeKeyMember);
  const values = [n, p, q, dp, dq, q * qi, n + 1n - q * qi];
  const data = concatenateBytes(values.map(value => writeSizedField(encodeInteger(value))));
  const blockByteCount = BLOCK_BYTE_COUNTS[FILE_CIPHER];
  const paddingByteCount = blockByteCount - (data.length % blockByteCount);
  return concatenateBytes([data, new Uint8Array(paddingByteCount).fill(paddingByteCount)]);
}

async function writeUserKey(
  { userKeys }: KeyFileLogin,
  purpose: KeyPurpose,
  encrypt: (plaintext: Uint8Array) => Promise<Uint8Array>,
): Promise<Uint8Array> {
  const { key, number, version } = userKeys[purpose];
  return writeRecord(TAGS.userKey, [
    Uint8Array.of(ACTIVE_KEY_STATUS, KEY_PURPOSE_CODES[purpose]),
    writeInteger(number, 2),
    writeInteger(version, 2),
    writeSizedField(getExponent(key)),
    writeSizedField(getModulus(key)),
    writeSizedField(await encrypt(writePrivateKey(key))),
  ]);
}

function writeBankKey({ bankCode, bankKeys }: KeyFileLogin, purpose: KeyPurpose): Uint8Array {
  const bankKey = bankKeys?.[purpose];
  if (!bankKey) {
    return new Uint8Array();
  }
  return writeRecord(TAGS.bankKey, [
    writeText(GERMANY_COUNTRY_CODE, TEXT_LENGTHS.country),
    writeText(bankCode, TEXT_LENGTHS.identifier),
    Uint8Array.of(ACTIVE_KEY_STATUS, KEY_PURPOSE_CODES[purpose]),
    writeInteger(bankKey.version, 2),
    writeInteger(bankKey.number, 2),
    writeText(bankKey.userId, TEXT_LENGTHS.identifier),
    writeSizedField(getModulus(bankKey.key)),
    writeSizedField(getExponent(bankKey.key)),
  ]);
}

function writeLoginDetails(login: KeyFileLogin): Uint8Array {
  return writeRecord(TAGS.loginDetails, [
    writeText(GERMANY_COUNTRY_CODE, TEXT_LENGTHS.country),
    writeText(login.bankCode, TEXT_LENGTHS.identifier),
    // hbci4java reports a wrong password for a file with an umlaut in this field.
    writeText(transliteratePurpose(login.bankName), TEXT_LENGTHS.bankName),
    writeText(login.userId, TEXT_LENGTHS.identifier),
    writeText(login.customerId ?? '', TEXT_LENGTHS.identifier),
    writeText(UNASSIGNED_SYSTEM_ID, TEXT_LENGTHS.identifier),
    Uint8Array.of(TCP_TRANSPORT),
    writeText(login.address, TEXT_LENGTHS.address),
    writeInteger(INITIAL_SIGNATURE_COUNTER, 2),
    Uint8Array.of(BANK_KEY_CONFIRMED_FLAG),
  ]);
}

/** Writes an RDH-10 key file, which other banking programs can open with `password`. */
export async function writeKeyFile(
  crypto: KeyCryptography,
  logins: KeyFileLogin[],
  { password, createdAt }: { password: string; createdAt: Timestamp },
): Promise<Uint8Array> {
  const salt = crypto.getRandomBytes(SALT_BYTE_COUNT);
  const passwordBytes = utf8fromString(password.normalize('NFC'));
  const key = await crypto.deriveKey(passwordBytes, salt, ITERATION_COUNT);
  const encrypt = (plaintext: Uint8Array): Promise<Uint8Array> =>
    crypto.encryptCbc(FILE_CIPHER, key.subarray(0, CIPHER_KEY_BYTE_COUNT), plaintext);
  const writeLogin = async (login: KeyFileLogin): Promise<Uint8Array> =>
    writeRecord(TAGS.login, [
      writeLoginDetails(login),
      await writeUserKey(login, 'signing', encrypt),
      await writeUserKey(login, 'encryption', encrypt),
    ]);

  const data = concatenateBytes([
    writeRecord(TAGS.header, [
      writeInteger(PROFILE_VERSION, 2),
      writeInteger(FORMAT_VERSION, 2),
      salt,
      writeInteger(ITERATION_COUNT, 4),
    ]),
    ...(await Promise.all(logins.map(writeLogin))),
    ...logins.flatMap(login => [writeBankKey(login, 'signing'), writeBankKey(login, 'encryption')]),
    writeRecord(TAGS.date, [latin1fromString(moment(createdAt).format('YYYYMMDDHHmmss'))]),
  ]);
  const checksum = writeRecord(TAGS.checksum, [await crypto.computeHmac(key, data)]);
  return concatenateBytes([data, checksum]);
}
