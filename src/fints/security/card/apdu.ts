import { toHex } from '@exodus/bytes/hex.js';
import { KontorError } from '../../../domain/errors';
import type { CardReader } from '../../../platform/cardReader';
import { concatenateBytes } from '../../../utils/concatenateBytes';

export const SUCCESS_STATUS = 0x9000;

const END_OF_RECORD_STATUS = 0x6282;
const RECORD_NOT_FOUND_STATUS = 0x6a83;
const MORE_DATA_STATUS_BYTE = 0x61;
const WRONG_LENGTH_STATUS_BYTE = 0x6c;
const MAX_SHORT_LENGTH = 255;
const MAX_RECORD_COUNT = 31;

/** A command of ISO 7816-4, in the interindustry class. */
export interface CardCommand {
  header: [instruction: number, parameter1: number, parameter2: number];
  data?: Uint8Array;
  expectsData?: boolean;
}

export interface CardResponse {
  data: Uint8Array;
  status: number;
}

/** An expected length of 0 stands for the maximum. */
function encodeCommand({ header, data, expectsData }: CardCommand, expectedLength = 0): Uint8Array {
  const length = data?.length ?? 0;
  const isExtended = length > MAX_SHORT_LENGTH;
  const dataLengthField = isExtended ? [0, length >> 8, length & 0xff] : [length];
  const expectedLengthField = isExtended ? [0, expectedLength] : [expectedLength];
  return Uint8Array.from([
    0,
    ...header,
    ...(data ? [...dataLengthField, ...data] : []),
    ...(expectsData ? expectedLengthField : []),
  ]);
}

async function exchangeApdu(reader: CardReader, apdu: Uint8Array): Promise<CardResponse> {
  const response = await reader.transmitApdu(apdu);
  return { data: response.subarray(0, -2), status: parseInt(toHex(response.subarray(-2)), 16) };
}

/** Sends `command` and collects its response, whatever the final status. */
export async function sendCommand(reader: CardReader, command: CardCommand): Promise<CardResponse> {
  let response = await exchangeApdu(reader, encodeCommand(command));
  if (command.expectsData && response.status >> 8 === WRONG_LENGTH_STATUS_BYTE) {
    response = await exchangeApdu(reader, encodeCommand(command, response.status & 0xff));
  }
  const parts = [response.data];
  while (response.status >> 8 === MORE_DATA_STATUS_BYTE) {
    const getResponse: CardCommand = { header: [0xc0, 0, 0], expectsData: true };
    response = await exchangeApdu(reader, encodeCommand(getResponse, response.status & 0xff));
    parts.push(response.data);
  }
  return { data: concatenateBytes(parts), status: response.status };
}

export function createStatusError({ header }: CardCommand, status: number): KontorError {
  return new KontorError(
    'keys.cardUnsupported',
    `card answered instruction ${header[0].toString(16)} with status ${status.toString(16)}`,
  );
}

/** Returns the response data of `command`. Rejects unless the card reports success. */
export async function runCommand(reader: CardReader, command: CardCommand): Promise<Uint8Array> {
  const { data, status } = await sendCommand(reader, command);
  if (status !== SUCCESS_STATUS) {
    throw createStatusError(command, status);
  }
  return data;
}

/** Selects the master file and then, if given, the application `applicationId`. */
export async function selectDirectory(
  reader: CardReader,
  applicationId?: Uint8Array,
): Promise<void> {
  await runCommand(reader, { header: [0xa4, 0x00, 0x0c], data: Uint8Array.of(0x3f, 0x00) });
  if (applicationId) {
    await runCommand(reader, { header: [0xa4, 0x04, 0x0c], data: applicationId });
  }
}

/** Reads all records of the file `fileId` in the selected directory. */
export async function readRecords(reader: CardReader, fileId: Uint8Array): Promise<Uint8Array[]> {
  await runCommand(reader, { header: [0xa4, 0x02, 0x0c], data: fileId });
  const records: Uint8Array[] = [];
  while (records.length < MAX_RECORD_COUNT) {
    const command: CardCommand = { header: [0xb2, records.length + 1, 0x04], expectsData: true };
    const { data, status } = await sendCommand(reader, command);
    if (status === RECORD_NOT_FOUND_STATUS) {
      break;
    }
    if (status !== SUCCESS_STATUS && status !== END_OF_RECORD_STATUS) {
      throw createStatusError(command, status);
    }
    records.push(data);
  }
  return records;
}
