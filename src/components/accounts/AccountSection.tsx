import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getBalance, hasHoldings } from '../../domain/accounts';
import { sumConverted } from '../../domain/currencyConversion';
import type { GroupSection } from '../../domain/groups';
import { useFormatters } from '../../hooks/useFormatters';
import type { Account } from '../../types/account';
import type { CurrencyConversion } from '../../types/exchangeRate';
import { ListCard } from '../common/Card';
import { SectionHeader } from '../common/Section';
import { Touchable } from '../common/Touchable';
import { AccountRow } from './AccountRow';

interface Props {
  section: GroupSection<Account>;
  conversion: CurrencyConversion;
}

/** The header opens the transactions of the whole group, a row those of its account. */
export function AccountSection({ section: { group, members }, conversion }: Props): ReactElement {
  const { t } = useTranslation('accounts');
  const { navigate } = useNavigation();
  const { formatMoney } = useFormatters();
  const title = group?.name ?? t('otherAccounts');
  const accountIds = members.map(account => account.id);

  function openAccount(account: Account): void {
    if (hasHoldings(account)) {
      navigate('AccountDetail', { accountId: account.id });
    } else {
      navigate('Transactions', { filter: { accountIds: [account.id] } });
    }
  }

  return (
    <View>
      <Touchable
        hitSlop={{ top: 14 }}
        style={styles.header}
        onPress={() => navigate('Transactions', { title, filter: { accountIds } })}
      >
        <SectionHeader
          title={title}
          detail={formatMoney(sumConverted(members.map(getBalance), conversion))}
        />
      </Touchable>
      <ListCard>
        {members.map(account => (
          <AccountRow key={account.id} account={account} onPress={() => openAccount(account)} />
        ))}
      </ListCard>
    </View>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: 8 } });
