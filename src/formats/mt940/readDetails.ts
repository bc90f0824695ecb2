import type { StatementEntry } from '../../types/statement';
import { collapseWhitespace, readBic, readIban } from '../fieldValues';
import { splitSepaPurpose, type SepaPurpose } from '../sepaPurpose';

export const SUBFIELD_LENGTH = 27;
export const LINE_LENGTH = 65;

const STRUCTURED_TEXT_PATTERN = /^(\d{3})?\?\d\d/;
/** Transaction codes of returned direct debits and transfers. */
const RETURN_TRANSACTION_CODES = new Set(['108', '109', '159', '181', '184']);
/** The ISO 20022 reasons that subfield `?34` of a return encodes. */
const RETURN_REASONS: Partial<Record<string, string>> = {
  901: 'AC01',
  902: 'AC04',
  903: 'AC06',
  904: 'AG01',
  905: 'AG02',
  906: 'AM04',
  907: 'AM05',
  908: 'BE04',
  909: 'MD01',
  910: 'MD02',
  911: 'FF01',
  912: 'MD06',
  913: 'MD07',
  914: 'MS03',
  915: 'RC01',
};

export interface EntryDetails extends Pick<
  StatementEntry,
  'counterpartyName' | 'counterpartyIban' | 'counterpartyBic' | 'bookingText' | 'returnReason'
> {
  remittance: SepaPurpose;
}

/** A part of `fullLength` characters was cut inside the text; a shorter one ended on its own. */
function terminatePart(part: string, fullLength: number): string {
  return part.length < fullLength ? `${part} ` : part;
}

function isDigit(character: string): boolean {
  return character >= '0' && character <= '9';
}

/** Returns the transaction code, and then each subfield with its two-digit key. */
function splitSubfields(text: string): string[] {
  const subfields: string[] = [];
  text.split('?').forEach((part, index) => {
    if (index === 0 || (isDigit(part[0]) && isDigit(part[1]))) {
      subfields.push(part);
    } else {
      subfields[subfields.length - 1] += `?${part}`;
    }
  });
  return subfields;
}

function readSubfields(text: string): EntryDetails {
  const subfields = splitSubfields(text);
  const values: (string | undefined)[] = [];
  let purpose = '';
  let name = '';
  for (let index = 1; index < subfields.length; index++) {
    const key = Number(subfields[index].slice(0, 2));
    const value = subfields[index].slice(2);
    if ((key >= 20 && key <= 29) || key >= 60) {
      purpose += terminatePart(value, SUBFIELD_LENGTH);
    } else if (key === 32 || key === 33) {
      name += terminatePart(value, SUBFIELD_LENGTH);
    } else {
      values[key] = value.trim();
    }
  }
  const isReturn = RETURN_TRANSACTION_CODES.has(subfields[0]);
  return {
    counterpartyName: collapseWhitespace(name),
    counterpartyIban: readIban(values[31]) ?? readIban(values[38]),
    counterpartyBic: readBic(values[30]),
    bookingText: values[0] || undefined,
    returnReason: isReturn ? RETURN_REASONS[values[34] ?? ''] : undefined,
    remittance: splitSepaPurpose(purpose),
  };
}

/** Reads the lines of field `:86:`, with the German `?nn` subfields or as free text. */
export function readDetails(lines: string[]): EntryDetails {
  const text = lines.join('');
  if (STRUCTURED_TEXT_PATTERN.test(text)) {
    return readSubfields(text);
  }
  // Transaction code 999 announces free text.
  const freeText = lines
    .map(line => terminatePart(line, LINE_LENGTH))
    .join('')
    .replace(/^999(?!\d)/, '');
  return { counterpartyName: '', remittance: splitSepaPurpose(freeText) };
}
