import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useListOrdersQuery } from '../../store/api/paymentsApi';
import { Banner } from '../common/Banner';

/** After a restart there is no result screen to say that a payment may have gone out. */
export function UnknownOrdersBanner(): ReactElement | null {
  const { t } = useTranslation('payments');
  const { navigate } = useNavigation();
  const { data: orders = [] } = useListOrdersQuery();
  const count = orders.filter(order => order.status === 'unknown').length;
  return count > 0 ? (
    <Banner
      tone="warning"
      title={t('orders.unknownCount', { count })}
      onPress={() => navigate('Orders')}
    />
  ) : null;
}
