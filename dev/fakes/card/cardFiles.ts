import { fromHex } from '@exodus/bytes/hex.js';
import { latin1fromString } from '@exodus/bytes/single-byte.js';
import { concatenateBytes } from '../../../src/utils/concatenateBytes';
import { CARD_USER_ID, KEY_BANKS } from '../../fake-bank/testKeys';

export const DIRECTORIES = {
  master: '3f00',
  signature: 'd27600006601',
  notepad: 'd2760000254e500100',
};
export const MAX_ATTEMPT_COUNT = 3;

/** What a card keeps without power. */
export interface CardMemory {
  /** In hexadecimal digits. */
  cardId: string;
  signatureCount: number;
  remainingAttemptCount: number;
}

function buildTlv(tag: number, ...parts: (Uint8Array | string)[]): Uint8Array {
  const value = concatenateBytes(
    parts.map(part => (typeof part === 'string' ? latin1fromString(part) : part)),
  );
  const lengthField = value.length < 0x80 ? [value.length] : [0x81, value.length];
  return Uint8Array.of(tag, ...lengthField, ...value);
}

function buildNotepadRecord(bankCode: string, bankFingerprint: string): Uint8Array {
  const keyHash = buildTlv(0xc4, '009001', Uint8Array.of(3), fromHex(bankFingerprint));
  return buildTlv(
    0xf0,
    buildTlv(0xc0, '002'),
    buildTlv(0xe1, buildTlv(0xc2, '280'), buildTlv(0xc3, bankCode), keyHash, fromHex('c50100')),
    buildTlv(0xe3, buildTlv(0xc8, CARD_USER_ID), buildTlv(0xca, '009001009001')),
  );
}

/** Returns the records of each file, by directory and file ID. */
export function buildCardFiles(
  memory: CardMemory,
  bankFingerprint: string,
): Map<string, Uint8Array[]> {
  const usageCount = 0xffff - memory.signatureCount;
  const usageCounter = buildTlv(0x91, Uint8Array.of(usageCount >> 8, usageCount & 0xff));
  const signingKey = concatenateBytes([fromHex('84020200'), fromHex('9f2202ffff'), usageCounter]);
  return new Map([
    [`${DIRECTORIES.master}/0003`, [fromHex(memory.cardId)]],
    [`${DIRECTORIES.master}/0015`, [fromHex('8302030189021160')]],
    [
      `${DIRECTORIES.master}/0016`,
      [Uint8Array.of(MAX_ATTEMPT_COUNT, memory.remainingAttemptCount)],
    ],
    [`${DIRECTORIES.signature}/0013`, [fromHex('84020100'), signingKey, fromHex('84020300')]],
    [
      `${DIRECTORIES.notepad}/a611`,
      KEY_BANKS.map(({ code }) => buildNotepadRecord(code, bankFingerprint)),
    ],
  ]);
}
