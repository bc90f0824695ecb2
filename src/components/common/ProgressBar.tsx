import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../constants/layout';
import { createStyleHook } from '../../hooks/useTheme';
import { AppText } from './AppText';

interface Props {
  /** Says what is in progress. */
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

export function ProgressBar({ label, fraction }: Props): ReactElement {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.container}
    >
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
      <AppText variant="caption" colour="textSecondary" isCentred>
        {label}
      </AppText>
    </View>
  );
}

const useStyles = createStyleHook(colours =>
  StyleSheet.create({
    container: { alignSelf: 'stretch', gap: 8 },
    track: { borderRadius: RADIUS.pill, overflow: 'hidden', backgroundColor: colours.divider },
    fill: { height: 8, borderRadius: RADIUS.pill, backgroundColor: colours.primary },
  }),
);
