import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';
import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { QueryScreen } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { SkeletonList } from '../../components/common/Skeleton';
import { AdvisorAccountSection } from '../../components/payments/AdvisorAccountSection';
import { useBankAction } from '../../hooks/useBankRefresh';
import { useColours } from '../../hooks/useTheme';
import type { AdvisorOverview } from '../../services/advisor/advisorOrders';
import {
  useGetAdvisorOverviewQuery,
  useRefreshAdvisorFilesMutation,
} from '../../store/api/advisorApi';

function UnavailableState({ unsupportedBankNames }: AdvisorOverview): ReactElement {
  const { t } = useTranslation(['advisor', 'logins']);
  const { navigate } = useNavigation();
  const count = unsupportedBankNames.length;
  return (
    <Screen title={t('title')}>
      {count > 0 ? (
        <EmptyState
          picture="briefcase"
          title={t('unavailableTitle', { count })}
          message={t('unavailableMessage', { bankNames: unsupportedBankNames.join(', ') })}
        />
      ) : (
        <EmptyState
          picture="briefcase"
          title={t('logins:list.emptyTitle')}
          message={t('explanation')}
        >
          <Button label={t('logins:list.add')} onPress={() => navigate('BankSearch')} />
        </EmptyState>
      )}
    </Screen>
  );
}

function PendingFiles({ accounts, unsupportedBankNames }: AdvisorOverview): ReactElement {
  const { t } = useTranslation(['advisor', 'payments']);
  const { primary } = useColours();
  const [refreshFiles] = useRefreshAdvisorFilesMutation();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const refresh = useBankAction(async () => {
    setErrorMessage(null);
    await refreshFiles().unwrap();
  }, setErrorMessage);
  const startRefresh = useEffectEvent(refresh.run);
  useEffect(() => {
    startRefresh();
  }, []);

  const sections = accounts.filter(({ entries }) => entries.length > 0);
  const isFetched = accounts.every(({ fetchedAt }) => fetchedAt !== null);
  const emptyState = refresh.isRunning ? (
    <SkeletonList rowCount={3} />
  ) : (
    <EmptyState
      picture="briefcase"
      title={t(isFetched ? 'emptyTitle' : 'notFetchedTitle')}
      message={t('explanation')}
    />
  );
  return (
    <Screen
      title={t('title')}
      refreshControl={
        <RefreshControl
          refreshing={refresh.isRunning}
          onRefresh={refresh.run}
          tintColor={primary}
          colors={[primary]}
        />
      }
      footer={
        <Button
          variant="text"
          icon="refresh-cw"
          label={t('payments:planned.refresh')}
          isLoading={refresh.isRunning}
          onPress={refresh.run}
        />
      }
    >
      {errorMessage !== null && (
        <Banner tone="warning" title={t('refreshFailed')} message={errorMessage} />
      )}
      {sections.length === 0
        ? emptyState
        : sections.map(section => <AdvisorAccountSection key={section.account.id} {...section} />)}
      {unsupportedBankNames.length > 0 && (
        <Banner
          tone="info"
          title={t('unavailableTitle', { count: unsupportedBankNames.length })}
          message={t('unavailableMessage', { bankNames: unsupportedBankNames.join(', ') })}
        />
      )}
    </Screen>
  );
}

/** The payment files that payroll and tax offices have delivered to the user's banks. */
export function AdvisorOrdersScreen(): ReactElement {
  const { t } = useTranslation('advisor');
  return (
    <QueryScreen title={t('title')} query={useGetAdvisorOverviewQuery()}>
      {overview =>
        overview.accounts.length > 0 ? (
          <PendingFiles {...overview} />
        ) : (
          <UnavailableState {...overview} />
        )
      }
    </QueryScreen>
  );
}
