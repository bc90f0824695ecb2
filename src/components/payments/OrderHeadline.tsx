import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { hasSingleCounterparty } from '../../domain/payments/orders';
import { useOrderTexts } from '../../hooks/payments/useOrderTexts';
import type { OrderDetail } from '../../services/payments/loadOrderDetail';
import { AmountText } from '../common/AmountText';
import { AppText } from '../common/AppText';
import { Headline } from '../common/Headline';

/** The amount and the counterparty of an order, below `children`. */
export function OrderHeadline({
  detail: { order, flow },
  children,
}: PropsWithChildren<{ detail: OrderDetail }>): ReactElement {
  const { t } = useTranslation('payments');
  const title = useOrderTexts().getOrderTitle(order);
  return (
    <Headline>
      {children}
      <AmountText
        variant="amountLarge"
        money={order}
        isHidden={order.status === 'draft' ? false : undefined}
      />
      <AppText variant="caption" colour="textSecondary" isCentred>
        {hasSingleCounterparty(order)
          ? t(flow === 'incoming' ? 'review.from' : 'review.to', { name: title })
          : title}
      </AppText>
    </Headline>
  );
}
