import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { CredentialForm } from '../../hooks/useBankConnection';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { FormTextField } from '../forms/FormTextField';
import { SavePinField } from './SavePinField';

const ID_INPUT_PROPS = { autoCapitalize: 'none', autoCorrect: false } as const;

interface Props {
  form: CredentialForm;
  onSubmit: () => void;
}

export function CredentialFields({ form, onSubmit }: Props): ReactElement {
  const { t } = useTranslation('logins');
  const [hasCustomerId, setHasCustomerId] = useState(form.getValues('customerId') !== '');
  return (
    <>
      <FormTextField
        {...ID_INPUT_PROPS}
        form={form}
        name="userId"
        nextName={hasCustomerId ? 'customerId' : 'pin'}
        label={t('form.userId')}
        hint={t('form.userIdHint')}
      />
      {hasCustomerId && (
        <FormTextField
          {...ID_INPUT_PROPS}
          form={form}
          name="customerId"
          nextName="pin"
          label={t('form.customerId')}
          hint={t('form.customerIdHint')}
        />
      )}
      <FormTextField
        form={form}
        name="pin"
        label={t('form.pin')}
        isSecret
        onSubmitEditing={() => onSubmit()}
      />
      <SavePinField form={form} name="shouldSavePin" />
      <AppText variant="caption" colour="textSecondary">
        {t('form.relayNotice')}
      </AppText>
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
