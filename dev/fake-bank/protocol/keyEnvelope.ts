import type { Member, Segment, SegmentContent } from '../../../src/fints/syntax/segment';
import { numberSegments, serialiseSegments } from '../../../src/fints/syntax/serialiseSegments';
import type { RsaPublicKey } from '../../../src/types/keys';
import type { BankProfile } from '../bankProfiles';
import { TEST_KEYS } from '../testKeys';
import { CIPHERS, decryptData, encryptData, signData, type Encryption } from './bankCryptography';
import { buildSegment, DialogAbort } from './reply';
import { COUNTRY_CODE, getBinary, getText } from './values';

export const KEY_PROFILE_VERSIONS = { card: '9', file: '10' };

const CONTROL_REFERENCE = '1';
const TIMESTAMP_WITHOUT_DATE = '1';

/** How a message with keys is protected. */
export interface KeyEnvelope extends Encryption {
  bank: BankProfile;
  version: string;
}

export interface Recipient {
  keyName: string[];
  key: RsaPublicKey;
}

/** Reads the security profile in the element `elementNumber` of `segment`. */
export function readKeyEnvelope(
  bank: BankProfile,
  segment: Segment,
  elementNumber: number,
): KeyEnvelope {
  const method = bank.keyMethod;
  const version = getText(segment, elementNumber, 2);
  const isKnownVersion = Object.values(KEY_PROFILE_VERSIONS).includes(version);
  if (!method || method !== getText(segment, elementNumber) || !isKnownVersion) {
    throw new DialogAbort('9210', 'Sicherheitsprofil wird nicht unterstützt.');
  }
  return { bank, method, version, usesPkcs1: version === KEY_PROFILE_VERSIONS.card };
}

export function formatBankKeyName({ bank, version }: KeyEnvelope, keyType: string): string[] {
  return [COUNTRY_CODE, bank.code, bank.code, keyType, version, '1'];
}

export function decryptRequest(
  envelope: KeyEnvelope,
  header: Segment,
  ciphertext: Uint8Array,
): Uint8Array {
  const encryptedKey = getBinary(header, 6, 4);
  try {
    return decryptData(envelope, TEST_KEYS.bank.encryption, { encryptedKey, ciphertext });
  } catch {
    throw new DialogAbort('9010', 'Die Nachricht konnte nicht entschlüsselt werden.');
  }
}

/** Returns `body` between HNSHK and HNSHA, numbered from 2. */
export function signResponse(envelope: KeyEnvelope, body: SegmentContent[]): Segment[] {
  const header = buildSegment('HNSHK', 4, [
    [envelope.method, envelope.version],
    '2',
    CONTROL_REFERENCE,
    '1',
    '1',
    ['2', '', '0'],
    '1',
    TIMESTAMP_WITHOUT_DATE,
    ['1', '6', '1'],
    ['6', '10', '19'],
    formatBankKeyName(envelope, 'S'),
  ]);
  const signedData = serialiseSegments(numberSegments([header, ...body], 2));
  const signature = signData(TEST_KEYS.bank.signing, signedData);
  return numberSegments(
    [header, ...body, buildSegment('HNSHA', 2, [CONTROL_REFERENCE, signature])],
    2,
  );
}

/** Returns HNVSK and HNVSD. */
export function encryptResponse(
  envelope: KeyEnvelope,
  recipient: Recipient,
  body: Segment[],
): Segment[] {
  const { encryptedKey, ciphertext } = encryptData(
    envelope,
    recipient.key,
    serialiseSegments(body),
  );
  const mode = envelope.usesPkcs1 ? '18' : '2';
  const cipher: Member[] = ['2', mode, CIPHERS[envelope.method].code, encryptedKey, '6', '1'];
  const header = buildSegment('HNVSK', 3, [
    [envelope.method, envelope.version],
    '4',
    '1',
    ['2', '', '0'],
    TIMESTAMP_WITHOUT_DATE,
    cipher,
    recipient.keyName,
    '0',
  ]);
  return numberSegments([header, buildSegment('HNVSD', 1, [ciphertext])], 998);
}
