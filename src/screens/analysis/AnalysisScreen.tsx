import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';
import { AnalysisReport } from '../../components/analysis/AnalysisReport';
import { GroupFilterChip } from '../../components/analysis/GroupFilterChip';
import { Button } from '../../components/common/Button';
import { ChipRow } from '../../components/common/Chip';
import { EmptyState } from '../../components/common/EmptyState';
import { IconButton } from '../../components/common/IconButton';
import { PeriodStepper } from '../../components/common/PeriodStepper';
import { QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { SkeletonList } from '../../components/common/Skeleton';
import { shiftPeriod } from '../../domain/periods';
import { useAction } from '../../hooks/useAction';
import { useAnalysisScope } from '../../hooks/useAnalysisScope';
import { usePeriodLabel } from '../../hooks/usePeriodLabel';
import { useAppContext, usePlatformComponents } from '../../hooks/usePlatform';
import { useGetAnalysisQuery } from '../../store/api/analysisApi';
import { PERIOD_UNITS } from '../../types/category';

export function AnalysisScreen(): ReactElement {
  const { t } = useTranslation(['analysis', 'common']);
  const { session, sharing } = useAppContext();
  const { captureView } = usePlatformComponents();
  const getPeriodLabel = usePeriodLabel();
  const chartRef = useRef<View>(null);
  const scope = useAnalysisScope();
  const query = useGetAnalysisQuery(scope.filter);
  const hasChart = Boolean(query.data?.categoryTotals.length);
  const previousPeriod = shiftPeriod(scope.period, -1);

  const shareChart = useAction(async () => {
    const content = await captureView(chartRef);
    const name = `Kontor ${getPeriodLabel(scope.period)}.png`;
    await session.suspendAutoLock(() =>
      sharing.shareFile({ name, mimeType: 'image/png', content }),
    );
  });

  return (
    <Screen
      kind="tab"
      title={t('common:tabs.Analysis')}
      actions={hasChart && <IconButton icon="share" label={t('share')} onPress={shareChart.run} />}
    >
      <SegmentedControl
        options={PERIOD_UNITS.map(value => ({ value, label: t(`units.${value}`) }))}
        value={scope.period.unit}
        onChange={scope.setUnit}
      />
      <PeriodStepper period={scope.period} onChange={scope.setPeriod} />
      <ChipRow>
        <GroupFilterChip
          icon="wallet"
          title={t('accountGroup')}
          allLabel={t('allAccounts')}
          selection={scope.accountSelection}
        />
        <GroupFilterChip
          icon="tag"
          title={t('categoryGroup')}
          allLabel={t('allCategories')}
          selection={scope.categorySelection}
        />
      </ChipRow>
      <QueryView query={query} skeleton={<SkeletonList headerHeight={340} />}>
        {analysis =>
          hasChart ? (
            <AnalysisReport analysis={analysis} scope={scope} chartRef={chartRef} />
          ) : (
            <EmptyState picture="chart-pie" title={t('empty.title')} message={t('empty.message')}>
              <Button
                variant="outline"
                label={t('empty.action', { period: getPeriodLabel(previousPeriod) })}
                onPress={() => scope.setPeriod(previousPeriod)}
              />
            </EmptyState>
          )
        }
      </QueryView>
    </Screen>
  );
}
