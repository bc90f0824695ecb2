import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useBankConnection } from '../../hooks/useBankConnection';
import { useFieldSchemas } from '../../hooks/useFieldSchemas';
import { useNewPasswordShape } from '../../hooks/useNewPasswordShape';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { parseLoginId } from '../../services/logins/credentials';
import { enrolKeyFile } from '../../store/thunks/keyThunks';
import { FormTextField } from '../forms/FormTextField';
import { LoginFormFrame, type LoginFormProps } from '../logins/LoginFormFrame';
import { LoginIdFields } from '../logins/LoginIdFields';
import { KeyAddressField } from './KeyAddressField';

const EMPTY_VALUES = { userId: '', customerId: '', password: '', repetition: '' };

export function NewKeyFileForm(props: LoginFormProps): ReactElement {
  const { code: bankCode, name: bankName, keyAddress = '' } = props.bank;
  const { t } = useTranslation(['keys', 'unlock']);
  const { buildOptional, buildParsed, requiredText } = useFieldSchemas();
  const buildPasswordShape = useNewPasswordShape();
  const form = useSchemaForm({ ...EMPTY_VALUES, address: keyAddress }, values =>
    z.object({
      userId: buildParsed(parseLoginId),
      customerId: buildOptional(parseLoginId),
      ...buildPasswordShape(values.password),
      address: requiredText,
    }),
  );
  const connection = useBankConnection(form, ({ userId, customerId, password, address }) =>
    enrolKeyFile({ bankCode, bankName, address, userId, customerId, password }),
  );
  return (
    <LoginFormFrame {...props} connection={connection} submitLabel={t('form.create')}>
      <LoginIdFields
        form={form}
        name="userId"
        customerIdName="customerId"
        nextName="password"
        hint={t('form.userIdHint')}
      >
        <FormTextField
          form={form}
          name="password"
          nextName="repetition"
          label={t('form.password')}
          hint={t('form.newPasswordHint')}
          isSecret
        />
        <FormTextField
          form={form}
          name="repetition"
          label={t('unlock:create.repetition')}
          isSecret
          onSubmitEditing={() => connection.run()}
        />
        <KeyAddressField form={form} name="address" />
      </LoginIdFields>
    </LoginFormFrame>
  );
}
