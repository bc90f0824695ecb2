import { transliterateName } from '../../domain/sepaText';
import type { StatementEntry } from '../../types/statement';
import { collapseWhitespace } from '../fieldValues';
import { SEPA_KEYWORD_PATTERN } from '../sepaPurpose';
import { LINE_LENGTH, SUBFIELD_LENGTH } from './readDetails';

const PURPOSE_KEYS = '20 21 22 23 24 25 26 27 28 29 60 61 62 63'.split(' ');

/** MT940 has no escaping, so whatever a reader would take for structure is replaced. */
export function sanitiseText(text: string): string {
  return collapseWhitespace(text)
    .replace(/€/g, 'EUR')
    .replace(/.?[\u0100-\uffff]+/g, transliterateName)
    .replace(/[^ -~\u00a1-\u00ff]|\?/gu, '.')
    .replace(SEPA_KEYWORD_PATTERN, '$1 +');
}

/** Returns the German transaction code of a direct debit, an outgoing or an incoming transfer. */
function getTransactionCode(entry: StatementEntry): string {
  if (entry.amountMinor >= 0) {
    return '166';
  }
  return entry.mandateId ? '105' : '116';
}

function buildSubfields(keys: string[], text: string, length = SUBFIELD_LENGTH): string {
  return keys
    .slice(0, Math.ceil(text.length / length))
    .map((key, index) => `?${key}${text.slice(index * length, (index + 1) * length)}`)
    .join('');
}

/** Each keyword starts a subfield, as the German specification requires. */
function buildPurposeSubfields(entry: StatementEntry): string {
  const values = {
    EREF: entry.endToEndId,
    KREF: entry.batchReference,
    MREF: entry.mandateId,
    CRED: entry.creditorId,
    SVWZ: entry.purpose,
  };
  let keyIndex = 0;
  let subfields = '';
  for (const [keyword, value] of Object.entries(values)) {
    const text = value ? `${keyword}+${sanitiseText(value)}` : '';
    subfields += buildSubfields(PURPOSE_KEYS.slice(keyIndex), text);
    keyIndex += Math.ceil(text.length / SUBFIELD_LENGTH);
  }
  return subfields;
}

/** A line that starts with `:` or `-` reads as a tag or terminator, and readers trim spaces. */
function findLineEnd(text: string): number {
  for (let index = LINE_LENGTH; index > LINE_LENGTH / 2; index--) {
    if (!':- '.includes(text[index]) && text[index - 1] !== ' ') {
      return index;
    }
  }
  return text.lastIndexOf('?', LINE_LENGTH - 1) + 1;
}

/** Returns the lines of field `:86:` with the German subfields. */
export function writeDetails(entry: StatementEntry): string[] {
  let text = [
    `:86:${getTransactionCode(entry)}`,
    buildSubfields(['00'], sanitiseText(entry.bookingText ?? '') || 'BUCHUNG'),
    buildPurposeSubfields(entry),
    buildSubfields(['30'], sanitiseText(entry.counterpartyBic ?? '')),
    buildSubfields(['31'], sanitiseText(entry.counterpartyIban ?? ''), 34),
    buildSubfields(['32', '33'], sanitiseText(entry.counterpartyName)),
  ].join('');
  const lines: string[] = [];
  while (text.length > LINE_LENGTH) {
    const lineEnd = findLineEnd(text);
    lines.push(text.slice(0, lineEnd));
    text = text.slice(lineEnd);
  }
  return [...lines, text];
}
