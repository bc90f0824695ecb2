import { CommonActions, usePreventRemove } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { Banner } from '../../components/common/Banner';
import { IconTile } from '../../components/common/IconTile';
import { MenuButton } from '../../components/common/MenuSheet';
import { QueryScreen } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { ItemList } from '../../components/payments/ItemList';
import { Monogram } from '../../components/payments/Monogram';
import { ORDER_TILES } from '../../components/payments/orderAppearance';
import { OrderFacts } from '../../components/payments/OrderFacts';
import { OrderHeadline } from '../../components/payments/OrderHeadline';
import { OrderWarnings } from '../../components/payments/OrderWarnings';
import { PayeeCheckResult } from '../../components/payments/PayeeCheckResult';
import { ReviewActions } from '../../components/payments/ReviewActions';
import { PALETTE } from '../../constants/colours';
import { getOrderTemplate } from '../../domain/payments/templates';
import { useOrderSubmission } from '../../hooks/payments/useOrderSubmission';
import { showSuccessToast } from '../../hooks/useAction';
import { useConfirmedAction } from '../../hooks/useConfirmation';
import type { OrderDetail } from '../../services/payments/loadOrderDetail';
import { useDeleteDraftMutation, useGetOrderDetailQuery } from '../../store/api/paymentsApi';
import type { ScreenProps } from '../../types/navigation';

interface Props extends ScreenProps<'PaymentReview'> {
  detail: OrderDetail;
  isReloading: boolean;
}

function closeReview({ navigation, route }: Props): void {
  navigation.pop(route.params.isAboveForm ? 2 : 1);
}

/** Also removes the order's form, so that going back cannot lead to a filled-in copy. */
function replaceReview(
  { navigation, route }: Props,
  name: 'PaymentReview' | 'PaymentResult',
  orderId: string,
): void {
  const remainingRoutes = navigation.getState().routes.slice(0, route.params.isAboveForm ? -2 : -1);
  navigation.dispatch(state =>
    CommonActions.reset({
      ...state,
      index: remainingRoutes.length,
      routes: [
        ...remainingRoutes,
        { key: `${name}-${orderId}-${route.key}`, name, params: { orderId } },
      ],
    }),
  );
}

function DraftMenu(props: Props & { onExport: () => void }): ReactElement {
  const {
    navigation,
    route,
    detail: { order, isExportable, requiresExport },
  } = props;
  const { t } = useTranslation(['payments', 'common']);
  const [deleteDraft] = useDeleteDraftMutation();
  const template = getOrderTemplate(order);
  const remove = useConfirmedAction(
    {
      title: t('review.deleteTitle'),
      message: t('review.deleteMessage'),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    },
    async () => {
      await deleteDraft(order.id).unwrap();
      closeReview(props);
    },
  );
  return (
    <MenuButton
      items={[
        template !== null && {
          title: t('common:edit'),
          icon: 'pencil',
          onPress: () =>
            route.params.isAboveForm
              ? navigation.goBack()
              : navigation.replace('PaymentForm', { template, draftId: order.id }),
        },
        isExportable &&
          !requiresExport && {
            title: t('review.shareFile'),
            icon: 'share',
            onPress: props.onExport,
          },
        { title: t('review.delete'), icon: 'trash-2', tint: PALETTE.coral, onPress: remove.run },
      ]}
    />
  );
}

function OrderReview(props: Props): ReactElement {
  const { detail, isReloading } = props;
  const { order } = detail;
  const { t } = useTranslation('payments');
  const scrollRef = useRef<ScrollView>(null);
  const submission = useOrderSubmission(detail);
  const { isRunning, payeeQuestion, errorMessage, correctedOrderId } = submission;
  const isFinished = !isRunning && (correctedOrderId !== null || order.status !== 'draft');
  const openNextScreen = useEffectEvent(() =>
    replaceReview(
      props,
      correctedOrderId ? 'PaymentReview' : 'PaymentResult',
      correctedOrderId ?? order.id,
    ),
  );

  usePreventRemove(isRunning, () => payeeQuestion?.cancelOrder());

  useEffect(() => {
    if (isFinished) {
      openNextScreen();
    }
  }, [isFinished]);

  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0 });
  }, [payeeQuestion, errorMessage]);

  function keepDraft(): void {
    showSuccessToast(t('review.draftKept'));
    closeReview(props);
  }

  return (
    <Screen
      title={t('review.title')}
      scrollRef={scrollRef}
      actions={
        !isRunning && <DraftMenu {...props} onExport={() => submission.run({ isExport: true })} />
      }
      footer={
        <ReviewActions
          detail={detail}
          submission={submission}
          isReloading={isReloading}
          onKeepDraft={keepDraft}
        />
      }
    >
      <OrderHeadline detail={detail}>
        {order.itemCount === 1 && detail.flow !== 'none' ? (
          <Monogram isLarge name={order.counterpartyName} />
        ) : (
          <IconTile {...ORDER_TILES[order.kind]} size={56} />
        )}
      </OrderHeadline>
      {errorMessage !== null && !isReloading && (
        <Banner tone="error" title={t('review.errorTitle')} message={errorMessage} />
      )}
      {payeeQuestion ? (
        <PayeeCheckResult order={order} check={payeeQuestion.check} />
      ) : (
        <OrderWarnings detail={detail} />
      )}
      <OrderFacts detail={detail} />
      {order.payload.items.length > 1 && <ItemList isDraft items={order.payload.items} />}
    </Screen>
  );
}

export function PaymentReviewScreen(props: ScreenProps<'PaymentReview'>): ReactElement {
  const { t } = useTranslation('payments');
  const query = useGetOrderDetailQuery(props.route.params.orderId);
  return (
    <QueryScreen title={t('review.title')} query={query}>
      {detail => <OrderReview {...props} detail={detail} isReloading={query.isFetching} />}
    </QueryScreen>
  );
}
