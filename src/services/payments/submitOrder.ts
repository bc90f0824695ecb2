import { getAccount } from '../../database/accountRepository';
import { getOrderInStatus, transitionOrder } from '../../database/orderRepository';
import { getLocalDate } from '../../domain/dates';
import { KontorError } from '../../domain/errors';
import type { PaymentOrder } from '../../domain/payments/orders';
import { createJobNotOfferedError, type Dialog } from '../../fints/dialog/dialog';
import { sendOrder } from '../../fints/payments/sendOrder';
import type { Account } from '../../types/account';
import type { SummaryRow } from '../../types/bankPrompt';
import type { ConfirmPayees, OrderStatus } from '../../types/paymentOrder';
import { limitInputWait } from '../logins/limitInputWait';
import { runInDialog, type DialogContext } from '../logins/runInDialog';
import type { EntitlementContext } from '../purchases/entitlements';
import type { OrderContext } from './drafts';
import { getKindDefinition } from './kinds';
import { isKindOffered } from './paymentAccounts';
import { listOfferedLists, syncOrderList } from './plannedPayments';

export interface SubmitOptions {
  confirmPayees: ConfirmPayees;
  /** Shown with the TAN prompt. */
  summaryRows?: SummaryRow[];
  /** Required for a draft from a backup. */
  isRestoreWarningAccepted?: boolean;
}

export async function getSendableDraft(
  { database }: OrderContext,
  orderId: string,
  { isRestoreWarningAccepted }: Pick<SubmitOptions, 'isRestoreWarningAccepted'>,
): Promise<PaymentOrder> {
  const order = await getOrderInStatus(database, orderId, 'draft');
  if (order.isRestored && !isRestoreWarningAccepted) {
    throw new KontorError('payments.restoreUnconfirmed', `order ${orderId} came from a backup`);
  }
  return order;
}

async function submitInDialog(
  context: OrderContext,
  dialog: Dialog,
  { order, account, confirmPayees }: { order: PaymentOrder; account: Account } & SubmitOptions,
): Promise<OrderStatus> {
  const { database, clock } = context;
  const { state, bankName } = dialog.session;
  const { jobs, prepareOrder, bankList } = getKindDefinition(order.kind);
  if (!isKindOffered(state, account, order.kind)) {
    throw createJobNotOfferedError(bankName, jobs[0].code);
  }
  const today = getLocalDate(clock.getTimestamp());
  const hasList =
    bankList !== undefined && listOfferedLists(state, account).includes(bankList.kind);
  const listEntries = hasList ? await syncOrderList(context, dialog, account, bankList.kind) : [];
  const listedPayments = listEntries.map(entry => entry.payment);
  const preparedOrder = await prepareOrder({ dialog, account, today, listEntries }, order);

  // This commit precedes the first message with the order, and succeeds once per order.
  await transitionOrder(database, order.id, 'draft', {
    status: 'awaitingTan',
    submittedAt: clock.getTimestamp(),
    isVerifiableByList: hasList && !bankList.showsEffect(order, listedPayments, today),
  });
  const outcome = await sendOrder(dialog, preparedOrder, check =>
    limitInputWait(confirmPayees(check)),
  );
  await transitionOrder(database, order.id, 'awaitingTan', outcome);

  if (hasList && outcome.status === 'sent') {
    // The outcome stands. If this fetch fails, the next refresh updates the list.
    await syncOrderList(context, dialog, account, bankList.kind).catch(() => {});
  }
  return outcome.status;
}

/**
 * Sends the draft `orderId`, at most once, and returns its new status. An error before the order
 * is transmitted, such as a failed login, rejects and leaves it a draft.
 */
export async function submitOrder(
  context: DialogContext & EntitlementContext,
  orderId: string,
  options: SubmitOptions,
): Promise<OrderStatus> {
  const order = await getSendableDraft(context, orderId, options);
  const account = await getAccount(context.database, order.accountId);
  await getKindDefinition(order.kind).checkOrder?.(context, order, account);
  if (account.loginId === null) {
    throw new KontorError('payments.noLogin', `account ${account.id} has no login`);
  }
  return runInDialog(
    context,
    account.loginId,
    dialog => submitInDialog(context, dialog, { ...options, order, account }),
    { summaryRows: options.summaryRows, sendsOrder: true },
  );
}
