import { addDays } from '../../../src/domain/dates';
import { formatDecimal, sumAmounts } from '../../../src/domain/money';
import type { IsoDate } from '../../../src/types/primitives';
import { buildIban } from '../../fake-bank/data/identifiers';
import { createRandom } from '../../fake-bank/data/random';

const HISTORY_DAY_COUNT = 200;
const MERCHANTS = [
  'Café Morgenrot',
  'Bäckerei Krume',
  'Stadtmobil',
  'SUPERMARKT Frisch',
  'Kino am Markt',
];

export const ONLINE_ACCOUNTS = [
  {
    resourceId: 'main',
    iban: buildIban('99990009', '4410012345'),
    currency: 'EUR',
    name: 'Hauptkonto',
    cashAccountType: 'CACC',
  },
  { resourceId: 'space-0027', currency: 'EUR', name: 'Urlaubskasse', cashAccountType: 'SVGS' },
  { resourceId: 'all-currencies', currency: 'XXX', name: 'Alle Währungen' },
];

interface Entry {
  date: IsoDate;
  amountMinor: number;
  name: string;
  purpose: string;
}

function findEntry(resourceId: string, date: IsoDate): Entry | null {
  const isFirstOfMonth = date.endsWith('-01');
  if (resourceId !== 'main') {
    return isFirstOfMonth
      ? { date, amountMinor: 75_00, name: 'Urlaubskasse', purpose: 'Sparrate' }
      : null;
  }
  if (isFirstOfMonth) {
    return { date, amountMinor: 520_00, name: 'Studio Nordlicht', purpose: 'Honorar' };
  }
  const random = createRandom(date);
  return {
    date,
    amountMinor: -random.getInteger(2_50, 19_00),
    name: random.pickItem(MERCHANTS),
    purpose: 'Kartenzahlung',
  };
}

/** Returns the account's entries, newest first. Today's entry is pending. */
export function listEntries(resourceId: string, today: IsoDate): Entry[] {
  const dates = Array.from({ length: HISTORY_DAY_COUNT }, (_, index) => addDays(today, -index));
  return dates.flatMap(date => findEntry(resourceId, date) ?? []);
}

function formatAmount(amountMinor: number): object {
  return { amount: formatDecimal(amountMinor, 'EUR'), currency: 'EUR' };
}

export function formatBalance(entries: Entry[]): object {
  return { balanceType: 'expected', balanceAmount: formatAmount(sumAmounts(entries)) };
}

export function formatEntry({ date, amountMinor, name, purpose }: Entry): object {
  return {
    transactionId: `entry-${date}`,
    bookingDate: date,
    valueDate: date,
    transactionAmount: formatAmount(amountMinor),
    [amountMinor < 0 ? 'creditorName' : 'debtorName']: name,
    remittanceInformationUnstructured: purpose,
  };
}
