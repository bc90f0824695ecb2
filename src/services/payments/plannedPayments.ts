import { listAccounts } from '../../database/accountRepository';
import { listLogins } from '../../database/loginRepository';
import { listUnresolvedOrders } from '../../database/orderRepository';
import { replacePlannedPayments } from '../../database/plannedPaymentRepository';
import { selectActiveAccounts } from '../../domain/accounts';
import { hasErrorCode } from '../../domain/errors';
import { isJobOffered, requiresTanSegment, type ClientState } from '../../fints/dialog/clientState';
import type { Dialog } from '../../fints/dialog/dialog';
import {
  fetchPlannedPayments,
  LIST_JOBS,
  type ListEntry,
} from '../../fints/payments/fetchPlannedPayments';
import type { Account } from '../../types/account';
import type { PlannedKind } from '../../types/plannedPayment';
import { getAccountReference } from '../logins/discoverAccounts';
import { getClientState, runInDialog, type DialogContext } from '../logins/runInDialog';
import type { OrderContext } from './drafts';
import { getKindDefinition } from './kinds';
import { resolveOrdersByBookings, resolveOrdersByList } from './resolveOrders';

const PLANNED_KINDS: PlannedKind[] = ['standing', 'scheduled'];

export function listOfferedLists(state: ClientState, account: Account): PlannedKind[] {
  return PLANNED_KINDS.filter(
    kind =>
      account.iban !== null && isJobOffered(state, LIST_JOBS[kind], getAccountReference(account)),
  );
}

/** Fetches and stores one order list of `account`, and resolves the orders that it confirms. */
export async function syncOrderList(
  context: OrderContext,
  dialog: Dialog,
  account: Account,
  kind: PlannedKind,
): Promise<ListEntry[]> {
  const entries = await fetchPlannedPayments(
    dialog,
    { ...getAccountReference(account), id: account.id },
    kind,
  );
  const payments = entries.map(entry => entry.payment);
  await replacePlannedPayments(context.database, account.id, kind, payments);
  await resolveOrdersByList(context, account.id, kind, payments);
  return entries;
}

/**
 * The payments' part of an account's refresh. A list that may cost a TAN is fetched only if an
 * order depends on it. One that the bank refuses keeps its stored entries and fails no refresh.
 */
export async function syncPayments(
  context: OrderContext,
  dialog: Dialog,
  account: Account,
): Promise<void> {
  const { state } = dialog.session;
  await resolveOrdersByBookings(context, account.id);
  const awaitedLists = (await listUnresolvedOrders(context.database, account.id))
    .filter(order => order.status === 'unknown')
    .map(order => getKindDefinition(order.kind).bankList?.kind);
  const kinds = listOfferedLists(state, account).filter(
    kind => awaitedLists.includes(kind) || !requiresTanSegment(state, LIST_JOBS[kind].code),
  );
  for (const kind of kinds) {
    await syncOrderList(context, dialog, account, kind).catch(error => {
      if (!dialog.isOpen() || hasErrorCode(error, 'common.cancelled')) {
        throw error;
      }
    });
  }
}

/** Fetches all order lists. Rejects with the first failure, after every bank has finished. */
export async function refreshPlannedPayments(context: DialogContext): Promise<void> {
  const accounts = selectActiveAccounts(await listAccounts(context.database));
  const refreshes = (await listLogins(context.database)).map(async login => {
    const lists = accounts
      .filter(account => account.loginId === login.id)
      .flatMap(account =>
        listOfferedLists(getClientState(login), account).map(kind => ({ account, kind })),
      );
    if (lists.length > 0) {
      await runInDialog(context, login.id, async dialog => {
        for (const { account, kind } of lists) {
          await syncOrderList(context, dialog, account, kind);
        }
      });
    }
  });
  await Promise.allSettled(refreshes);
  await Promise.all(refreshes);
}
