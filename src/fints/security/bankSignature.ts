import { toBigInt } from '@exodus/bytes/bigint.js';
import { toHex } from '@exodus/bytes/hex.js';
import { KontorError } from '../../domain/errors';
import { encodeInteger, getModulus, getPaddedExponent } from '../../domain/rsaKeys';
import type { KeyCryptography } from '../../platform/keyCryptography';
import type { RsaPublicKey } from '../../types/keys';
import { concatenateBytes } from '../../utils/concatenateBytes';
import { parseSegmentSpans } from '../syntax/parseSegments';
import { HNSHA, HNSHK } from './envelope';

const FRAME_CODES = ['HNHBK', 'HNHBS'];

export async function computeFingerprint(
  crypto: KeyCryptography,
  key: RsaPublicKey,
): Promise<string> {
  const data = concatenateBytes([getPaddedExponent(key), getModulus(key)]);
  return toHex(await crypto.computeSha256(data));
}

/** Some implementations send the smaller of s and n - s, or drop leading zeros. */
function listSignatureForms(key: RsaPublicKey, signature: Uint8Array): Uint8Array[] {
  const modulus = getModulus(key);
  const value = toBigInt(signature);
  const complement = toBigInt(modulus) - value;
  return complement > 0 ? [value, complement].map(form => encodeInteger(form, modulus.length)) : [];
}

/**
 * Returns `false` unless a signature encloses all segments of `bytes` other than HNHBK and HNHBS.
 * Rejects if that signature was not made with `key` over these segments.
 */
export async function verifyBankSignature(
  crypto: KeyCryptography,
  key: RsaPublicKey,
  bytes: Uint8Array,
): Promise<boolean> {
  const spans = parseSegmentSpans(bytes).filter(span => !FRAME_CODES.includes(span.segment.code));
  const header = spans.shift();
  const trailer = spans.pop();
  if (header?.segment.code !== HNSHK.code || trailer?.segment.code !== HNSHA.code) {
    return false;
  }
  const { signature = new Uint8Array() } = HNSHA.decode(trailer.segment);
  const digest = await crypto.computeSha256(
    bytes.subarray(header.startOffset, trailer.startOffset),
  );
  for (const form of listSignatureForms(key, signature)) {
    if (await crypto.verifyPss(key, digest, form)) {
      return true;
    }
  }
  throw new KontorError('keys.responseForged', 'signature of the response is invalid');
}
