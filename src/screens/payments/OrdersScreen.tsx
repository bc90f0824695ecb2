import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { IconButton } from '../../components/common/IconButton';
import { QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { Section } from '../../components/common/Section';
import { ExpandableList } from '../../components/payments/ExpandableList';
import { OrderRow } from '../../components/payments/OrderRow';
import { useListOrdersQuery } from '../../store/api/paymentsApi';
import type { ScreenProps } from '../../types/navigation';
import type { OrderSummary } from '../../types/paymentOrder';
import { groupBy } from '../../utils/collections';

const SECTION_NAMES = ['open', 'drafts', 'history'] as const;

function getSectionName({ status }: OrderSummary): (typeof SECTION_NAMES)[number] {
  if (status === 'unknown' || status === 'awaitingTan') {
    return 'open';
  }
  return status === 'draft' ? 'drafts' : 'history';
}

function OrderSections({ orders }: { orders: OrderSummary[] }): ReactElement[] {
  const { t } = useTranslation('payments');
  const ordersBySection = groupBy(orders, getSectionName);
  return SECTION_NAMES.filter(name => ordersBySection.has(name)).map(name => (
    <Section key={name} title={t(`orders.${name}`)}>
      <ExpandableList
        items={ordersBySection.get(name) ?? []}
        renderItem={order => <OrderRow key={order.id} order={order} />}
      />
    </Section>
  ));
}

export function OrdersScreen({ navigation }: ScreenProps<'Orders'>): ReactElement {
  const { t } = useTranslation('payments');
  const startTransfer = (): void =>
    navigation.navigate('PaymentForm', { template: { kind: 'transfer' } });
  return (
    <Screen
      title={t('orders.title')}
      actions={<IconButton icon="plus" label={t('orders.newTransfer')} onPress={startTransfer} />}
    >
      <QueryView query={useListOrdersQuery()}>
        {orders =>
          orders.length > 0 ? (
            <OrderSections orders={orders} />
          ) : (
            <EmptyState
              picture="send"
              title={t('orders.emptyTitle')}
              message={t('orders.emptyMessage')}
            >
              <Button label={t('orders.emptyAction')} onPress={startTransfer} />
            </EmptyState>
          )
        }
      </QueryView>
    </Screen>
  );
}
