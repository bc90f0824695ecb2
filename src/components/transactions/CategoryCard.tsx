import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PALETTE } from '../../constants/colours';
import { getBookingTitle } from '../../domain/transactions/booking';
import { useAction } from '../../hooks/useAction';
import { useRuleDescription } from '../../hooks/useRuleDescription';
import type { TransactionDetail } from '../../services/transactions/loadTransactionDetail';
import { useCategoriseTransactionsMutation } from '../../store/api/transactionsApi';
import { CategoryPickerSheet } from '../categories/CategoryPickerSheet';
import { useCategoryAppearance } from '../categories/useCategoryAppearance';
import { AmountText } from '../common/AmountText';
import { ListCard } from '../common/Card';
import { ListRow } from '../common/ListRow';

/** The category or the split lines of a transaction, with the reason and the related actions. */
export function CategoryCard({ transaction, splitLines, rule }: TransactionDetail): ReactElement {
  const { id: transactionId, categoryId, currency, hasSplits, isManualCategory } = transaction;
  const { t } = useTranslation('transactions');
  const { navigate } = useNavigation();
  const getAppearance = useCategoryAppearance();
  const describeRule = useRuleDescription();
  const [categoriseTransactions] = useCategoriseTransactionsMutation();
  const [isPicking, setIsPicking] = useState(false);
  const categorise = useAction((newCategoryId: string | null) =>
    categoriseTransactions({ transactionIds: [transactionId], categoryId: newCategoryId }).unwrap(),
  );
  const name = getBookingTitle(transaction);

  function explainCategory(): string {
    if (categoryId === null) {
      return t('detail.reasons.none');
    }
    if (isManualCategory) {
      return t('detail.reasons.manual');
    }
    return rule
      ? t('detail.reasons.rule', { description: describeRule(rule) })
      : t('detail.reasons.deletedRule');
  }

  return (
    <>
      <ListCard>
        {splitLines.map(({ amountMinor, note, ...line }, index) => (
          <ListRow
            key={index}
            {...getAppearance(line.categoryId)}
            subtitle={note}
            trailing={<AmountText isSigned money={{ amountMinor, currency }} />}
          />
        ))}
        {!hasSplits && (
          <ListRow
            {...getAppearance(categoryId)}
            subtitle={explainCategory()}
            onPress={() => setIsPicking(true)}
          />
        )}
        {isManualCategory && categoryId !== null && name !== '' && (
          <ListRow
            icon="wand-sparkles"
            title={t('detail.always')}
            onPress={() =>
              navigate('RuleEditor', {
                categoryId,
                condition: { field: 'counterparty', operator: 'contains', value: name },
              })
            }
          />
        )}
        <ListRow
          icon="split"
          tint={PALETTE.amber}
          title={t(hasSplits ? 'detail.editSplit' : 'detail.split')}
          onPress={() => navigate('SplitEditor', { transactionId })}
        />
        {hasSplits && (
          <ListRow icon="tag" title={t('detail.removeSplit')} onPress={() => setIsPicking(true)} />
        )}
      </ListCard>
      <CategoryPickerSheet
        isVisible={isPicking}
        onClose={() => setIsPicking(false)}
        value={hasSplits ? undefined : categoryId}
        onChange={categorise.run}
      />
    </>
  );
}
