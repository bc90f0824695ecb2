import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getBalance, hasKnownBalance } from '../../domain/accounts';
import type { Account } from '../../types/account';
import { AmountText } from '../common/AmountText';
import { Badge } from '../common/Badge';
import { ConvertedAmount } from './ConvertedAmount';

/** The large balance inside a `Headline`. */
export function BalanceHeadline({ account }: { account: Account }): ReactElement {
  const { t } = useTranslation('accounts');
  if (!hasKnownBalance(account)) {
    return <Badge label={t('notFetched')} />;
  }
  return (
    <>
      <AmountText variant="amountLarge" money={getBalance(account)} />
      <ConvertedAmount money={getBalance(account)} />
    </>
  );
}
