import { KontorError } from '../domain/errors';
import type { Account } from '../types/account';
import { generateId } from '../utils/ids';
import type { Database } from './database';
import { getNextSortIndex, saveSortOrder } from './sortOrder';
import { defineTable } from './table';

export type AccountChanges = Partial<Omit<Account, 'id'>>;

export type NewAccount = Pick<Account, 'name' | 'type' | 'currency' | 'isManual'> & AccountChanges;

const accountTable = defineTable<Account>('accounts', {
  id: 'value',
  loginId: 'value',
  groupId: 'value',
  name: 'value',
  type: 'value',
  currency: 'value',
  iban: 'value',
  bic: 'value',
  bankName: 'value',
  bankCode: 'value',
  number: 'value',
  subaccount: 'value',
  holderName: 'value',
  creditorId: 'value',
  isManual: 'boolean',
  openingBalanceMinor: 'value',
  balanceMinor: 'value',
  balanceUpdatedAt: 'value',
  availableMinor: 'value',
  creditLineMinor: 'value',
  fetchedThroughDate: 'value',
  isArchived: 'boolean',
  sortIndex: 'value',
});

/** Includes archived accounts. */
export function listAccounts(database: Database): Promise<Account[]> {
  return accountTable.selectRows(database, 'ORDER BY sort_index');
}

export async function getAccount(database: Database, accountId: string): Promise<Account> {
  const account = await accountTable.findRow(database, accountId);
  if (!account) {
    throw new KontorError('accounts.notFound', `no account with accountId ${accountId}`);
  }
  return account;
}

export async function insertAccount(database: Database, fields: NewAccount): Promise<Account> {
  const account: Account = {
    id: generateId(),
    loginId: null,
    groupId: null,
    iban: null,
    bic: null,
    bankName: null,
    bankCode: null,
    number: null,
    subaccount: '',
    holderName: null,
    creditorId: null,
    openingBalanceMinor: 0,
    balanceMinor: fields.openingBalanceMinor ?? 0,
    balanceUpdatedAt: null,
    availableMinor: null,
    creditLineMinor: null,
    fetchedThroughDate: null,
    isArchived: false,
    sortIndex: await getNextSortIndex(database, 'accounts'),
    ...fields,
  };
  await accountTable.insertRows(database, [account]);
  return account;
}

export function updateAccount(
  database: Database,
  accountId: string,
  changes: AccountChanges,
): Promise<void> {
  return accountTable.updateRow(database, accountId, changes);
}

/** Also deletes every row that belongs to the account. */
export function deleteAccount(database: Database, accountId: string): Promise<void> {
  return accountTable.deleteRow(database, accountId);
}

export function reorderAccounts(database: Database, orderedIds: readonly string[]): Promise<void> {
  return saveSortOrder(database, 'accounts', orderedIds);
}
