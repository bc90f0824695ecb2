import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { QueryScreen } from '../../components/common/QueryView';
import { FormScreen } from '../../components/forms/FormScreen';
import { SplitLineCard } from '../../components/transactions/SplitLineCard';
import { SplitSummaryCard } from '../../components/transactions/SplitSummaryCard';
import { useFormatters } from '../../hooks/useFormatters';
import { useSplitForm } from '../../hooks/useSplitForm';
import type { TransactionDetail } from '../../services/transactions/loadTransactionDetail';
import {
  useGetTransactionDetailQuery,
  useSplitTransactionMutation,
} from '../../store/api/transactionsApi';
import type { ScreenProps } from '../../types/navigation';

function SplitEditor(detail: TransactionDetail): ReactElement {
  const { id: transactionId, currency } = detail.transaction;
  const { t } = useTranslation('transactions');
  const { formatMoney } = useFormatters();
  const [splitTransaction] = useSplitTransactionMutation();
  const { form, lineKeys, typedLines, errorMessages, remainderMinor, addLine, removeLine } =
    useSplitForm(detail);
  const isComplete = remainderMinor === 0 && typedLines.some(line => line.amountMinor !== 0);
  return (
    <FormScreen
      title={t('split.title')}
      form={form}
      onSave={lines => splitTransaction({ transactionId, lines }).unwrap()}
      disabledReason={isComplete ? undefined : t('split.incomplete')}
    >
      <SplitSummaryCard
        transaction={detail.transaction}
        typedLines={typedLines}
        remainderMinor={remainderMinor}
      />
      {lineKeys.map((key, index) => (
        <SplitLineCard
          key={key}
          form={form}
          index={index}
          currency={currency}
          errorMessage={errorMessages[index]}
          onRemove={() => removeLine(index)}
        />
      ))}
      <Button
        variant="dashed"
        icon="plus"
        label={
          remainderMinor > 0
            ? t('split.addRemainder', {
                amount: formatMoney({ amountMinor: remainderMinor, currency }),
              })
            : t('split.add')
        }
        onPress={addLine}
      />
    </FormScreen>
  );
}

export function SplitEditorScreen({ route }: ScreenProps<'SplitEditor'>): ReactElement {
  const { t } = useTranslation('transactions');
  return (
    <QueryScreen
      kind="form"
      title={t('split.title')}
      query={useGetTransactionDetailQuery(route.params.transactionId)}
    >
      {detail => <SplitEditor {...detail} />}
    </QueryScreen>
  );
}
