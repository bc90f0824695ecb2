import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getComparisonRange, shiftPeriod } from '../../domain/periods';
import type { AnalysisScope } from '../../hooks/useAnalysisScope';
import { useToday } from '../../hooks/useClock';
import { useFormatters } from '../../hooks/useFormatters';
import { usePeriodLabel } from '../../hooks/usePeriodLabel';
import { useGetAnalysisQuery } from '../../store/api/analysisApi';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';

/** A smaller change would be shown as 0 %. */
const MIN_CHANGE = 0.005;

interface Props {
  scope: AnalysisScope;
  flow: 'income' | 'expense';
  amountMinor: number;
}

export function ComparisonBadge({
  scope: { period, filter },
  flow,
  amountMinor,
}: Props): ReactElement | null {
  const { t } = useTranslation('analysis');
  const { formatDate, formatPercent } = useFormatters();
  const getPeriodLabel = usePeriodLabel();
  const dateRange = getComparisonRange(period, useToday());
  const previousMinor = useGetAnalysisQuery({ ...filter, dateRange }).currentData?.flowTotals[flow];
  if (!previousMinor) {
    return null;
  }
  const previousPeriod = shiftPeriod(period, -1);
  const change = amountMinor / previousMinor - 1;
  const isFavourable = flow === 'income' ? change > 0 : change < 0;
  const values = {
    percent: formatPercent(Math.abs(change)),
    period: getPeriodLabel(previousPeriod, 'short'),
  };
  return (
    <>
      {Math.abs(change) < MIN_CHANGE ? (
        <Badge label={t('comparison.same', values)} />
      ) : (
        <Badge
          tone={isFavourable ? 'success' : 'warning'}
          label={t(change > 0 ? 'comparison.above' : 'comparison.below', values)}
        />
      )}
      {dateRange.endDate < previousPeriod.endDate && (
        <AppText variant="smallLabel" colour="textSecondary">
          {t('comparison.upTo', { date: formatDate(dateRange.endDate, 'dayMonth') })}
        </AppText>
      )}
    </>
  );
}
