import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { Chip, ChipRow } from '../../components/common/Chip';
import { DetailList } from '../../components/common/DetailRow';
import { QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { SkeletonList } from '../../components/common/Skeleton';
import { NetWorthChart } from '../../components/insights/NetWorthChart';
import { selectActiveAccounts } from '../../domain/accounts';
import { addMonths } from '../../domain/dates';
import { useToday } from '../../hooks/useClock';
import { useDefaultCurrency } from '../../hooks/useDefaultCurrency';
import { useFormatters } from '../../hooks/useFormatters';
import { useListAccountsQuery } from '../../store/api/accountsApi';
import { useListGroupsQuery } from '../../store/api/groupsApi';
import { useGetBalanceHistoryQuery } from '../../store/api/insightsApi';
import type { BalancePoint } from '../../types/forecast';

const MONTH_COUNTS = ['3', '12', '60'] as const;

/** The text equivalent of the chart. */
function HistoryFacts({ history }: { history: BalancePoint[] }): ReactElement {
  const { t } = useTranslation('insights');
  const currency = useDefaultCurrency();
  const { formatDate, formatMoney } = useFormatters();
  const ascending = [...history].sort((left, right) => left.amountMinor - right.amountMinor);
  const facts = [
    {
      name: 'change',
      date: history[0].date,
      amountMinor: history[history.length - 1].amountMinor - history[0].amountMinor,
    },
    { name: 'highest', ...ascending[ascending.length - 1] },
    { name: 'lowest', ...ascending[0] },
  ] as const;
  return (
    <DetailList
      details={facts.map(({ name, date, amountMinor }) => ({
        label: t(`netWorth.${name}`, { date: formatDate(date) }),
        value: formatMoney({ amountMinor, currency }, { isSigned: name === 'change' }),
        isMonospaced: true,
      }))}
    />
  );
}

export function NetWorthScreen(): ReactElement {
  const { t } = useTranslation(['insights', 'analysis']);
  const today = useToday();
  const { data: groups = [] } = useListGroupsQuery('account');
  const { data: accounts = [] } = useListAccountsQuery();
  const [monthCount, setMonthCount] = useState<(typeof MONTH_COUNTS)[number]>('12');
  const [groupId, setGroupId] = useState<string | null>(null);
  const query = useGetBalanceHistoryQuery({
    accountIds: selectActiveAccounts(accounts)
      .filter(account => groupId === null || account.groupId === groupId)
      .map(({ id }) => id),
    dateRange: { startDate: addMonths(today, -Number(monthCount)), endDate: today },
  });
  return (
    <Screen title={t('netWorth.title')}>
      <SegmentedControl
        options={MONTH_COUNTS.map(value => ({ value, label: t(`netWorth.ranges.${value}`) }))}
        value={monthCount}
        onChange={setMonthCount}
      />
      <ChipRow>
        {[{ id: null, name: t('analysis:allAccounts') }, ...groups].map(({ id, name }) => (
          <Chip key={id} label={name} isSelected={id === groupId} onPress={() => setGroupId(id)} />
        ))}
      </ChipRow>
      <QueryView query={query} skeleton={<SkeletonList headerHeight={310} rowCount={3} />}>
        {history => (
          <>
            <NetWorthChart history={history} />
            <HistoryFacts history={history} />
          </>
        )}
      </QueryView>
      <AppText variant="caption" colour="textSecondary">
        {t('netWorth.explanation')}
      </AppText>
    </Screen>
  );
}
