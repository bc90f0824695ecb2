import { useState, type PropsWithChildren, type ReactElement } from 'react';
import type { FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../common/Button';
import { FormTextField, type FormBinding } from '../forms/FormTextField';

const ID_INPUT_PROPS = { autoCapitalize: 'none', autoCorrect: false } as const;

interface Props<Values extends FieldValues, Output>
  extends FormBinding<Values, Output>, PropsWithChildren {
  hint: string;
  customerIdName: FieldPath<Values>;
  /** The first field of `children`. */
  nextName: FieldPath<Values>;
}

/** The login ID, `children`, and a button that adds the rarely needed customer ID. */
export function LoginIdFields<Values extends FieldValues, Output>({
  form,
  name,
  hint,
  customerIdName,
  nextName,
  children,
}: Props<Values, Output>): ReactElement {
  const { t } = useTranslation('logins');
  const [hasCustomerId, setHasCustomerId] = useState(form.getValues(customerIdName) !== '');
  return (
    <>
      <FormTextField
        {...ID_INPUT_PROPS}
        form={form}
        name={name}
        nextName={hasCustomerId ? customerIdName : nextName}
        label={t('form.userId')}
        hint={hint}
      />
      {hasCustomerId && (
        <FormTextField
          {...ID_INPUT_PROPS}
          form={form}
          name={customerIdName}
          nextName={nextName}
          label={t('form.customerId')}
          hint={t('form.customerIdHint')}
        />
      )}
      {children}
      {!hasCustomerId && (
        <Button
          variant="text"
          label={t('form.addCustomerId')}
          onPress={() => setHasCustomerId(true)}
        />
      )}
    </>
  );
}
