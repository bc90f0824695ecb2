import moment from 'moment';
import { bankIdentifier } from '../segments/groups';
import { defineSegment } from '../syntax/defineSegment';
import { binary, group, integer, list, optional, text, unused } from '../syntax/fields';
import type { FieldValues } from '../syntax/fields';
import type { EnvelopeContext } from './securityProfile';

const SENDER_ROLE = 1;
const SECURITY_TIMESTAMP_TYPE = 1;

const profile = group({ method: text, version: integer });
const keyName = group({
  bankCode: bankIdentifier,
  userId: text,
  /** `S` for signing, `V` for encryption. */
  type: text,
  number: integer,
  version: integer,
});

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
  ...ORIGIN_FIELDS,
  signatureCounter: integer,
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

/** Returns the elements that HNSHK and HNVSK share. */
export function buildOrigin(context: EnvelopeContext): FieldValues<typeof ORIGIN_FIELDS> {
  const localTime = moment(context.timestamp);
  return {
    sender: { role: SENDER_ROLE, systemId: context.systemId },
    timestamp: {
      type: SECURITY_TIMESTAMP_TYPE,
      date: localTime.format('YYYYMMDD'),
      time: localTime.format('HHmmss'),
    },
  };
}
