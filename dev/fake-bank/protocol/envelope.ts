import { serialiseMessage } from '../../../src/fints/syntax/message';
import { parseSegments } from '../../../src/fints/syntax/parseSegments';
import type { Segment } from '../../../src/fints/syntax/segment';
import { numberSegments, serialiseSegments } from '../../../src/fints/syntax/serialiseSegments';
import { buildReturnCodes, buildSegment, DialogAbort, type Reply, type ReturnCode } from './reply';
import { getText } from './values';

export interface Signature {
  securityFunction: string;
  bankCode: string;
  userId: string;
  pin: string;
  tan: string;
}

export interface BankRequest {
  dialogId: string;
  messageNumber: number;
  /** `encryptionHeader` and `signature` are absent in an anonymous dialog. */
  encryptionHeader?: Segment;
  signature?: Signature;
  /** The segments inside the envelope and the signature. */
  orders: Segment[];
}

function checkStructure(isValid: boolean, text: string): asserts isValid {
  if (!isValid) {
    throw new DialogAbort('9110', text);
  }
}

function readSegments(bytes: Uint8Array): Segment[] {
  try {
    return parseSegments(bytes);
  } catch {
    throw new DialogAbort('9110', 'Unbekannter Aufbau.');
  }
}

function readSignature(head: Segment | undefined, tail: Segment | undefined): Signature {
  checkStructure(head?.code === 'HNSHK' && tail?.code === 'HNSHA', 'Signatur fehlt.');
  checkStructure(getText(head, 3) === getText(tail, 1), 'Kontrollreferenz stimmt nicht überein.');
  return {
    securityFunction: getText(head, 2),
    bankCode: getText(head, 11, 2),
    userId: getText(head, 11, 3),
    pin: getText(tail, 3, 1),
    tan: getText(tail, 3, 2),
  };
}

export function parseRequest(bytes: Uint8Array): BankRequest {
  const [header, ...body] = readSegments(bytes);
  const trailer = body.pop();
  checkStructure(header?.code === 'HNHBK' && trailer?.code === 'HNHBS', 'Nachrichtenrahmen fehlt.');
  checkStructure(
    getText(header, 1) === String(bytes.length).padStart(12, '0'),
    'Nachrichtengröße falsch.',
  );
  checkStructure(getText(header, 2) === '300', 'FinTS-Version wird nicht unterstützt.');
  // The message number in HNHBS is not checked: lib-fints repeats the old one when it pages.
  const encryptionHeader = body.find(segment => segment.code === 'HNVSK');
  const payload = body.find(segment => segment.code === 'HNVSD')?.elements[0]?.[0];
  const segments = payload && typeof payload !== 'string' ? readSegments(payload) : body;
  checkStructure(
    [...segments, trailer].every((segment, index) => segment.number === index + 2),
    'Segmentnummern nicht fortlaufend.',
  );
  return {
    dialogId: getText(header, 3),
    messageNumber: Number(getText(header, 4)),
    encryptionHeader,
    signature: encryptionHeader && readSignature(segments[0], segments[segments.length - 1]),
    orders: encryptionHeader ? segments.slice(1, -1) : segments,
  };
}

export function findOrder(request: BankRequest, code: string): Segment | undefined {
  return request.orders.find(segment => segment.code === code);
}

/** Like several real banks, the fake ones do not sign their responses. */
export function serialiseResponse(
  { dialogId, messageNumber, encryptionHeader }: BankRequest,
  messageCodes: ReturnCode[],
  reply: Reply,
): Uint8Array {
  const body = numberSegments(
    [{ ...buildReturnCodes(...messageCodes), code: 'HIRMG' }, ...reply],
    2,
  );
  const segments = encryptionHeader
    ? [encryptionHeader, { ...buildSegment('HNVSD', 1, [serialiseSegments(body)]), number: 999 }]
    : body;
  return serialiseMessage({
    dialogId,
    messageNumber,
    segments,
    trailerNumber: body.length + 2,
    isResponse: true,
  });
}
