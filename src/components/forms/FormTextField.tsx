import type { ReactElement } from 'react';
import {
  useController,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { Platform } from 'react-native';
import { getCurrencySymbol } from '../../domain/formatting';
import { useFormatters } from '../../hooks/useFormatters';
import type { CurrencyCode } from '../../types/primitives';
import { TextField, type TextFieldProps } from './TextField';

export interface FormBinding<Values extends FieldValues, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  name: FieldPath<Values>;
}

interface Props<Values extends FieldValues, Output>
  extends FormBinding<Values, Output>, TextFieldProps {
  /** The field that the return key moves to. */
  nextName?: FieldPath<Values>;
  /** Rewrites the text while it is typed, for example to group an IBAN. */
  formatText?: (text: string) => string;
}

export function FormTextField<Values extends FieldValues, Output>({
  form,
  name,
  nextName,
  formatText,
  ...fieldProps
}: Props<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <TextField
      ref={field.ref}
      value={field.value}
      onChangeText={text => field.onChange(formatText ? formatText(text) : text)}
      onBlur={field.onBlur}
      errorMessage={fieldState.error?.message}
      returnKeyType={nextName ? 'next' : 'done'}
      {...(nextName && {
        submitBehavior: 'submit',
        onSubmitEditing: () => form.setFocus(nextName),
      })}
      {...fieldProps}
    />
  );
}

interface AmountProps {
  currency: CurrencyCode;
  /** Shows a keypad with a minus key. */
  allowsSign?: boolean;
}

const SIGNED_KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

export function FormAmountField<Values extends FieldValues, Output>({
  currency,
  allowsSign,
  ...fieldProps
}: Props<Values, Output> & AmountProps): ReactElement {
  const { formatAmountInput } = useFormatters();
  return (
    <FormTextField
      isMonospaced
      keyboardType={allowsSign ? SIGNED_KEYBOARD : 'decimal-pad'}
      placeholder={formatAmountInput({ amountMinor: 0, currency })}
      suffix={getCurrencySymbol(currency)}
      {...fieldProps}
    />
  );
}
