import type { AdvisorFile, AdvisorFileKind } from '../../types/advisorFile';
import { defineSegment } from '../syntax/defineSegment';
import { date, group, integer, mapField, text, type Field } from '../syntax/fields';
import { createSyntaxError } from '../syntax/syntaxError';
import { internationalAccount, money, PAGING_FIELDS } from './groups';

// PROVISIONAL. The layouts of the banks' jobs (HKZDF, HKZDA, DKZDF) are not public. These job codes
// are Kontor's own, so no real bank announces them and none is sent a guessed layout. The official
// definitions replace this file and keep its exports.

const KIND_CODES: Record<AdvisorFileKind, string> = {
  salaries: 'SALA',
  transfers: 'TRF',
  debits: 'DD',
};

const fileKind: Field<AdvisorFileKind> = mapField(text, {
  decode(code) {
    const kinds = Object.keys(KIND_CODES) as AdvisorFileKind[];
    const kind = kinds.find(candidate => KIND_CODES[candidate] === code);
    if (!kind) {
      throw createSyntaxError('advisor file has an unknown kind');
    }
    return kind;
  },
  encode: kind => KIND_CODES[kind],
});

const file: Field<AdvisorFile> = mapField(
  group({
    fileId: text,
    submitterName: text,
    kind: fileKind,
    itemCount: integer,
    total: money,
    executeOn: date,
  }),
  {
    decode: ({ total, ...values }) => ({ ...values, ...total }),
    encode: values => ({ ...values, total: values }),
  },
);

export const ADVISOR_LIST_JOB = defineSegment('KKAFB', [1], {
  account: internationalAccount,
  ...PAGING_FIELDS,
});
/** One segment per pending file. */
export const ADVISOR_LIST_RESULT = defineSegment('KIAFB', [1], { file });
/** It repeats the file as listed, so that the TAN covers its count and total. */
export const ADVISOR_APPROVAL_JOB = defineSegment('KKAFF', [1], {
  account: internationalAccount,
  file,
});
