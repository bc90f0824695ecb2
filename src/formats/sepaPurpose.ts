import type { StatementEntry } from '../types/statement';
import { collapseWhitespace, readReference } from './fieldValues';

export const SEPA_KEYWORD_PATTERN = /(EREF|KREF|MREF|CRED|DEBT|COAM|OAMT|SVWZ|ABWA|ABWE|PURP)\+/g;

export type SepaPurpose = Pick<
  StatementEntry,
  'purpose' | 'endToEndId' | 'batchReference' | 'mandateId' | 'creditorId'
>;

/** Separates the remittance text from the references that German banks mark as `EREF+` etc. */
export function splitSepaPurpose(text: string): SepaPurpose {
  const parts = text.includes('+') ? text.split(SEPA_KEYWORD_PATTERN) : [text];
  const values: Partial<Record<string, string>> = {};
  let purpose = parts[0];
  for (let index = 1; index < parts.length; index += 2) {
    if (parts[index] === 'SVWZ') {
      purpose += ` ${parts[index + 1]}`;
    } else {
      values[parts[index]] ??= parts[index + 1];
    }
  }
  return {
    purpose: collapseWhitespace(purpose),
    endToEndId: readReference(values.EREF),
    batchReference: readReference(values.KREF),
    mandateId: readReference(values.MREF),
    creditorId: readReference(values.CRED),
  };
}
