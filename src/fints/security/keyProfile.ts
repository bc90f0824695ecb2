import { KontorError } from '../../domain/errors';
import type { KeyCryptography } from '../../platform/keyCryptography';
import type { KeyAccess, KeyName } from '../../types/keys';
import { HKSYN, SYNCHRONISATION_MODES } from '../segments/administration';
import { KEY_TYPES } from '../segments/keyExchange';
import type { Segment, SegmentContent } from '../syntax/segment';
import { numberSegments, serialiseSegments } from '../syntax/serialiseSegments';
import { verifyBankSignature } from './bankSignature';
import {
  buildControlReference,
  buildOrigin,
  HNSHA,
  HNSHK,
  HNVSD,
  HNVSK,
  SEGMENT_NUMBERS,
} from './envelope';
import { decryptMessage, encryptMessage, MESSAGE_CIPHERS } from './messageCipher';
import type { EnvelopeContext, SecurityProfile } from './securityProfile';

export const KEY_FILE_PROFILE_VERSION = 10;
export const CARD_PROFILE_VERSION = 9;

/** Authentication of header and orders by the sender, with SHA-256 twice and RSA-PSS. */
const SIGNATURE_PARAMETERS = {
  securityFunction: '2',
  scope: 1,
  supplierRole: 1,
  hashAlgorithm: [1, 6, 1],
  signatureAlgorithm: [6, 10, 19],
};
/** Encryption by the sender, without compression. */
const ENCRYPTION_PARAMETERS = { securityFunction: '4', supplierRole: 1, compression: 0 };
/** A symmetric message key, encrypted with a public key. */
const CIPHER_PARAMETERS = { usage: 2, keyType: 6, initialValueType: 1 };
const CIPHER_MODES = { rawRsa: 2, pkcs1: 18 };
/** Reserved for the message that asks for the current counter. */
const SYNCHRONISATION_COUNTER = '9999999999999999';

/** The holder of the user's private keys: a key file or a chip card. */
export interface KeyMedium extends Pick<SecurityProfile, 'storeSignatureCounter'> {
  signingKeyName: KeyName;
  cardId?: Uint8Array;
  /** Returns the counter for the next signature. No later signature gets the same value. */
  reserveSignatureCounter(): Promise<number>;
  /** Signs with RSA-PSS, which hashes `digest` again. */
  signDigest(digest: Uint8Array): Promise<Uint8Array>;
  /** Returns a block that ends with the message key. */
  decryptMessageKey(encryptedKey: Uint8Array): Promise<Uint8Array>;
}

interface KeySecurity extends Pick<KeyAccess, 'profile' | 'bankKeys'> {
  crypto: KeyCryptography;
  medium: KeyMedium;
}

async function signOrders(
  { crypto, medium, profile }: KeySecurity,
  orders: SegmentContent[],
  context: EnvelopeContext,
): Promise<Segment[]> {
  const { bankCode, userId } = context;
  const controlReference = buildControlReference(context);
  const isCounterQuery = HKSYN.decodeFirst(orders)?.mode === SYNCHRONISATION_MODES.signatureCounter;
  const header = HNSHK.encode({
    ...SIGNATURE_PARAMETERS,
    ...buildOrigin(context, medium.cardId),
    profile,
    controlReference,
    signatureCounter: isCounterQuery
      ? SYNCHRONISATION_COUNTER
      : String(await medium.reserveSignatureCounter()),
    keyName: { ...medium.signingKeyName, bankCode, userId, type: KEY_TYPES.signing },
  });
  const segments = numberSegments([header, ...orders], SEGMENT_NUMBERS.signatureHeader);
  const digest = await crypto.computeSha256(serialiseSegments(segments));
  const trailer = HNSHA.encode({ controlReference, signature: await medium.signDigest(digest) });
  return numberSegments([...segments, trailer], SEGMENT_NUMBERS.signatureHeader);
}

async function encryptSegments(
  { crypto, medium, profile, bankKeys }: KeySecurity,
  signedSegments: Segment[],
  context: EnvelopeContext,
): Promise<Segment[]> {
  const cipher = MESSAGE_CIPHERS[profile.method];
  const plaintext = serialiseSegments(signedSegments);
  const { messageKey, ciphertext } = await encryptMessage(crypto, cipher, plaintext);
  const { key, ...keyName } = bankKeys.encryption;
  const encryptedKey =
    profile.version === KEY_FILE_PROFILE_VERSION
      ? { mode: CIPHER_MODES.rawRsa, messageKey: await crypto.encryptRawRsa(key, messageKey) }
      : { mode: CIPHER_MODES.pkcs1, messageKey: await crypto.encryptPkcs1(key, messageKey) };
  const header = HNVSK.encode({
    ...ENCRYPTION_PARAMETERS,
    ...buildOrigin(context, medium.cardId),
    profile,
    cipher: { ...CIPHER_PARAMETERS, ...encryptedKey, algorithm: cipher.algorithm },
    keyName: { ...keyName, bankCode: context.bankCode, type: KEY_TYPES.encryption },
  });
  const body = HNVSD.encode({ data: ciphertext });
  return numberSegments([header, body], SEGMENT_NUMBERS.encryptionHeader);
}

async function decryptEnvelope(
  { crypto, medium, profile }: KeySecurity,
  envelope: Segment[],
): Promise<Uint8Array> {
  const body = HNVSD.decodeFirst(envelope);
  if (!body) {
    return serialiseSegments(envelope);
  }
  const error = new KontorError('keys.responseForged', 'response cannot be decrypted');
  const header = HNVSK.decodeFirst(envelope);
  if (!header) {
    throw error;
  }
  const keyBlock = await medium.decryptMessageKey(header.cipher.messageKey);
  const cipher = MESSAGE_CIPHERS[profile.method];
  return decryptMessage(crypto, cipher, keyBlock, body.data).catch(() => Promise.reject(error));
}

/** RAH and RDH: each message is signed by the user and encrypted for the bank. */
export function createKeyProfile(security: KeySecurity): SecurityProfile {
  const { crypto, medium, bankKeys } = security;
  return {
    usesTan: false,
    usesSystemId: medium.cardId === undefined,
    storeSignatureCounter: medium.storeSignatureCounter,
    sign: (orders, context) => signOrders(security, orders, context),
    encrypt: (signedSegments, context) => encryptSegments(security, signedSegments, context),
    decrypt: envelope => decryptEnvelope(security, envelope),
    async verify(signedBytes, envelope) {
      if (!HNVSD.decodeFirst(envelope)) {
        return false;
      }
      return !bankKeys.signing || verifyBankSignature(crypto, bankKeys.signing.key, signedBytes);
    },
  };
}
