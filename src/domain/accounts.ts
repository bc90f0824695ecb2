import type { Account } from '../types/account';
import type { Money, Timestamp } from '../types/primitives';

export function getBalance(account: Account): Money {
  return { amountMinor: account.balanceMinor, currency: account.currency };
}

/** A bank's account has no balance until its first fetch succeeds. */
export function hasKnownBalance(account: Account): boolean {
  return account.isManual || account.balanceUpdatedAt !== null;
}

export function selectActiveAccounts(accounts: readonly Account[]): Account[] {
  return accounts.filter(account => !account.isArchived);
}

/** Returns the time of the oldest balance among the connected accounts, or `null` without one. */
export function getLastUpdate(accounts: readonly Account[]): Timestamp | null {
  const timestamps = accounts
    .filter(account => account.loginId !== null)
    .flatMap(account => account.balanceUpdatedAt ?? []);
  return timestamps.length > 0 ? Math.min(...timestamps) : null;
}

/** For a depot, a bank reports holdings instead of transactions. */
export function hasHoldings(account: Account): boolean {
  return account.type === 'depot' && !account.isManual;
}

/** For some accounts a bank reports only the balance. */
export function hasBookings(account: Account): boolean {
  return account.isManual || account.fetchedThroughDate !== null;
}
