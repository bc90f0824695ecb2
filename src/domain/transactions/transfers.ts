import type { Account, AccountType } from '../../types/account';
import type { Transaction, TransactionId } from '../../types/transaction';
import { countDaysBetween } from '../dates';
import { CASH_WITHDRAWAL_PATTERN, getFullText } from './booking';

/** The longest time between the two sides of a transfer between own accounts. */
export const MAX_TRANSFER_DAYS = 5;

/** Accounts without an IBAN, and the words on either side that mark money moved into them. */
const FUNDING_PATTERNS: Partial<Record<AccountType, { debit: RegExp; credit: RegExp }>> = {
  creditCard: {
    debit: /kreditkarte|kartenabrechnung|visa(?! debit)|mastercard|american express/,
    credit: /ausgleich|abrechnung|lastschrift|einzug|ihre zahlung/,
  },
  paypal: { debit: /paypal/, credit: /bankgutschrift|bank deposit/ },
  cash: { debit: CASH_WITHDRAWAL_PATTERN, credit: /abhebung|withdrawal/ },
};

export const FUNDED_ACCOUNT_TYPES = Object.keys(FUNDING_PATTERNS);

/** A debit and a credit of the same amount, on two accounts, within `MAX_TRANSFER_DAYS`. */
export interface TransferCandidate {
  debit: Transaction;
  credit: Transaction;
}

function isTransferPair(
  { debit, credit }: TransferCandidate,
  accountsById: ReadonlyMap<string, Account>,
): boolean {
  const namesAccountOf = (side: Transaction, otherSide: Transaction): boolean =>
    side.counterpartyIban !== null &&
    side.counterpartyIban === accountsById.get(otherSide.accountId)?.iban;
  if (namesAccountOf(debit, credit)) {
    return credit.counterpartyIban === null || namesAccountOf(credit, debit);
  }
  if (namesAccountOf(credit, debit)) {
    return debit.counterpartyIban === null;
  }
  const creditAccount = accountsById.get(credit.accountId);
  const patterns = creditAccount && FUNDING_PATTERNS[creditAccount.type];
  return (
    patterns !== undefined &&
    (patterns.debit.test(getFullText(debit)) || patterns.credit.test(getFullText(credit)))
  );
}

function getDayDistance({ debit, credit }: TransferCandidate): number {
  return Math.abs(countDaysBetween(debit.bookingDate, credit.bookingDate));
}

function isMarkedPair({ debit, credit }: TransferCandidate): boolean {
  return debit.isTransfer && credit.isTransfer;
}

/**
 * Returns the IDs of both sides of each transfer. Each side pairs once: pairs that are already
 * marked come first, then the closest dates.
 */
export function selectTransferIds(
  candidates: readonly TransferCandidate[],
  accountsById: ReadonlyMap<string, Account>,
): TransactionId[] {
  const pairedIds = new Set<TransactionId>();
  const pairs = candidates
    .filter(candidate => isTransferPair(candidate, accountsById))
    .sort(
      (left, right) =>
        Number(isMarkedPair(right)) - Number(isMarkedPair(left)) ||
        getDayDistance(left) - getDayDistance(right),
    );
  for (const { debit, credit } of pairs) {
    if (!pairedIds.has(debit.id) && !pairedIds.has(credit.id)) {
      pairedIds.add(debit.id).add(credit.id);
    }
  }
  return [...pairedIds];
}
