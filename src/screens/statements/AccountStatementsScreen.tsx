import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ACCOUNT_TILES } from '../../components/accounts/accountAppearance';
import { Badge } from '../../components/common/Badge';
import { ListCard } from '../../components/common/Card';
import { EmptyState } from '../../components/common/EmptyState';
import { ListRow } from '../../components/common/ListRow';
import { QueryScreen } from '../../components/common/QueryView';
import { Section } from '../../components/common/Section';
import { ExpandableList } from '../../components/payments/ExpandableList';
import { StatementsLayout } from '../../components/statements/StatementsLayout';
import { PALETTE } from '../../constants/colours';
import { useStatementTexts } from '../../hooks/files/useStatementTexts';
import { useAccountSubtitle } from '../../hooks/useAccountSubtitle';
import type { StatementAccount } from '../../services/statements/statementAccounts';
import { useListStatementAccountsQuery } from '../../store/api/filesApi';
import type { ScreenProps } from '../../types/navigation';
import type { PdfStatement } from '../../types/pdfStatement';
import { groupBy } from '../../utils/collections';

function StatementList({ account }: { account: StatementAccount }): ReactElement {
  const { t } = useTranslation('files');
  const { navigate } = useNavigation();
  const getSubtitle = useAccountSubtitle();
  const getTexts = useStatementTexts();
  const emptyReason = account.canFetch ? 'empty' : 'unavailable';

  function renderStatement(statement: PdfStatement): ReactElement {
    return (
      <ListRow
        key={statement.id}
        {...getTexts(statement)}
        icon="file-text"
        tint={statement.isRead ? PALETTE.grey : PALETTE.teal}
        trailing={
          statement.isRead ? undefined : <Badge tone="info" label={t('statements.unread')} />
        }
        onPress={() => navigate('StatementViewer', { statementId: statement.id })}
      />
    );
  }

  return (
    <StatementsLayout accountId={account.id} canFetch={account.canFetch}>
      <ListCard>
        <ListRow
          {...ACCOUNT_TILES[account.type]}
          isSingleLine
          title={account.name}
          subtitle={getSubtitle(account)}
        />
      </ListCard>
      {[...groupBy(account.statements, statement => statement.year)].map(([year, statements]) => (
        <Section key={year} title={String(year)}>
          <ExpandableList items={statements} renderItem={renderStatement} />
        </Section>
      ))}
      {account.statements.length === 0 && (
        <EmptyState
          picture="file-text"
          title={t(`statements.${emptyReason}Title`)}
          message={t(`statements.${emptyReason}Message`)}
        />
      )}
    </StatementsLayout>
  );
}

export function AccountStatementsScreen({ route }: ScreenProps<'AccountStatements'>): ReactElement {
  const { t } = useTranslation('files');
  const query = useListStatementAccountsQuery();
  const data = query.data?.find(({ id }) => id === route.params.accountId);
  return (
    <QueryScreen title={t('statements.title')} query={{ ...query, data }}>
      {account => <StatementList account={account} />}
    </QueryScreen>
  );
}
