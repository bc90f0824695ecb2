import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useFieldSchemas } from '../../hooks/useFieldSchemas';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { parsePin } from '../../services/logins/credentials';
import type { BankPrompt } from '../../types/bankPrompt';
import { Button } from '../common/Button';
import { IconTile } from '../common/IconTile';
import { FormTextField } from '../forms/FormTextField';
import { SavePinField } from '../logins/SavePinField';
import { PromptHeader } from './PromptHeader';
import { useDelayedFocus } from './useDelayedFocus';

export function PinPrompt({ prompt }: { prompt: BankPrompt<'pin'> }): ReactElement {
  const { t } = useTranslation('logins');
  const { buildParsed } = useFieldSchemas();
  const form = useSchemaForm({ pin: '', shouldSavePin: false }, () =>
    z.object({ pin: buildParsed(parsePin), shouldSavePin: z.boolean() }),
  );
  const submitForm = form.handleSubmit(entry => prompt.submit(entry));
  useDelayedFocus(form.setFocus, 'pin');
  return (
    <>
      <PromptHeader
        picture={<IconTile icon="key-round" size={56} />}
        title={t('prompt.pinTitle')}
        caption={`${prompt.bankName} · ${prompt.userId}`}
      />
      <FormTextField
        form={form}
        name="pin"
        label={t('form.pin')}
        isSecret
        onSubmitEditing={() => submitForm()}
      />
      <SavePinField form={form} name="shouldSavePin" />
      <Button label={t('prompt.pinSubmit')} onPress={submitForm} />
    </>
  );
}
