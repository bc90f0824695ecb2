import { getGermanBankCode } from '../../domain/iban';
import type { AccountStatement, StatementAccount } from '../../formats/accountStatement';
import type { Account } from '../../types/account';
import type { CurrencyCode } from '../../types/primitives';
import type { DatedBalance, EntrySource, StatementEntry } from '../../types/statement';
import { groupBy } from '../../utils/collections';

type AccountIdentity = Pick<StatementAccount, 'iban' | 'bankCode' | 'number'>;

/** All that a file holds for one account in one currency. */
export interface FileAccount extends AccountIdentity {
  currency: CurrencyCode;
  source: EntrySource;
  openingBalance: DatedBalance | null;
  closingBalance: DatedBalance | null;
  entries: StatementEntry[];
}

const GERMAN_NUMBER_LENGTH = 10;

/** Returns the bank code and the number without leading zeros; `''` for what is unknown. */
function getNationalIdentity({ iban, bankCode, number }: AccountIdentity): [string, string] {
  const ibanBankCode = iban && getGermanBankCode(iban);
  const digits = number ?? (ibanBankCode ? iban.slice(-GERMAN_NUMBER_LENGTH) : '');
  return [bankCode ?? ibanBankCode ?? '', digits.replace(/^0+|\s/g, '')];
}

function getIdentityKey({ account }: AccountStatement): string {
  const [bankCode, number] = getNationalIdentity(account);
  return number ? `${bankCode}/${number}` : (account.iban ?? '');
}

/** Returns `unknown` if the two have no kind of identifier in common. */
export function compareIdentities(
  first: AccountIdentity,
  second: AccountIdentity,
): 'same' | 'different' | 'unknown' {
  if (first.iban && second.iban) {
    return first.iban === second.iban ? 'same' : 'different';
  }
  const [firstBankCode, firstNumber] = getNationalIdentity(first);
  const [secondBankCode, secondNumber] = getNationalIdentity(second);
  if (!firstNumber || !secondNumber) {
    return 'unknown';
  }
  const isSameBank = !firstBankCode || !secondBankCode || firstBankCode === secondBankCode;
  return isSameBank && firstNumber === secondNumber ? 'same' : 'different';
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
  return [...groupBy(statements, getIdentityKey).values()].flatMap(accountStatements => {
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
