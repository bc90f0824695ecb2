import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { sumAmounts } from '../../domain/money';
import type { DocumentOrder } from '../../types/paymentDocument';
import { groupBy } from '../../utils/collections';
import { AmountText } from '../common/AmountText';
import { AppText } from '../common/AppText';
import { HeroCard } from '../common/Card';

interface Props {
  fileName: string;
  orders: DocumentOrder[];
}

export function SepaTotalCard({ fileName, orders }: Props): ReactElement {
  const { t } = useTranslation('files');
  return (
    <HeroCard>
      <AppText variant="label" colour="heroTextSecondary">
        {t('sepa.orderCount', { count: orders.length })}
      </AppText>
      {[...groupBy(orders, order => order.currency)].map(([currency, currencyOrders]) => (
        <AmountText
          key={currency}
          variant="amountLarge"
          colour="heroText"
          isHidden={false}
          money={{ amountMinor: sumAmounts(currencyOrders), currency }}
        />
      ))}
      <AppText variant="caption" colour="heroTextSecondary" numberOfLines={1}>
        {fileName}
      </AppText>
    </HeroCard>
  );
}
