import { fromHex } from '@exodus/bytes/hex.js';
import { latin1fromString } from '@exodus/bytes/single-byte.js';
import { KontorError } from '../../../domain/errors';
import type { CardReader } from '../../../platform/cardReader';
import {
  createStatusError,
  readRecords,
  selectDirectory,
  sendCommand,
  SUCCESS_STATUS,
  type CardCommand,
} from './apdu';
import { findTlvValue } from './tlv';

/** EF_PWDD and EF_FBZ in the master file. */
const PIN_DESCRIPTION_FILE = fromHex('0015');
const RETRY_COUNTER_FILE = fromHex('0016');
const PIN_REFERENCE_TAGS = [0x83, 0x93];
const PIN_FORMAT_TAG = 0x89;
const PIN_BLOCK_FORMAT = 0x11;
const CARDHOLDER_PIN_ID = 3;
const WRONG_PIN_STATUS_BYTE = 0x63;
const BLOCKED_STATUS = 0x6983;

export interface PinStatus {
  remainingAttemptCount: number;
  /** Whether the card expects a format-2 PIN block of ISO 9564, and not ASCII digits. */
  usesPinBlock: boolean;
}

/** A PIN of another form cannot be right, and would cost one of the card's attempts. */
export function parseCardPin(text: string): string {
  if (!/^\d{4,12}$/.test(text)) {
    throw new KontorError('keys.cardPinMalformed', 'card PIN does not consist of 4 to 12 digits');
  }
  return text;
}

export async function readPinStatus(reader: CardReader): Promise<PinStatus> {
  await selectDirectory(reader);
  const descriptions = await readRecords(reader, PIN_DESCRIPTION_FILE);
  const counters = await readRecords(reader, RETRY_COUNTER_FILE);
  for (const description of descriptions) {
    const [pinId, recordNumber] =
      PIN_REFERENCE_TAGS.map(tag => findTlvValue(description, tag)).find(Boolean) ?? [];
    const [, remainingAttemptCount] = counters[recordNumber - 1] ?? [];
    if (pinId === CARDHOLDER_PIN_ID && remainingAttemptCount !== undefined) {
      const usesPinBlock = findTlvValue(description, PIN_FORMAT_TAG)?.[0] === PIN_BLOCK_FORMAT;
      return { remainingAttemptCount, usesPinBlock };
    }
  }
  throw new KontorError('keys.cardUnsupported', `card describes no PIN ${CARDHOLDER_PIN_ID}`);
}

/** Presents `pin` once and returns whether the card accepted it. */
export async function verifyPin(
  reader: CardReader,
  { usesPinBlock }: PinStatus,
  pin: string,
): Promise<boolean> {
  const data = usesPinBlock
    ? fromHex(`2${pin.length.toString(16)}${pin}`.padEnd(16, 'f'))
    : latin1fromString(pin);
  const command: CardCommand = { header: [0x20, 0, CARDHOLDER_PIN_ID], data };
  const { status } = await sendCommand(reader, command);
  const isRefused = status >> 8 === WRONG_PIN_STATUS_BYTE || status === BLOCKED_STATUS;
  if (status !== SUCCESS_STATUS && !isRefused) {
    throw createStatusError(command, status);
  }
  return !isRefused;
}
