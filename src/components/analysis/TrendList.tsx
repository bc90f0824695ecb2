import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { usePeriodLabel } from '../../hooks/usePeriodLabel';
import type { Period } from '../../domain/periods';
import type { TrendPoint } from '../../services/analysis/loadAnalysis';
import type { CurrencyCode } from '../../types/primitives';
import { AmountText } from '../common/AmountText';
import { ListCard } from '../common/Card';
import { ListRow } from '../common/ListRow';

interface Props {
  points: readonly TrendPoint[];
  currency: CurrencyCode;
  onPeriodPress: (period: Period) => void;
}

export function TrendList({ points, currency, onPeriodPress }: Props): ReactElement {
  const { t } = useTranslation('analysis');
  const { formatMoney } = useFormatters();
  const getPeriodLabel = usePeriodLabel();
  const formatMagnitude = (amountMinor: number): string =>
    formatMoney({ amountMinor: Math.abs(amountMinor), currency }, { isRounded: true });
  return (
    <ListCard>
      {[...points].reverse().map(({ period, income, expense }) => (
        <ListRow
          key={period.startDate}
          title={getPeriodLabel(period)}
          subtitle={t('trendRow', {
            income: formatMagnitude(income),
            expense: formatMagnitude(expense),
          })}
          trailing={<AmountText isSigned money={{ amountMinor: income + expense, currency }} />}
          onPress={() => onPeriodPress(period)}
        />
      ))}
    </ListCard>
  );
}
