import { defineSegment, repeated } from '../syntax/defineSegment';
import { flag, group, includeIf, integer, list, optional, text, unused } from '../syntax/fields';
import { ANNOUNCEMENT_FIELDS, nationalAccount } from './groups';

/** The head of the bank parameters (BPD). */
export const HIBPA = defineSegment('HIBPA', [2, 3], { version: integer });

/** The jobs that PIN/TAN permits, and whether each requires HKTAN. */
export const HIPINS = defineSegment('HIPINS', [1], {
  ...ANNOUNCEMENT_FIELDS,
  parameters: group({
    lengthLimits: unused(3),
    idLabels: unused(2),
    jobs: list(group({ code: text, requiresTan: flag })),
  }),
});

/** The head of the user parameters (UPD). */
export const HIUPA = defineSegment('HIUPA', [2, 3, 4], {
  userId: unused(),
  version: integer,
  usage: integer,
});

/** One account of the user parameters. */
export const HIUPD = defineSegment('HIUPD', [4, 5, 6], version => ({
  account: optional(nationalAccount),
  iban: includeIf(version >= 6, text),
  customerId: unused(),
  typeCode: includeIf(version >= 5, integer),
  currency: text,
  holderName: text,
  holderNameSuffix: text,
  productName: text,
  limit: unused(),
  // The last element can be a free-text extension, which has no `signatureCount`.
  jobs: repeated(group({ code: text, signatureCount: text })),
}));
