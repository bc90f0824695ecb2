import { addDays } from '../../../src/domain/dates';
import { sumAmounts } from '../../../src/domain/money';
import type { IsoDate } from '../../../src/types/primitives';
import { REFERENCE_DATE, type FakeAccount } from './accounts';
import { CLUB_SERIES } from './clubSeries';
import { HOUSEHOLD_SERIES } from './householdSeries';
import { buildEntry, type Booking, type DatedEntry, type EntryValues } from './series';

export const RETENTION_DAY_COUNT = 730;

export interface Ledger {
  getToday(): IsoDate;
  /** Oldest first. */
  listBookedEntries(account: FakeAccount): DatedEntry[];
  listPendingEntries(account: FakeAccount): DatedEntry[];
  getBalance(account: FakeAccount): number;
  /** Books today, unless `values` has another `bookingDate` or the status `pending`. */
  addBooking(account: FakeAccount, values: EntryValues): DatedEntry;
  /** Removes a result of `addBooking`, as a bank drops a pending entry when it books it. */
  removeBooking(entry: DatedEntry): void;
}

function getMonthIndex(date: IsoDate): number {
  return Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7)) - 1;
}

function generateMonth(seed: number, monthIndex: number): Booking[] {
  const period = { seed, year: Math.floor(monthIndex / 12), month: (monthIndex % 12) + 1 };
  return [...HOUSEHOLD_SERIES, ...CLUB_SERIES]
    .flatMap(series => series(period))
    .map((booking, index) => ({
      ...booking,
      entry: { ...booking.entry, bankReference: `G${monthIndex}-${index}` },
    }));
}

export function createLedger(
  seed: number,
  historyDayCount: number,
  getToday: () => IsoDate,
): Ledger {
  const firstDate = addDays(getToday(), -historyDayCount);
  const bookingsByMonth = new Map<number, Booking[]>();
  const addedEntries = new Map<DatedEntry, FakeAccount>();
  let addedCount = 0;

  /** Covers the history and the reference date, and can reach beyond both. */
  function listGeneratedBookings(account: FakeAccount): Booking[] {
    if (historyDayCount === 0) {
      return [];
    }
    const monthIndexes = [firstDate, getToday(), REFERENCE_DATE].map(getMonthIndex);
    for (let index = Math.min(...monthIndexes) - 1; index <= Math.max(...monthIndexes); index++) {
      if (!bookingsByMonth.has(index)) {
        bookingsByMonth.set(index, generateMonth(seed, index));
      }
    }
    return [...bookingsByMonth.values()].flat().filter(booking => booking.account === account);
  }

  function listGeneratedEntries(account: FakeAccount, endDate: IsoDate): DatedEntry[] {
    return listGeneratedBookings(account)
      .map(booking => booking.entry)
      .filter(entry => entry.bookingDate <= endDate);
  }

  function listAddedEntries(account: FakeAccount, status: DatedEntry['status']): DatedEntry[] {
    return [...addedEntries.keys()].filter(
      entry => addedEntries.get(entry) === account && entry.status === status,
    );
  }

  return {
    getToday,
    listBookedEntries: account =>
      listGeneratedEntries(account, getToday())
        .filter(entry => entry.bookingDate >= firstDate)
        .concat(listAddedEntries(account, 'booked'))
        .sort((left, right) => Date.parse(left.bookingDate) - Date.parse(right.bookingDate)),
    listPendingEntries(account) {
      const today = getToday();
      return listGeneratedBookings(account)
        .filter(({ noticeDate, entry }) => noticeDate <= today && today < entry.bookingDate)
        .map(({ noticeDate, entry }): DatedEntry => ({
          ...entry,
          bookingDate: noticeDate,
          status: 'pending',
          bankReference: undefined,
        }))
        .concat(listAddedEntries(account, 'pending'));
    },
    getBalance: account =>
      account.referenceBalanceMinor -
      sumAmounts(listGeneratedEntries(account, REFERENCE_DATE)) +
      sumAmounts(listGeneratedEntries(account, getToday())) +
      sumAmounts(listAddedEntries(account, 'booked')),
    addBooking(account, values) {
      addedCount += 1;
      const entry = buildEntry(account, getToday(), { bankReference: `A${addedCount}`, ...values });
      addedEntries.set(entry, account);
      return entry;
    },
    removeBooking(entry) {
      addedEntries.delete(entry);
    },
  };
}
