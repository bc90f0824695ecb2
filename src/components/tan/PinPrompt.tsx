import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useFieldSchemas } from '../../hooks/useFieldSchemas';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { parseKeyPassword, parsePin } from '../../services/logins/credentials';
import type { BankPrompt } from '../../types/bankPrompt';
import { IconTile } from '../common/IconTile';
import { FormTextField } from '../forms/FormTextField';
import { SavePinField } from '../logins/SavePinField';
import { PromptActions } from './PromptActions';
import { PromptHeader } from './PromptHeader';
import { useDelayedFocus } from './useDelayedFocus';

export function PinPrompt({ prompt }: { prompt: BankPrompt<'pin'> }): ReactElement {
  const { t } = useTranslation('logins');
  return (
    <PromptHeader
      picture={<IconTile icon="key-round" size={56} />}
      title={t('prompt.pinTitle')}
      caption={`${prompt.bankName} · ${prompt.userId}`}
    />
  );
}

/** Takes a PIN or the password of a key file. */
export function PinInput({ prompt }: { prompt: BankPrompt<'pin' | 'keyPassword'> }): ReactElement {
  const { t } = useTranslation(['logins', 'keys']);
  const { buildParsed } = useFieldSchemas();
  const isKeyPassword = prompt.kind === 'keyPassword';
  const form = useSchemaForm({ pin: '', shouldSavePin: false }, () =>
    z.object({
      pin: buildParsed(isKeyPassword ? parseKeyPassword : parsePin),
      shouldSavePin: z.boolean(),
    }),
  );
  const submitForm = form.handleSubmit(entry => prompt.submit(entry));
  useDelayedFocus(form.setFocus, 'pin');
  return (
    <>
      <FormTextField
        form={form}
        name="pin"
        label={t(isKeyPassword ? 'keys:form.password' : 'form.pin')}
        isSecret
        onSubmitEditing={() => submitForm()}
      />
      {(!isKeyPassword || prompt.isSavable) && (
        <SavePinField isKeyPassword={isKeyPassword} form={form} name="shouldSavePin" />
      )}
      <PromptActions
        submitLabel={t(isKeyPassword ? 'prompt.tanSubmit' : 'prompt.pinSubmit')}
        onSubmit={submitForm}
        onCancel={prompt.cancel}
      />
    </>
  );
}
