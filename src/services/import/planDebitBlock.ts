import { rollForwardToBankDay } from '../../domain/bankCalendar';
import { checkCollectionDate } from '../../domain/debits/collectionDates';
import { KontorError } from '../../domain/errors';
import type { Account } from '../../types/account';
import type { DebitBlock } from '../../types/paymentDocument';
import { findDebitLimits, type AccountDebitLimits } from '../debits/debitLimits';
import type { BlockPlan } from './planTransferBlock';

/** The collection date never moves earlier, only to the next one that the bank allows. */
export function planDebitBlock(
  block: DebitBlock,
  account: Account,
  allLimits: readonly AccountDebitLimits[],
): BlockPlan {
  const { scheme, sequenceType, creditorId, categoryPurposeCode, isBatchBooking, requestedDate } =
    block;
  const limits = findDebitLimits(allLimits, account.id, block);
  if (!limits) {
    throw new KontorError('files.kindNotOffered', `scheme ${scheme} is not offered`, {
      accountName: account.name,
    });
  }
  const { dateRange, maxItemCount } = limits;
  const executeOn =
    requestedDate < dateRange.startDate ? dateRange.startDate : rollForwardToBankDay(requestedDate);
  checkCollectionDate(executeOn, dateRange);
  return {
    maxItemCount,
    buildContent(startIndex, endIndex) {
      const items = block.orders.slice(startIndex, endIndex);
      return {
        kind: items.length > 1 ? 'batchDebit' : 'debit',
        accountId: account.id,
        executeOn,
        payload: { items, scheme, sequenceType, creditorId, categoryPurposeCode, isBatchBooking },
      };
    },
  };
}
