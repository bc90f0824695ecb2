import type { RsaPrivateKey, RsaPublicKey } from '../types/keys';
import type { CryptoProvider } from './cryptoProvider';

export const BLOCK_BYTE_COUNTS = { 'aes-256-cbc': 16, 'des-ede3-cbc': 8 } as const;

export type BlockCipher = keyof typeof BLOCK_BYTE_COUNTS;

/** The primitives of key files and chip cards. Every hash function is SHA-256. */
export interface KeyCryptography extends Pick<CryptoProvider, 'getRandomBytes' | 'computeSha256'> {
  generateRsaKey(bitCount: number): Promise<RsaPrivateKey>;
  /** RSA-PSS with MGF1 and a 32-byte salt. It hashes `data`. */
  signPss(key: RsaPrivateKey, data: Uint8Array): Promise<Uint8Array>;
  verifyPss(key: RsaPublicKey, data: Uint8Array, signature: Uint8Array): Promise<boolean>;
  /** RSA with PKCS #1 v1.5 padding. */
  encryptPkcs1(key: RsaPublicKey, data: Uint8Array): Promise<Uint8Array>;
  /** RSA without padding. Both results have the length of the modulus. */
  encryptRawRsa(key: RsaPublicKey, data: Uint8Array): Promise<Uint8Array>;
  decryptRawRsa(key: RsaPrivateKey, data: Uint8Array): Promise<Uint8Array>;
  /** With an initial value of zeros and without padding, so `data` consists of whole blocks. */
  encryptCbc(cipher: BlockCipher, key: Uint8Array, data: Uint8Array): Promise<Uint8Array>;
  decryptCbc(cipher: BlockCipher, key: Uint8Array, data: Uint8Array): Promise<Uint8Array>;
  computeHmac(key: Uint8Array, data: Uint8Array): Promise<Uint8Array>;
  /** Derives 32 bytes with PBKDF2. */
  deriveKey(password: Uint8Array, salt: Uint8Array, iterationCount: number): Promise<Uint8Array>;
}
