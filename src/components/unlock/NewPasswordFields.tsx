import type { ReactElement } from 'react';
import type { FieldPath, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MIN_PASSWORD_LENGTH } from '../../constants/security';
import { FormTextField } from '../forms/FormTextField';

type PasswordValues = Record<'password' | 'repetition', string>;

interface Props<Values extends PasswordValues, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  label: string;
  autoFocus?: boolean;
}

/** The two fields of `useNewPasswordShape`. */
export function NewPasswordFields<Values extends PasswordValues, Output>({
  form,
  ...passwordProps
}: Props<Values, Output>): ReactElement {
  const { t } = useTranslation('unlock');
  const [passwordName, repetitionName] = ['password', 'repetition'] as FieldPath<Values>[];
  const sharedProps = { form, isSecret: true, autoComplete: 'new-password' } as const;
  return (
    <>
      <FormTextField
        {...sharedProps}
        {...passwordProps}
        name={passwordName}
        nextName={repetitionName}
        hint={t('create.hint', { minimumLength: MIN_PASSWORD_LENGTH })}
      />
      <FormTextField {...sharedProps} name={repetitionName} label={t('create.repetition')} />
    </>
  );
}
