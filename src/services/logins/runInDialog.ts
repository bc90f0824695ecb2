import {
  getLogin,
  updateLogin,
  type Login,
  type LoginChanges,
} from '../../database/loginRepository';
import { hasErrorCode, KontorError } from '../../domain/errors';
import type { BankSession } from '../../fints/dialog/bankSession';
import type { ClientState } from '../../fints/dialog/clientState';
import type { Dialog } from '../../fints/dialog/dialog';
import { logIn } from '../../fints/dialog/logIn';
import { createPinTanProfile } from '../../fints/security/pinTanProfile';
import type { PinEntry, SummaryRow } from '../../types/bankPrompt';
import type { UnlockedContext } from '../context';
import type { BankAccess } from './bankAccess';
import { createTanPrompts } from './createTanPrompts';
import { getDenialChanges, getFailureChanges } from './loginStatus';

export type DialogContext = BankAccess &
  Pick<UnlockedContext, 'clock' | 'config' | 'database' | 'fintsTransport' | 'log' | 'session'>;

export type DialogWork<Result> = (dialog: Dialog) => Promise<Result>;

export interface DialogOptions {
  /** A PIN that the user has just typed. It takes the place of the saved one. */
  pinEntry?: PinEntry;
  /** Shown with the challenges of `work`, but not with that of the login. */
  summaryRows?: SummaryRow[];
  shouldSelectTanMethod?: boolean;
}

export function getClientState(login: Login): ClientState {
  return login.clientState as ClientState;
}

export function requestPin(
  { promptQueue }: Pick<DialogContext, 'promptQueue'>,
  { bankName, userId }: Login,
): Promise<PinEntry> {
  return promptQueue.requestAnswer(bankName, submit => ({ kind: 'pin', userId, submit }));
}

async function obtainPin(context: DialogContext, login: Login): Promise<PinEntry> {
  if (login.status === 'locked') {
    throw new KontorError('logins.locked', `login ${login.id} is locked`, {
      bankName: login.bankName,
    });
  }
  return login.pin === null ? requestPin(context, login) : { pin: login.pin, shouldSavePin: true };
}

function createBankSession(context: DialogContext, login: Login, pin: string): BankSession {
  return {
    state: getClientState(login),
    bankName: login.bankName,
    address: login.address,
    product: { id: context.config.fintsProductId, version: context.config.appVersion },
    security: createPinTanProfile(pin),
    prompts: createTanPrompts(context.promptQueue, login.bankName),
    transport: context.fintsTransport,
    clock: context.clock,
    log: context.log,
  };
}

function getStateChanges({ state }: BankSession): LoginChanges {
  return { clientState: state, userId: state.userId, customerId: state.customerId };
}

/** Logs in and records a failure. A failed change of the TAN method keeps the previous one. */
async function openLoginDialog(
  context: DialogContext,
  login: Login,
  { pinEntry, shouldSelectTanMethod }: DialogOptions & { pinEntry: PinEntry },
): Promise<Dialog> {
  const session = createBankSession(context, login, pinEntry.pin);
  if (shouldSelectTanMethod) {
    session.state = { ...session.state, tanMethodId: null };
  }
  try {
    return await logIn(session);
  } catch (error) {
    const isChangeCancelled = shouldSelectTanMethod && hasErrorCode(error, 'common.cancelled');
    if (!isChangeCancelled) {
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
export async function runLoginDialog<Result>(
  context: DialogContext,
  login: Login,
  work: DialogWork<Result>,
  options: DialogOptions,
): Promise<Result> {
  if (login.securityMethod === 'consent') {
    throw new KontorError('onlineService.readOnly', `login ${login.id} does not use FinTS`);
  }
  const saveChanges = (changes: LoginChanges): Promise<void> =>
    updateLogin(context.database, login.id, changes);
  const pinEntry = options.pinEntry ?? (await obtainPin(context, login));

  return context.session.suspendAutoLock(async () => {
    const dialog = await openLoginDialog(context, login, { ...options, pinEntry });
    const { session } = dialog;
    try {
      const pin = pinEntry.shouldSavePin ? pinEntry.pin : null;
      await saveChanges({ ...getStateChanges(session), pin, status: 'ok', lastError: null });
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
  });
}

/**
 * Runs `work` in a dialog of the login `loginId`, after any earlier dialog of that login. Obtains
 * the PIN, prompts for TANs, suspends auto-lock, and stores the client state and the login status.
 */
export function runInDialog<Result>(
  context: DialogContext,
  loginId: string,
  work: DialogWork<Result>,
  options: DialogOptions = {},
): Promise<Result> {
  return context.loginMutex.runExclusively(loginId, async () =>
    runLoginDialog(context, await getLogin(context.database, loginId), work, options),
  );
}
