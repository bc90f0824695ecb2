import type { Database } from '../../database/database';
import { listRules } from '../../database/ruleRepository';
import {
  deleteTransactions,
  insertTransactions,
  listComparableBookings,
  listPendingTransactions,
  updateTransaction,
} from '../../database/transactionRepository';
import { getLocalDate } from '../../domain/dates';
import { createRuleMatcher, type RuleMatcher } from '../../domain/rules';
import { buildBooking } from '../../domain/transactions/booking';
import { findNewBookings } from '../../domain/transactions/duplicates';
import { pairPendingEntries, type PendingPair } from '../../domain/transactions/pendingEntries';
import type { DateRange } from '../../types/primitives';
import type { EntrySource, StatementEntry } from '../../types/statement';
import type { Booking } from '../../types/transaction';
import { groupBy, splitIntoChunks } from '../../utils/collections';
import { createTimeSlicer } from '../../utils/scheduling';
import type { UnlockedContext } from '../context';
import { detectTransfers } from './detectTransfers';
import { buildNewTransaction } from './newTransaction';
import { copyEditsToStoredBooking, hasUserEdits } from './pendingEdits';
import { replaceBooking } from './replaceBooking';

type ImportContext = Pick<UnlockedContext, 'database' | 'clock'>;

export interface ImportRequest {
  accountId: string;
  entries: readonly StatementEntry[];
  source: EntrySource;
  /**
   * A `refresh` covers whole days and lists every entry that is pending now, so it replaces the
   * stored pending entries. A `file` may be partial or old, so its pending entries are ignored.
   */
  origin: 'refresh' | 'file';
  /** Lets the accounts of one file share the rules. Defaults to the stored ones. */
  findRule?: RuleMatcher;
  /** Receives the written fraction, from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

export interface ImportPlan {
  /** Oldest first. */
  newBookings: Booking[];
  knownBookings: Booking[];
  pendingBookings: Booking[];
}

export interface ImportResult {
  /** Rows that the account gained. A booking that replaces its pending entry does not count. */
  insertedCount: number;
  knownCount: number;
}

const WRITE_CHUNK_SIZE = 500;

/** `bookings` must be sorted by date and not empty. */
function getDateRange(bookings: readonly Booking[]): DateRange {
  return { startDate: bookings[0].bookingDate, endDate: bookings[bookings.length - 1].bookingDate };
}

/** Many files list the newest entry first; reversing them keeps the order within each day. */
function sortChronologically(bookings: Booking[]): Booking[] {
  const isNewestFirst =
    bookings.length > 1 && bookings[0].bookingDate > bookings[bookings.length - 1].bookingDate;
  const bookingsByDate = groupBy(
    isNewestFirst ? [...bookings].reverse() : bookings,
    booking => booking.bookingDate,
  );
  return [...bookingsByDate.keys()].sort().flatMap(date => bookingsByDate.get(date) ?? []);
}

/** Sorts the entries into new and already stored ones, without writing. */
export async function planImport(
  { database, clock }: ImportContext,
  request: ImportRequest,
): Promise<ImportPlan> {
  const { accountId, entries, source, origin } = request;
  const today = getLocalDate(clock.getTimestamp());
  const bookings = sortChronologically(entries.map(entry => buildBooking(entry, source, today)));
  const booked = bookings.filter(booking => booking.status === 'booked');
  const newBookings = new Set<Booking>();
  const slicer = createTimeSlicer();
  for (const monthBookings of groupBy(booked, booking =>
    booking.bookingDate.slice(0, 7),
  ).values()) {
    const stored = await listComparableBookings(database, accountId, getDateRange(monthBookings));
    for (const booking of findNewBookings(stored, monthBookings, origin === 'refresh')) {
      newBookings.add(booking);
    }
    if (slicer.isSliceExpired()) {
      await slicer.yieldToEventLoop();
    }
  }
  return {
    newBookings: [...newBookings],
    knownBookings: booked.filter(booking => !newBookings.has(booking)),
    pendingBookings: bookings.filter(booking => booking.status === 'pending'),
  };
}

async function settlePendingEntry(
  database: Database,
  { pending, successor, isUncertain }: PendingPair,
  findRule: RuleMatcher,
): Promise<void> {
  await replaceBooking(database, pending, successor, findRule);
  if (isUncertain && hasUserEdits(pending)) {
    await updateTransaction(database, pending.id, { needsReview: true });
  }
}

/** Returns the `bookings` that did not replace a stored pending entry. */
async function replacePendingEntries(
  database: Database,
  { accountId, origin }: ImportRequest,
  bookings: Booking[],
  findRule: RuleMatcher,
): Promise<Booking[]> {
  const storedPending = await listPendingTransactions(database, accountId);
  const pairs = pairPendingEntries(storedPending, bookings, origin === 'refresh');
  for (const pair of pairs) {
    await settlePendingEntry(database, pair, findRule);
  }
  if (origin === 'refresh' && pairs.length < storedPending.length) {
    const vanished = storedPending.filter(pending => !pairs.some(pair => pair.pending === pending));
    for (const pending of vanished.filter(hasUserEdits)) {
      await copyEditsToStoredBooking(database, pending);
    }
    await deleteTransactions(
      database,
      vanished.map(pending => pending.id),
    );
  }
  const successors = new Set(pairs.map(pair => pair.successor));
  return bookings.filter(booking => !successors.has(booking));
}

async function insertBookings(
  database: Database,
  { accountId, onProgress }: ImportRequest,
  bookings: Booking[],
  findRule: RuleMatcher,
): Promise<void> {
  const slicer = createTimeSlicer();
  const chunks = splitIntoChunks(bookings, WRITE_CHUNK_SIZE);
  for (const [index, chunk] of chunks.entries()) {
    await insertTransactions(
      database,
      chunk.map(booking => buildNewTransaction(accountId, booking, findRule)),
    );
    onProgress?.((index + 1) / chunks.length);
    if (slicer.isSliceExpired()) {
      await slicer.yieldToEventLoop();
    }
  }
}

/** De-duplicates, categorises and stores the entries of one account, all or nothing. */
export function importTransactions(
  { database, clock }: ImportContext,
  request: ImportRequest,
): Promise<ImportResult> {
  return database.runAtomically(async scope => {
    const plan = await planImport({ database: scope, clock }, request);
    const bookings =
      request.origin === 'refresh'
        ? [...plan.newBookings, ...plan.pendingBookings]
        : plan.newBookings;
    const findRule =
      request.findRule ?? createRuleMatcher(bookings.length > 0 ? await listRules(scope) : []);
    const insertions = await replacePendingEntries(scope, request, bookings, findRule);
    await insertBookings(scope, request, insertions, findRule);
    if (bookings.length > 0) {
      await detectTransfers(scope, getDateRange(sortChronologically(bookings)));
    }
    return { insertedCount: insertions.length, knownCount: plan.knownBookings.length };
  });
}
