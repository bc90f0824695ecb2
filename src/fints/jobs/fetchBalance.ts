import type { Money } from '../../types/primitives';
import { addressAccount } from '../dialog/clientState';
import type { Dialog } from '../dialog/dialog';
import { HISAL, HKSAL } from '../segments/balance';
import type { AccountReference } from '../segments/groups';

export interface AccountBalance {
  booked: Money;
  available?: Money;
  creditLine?: Money;
}

/** Returns `null` if the bank has no balance for `account`. */
export async function fetchBalance(
  dialog: Dialog,
  account: AccountReference,
): Promise<AccountBalance | null> {
  const order = {
    account: addressAccount(dialog.session.state, account),
    includesAllAccounts: false,
  };
  const [balance = null] = await dialog.runReadJob(HKSAL, order, HISAL);
  return balance;
}
