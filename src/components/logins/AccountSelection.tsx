import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { AccountSelectionRequest } from '../../hooks/useAccountSelection';
import type { DiscoveredAccount } from '../../services/logins/discoverAccounts';
import { useListGroupsQuery } from '../../store/api/groupsApi';
import type { AccountType } from '../../types/account';
import { ACCOUNT_TILES } from '../accounts/accountAppearance';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Button } from '../common/Button';
import { ListCard } from '../common/Card';
import { EmptyState } from '../common/EmptyState';
import { ListRow } from '../common/ListRow';
import { Screen } from '../common/Screen';
import { Section } from '../common/Section';
import { GroupField } from '../groups/GroupField';
import { Icon } from '../icons/Icon';

/** Each section proposes the account group at its own index. */
const SECTIONS = ['everyday', 'longTerm'] as const;
const EVERYDAY_TYPES: AccountType[] = ['current', 'creditCard'];

function getSectionIndex(account: DiscoveredAccount): number {
  return SECTIONS.indexOf(EVERYDAY_TYPES.includes(account.type) ? 'everyday' : 'longTerm');
}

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
  const [chosenGroupIds, setChosenGroupIds] = useState<Record<number, string | null>>({});

  function getGroupId(sectionIndex: number): string | null {
    return sectionIndex in chosenGroupIds
      ? chosenGroupIds[sectionIndex]
      : (groups[sectionIndex]?.id ?? null);
  }

  function toggleAccount(toggled: DiscoveredAccount): void {
    setSelection(
      newAccounts.filter(account => selection.includes(account) !== (account === toggled)),
    );
  }

  const sections = SECTIONS.map((section, sectionIndex) => {
    const members = accounts.filter(account => getSectionIndex(account) === sectionIndex);
    return members.length === 0 ? null : (
      <Section key={section} title={t(`selection.${section}`)}>
        <ListCard>
          {members.map((account, index) => (
            <AccountOption
              key={index}
              account={account}
              isSelected={selection.includes(account)}
              onToggle={() => toggleAccount(account)}
            />
          ))}
        </ListCard>
        {members.some(account => account.storedAccountId === null) && (
          <GroupField
            kind="account"
            value={getGroupId(sectionIndex)}
            onChange={groupId => setChosenGroupIds({ ...chosenGroupIds, [sectionIndex]: groupId })}
          />
        )}
      </Section>
    );
  });

  const footer =
    newAccounts.length === 0 ? (
      <Button variant="outline" label={t('common:close')} onPress={request.cancel} />
    ) : (
      <Button
        label={t('selection.add', { count: selection.length })}
        isDisabled={selection.length === 0}
        onPress={() =>
          request.submit(
            selection.map(account => ({
              ...account,
              groupId: getGroupId(getSectionIndex(account)),
            })),
          )
        }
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
          <AppText colour="textSecondary" isCentred>
            {newAccounts.length === 0
              ? t('selection.allAdded')
              : t('selection.found', { count: accounts.length, bankName })}
          </AppText>
          {sections}
        </>
      )}
    </Screen>
  );
}
