import type { FieldPath, FieldPathValue, FieldValues, UseFormReturn } from 'react-hook-form';

export interface ControlProps<Value> {
  value: Value;
  onChange: (value: Value) => void;
  errorMessage?: string;
}

/** Returns the props that connect a picker or a segmented control to the form field `name`. */
export function bindField<Values extends FieldValues, Output, Name extends FieldPath<Values>>(
  form: UseFormReturn<Values, unknown, Output>,
  name: Name,
): ControlProps<FieldPathValue<Values, Name>> {
  const { isSubmitted } = form.formState;
  return {
    value: form.watch(name),
    onChange: value =>
      form.setValue(name, value, { shouldDirty: true, shouldValidate: isSubmitted }),
    errorMessage: form.getFieldState(name, form.formState).error?.message,
  };
}
