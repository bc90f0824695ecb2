import { insertCategory } from '../../src/database/categoryRepository';
import { insertRules } from '../../src/database/ruleRepository';
import { selectTransactions } from '../../src/database/transactionRepository';
import { addAccounts } from '../../src/services/accounts/manageAccounts';
import { importTransactions } from '../../src/services/transactions/importTransactions';

export function buildEntry(overrides = {}) {
  return {
    bookingDate: '2027-03-15',
    valueDate: overrides.bookingDate ?? '2027-03-15',
    amountMinor: -1000,
    currency: 'EUR',
    status: 'booked',
    counterpartyName: 'Kaufhaus Mitte',
    purpose: 'Einkauf',
    ...overrides,
  };
}

export async function createAccount({ database }, overrides = {}) {
  const fields = { name: 'Current account', type: 'current', currency: 'EUR', isManual: false };
  const [account] = await addAccounts(database, [{ ...fields, ...overrides }]);
  return account;
}

export function createCategory({ database }, overrides = {}) {
  const fields = { groupId: null, name: 'Groceries', icon: 'tag', colour: '#4DB07F', budget: null };
  return insertCategory(database, { ...fields, ...overrides });
}

export async function createRule({ database }, overrides) {
  const fields = { field: 'counterparty', operator: 'contains', isEnabled: true };
  const [rule] = await insertRules(database, [{ ...fields, ...overrides }]);
  return rule;
}

/** Imports `entries`, completed by `buildEntry`, as a CAMT refresh unless `options` say otherwise. */
export function importEntries(context, account, entries, options = {}) {
  return importTransactions(context, {
    accountId: account.id,
    entries: entries.map(entry => buildEntry(entry)),
    source: 'camt',
    origin: 'refresh',
    ...options,
  });
}

export function listAllTransactions({ database }) {
  return selectTransactions(database, 'ORDER BY id');
}
