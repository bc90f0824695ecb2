import { getAccount } from '../../database/accountRepository';
import type { Database } from '../../database/database';
import { listRules } from '../../database/ruleRepository';
import { listSplitLines } from '../../database/splitRepository';
import { listTransactionPage } from '../../database/transactionListRepository';
import { getTransaction } from '../../database/transactionRepository';
import { getBookingTitle } from '../../domain/transactions/booking';
import type { Account } from '../../types/account';
import type { Rule } from '../../types/rule';
import type {
  SplitLine,
  Transaction,
  TransactionId,
  TransactionListItem,
} from '../../types/transaction';
import { loadConversion } from '../rates/exchangeRates';

const EARLIER_TRANSACTION_COUNT = 4;

export interface TransactionDetail {
  transaction: Transaction;
  account: Account;
  splitLines: SplitLine[];
  /** The rule that assigned the category, unless it has been deleted. */
  rule: Rule | null;
  /** The latest transactions with the same counterparty before this one. */
  earlierItems: TransactionListItem[];
}

export async function loadTransactionDetail(
  database: Database,
  transactionId: TransactionId,
): Promise<TransactionDetail> {
  const transaction = await getTransaction(database, transactionId);
  const counterpartyName = getBookingTitle(transaction);
  const earlierItems = counterpartyName
    ? await listTransactionPage(
        database,
        { counterpartyName },
        await loadConversion(database),
        transaction,
      )
    : [];
  return {
    transaction,
    account: await getAccount(database, transaction.accountId),
    splitLines: await listSplitLines(database, [transactionId]),
    rule: (await listRules(database)).find(rule => rule.id === transaction.ruleId) ?? null,
    earlierItems: earlierItems.slice(0, EARLIER_TRANSACTION_COUNT),
  };
}
