import type { NewTransaction } from '../../database/transactionRepository';
import type { RuleMatcher } from '../../domain/rules';
import { buildSearchText } from '../../domain/transactions/searchText';
import type { Booking } from '../../types/transaction';

/** Returns the row for `booking`, with the category of the first matching rule. */
export function buildNewTransaction(
  accountId: string,
  booking: Booking,
  findRule: RuleMatcher,
): NewTransaction {
  const searchText = buildSearchText(booking);
  const rule = findRule(searchText, booking.amountMinor);
  return {
    ...booking,
    accountId,
    categoryId: rule?.categoryId ?? null,
    ruleId: rule?.id ?? null,
    isManualCategory: false,
    hasSplits: false,
    isTransfer: false,
    isManualTransfer: false,
    needsReview: false,
    note: '',
    searchText,
  };
}
