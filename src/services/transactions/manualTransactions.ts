import { getAccount } from '../../database/accountRepository';
import type { Database } from '../../database/database';
import { listRules } from '../../database/ruleRepository';
import { saveManualCategory } from '../../database/splitRepository';
import {
  deleteTransactions,
  getTransaction,
  insertTransactions,
} from '../../database/transactionRepository';
import { KontorError } from '../../domain/errors';
import { createRuleMatcher } from '../../domain/rules';
import { buildBooking } from '../../domain/transactions/booking';
import type { Account } from '../../types/account';
import type { Transaction, TransactionId } from '../../types/transaction';
import { detectTransfers, redetectTransfers } from './detectTransfers';
import { buildNewTransaction } from './newTransaction';
import { replaceBooking } from './replaceBooking';

export type ManualTransactionFields = Pick<
  Transaction,
  'bookingDate' | 'amountMinor' | 'counterpartyName' | 'purpose' | 'categoryId'
>;

async function getManualAccount(database: Database, accountId: string): Promise<Account> {
  const account = await getAccount(database, accountId);
  if (!account.isManual) {
    throw new KontorError('transactions.keptByBank', `account ${accountId} is not manual`);
  }
  return account;
}

/** Without a `categoryId`, the rules choose one. */
export function addManualTransaction(
  database: Database,
  accountId: string,
  { categoryId, ...fields }: ManualTransactionFields,
): Promise<void> {
  const date = fields.bookingDate;
  return database.runAtomically(async scope => {
    const { currency } = await getManualAccount(scope, accountId);
    const booking = buildBooking(
      { ...fields, valueDate: date, currency, status: 'booked' },
      'manual',
      date,
    );
    const transaction = buildNewTransaction(
      accountId,
      booking,
      createRuleMatcher(await listRules(scope)),
    );
    await insertTransactions(scope, [
      categoryId
        ? { ...transaction, categoryId, ruleId: null, isManualCategory: true }
        : transaction,
    ]);
    await detectTransfers(scope, { startDate: date, endDate: date });
  });
}

export function editManualTransaction(
  database: Database,
  transactionId: TransactionId,
  { categoryId, ...fields }: ManualTransactionFields,
): Promise<void> {
  return database.runAtomically(async scope => {
    const stored = await getTransaction(scope, transactionId);
    await getManualAccount(scope, stored.accountId);
    const valueDate =
      fields.bookingDate === stored.bookingDate ? stored.valueDate : fields.bookingDate;
    await replaceBooking(
      scope,
      stored,
      { ...stored, ...fields, valueDate },
      createRuleMatcher(await listRules(scope)),
    );
    if (categoryId !== stored.categoryId) {
      await saveManualCategory(scope, [transactionId], categoryId);
    }
    if (stored.isTransfer) {
      await redetectTransfers(scope);
    } else {
      await detectTransfers(scope, { startDate: fields.bookingDate, endDate: fields.bookingDate });
    }
  });
}

export function removeManualTransaction(
  database: Database,
  transactionId: TransactionId,
): Promise<void> {
  return database.runAtomically(async scope => {
    const { accountId, isTransfer } = await getTransaction(scope, transactionId);
    await getManualAccount(scope, accountId);
    await deleteTransactions(scope, [transactionId]);
    if (isTransfer) {
      await redetectTransfers(scope);
    }
  });
}
