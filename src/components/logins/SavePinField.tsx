import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../common/Card';
import { SwitchRow } from '../common/SwitchRow';
import type { FormBinding } from '../forms/FormTextField';

export function SavePinField<Values extends FieldValues, Output>({
  form,
  name,
}: FormBinding<Values, Output>): ReactElement {
  const { t } = useTranslation('logins');
  const { field } = useController({ control: form.control, name });
  return (
    <ListCard>
      <SwitchRow
        title={t('form.savePin')}
        subtitle={t('form.savePinHint')}
        isOn={field.value}
        onChange={field.onChange}
      />
    </ListCard>
  );
}
