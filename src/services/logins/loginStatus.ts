import type { Login, LoginChanges } from '../../database/loginRepository';
import { describeError, hasErrorCode } from '../../domain/errors';
import { BankError } from '../../fints/dialog/bankError';

/** A PIN that the bank refused is deleted, so that nothing can send it again. */
export function getDenialChanges(error: unknown): LoginChanges | null {
  if (!hasErrorCode(error, 'fints.accessLocked', 'fints.pinRejected')) {
    return null;
  }
  const status = hasErrorCode(error, 'fints.accessLocked') ? 'locked' : 'error';
  return { status, pin: null, lastError: describeError(error) };
}

/** Returns how a failed login or refresh changes the login. A connection error changes nothing. */
export function getFailureChanges(error: unknown): LoginChanges {
  if (hasErrorCode(error, 'common.cancelled', 'logins.inputTimeout', 'fints.approvalTimeout')) {
    return { status: 'needsTan', lastError: null };
  }
  if (hasErrorCode(error, 'fints.tanRejected', 'fints.noTanMethod', 'fints.noTanMedium')) {
    return { status: 'needsTan', lastError: describeError(error) };
  }
  // A refusal with an unknown code may be about the PIN, so it pauses automatic refresh too.
  if (error instanceof BankError) {
    return getDenialChanges(error) ?? { status: 'error', lastError: describeError(error) };
  }
  return {};
}

export function allowsAutomaticRefresh(login: Login): boolean {
  const hasCredentials = login.pin !== null || login.securityMethod === 'consent';
  return login.isAutoRefreshEnabled && login.status === 'ok' && hasCredentials;
}
