import { defineSegment, repeated } from '../syntax/defineSegment';
import { binary, group, integer, list, text, unused } from '../syntax/fields';
import { bankIdentifier } from './groups';

export const KEY_TYPES = { signing: 'S', encryption: 'V' } as const;

export const securityProfile = group({ method: text, version: integer });

export const keyName = group({
  bankCode: bankIdentifier,
  userId: text,
  /** One of `KEY_TYPES`. */
  type: text,
  number: integer,
  version: integer,
});

const publicKey = group({
  usage: integer,
  mode: integer,
  algorithm: integer,
  modulus: binary,
  modulusTag: integer,
  exponent: binary,
  exponentTag: integer,
});

const REQUEST_FIELDS = {
  relation: integer,
  functionType: integer,
  profile: securityProfile,
  keyName,
};

/** The security profiles that a bank supports. */
export const HISHV = defineSegment('HISHV', [2, 3], {
  allowsMixing: unused(),
  profiles: repeated(group({ method: text, versions: list(integer) })),
});

/** Request for one of the bank's public keys. */
export const HKISA = defineSegment('HKISA', [3], REQUEST_FIELDS);
export const HIISA = defineSegment('HIISA', [3], {
  relation: unused(),
  dialogId: unused(),
  messageNumber: unused(),
  functionType: unused(),
  keyName,
  publicKey,
});

/** Submission of one of the user's public keys. */
export const HKSAK = defineSegment('HKSAK', [3], { ...REQUEST_FIELDS, publicKey });
