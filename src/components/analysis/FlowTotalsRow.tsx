import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCardContentWidth } from '../../hooks/useCardContentWidth';
import type { Analysis } from '../../types/analysis';
import { AmountText } from '../common/AmountText';
import { AppText } from '../common/AppText';

interface Props {
  /** Names the period and the filters, which a shared image would otherwise lack. */
  title: string;
  analysis: Analysis;
}

export function FlowTotalsRow({ title, analysis: { flowTotals, currency } }: Props): ReactElement {
  const { t } = useTranslation('analysis');
  const columnWidth = useCardContentWidth() / 3;
  const balanceMinor = flowTotals.income + flowTotals.expense;
  const columns = [
    { name: 'income', amountMinor: flowTotals.income },
    { name: 'expense', amountMinor: flowTotals.expense },
    { name: balanceMinor < 0 ? 'shortfall' : 'balance', amountMinor: balanceMinor },
  ] as const;
  return (
    <View role="summary" accessible style={styles.summary}>
      <AppText variant="label" isCentred>
        {title}
      </AppText>
      <View style={styles.row}>
        {columns.map(({ name, amountMinor }) => (
          <View key={name} style={styles.column}>
            <AppText variant="caption" colour="textSecondary">
              {t(`totals.${name}`)}
            </AppText>
            <AmountText
              isSigned={name === 'income'}
              money={{ amountMinor, currency }}
              maxWidth={columnWidth - 6}
            />
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 6 },
  row: { flexDirection: 'row' },
  column: { flex: 1, alignItems: 'center' },
});
