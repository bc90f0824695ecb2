import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ACCOUNT_TILES } from '../../components/accounts/accountAppearance';
import { Badge } from '../../components/common/Badge';
import { Button } from '../../components/common/Button';
import { ListCard } from '../../components/common/Card';
import { EmptyState } from '../../components/common/EmptyState';
import { ListRow } from '../../components/common/ListRow';
import { QueryScreen } from '../../components/common/QueryView';
import { Section } from '../../components/common/Section';
import { StatementsLayout } from '../../components/statements/StatementsLayout';
import type { StatementAccount } from '../../services/statements/statementAccounts';
import { useListStatementAccountsQuery } from '../../store/api/filesApi';
import { groupBy } from '../../utils/collections';

function AccountRow({ account }: { account: StatementAccount }): ReactElement {
  const { t } = useTranslation('files');
  const { navigate } = useNavigation();
  const unreadCount = account.statements.filter(statement => !statement.isRead).length;
  return (
    <ListRow
      {...ACCOUNT_TILES[account.type]}
      isSingleLine
      title={account.name}
      subtitle={t('statements.count', { count: account.statements.length })}
      trailing={
        unreadCount > 0 ? (
          <Badge tone="info" label={t('statements.unreadCount', { unreadCount })} />
        ) : undefined
      }
      onPress={() => navigate('AccountStatements', { accountId: account.id })}
    />
  );
}

function AccountList({ accounts }: { accounts: StatementAccount[] }): ReactElement {
  const { t } = useTranslation(['files', 'logins']);
  const { navigate } = useNavigation();
  return (
    <StatementsLayout canFetch={accounts.some(account => account.canFetch)}>
      {[...groupBy(accounts, account => account.bankName ?? '')].map(([bankName, bankAccounts]) => (
        <Section key={bankName} title={bankName}>
          <ListCard>
            {bankAccounts.map(account => (
              <AccountRow key={account.id} account={account} />
            ))}
          </ListCard>
        </Section>
      ))}
      {accounts.length === 0 && (
        <EmptyState
          picture="file-text"
          title={t('statements.noAccountsTitle')}
          message={t('statements.noAccountsMessage')}
        >
          <Button label={t('logins:list.add')} onPress={() => navigate('BankSearch')} />
        </EmptyState>
      )}
    </StatementsLayout>
  );
}

export function StatementsScreen(): ReactElement {
  const { t } = useTranslation('files');
  return (
    <QueryScreen title={t('statements.title')} query={useListStatementAccountsQuery()}>
      {accounts => (
        <AccountList
          accounts={accounts.filter(account => account.canFetch || account.statements.length > 0)}
        />
      )}
    </QueryScreen>
  );
}
