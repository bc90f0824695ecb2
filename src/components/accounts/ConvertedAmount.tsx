import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { convertAmount } from '../../domain/currencyConversion';
import { useFormatters } from '../../hooks/useFormatters';
import { useGetConversionQuery } from '../../store/api/ratesApi';
import type { Money } from '../../types/primitives';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';

/** The value of a foreign amount in the default currency, or a "rate missing" mark. */
export function ConvertedAmount({ money }: { money: Money }): ReactElement | null {
  const { t } = useTranslation('accounts');
  const { formatMoney } = useFormatters();
  const { data: conversion } = useGetConversionQuery();
  if (!conversion || conversion.targetCurrency === money.currency) {
    return null;
  }
  const amountMinor = convertAmount(money, conversion);
  if (amountMinor === null) {
    return <Badge tone="warning" label={t('rateMissing')} />;
  }
  return (
    <AppText variant="caption" colour="textSecondary">
      ≈ {formatMoney({ amountMinor, currency: conversion.targetCurrency })}
    </AppText>
  );
}
