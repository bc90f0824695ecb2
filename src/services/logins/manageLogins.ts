import { listAccounts, updateAccount } from '../../database/accountRepository';
import type { Database } from '../../database/database';
import {
  deleteLogin,
  getLogin,
  listLogins,
  updateLogin,
  type Login,
} from '../../database/loginRepository';
import type { ErrorDescriptor } from '../../domain/errors';
import { findSelectedTanMethod } from '../../fints/dialog/clientState';
import { isSameAccount } from '../../fints/dialog/userParameters';
import type { Account } from '../../types/account';
import type { KeyAccess } from '../../types/keys';
import type { LoginDetails } from '../../types/login';
import type { IsoDate } from '../../types/primitives';
import { summariseConsent } from '../onlineService/consents';
import { selectTransport } from './createSession';
import { getAccountReference } from './discoverAccounts';
import { getClientState, runInDialog, type DialogContext } from './runInDialog';

/** A login as the screens see it: without its PIN. */
export interface LoginSummary extends LoginDetails {
  hasSavedPin: boolean;
  tanMethodName: string | null;
  tanMediumName: string | null;
  lastError: ErrorDescriptor | null;
  keyAccess: KeyAccess | null;
  /** Set for a login of the online service. */
  consentValidUntil: IsoDate | null;
  accounts: Account[];
}

async function summariseLogin(
  database: Database,
  login: Login,
  accounts: Account[],
): Promise<LoginSummary> {
  const state = getClientState(login);
  return {
    id: login.id,
    bankCode: login.bankCode,
    bankName: login.bankName,
    address: login.address,
    userId: login.userId,
    customerId: login.customerId,
    securityMethod: login.securityMethod,
    ...(await summariseConsent(database, login)),
    lastError: login.lastError,
    keyAccess: login.keyAccess,
    lastSyncAt: login.lastSyncAt,
    isAutoRefreshEnabled: login.isAutoRefreshEnabled,
    hasSavedPin: login.pin !== null,
    tanMethodName: findSelectedTanMethod(state)?.name ?? null,
    tanMediumName: state.tanMediumName,
    accounts: accounts.filter(account => account.loginId === login.id),
  };
}

export async function listLoginSummaries(database: Database): Promise<LoginSummary[]> {
  const accounts = await listAccounts(database);
  const logins = await listLogins(database);
  return Promise.all(logins.map(login => summariseLogin(database, login, accounts)));
}

/** Asks for the PIN and tries it once. This is the only way to use a locked login again. */
export function reenterPin(context: DialogContext, loginId: string): Promise<void> {
  return runInDialog(context, loginId, async () => {}, { shouldRequestPin: true });
}

/** Asks for the TAN method and medium, and keeps them if a login with them succeeds. */
export function changeTanMethod(context: DialogContext, loginId: string): Promise<void> {
  return runInDialog(context, loginId, async () => {}, { shouldSelectTanMethod: true });
}

/** Waits for a running dialog, which would otherwise save the PIN again. */
export function deleteSavedPin(
  { database, loginMutex }: DialogContext,
  loginId: string,
): Promise<void> {
  return loginMutex.runExclusively(loginId, () => updateLogin(database, loginId, { pin: null }));
}

export async function changeAddress(
  context: DialogContext,
  loginId: string,
  address: string,
): Promise<void> {
  const { securityMethod } = await getLogin(context.database, loginId);
  await selectTransport(context, { address, securityMethod }).checkAddress(address);
  await updateLogin(context.database, loginId, { address });
}

function hasAccess(login: Login, account: Account): boolean {
  return getClientState(login).userParameters.accounts.some(candidate =>
    isSameAccount(candidate, getAccountReference(account)),
  );
}

/**
 * Deletes the login and its key file. Its accounts remain, and a joint account moves to another
 * login that has access to it.
 */
export function removeLogin(
  { database, fileStore, loginMutex }: DialogContext,
  loginId: string,
): Promise<void> {
  return loginMutex.runExclusively(loginId, async () => {
    const { keyFileRef } = await getLogin(database, loginId);
    await database.runAtomically(async scope => {
      const accounts = (await listAccounts(scope)).filter(account => account.loginId === loginId);
      await deleteLogin(scope, loginId);
      const otherLogins = await listLogins(scope);
      for (const account of accounts) {
        const successor = otherLogins.find(login => hasAccess(login, account));
        await updateAccount(scope, account.id, { loginId: successor?.id ?? null });
      }
    });
    if (keyFileRef !== null) {
      await fileStore.remove(keyFileRef);
    }
  });
}
