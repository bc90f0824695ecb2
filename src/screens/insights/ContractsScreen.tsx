import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { Chip, ChipRow } from '../../components/common/Chip';
import { EmptyState } from '../../components/common/EmptyState';
import { IconButton } from '../../components/common/IconButton';
import { QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { SkeletonList } from '../../components/common/Skeleton';
import { Touchable } from '../../components/common/Touchable';
import { ContractSections } from '../../components/insights/ContractSections';
import { OutlookCard } from '../../components/insights/OutlookCard';
import { OverdraftWarnings } from '../../components/insights/OverdraftWarnings';
import { buildGroupSections } from '../../domain/groups';
import { useInsights } from '../../hooks/useInsights';
import type { Insights } from '../../services/insights/loadInsights';
import { useListAccountsQuery } from '../../store/api/accountsApi';
import { useListGroupsQuery } from '../../store/api/groupsApi';
import { useGetConversionQuery } from '../../store/api/ratesApi';
import type { Account } from '../../types/account';
import type { CurrencyConversion } from '../../types/exchangeRate';
import type { Group } from '../../types/group';
import type { ScreenProps } from '../../types/navigation';
import { indexById } from '../../utils/collections';
import { combineQueries } from '../../utils/combineQueries';

interface OverviewProps {
  insights: Insights;
  accounts: Account[];
  groups: Group[];
  conversion: CurrencyConversion;
}

/** Shows one account group at a time, at first the one that receives the salary. */
function ContractOverview({
  insights: { contracts, outlook },
  accounts,
  groups,
  conversion,
}: OverviewProps): ReactElement {
  const { t } = useTranslation(['insights', 'accounts']);
  const { navigate } = useNavigation();
  const salaryGroupId = typeof outlook === 'string' ? undefined : outlook.accounts[0].groupId;
  const [groupId, setGroupId] = useState(salaryGroupId);
  const accountsById = indexById(accounts);
  const sections = buildGroupSections(
    groups,
    contracts.map(contract => ({
      ...contract,
      groupId: accountsById.get(contract.accountId)?.groupId ?? null,
    })),
  );
  const selected = sections.find(({ members }) => members[0].groupId === groupId) ?? sections.at(0);
  if (!selected) {
    return (
      <EmptyState
        picture="calendar-sync"
        title={t('contracts.emptyTitle')}
        message={t('contracts.emptyMessage')}
      >
        <Button label={t('contracts.add')} onPress={() => navigate('ContractEditor')} />
      </EmptyState>
    );
  }

  const hasPayday = typeof outlook !== 'string' && selected.members[0].groupId === salaryGroupId;
  return (
    <>
      {sections.length > 1 && (
        <ChipRow>
          {sections.map(section => (
            <Chip
              key={section.group?.id ?? ''}
              label={section.group?.name ?? t('accounts:otherAccounts')}
              isSelected={section === selected}
              onPress={() => setGroupId(section.group?.id ?? null)}
            />
          ))}
        </ChipRow>
      )}
      {typeof outlook === 'string' && <OutlookCard outlook={outlook} />}
      {hasPayday && (
        <Touchable onPress={() => navigate('Forecast')}>
          <OutlookCard outlook={outlook} />
        </Touchable>
      )}
      <OverdraftWarnings />
      <ContractSections
        contracts={selected.members}
        payday={hasPayday ? outlook.payday : undefined}
        conversion={conversion}
      />
    </>
  );
}

export function ContractsScreen({ navigation }: ScreenProps<'Contracts'>): ReactElement {
  const { t } = useTranslation('insights');
  const query = combineQueries({
    insights: useInsights(),
    accounts: useListAccountsQuery(),
    groups: useListGroupsQuery('account'),
    conversion: useGetConversionQuery(),
  });
  return (
    <Screen
      title={t('contracts.title')}
      actions={
        <IconButton
          icon="plus"
          label={t('contracts.add')}
          onPress={() => navigation.navigate('ContractEditor')}
        />
      }
    >
      <QueryView query={query} skeleton={<SkeletonList headerHeight={226} />}>
        {data => <ContractOverview {...data} />}
      </QueryView>
    </Screen>
  );
}
