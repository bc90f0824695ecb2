import {
  deleteAccount,
  getAccount,
  insertAccount,
  updateAccount,
  type AccountChanges,
  type NewAccount,
} from '../../database/accountRepository';
import type { Database } from '../../database/database';
import { listStatements } from '../../database/statementRepository';
import type { Account } from '../../types/account';
import type { UnlockedContext } from '../context';
import { redetectTransfers } from '../transactions/detectTransfers';

/** Stored payments to and from the new accounts become transfers between own accounts. */
export function addAccounts(
  database: Database,
  newAccounts: readonly NewAccount[],
): Promise<Account[]> {
  return database.runAtomically(async scope => {
    const accounts: Account[] = [];
    for (const fields of newAccounts) {
      accounts.push(await insertAccount(scope, fields));
    }
    if (accounts.some(account => account.iban !== null)) {
      await redetectTransfers(scope);
    }
    return accounts;
  });
}

export function editAccount(
  database: Database,
  accountId: string,
  changes: AccountChanges,
): Promise<void> {
  return database.runAtomically(async scope => {
    const previous = await getAccount(scope, accountId);
    await updateAccount(scope, accountId, changes);
    const { iban = previous.iban, type = previous.type } = changes;
    if (iban !== previous.iban || type !== previous.type) {
      await redetectTransfers(scope);
    }
  });
}

/** Deletes the account with everything that belongs to it. */
export async function removeAccount(
  { database, fileStore }: UnlockedContext,
  accountId: string,
): Promise<void> {
  const statements = await database.runAtomically(async scope => {
    const accountStatements = await listStatements(scope, accountId);
    await deleteAccount(scope, accountId);
    await redetectTransfers(scope);
    return accountStatements;
  });
  for (const { fileRef } of statements) {
    await fileStore.remove(fileRef);
  }
}
