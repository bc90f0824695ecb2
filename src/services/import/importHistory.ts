import { getAccount, updateAccount } from '../../database/accountRepository';
import { findFirstBookingDate, saveClosingBalance } from '../../database/bookedHistoryRepository';
import type { Database } from '../../database/database';
import { listRules } from '../../database/ruleRepository';
import { compareIdentities } from '../../domain/accountIdentity';
import { createRuleMatcher } from '../../domain/rules';
import type { ProgressOptions } from '../../formats/progress';
import { addAccounts } from '../accounts/manageAccounts';
import { type ImportResult, importTransactions } from '../transactions/importTransactions';
import { type FileAccount } from './fileAccounts';
import {
  assertSameCurrency,
  type HistoryContext,
  listOpeningOptions,
  type OpeningMode,
  sumBookedEntries,
} from './previewHistory';

interface StoredTarget {
  accountId: string;
  /** For a manual account. Defaults to the first of `listOpeningOptions`. */
  openingMode?: OpeningMode | null;
}

interface NewTarget {
  name: string;
  /** The balance after the last entry, for a file that states no balance. */
  closingBalanceMinor?: number | null;
}

export interface HistoryAssignment {
  fileAccount: FileAccount;
  target: StoredTarget | NewTarget;
}

export interface HistoryResult extends ImportResult {
  accountIds: string[];
}

async function createTargetAccount(
  database: Database,
  fileAccount: FileAccount,
  { name, closingBalanceMinor = null }: NewTarget,
): Promise<string> {
  const { iban, number, currency, openingBalance } = fileAccount;
  const openingBalanceMinor =
    closingBalanceMinor === null
      ? (openingBalance?.amountMinor ?? 0)
      : closingBalanceMinor - sumBookedEntries(fileAccount);
  const [account] = await addAccounts(database, [
    { name, type: 'offline', isManual: true, iban, number, currency, openingBalanceMinor },
  ]);
  return account.id;
}

/** Keeps the balances of the account true for entries that precede its stored history. */
async function prepareStoredAccount(
  database: Database,
  fileAccount: FileAccount,
  { accountId, openingMode }: StoredTarget,
): Promise<string> {
  const account = await getAccount(database, accountId);
  assertSameCurrency(fileAccount, account);
  const firstBookingDate = await findFirstBookingDate(database, accountId);
  if (account.isManual) {
    const options = listOpeningOptions(fileAccount, account, firstBookingDate);
    const { openingBalanceMinor } = options.find(({ mode }) => mode === openingMode) ?? options[0];
    await updateAccount(database, accountId, { openingBalanceMinor });
    return accountId;
  }
  // Bookings between the file and the stored history may be missing, so the bank's current balance
  // says nothing about the file's period.
  const { date, amountMinor = 0 } = fileAccount.closingBalance ?? {};
  const precedesHistory = date && firstBookingDate && date < firstBookingDate;
  if (precedesHistory && compareIdentities(fileAccount, account) === 'same') {
    await saveClosingBalance(database, accountId, date, amountMinor);
  }
  return accountId;
}

/** Imports each account of a file into its target, all or nothing. */
export function importHistory(
  { database, clock }: HistoryContext,
  assignments: readonly HistoryAssignment[],
  { onProgress }: ProgressOptions = {},
): Promise<HistoryResult> {
  return database.runAtomically(async scope => {
    const total: HistoryResult = { insertedCount: 0, knownCount: 0, accountIds: [] };
    const findRule = createRuleMatcher(await listRules(scope));
    for (const [index, { fileAccount, target }] of assignments.entries()) {
      const accountId =
        'accountId' in target
          ? await prepareStoredAccount(scope, fileAccount, target)
          : await createTargetAccount(scope, fileAccount, target);
      const result = await importTransactions(
        { database: scope, clock },
        {
          accountId,
          entries: fileAccount.entries,
          source: fileAccount.source,
          origin: 'file',
          findRule,
          onProgress: fraction => onProgress?.((index + fraction) / assignments.length),
        },
      );
      total.insertedCount += result.insertedCount;
      total.knownCount += result.knownCount;
      total.accountIds.push(accountId);
    }
    return total;
  });
}
