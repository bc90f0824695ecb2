import { defineSegment, repeated } from '../syntax/defineSegment';
import { group, integer, list, optional, text, unused } from '../syntax/fields';
import { bankIdentifier } from './groups';

/** Identification. */
export const HKIDN = defineSegment('HKIDN', [2], {
  bankCode: bankIdentifier,
  customerId: text,
  systemId: text,
  systemIdStatus: integer,
});

/** Processing preparation. A parameter version of 0 requests a full copy. */
export const HKVVB = defineSegment('HKVVB', [3], {
  bankParameterVersion: integer,
  userParameterVersion: integer,
  language: integer,
  productId: text,
  productVersion: text,
});

export const SYNCHRONISATION_MODES = { systemId: 0, signatureCounter: 2 } as const;

/** Synchronisation. */
export const HKSYN = defineSegment('HKSYN', [3], { mode: integer });
export const HISYN = defineSegment('HISYN', [3, 4], {
  systemId: text,
  messageNumber: unused(),
  /** The last one that the bank has seen. */
  signatureCounter: optional(integer),
});

/** End of the dialog. */
export const HKEND = defineSegment('HKEND', [1], { dialogId: text });

const FEEDBACK_FIELDS = {
  returnCodes: repeated(
    group({ code: text, elementReference: unused(), text, parameters: list(text) }),
  ),
};

/** Return codes for the whole message. */
export const HIRMG = defineSegment('HIRMG', [2], FEEDBACK_FIELDS);
/** Return codes for one segment. */
export const HIRMS = defineSegment('HIRMS', [2], FEEDBACK_FIELDS);
