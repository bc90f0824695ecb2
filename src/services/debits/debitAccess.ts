import { listAccounts } from '../../database/accountRepository';
import { listMandateAccountIds } from '../../database/mandateRepository';
import { KontorError } from '../../domain/errors';
import type { Account, AccountType } from '../../types/account';
import { findEntitlement, type EntitlementContext } from '../purchases/entitlements';

const CREDITOR_ACCOUNT_TYPES: AccountType[] = ['current', 'offline'];

export interface DebitAccess {
  hasAddOn: boolean;
  /** The accounts that can collect direct debits once they have a creditor ID, those in use first. */
  accounts: Account[];
}

function canReceiveDebits({ type, currency, iban, isArchived }: Account): boolean {
  return (
    CREDITOR_ACCOUNT_TYPES.includes(type) && currency === 'EUR' && iban !== null && !isArchived
  );
}

export async function loadDebitAccess(context: EntitlementContext): Promise<DebitAccess> {
  const accounts = (await listAccounts(context.database)).filter(canReceiveDebits);
  const mandateAccountIds = await listMandateAccountIds(context.database);
  const isInUse = ({ id, creditorId }: Account): boolean =>
    creditorId !== null || mandateAccountIds.includes(id);
  return {
    hasAddOn: (await findEntitlement(context, 'directDebit')) !== null,
    accounts: [...accounts.filter(isInUse), ...accounts.filter(account => !isInUse(account))],
  };
}

/** Returns the creditor ID of `account`. Throws unless the add-on is unlocked and it has one. */
export async function requireDebitAccess(
  context: EntitlementContext,
  account: Account,
): Promise<string> {
  if ((await findEntitlement(context, 'directDebit')) === null) {
    throw new KontorError('debits.addOnMissing', 'no valid entitlement to directDebit');
  }
  if (account.creditorId === null) {
    throw new KontorError('debits.creditorIdMissing', `account ${account.id} has no creditorId`);
  }
  return account.creditorId;
}
