import { useEffect } from 'react';
import { KontorError } from '../domain/errors';
import { refreshBanks } from '../store/thunks/bankThunks';
import { showErrorToast, useAction, type Action } from './useAction';
import { useErrorMessage } from './useErrorMessage';
import { useAppDispatch, useIsOnline } from './useStore';

/** Like `useAction`, for work that needs the bank. Offline it fails before any PIN is asked for. */
export function useBankAction(
  work: () => Promise<unknown>,
  showError?: (message: string) => void,
): Action {
  const isOnline = useIsOnline();
  return useAction(async () => {
    if (!isOnline) {
      throw new KontorError('platform.offline', 'a bank dialog needs a network connection');
    }
    await work();
  }, showError);
}

/** Refreshes the login `loginId`, or all logins. `RefreshResults` shows the outcome per bank. */
export function useBankRefresh(loginId?: string): Action {
  const dispatch = useAppDispatch();
  return useBankAction(() => dispatch(refreshBanks({ loginId })));
}

/** Refreshes the logins that are due: after unlocking, and when the connection returns. */
export function useAutomaticRefresh(): void {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const getErrorMessage = useErrorMessage();
  useEffect(() => {
    if (isOnline) {
      dispatch(refreshBanks({ isAutomatic: true })).catch(error =>
        showErrorToast(getErrorMessage(error)),
      );
    }
  }, [dispatch, getErrorMessage, isOnline]);
}
