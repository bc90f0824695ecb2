import { useNavigation, StackActions } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PALETTE } from '../../constants/colours';
import { getOrderTemplate } from '../../domain/payments/templates';
import { useAction } from '../../hooks/useAction';
import { useBankRefresh } from '../../hooks/useBankRefresh';
import type { OrderDetail } from '../../services/payments/loadOrderDetail';
import { useCopyOrderMutation, useRecordOutcomeMutation } from '../../store/api/paymentsApi';
import { Button } from '../common/Button';
import { MenuSheet } from '../common/MenuSheet';

function UnknownOutcomeActions({
  detail: { order, account },
}: {
  detail: OrderDetail;
}): ReactElement {
  const { t } = useTranslation('payments');
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const [recordOutcome] = useRecordOutcomeMutation();
  const refresh = useBankRefresh(account.loginId ?? undefined);
  const record = useAction((wasExecuted: boolean) =>
    recordOutcome({ orderId: order.id, wasExecuted }).unwrap(),
  );
  return (
    <>
      <Button
        icon="refresh-cw"
        label={t('result.refresh')}
        isLoading={refresh.isRunning}
        onPress={refresh.run}
      />
      <Button
        variant="text"
        label={t('result.record')}
        isDisabled={refresh.isRunning}
        onPress={() => setIsMenuVisible(true)}
      />
      <MenuSheet
        title={t('result.recordTitle')}
        isVisible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
        items={[
          {
            title: t('result.executed'),
            subtitle: t('result.executedHint'),
            icon: 'check',
            tint: PALETTE.green,
            onPress: () => record.run(true),
          },
          {
            title: t('result.notExecuted'),
            subtitle: t('result.notExecutedHint'),
            icon: 'x',
            tint: PALETTE.coral,
            onPress: () => record.run(false),
          },
        ]}
      />
    </>
  );
}

/** An order can be repeated only once its outcome is known, and then only as a new order. */
export function ResultActions({ detail }: { detail: OrderDetail }): ReactElement {
  const { order, flow } = detail;
  const { t } = useTranslation(['payments', 'common']);
  const navigation = useNavigation();
  const [copyOrder] = useCopyOrderMutation();
  const sendAgain = useAction(async () => {
    const template = getOrderTemplate(order);
    navigation.dispatch(
      template
        ? StackActions.replace('PaymentForm', { template })
        : StackActions.replace('PaymentReview', {
            orderId: await copyOrder({ orderId: order.id }).unwrap(),
          }),
    );
  });
  if (order.status === 'unknown') {
    return <UnknownOutcomeActions detail={detail} />;
  }
  const hasFailed = order.status === 'failed' || order.status === 'rejected';
  const isRepeatable =
    hasFailed || (order.status !== 'awaitingTan' && flow === 'outgoing' && !order.sourceKey);
  return (
    <>
      <Button label={t('common:done')} onPress={navigation.goBack} />
      {isRepeatable && (
        <Button variant="text" label={t('result.sendAgain')} onPress={sendAgain.run} />
      )}
    </>
  );
}
