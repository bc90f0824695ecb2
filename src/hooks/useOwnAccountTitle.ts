import { useTranslation } from 'react-i18next';
import { useListAccountsQuery } from '../store/api/accountsApi';

/** For a transfer with the own account that has `iban`, returns a title such as `To Savings`. */
export function useOwnAccountTitle(
  { isTransfer, amountMinor }: { isTransfer: boolean; amountMinor: number },
  iban: string | null,
): string | undefined {
  const { t } = useTranslation('transactions');
  const { data: accounts } = useListAccountsQuery(undefined, { skip: !isTransfer });
  const account =
    isTransfer && iban ? accounts?.find(candidate => candidate.iban === iban) : undefined;
  return account && t(amountMinor < 0 ? 'toAccount' : 'fromAccount', { name: account.name });
}
