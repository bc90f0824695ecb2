import type { StatementEntry } from '../../types/statement';
import { collapseWhitespace, readBic, readIban } from '../fieldValues';
import { splitSepaPurpose, type SepaPurpose } from '../sepaPurpose';

export const SUBFIELD_LENGTH = 27;
export const LINE_LENGTH = 65;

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
function joinWrappedParts(parts: string[], fullLength: number): string {
  return parts.map(part => (part.length < fullLength ? `${part} ` : part)).join('');
}

function readSubfields(text: string): EntryDetails {
  const parts = text.split(/\?(\d\d)/);
  const purposeParts: string[] = [];
  const nameParts: string[] = [];
  const subfields = new Map<number, string>();
  for (let index = 1; index < parts.length; index += 2) {
    const key = Number(parts[index]);
    if ((key >= 20 && key <= 29) || key >= 60) {
      purposeParts.push(parts[index + 1]);
    } else if (key === 32 || key === 33) {
      nameParts.push(parts[index + 1]);
    } else {
      subfields.set(key, parts[index + 1].trim());
    }
  }
  const isReturn = RETURN_TRANSACTION_CODES.has(parts[0]);
  return {
    counterpartyName: collapseWhitespace(joinWrappedParts(nameParts, SUBFIELD_LENGTH)),
    counterpartyIban: readIban(subfields.get(31)) ?? readIban(subfields.get(38)),
    counterpartyBic: readBic(subfields.get(30)),
    bookingText: subfields.get(0) || undefined,
    returnReason: isReturn ? RETURN_REASONS[subfields.get(34) ?? ''] : undefined,
    remittance: splitSepaPurpose(joinWrappedParts(purposeParts, SUBFIELD_LENGTH)),
  };
}

/** Reads the lines of field `:86:`, with the German `?nn` subfields or as free text. */
export function readDetails(lines: string[]): EntryDetails {
  const text = lines.join('');
  if (/^(\d{3})?\?\d\d/.test(text)) {
    return readSubfields(text);
  }
  // Transaction code 999 announces free text.
  const freeText = joinWrappedParts(lines, LINE_LENGTH).replace(/^999(?!\d)/, '');
  return { counterpartyName: '', remittance: splitSepaPurpose(freeText) };
}
