import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import type { ColourName } from '../../constants/colours';
import { MAX_FONT_SCALE, TYPOGRAPHY, type TextVariant } from '../../constants/typography';
import { useColours } from '../../hooks/useTheme';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  colour?: ColourName;
  isCentred?: boolean;
}

export function AppText({
  variant = 'body',
  colour = 'text',
  isCentred,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const colours = useColours();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[TYPOGRAPHY[variant], { color: colours[colour] }, isCentred && styles.centred, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({ centred: { textAlign: 'center' } });
