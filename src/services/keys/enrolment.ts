import { getLogin, updateLogin } from '../../database/loginRepository';
import { hasErrorCode } from '../../domain/errors';
import { submitUserKeys } from '../../fints/dialog/keyExchange';
import { KEY_FILE_PROFILE_VERSION } from '../../fints/security/keyProfile';
import type { PinEntry } from '../../types/bankPrompt';
import type { KeyProfile, NamedKey, RsaPrivateKey } from '../../types/keys';
import { createAnonymousSession } from '../logins/createSession';
import { removeLogin } from '../logins/manageLogins';
import { getClientState, type DialogContext } from '../logins/runInDialog';
import { getKeyAccess } from './keyAccess';
import { openKeyFileSecurity } from './keyFileSecurity';
import { prepareKeyLogin, storeKeyFileLogin, type KeyLoginDetails } from './keyLogins';

const KEY_BIT_COUNT = 2048;
const ENROLMENT_PROFILES: KeyProfile[] = [
  { method: 'RAH', version: KEY_FILE_PROFILE_VERSION },
  { method: 'RDH', version: KEY_FILE_PROFILE_VERSION },
];

export type EnrolmentRequest = Omit<KeyLoginDetails, 'securityMethod'> & { password: string };

async function generateUserKey(
  { keyCryptography }: DialogContext,
  userId: string,
): Promise<NamedKey<RsaPrivateKey>> {
  const key = await keyCryptography.generateRsaKey(KEY_BIT_COUNT);
  return { userId, number: KEY_FILE_PROFILE_VERSION, version: 1, key };
}

function getPublicPart({ key: { n, e }, ...keyName }: NamedKey): NamedKey {
  return { ...keyName, key: { n, e } };
}

/** Sends the public keys of a created key file to the bank. */
export function submitKeys(
  context: DialogContext,
  loginId: string,
  pinEntry?: PinEntry,
): Promise<void> {
  return context.loginMutex.runExclusively(loginId, async () => {
    const login = await getLogin(context.database, loginId);
    const access = getKeyAccess(login);
    const { profile: security, userKeys } = await openKeyFileSecurity(context, login, { pinEntry });
    const session = { ...createAnonymousSession(context, login, getClientState(login)), security };
    await submitUserKeys(session, access.profile, userKeys);
    const enrolment = { signingKey: getPublicPart(userKeys.signing), isSubmitted: true };
    await updateLogin(context.database, loginId, { keyAccess: { ...access, enrolment } });
  });
}

/** Creates a key file, submits its keys, and returns the ID of the login that awaits activation. */
export async function createKeyFile(
  context: DialogContext,
  { password, ...details }: EnrolmentRequest,
): Promise<string> {
  const login = await prepareKeyLogin(
    context,
    { ...details, securityMethod: 'keyFile' },
    { profiles: ENROLMENT_PROFILES, trustedHashes: [] },
  );
  const userKeys = {
    signing: await generateUserKey(context, details.userId),
    encryption: await generateUserKey(context, details.userId),
  };
  const enrolment = { signingKey: getPublicPart(userKeys.signing), isSubmitted: false };
  const keyAccess = { ...login.keyAccess, enrolment };
  await storeKeyFileLogin(
    context,
    { ...login, keyAccess, status: 'awaitingActivation' },
    userKeys,
    password,
  );
  try {
    await submitKeys(context, login.id, { pin: password, shouldSavePin: false });
  } catch (error) {
    if (hasErrorCode(error, 'fints.orderRejected', 'fints.pinRejected', 'fints.accessLocked')) {
      await removeLogin(context, login.id);
      throw error;
    }
    // The bank may have the keys and would accept no others, so they stay and can be sent again.
    context.log.recordError('submitKeys', error);
  }
  return login.id;
}
