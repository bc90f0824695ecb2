import { latin1fromString, latin1toString } from '@exodus/bytes/single-byte.js';
import forge from 'node-forge';
import { decodeKeyMember } from '../../../src/domain/rsaKeys';
import {
  BLOCK_BYTE_COUNTS,
  type BlockCipher,
  type KeyCryptography,
} from '../../../src/platform/keyCryptography';
import { generateRsaKey } from '../../../src/platform/nodeKeyCryptography';
import { rawRsa } from '../../../src/platform/rawRsa';
import { createWebCryptoProvider } from '../../../src/platform/webCryptoProvider';
import type { RsaPublicKey } from '../../../src/types/keys';

const HASH = 'SHA-256';
const PSS = { name: 'RSA-PSS', hash: HASH, saltLength: 32 };
const FORGE_CIPHERS = { 'aes-256-cbc': 'AES-CBC', 'des-ede3-cbc': '3DES-CBC' } as const;

function runCipher(
  cipher: forge.cipher.BlockCipher,
  name: BlockCipher,
  data: Uint8Array,
): Uint8Array {
  cipher.start({ iv: '\0'.repeat(BLOCK_BYTE_COUNTS[name]) });
  // Without `finish`, node-forge neither adds nor removes padding.
  cipher.update(forge.util.createBuffer(latin1toString(data)));
  return latin1fromString(cipher.output.getBytes());
}

/** Web Crypto, completed by node-forge: it has no 3DES, no PKCS #1 encryption and no raw CBC. */
export function createBrowserKeyCryptography(webCrypto: Crypto): KeyCryptography {
  const { subtle } = webCrypto;
  const { getRandomBytes, computeSha256 } = createWebCryptoProvider(webCrypto);
  const importRsaKey = (key: RsaPublicKey, usage: KeyUsage): Promise<CryptoKey> =>
    subtle.importKey('jwk', { kty: 'RSA', ...key }, PSS, false, [usage]);
  const importSecret = (secret: Uint8Array, name: string, usage: KeyUsage): Promise<CryptoKey> =>
    subtle.importKey('raw', secret.slice(), { name, hash: HASH }, false, [usage]);

  return {
    ...rawRsa,
    getRandomBytes,
    computeSha256,
    generateRsaKey: bitCount => generateRsaKey(subtle, bitCount),
    signPss: async (key, data) =>
      new Uint8Array(await subtle.sign(PSS, await importRsaKey(key, 'sign'), data.slice())),
    verifyPss: async ({ n, e }, data, signature) =>
      subtle.verify(PSS, await importRsaKey({ n, e }, 'verify'), signature.slice(), data.slice()),
    encryptCbc: async (name, key, data) =>
      runCipher(forge.cipher.createCipher(FORGE_CIPHERS[name], latin1toString(key)), name, data),
    decryptCbc: async (name, key, data) =>
      runCipher(forge.cipher.createDecipher(FORGE_CIPHERS[name], latin1toString(key)), name, data),

    async encryptPkcs1(key, data) {
      const [modulus, exponent] = [key.n, key.e].map(
        member => new forge.jsbn.BigInteger(decodeKeyMember(member).toString()),
      );
      return latin1fromString(
        forge.pki.rsa.setPublicKey(modulus, exponent).encrypt(latin1toString(data)),
      );
    },

    async computeHmac(key, data) {
      const hmacKey = await importSecret(key, 'HMAC', 'sign');
      return new Uint8Array(await subtle.sign('HMAC', hmacKey, data.slice()));
    },

    async deriveKey(password, salt, iterations) {
      const algorithm = { name: 'PBKDF2', hash: HASH, salt: salt.slice(), iterations };
      const passwordKey = await importSecret(password, 'PBKDF2', 'deriveBits');
      return new Uint8Array(await subtle.deriveBits(algorithm, passwordKey, 256));
    },
  };
}
