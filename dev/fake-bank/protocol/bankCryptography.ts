import { Buffer } from 'node:buffer';
import crypto from 'node:crypto';
import type { RsaPrivateKey, RsaPublicKey } from '../../../src/types/keys';

// These functions call OpenSSL directly and share no code with the app, so that they check it.

type KeyMethod = 'RAH' | 'RDH';

const { RSA_NO_PADDING, RSA_PKCS1_PADDING, RSA_PKCS1_PSS_PADDING } = crypto.constants;
const PSS_OPTIONS = { padding: RSA_PKCS1_PSS_PADDING, saltLength: 32 };

export const CIPHERS = {
  RAH: { name: 'aes-256-cbc', code: '14', keyByteCount: 32, blockByteCount: 16 },
  RDH: { name: 'des-ede-cbc', code: '13', keyByteCount: 16, blockByteCount: 8 },
};

export interface Encryption {
  method: KeyMethod;
  /** Chip cards pad the message key with PKCS #1, key files with zeros. */
  usesPkcs1: boolean;
}

export interface EncryptedMessage {
  encryptedKey: Uint8Array;
  ciphertext: Uint8Array;
}

function importPublicKey({ n, e }: RsaPublicKey): crypto.KeyObject {
  return crypto.createPublicKey({ format: 'jwk', key: { kty: 'RSA', n, e } });
}

function importPrivateKey(key: RsaPrivateKey): crypto.KeyObject {
  return crypto.createPrivateKey({ format: 'jwk', key: { kty: 'RSA', ...key } });
}

function readInteger(bytes: Uint8Array): bigint {
  return BigInt(`0x0${Buffer.from(bytes).toString('hex')}`);
}

function writeBlock(key: RsaPublicKey, value: bigint): Buffer {
  const digitCount = 2 * Buffer.from(key.n, 'base64url').length;
  return Buffer.from(value.toString(16).padStart(digitCount, '0'), 'hex');
}

function computeDigest(data: Uint8Array): Buffer {
  return crypto.createHash('sha256').update(data).digest();
}

export function signData(key: RsaPrivateKey, data: Uint8Array): Uint8Array {
  return crypto.sign('sha256', computeDigest(data), { ...PSS_OPTIONS, key: importPrivateKey(key) });
}

/** AqBanking sends the smaller of s and n - s. */
export function verifyData(key: RsaPublicKey, data: Uint8Array, signature: Uint8Array): boolean {
  const options = { ...PSS_OPTIONS, key: importPublicKey(key) };
  const value = readInteger(signature);
  return [value, readInteger(Buffer.from(key.n, 'base64url')) - value].some(form =>
    crypto.verify('sha256', computeDigest(data), options, writeBlock(key, form)),
  );
}

export function encryptData(
  { method, usesPkcs1 }: Encryption,
  key: RsaPublicKey,
  data: Uint8Array,
): EncryptedMessage {
  const { name, keyByteCount, blockByteCount } = CIPHERS[method];
  const padding = Buffer.alloc(blockByteCount - (data.length % blockByteCount));
  if (method === 'RAH') {
    padding[0] = 0x80;
  } else {
    padding[padding.length - 1] = padding.length;
  }
  const messageKey = crypto.randomBytes(keyByteCount);
  const cipher = crypto.createCipheriv(name, messageKey, Buffer.alloc(blockByteCount));
  return {
    ciphertext: cipher.setAutoPadding(false).update(Buffer.concat([data, padding])),
    encryptedKey: crypto.publicEncrypt(
      { key: importPublicKey(key), padding: usesPkcs1 ? RSA_PKCS1_PADDING : RSA_NO_PADDING },
      usesPkcs1 ? messageKey : writeBlock(key, readInteger(messageKey)),
    ),
  };
}

/** Throws if the message key or the data has the wrong padding. */
export function decryptData(
  { method, usesPkcs1 }: Encryption,
  key: RsaPrivateKey,
  { encryptedKey, ciphertext }: EncryptedMessage,
): Uint8Array {
  const { name, keyByteCount, blockByteCount } = CIPHERS[method];
  const keyBlock = crypto.privateDecrypt(
    { key: importPrivateKey(key), padding: RSA_NO_PADDING },
    writeBlock(key, readInteger(encryptedKey)),
  );
  const data = crypto
    .createDecipheriv(name, keyBlock.subarray(-keyByteCount), Buffer.alloc(blockByteCount))
    .setAutoPadding(false)
    .update(ciphertext);
  const length = method === 'RAH' ? data.lastIndexOf(0x80) : data.length - data[data.length - 1];
  const keyPaddingPattern = usesPkcs1 ? /^0002((?!00)..)+00$/ : /^0+$/;
  const keyPadding = keyBlock.subarray(0, -keyByteCount).toString('hex');
  if (!keyPaddingPattern.test(keyPadding) || data.length - length > blockByteCount) {
    throw new Error(`message has no valid ${method} padding`);
  }
  return data.subarray(0, length);
}
