import { useState, type ReactElement } from 'react';
import { getBalance } from '../../../domain/accounts';
import { useFormatters } from '../../../hooks/useFormatters';
import type { Account } from '../../../types/account';
import { ACCOUNT_TILES } from '../../accounts/accountAppearance';
import { AccountRow } from '../../accounts/AccountRow';
import { ListCard } from '../../common/Card';
import { OptionSheet } from '../../common/OptionSheet';
import type { ControlProps } from '../../forms/bindField';

interface Props extends ControlProps<string> {
  label: string;
  accounts: readonly Account[];
}

/** Shows the chosen account with its balance, and opens a sheet with the others. */
export function AccountCardField({ label, accounts, value, onChange }: Props): ReactElement {
  const { formatMoney } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);
  const selected = accounts.find(({ id }) => id === value) ?? accounts[0];
  return (
    <>
      <ListCard>
        <AccountRow
          account={selected}
          subtitle={[label, selected.bankName].filter(Boolean).join(' · ')}
          onPress={accounts.length > 1 ? () => setIsOpen(true) : undefined}
        />
      </ListCard>
      <OptionSheet
        title={label}
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        value={selected.id}
        onChange={onChange}
        options={accounts.map(account => ({
          ...ACCOUNT_TILES[account.type],
          value: account.id,
          title: account.name,
          subtitle: [account.bankName, formatMoney(getBalance(account))]
            .filter(Boolean)
            .join(' · '),
        }))}
      />
    </>
  );
}
