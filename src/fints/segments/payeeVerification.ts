import { defineSegment } from '../syntax/defineSegment';
import { binary, flag, group, integer, list, optional, text, unused } from '../syntax/fields';
import { ANNOUNCEMENT_FIELDS, PAGING_FIELDS } from './groups';

/** Requests the Verification of Payee for the order in the same message, or polls its result. */
export const HKVPP = defineSegment('HKVPP', [1], {
  reportDescriptors: list(text),
  pollingId: optional(binary),
  ...PAGING_FIELDS,
});

export const HIVPP = defineSegment('HIVPP', [1], {
  verificationId: optional(binary),
  expiry: unused(),
  pollingId: optional(binary),
  reportDescriptor: optional(text),
  /** pain.002. */
  report: optional(binary),
  singleResult: optional(
    group({
      iban: text,
      ibanSupplement: unused(),
      registeredName: optional(text),
      otherIdentifier: unused(),
      resultCode: text,
      reason: optional(text),
    }),
  ),
  explanation: optional(text),
  waitSeconds: optional(integer),
});

export const HIVPPS = defineSegment('HIVPPS', [1], {
  ...ANNOUNCEMENT_FIELDS,
  parameters: group({
    maxTransactionCount: integer,
    hasMarkup: flag,
    /** `V`: each report is complete. `S`: the reports are parts. */
    delivery: text,
    allowsBatchOfOne: flag,
    allowsEntryCount: unused(),
    reportDescriptor: text,
    jobCodes: list(text),
  }),
});

/** Confirms an order after its verification. */
export const HKVPA = defineSegment('HKVPA', [1], { verificationId: binary });
