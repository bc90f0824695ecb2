import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BalanceHeadline } from '../../components/accounts/BalanceHeadline';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { Headline } from '../../components/common/Headline';
import { MenuButton } from '../../components/common/MenuSheet';
import { Screen, type ScreenLayoutProps } from '../../components/common/Screen';
import { ReconciliationStatus } from '../../components/insights/ReconciliationStatus';
import { TransactionList } from '../../components/transactions/TransactionList';
import { useTransactionActions } from '../../components/transactions/useTransactionActions';
import { useBankRefreshControl } from '../../hooks/useBankRefreshControl';
import { useListAccountsQuery } from '../../store/api/accountsApi';
import type { Account } from '../../types/account';
import type { ScreenProps } from '../../types/navigation';

function NoTransactions({ account }: { account?: Account }): ReactElement {
  const { t } = useTranslation('transactions');
  const { navigate } = useNavigation();
  return (
    <EmptyState
      picture="receipt"
      title={t('empty.title')}
      message={t(account?.isManual ? 'empty.manual' : 'empty.bank')}
    >
      {account?.isManual && (
        <Button
          label={t('manual.add')}
          onPress={() => navigate('NewTransaction', { accountId: account.id })}
        />
      )}
      <Button
        variant="text"
        label={t('importFile')}
        onPress={() => navigate('ImportHistory', { accountId: account?.id })}
      />
    </EmptyState>
  );
}

function ListMenu({
  account,
  onSelect,
}: {
  account?: Account;
  onSelect: () => void;
}): ReactElement {
  const { t } = useTranslation('transactions');
  const { navigate } = useNavigation();
  return (
    <MenuButton
      items={[
        account?.isManual === true && {
          icon: 'plus',
          title: t('manual.add'),
          onPress: () => navigate('NewTransaction', { accountId: account.id }),
        },
        { icon: 'circle-check', title: t('selection.start'), onPress: onSelect },
        {
          icon: 'file-up',
          title: t('importFile'),
          onPress: () => navigate('ImportHistory', { accountId: account?.id }),
        },
        {
          icon: 'share',
          title: t('export'),
          onPress: () => navigate('Export', { accountId: account?.id }),
        },
        account !== undefined && {
          icon: 'info',
          title: t('accountDetails'),
          onPress: () => navigate('AccountDetail', { accountId: account.id }),
        },
      ]}
    />
  );
}

export function TransactionsScreen({ route }: ScreenProps<'Transactions'>): ReactElement {
  const { title, filter = {}, startsSearching } = route.params ?? {};
  const { t } = useTranslation('transactions');
  const { data: accounts } = useListAccountsQuery();
  const { selectedIds, setSelectedIds, openCategoryPicker, runRowAction, categoryPicker } =
    useTransactionActions();
  const account =
    filter.accountIds?.length === 1
      ? accounts?.find(({ id }) => filter.accountIds?.includes(id))
      : undefined;

  const refreshControl = useBankRefreshControl(account?.loginId ?? undefined);

  const layout: ScreenLayoutProps = selectedIds
    ? {
        kind: 'form',
        title: t('selection.count', { count: selectedIds.length }),
        onBack: () => setSelectedIds(null),
        footer: (
          <Button
            icon="tag"
            label={t('actions.categorise')}
            isDisabled={selectedIds.length === 0}
            onPress={() => openCategoryPicker(selectedIds)}
          />
        ),
      }
    : {
        title: title ?? account?.name ?? t('title'),
        actions: <ListMenu account={account} onSelect={() => setSelectedIds([])} />,
      };

  return (
    <Screen hasOwnScrolling {...layout}>
      <TransactionList
        initialFilter={filter}
        startsSearching={startsSearching}
        headline={
          account && (
            <Headline>
              <BalanceHeadline account={account} />
              <ReconciliationStatus account={account} />
            </Headline>
          )
        }
        emptyState={<NoTransactions account={account} />}
        selectedIds={selectedIds}
        onRowAction={runRowAction}
        refreshControl={account?.loginId === null ? undefined : refreshControl}
      />
      {categoryPicker}
    </Screen>
  );
}
