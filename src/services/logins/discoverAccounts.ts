import { listAccounts, updateAccount } from '../../database/accountRepository';
import type { Database } from '../../database/database';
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
  /** The stored account with the same bank code, number and subaccount. */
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

export async function discoverAccounts(
  { database, bankDirectory }: Pick<UnlockedContext, 'database' | 'bankDirectory'>,
  dialog: Dialog,
): Promise<DiscoveredAccount[]> {
  const bankAccounts = await fetchAccounts(dialog);
  const storedAccounts = await listAccounts(database);
  return bankAccounts.map(({ productName, ...account }) => {
    const stored = storedAccounts.find(candidate =>
      isSameAccount(getAccountReference(candidate), account),
    );
    return {
      ...account,
      name: stored?.name ?? (productName || dialog.session.bankName),
      bic: account.bic ?? (bankDirectory.findBank(account.bankCode)?.bic || null),
      storedAccountId: stored?.id ?? null,
      isConnected: Boolean(stored?.loginId),
    };
  });
}

/** An account that remained from a removed login is reconnected and keeps its history and group. */
export function storeAccounts(
  database: Database,
  login: LoginDetails,
  selection: readonly SelectedAccount[],
): Promise<void> {
  const connection = { loginId: login.id, bankName: login.bankName, isManual: false };
  return database.runAtomically(async scope => {
    const newAccounts = selection.filter(account => account.storedAccountId === null);
    await addAccounts(
      scope,
      newAccounts.map(account => ({ ...account, ...connection })),
    );
    for (const { storedAccountId, isConnected } of selection) {
      if (storedAccountId !== null && !isConnected) {
        await updateAccount(scope, storedAccountId, { ...connection, isArchived: false });
      }
    }
  });
}
