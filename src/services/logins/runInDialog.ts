import {
  getLogin,
  updateLogin,
  type Login,
  type LoginChanges,
} from '../../database/loginRepository';
import { hasErrorCode } from '../../domain/errors';
import type { BankSession } from '../../fints/dialog/bankSession';
import type { ClientState } from '../../fints/dialog/clientState';
import type { Dialog } from '../../fints/dialog/dialog';
import { logIn } from '../../fints/dialog/logIn';
import type { SecurityProfile } from '../../fints/security/securityProfile';
import type { UnlockedContext } from '../context';
import type { BankAccess } from './bankAccess';
import { createAnonymousSession } from './createSession';
import { createTanPrompts } from './createTanPrompts';
import { runWithSecurity, type LoginSecurity, type SecurityOptions } from './loginSecurity';
import { getDenialChanges, getFailureChanges } from './loginStatus';

export type DialogContext = BankAccess &
  Pick<UnlockedContext, 'clock' | 'config' | 'database' | 'fintsTransport' | 'log' | 'session'> &
  Pick<UnlockedContext, 'cardReader' | 'crypto' | 'fileStore' | 'keyCryptography' | 'tcpTransport'>;

export type DialogWork<Result> = (dialog: Dialog) => Promise<Result>;

export interface DialogOptions extends SecurityOptions {
  shouldSelectTanMethod?: boolean;
}

export function getClientState(login: Login): ClientState {
  return login.clientState as ClientState;
}

function getStateChanges({ state }: BankSession): LoginChanges {
  return { clientState: state, userId: state.userId, customerId: state.customerId };
}

/** Logs in and records a failure. A failed change of the TAN method keeps the previous one. */
async function openLoginDialog(
  context: DialogContext,
  login: Login,
  security: SecurityProfile,
  { shouldSelectTanMethod }: DialogOptions,
): Promise<Dialog> {
  const session = { ...createAnonymousSession(context, login, getClientState(login)), security };
  if (shouldSelectTanMethod) {
    session.state = { ...session.state, tanMethodId: null };
  }
  try {
    return await logIn(session);
  } catch (error) {
    if (getDenialChanges(error)) {
      context.deniedLoginIds.add(login.id);
    }
    const isChangeCancelled = shouldSelectTanMethod && hasErrorCode(error, 'common.cancelled');
    if (!isChangeCancelled && login.status !== 'awaitingActivation') {
      const stateChanges = shouldSelectTanMethod ? {} : getStateChanges(session);
      await updateLogin(context.database, login.id, {
        ...stateChanges,
        ...getFailureChanges(error),
      });
    }
    throw error;
  }
}

/** Like `runInDialog`, for a `login` that need not be stored yet, and without the mutex. */
export function runLoginDialog<Result>(
  context: DialogContext,
  login: Login,
  work: DialogWork<Result>,
  options: DialogOptions,
): Promise<Result> {
  const saveChanges = (changes: LoginChanges): Promise<void> =>
    updateLogin(context.database, login.id, changes);

  async function runWork({ profile, pinToSave: pin }: LoginSecurity): Promise<Result> {
    const dialog = await openLoginDialog(context, login, profile, options);
    const { session } = dialog;
    try {
      await saveChanges({ ...getStateChanges(session), pin, status: 'ok', lastError: null });
      context.deniedLoginIds.delete(login.id);
      session.prompts = createTanPrompts(context.promptQueue, login.bankName, options.summaryRows);
      return await work(dialog);
    } catch (error) {
      await saveChanges(getDenialChanges(error) ?? {});
      throw error;
    } finally {
      await dialog.close();
      // The state is a cache that the bank sends again, so losing it must not hide the result.
      await saveChanges(getStateChanges(session)).catch(() => {});
    }
  }

  return runWithSecurity(context, login, options, security =>
    context.session.suspendAutoLock(() => runWork(security)),
  );
}

/**
 * Runs `work` in a dialog of the login `loginId`, after any earlier dialog of that login. Obtains
 * the PIN or keys, prompts for TANs, suspends auto-lock, and stores the client state and the status.
 */
export function runInDialog<Result>(
  context: DialogContext,
  loginId: string,
  work: DialogWork<Result>,
  options: DialogOptions = {},
): Promise<Result> {
  return context.loginMutex.runExclusively(loginId, async () => {
    if (context.deniedLoginIds.has(loginId)) {
      await updateLogin(context.database, loginId, { pin: null });
    }
    return runLoginDialog(context, await getLogin(context.database, loginId), work, options);
  });
}
