import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { Section } from '../../components/common/Section';
import { ExpandableList } from '../../components/payments/ExpandableList';
import { ORDER_TILES } from '../../components/payments/orderAppearance';
import { PlannedPaymentRow } from '../../components/payments/PlannedPaymentRow';
import { showSuccessToast } from '../../hooks/useAction';
import { useBankAction } from '../../hooks/useBankRefresh';
import { useColours } from '../../hooks/useTheme';
import {
  useListPaymentAccountsQuery,
  useListPlannedPaymentsQuery,
  useRefreshPlannedPaymentsMutation,
} from '../../store/api/paymentsApi';
import type { ScreenProps } from '../../types/navigation';
import type { PaymentAccount } from '../../types/paymentAccount';
import type { PlannedKind, PlannedPayment } from '../../types/plannedPayment';
import { combineQueries } from '../../utils/combineQueries';

interface ListProps {
  kind: PlannedKind;
  accounts: PaymentAccount[];
  payments: PlannedPayment[];
}

function PlannedPaymentList({
  kind,
  accounts,
  payments,
}: ListProps): ReactElement | ReactElement[] {
  const { t } = useTranslation('payments');
  const sections = accounts
    .map(account => ({
      account,
      items: payments.filter(payment => payment.kind === kind && payment.accountId === account.id),
    }))
    .filter(({ items }) => items.length > 0);
  if (sections.length === 0) {
    return (
      <EmptyState
        picture={ORDER_TILES[kind].icon}
        title={t(`planned.${kind}.emptyTitle`)}
        message={t(`planned.${kind}.emptyMessage`)}
      />
    );
  }
  return sections.map(({ account, items }) => (
    <Section key={account.id} title={`${account.name} · ${account.bankName}`}>
      <ExpandableList
        items={items}
        renderItem={payment => (
          <PlannedPaymentRow
            key={payment.bankReference}
            payment={payment}
            offeredKinds={account.offeredKinds}
          />
        )}
      />
    </Section>
  ));
}

/** The standing orders or the scheduled transfers that the banks hold. */
export function PlannedPaymentsScreen({
  route,
  navigation,
}: ScreenProps<'PlannedPayments'>): ReactElement {
  const { kind } = route.params;
  const { t } = useTranslation('payments');
  const { primary } = useColours();
  const query = combineQueries({
    accounts: useListPaymentAccountsQuery(),
    payments: useListPlannedPaymentsQuery(),
  });
  const [refreshLists] = useRefreshPlannedPaymentsMutation();
  const refresh = useBankAction(async () => {
    await refreshLists().unwrap();
    showSuccessToast(t('planned.refreshed'));
  });
  return (
    <Screen
      title={t(`planned.${kind}.title`)}
      refreshControl={
        <RefreshControl
          refreshing={refresh.isRunning}
          onRefresh={refresh.run}
          tintColor={primary}
          colors={[primary]}
        />
      }
      footer={
        <>
          <Button
            icon="plus"
            label={t(`planned.${kind}.add`)}
            onPress={() => navigation.navigate('PaymentForm', { template: { kind } })}
          />
          <Button
            variant="text"
            icon="refresh-cw"
            label={t('planned.refresh')}
            isLoading={refresh.isRunning}
            onPress={refresh.run}
          />
        </>
      }
    >
      <QueryView query={query}>{data => <PlannedPaymentList kind={kind} {...data} />}</QueryView>
    </Screen>
  );
}
