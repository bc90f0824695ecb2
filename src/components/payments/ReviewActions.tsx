import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { OrderSubmission, PayeeQuestion } from '../../hooks/payments/useOrderSubmission';
import { useIsOnline } from '../../hooks/useStore';
import type { OrderDetail } from '../../services/payments/loadOrderDetail';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';

/** The safe choice takes the position of Send, so a repeated tap cannot hit "Send anyway". */
function PayeeDecision({ question }: { question: PayeeQuestion }): ReactElement {
  const { t } = useTranslation('payments');
  const nameCount = question.check.mismatches.filter(mismatch => mismatch.registeredName).length;
  return (
    <>
      {nameCount > 0 ? (
        <Button
          label={t('review.useRegisteredName', { count: nameCount })}
          onPress={question.correctNames}
        />
      ) : (
        <Button label={t('review.doNotSend')} onPress={question.cancelOrder} />
      )}
      <Button variant="text" label={t('review.sendAnyway')} onPress={question.sendAnyway} />
    </>
  );
}

interface Props {
  detail: OrderDetail;
  submission: OrderSubmission;
  /** Set while the order is reloaded, for example just after it was sent. */
  isReloading: boolean;
  onKeepDraft: () => void;
}

export function ReviewActions({
  detail,
  submission,
  isReloading,
  onKeepDraft,
}: Props): ReactElement {
  const { t } = useTranslation('payments');
  const { order, requiresExport } = detail;
  const isOffline = !useIsOnline() && !requiresExport;
  if (submission.payeeQuestion) {
    return <PayeeDecision question={submission.payeeQuestion} />;
  }
  const isDeletion = order.kind === 'standingDeletion' || order.kind === 'scheduledCancellation';
  const sendKey = order.kind === 'advisorApproval' ? 'review.approve' : 'review.send';
  const sendLabel = t(isDeletion ? 'review.sendDeletion' : sendKey);
  return (
    <>
      {isOffline && (
        <AppText variant="caption" colour="textSecondary" isCentred>
          {t('review.offline')}
        </AppText>
      )}
      <Button
        variant={isDeletion ? 'destructive' : 'primary'}
        label={requiresExport ? t('review.shareFile') : sendLabel}
        isDisabled={isOffline}
        isLoading={submission.isRunning || isReloading}
        onPress={submission.run}
      />
      <Button
        variant="text"
        label={t('review.keepDraft')}
        isDisabled={submission.isRunning}
        onPress={onKeepDraft}
      />
    </>
  );
}
