import { toBigInt } from '@exodus/bytes/bigint.js';
import { modPow } from 'bigint-mod-arith';
import { decodeKeyMember, encodeInteger, getModulus } from '../domain/rsaKeys';
import type { KeyCryptography } from './keyCryptography';

/** react-native-quick-crypto declares RSA_NO_PADDING, but its native code rejects it. */
export const rawRsa: Pick<KeyCryptography, 'encryptRawRsa' | 'decryptRawRsa'> = {
  async encryptRawRsa(key, data) {
    const [exponent, modulus] = [key.e, key.n].map(decodeKeyMember);
    return encodeInteger(modPow(toBigInt(data), exponent, modulus), getModulus(key).length);
  },

  async decryptRawRsa(key, data) {
    const [exponent, modulus, ...primes] = [key.d, key.n, key.p, key.q].map(decodeKeyMember);
    return encodeInteger(modPow(toBigInt(data), exponent, modulus, primes), getModulus(key).length);
  },
};
