import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PALETTE } from '../../constants/colours';
import { getRemittanceText } from '../../domain/payments/fields';
import { getNextExecutionDate } from '../../domain/payments/schedules';
import { useOrderTexts } from '../../hooks/payments/useOrderTexts';
import { useAction } from '../../hooks/useAction';
import { useToday } from '../../hooks/useClock';
import { useFormatters } from '../../hooks/useFormatters';
import { useSaveDraftMutation } from '../../store/api/paymentsApi';
import type { OrderContent, OrderKind } from '../../types/paymentOrder';
import type { PlannedPayment } from '../../types/plannedPayment';
import { MenuSheet, type MenuItem } from '../common/MenuSheet';
import { Monogram } from './Monogram';
import { PaymentRow } from './PaymentRow';

function buildDeletion(target: PlannedPayment): OrderContent {
  const { accountId } = target;
  const items = [target.transfer];
  return target.kind === 'standing'
    ? {
        kind: 'standingDeletion',
        accountId,
        executeOn: null,
        payload: { items, target, schedule: target.schedule },
      }
    : {
        kind: 'scheduledCancellation',
        accountId,
        executeOn: target.executionDate,
        payload: { items, target },
      };
}

interface Props {
  payment: PlannedPayment;
  offeredKinds: readonly OrderKind[];
}

export function PlannedPaymentRow({ payment, offeredKinds }: Props): ReactElement {
  const { accountId, transfer } = payment;
  const { t } = useTranslation('payments');
  const { navigate } = useNavigation();
  const { formatDate } = useFormatters();
  const { formatInterval } = useOrderTexts();
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const [saveDraft] = useSaveDraftMutation();
  const deletion = buildDeletion(payment);
  const reviewDeletion = useAction(async () =>
    navigate('PaymentReview', { orderId: await saveDraft({ content: deletion }).unwrap() }),
  );
  const nextDate = getNextExecutionDate(payment, useToday());
  const dateText = nextDate
    ? t(`planned.${payment.kind}.date`, { date: formatDate(nextDate) })
    : t('planned.ended');

  function getAvailability(isPermitted: boolean, kind: OrderKind): Partial<MenuItem> {
    return isPermitted && offeredKinds.includes(kind)
      ? {}
      : { isDisabled: true, subtitle: t('planned.notOffered') };
  }

  return (
    <>
      <PaymentRow
        leading={<Monogram name={transfer.counterparty.name} />}
        title={transfer.counterparty.name}
        money={transfer}
        subtitle={getRemittanceText(transfer)}
        dateText={
          payment.kind === 'standing'
            ? `${formatInterval(payment.schedule)} · ${dateText}`
            : dateText
        }
        onPress={() => setIsMenuVisible(true)}
      />
      <MenuSheet
        title={transfer.counterparty.name}
        isVisible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
        items={[
          payment.kind === 'standing' && {
            title: t('planned.change'),
            icon: 'pencil',
            ...getAvailability(payment.isChangeable, 'standingChange'),
            onPress() {
              const payload = { items: [transfer], schedule: payment.schedule, target: payment };
              navigate('PaymentForm', { template: { kind: 'standingChange', accountId, payload } });
            },
          },
          {
            title: t(`planned.${payment.kind}.delete`),
            icon: 'trash-2',
            tint: PALETTE.coral,
            ...getAvailability(payment.isDeletable, deletion.kind),
            onPress: reviewDeletion.run,
          },
        ]}
      />
    </>
  );
}
