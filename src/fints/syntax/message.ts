import { latin1toString } from '@exodus/bytes/single-byte.js';
import { KontorError } from '../../domain/errors';
import { concatenateBytes } from '../../utils/concatenateBytes';
import { parseSegments } from './parseSegments';
import type { Segment } from './segment';
import { serialiseSegments } from './serialiseSegments';
import { createSyntaxError } from './syntaxError';

const HEADER_CODE = 'HNHBK';
const TRAILER_CODE = 'HNHBS';
const PROTOCOL_VERSION = '300';
const SIZE_DIGIT_COUNT = 12;

export interface Message {
  dialogId: string;
  messageNumber: number;
  /** The segments between HNHBK and HNHBS. */
  segments: Segment[];
  /** The segment number of HNHBS, which continues the numbering inside HNVSD. */
  trailerNumber: number;
  /** A response's header refers to the request's dialog ID and message number. */
  isResponse?: boolean;
}

function serialiseHeader(message: Message, byteCount: number): Uint8Array {
  const messageNumber = String(message.messageNumber);
  const elements = [
    [String(byteCount).padStart(SIZE_DIGIT_COUNT, '0')],
    [PROTOCOL_VERSION],
    [message.dialogId],
    [messageNumber],
    message.isResponse ? [message.dialogId, messageNumber] : [],
  ];
  return serialiseSegments([{ code: HEADER_CODE, number: 1, version: 3, elements }]);
}

export function serialiseMessage(message: Message): Uint8Array {
  const trailer = {
    code: TRAILER_CODE,
    number: message.trailerNumber,
    version: 1,
    elements: [[String(message.messageNumber)]],
  };
  const body = serialiseSegments([...message.segments, trailer]);
  const byteCount = serialiseHeader(message, 0).length + body.length;
  return concatenateBytes([serialiseHeader(message, byteCount), body]);
}

export function isFintsMessage(bytes: Uint8Array): boolean {
  return latin1toString(bytes.subarray(0, HEADER_CODE.length)) === HEADER_CODE;
}

export function parseMessage(bytes: Uint8Array): Message {
  if (!isFintsMessage(bytes)) {
    throw new KontorError('fints.notFintsResponse', `message does not begin with ${HEADER_CODE}`);
  }
  const [header, ...segments] = parseSegments(bytes);
  const trailer = segments.pop();
  const [, , dialogId, messageNumber] = header.elements.map(element => String(element[0]));
  if (trailer?.code !== TRAILER_CODE) {
    throw createSyntaxError(`message does not end with ${TRAILER_CODE}`);
  }
  return {
    dialogId,
    messageNumber: Number(messageNumber),
    segments,
    trailerNumber: trailer.number,
  };
}
