import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useBankConnection } from '../../hooks/useBankConnection';
import { useFieldSchemas } from '../../hooks/useFieldSchemas';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { connectWithCard } from '../../store/thunks/keyThunks';
import { LoginFormFrame, type LoginFormProps } from '../logins/LoginFormFrame';
import { KeyAddressField } from './KeyAddressField';
import { StepList } from './StepList';

const STEP_NAMES = ['reader', 'card', 'pin'] as const;

export function ChipCardForm(props: LoginFormProps): ReactElement {
  const { code: bankCode, name: bankName, keyAddress = '' } = props.bank;
  const { t } = useTranslation('keys');
  const { buildOptional } = useFieldSchemas();
  const form = useSchemaForm({ address: keyAddress }, () =>
    z.object({ address: buildOptional(text => text.trim()) }),
  );
  const connection = useBankConnection(form, ({ address }, selectAccounts) =>
    connectWithCard({ bankCode, bankName, address }, selectAccounts),
  );
  return (
    <LoginFormFrame {...props} connection={connection}>
      <StepList
        steps={STEP_NAMES.map(name => ({
          title: t(`cardSteps.${name}.title`),
          text: t(`cardSteps.${name}.text`),
        }))}
      />
      <KeyAddressField isOptional form={form} name="address" />
    </LoginFormFrame>
  );
}
