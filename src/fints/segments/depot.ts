import { defineSegment } from '../syntax/defineSegment';
import { binary, unused } from '../syntax/fields';
import { nationalAccount, PAGING_FIELDS } from './groups';

/** Holdings as MT535. */
export const HKWPD = defineSegment('HKWPD', [5, 6], {
  account: nationalAccount,
  currency: unused(),
  priceQuality: unused(),
  ...PAGING_FIELDS,
});

export const HIWPD = defineSegment('HIWPD', [5, 6], { statement: binary });
