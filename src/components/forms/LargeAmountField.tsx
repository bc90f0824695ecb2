import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SCREEN_MARGIN } from '../../constants/layout';
import { getCurrencySymbol } from '../../domain/formatting';
import { useFormatters } from '../../hooks/useFormatters';
import type { CurrencyCode } from '../../types/primitives';
import { AppText } from '../common/AppText';
import { AppTextInput } from './AppTextInput';
import type { FormBinding } from './FormTextField';

const MAX_FONT_SIZE = 44;
const MAX_INPUT_LENGTH = 16;

/** The advance of a character of the monospaced font, relative to the font size. */
const CHARACTER_WIDTH_RATIO = 0.6;
const CURSOR_WIDTH = 6;

interface Props {
  label: string;
  currency: CurrencyCode;
  autoFocus?: boolean;
}

/** The centred amount at the top of a form. The type shrinks as the amount grows. */
export function LargeAmountField<Values extends FieldValues, Output>({
  form,
  name,
  label,
  currency,
  autoFocus,
}: Props & FormBinding<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control: form.control, name });
  const { width } = useWindowDimensions();
  const placeholder = useFormatters().formatAmountInput({ amountMinor: 0, currency });
  const symbol = getCurrencySymbol(currency);
  const characterCount = (field.value || placeholder).length;
  const characterWidth = Math.min(
    MAX_FONT_SIZE * CHARACTER_WIDTH_RATIO,
    (width - 3 * SCREEN_MARGIN) / (characterCount + symbol.length),
  );
  const fontSize = characterWidth / CHARACTER_WIDTH_RATIO;
  return (
    <View style={styles.container}>
      <AppText variant="label" colour="textSecondary">
        {label}
      </AppText>
      <View style={styles.row}>
        <View style={[styles.row, { width: characterCount * characterWidth + CURSOR_WIDTH }]}>
          <AppTextInput
            ref={field.ref}
            aria-label={label}
            value={field.value}
            onChangeText={field.onChange}
            onBlur={field.onBlur}
            placeholder={placeholder}
            keyboardType="decimal-pad"
            returnKeyType="done"
            maxLength={MAX_INPUT_LENGTH}
            autoFocus={autoFocus}
            allowFontScaling={false}
            isMonospaced
            style={[styles.input, { fontSize }]}
          />
        </View>
        <AppText
          variant="amountLarge"
          allowFontScaling={false}
          style={[styles.symbol, { fontSize }]}
        >
          {symbol}
        </AppText>
      </View>
      {fieldState.error && (
        <AppText role="alert" variant="caption" colour="error" isCentred>
          {fieldState.error.message}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center' },
  row: { flexDirection: 'row', alignItems: 'center' },
  input: { paddingVertical: 0, paddingRight: 0 },
  symbol: { lineHeight: 56 },
});
