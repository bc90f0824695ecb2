import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useBankConnection } from '../../hooks/useBankConnection';
import { useFieldSchemas } from '../../hooks/useFieldSchemas';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { parseLoginId, parsePin } from '../../services/logins/credentials';
import { connectBank } from '../../store/thunks/bankThunks';
import { AppText } from '../common/AppText';
import { FormTextField } from '../forms/FormTextField';
import { LoginFormFrame, type LoginFormProps } from './LoginFormFrame';
import { LoginIdFields } from './LoginIdFields';
import { SavePinField } from './SavePinField';

const EMPTY_VALUES = { userId: '', customerId: '', pin: '', shouldSavePin: false };

interface Props extends LoginFormProps {
  address: string;
  onEditAddress: () => void;
}

export function PinTanForm({ address, ...frameProps }: Props): ReactElement {
  const { code: bankCode, name: bankName } = frameProps.bank;
  const { t } = useTranslation('logins');
  const { buildParsed, buildOptional } = useFieldSchemas();
  const form = useSchemaForm(EMPTY_VALUES, () =>
    z.object({
      userId: buildParsed(parseLoginId),
      customerId: buildOptional(parseLoginId),
      pin: buildParsed(parsePin),
      shouldSavePin: z.boolean(),
    }),
  );
  const connection = useBankConnection(form, (credentials, selectAccounts) =>
    connectBank({ bankCode, bankName, address, ...credentials }, selectAccounts),
  );
  return (
    <LoginFormFrame {...frameProps} connection={connection}>
      <LoginIdFields
        form={form}
        name="userId"
        customerIdName="customerId"
        nextName="pin"
        hint={t('form.userIdHint')}
      >
        <FormTextField
          form={form}
          name="pin"
          label={t('form.pin')}
          isSecret
          onSubmitEditing={() => connection.run()}
        />
        <SavePinField form={form} name="shouldSavePin" />
        <AppText variant="caption" colour="textSecondary">
          {t('form.relayNotice')}
        </AppText>
      </LoginIdFields>
    </LoginFormFrame>
  );
}
