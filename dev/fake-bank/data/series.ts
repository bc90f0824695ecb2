import { addBankDays, rollForwardToBankDay } from '../../../src/domain/bankCalendar';
import { buildIsoDate, getDaysInMonth } from '../../../src/domain/dates';
import type { IsoDate } from '../../../src/types/primitives';
import type { StatementEntry } from '../../../src/types/statement';
import type { FakeAccount } from './accounts';
import { deriveCreditorId, deriveIban } from './identifiers';
import { createRandom, deriveDigits, type Random } from './random';

export type DatedEntry = StatementEntry & { bookingDate: IsoDate };
export type EntryValues = Pick<StatementEntry, 'amountMinor'> & Partial<DatedEntry>;

export interface Booking {
  account: FakeAccount;
  /** From this day until its booking date, the entry is pending. */
  noticeDate: IsoDate;
  entry: DatedEntry;
}

export interface Period {
  seed: number;
  year: number;
  month: number;
}

/** Returns the bookings that originate in one month. It is a pure function of `period`. */
export type Series = (period: Period) => Booking[];

interface Schedule {
  day: number;
  /** Defaults to every month. */
  months?: number[];
  /** A fixed amount, the bounds of a random one, or a function of the month. */
  amountMinor: number | [number, number] | ((period: Period) => number);
  /** `{month}` stands for the month and year. */
  purpose: string;
  bookingText?: string;
}

interface PurchasePattern {
  merchants: string[];
  monthlyCount: [number, number];
  amountMinor: [number, number];
  months?: number[];
}

export const QUARTER_START_MONTHS = [1, 4, 7, 10];

export function buildEntry(account: FakeAccount, date: IsoDate, values: EntryValues): DatedEntry {
  return {
    bookingDate: date,
    valueDate: values.bookingDate ?? date,
    currency: account.currency,
    status: 'booked',
    counterpartyName: '',
    purpose: '',
    ...values,
  };
}

function createPeriodRandom({ seed, year, month }: Period, key: string): Random {
  return createRandom(`${seed}/${year}/${month}/${key}`);
}

function getAmount({ amountMinor, purpose }: Schedule, period: Period): number {
  if (Array.isArray(amountMinor)) {
    return createPeriodRandom(period, purpose).getInteger(...amountMinor);
  }
  return typeof amountMinor === 'number' ? amountMinor : amountMinor(period);
}

function defineSeries(
  account: FakeAccount,
  sign: 1 | -1,
  schedule: Schedule,
  values: Partial<DatedEntry>,
): Series {
  return period => {
    const { year, month } = period;
    if (schedule.months && !schedule.months.includes(month)) {
      return [];
    }
    const noticeDate = buildIsoDate(year, month, schedule.day);
    const entry = buildEntry(account, rollForwardToBankDay(noticeDate), {
      ...values,
      amountMinor: sign * getAmount(schedule, period),
      purpose: schedule.purpose.replace('{month}', `${noticeDate.slice(5, 7)}/${year}`),
      bookingText: schedule.bookingText ?? values.bookingText,
    });
    return [{ account, noticeDate, entry }];
  };
}

function describeCounterparty(name: string, bookingText: string): Partial<DatedEntry> {
  return { counterpartyName: name, counterpartyIban: deriveIban(name), bookingText };
}

export function defineCredit(account: FakeAccount, payer: string, schedule: Schedule): Series {
  return defineSeries(account, 1, schedule, describeCounterparty(payer, 'GUTSCHRIFT'));
}

export function definePayment(account: FakeAccount, payee: string, schedule: Schedule): Series {
  return defineSeries(account, -1, schedule, describeCounterparty(payee, 'ÜBERWEISUNG'));
}

export function defineDebit(account: FakeAccount, creditor: string, schedule: Schedule): Series {
  return defineSeries(account, -1, schedule, {
    ...describeCounterparty(creditor, 'FOLGELASTSCHRIFT'),
    creditorId: deriveCreditorId(creditor),
    mandateId: `M-${deriveDigits(creditor + schedule.purpose)}`,
  });
}

/** Books both sides of a transfer between two of the customer's accounts. */
export function defineOwnTransfer(
  source: FakeAccount,
  target: FakeAccount,
  schedule: Schedule,
): Series {
  const describeAccount = (account: FakeAccount): Partial<DatedEntry> => ({
    counterpartyName: account.holderName,
    counterpartyIban: account.iban ?? undefined,
    bookingText: 'UMBUCHUNG',
  });
  const listDebits = defineSeries(source, -1, schedule, describeAccount(target));
  const listCredits = defineSeries(target, 1, schedule, describeAccount(source));
  return period => [...listDebits(period), ...listCredits(period)];
}

/** Card payments, which stay pending for two bank days. */
export function definePurchases(account: FakeAccount, pattern: PurchasePattern): Series {
  return period => {
    const { year, month } = period;
    if (pattern.months && !pattern.months.includes(month)) {
      return [];
    }
    const random = createPeriodRandom(period, pattern.merchants.join());
    return Array.from({ length: random.getInteger(...pattern.monthlyCount) }, () => {
      const noticeDate = buildIsoDate(
        year,
        month,
        random.getInteger(1, getDaysInMonth(year, month)),
      );
      const entry = buildEntry(account, addBankDays(noticeDate, 2), {
        ...describeCounterparty(random.pickItem(pattern.merchants), 'KARTENZAHLUNG'),
        amountMinor: -random.getInteger(...pattern.amountMinor),
        purpose: `Kartenzahlung vom ${noticeDate.split('-').reverse().join('.')}`,
      });
      return { account, noticeDate, entry };
    });
  };
}
