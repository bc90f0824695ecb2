import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountRow } from '../../components/accounts/AccountRow';
import { AmountText } from '../../components/common/AmountText';
import { AppText } from '../../components/common/AppText';
import { ListCard } from '../../components/common/Card';
import { DetailList } from '../../components/common/DetailRow';
import { ListRow } from '../../components/common/ListRow';
import { QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { Section } from '../../components/common/Section';
import { OutlookCard } from '../../components/insights/OutlookCard';
import { useTransactionTile } from '../../components/transactions/useTransactionTile';
import { useFormatters } from '../../hooks/useFormatters';
import { useInsights } from '../../hooks/useInsights';
import { useOwnAccountTitle } from '../../hooks/useOwnAccountTitle';
import type { ExpectedItem, PaydayOutlook } from '../../types/forecast';

function ExpectedItemRow({ item }: { item: ExpectedItem }): ReactElement {
  const { contractId } = item;
  const { t } = useTranslation('insights');
  const { navigate } = useNavigation();
  const { formatDate } = useFormatters();
  return (
    <ListRow
      {...useTransactionTile(item)}
      isSingleLine
      title={useOwnAccountTitle(item, item.iban) ?? item.name}
      subtitle={`${t(`origins.${item.origin}`)} · ${formatDate(item.date, 'dayMonth')}`}
      trailing={<AmountText isSigned money={item} />}
      onPress={contractId ? () => navigate('ContractDetail', { contractId }) : undefined}
    />
  );
}

function Calculation({ outlook }: { outlook: PaydayOutlook }): ReactElement {
  const { accounts, items, balanceMinor, freeMinor, currency } = outlook;
  const { t } = useTranslation('insights');
  const { formatDate, formatMoney } = useFormatters();
  const dueTitle = t('outlook.dueBefore', { date: formatDate(outlook.payday, 'dayMonth') });
  return (
    <>
      <DetailList
        details={[
          {
            label: t('outlook.balance'),
            value: formatMoney({ amountMinor: balanceMinor, currency }),
            isMonospaced: true,
          },
          {
            label: dueTitle,
            value: formatMoney(
              { amountMinor: freeMinor - balanceMinor, currency },
              { isSigned: true },
            ),
            isMonospaced: true,
          },
          {
            label: t('outlook.title'),
            value: formatMoney({ amountMinor: freeMinor, currency }),
            isMonospaced: true,
          },
        ]}
      />
      <Section title={t('outlook.balance')}>
        <ListCard>
          {accounts.map(account => (
            <AccountRow key={account.id} account={account} />
          ))}
        </ListCard>
      </Section>
      {items.length > 0 && (
        <Section title={dueTitle}>
          <ListCard>
            {items.map((item, index) => (
              <ExpectedItemRow key={index} item={item} />
            ))}
          </ListCard>
        </Section>
      )}
      <AppText variant="caption" colour="textSecondary">
        {t('outlook.explanation')}
      </AppText>
    </>
  );
}

export function ForecastScreen(): ReactElement {
  const { t } = useTranslation('insights');
  return (
    <Screen title={t('outlook.screenTitle')}>
      <QueryView query={useInsights()}>
        {({ outlook }) => (
          <>
            <OutlookCard outlook={outlook} />
            {typeof outlook !== 'string' && <Calculation outlook={outlook} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
