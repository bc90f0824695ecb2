import type { PaymentAccount } from '../../types/paymentAccount';
import { FORM_KINDS, type PaymentTemplate } from '../../types/paymentTemplate';
import type { Transaction } from '../../types/transaction';
import type { PaymentOrder } from './orders';

/** The counterparty IBAN of a card payment or a withdrawal is usually a clearing account. */
const CARD_BOOKING_TEXT_PATTERN = /karte|card|auszahlung|geldautomat/i;

/** Returns `null` for an order that no form can edit without losing some of its content. */
export function getOrderTemplate(order: PaymentOrder): PaymentTemplate | null {
  const { accountId, executeOn, payload, sourceKey } = order;
  const kind = FORM_KINDS.find(candidate => candidate === order.kind);
  return kind && !sourceKey ? { kind, accountId, executeOn, payload } : null;
}

/** Returns a transfer to the counterparty of `transaction`, or `null` if that makes no sense. */
export function getRepaymentTemplate(
  transaction: Transaction,
  purpose: string,
): PaymentTemplate | null {
  const { accountId, counterpartyName: name, counterpartyIban: iban, currency } = transaction;
  const isCollectedByPayee = transaction.amountMinor < 0 && transaction.mandateId !== null;
  const isCardBooking = CARD_BOOKING_TEXT_PATTERN.test(transaction.bookingText ?? '');
  if (!iban || currency !== 'EUR' || isCollectedByPayee || isCardBooking) {
    return null;
  }
  const amountMinor = Math.abs(transaction.amountMinor);
  const items = [{ counterparty: { name, iban }, amountMinor, currency, purpose }];
  return { kind: 'transfer', accountId, payload: { items } };
}

/** Returns the accounts that can pay `template`, its own account first. */
export function selectPayerAccounts(
  accounts: readonly PaymentAccount[],
  { kind, accountId }: PaymentTemplate,
): PaymentAccount[] {
  const payers = accounts.filter(({ offeredKinds, currency }) =>
    // Without HKAUB, a foreign transfer is shared as a file.
    kind === 'foreign'
      ? offeredKinds.includes('foreign') || offeredKinds.includes('transfer')
      : offeredKinds.includes(kind) && currency === 'EUR',
  );
  const alternatives = kind === 'standingChange' ? [] : payers.filter(({ id }) => id !== accountId);
  return [...payers.filter(({ id }) => id === accountId), ...alternatives];
}
