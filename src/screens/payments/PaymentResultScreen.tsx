import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Banner } from '../../components/common/Banner';
import { Card } from '../../components/common/Card';
import { QueryScreen } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { Icon } from '../../components/icons/Icon';
import { RefreshResults } from '../../components/logins/RefreshResults';
import { ItemList } from '../../components/payments/ItemList';
import { STATUS_APPEARANCES } from '../../components/payments/orderAppearance';
import { OrderFacts } from '../../components/payments/OrderFacts';
import { OrderHeadline } from '../../components/payments/OrderHeadline';
import { ResultActions } from '../../components/payments/ResultActions';
import { TONES } from '../../constants/colours';
import { RADIUS } from '../../constants/layout';
import { hasErrorCode } from '../../domain/errors';
import type { PaymentOrder } from '../../domain/payments/orders';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useColours } from '../../hooks/useTheme';
import type { OrderDetail } from '../../services/payments/loadOrderDetail';
import { useGetOrderDetailQuery } from '../../store/api/paymentsApi';
import type { ScreenProps } from '../../types/navigation';
import type { OrderStatus } from '../../types/paymentOrder';

function StatusSymbol({ status }: { status: OrderStatus }): ReactElement {
  const colours = useColours();
  const { icon, tone } = STATUS_APPEARANCES[status];
  const { foreground, background } = TONES[tone];
  return (
    <View style={[styles.circle, { backgroundColor: colours[background] }]}>
      <View style={[styles.circle, { backgroundColor: colours[foreground] }]}>
        <Icon name={icon} size={28} colour={background} />
      </View>
    </View>
  );
}

/** An unknown outcome never shows its error's own sentence, which may advise trying again. */
function OutcomeNotice({ order }: { order: PaymentOrder }): ReactElement | null {
  const { t } = useTranslation('payments');
  const getErrorMessage = useErrorMessage();
  const { status, error, resolvedBy } = order;
  if (status === 'unknown' || status === 'awaitingTan') {
    const isApprovalOpen = hasErrorCode(error, 'common.cancelled', 'fints.approvalTimeout');
    return (
      <Banner
        tone="warning"
        title={t('result.checkAccount')}
        message={t(isApprovalOpen ? 'result.approvalOpen' : 'result.unconfirmed')}
      />
    );
  }
  if (resolvedBy) {
    return <Banner tone="info" title={t(`result.resolvedBy.${resolvedBy}`)} />;
  }
  if (status === 'exported') {
    return (
      <Banner tone="info" title={t('result.exportedTitle')} message={t('result.exportedMessage')} />
    );
  }
  if (status === 'failed') {
    const cause = hasErrorCode(error, 'common.cancelled')
      ? t('result.cancelled')
      : getErrorMessage(error);
    return <Banner tone="info" title={t('result.notExecutedTitle')} message={cause} />;
  }
  return null;
}

function OrderResult({ detail }: { detail: OrderDetail }): ReactElement {
  const { order, account } = detail;
  const { t } = useTranslation(['payments', 'logins', 'advisor']);
  const isApproved = order.kind === 'advisorApproval' && order.status === 'sent';
  return (
    <Screen title={t('result.title')} footer={<ResultActions detail={detail} />}>
      <OrderHeadline detail={detail}>
        <StatusSymbol status={order.status} />
        <AppText role="heading" variant="title" isCentred>
          {t(isApproved ? 'advisor:approvedTitle' : `result.titles.${order.status}`)}
        </AppText>
      </OrderHeadline>
      <OutcomeNotice order={order} />
      {order.status === 'unknown' && <RefreshResults />}
      {order.bankMessage !== null && (
        <Card style={styles.message}>
          <AppText variant="label" colour="textSecondary">
            {t('logins:prompt.bankSays', { bankName: account.bankName })}
          </AppText>
          <AppText selectable>{order.bankMessage}</AppText>
        </Card>
      )}
      <OrderFacts detail={detail} />
      {order.payload.items.length > 1 && <ItemList isDraft={false} items={order.payload.items} />}
    </Screen>
  );
}

export function PaymentResultScreen({ route }: ScreenProps<'PaymentResult'>): ReactElement {
  const { t } = useTranslation('payments');
  return (
    <QueryScreen title={t('result.title')} query={useGetOrderDetailQuery(route.params.orderId)}>
      {detail => <OrderResult detail={detail} />}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({
  circle: { padding: 11, borderRadius: RADIUS.pill },
  message: { gap: 2 },
});
