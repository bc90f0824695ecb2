import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../constants/layout';
import { createStyleHook } from '../../hooks/useTheme';
import { useSummariseTransactionsQuery } from '../../store/api/transactionsApi';
import type { TransactionFilter } from '../../types/transaction';
import { AmountText } from '../common/AmountText';
import { AppText } from '../common/AppText';

interface Props {
  filter: TransactionFilter;
  /** The sum scans every row, so it waits for the page and is skipped for superseded keystrokes. */
  isPageLoaded: boolean;
}

export function ResultSummary({ filter, isPageLoaded }: Props): ReactElement | null {
  const { t } = useTranslation('transactions');
  const styles = useStyles();
  const { data: summary } = useSummariseTransactionsQuery(filter, { skip: !isPageLoaded });
  if (!summary || summary.transactionCount === 0) {
    return null;
  }
  return (
    <View accessible role="summary" aria-live="polite" style={styles.summary}>
      <AppText variant="label" colour="primary">
        {t('count', { count: summary.transactionCount })}
      </AppText>
      <AmountText isSigned colour="primary" money={summary.total} />
      {summary.unconvertedCount > 0 && (
        <AppText variant="caption" colour="primary" style={styles.note}>
          {t('unconverted', { count: summary.unconvertedCount })}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStyleHook(colours =>
  StyleSheet.create({
    summary: {
      paddingHorizontal: 14,
      paddingVertical: 8,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      borderRadius: RADIUS.field,
      backgroundColor: colours.primaryContainer,
    },
    note: { width: '100%' },
  }),
);
