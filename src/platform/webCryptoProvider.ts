import { utf8fromString } from '@exodus/bytes/utf8.js';
import { KontorError } from '../domain/errors';
import type { CryptoProvider } from './cryptoProvider';

const KEY_BIT_COUNT = 256;
const NONCE_BYTE_COUNT = 12;

/**
 * The subset of the Web Crypto API that Kontor uses. react-native-quick-crypto, Node and browsers
 * each declare incompatible types for it, so keys and buffers are opaque here.
 */
export interface WebCrypto {
  getRandomValues(array: Uint8Array<ArrayBuffer>): unknown;
  subtle: {
    importKey(
      format: string,
      keyData: unknown,
      algorithm: unknown,
      isExtractable: boolean,
      usages: string[],
    ): Promise<unknown>;
    deriveBits(algorithm: unknown, key: unknown, bitCount: number): Promise<ArrayBuffer>;
    digest(algorithm: unknown, data: unknown): Promise<ArrayBuffer>;
    encrypt(algorithm: unknown, key: unknown, data: unknown): Promise<ArrayBuffer>;
    decrypt(algorithm: unknown, key: unknown, data: unknown): Promise<ArrayBuffer>;
    verify(algorithm: unknown, key: unknown, signature: unknown, data: unknown): Promise<boolean>;
  };
}

export function createWebCryptoProvider(webCrypto: WebCrypto): CryptoProvider {
  const { subtle } = webCrypto;

  function getRandomBytes(byteCount: number): Uint8Array {
    const bytes = new Uint8Array(byteCount);
    webCrypto.getRandomValues(bytes);
    return bytes;
  }

  function importKey(
    format: 'raw' | 'spki',
    keyData: Uint8Array,
    algorithm: { name: string; namedCurve?: string },
    usage: string,
  ): Promise<unknown> {
    return subtle.importKey(format, keyData, algorithm, false, [usage]);
  }

  return {
    getRandomBytes,

    async deriveKey(password, salt, iterationCount) {
      const passwordBytes = utf8fromString(password.normalize('NFC'));
      const baseKey = await importKey('raw', passwordBytes, { name: 'PBKDF2' }, 'deriveBits');
      const algorithm = { name: 'PBKDF2', hash: 'SHA-256', salt, iterations: iterationCount };
      return new Uint8Array(await subtle.deriveBits(algorithm, baseKey, KEY_BIT_COUNT));
    },

    async computeSha256(data) {
      return new Uint8Array(await subtle.digest('SHA-256', data));
    },

    async encrypt(key, plaintext) {
      const aesKey = await importKey('raw', key, { name: 'AES-GCM' }, 'encrypt');
      const nonce = getRandomBytes(NONCE_BYTE_COUNT);
      const ciphertext = await subtle.encrypt({ name: 'AES-GCM', iv: nonce }, aesKey, plaintext);
      const sealedData = new Uint8Array(NONCE_BYTE_COUNT + ciphertext.byteLength);
      sealedData.set(nonce);
      sealedData.set(new Uint8Array(ciphertext), NONCE_BYTE_COUNT);
      return sealedData;
    },

    async decrypt(key, sealedData) {
      const aesKey = await importKey('raw', key, { name: 'AES-GCM' }, 'decrypt');
      const nonce = sealedData.subarray(0, NONCE_BYTE_COUNT);
      const ciphertext = sealedData.subarray(NONCE_BYTE_COUNT);
      try {
        return new Uint8Array(
          await subtle.decrypt({ name: 'AES-GCM', iv: nonce }, aesKey, ciphertext),
        );
      } catch {
        throw new KontorError(
          'platform.decryptionFailed',
          `AES-GCM authentication failed for sealedData of ${sealedData.length} bytes`,
        );
      }
    },

    async verifySignature(spkiPublicKey, data, signature) {
      const keyAlgorithm = { name: 'ECDSA', namedCurve: 'P-256' };
      const publicKey = await importKey('spki', spkiPublicKey, keyAlgorithm, 'verify');
      return subtle.verify({ name: 'ECDSA', hash: 'SHA-256' }, publicKey, signature, data);
    },
  };
}
