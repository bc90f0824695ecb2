import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getBalance } from '../../domain/accounts';
import { sumConverted } from '../../domain/currencyConversion';
import type { Account } from '../../types/account';
import type { CurrencyConversion } from '../../types/exchangeRate';
import { AmountText } from '../common/AmountText';
import { AppText } from '../common/AppText';
import { HeroCard } from '../common/Card';

interface Props {
  accounts: readonly Account[];
  conversion: CurrencyConversion;
}

export function NetTotalCard({ accounts, conversion }: Props): ReactElement {
  const { t } = useTranslation('accounts');
  const total = sumConverted(accounts.map(getBalance), conversion);
  return (
    <HeroCard>
      <AppText variant="label" colour="heroTextSecondary">
        {t('netTotal')}
      </AppText>
      <AmountText variant="amountLarge" colour="heroText" money={total} />
      {total.unconvertedCount > 0 && (
        <AppText variant="caption" colour="heroTextSecondary">
          {t('leftOutOfTotal', { count: total.unconvertedCount })}
        </AppText>
      )}
    </HeroCard>
  );
}
