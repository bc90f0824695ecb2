import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { useInsights } from '../../hooks/useInsights';
import { Banner } from '../common/Banner';

export function OverdraftWarnings({ onPress }: { onPress?: () => void }): ReactElement[] {
  const { t } = useTranslation('insights');
  const { formatDate, formatMoney } = useFormatters();
  const warnings = useInsights().data?.warnings ?? [];
  return warnings.map(({ account, date, amountMinor }) => (
    <Banner
      key={account.id}
      tone="warning"
      title={t('overdraft', {
        name: account.name,
        date: formatDate(date, 'dayMonth'),
        amount: formatMoney({ amountMinor, currency: account.currency }),
      })}
      onPress={onPress}
    />
  ));
}
