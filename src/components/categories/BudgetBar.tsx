import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BUDGET_GRADIENTS } from '../../constants/colours';
import { RADIUS } from '../../constants/layout';
import {
  getBudgetStatus,
  getElapsedFraction,
  getUsedPercent,
  type BudgetUse,
} from '../../domain/budgets';
import { useToday } from '../../hooks/useClock';
import { usePlatformComponents } from '../../hooks/usePlatform';
import { createStyleHook } from '../../hooks/useTheme';

/** The tick marks today within the budget's period. */
export function BudgetBar({
  use: { spentMinor, budgetMinor, period },
}: {
  use: BudgetUse;
}): ReactElement {
  const styles = useStyles();
  const { Gradient } = usePlatformComponents();
  const elapsedFraction = getElapsedFraction(period, useToday());
  const percent = Math.min(getUsedPercent(spentMinor, budgetMinor), 100);
  return (
    <View style={styles.track}>
      <Gradient
        colors={BUDGET_GRADIENTS[getBudgetStatus(spentMinor, budgetMinor)]}
        style={[styles.fill, { width: `${percent}%` }]}
      />
      {elapsedFraction !== null && (
        <View style={[styles.tick, { left: `${elapsedFraction * 100}%` }]} />
      )}
    </View>
  );
}

const useStyles = createStyleHook(colours =>
  StyleSheet.create({
    track: { marginBottom: 16, borderRadius: RADIUS.pill, backgroundColor: colours.divider },
    fill: { height: 8, borderRadius: 4 },
    tick: {
      position: 'absolute',
      top: -3,
      width: 2,
      height: 14,
      marginLeft: -2,
      borderRadius: 1,
      opacity: 0.7,
      backgroundColor: colours.textSecondary,
    },
  }),
);
