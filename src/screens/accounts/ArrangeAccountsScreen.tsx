import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ACCOUNT_TILES } from '../../components/accounts/accountAppearance';
import { ListCard } from '../../components/common/Card';
import { ListRow } from '../../components/common/ListRow';
import { Section } from '../../components/common/Section';
import { ArrangeScreenLayout } from '../../components/groups/ArrangeScreenLayout';
import { selectActiveAccounts } from '../../domain/accounts';
import { useAccountSubtitle } from '../../hooks/useAccountSubtitle';
import { useListAccountsQuery, useReorderAccountsMutation } from '../../store/api/accountsApi';
import type { Account } from '../../types/account';
import type { ScreenProps } from '../../types/navigation';

export function ArrangeAccountsScreen({
  navigation,
}: ScreenProps<'ArrangeAccounts'>): ReactElement {
  const { t } = useTranslation('accounts');
  const getSubtitle = useAccountSubtitle();
  const query = useListAccountsQuery();
  const [reorderAccounts] = useReorderAccountsMutation();
  const archivedAccounts = query.data?.filter(account => account.isArchived) ?? [];

  function renderAccount(account: Account): ReactElement {
    return (
      <ListRow
        key={account.id}
        {...ACCOUNT_TILES[account.type]}
        isSingleLine
        title={account.name}
        subtitle={getSubtitle(account)}
        onPress={() => navigation.navigate('AccountDetail', { accountId: account.id })}
      />
    );
  }

  return (
    <ArrangeScreenLayout
      kind="account"
      title={t('arrange.title')}
      membersQuery={{ ...query, data: query.data && selectActiveAccounts(query.data) }}
      renderMember={renderAccount}
      saveMemberOrder={orderedIds => reorderAccounts(orderedIds).unwrap()}
    >
      {archivedAccounts.length > 0 && (
        <Section title={t('archived')}>
          <ListCard>{archivedAccounts.map(renderAccount)}</ListCard>
        </Section>
      )}
    </ArrangeScreenLayout>
  );
}
