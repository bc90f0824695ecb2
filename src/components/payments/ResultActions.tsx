import { useNavigation, StackActions } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PALETTE } from '../../constants/colours';
import { hasErrorCode } from '../../domain/errors';
import { findImmediateKind } from '../../domain/payments/orders';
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

/** The update is not automatic: a bank can answer it with an approval request of its own. */
function UpdateAccountButton({ loginId }: { loginId: string }): ReactElement {
  const { t } = useTranslation('payments');
  const navigation = useNavigation();
  const refresh = useBankRefresh(loginId);

  function refreshAndClose(): void {
    refresh.run();
    navigation.goBack();
  }

  return <Button variant="text" label={t('result.refresh')} onPress={refreshAndClose} />;
}

function isBalanceOutdated({ order, account }: OrderDetail): boolean {
  return (
    order.status === 'sent' &&
    Boolean(findImmediateKind(order)) &&
    (account.balanceUpdatedAt ?? 0) <= (order.submittedAt ?? 0)
  );
}

/** An order can be repeated only once its outcome is known, and then only as a new order. */
export function ResultActions({ detail }: { detail: OrderDetail }): ReactElement {
  const { order, account, flow } = detail;
  const { t } = useTranslation(['payments', 'common']);
  const navigation = useNavigation();
  const [copyOrder] = useCopyOrderMutation();
  const template = getOrderTemplate(order);
  const editCopy = (): void =>
    navigation.dispatch(StackActions.replace('PaymentForm', { template }));
  const reviewCopy = useAction(async () => {
    const orderId = await copyOrder({ orderId: order.id }).unwrap();
    navigation.dispatch(StackActions.replace('PaymentReview', { orderId }));
  });
  if (order.status === 'unknown') {
    return <UnknownOutcomeActions detail={detail} />;
  }
  if (order.status === 'failed' && hasErrorCode(order.error, 'common.cancelled')) {
    // The user may have cancelled because of a fraud warning, so a retry is not the main action.
    return (
      <>
        <Button label={t('common:done')} onPress={navigation.goBack} />
        <Button
          variant="text"
          label={t('common:retry')}
          onPress={template ? editCopy : reviewCopy.run}
        />
      </>
    );
  }
  if (order.status === 'failed' || order.status === 'rejected') {
    return (
      <>
        <Button label={t('common:retry')} onPress={reviewCopy.run} />
        <View style={styles.row}>
          {template && <Button variant="text" label={t('common:edit')} onPress={editCopy} />}
          <Button variant="text" label={t('common:done')} onPress={navigation.goBack} />
        </View>
      </>
    );
  }
  const isRepeatable = order.status !== 'awaitingTan' && flow === 'outgoing' && !order.sourceKey;
  return (
    <>
      <Button label={t('common:done')} onPress={navigation.goBack} />
      {account.loginId !== null && isBalanceOutdated(detail) && (
        <UpdateAccountButton loginId={account.loginId} />
      )}
      {isRepeatable && (
        <Button
          variant="text"
          label={t('result.useAsTemplate')}
          onPress={template ? editCopy : reviewCopy.run}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-evenly' },
});
