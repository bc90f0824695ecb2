import { toBigInt } from '@exodus/bytes/bigint.js';
import { fromHex } from '@exodus/bytes/hex.js';
import { hasErrorCode, KontorError } from '../../../domain/errors';
import type { CardReader } from '../../../platform/cardReader';
import type { KeyName } from '../../../types/keys';
import { concatenateBytes } from '../../../utils/concatenateBytes';
import type { KeyMedium } from '../keyProfile';
import { readRecords, runCommand, selectDirectory } from './apdu';
import { findTlvValue } from './tlv';

const SIGNATURE_APPLICATION = fromHex('d27600006601');
/** EF_ID in the master file, and EF_KEYD in the signature application. */
const CARD_ID_FILE = fromHex('0003');
const KEY_DESCRIPTION_FILE = fromHex('0013');
const PRIVATE_KEY_TAGS = [0x84, 0x94];
const USAGE_COUNTER_TAG = 0x91;
const INITIAL_USAGE_COUNT = 0xffff;
const LOCAL_KEY_FLAG = 0x80;
const PADDING_INDICATOR = Uint8Array.of(0);

const SIGNING_KEY = { number: 2, template: 0xa4, algorithm: 0x46 };
const DECRYPTION_KEY = { number: 3, template: 0xb8, algorithm: 0x1a };

export async function readCardId(reader: CardReader): Promise<Uint8Array> {
  await selectDirectory(reader);
  const [cardId] = await readRecords(reader, CARD_ID_FILE);
  if (!cardId) {
    throw new KontorError('keys.cardUnsupported', 'EF_ID has no record');
  }
  // A payment card also has EF_ID. This refuses it before a PIN is asked for.
  await selectDirectory(reader, SIGNATURE_APPLICATION);
  return cardId;
}

/** The card decrements the key's usage counter with each signature. */
async function readSignatureCounter(reader: CardReader): Promise<number> {
  const description = (await readRecords(reader, KEY_DESCRIPTION_FILE)).find(record =>
    PRIVATE_KEY_TAGS.some(tag => findTlvValue(record, tag)?.[0] === SIGNING_KEY.number),
  );
  const usageCounter = description && findTlvValue(description, USAGE_COUNTER_TAG);
  if (!usageCounter) {
    throw new KontorError('keys.cardUnsupported', 'signing key has no usage counter');
  }
  return INITIAL_USAGE_COUNT - Number(toBigInt(usageCounter.subarray(-2)));
}

/** MANAGE SECURITY ENVIRONMENT. */
async function selectKey(reader: CardReader, key: typeof SIGNING_KEY): Promise<void> {
  await runCommand(reader, {
    header: [0x22, 0x41, key.template],
    data: Uint8Array.of(0x84, 1, LOCAL_KEY_FLAG | key.number, 0x80, 1, key.algorithm),
  });
}

/** INTERNAL AUTHENTICATE. */
async function signDigest(reader: CardReader, digest: Uint8Array): Promise<Uint8Array> {
  await selectKey(reader, SIGNING_KEY);
  return runCommand(reader, { header: [0x88, 0, 0], data: digest, expectsData: true });
}

/** PERFORM SECURITY OPERATION: DECIPHER. */
async function decryptMessageKey(
  reader: CardReader,
  encryptedKey: Uint8Array,
): Promise<Uint8Array> {
  try {
    await selectKey(reader, DECRYPTION_KEY);
    const data = concatenateBytes([PADDING_INDICATOR, encryptedKey]);
    return await runCommand(reader, { header: [0x2a, 0x80, 0x86], data, expectsData: true });
  } catch (error) {
    // `keys.cardRemoved` states that the message was not sent, but the bank has already answered.
    throw hasErrorCode(error, 'keys.cardRemoved')
      ? new KontorError('keys.cardRemovedAfterSending', 'card was removed before decryption')
      : error;
  }
}

/** Opens the keys of a SECCOS signature card whose PIN is verified. */
export async function openCardMedium(
  reader: CardReader,
  cardId: Uint8Array,
  signingKeyName: KeyName,
): Promise<KeyMedium> {
  await selectDirectory(reader, SIGNATURE_APPLICATION);
  return {
    cardId,
    signingKeyName,
    reserveSignatureCounter: () => readSignatureCounter(reader),
    signDigest: digest => signDigest(reader, digest),
    decryptMessageKey: encryptedKey => decryptMessageKey(reader, encryptedKey),
  };
}
