import { serialiseMessage } from '../../../src/fints/syntax/message';
import { parseSegmentSpans, type SegmentSpan } from '../../../src/fints/syntax/parseSegments';
import type { Segment } from '../../../src/fints/syntax/segment';
import { numberSegments, serialiseSegments } from '../../../src/fints/syntax/serialiseSegments';
import type { BankProfile } from '../bankProfiles';
import {
  decryptRequest,
  encryptResponse,
  readKeyEnvelope,
  signResponse,
  type KeyEnvelope,
  type Recipient,
} from './keyEnvelope';
import { buildReturnCodes, buildSegment, DialogAbort, type Reply, type ReturnCode } from './reply';
import { getBinary, getText } from './values';

export interface Signature {
  securityFunction: string;
  bankCode: string;
  userId: string;
  pin: string;
  tan: string;
}

export interface KeySignature {
  envelope: KeyEnvelope;
  userId: string;
  /** The card ID or the system ID. Each has a signature counter of its own. */
  senderId: string;
  counter: number;
  signedData: Uint8Array;
  value: Uint8Array;
}

export interface BankRequest {
  dialogId: string;
  messageNumber: number;
  /** Set with PIN/TAN, as is `signature`. */
  encryptionHeader?: Segment;
  signature?: Signature;
  /** Set with a key file or a chip card. */
  keySignature?: KeySignature;
  /** The segments inside the envelope and the signature. */
  orders: Segment[];
}

/** With `envelope` a response is signed, and with `recipient` it is also encrypted. */
export interface ResponseProtection {
  envelope?: KeyEnvelope;
  recipient?: Recipient;
}

function checkStructure(isValid: boolean, text: string): asserts isValid {
  if (!isValid) {
    throw new DialogAbort('9110', text);
  }
}

function readSpans(bytes: Uint8Array): SegmentSpan[] {
  try {
    return parseSegmentSpans(bytes);
  } catch {
    throw new DialogAbort('9110', 'Unbekannter Aufbau.');
  }
}

function checkNumbering(segments: Segment[]): void {
  checkStructure(
    segments.every((segment, index) => segment.number === index + 2),
    'Segmentnummern nicht fortlaufend.',
  );
}

function readSignature(head: Segment, tail: Segment): Signature {
  return {
    securityFunction: getText(head, 2),
    bankCode: getText(head, 11, 2),
    userId: getText(head, 11, 3),
    pin: getText(tail, 3, 1),
    tan: getText(tail, 3, 2),
  };
}

function openEnvelope(
  bank: BankProfile,
  [encryptionHeader, encryptedData]: Segment[],
  trailer: Segment,
): Omit<BankRequest, 'dialogId' | 'messageNumber'> {
  checkStructure(encryptedData?.code === 'HNVSD', 'Verschlüsselte Daten fehlen.');
  const envelope =
    getText(encryptionHeader, 1) === 'PIN' ? null : readKeyEnvelope(bank, encryptionHeader, 1);
  const data = getBinary(encryptedData, 1);
  const plaintext = envelope ? decryptRequest(envelope, encryptionHeader, data) : data;
  const spans = readSpans(plaintext);
  const [head, ...orders] = spans.map(span => span.segment);
  const tail = orders.pop();
  checkStructure(head?.code === 'HNSHK' && tail?.code === 'HNSHA', 'Signatur fehlt.');
  checkNumbering([head, ...orders, tail, trailer]);
  checkStructure(getText(head, 3) === getText(tail, 1), 'Kontrollreferenz stimmt nicht überein.');
  checkStructure(/^\d+$/.test(head.elements[6]?.join(':')), 'Signatur-ID ungültig.');
  if (!envelope) {
    return { orders, encryptionHeader, signature: readSignature(head, tail) };
  }
  const [, cardId, systemId] = head.elements[5] ?? [];
  const keySignature = {
    envelope,
    userId: getText(head, 11, 3),
    senderId: String(cardId || systemId),
    counter: Number(getText(head, 7)),
    signedData: plaintext.subarray(0, spans[spans.length - 1].startOffset),
    value: getBinary(tail, 2),
  };
  return { orders, keySignature };
}

export function parseRequest(bank: BankProfile, bytes: Uint8Array): BankRequest {
  const [header, ...body] = readSpans(bytes).map(span => span.segment);
  const trailer = body.pop();
  checkStructure(header?.code === 'HNHBK' && trailer?.code === 'HNHBS', 'Nachrichtenrahmen fehlt.');
  checkStructure(
    getText(header, 1) === String(bytes.length).padStart(12, '0'),
    'Nachrichtengröße falsch.',
  );
  checkStructure(getText(header, 2) === '300', 'FinTS-Version wird nicht unterstützt.');
  // The message number in HNHBS is not checked: lib-fints repeats the old one when it pages.
  const frame = { dialogId: getText(header, 3), messageNumber: Number(getText(header, 4)) };
  if (body[0]?.code === 'HNVSK') {
    return { ...frame, ...openEnvelope(bank, body, trailer) };
  }
  checkNumbering([...body, trailer]);
  return { ...frame, orders: body };
}

export function findOrder(request: BankRequest, code: string): Segment | undefined {
  return request.orders.find(segment => segment.code === code);
}

function wrapResponse(
  { encryptionHeader }: BankRequest,
  { envelope, recipient }: ResponseProtection,
  body: Segment[],
): Segment[] {
  if (envelope && recipient) {
    return encryptResponse(envelope, recipient, body);
  }
  return encryptionHeader
    ? [encryptionHeader, { ...buildSegment('HNVSD', 1, [serialiseSegments(body)]), number: 999 }]
    : body;
}

/** Like several real banks, the fake ones do not sign their PIN/TAN responses. */
export function serialiseResponse(
  request: BankRequest,
  messageCodes: ReturnCode[],
  reply: Reply,
  protection: ResponseProtection = {},
): Uint8Array {
  const contents = [{ ...buildReturnCodes(...messageCodes), code: 'HIRMG' }, ...reply];
  const body = protection.envelope
    ? signResponse(protection.envelope, contents)
    : numberSegments(contents, 2);
  return serialiseMessage({
    dialogId: request.dialogId,
    messageNumber: request.messageNumber,
    segments: wrapResponse(request, protection, body),
    trailerNumber: body.length + 2,
    isResponse: true,
  });
}
