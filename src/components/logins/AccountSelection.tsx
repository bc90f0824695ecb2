import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { AccountSelectionRequest } from '../../hooks/useAccountSelection';
import type { DiscoveredAccount } from '../../services/logins/discoverAccounts';
import { useListGroupsQuery } from '../../store/api/groupsApi';
import { ACCOUNT_TILES } from '../accounts/accountAppearance';
import { Badge } from '../common/Badge';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { ListCard } from '../common/Card';
import { EmptyState } from '../common/EmptyState';
import { ListRow } from '../common/ListRow';
import { Screen } from '../common/Screen';
import { Section } from '../common/Section';
import { GroupField } from '../groups/GroupField';
import { Icon } from '../icons/Icon';

interface OptionProps {
  account: DiscoveredAccount;
  isSelected: boolean;
  onToggle: () => void;
}

function AccountOption({ account, isSelected, onToggle }: OptionProps): ReactElement {
  const { t } = useTranslation(['logins', 'accounts']);
  const rowProps = {
    ...ACCOUNT_TILES[account.type],
    title: account.name,
    subtitle: `${t(`accounts:types.${account.type}`)} · ${account.number.slice(-4)}`,
  };
  if (account.isConnected) {
    return <ListRow {...rowProps} trailing={<Badge label={t('selection.alreadyAdded')} />} />;
  }
  return (
    <ListRow
      {...rowProps}
      role="checkbox"
      aria-checked={isSelected}
      onPress={onToggle}
      trailing={
        <Icon
          name={isSelected ? 'circle-check' : 'circle'}
          size={24}
          colour={isSelected ? 'primary' : 'textSecondary'}
        />
      }
    />
  );
}

interface Props {
  bankName: string;
  request: AccountSelectionRequest;
}

/** Takes the place of a screen's content while a bank dialog waits for the choice of accounts. */
export function AccountSelection({ bankName, request }: Props): ReactElement {
  const { t } = useTranslation(['logins', 'common']);
  const { accounts } = request;
  const newAccounts = accounts.filter(account => !account.isConnected);
  const [selection, setSelection] = useState(newAccounts);
  const { data: groups = [] } = useListGroupsQuery('account');
  const [chosenGroupId, setChosenGroupId] = useState<string | null>();
  const groupId = chosenGroupId === undefined ? (groups[0]?.id ?? null) : chosenGroupId;

  function toggleAccount(toggled: DiscoveredAccount): void {
    setSelection(
      newAccounts.filter(account => selection.includes(account) !== (account === toggled)),
    );
  }

  const footer =
    newAccounts.length === 0 ? (
      <Button variant="outline" label={t('common:close')} onPress={request.cancel} />
    ) : (
      <Button
        label={t('selection.add', { count: selection.length })}
        isDisabled={selection.length === 0}
        onPress={() => request.submit(selection.map(account => ({ ...account, groupId })))}
      />
    );

  return (
    <Screen title={t('selection.title')} onBack={request.cancel} footer={footer}>
      {accounts.length === 0 ? (
        <EmptyState
          picture="landmark"
          title={t('selection.emptyTitle')}
          message={t('selection.emptyMessage', { bankName })}
        />
      ) : (
        <>
          <Section title={t('selection.found', { count: accounts.length, bankName })}>
            <ListCard>
              {accounts.map((account, index) => (
                <AccountOption
                  key={index}
                  account={account}
                  isSelected={selection.includes(account)}
                  onToggle={() => toggleAccount(account)}
                />
              ))}
            </ListCard>
          </Section>
          {newAccounts.length === 0 ? (
            <Banner tone="info" title={t('selection.allAdded')} />
          ) : (
            <GroupField kind="account" value={groupId} onChange={setChosenGroupId} />
          )}
        </>
      )}
    </Screen>
  );
}
