import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountSection } from '../../components/accounts/AccountSection';
import { NetTotalCard } from '../../components/accounts/NetTotalCard';
import { QuickActions } from '../../components/accounts/QuickActions';
import { OfflineBanner, UpdatedCaption } from '../../components/accounts/UpdateStatus';
import { Button } from '../../components/common/Button';
import { CardsIllustration } from '../../components/common/CardsIllustration';
import { EmptyState } from '../../components/common/EmptyState';
import { IconButton } from '../../components/common/IconButton';
import { QueryScreen } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { SkeletonList } from '../../components/common/Skeleton';
import { OverdraftWarnings } from '../../components/insights/OverdraftWarnings';
import { RefreshResults } from '../../components/logins/RefreshResults';
import { RefreshTrigger } from '../../components/logins/RefreshTrigger';
import { UnknownOrdersBanner } from '../../components/payments/UnknownOrdersBanner';
import { getLastUpdate, selectActiveAccounts } from '../../domain/accounts';
import { buildGroupSections } from '../../domain/groups';
import { useBankRefreshControl } from '../../hooks/useBankRefreshControl';
import { useAppDispatch, useAppSelector, useIsOnline } from '../../hooks/useStore';
import { useListAccountsQuery } from '../../store/api/accountsApi';
import { useListGroupsQuery } from '../../store/api/groupsApi';
import { useGetConversionQuery } from '../../store/api/ratesApi';
import { changePreferences } from '../../store/thunks/preferenceThunks';
import type { Account } from '../../types/account';
import type { CurrencyConversion } from '../../types/exchangeRate';
import type { Group } from '../../types/group';
import { combineQueries } from '../../utils/combineQueries';

interface OverviewProps {
  accounts: Account[];
  groups: Group[];
  conversion: CurrencyConversion;
}

function HeaderActions(): ReactElement {
  const { t } = useTranslation('accounts');
  const { navigate } = useNavigation();
  const dispatch = useAppDispatch();
  const isPrivacyMode = useAppSelector(state => state.preferences.isPrivacyMode);
  return (
    <>
      <IconButton
        icon={isPrivacyMode ? 'eye-off' : 'eye'}
        label={t(isPrivacyMode ? 'showAmounts' : 'hideAmounts')}
        onPress={() => dispatch(changePreferences({ isPrivacyMode: !isPrivacyMode }))}
      />
      <IconButton
        icon="search"
        label={t('searchTransactions')}
        onPress={() => navigate('Transactions', { startsSearching: true })}
      />
    </>
  );
}

function Overview({ accounts, groups, conversion }: OverviewProps): ReactElement {
  const { t } = useTranslation('accounts');
  const { navigate } = useNavigation();
  const isOnline = useIsOnline();
  const refreshControl = useBankRefreshControl();
  const activeAccounts = selectActiveAccounts(accounts);
  const updatedAt = getLastUpdate(activeAccounts);
  return (
    <Screen
      kind="tab"
      title={t('title')}
      subtitle={
        isOnline &&
        updatedAt !== null && (
          <RefreshTrigger>
            <UpdatedCaption updatedAt={updatedAt} />
          </RefreshTrigger>
        )
      }
      actions={<HeaderActions />}
      refreshControl={refreshControl}
    >
      {!isOnline && <OfflineBanner updatedAt={updatedAt} />}
      <UnknownOrdersBanner />
      <RefreshResults />
      <NetTotalCard accounts={activeAccounts} conversion={conversion} />
      <OverdraftWarnings onPress={() => navigate('Contracts')} />
      <QuickActions />
      {buildGroupSections(groups, activeAccounts).map(section => (
        <AccountSection key={section.group?.id ?? ''} section={section} conversion={conversion} />
      ))}
      <Button
        variant="dashed"
        icon="plus"
        label={t('add.title')}
        onPress={() => navigate('AddAccount')}
      />
      <Button
        variant="text"
        icon="arrow-up-down"
        label={t('arrange.title')}
        onPress={() => navigate('ArrangeAccounts')}
      />
    </Screen>
  );
}

function NoAccounts(): ReactElement {
  const { t } = useTranslation(['accounts', 'files']);
  const { navigate } = useNavigation();
  return (
    <Screen kind="tab" title={t('title')}>
      <EmptyState
        picture={<CardsIllustration />}
        title={t('empty.title')}
        message={t('empty.message')}
      >
        <Button label={t('empty.action')} onPress={() => navigate('AddAccount')} />
        <Button
          variant="text"
          label={t('files:importFile')}
          onPress={() => navigate('ImportHistory')}
        />
      </EmptyState>
    </Screen>
  );
}

export function AccountsScreen(): ReactElement {
  const { t } = useTranslation('accounts');
  const query = combineQueries({
    accounts: useListAccountsQuery(),
    groups: useListGroupsQuery('account'),
    conversion: useGetConversionQuery(),
  });
  return (
    <QueryScreen
      kind="tab"
      title={t('title')}
      query={query}
      skeleton={<SkeletonList headerHeight={164} />}
    >
      {data => (data.accounts.length > 0 ? <Overview {...data} /> : <NoAccounts />)}
    </QueryScreen>
  );
}
