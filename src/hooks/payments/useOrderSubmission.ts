import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KontorError } from '../../domain/errors';
import { hasSingleCounterparty } from '../../domain/payments/orders';
import type { OrderDetail } from '../../services/payments/loadOrderDetail';
import { useCopyOrderMutation, useExportOrderMutation } from '../../store/api/paymentsApi';
import { submitPayment } from '../../store/thunks/paymentThunks';
import type { PayeeCheck, PayeeMismatch } from '../../types/paymentOrder';
import { useAction, type Action } from '../useAction';
import { useConfirmation } from '../useConfirmation';
import { useFormatters } from '../useFormatters';
import { useAppDispatch } from '../useStore';
import { useOrderTexts } from './useOrderTexts';

export interface PayeeQuestion {
  check: PayeeCheck;
  sendAnyway(): void;
  cancelOrder(): void;
  /** Cancels the order and creates a draft with the registered names. */
  correctNames(): void;
}

export interface OrderSubmission extends Action<[options?: { isExport: boolean }]> {
  /** Set while the bank dialog waits for the user's decision. */
  payeeQuestion: PayeeQuestion | null;
  /** Why the order is still a draft. */
  errorMessage: string | null;
  correctedOrderId: string | null;
}

export function useOrderSubmission({ order, flow, requiresExport }: OrderDetail): OrderSubmission {
  const { t } = useTranslation('payments');
  const { formatMoney } = useFormatters();
  const { getOrderTitle } = useOrderTexts();
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirmation();
  const [copyOrder] = useCopyOrderMutation();
  const [exportOrder] = useExportOrderMutation();
  const [payeeQuestion, setPayeeQuestion] = useState<PayeeQuestion | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [correctedOrderId, setCorrectedOrderId] = useState<string | null>(null);
  const correctionsRef = useRef<PayeeMismatch[] | null>(null);

  function confirmPayees(check: PayeeCheck): Promise<void> {
    return new Promise<void>((sendAnyway, reject) => {
      const cancelOrder = (): void =>
        reject(new KontorError('common.cancelled', 'payee check was declined'));
      const correctNames = (): void => {
        correctionsRef.current = check.mismatches;
        cancelOrder();
      };
      setPayeeQuestion({ check, sendAnyway, cancelOrder, correctNames });
    }).finally(() => setPayeeQuestion(null));
  }

  async function sendToBank(isRestoreWarningAccepted: boolean): Promise<void> {
    const partyLabel = t(flow === 'incoming' ? 'fields.from' : 'fields.to');
    const summaryRows = [
      {
        label: t('fields.amount'),
        value: formatMoney(order, { isHidden: false }),
        isMonospaced: true,
      },
      {
        label: hasSingleCounterparty(order) ? partyLabel : t('fields.content'),
        value: getOrderTitle(order),
      },
    ];
    await dispatch(
      submitPayment(order.id, { confirmPayees, summaryRows, isRestoreWarningAccepted }),
    );
    if (correctionsRef.current) {
      setCorrectedOrderId(
        await copyOrder({ orderId: order.id, mismatches: correctionsRef.current }).unwrap(),
      );
    }
  }

  const action = useAction(
    async ({ isExport } = { isExport: requiresExport }) => {
      setErrorMessage(null);
      const isRestoreWarningAccepted =
        order.isRestored &&
        (await requestConfirmation({
          title: t('warnings.restored.title'),
          message: t('warnings.restored.message'),
          confirmLabel: t('review.sendAnyway'),
          isDestructive: true,
        }));
      if (order.isRestored && !isRestoreWarningAccepted) {
        return;
      }
      await (isExport
        ? exportOrder({ orderId: order.id, isRestoreWarningAccepted }).unwrap()
        : sendToBank(isRestoreWarningAccepted));
    },
    message => setErrorMessage(message),
  );

  return {
    ...action,
    payeeQuestion: action.isRunning ? payeeQuestion : null,
    errorMessage,
    correctedOrderId,
  };
}
