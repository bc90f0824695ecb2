import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getRepaymentTemplate } from '../../domain/payments/templates';
import type { Transaction } from '../../types/transaction';
import { Button } from '../common/Button';

/** "Pay back" for a credit and "Pay again" for a debit, if a transfer can do that. */
export function RepaymentButton({
  transaction,
}: {
  transaction: Transaction;
}): ReactElement | null {
  const { t } = useTranslation('payments');
  const { navigate } = useNavigation();
  const { amountMinor, purpose } = transaction;
  const isCredit = amountMinor > 0;
  const template = getRepaymentTemplate(
    transaction,
    isCredit ? t('repay.purpose', { purpose }).trim() : purpose,
  );
  return (
    template && (
      <Button
        variant="outline"
        icon={isCredit ? 'undo-2' : 'send'}
        label={t(isCredit ? 'repay.payBack' : 'repay.payAgain')}
        onPress={() => navigate('PaymentForm', { template })}
      />
    )
  );
}
