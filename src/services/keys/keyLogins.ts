import { insertLogin, listLogins, type Login } from '../../database/loginRepository';
import { KontorError } from '../../domain/errors';
import { selectKeyProfile } from '../../fints/dialog/keyExchange';
import { writeKeyFile } from '../../formats/keyFile/writeKeyFile';
import type { KeyAccess, KeyProfile, UserKeys } from '../../types/keys';
import type { LoginDetails } from '../../types/login';
import { buildLogin } from '../logins/connectLogin';
import { createAnonymousSession } from '../logins/createSession';
import { getClientState, type DialogContext } from '../logins/runInDialog';
import { getEncryptedFileStore } from '../vault/encryptedFileStore';
import { obtainBankKeys } from './bankKeys';

export type KeyLogin = Login & { keyAccess: KeyAccess };

export type KeyLoginDetails = Pick<
  LoginDetails,
  'bankCode' | 'bankName' | 'address' | 'userId' | 'customerId' | 'securityMethod'
>;

/** Agrees on a profile with the bank and obtains its keys. Stores nothing. */
export async function prepareKeyLogin(
  context: DialogContext,
  details: KeyLoginDetails,
  { profiles, trustedHashes }: { profiles: KeyProfile[]; trustedHashes: string[] },
): Promise<KeyLogin> {
  const { bankCode, userId, securityMethod } = details;
  const isStored = (await listLogins(context.database)).some(
    login =>
      login.bankCode === bankCode &&
      login.userId === userId &&
      login.securityMethod === securityMethod,
  );
  if (isStored) {
    throw new KontorError('keys.loginExists', `this ${securityMethod} login is already stored`);
  }
  const login = { ...buildLogin({ ...details, pin: '', shouldSavePin: false }), securityMethod };
  const session = createAnonymousSession(context, login, getClientState(login));
  const profile = await selectKeyProfile(session, profiles);
  const bankKeys = await obtainBankKeys(context, session, profile, trustedHashes);
  return { ...login, keyAccess: { profile, bankKeys } };
}

/** Stores `login` with a key file of its own, so that removing it deletes no other login's keys. */
export async function storeKeyFileLogin(
  context: DialogContext,
  login: KeyLogin,
  userKeys: UserKeys,
  password: string,
): Promise<void> {
  const { bankCode, bankName, address, userId, customerId, keyAccess } = login;
  const content = await writeKeyFile(
    context.keyCryptography,
    [{ bankCode, bankName, address, userId, customerId, userKeys, bankKeys: keyAccess.bankKeys }],
    { password, createdAt: context.clock.getTimestamp() },
  );
  const keyFileRef = `key-${login.id}`;
  await getEncryptedFileStore(context).put(keyFileRef, content);
  await insertLogin(context.database, { ...login, keyFileRef });
}
