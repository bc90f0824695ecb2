import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getBalance, hasKnownBalance } from '../../../domain/accounts';
import { useFormatters } from '../../../hooks/useFormatters';
import type { Account } from '../../../types/account';
import { ACCOUNT_TILES } from '../../accounts/accountAppearance';
import { AmountText } from '../../common/AmountText';
import { ListCard } from '../../common/Card';
import { ListRow } from '../../common/ListRow';
import { OptionSheet } from '../../common/OptionSheet';
import type { ControlProps } from '../../forms/bindField';
import { Icon } from '../../icons/Icon';

interface Props extends ControlProps<string> {
  label: string;
  accounts: readonly Account[];
}

/** Shows the chosen account with its balance, and opens a sheet with the others. */
export function AccountCardField({ label, accounts, value, onChange }: Props): ReactElement {
  const { formatMoney } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);
  const selected = accounts.find(({ id }) => id === value) ?? accounts[0];
  const hasChoice = accounts.length > 1;
  return (
    <>
      <ListCard>
        <ListRow
          {...ACCOUNT_TILES[selected.type]}
          isSingleLine
          title={selected.name}
          subtitle={[label, selected.bankName].filter(Boolean).join(' · ')}
          trailing={
            <View style={styles.trailing}>
              {hasKnownBalance(selected) && <AmountText money={getBalance(selected)} />}
              {hasChoice && <Icon name="chevron-down" size={16} colour="textSecondary" />}
            </View>
          }
          onPress={hasChoice ? () => setIsOpen(true) : undefined}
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

const styles = StyleSheet.create({
  trailing: { flexDirection: 'row', alignItems: 'center', gap: 4 },
});
