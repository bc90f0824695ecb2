import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { selectFlow } from '../../domain/analysis/flowTotals';
import type { Period } from '../../domain/periods';
import type { AnalysisScope } from '../../hooks/useAnalysisScope';
import { usePeriodLabel } from '../../hooks/usePeriodLabel';
import { useGetTrendQuery } from '../../store/api/analysisApi';
import type { Analysis } from '../../types/analysis';
import type { TransactionFilter } from '../../types/transaction';
import { AmountText } from '../common/AmountText';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { Card } from '../common/Card';
import { QueryView } from '../common/QueryView';
import { SkeletonBlock } from '../common/Skeleton';
import { CategoryDonut, DONUT_CONTENT_WIDTH } from './CategoryDonut';
import { CategoryRanking, TransferLine } from './CategoryRanking';
import { ChartTabs } from './ChartTabs';
import { ComparisonBadge } from './ComparisonBadge';
import { FlowTotalsRow } from './FlowTotalsRow';
import { MoneyFlowChart } from './MoneyFlowChart';
import { TrendChart } from './TrendChart';
import { TrendList } from './TrendList';

const CHART_NAMES = ['expense', 'income', 'flow', 'trend'] as const;

interface Props {
  analysis: Analysis;
  scope: AnalysisScope;
  /** Receives the view that is shared as an image. */
  chartRef: RefObject<View | null>;
}

/** The chart card, and the lists that belong to the chosen chart. */
export function AnalysisReport({ analysis, scope, chartRef }: Props): ReactElement {
  const { t } = useTranslation(['analysis', 'transactions']);
  const { navigate } = useNavigation();
  const getPeriodLabel = usePeriodLabel();
  const [chartName, setChartName] = useState<(typeof CHART_NAMES)[number]>('expense');
  const trendQuery = useGetTrendQuery(
    { filter: scope.filter, period: scope.period },
    { skip: chartName !== 'trend' },
  );
  const { categoryTotals, flowTotals, currency } = analysis;
  const flow = chartName === 'expense' || chartName === 'income' ? chartName : null;
  const unconvertedCount = categoryTotals.reduce(
    (count, total) => count + total.unconvertedCount,
    0,
  );
  const scopeLabels = [
    getPeriodLabel(scope.period),
    scope.accountSelection.group?.name ?? t('allAccounts'),
    scope.categorySelection.group?.name,
  ].filter(label => label !== undefined);

  function openTransactions(filter: TransactionFilter): void {
    navigate('Transactions', {
      title: scope.accountSelection.group?.name,
      filter: { ...scope.filter, ...filter },
    });
  }

  function showPeriod(period: Period): void {
    scope.setPeriod(period);
    setChartName('expense');
  }

  return (
    <>
      <View ref={chartRef} collapsable={false}>
        <Card>
          <ChartTabs
            options={CHART_NAMES.map(value => ({ value, label: t(`charts.${value}`) }))}
            value={chartName}
            onChange={setChartName}
          />
          {flow && (
            <CategoryDonut
              totals={selectFlow(categoryTotals, flow)}
              onSlicePress={total => openTransactions({ flow, categoryIds: [total.categoryId] })}
            >
              <AppText variant="caption" colour="textSecondary">
                {t(`centre.${flow}`)}
              </AppText>
              <AmountText
                variant="amountMedium"
                money={{ amountMinor: Math.abs(flowTotals[flow]), currency }}
                maxWidth={DONUT_CONTENT_WIDTH}
              />
              <ComparisonBadge scope={scope} flow={flow} amountMinor={flowTotals[flow]} />
            </CategoryDonut>
          )}
          {chartName === 'flow' && <MoneyFlowChart analysis={analysis} />}
          {chartName === 'trend' && (
            <QueryView query={trendQuery} skeleton={<SkeletonBlock height={224} />}>
              {points => <TrendChart points={points} />}
            </QueryView>
          )}
          <FlowTotalsRow title={scopeLabels.join(' · ')} analysis={analysis} />
        </Card>
      </View>
      {unconvertedCount > 0 && (
        <Banner tone="warning" title={t('transactions:unconverted', { count: unconvertedCount })} />
      )}
      {flow && <CategoryRanking analysis={analysis} flow={flow} onOpen={openTransactions} />}
      {chartName === 'trend' && trendQuery.data && (
        <TrendList points={trendQuery.data} currency={currency} onPeriodPress={showPeriod} />
      )}
      {chartName !== 'trend' && <TransferLine analysis={analysis} onOpen={openTransactions} />}
    </>
  );
}
