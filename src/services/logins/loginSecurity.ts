import type { Login } from '../../database/loginRepository';
import { KontorError } from '../../domain/errors';
import { createPinTanProfile } from '../../fints/security/pinTanProfile';
import type { SecurityProfile } from '../../fints/security/securityProfile';
import type { PinEntry, SummaryRow } from '../../types/bankPrompt';
import { runWithCardSecurity } from '../keys/cardSecurity';
import { openKeyFileSecurity } from '../keys/keyFileSecurity';
import type { DialogContext } from './runInDialog';

export interface SecurityOptions {
  /** A PIN or password that the user has just typed. It takes the place of the saved one. */
  pinEntry?: PinEntry;
  /** Asks for the PIN or password even if one is saved or the login is locked. */
  shouldRequestPin?: boolean;
  /** Set if the dialog sends an order, which a key authorises without a TAN. */
  sendsOrder?: boolean;
  /** Shown with the prompt that authorises the order. */
  summaryRows?: SummaryRow[];
}

export interface LoginSecurity {
  profile: SecurityProfile;
  /** The PIN or password to store once the bank has accepted the login. */
  pinToSave: string | null;
}

async function obtainPin(
  { promptQueue }: DialogContext,
  { bankName, userId, pin }: Login,
  { shouldRequestPin }: SecurityOptions,
): Promise<PinEntry> {
  return pin === null || shouldRequestPin
    ? promptQueue.requestAnswer<PinEntry>(bankName, submit => ({ kind: 'pin', userId, submit }))
    : { pin, shouldSavePin: true };
}

/** Obtains the PIN, key file or chip card of `login`, and keeps it available during `work`. */
export async function runWithSecurity<Result>(
  context: DialogContext,
  login: Login,
  options: SecurityOptions,
  work: (security: LoginSecurity) => Promise<Result>,
): Promise<Result> {
  const { id, bankName, securityMethod } = login;
  if (login.status === 'locked' && !options.pinEntry && !options.shouldRequestPin) {
    const code = login.keyAccess ? 'keys.locked' : 'logins.locked';
    throw new KontorError(code, `login ${id} is locked`, { bankName });
  }
  switch (securityMethod) {
    case 'pinTan': {
      const { pin, shouldSavePin } = options.pinEntry ?? (await obtainPin(context, login, options));
      return work({ profile: createPinTanProfile(pin), pinToSave: shouldSavePin ? pin : null });
    }
    case 'keyFile':
      return work(await openKeyFileSecurity(context, login, options));
    case 'chipCard':
      return runWithCardSecurity(context, login, options, work);
    case 'consent':
      throw new KontorError('onlineService.readOnly', `login ${id} does not use FinTS`);
  }
}
