import { BANK_PROFILES } from '../bankProfiles';
import { listAccounts, type AccountKind, type FakeAccount } from '../data/accounts';
import { OrderRejection } from '../protocol/reply';
import { COUNTRY_CODE } from '../protocol/values';
import type { JobContext } from './job';

export function formatNationalAccount(account: FakeAccount): string[] {
  return [account.number, '', COUNTRY_CODE, BANK_PROFILES[account.bankId].code];
}

export function formatInternationalAccount(account: FakeAccount): string[] {
  const bic = account.iban ? BANK_PROFILES[account.bankId].bic : '';
  return [account.iban ?? '', bic, ...formatNationalAccount(account)];
}

/** An international reference has the IBAN with an optional BIC, the national part, or both. */
function listInternationalForms(account: FakeAccount): string[][] {
  const [iban, bic, ...national] = formatInternationalAccount(account);
  const ibanForms = iban
    ? [[iban], [iban, bic], [iban, '', ...national], [iban, bic, ...national]]
    : [];
  return [['', '', ...national], ...ibanForms];
}

/** Returns the account in the order's first element, which must have the given `layout`. */
export function getOrderAccount(
  { dialog, order }: JobContext,
  layout: 'national' | 'international',
  accountKinds: AccountKind[],
): FakeAccount {
  const reference = (order.elements[0] ?? []).join(':').replace(/:+$/, '');
  const account = listAccounts(dialog.bank.id).find(candidate => {
    const forms =
      layout === 'national'
        ? [formatNationalAccount(candidate)]
        : listInternationalForms(candidate);
    return forms.some(form => form.join(':') === reference);
  });
  if (!account) {
    throw new OrderRejection('9210', 'Kontoverbindung ungültig.');
  }
  if (!accountKinds.includes(account.kind)) {
    throw new OrderRejection('9380', 'Der Auftrag ist für dieses Konto nicht zugelassen.');
  }
  return account;
}
