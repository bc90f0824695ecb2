import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../constants/layout';
import { createStyleHook } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../icons/Icon';

interface Step {
  title: string;
  text: string;
  isDone?: boolean;
  action?: ReactNode;
}

export function StepList({ steps }: { steps: Step[] }): ReactElement {
  const styles = useStyles();
  return (
    <Card style={styles.list}>
      {steps.map(({ title, text, isDone, action }, index) => (
        <View key={title} style={styles.step}>
          <View style={styles.row}>
            <View style={[styles.marker, isDone && styles.doneMarker]}>
              {isDone ? (
                <Icon name="check" size={16} colour="onPrimary" />
              ) : (
                <AppText variant="label" colour="primary">
                  {index + 1}
                </AppText>
              )}
            </View>
            <View style={styles.texts}>
              <AppText variant="bodyStrong">{title}</AppText>
              <AppText variant="caption" colour="textSecondary">
                {text}
              </AppText>
            </View>
          </View>
          {action}
        </View>
      ))}
    </Card>
  );
}

const useStyles = createStyleHook(colours =>
  StyleSheet.create({
    list: { gap: 18 },
    step: { gap: 12 },
    row: { flexDirection: 'row', alignItems: 'flex-start', gap: 12 },
    marker: {
      minWidth: 28,
      minHeight: 28,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.pill,
      backgroundColor: colours.primaryContainer,
    },
    doneMarker: { backgroundColor: colours.primary },
    texts: { flex: 1, paddingTop: 3, gap: 2 },
  }),
);
