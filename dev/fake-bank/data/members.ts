import { formatDecimal } from '../../../src/domain/money';
import { buildIban } from './identifiers';

/** The Bundesbank's published test ID. */
export const TEST_CREDITOR_ID = 'DE98ZZZ09999999999';

const MEMBER_COUNT = 300;
const MEMBER_BANK_CODE = '99999998';
const FIRST_NAMES =
  'Anna Ben Clara Deniz Elif Felix Greta Hannes Ida Jörg Katja Lukas Mia Noah Paula'.split(' ');
const LAST_NAMES =
  'Albrecht Bauer Çelik Dietrich Engel Fischer Groß Hoffmann Jäger Keller Lehmann Müller Nowak Otto Peters Richter Schröder Thiel Vogel Yılmaz'.split(
    ' ',
  );
const FEES_MINOR = [96_00, 48_00, 96_00, 144_00, 62_50, 96_00, 48_00];

const RETURN_REASONS_BY_MEMBER_NUMBER: Partial<Record<number, string>> = {
  16: 'AM04',
  58: 'AC04',
  101: 'MD06',
  149: 'AM04',
  203: 'MS03',
  244: 'AC01',
  290: 'MD01',
};

export interface FakeMember {
  firstName: string;
  lastName: string;
  iban: string;
  reference: string;
  feeMinor: number;
  /** Set if the member's bank returns every direct debit. */
  returnReason?: string;
}

export const FAKE_MEMBERS: FakeMember[] = Array.from({ length: MEMBER_COUNT }, (_, index) => ({
  firstName: FIRST_NAMES[index % FIRST_NAMES.length],
  lastName: LAST_NAMES[Math.floor(index / FIRST_NAMES.length)],
  iban: buildIban(MEMBER_BANK_CODE, String(5_100_001 + index)),
  reference: `SVL-${String(index + 1).padStart(4, '0')}`,
  feeMinor: FEES_MINOR[index % FEES_MINOR.length],
  returnReason: RETURN_REASONS_BY_MEMBER_NUMBER[index + 1],
}));

/** Returns the members as a German spreadsheet saves them, with mandates signed in `year`. */
export function formatMemberList(year: number, members = FAKE_MEMBERS): string {
  const rows = members.map(({ lastName, firstName, iban, reference, feeMinor }) =>
    [
      lastName,
      firstName,
      iban,
      reference,
      `15.01.${year}`,
      formatDecimal(feeMinor, 'EUR', ','),
    ].join(';'),
  );
  return ['Nachname;Vorname;IBAN;Mandatsreferenz;Mandatsdatum;Beitrag', ...rows, ''].join('\r\n');
}
