import {
  BLOCK_BYTE_COUNTS,
  type BlockCipher,
  type KeyCryptography,
} from '../../platform/keyCryptography';
import type { KeyProfile } from '../../types/keys';
import { concatenateBytes } from '../../utils/concatenateBytes';

const PADDING_MARKER = 0x80;

interface MessageCipher {
  name: BlockCipher;
  /** The cipher's number in HNVSK. */
  algorithm: number;
  keyByteCount: number;
  /** Turns `keyByteCount` random bytes into a message key. */
  buildKey(randomBytes: Uint8Array): Uint8Array;
  expandKey(messageKey: Uint8Array): Uint8Array;
  buildPadding(byteCount: number): Uint8Array;
  /** Returns the length of `paddedData` without its padding. */
  getDataLength(paddedData: Uint8Array): number;
}

function setOddParity(byte: number): number {
  const bitCount = (byte >> 1).toString(2).replace(/0/g, '').length;
  return (byte & 0xfe) | ((bitCount + 1) % 2);
}

export const MESSAGE_CIPHERS: Record<KeyProfile['method'], MessageCipher> = {
  // AES-256 with the padding of ISO 7816-4.
  RAH: {
    name: 'aes-256-cbc',
    algorithm: 14,
    keyByteCount: 32,
    buildKey: randomBytes => randomBytes,
    expandKey: messageKey => messageKey,
    buildPadding: byteCount => new Uint8Array(byteCount).fill(PADDING_MARKER, 0, 1),
    getDataLength: paddedData => paddedData.lastIndexOf(PADDING_MARKER),
  },
  // Two-key 3DES with the padding of ANSI X9.23.
  RDH: {
    name: 'des-ede3-cbc',
    algorithm: 13,
    keyByteCount: 16,
    buildKey: randomBytes => randomBytes.map(setOddParity),
    expandKey: messageKey => concatenateBytes([messageKey, messageKey.subarray(0, 8)]),
    buildPadding: byteCount => new Uint8Array(byteCount).fill(byteCount, -1),
    getDataLength: paddedData => paddedData.length - paddedData[paddedData.length - 1],
  },
};

/** Encrypts `data` under a new message key. */
export async function encryptMessage(
  crypto: KeyCryptography,
  cipher: MessageCipher,
  data: Uint8Array,
): Promise<{ messageKey: Uint8Array; ciphertext: Uint8Array }> {
  const blockByteCount = BLOCK_BYTE_COUNTS[cipher.name];
  const padding = cipher.buildPadding(blockByteCount - (data.length % blockByteCount));
  const messageKey = cipher.buildKey(crypto.getRandomBytes(cipher.keyByteCount));
  const paddedData = concatenateBytes([data, padding]);
  const ciphertext = await crypto.encryptCbc(cipher.name, cipher.expandKey(messageKey), paddedData);
  return { messageKey, ciphertext };
}

/** `keyBlock` ends with the message key. The signature detects a modification, not the padding. */
export async function decryptMessage(
  crypto: KeyCryptography,
  cipher: MessageCipher,
  keyBlock: Uint8Array,
  ciphertext: Uint8Array,
): Promise<Uint8Array> {
  const key = cipher.expandKey(keyBlock.subarray(-cipher.keyByteCount));
  const paddedData = await crypto.decryptCbc(cipher.name, key, ciphertext);
  return paddedData.subarray(0, cipher.getDataLength(paddedData));
}
