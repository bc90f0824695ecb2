import { listAccounts } from '../../database/accountRepository';
import type { Database } from '../../database/database';
import { listLogins } from '../../database/loginRepository';
import { selectActiveAccounts } from '../../domain/accounts';
import { isJobOffered, type ClientState } from '../../fints/dialog/clientState';
import { readPaymentLimits } from '../../fints/payments/paymentLimits';
import { HKCME } from '../../fints/segments/transfers';
import type { Account } from '../../types/account';
import type { PaymentAccount } from '../../types/paymentAccount';
import type { OrderKind } from '../../types/paymentOrder';
import { getAccountReference } from '../logins/discoverAccounts';
import { getClientState } from '../logins/runInDialog';
import { getKindDefinition, ORDER_KINDS } from './kinds';

export function isKindOffered(state: ClientState, account: Account, kind: OrderKind): boolean {
  return getKindDefinition(kind).jobs.some(job =>
    isJobOffered(state, job, getAccountReference(account)),
  );
}

function buildPaymentAccount(state: ClientState, account: Account): PaymentAccount {
  const { scheduledBatch, ...limits } = readPaymentLimits(state);
  const hasScheduledBatch = isJobOffered(state, HKCME, getAccountReference(account));
  return {
    ...account,
    offeredKinds: ORDER_KINDS.filter(kind => isKindOffered(state, account, kind)),
    limits: hasScheduledBatch ? { ...limits, scheduledBatch } : limits,
  };
}

/** Returns the active accounts that have a bank login and an IBAN, even if no kind is offered. */
export async function listPaymentAccounts(database: Database): Promise<PaymentAccount[]> {
  const logins = await listLogins(database);
  return selectActiveAccounts(await listAccounts(database)).flatMap(account => {
    const login = logins.find(({ id }) => id === account.loginId);
    return login && account.iban ? buildPaymentAccount(getClientState(login), account) : [];
  });
}
