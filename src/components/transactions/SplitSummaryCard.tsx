import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sumAmounts } from '../../domain/money';
import { getBookingTitle } from '../../domain/transactions/booking';
import { useFormatters } from '../../hooks/useFormatters';
import { useColours } from '../../hooks/useTheme';
import type { SplitLine, Transaction } from '../../types/transaction';
import { useCategoryAppearance } from '../categories/useCategoryAppearance';
import { AmountText } from '../common/AmountText';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { useTransactionTile } from './useTransactionTile';

interface Props {
  transaction: Transaction;
  typedLines: readonly SplitLine[];
  remainderMinor: number;
}

export function SplitSummaryCard({ transaction, typedLines, remainderMinor }: Props): ReactElement {
  const { t } = useTranslation('transactions');
  const colours = useColours();
  const getAppearance = useCategoryAppearance();
  const { formatDay, formatMoney } = useFormatters();
  const formatAmount = (amountMinor: number): string =>
    formatMoney({ amountMinor, currency: transaction.currency });
  const segments = [
    ...typedLines.map(line => ({
      flex: line.amountMinor,
      backgroundColor: getAppearance(line.categoryId).tint,
    })),
    { flex: remainderMinor, backgroundColor: colours.divider },
  ].filter(segment => segment.flex > 0);
  return (
    <Card style={styles.card}>
      <ListRow
        {...useTransactionTile(transaction)}
        isSingleLine
        title={getBookingTitle(transaction) || t('untitled')}
        subtitle={formatDay(transaction.bookingDate)}
        trailing={<AmountText isSigned money={transaction} />}
      />
      <View style={styles.bar}>
        {segments.map((segment, index) => (
          <View key={index} style={[styles.segment, segment]} />
        ))}
      </View>
      <View aria-live="polite" style={styles.status}>
        <AppText variant="caption" colour="textSecondary">
          {t('split.assigned', { amount: formatAmount(sumAmounts(typedLines)) })}
        </AppText>
        {remainderMinor > 0 && (
          <Badge tone="warning" label={t('split.left', { amount: formatAmount(remainderMinor) })} />
        )}
        {remainderMinor < 0 && (
          <Badge
            tone="error"
            label={t('split.tooMuch', { amount: formatAmount(-remainderMinor) })}
          />
        )}
        {remainderMinor === 0 && <Badge tone="success" icon="check" label={t('split.complete')} />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 6, gap: 6 },
  bar: { flexDirection: 'row', gap: 3 },
  segment: { height: 10, borderRadius: 5 },
  status: {
    marginTop: 4,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
