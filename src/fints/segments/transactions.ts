import { defineSegment } from '../syntax/defineSegment';
import { binary, date, flag, group, integer, list, optional, text, unused } from '../syntax/fields';
import {
  ANNOUNCEMENT_FIELDS,
  internationalAccount,
  LEGACY_ANNOUNCEMENT_FIELDS,
  nationalAccount,
  PAGING_FIELDS,
} from './groups';

const MT940_VERSIONS = [5, 6, 7];

const QUERY_FIELDS = {
  includesAllAccounts: flag,
  startDate: optional(date),
  endDate: optional(date),
  ...PAGING_FIELDS,
};

/** Transactions as MT940 and MT942. */
export const HKKAZ = defineSegment('HKKAZ', MT940_VERSIONS, version => ({
  account: version >= 7 ? internationalAccount : nationalAccount,
  ...QUERY_FIELDS,
}));

export const HIKAZ = defineSegment('HIKAZ', MT940_VERSIONS, { booked: binary, pending: binary });

export const HIKAZS = defineSegment('HIKAZS', MT940_VERSIONS, version => ({
  ...(version >= 6 ? ANNOUNCEMENT_FIELDS : LEGACY_ANNOUNCEMENT_FIELDS),
  parameters: group({ retentionDayCount: integer }),
}));

/** Transactions as camt.052. */
export const HKCAZ = defineSegment('HKCAZ', [1], {
  account: internationalAccount,
  descriptors: list(text),
  ...QUERY_FIELDS,
});

export const HICAZ = defineSegment('HICAZ', [1], {
  account: unused(),
  descriptor: unused(),
  bookedDocuments: list(binary),
  pendingDocuments: list(binary),
});

export const HICAZS = defineSegment('HICAZS', [1], {
  ...ANNOUNCEMENT_FIELDS,
  parameters: group({
    retentionDayCount: integer,
    queryOptions: unused(2),
    descriptors: list(text),
  }),
});
