import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField, type FormBinding } from '../forms/FormTextField';

export function KeyAddressField<Values extends FieldValues, Output>({
  isOptional,
  ...binding
}: FormBinding<Values, Output> & { isOptional?: boolean }): ReactElement {
  const { t } = useTranslation('keys');
  return (
    <FormTextField
      {...binding}
      label={t('form.address')}
      hint={t(isOptional ? 'form.addressOptionalHint' : 'form.addressHint')}
      keyboardType="url"
      autoCapitalize="none"
      autoCorrect={false}
    />
  );
}
