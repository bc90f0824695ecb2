import type { StatementEntry } from '../types/statement';
import { collapseWhitespace, readReference } from './fieldValues';

const KEYWORDS = 'EREF KREF MREF CRED DEBT COAM OAMT SVWZ ABWA ABWE PURP'.split(' ');
const KEYWORD_LENGTH = 4;
export const SEPA_KEYWORD_PATTERN = new RegExp(`(${KEYWORDS.join('|')})\\+`, 'g');

export type SepaPurpose = Pick<
  StatementEntry,
  'purpose' | 'endToEndId' | 'batchReference' | 'mandateId' | 'creditorId'
>;

/** Splits at a string: on Hermes, splitting at a pattern takes twenty times as long. */
function splitSections(text: string): { keyword: string; text: string }[] {
  const parts = text.split('+');
  const sections = [{ keyword: 'SVWZ', text: parts[0] }];
  for (let index = 1; index < parts.length; index++) {
    const previous = sections[sections.length - 1];
    const keyword = parts[index - 1].slice(-KEYWORD_LENGTH);
    if (KEYWORDS.includes(keyword)) {
      previous.text = previous.text.slice(0, -KEYWORD_LENGTH);
      sections.push({ keyword, text: parts[index] });
    } else {
      previous.text += `+${parts[index]}`;
    }
  }
  return sections;
}

/** Separates the remittance text from the references that German banks mark as `EREF+` etc. */
export function splitSepaPurpose(text: string): SepaPurpose {
  const values: Partial<Record<string, string>> = {};
  let purpose = '';
  for (const section of splitSections(text)) {
    if (section.keyword === 'SVWZ') {
      purpose += ` ${section.text}`;
    } else {
      values[section.keyword] ??= section.text;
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
