import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useAction } from '../../hooks/useAction';
import { useBankConnection } from '../../hooks/useBankConnection';
import { useFieldSchemas } from '../../hooks/useFieldSchemas';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useAppDispatch } from '../../hooks/useStore';
import { parseKeyPassword } from '../../services/logins/credentials';
import { connectWithKeyFile, pickKeyFile } from '../../store/thunks/keyThunks';
import { bindField } from '../forms/bindField';
import { FormTextField } from '../forms/FormTextField';
import { PickerField } from '../forms/PickerField';
import { LoginFormFrame, type LoginFormProps } from '../logins/LoginFormFrame';
import { SavePinField } from '../logins/SavePinField';
import { KeyAddressField } from './KeyAddressField';

export function KeyFileForm(props: LoginFormProps): ReactElement {
  const { code: bankCode, name: bankName, keyAddress = '' } = props.bank;
  const { t } = useTranslation('keys');
  const dispatch = useAppDispatch();
  const { buildOptional, buildParsed, requiredText } = useFieldSchemas();
  const [content, setContent] = useState<Uint8Array>(new Uint8Array());
  const form = useSchemaForm(
    { fileName: '', pin: '', shouldSavePin: false, address: keyAddress },
    () =>
      z.object({
        fileName: requiredText,
        pin: buildParsed(parseKeyPassword),
        shouldSavePin: z.boolean(),
        address: buildOptional(text => text.trim()),
      }),
  );
  const connection = useBankConnection(form, ({ pin, shouldSavePin, address }, selectAccounts) =>
    connectWithKeyFile(
      { bankCode, bankName, address, content, pin, shouldSavePin },
      selectAccounts,
    ),
  );
  const fileName = bindField(form, 'fileName');
  const fileChoice = useAction(
    async () => {
      const file = await dispatch(pickKeyFile());
      if (file) {
        setContent(file.content);
        form.clearErrors('fileName');
        fileName.onChange(file.name);
      }
    },
    message => form.setError('fileName', { message }),
  );
  return (
    <LoginFormFrame {...props} connection={connection}>
      <PickerField
        label={t('form.file')}
        hint={t('form.fileHint')}
        valueText={fileName.value || undefined}
        errorMessage={fileName.errorMessage}
        trailingIcon="folder"
        onPress={() => fileChoice.run()}
      />
      <FormTextField
        form={form}
        name="pin"
        label={t('form.password')}
        isSecret
        onSubmitEditing={() => connection.run()}
      />
      <SavePinField isKeyPassword form={form} name="shouldSavePin" />
      <KeyAddressField isOptional form={form} name="address" />
    </LoginFormFrame>
  );
}
