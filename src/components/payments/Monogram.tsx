import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../constants/layout';
import { createStyleHook } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';

function getInitials(name: string): string {
  const words = name.split(' ').filter(word => word.toUpperCase() !== word.toLowerCase());
  return words
    .slice(0, 2)
    .map(([letter]) => letter.toUpperCase())
    .join('');
}

export function Monogram({ name, isLarge }: { name: string; isLarge?: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.circle, isLarge && styles.large]}>
      <AppText variant={isLarge ? 'heading' : 'label'} colour="primary" allowFontScaling={false}>
        {getInitials(name)}
      </AppText>
    </View>
  );
}

const useStyles = createStyleHook(colours =>
  StyleSheet.create({
    circle: {
      width: 40,
      height: 40,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.pill,
      backgroundColor: colours.primaryContainer,
    },
    large: { width: 56, height: 56 },
  }),
);
