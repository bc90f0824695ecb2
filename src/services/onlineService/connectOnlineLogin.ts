import { listAccounts } from '../../database/accountRepository';
import { saveConsent } from '../../database/consentRepository';
import { insertLogin, listLogins, type Login } from '../../database/loginRepository';
import type { AggregationAccount } from '../../platform/aggregationService';
import type { Account } from '../../types/account';
import type { ConsentRequest } from '../../types/onlineService';
import { buildLogin, type ConnectOptions } from '../logins/connectLogin';
import { storeAccounts } from '../logins/discoverAccounts';
import type { SyncResult } from '../sync/syncEachAccount';
import { requestConsent, type ApprovalOptions } from './consents';
import { describeAccount, matchesAccount } from './onlineAccounts';
import type { OnlineServiceContext } from './onlineSession';
import { syncOnlineLogin } from './syncOnlineLogin';

/** Its FinTS client state stays empty, so no FinTS job is offered for its accounts. */
function buildOnlineLogin({ bankId, bankName }: ConsentRequest): Login {
  const login = buildLogin({
    bankCode: bankId,
    bankName,
    address: '',
    userId: '',
    customerId: null,
    pin: '',
    shouldSavePin: false,
  });
  return { ...login, securityMethod: 'consent' };
}

/** A consent names no user. One that covers all accounts of `login` is taken to be its user's. */
function coversLogin(
  remoteAccounts: AggregationAccount[],
  login: Login,
  storedAccounts: Account[],
): boolean {
  const accounts = storedAccounts.filter(account => account.loginId === login.id);
  return (
    accounts.length > 0 &&
    accounts.every(account => remoteAccounts.some(remote => matchesAccount(remote, account)))
  );
}

/** Obtains a consent for a new or stored login, adds the selected accounts, and fetches all. */
export async function connectOnlineLogin(
  context: OnlineServiceContext,
  request: ConsentRequest,
  options: ConnectOptions & ApprovalOptions,
): Promise<SyncResult> {
  const { aggregationService, database, loginMutex } = context;
  const { consent, session } = await requestConsent(context, request.bankId, options);
  const remoteAccounts = await aggregationService.listAccounts(session);
  const storedAccounts = await listAccounts(database);
  const storedLogin = (await listLogins(database)).find(login =>
    request.loginId
      ? login.id === request.loginId
      : coversLogin(remoteAccounts, login, storedAccounts),
  );
  if (storedLogin) {
    // The bank has ended the previous consent, so the new one is kept even if the user now cancels.
    await loginMutex.runExclusively(storedLogin.id, () =>
      saveConsent(database, { ...consent, id: storedLogin.id }),
    );
  }

  const accounts = remoteAccounts.map(account =>
    describeAccount(account, request.bankName, storedAccounts),
  );
  const selection = request.isRenewal ? [] : await options.selectAccounts(accounts);
  const login = storedLogin ?? buildOnlineLogin(request);
  await database.runAtomically(async scope => {
    if (!storedLogin) {
      await insertLogin(scope, login);
      await saveConsent(scope, { ...consent, id: login.id });
    }
    await storeAccounts(scope, login, selection);
  });
  options.onAccountsStored?.({ id: login.id, bankName: login.bankName });
  return syncOnlineLogin(context, login.id, {
    onProgress: options.onProgress,
    freshSession: session,
  });
}
