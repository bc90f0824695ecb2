import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCardContentWidth } from '../../hooks/useCardContentWidth';
import type { Analysis } from '../../types/analysis';
import { AmountText } from '../common/AmountText';
import { AppText } from '../common/AppText';

export function FlowTotalsRow({
  analysis: { flowTotals, currency },
}: {
  analysis: Analysis;
}): ReactElement {
  const { t } = useTranslation('analysis');
  const columnWidth = useCardContentWidth() / 3;
  const columns = [
    { name: 'income', amountMinor: flowTotals.income },
    { name: 'expense', amountMinor: flowTotals.expense },
    { name: 'balance', amountMinor: flowTotals.income + flowTotals.expense },
  ] as const;
  return (
    <View role="summary" accessible style={styles.row}>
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
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  column: { flex: 1, alignItems: 'center' },
});
