import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../constants/layout';
import { createStyleHook } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

export interface SegmentProps<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SegmentProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            hitSlop={3}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <AppText
              variant="label"
              colour={isSelected ? 'text' : 'textSecondary'}
              isCentred
              style={styles.label}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook(colours =>
  StyleSheet.create({
    track: {
      padding: 3,
      flexDirection: 'row',
      borderRadius: RADIUS.pill,
      backgroundColor: colours.divider,
    },
    segment: {
      flex: 1,
      minHeight: 38,
      paddingHorizontal: 4,
      justifyContent: 'center',
      borderRadius: RADIUS.pill,
    },
    selected: { backgroundColor: colours.surface },
    label: { fontSize: 14 },
  }),
);
