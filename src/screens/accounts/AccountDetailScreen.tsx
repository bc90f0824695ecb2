import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountActions } from '../../components/accounts/AccountActions';
import { ACCOUNT_TILES } from '../../components/accounts/accountAppearance';
import { AccountFacts } from '../../components/accounts/AccountFacts';
import { BalanceHeadline } from '../../components/accounts/BalanceHeadline';
import { HoldingsSection } from '../../components/accounts/HoldingsSection';
import { Badge } from '../../components/common/Badge';
import { Headline } from '../../components/common/Headline';
import { IconButton } from '../../components/common/IconButton';
import { IconTile } from '../../components/common/IconTile';
import { QueryScreen } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { DocumentRows } from '../../components/files/DocumentRows';
import { hasHoldings } from '../../domain/accounts';
import { useGetAccountQuery } from '../../store/api/accountsApi';
import type { ScreenProps } from '../../types/navigation';

export function AccountDetailScreen({
  route,
  navigation,
}: ScreenProps<'AccountDetail'>): ReactElement {
  const { accountId } = route.params;
  const { t } = useTranslation('accounts');
  return (
    <QueryScreen title={t('account')} query={useGetAccountQuery(accountId)}>
      {account => (
        <Screen
          title={account.name}
          actions={
            <IconButton
              icon="pencil"
              label={t('form.editTitle')}
              onPress={() => navigation.navigate('EditAccount', { accountId })}
            />
          }
        >
          <Headline>
            <IconTile {...ACCOUNT_TILES[account.type]} size={56} />
            <BalanceHeadline account={account} />
            {account.isArchived && <Badge icon="archive" label={t('archived')} />}
          </Headline>
          {hasHoldings(account) && <HoldingsSection accountId={accountId} />}
          <AccountFacts account={account} />
          <DocumentRows account={account} />
          <AccountActions account={account} />
        </Screen>
      )}
    </QueryScreen>
  );
}
