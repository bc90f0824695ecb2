import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { z } from 'zod';
import type { LoginRequest } from '../services/logins/connectLogin';
import { parseLoginId, parsePin } from '../services/logins/credentials';
import { connectBank } from '../store/thunks/bankThunks';
import { useAccountSelection, type AccountSelectionRequest } from './useAccountSelection';
import type { Action } from './useAction';
import { useBankAction } from './useBankRefresh';
import { useDiscardGuard } from './useDiscardGuard';
import { useFieldSchemas } from './useFieldSchemas';
import { useSchemaForm } from './useSchemaForm';
import { useAppDispatch } from './useStore';

const EMPTY_VALUES = { userId: '', customerId: '', pin: '', shouldSavePin: false };

type BankTarget = Pick<LoginRequest, 'bankCode' | 'bankName' | 'address'>;

export type CredentialForm = UseFormReturn<
  typeof EMPTY_VALUES,
  unknown,
  Omit<LoginRequest, keyof BankTarget>
>;

interface BankConnection {
  form: CredentialForm;
  connection: Action;
  errorMessage: string | null;
  selectionRequest: AccountSelectionRequest | null;
}

/** The steps of adding a bank: credentials, the bank dialog, and the choice of accounts. */
export function useBankConnection(target: BankTarget): BankConnection {
  const { navigate } = useNavigation();
  const dispatch = useAppDispatch();
  const { buildParsed, buildOptional } = useFieldSchemas();
  const form = useSchemaForm(EMPTY_VALUES, () =>
    z.object({
      userId: buildParsed(parseLoginId),
      customerId: buildOptional(parseLoginId),
      pin: buildParsed(parsePin),
      shouldSavePin: z.boolean(),
    }),
  );
  const leaveScreen = useDiscardGuard(form.formState.isDirty);
  const { request, runWithSelection } = useAccountSelection();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  const submitForm = form.handleSubmit(async credentials => {
    Keyboard.dismiss();
    setErrorMessage(null);
    await runWithSelection(selectAccounts =>
      dispatch(connectBank({ ...target, ...credentials }, selectAccounts)),
    );
    leaveScreen(() => navigate('Tabs', { screen: 'Accounts' }, { pop: true }));
  });
  const connection = useBankAction(submitForm, setErrorMessage);

  return { form, connection, errorMessage, selectionRequest: request };
}
