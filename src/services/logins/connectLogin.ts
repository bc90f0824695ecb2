import {
  getLogin,
  insertLogin,
  listLogins,
  updateLogin,
  type Login,
} from '../../database/loginRepository';
import { createClientState } from '../../fints/dialog/clientState';
import type { PinEntry } from '../../types/bankPrompt';
import type { LoginDetails } from '../../types/login';
import { generateId } from '../../utils/ids';
import type { UnlockedContext } from '../context';
import type { SyncResult } from '../sync/syncEachAccount';
import { syncAccounts, syncLogin, type SyncOptions } from '../sync/syncLogin';
import {
  discoverAccounts,
  storeAccounts,
  type DiscoveredAccount,
  type SelectedAccount,
} from './discoverAccounts';
import { limitInputWait } from './limitInputWait';
import { runInDialog, runLoginDialog, type DialogContext, type DialogWork } from './runInDialog';

/** Banks drop an idle dialog after a few minutes. */
const MAX_IDLE_MS = 90_000;

export type ConnectContext = DialogContext & Pick<UnlockedContext, 'bankDirectory'>;

export type LoginRequest = PinEntry &
  Pick<LoginDetails, 'bankCode' | 'bankName' | 'address' | 'userId' | 'customerId'>;

export interface ConnectOptions extends SyncOptions {
  /** Rejecting ends the dialog and stores nothing. */
  selectAccounts(accounts: DiscoveredAccount[]): Promise<SelectedAccount[]>;
  /** Called before the first fetch. From then on the accounts remain, even if that fails. */
  onAccountsStored?(login: Pick<LoginDetails, 'id' | 'bankName'>): void;
}

/**
 * Lists, selects and fetches accounts in one dialog, because some banks ask for an approval at
 * every login. The work resolves with `null` if the dialog did not last until the fetch.
 */
function buildConnectWork(
  context: ConnectContext,
  login: Login,
  options: ConnectOptions & { isNewLogin?: boolean },
): DialogWork<SyncResult | null> {
  return async dialog => {
    const accounts = await discoverAccounts(context, dialog);
    const idleSince = context.clock.getTimestamp();
    const selection = await limitInputWait(options.selectAccounts(accounts));
    await context.database.runAtomically(async scope => {
      if (options.isNewLogin) {
        await insertLogin(scope, { ...login, clientState: dialog.session.state });
      }
      await storeAccounts(scope, login, selection);
    });
    options.onAccountsStored?.({ id: login.id, bankName: login.bankName });
    const isUsable = dialog.isOpen() && context.clock.getTimestamp() - idleSince < MAX_IDLE_MS;
    return isUsable ? syncAccounts(context, login.id, dialog, options) : null;
  };
}

export function buildLogin({ pin, shouldSavePin, ...details }: LoginRequest): Login {
  return {
    ...details,
    id: generateId(),
    securityMethod: 'pinTan',
    pin: shouldSavePin ? pin : null,
    keyFileRef: null,
    keyAccess: null,
    signatureCounter: 0,
    clientState: createClientState(details),
    status: 'ok',
    lastError: null,
    lastSyncAt: null,
    isAutoRefreshEnabled: true,
  };
}

/** Adds the accounts that the user selects to a stored login, and fetches them. */
export async function connectFurtherAccounts(
  context: ConnectContext,
  loginId: string,
  options: ConnectOptions,
): Promise<SyncResult> {
  const work = buildConnectWork(context, await getLogin(context.database, loginId), options);
  const result = await runInDialog(context, loginId, work, options);
  return result ?? syncLogin(context, loginId, options);
}

/** Logs in, stores the login with the accounts that the user selects, and fetches them. */
export async function connectLogin(
  context: ConnectContext,
  request: LoginRequest,
  connectOptions: ConnectOptions,
): Promise<SyncResult> {
  const { bankCode, userId, customerId, address, pin, shouldSavePin } = request;
  const options = { ...connectOptions, pinEntry: { pin, shouldSavePin } };
  const storedLogin = (await listLogins(context.database)).find(
    login =>
      login.securityMethod === 'pinTan' &&
      login.bankCode === bankCode &&
      login.userId === userId &&
      login.customerId === customerId,
  );
  if (storedLogin) {
    await updateLogin(context.database, storedLogin.id, { address });
    return connectFurtherAccounts(context, storedLogin.id, options);
  }
  const login = buildLogin(request);
  const work = buildConnectWork(context, login, { ...options, isNewLogin: true });
  const result = await context.loginMutex.runExclusively(login.id, () =>
    runLoginDialog(context, login, work, options),
  );
  return result ?? syncLogin(context, login.id, options);
}
