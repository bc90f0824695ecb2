import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PALETTE } from '../../constants/colours';
import { selectFlow } from '../../domain/analysis/flowTotals';
import { useFormatters } from '../../hooks/useFormatters';
import type { Analysis } from '../../types/analysis';
import type { TransactionFilter } from '../../types/transaction';
import { useCategoryAppearance } from '../categories/useCategoryAppearance';
import { AmountText } from '../common/AmountText';
import { AppText } from '../common/AppText';
import { ListCard } from '../common/Card';
import { ListRow } from '../common/ListRow';

interface Props {
  analysis: Analysis;
  /** Opens the transactions of the analysed scope that also match `filter`. */
  onOpen: (filter: TransactionFilter) => void;
}

export function CategoryRanking({
  analysis,
  flow,
  onOpen,
}: Props & { flow: 'income' | 'expense' }): ReactElement | null {
  const { t } = useTranslation('transactions');
  const getAppearance = useCategoryAppearance();
  const { formatPercent } = useFormatters();
  const { categoryTotals, flowTotals, currency } = analysis;
  const totals = selectFlow(categoryTotals, flow);
  if (totals.length === 0) {
    return null;
  }
  return (
    <ListCard>
      {totals.map(({ categoryId, amountMinor, transactionCount }) => (
        <ListRow
          key={categoryId ?? ''}
          {...getAppearance(categoryId)}
          isSingleLine
          subtitle={t('count', { count: transactionCount })}
          onPress={() => onOpen({ flow, categoryIds: [categoryId] })}
          trailing={
            <>
              <AmountText money={{ amountMinor: Math.abs(amountMinor), currency }} />
              <AppText variant="caption" colour="textSecondary">
                {formatPercent(amountMinor && amountMinor / flowTotals[flow])}
              </AppText>
            </>
          }
        />
      ))}
    </ListCard>
  );
}

/** Transfers between own accounts, which complete income and expenses to the period's sum. */
export function TransferLine({
  analysis: { categoryTotals, flowTotals, currency },
  onOpen,
}: Props): ReactElement | null {
  const { t } = useTranslation('transactions');
  if (selectFlow(categoryTotals, 'transfer').length === 0) {
    return null;
  }
  return (
    <ListCard>
      <ListRow
        icon="arrow-left-right"
        tint={PALETTE.grey}
        title={t('flows.transfer')}
        subtitle={t('detail.transferHint')}
        trailing={
          <AmountText
            isSigned
            colour="text"
            money={{ amountMinor: flowTotals.transfer, currency }}
          />
        }
        onPress={() => onOpen({ flow: 'transfer' })}
      />
    </ListCard>
  );
}
