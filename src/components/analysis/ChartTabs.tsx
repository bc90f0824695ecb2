import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { createStyleHook } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import type { SegmentProps } from '../common/SegmentedControl';
import { Touchable } from '../common/Touchable';

/** The underlined tabs along the top edge of a card. */
export function ChartTabs<Value extends string>({
  options,
  value,
  onChange,
}: SegmentProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.row}>
      {options.map(option => (
        <Touchable
          key={option.value}
          role="tab"
          aria-selected={option.value === value}
          onPress={() => onChange(option.value)}
          style={[styles.tab, option.value === value && styles.selected]}
        >
          <AppText
            variant="label"
            colour={option.value === value ? 'primary' : 'textSecondary'}
            maxFontSizeMultiplier={1.1}
          >
            {option.label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyleHook(colours =>
  StyleSheet.create({
    row: {
      marginHorizontal: -16,
      marginTop: -16,
      flexDirection: 'row',
      borderBottomWidth: 1,
      borderColor: colours.divider,
    },
    tab: {
      flexGrow: 1,
      height: 48,
      alignItems: 'center',
      justifyContent: 'center',
      borderBottomWidth: 2,
      borderColor: 'transparent',
    },
    selected: { borderColor: colours.primary },
  }),
);
