import { defineSegment } from '../syntax/defineSegment';
import { flag, optional, unused } from '../syntax/fields';
import { balance, internationalAccount, money, nationalAccount, PAGING_FIELDS } from './groups';

const VERSIONS = [5, 6, 7, 8];

export const HKSAL = defineSegment('HKSAL', VERSIONS, version => ({
  account: version >= 7 ? internationalAccount : nationalAccount,
  includesAllAccounts: flag,
  ...PAGING_FIELDS,
}));

export const HISAL = defineSegment('HISAL', VERSIONS, {
  account: unused(),
  productName: unused(),
  currency: unused(),
  booked: balance,
  pending: unused(),
  creditLine: optional(money),
  available: optional(money),
});
