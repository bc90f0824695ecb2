import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';
import type { AppThunk } from '../store';
import type { SelectAccounts } from '../store/thunks/bankThunks';
import { useAccountSelection, type AccountSelectionRequest } from './useAccountSelection';
import type { Action } from './useAction';
import { useBankAction } from './useBankRefresh';
import { useDiscardGuard } from './useDiscardGuard';
import { useAppDispatch } from './useStore';

export interface BankConnection extends Action {
  errorMessage: string | null;
  selectionRequest: AccountSelectionRequest | null;
}

/**
 * The steps of adding a bank: `form`, the bank dialog, and the choice of accounts. If `connect`
 * resolves with a login ID, that login needs further steps, and its screen opens.
 */
export function useBankConnection<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  connect: (values: Output, selectAccounts: SelectAccounts) => AppThunk<string | void>,
): BankConnection {
  const { navigate } = useNavigation();
  const dispatch = useAppDispatch();
  const leaveScreen = useDiscardGuard(form.formState.isDirty);
  const { request, runWithSelection } = useAccountSelection();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  const submitForm = form.handleSubmit(async values => {
    Keyboard.dismiss();
    setErrorMessage(null);
    const loginId = await runWithSelection(selectAccounts =>
      dispatch(connect(values, selectAccounts)),
    );
    leaveScreen(() => {
      navigate('Tabs', { screen: 'Accounts' }, { pop: true });
      if (loginId) {
        navigate('LoginDetail', { loginId });
      }
    });
  });

  return { ...useBankAction(submitForm, setErrorMessage), errorMessage, selectionRequest: request };
}
