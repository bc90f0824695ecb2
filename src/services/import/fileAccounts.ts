import {
  type AccountIdentity,
  compareIdentities,
  getIdentityKey,
} from '../../domain/accountIdentity';
import type { AccountStatement } from '../../formats/accountStatement';
import type { Account } from '../../types/account';
import type { CurrencyCode } from '../../types/primitives';
import type { DatedBalance, EntrySource, StatementEntry } from '../../types/statement';
import { groupBy } from '../../utils/collections';

/** All that a file holds for one account in one currency. */
export interface FileAccount extends AccountIdentity {
  currency: CurrencyCode;
  source: EntrySource;
  openingBalance: DatedBalance | null;
  closingBalance: DatedBalance | null;
  entries: StatementEntry[];
}

export function findMatchingAccount(
  fileAccount: FileAccount,
  accounts: readonly Account[],
): Account | undefined {
  return accounts.find(
    account =>
      account.currency === fileAccount.currency &&
      compareIdentities(fileAccount, account) === 'same',
  );
}

/** Returns the balances in `currency`, oldest first. */
function sortBalances(balances: (DatedBalance | null)[], currency: CurrencyCode): DatedBalance[] {
  return balances
    .flatMap(balance => (balance?.currency === currency ? balance : []))
    .sort((first, second) => Date.parse(first.date ?? '') - Date.parse(second.date ?? '') || 0);
}

/** Joins the statements of each account, and separates their currencies. */
export function listFileAccounts(
  statements: readonly AccountStatement[],
  source: EntrySource,
): FileAccount[] {
  const statementsByAccount = groupBy(statements, ({ account }) => getIdentityKey(account));
  return [...statementsByAccount.values()].flatMap(accountStatements => {
    const openings = accountStatements.map(statement => statement.openingBalance);
    const closings = accountStatements.map(statement => statement.closingBalance);
    const allEntries = accountStatements.flatMap(statement => statement.entries);
    return [...groupBy(allEntries, entry => entry.currency)]
      .filter(([, entries]) => entries.some(entry => entry.status === 'booked'))
      .map(([currency, entries]) => ({
        ...accountStatements[0].account,
        currency,
        source,
        openingBalance: sortBalances(openings, currency)[0] ?? null,
        closingBalance: sortBalances(closings, currency).pop() ?? null,
        entries,
      }));
  });
}
