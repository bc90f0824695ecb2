import { fromBase64url, toBase64url } from '@exodus/bytes/base64.js';
import { fromBigInt, toBigInt } from '@exodus/bytes/bigint.js';
import type { RsaPublicKey } from '../types/keys';

/** Returns `value` in big-endian order, by default without leading zeros. */
export function encodeInteger(
  value: bigint,
  byteCount = Math.ceil(value.toString(16).length / 2),
): Uint8Array {
  return fromBigInt(value, { length: byteCount });
}

export function decodeKeyMember(member: string): bigint {
  return toBigInt(fromBase64url(member));
}

export function encodeKeyMember(value: bigint): string {
  return toBase64url(encodeInteger(value));
}

export function buildPublicKey(modulus: Uint8Array, exponent: Uint8Array): RsaPublicKey {
  return { n: encodeKeyMember(toBigInt(modulus)), e: encodeKeyMember(toBigInt(exponent)) };
}

export function getModulus(key: RsaPublicKey): Uint8Array {
  return fromBase64url(key.n);
}

export function getExponent(key: RsaPublicKey): Uint8Array {
  return fromBase64url(key.e);
}

/** Fingerprints and INI letters pad the exponent to the length of the modulus. */
export function getPaddedExponent(key: RsaPublicKey): Uint8Array {
  return encodeInteger(decodeKeyMember(key.e), getModulus(key).length);
}

/** Formats `hexDigits` as banks print them: lines of upper-case pairs. */
export function formatHexLines(hexDigits: string, bytesPerLine: number): string[] {
  const lines = hexDigits.toUpperCase().match(new RegExp(`.{1,${2 * bytesPerLine}}`, 'g')) ?? [];
  return lines.map(line => line.replace(/..(?=.)/g, '$& '));
}
