import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../common/Card';
import { SwitchRow } from '../common/SwitchRow';
import type { FormBinding } from '../forms/FormTextField';

interface Props<Values extends FieldValues, Output> extends FormBinding<Values, Output> {
  isKeyPassword?: boolean;
}

export function SavePinField<Values extends FieldValues, Output>({
  form,
  name,
  isKeyPassword,
}: Props<Values, Output>): ReactElement {
  const { t } = useTranslation(['logins', 'keys']);
  const { field } = useController({ control: form.control, name });
  return (
    <ListCard>
      <SwitchRow
        title={t(isKeyPassword ? 'keys:form.savePassword' : 'form.savePin')}
        subtitle={t(isKeyPassword ? 'keys:form.savePasswordHint' : 'form.savePinHint')}
        isOn={field.value}
        onChange={field.onChange}
      />
    </ListCard>
  );
}
