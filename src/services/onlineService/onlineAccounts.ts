import type { AggregationAccount } from '../../platform/aggregationService';
import type { Account, AccountType } from '../../types/account';
import { findStoredAccount, type DiscoveredAccount } from '../logins/discoverAccounts';

const TYPES_BY_CASH_ACCOUNT_TYPE: Partial<Record<string, AccountType>> = {
  CARD: 'creditCard',
  LOAN: 'loan',
  SVGS: 'savings',
};

/** `resourceId` can change with each consent, so it identifies only an account without an IBAN. */
function getAccountKey({
  login,
  iban,
  resourceId,
  currency,
}: AggregationAccount): Pick<DiscoveredAccount, 'bankCode' | 'number' | 'subaccount'> {
  return { bankCode: login.bankId, number: iban ?? resourceId, subaccount: currency };
}

export function matchesAccount(remoteAccount: AggregationAccount, account: Account): boolean {
  const { bankCode, number, subaccount } = getAccountKey(remoteAccount);
  return (
    account.bankCode === bankCode && account.number === number && account.subaccount === subaccount
  );
}

export function describeAccount(
  remoteAccount: AggregationAccount,
  bankName: string,
  storedAccounts: Account[],
): DiscoveredAccount {
  const { cashAccountType = '', currency, iban = null, bic = null } = remoteAccount;
  const identity = { ...getAccountKey(remoteAccount), currency, iban, bic };
  const stored = findStoredAccount(storedAccounts, identity);
  return {
    ...identity,
    name: stored?.name ?? remoteAccount.name ?? remoteAccount.product ?? bankName,
    type:
      TYPES_BY_CASH_ACCOUNT_TYPE[cashAccountType] ??
      (currency === 'EUR' ? 'current' : 'foreignCurrency'),
    holderName: remoteAccount.ownerName ?? '',
    storedAccountId: stored?.id ?? null,
    isConnected: Boolean(stored?.loginId),
  };
}
