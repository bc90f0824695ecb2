import { listAccounts, updateAccount, type NewAccount } from '../../database/accountRepository';
import type { Database } from '../../database/database';
import { compareIdentities } from '../../domain/accountIdentity';
import type { Dialog } from '../../fints/dialog/dialog';
import { isSameAccount } from '../../fints/dialog/userParameters';
import { fetchAccounts, type BankAccount } from '../../fints/jobs/fetchAccounts';
import type { AccountReference } from '../../fints/segments/groups';
import type { Account } from '../../types/account';
import type { LoginDetails } from '../../types/login';
import { addAccounts } from '../accounts/manageAccounts';
import type { UnlockedContext } from '../context';

export interface DiscoveredAccount extends Omit<BankAccount, 'productName'> {
  name: string;
  /** Set if the account is already stored. */
  storedAccountId: string | null;
  /** Whether a login already fetches it, as a partner's login does with a joint account. */
  isConnected: boolean;
}

export interface SelectedAccount extends DiscoveredAccount {
  groupId: string | null;
}

export function getAccountReference(account: Account): AccountReference {
  const { bankCode, number, subaccount, iban, bic } = account;
  return { bankCode: bankCode ?? '', number: number ?? '', subaccount, iban, bic };
}

/** An account that was kept by hand so far has no bank code, but may have the IBAN or the number. */
export function findStoredAccount(
  storedAccounts: Account[],
  account: AccountReference & Pick<BankAccount, 'currency'>,
): Account | undefined {
  return (
    storedAccounts.find(stored => isSameAccount(getAccountReference(stored), account)) ??
    storedAccounts.find(
      stored =>
        (stored.isManual || stored.number === null) &&
        stored.currency === account.currency &&
        compareIdentities(stored, account) === 'same',
    )
  );
}

export async function discoverAccounts(
  { database, bankDirectory }: Pick<UnlockedContext, 'database' | 'bankDirectory'>,
  dialog: Dialog,
): Promise<DiscoveredAccount[]> {
  const bankAccounts = await fetchAccounts(dialog);
  const storedAccounts = await listAccounts(database);
  return bankAccounts.map(({ productName, ...account }) => {
    const stored = findStoredAccount(storedAccounts, account);
    return {
      ...account,
      name: stored?.name ?? (productName || dialog.session.bankName),
      bic: account.bic ?? (bankDirectory.findBank(account.bankCode)?.bic || null),
      storedAccountId: stored?.id ?? null,
      isConnected: Boolean(stored?.loginId),
    };
  });
}

/** A stored account without a login is connected, and keeps its history and group. */
export function storeAccounts(
  database: Database,
  login: LoginDetails,
  selection: readonly SelectedAccount[],
): Promise<void> {
  const connection = { loginId: login.id, bankName: login.bankName, isManual: false };
  return database.runAtomically(async scope => {
    const newAccounts: NewAccount[] = [];
    // Two subaccounts can share the IBAN of one stored account; only the first continues it.
    const continuedIds = new Set<string>();
    for (const account of selection.filter(({ isConnected }) => !isConnected)) {
      const { storedAccountId, bankCode, number, subaccount, bic, holderName } = account;
      if (storedAccountId === null || continuedIds.has(storedAccountId)) {
        newAccounts.push({ ...account, ...connection });
      } else {
        continuedIds.add(storedAccountId);
        await updateAccount(scope, storedAccountId, {
          ...connection,
          bankCode,
          number,
          subaccount,
          bic,
          holderName,
          isArchived: false,
        });
      }
    }
    await addAccounts(scope, newAccounts);
  });
}
