import { connectOnlineLogin } from '../../services/onlineService/connectOnlineLogin';
import type { ApprovalOptions } from '../../services/onlineService/consents';
import type { ConsentRequest } from '../../types/onlineService';
import type { AppDispatch, AppThunk } from '..';
import { describeError, hasErrorCode } from '../../domain/errors';
import { getUnlockedContext, type UnlockedContext } from '../../services/context';
import {
  connectFurtherAccounts,
  connectLogin,
  type ConnectOptions,
  type LoginRequest,
} from '../../services/logins/connectLogin';
import {
  refreshLogins,
  type BankRefresh,
  type RefreshState,
} from '../../services/sync/refreshLogins';
import type { SyncResult } from '../../services/sync/syncEachAccount';
import { baseApi } from '../api/baseApi';
import { clearRefresh, setRefresh } from '../slices/refreshSlice';

export type SelectAccounts = ConnectOptions['selectAccounts'];

function publishRefresh(dispatch: AppDispatch, refresh: BankRefresh): void {
  const isAborted =
    refresh.status === 'failed' && hasErrorCode(refresh.error, 'common.cancelled', 'unlock.locked');
  dispatch(isAborted ? clearRefresh(refresh.loginId) : setRefresh(refresh));
  if (refresh.status !== 'running') {
    dispatch(baseApi.util.invalidateTags(['Login', 'Account', 'Transaction']));
  } else if (refresh.progress?.completedCount) {
    dispatch(baseApi.util.invalidateTags(['Account']));
  }
}

/** Refreshes the login `loginId`, or all logins. Skips those that are being refreshed. */
export function refreshBanks(options: { loginId?: string; isAutomatic?: boolean } = {}): AppThunk {
  return async (dispatch, getState, context) => {
    await refreshLogins(getUnlockedContext(context), {
      isAutomatic: options.isAutomatic,
      includesLogin: loginId =>
        (options.loginId === undefined || options.loginId === loginId) &&
        getState().refresh[loginId]?.status !== 'running',
      onChange: refresh => publishRefresh(dispatch, refresh),
    });
  };
}

/** Resolves once the accounts are stored. Their first fetch continues as a refresh. */
export function runConnection(
  connect: (context: UnlockedContext, options: ConnectOptions) => Promise<SyncResult>,
  selectAccounts: SelectAccounts,
): AppThunk {
  return (dispatch, _getState, context) =>
    new Promise((resolve, reject) => {
      let publishState: ((state: RefreshState) => void) | undefined;
      connect(getUnlockedContext(context), {
        selectAccounts,
        onAccountsStored({ id: loginId, bankName }) {
          publishState = state => publishRefresh(dispatch, { ...state, loginId, bankName });
          publishState({ status: 'running' });
          dispatch(baseApi.util.invalidateTags(['Login', 'Account']));
          resolve();
        },
        onProgress: progress => publishState?.({ status: 'running', progress }),
      }).then(
        result => publishState?.({ status: 'completed', result }),
        error => {
          context.log.recordError('connectLogin', error);
          publishState?.({ status: 'failed', error: describeError(error) });
          dispatch(baseApi.util.invalidateTags(['Login']));
          reject(error);
        },
      );
    });
}

export function connectBank(request: LoginRequest, selectAccounts: SelectAccounts): AppThunk {
  return runConnection(
    (context, options) => connectLogin(context, request, options),
    selectAccounts,
  );
}

export function addFurtherAccounts(loginId: string, selectAccounts: SelectAccounts): AppThunk {
  return runConnection(
    (context, options) => connectFurtherAccounts(context, loginId, options),
    selectAccounts,
  );
}

export function connectOnlineBank(
  request: ConsentRequest,
  selectAccounts: SelectAccounts,
  approvalOptions: ApprovalOptions,
): AppThunk {
  return runConnection(
    (context, options) => connectOnlineLogin(context, request, { ...options, ...approvalOptions }),
    selectAccounts,
  );
}
