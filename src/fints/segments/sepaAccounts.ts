import { defineSegment, repeated } from '../syntax/defineSegment';
import { flag, group, list, text, unused } from '../syntax/fields';
import { ANNOUNCEMENT_FIELDS, internationalAccount } from './groups';

/** IBAN and BIC of all accounts. */
export const HKSPA = defineSegment('HKSPA', [1, 2, 3], {});

export const HISPA = defineSegment('HISPA', [1, 2, 3], {
  accounts: repeated(group({ isSepaAccount: flag, account: internationalAccount })),
});

export const HISPAS = defineSegment('HISPAS', [1, 2, 3], version => ({
  ...ANNOUNCEMENT_FIELDS,
  parameters: group({
    allowsSingleAccount: unused(),
    allowsNationalAccount: flag,
    allowsStructuredPurpose: unused(),
    allowsEntryCount: unused(version >= 2 ? 1 : 0),
    reservedPurposeLength: unused(version >= 3 ? 1 : 0),
    descriptors: list(text),
  }),
}));
