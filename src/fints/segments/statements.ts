import { defineSegment } from '../syntax/defineSegment';
import {
  binary,
  date,
  group,
  includeIf,
  integer,
  list,
  optional,
  text,
  unused,
} from '../syntax/fields';
import {
  ANNOUNCEMENT_FIELDS,
  internationalAccount,
  nationalAccount,
  PAGING_FIELDS,
} from './groups';

export const PDF_FORMAT_CODE = '3';

const STATEMENT_VERSIONS = [2, 3, 4, 5];
const PDF_STATEMENT_VERSIONS = [1, 2];

const period = group({ startDate: optional(date), endDate: optional(date) });

/** Statements in a chosen format. Without a number, the bank sends those not yet delivered. */
export const HKEKA = defineSegment('HKEKA', STATEMENT_VERSIONS, version => ({
  account: version >= 4 ? internationalAccount : nationalAccount,
  formatCode: text,
  number: unused(),
  year: unused(version >= 3 ? 1 : 0),
  ...PAGING_FIELDS,
}));

export const HIEKA = defineSegment('HIEKA', STATEMENT_VERSIONS, version => ({
  formatCode: unused(),
  period: optional(period),
  creationDate: unused(version >= 5 ? 1 : 0),
  year: includeIf(version >= 5, integer),
  number: includeIf(version >= 5, integer),
  document: binary,
  closingInformation: unused(),
  customerInformation: unused(),
  advertisement: unused(),
  iban: unused(),
  bic: unused(),
  name1: unused(),
  name2: unused(),
  name3: unused(),
  receipt: optional(binary),
}));

export const HIEKAS = defineSegment('HIEKAS', STATEMENT_VERSIONS, {
  ...ANNOUNCEMENT_FIELDS,
  parameters: group({ queryOptions: unused(3), formatCodes: list(text) }),
});

/** Statements as PDF. */
export const HKEKP = defineSegment('HKEKP', PDF_STATEMENT_VERSIONS, {
  account: internationalAccount,
  number: unused(),
  year: unused(),
  ...PAGING_FIELDS,
});

export const HIEKP = defineSegment('HIEKP', PDF_STATEMENT_VERSIONS, version => {
  const hasDetails = version >= 2;
  const unusedDetail = unused(hasDetails ? 1 : 0);
  return {
    document: binary,
    period: includeIf(hasDetails, period),
    creationDate: unusedDetail,
    year: includeIf(hasDetails, integer),
    number: includeIf(hasDetails, integer),
    iban: unusedDetail,
    bic: unusedDetail,
    name1: unusedDetail,
    name2: unusedDetail,
    name3: unusedDetail,
    fileName: unusedDetail,
    receipt: optional(binary),
  };
});

/** Confirms that a statement has arrived. The bank then no longer sends it. */
export const HKQTG = defineSegment('HKQTG', [1], { receipt: binary });
