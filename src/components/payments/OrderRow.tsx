import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getLocalDate } from '../../domain/dates';
import { useOrderTexts } from '../../hooks/payments/useOrderTexts';
import { useFormatters } from '../../hooks/useFormatters';
import type { OrderSummary } from '../../types/paymentOrder';
import { Badge } from '../common/Badge';
import { IconTile } from '../common/IconTile';
import { ORDER_TILES, STATUS_APPEARANCES } from './orderAppearance';
import { PaymentRow } from './PaymentRow';

/** Opens the review of a draft, or the result of any other order. */
export function OrderRow({ order }: { order: OrderSummary }): ReactElement {
  const { id: orderId, kind, status } = order;
  const { t } = useTranslation('payments');
  const { navigate } = useNavigation();
  const date = useFormatters().formatDate(getLocalDate(order.submittedAt ?? order.createdAt));
  return (
    <PaymentRow
      leading={<IconTile {...ORDER_TILES[kind]} />}
      title={useOrderTexts().getOrderTitle(order)}
      money={order}
      subtitle={t(`kinds.${kind}`)}
      dateText={date}
      badge={<Badge tone={STATUS_APPEARANCES[status].tone} label={t(`statuses.${status}`)} />}
      onPress={() => navigate(status === 'draft' ? 'PaymentReview' : 'PaymentResult', { orderId })}
    />
  );
}
