export interface CryptoProvider {
  getRandomBytes(byteCount: number): Uint8Array;
  /** Derives 32 bytes with PBKDF2-SHA256 from the NFC form of `password` in UTF-8. */
  deriveKey(password: string, salt: Uint8Array, iterationCount: number): Promise<Uint8Array>;
  computeSha256(data: Uint8Array): Promise<Uint8Array>;
  /** AES-256-GCM. Returns a random 12-byte nonce, the ciphertext and the 16-byte tag. */
  encrypt(key: Uint8Array, plaintext: Uint8Array): Promise<Uint8Array>;
  /** Rejects with `platform.decryptionFailed` if `key` is wrong or `sealedData` was modified. */
  decrypt(key: Uint8Array, sealedData: Uint8Array): Promise<Uint8Array>;
  /** ECDSA on P-256 with SHA-256 (ES256). `signature` is r and s, 32 bytes each. */
  verifySignature(
    spkiPublicKey: Uint8Array,
    data: Uint8Array,
    signature: Uint8Array,
  ): Promise<boolean>;
}
