import type { ReactElement, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../constants/layout';
import { FONTS, MAX_FONT_SCALE, TYPOGRAPHY } from '../../constants/typography';
import { useColours } from '../../hooks/useTheme';

export interface AppTextInputProps extends TextInputProps {
  /** For amounts, IBANs and TANs. */
  isMonospaced?: boolean;
  ref?: Ref<TextInput>;
}

/** The bare input in the app's type and colours. It fills the width of a row. */
export function AppTextInput({
  isMonospaced,
  style,
  ...inputProps
}: AppTextInputProps): ReactElement {
  const colours = useColours();
  return (
    <TextInput
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colours.textSecondary}
      cursorColor={colours.primary}
      style={[styles.input, isMonospaced && styles.monospaced, { color: colours.text }, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: 12,
    paddingLeft: 0,
    paddingRight: 10,
    fontFamily: FONTS.regular,
    fontSize: TYPOGRAPHY.body.fontSize,
  },
  monospaced: { fontFamily: FONTS.mono, letterSpacing: TYPOGRAPHY.amount.letterSpacing },
});
