import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { connectOnlineBank } from '../store/thunks/bankThunks';
import type { ConsentRequest } from '../types/onlineService';
import { useAccountSelection, type AccountSelectionRequest } from './useAccountSelection';
import type { Action } from './useAction';
import { useBankAction } from './useBankRefresh';
import { useAppDispatch } from './useStore';

interface ConsentFlow {
  connection: Action;
  /** Set while the bank waits for the user's approval on that page. */
  approvalUrl: string | null;
  errorMessage: string | null;
  selectionRequest: AccountSelectionRequest | null;
}

/** The steps of a consent: the bank's approval and the choice of accounts. Leaving cancels it. */
export function useConsentFlow(consentRequest: ConsentRequest): ConsentFlow {
  const { navigate } = useNavigation();
  const dispatch = useAppDispatch();
  const { request, runWithSelection } = useAccountSelection();
  const [approvalUrl, setApprovalUrl] = useState<string | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const abortControllerRef = useRef<AbortController | null>(null);

  useEffect(() => () => abortControllerRef.current?.abort(), []);

  const connection = useBankAction(async () => {
    setErrorMessage(null);
    abortControllerRef.current = new AbortController();
    const options = { signal: abortControllerRef.current.signal, onApprovalUrl: setApprovalUrl };
    await runWithSelection(selectAccounts =>
      dispatch(connectOnlineBank(consentRequest, selectAccounts, options)),
    ).finally(() => setApprovalUrl(null));
    navigate('Tabs', { screen: 'Accounts' }, { pop: true });
  }, setErrorMessage);

  return { connection, approvalUrl, errorMessage, selectionRequest: request };
}
