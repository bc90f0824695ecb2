import moment from 'moment';
import { keyName, securityProfile as profile } from '../segments/keyExchange';
import { defineSegment } from '../syntax/defineSegment';
import { binary, group, integer, list, optional, text, unused } from '../syntax/fields';
import type { FieldValues } from '../syntax/fields';
import type { EnvelopeContext } from './securityProfile';

const SENDER_ROLE = 1;
const SECURITY_TIMESTAMP_TYPE = 1;

const ORIGIN_FIELDS = {
  sender: group({ role: integer, cardId: optional(binary), systemId: text }),
  timestamp: group({ type: integer, date: text, time: text }),
};

/** Signature header. */
export const HNSHK = defineSegment('HNSHK', [4], {
  profile,
  securityFunction: text,
  controlReference: text,
  scope: integer,
  supplierRole: integer,
  sender: ORIGIN_FIELDS.sender,
  /** Text, because its 16 digits can exceed the safe integers. */
  signatureCounter: text,
  timestamp: ORIGIN_FIELDS.timestamp,
  hashAlgorithm: list(integer),
  signatureAlgorithm: list(integer),
  keyName,
});

/** Signature trailer. */
export const HNSHA = defineSegment('HNSHA', [2], {
  controlReference: text,
  signature: optional(binary),
  credentials: optional(group({ pin: text, tan: optional(text) })),
});

/** Encryption header. */
export const HNVSK = defineSegment('HNVSK', [3], {
  profile,
  securityFunction: text,
  supplierRole: integer,
  ...ORIGIN_FIELDS,
  cipher: group({
    usage: integer,
    mode: integer,
    algorithm: integer,
    messageKey: binary,
    keyType: integer,
    initialValueType: integer,
  }),
  keyName,
  compression: integer,
  certificate: unused(),
});

/** Encrypted data. */
export const HNVSD = defineSegment('HNVSD', [1], { data: binary });

export const SEGMENT_NUMBERS = { signatureHeader: 2, encryptionHeader: 998 } as const;

/** The reference only pairs HNSHK with HNSHA, so any value other than 0 serves. */
export function buildControlReference(context: EnvelopeContext): string {
  return `1${context.timestamp % 1_000_000}`;
}

/** Returns the elements that HNSHK and HNVSK share. `cardId` replaces the system ID. */
export function buildOrigin(
  context: EnvelopeContext,
  cardId?: Uint8Array,
): FieldValues<typeof ORIGIN_FIELDS> {
  const localTime = moment(context.timestamp);
  return {
    sender: { role: SENDER_ROLE, cardId, systemId: cardId ? '' : context.systemId },
    timestamp: {
      type: SECURITY_TIMESTAMP_TYPE,
      date: localTime.format('YYYYMMDD'),
      time: localTime.format('HHmmss'),
    },
  };
}
