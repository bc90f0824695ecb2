import { z } from 'zod';
import type { RsaPrivateKey, RsaPublicKey } from '../types/keys';
import { concatenateBytes } from '../utils/concatenateBytes';
import { BLOCK_BYTE_COUNTS, type KeyCryptography } from './keyCryptography';
import { rawRsa } from './rawRsa';

const HASH = 'sha256';
const HASH_BYTE_COUNT = 32;

interface Cipher {
  setAutoPadding(isEnabled: boolean): unknown;
  update(data: unknown): Uint8Array;
  final(): Uint8Array;
}

interface Digest {
  update(data: unknown): { digest(): Uint8Array };
}

/**
 * The subset of Node's crypto API that Kontor uses. react-native-quick-crypto implements it with
 * incompatible types, so keys and input buffers are opaque here.
 */
export interface NodeCrypto {
  constants: { RSA_PKCS1_PADDING: number; RSA_PKCS1_PSS_PADDING: number };
  randomBytes(byteCount: number): Uint8Array;
  createHash(hash: string): Digest;
  createHmac(hash: string, key: unknown): Digest;
  createCipheriv(cipher: string, key: unknown, initialValue: unknown): Cipher;
  createDecipheriv(cipher: string, key: unknown, initialValue: unknown): Cipher;
  createPublicKey(input: unknown): unknown;
  createPrivateKey(input: unknown): unknown;
  publicEncrypt(options: unknown, data: unknown): Uint8Array;
  sign(hash: string, data: unknown, options: unknown): Uint8Array;
  verify(hash: string, data: unknown, options: unknown, signature: unknown): boolean;
  pbkdf2(
    password: unknown,
    salt: unknown,
    iterationCount: number,
    byteCount: number,
    hash: string,
    callback: (error: Error | null, key?: Uint8Array) => void,
  ): void;
  subtle: {
    generateKey(algorithm: unknown, isExtractable: boolean, usages: string[]): Promise<unknown>;
    exportKey(format: 'jwk', key: unknown): Promise<unknown>;
  };
}

const member = z.base64url();
const privateKeySchema = z.object({
  n: member,
  e: member,
  d: member,
  p: member,
  q: member,
  dp: member,
  dq: member,
  qi: member,
});

/** Uses the Web Crypto API, which generates the key off the JavaScript thread. */
export async function generateRsaKey(
  subtle: NodeCrypto['subtle'],
  bitCount: number,
): Promise<RsaPrivateKey> {
  const algorithm = {
    name: 'RSA-PSS',
    hash: 'SHA-256',
    modulusLength: bitCount,
    publicExponent: Uint8Array.of(1, 0, 1),
  };
  const keyPair = await subtle.generateKey(algorithm, true, ['sign', 'verify']);
  const { privateKey } = keyPair as { privateKey: unknown };
  return privateKeySchema.parse(await subtle.exportKey('jwk', privateKey));
}

function runCipher(cipher: Cipher, data: Uint8Array): Uint8Array {
  cipher.setAutoPadding(false);
  return concatenateBytes([cipher.update(data), cipher.final()]);
}

export function createNodeKeyCryptography(crypto: NodeCrypto): KeyCryptography {
  const { RSA_PKCS1_PADDING, RSA_PKCS1_PSS_PADDING } = crypto.constants;
  const pssOptions = { padding: RSA_PKCS1_PSS_PADDING, saltLength: HASH_BYTE_COUNT };
  const importPublicKey = ({ n, e }: RsaPublicKey): unknown =>
    crypto.createPublicKey({ format: 'jwk', key: { kty: 'RSA', n, e } });
  const importPrivateKey = (key: RsaPrivateKey): unknown =>
    crypto.createPrivateKey({ format: 'jwk', key: { kty: 'RSA', ...key } });

  return {
    ...rawRsa,
    getRandomBytes: byteCount => Uint8Array.from(crypto.randomBytes(byteCount)),
    computeSha256: async data => crypto.createHash(HASH).update(data).digest(),
    computeHmac: async (key, data) => crypto.createHmac(HASH, key).update(data).digest(),
    generateRsaKey: bitCount => generateRsaKey(crypto.subtle, bitCount),
    signPss: async (key, data) =>
      crypto.sign(HASH, data, { ...pssOptions, key: importPrivateKey(key) }),
    verifyPss: async (key, data, signature) =>
      crypto.verify(HASH, data, { ...pssOptions, key: importPublicKey(key) }, signature),
    encryptPkcs1: async (key, data) =>
      crypto.publicEncrypt({ key: importPublicKey(key), padding: RSA_PKCS1_PADDING }, data),

    async encryptCbc(cipher, key, data) {
      const initialValue = new Uint8Array(BLOCK_BYTE_COUNTS[cipher]);
      return runCipher(crypto.createCipheriv(cipher, key, initialValue), data);
    },

    async decryptCbc(cipher, key, data) {
      const initialValue = new Uint8Array(BLOCK_BYTE_COUNTS[cipher]);
      return runCipher(crypto.createDecipheriv(cipher, key, initialValue), data);
    },

    deriveKey: (password, salt, iterationCount) =>
      new Promise((resolve, reject) =>
        crypto.pbkdf2(password, salt, iterationCount, HASH_BYTE_COUNT, HASH, (error, key) =>
          key ? resolve(key) : reject(error),
        ),
      ),
  };
}
