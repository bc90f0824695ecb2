import { updateLogin, type Login } from '../../database/loginRepository';
import { hasErrorCode, KontorError } from '../../domain/errors';
import { createKeyFileMedium } from '../../fints/security/keyFileMedium';
import { createKeyProfile } from '../../fints/security/keyProfile';
import { readKeyFile } from '../../formats/keyFile/readKeyFile';
import type { PinEntry } from '../../types/bankPrompt';
import type { UserKeys } from '../../types/keys';
import type { LoginSecurity, SecurityOptions } from '../logins/loginSecurity';
import type { DialogContext } from '../logins/runInDialog';
import { getEncryptedFileStore } from '../vault/encryptedFileStore';
import { getKeyAccess } from './keyAccess';

export async function loadKeyFile(context: DialogContext, login: Login): Promise<Uint8Array> {
  const content = login.keyFileRef && (await getEncryptedFileStore(context).get(login.keyFileRef));
  if (!content) {
    throw new KontorError('platform.fileNotFound', `key file of login ${login.id} is missing`);
  }
  return content;
}

/** An order needs no TAN, so a saved password must not authorise it. */
function findKnownPassword({ pin }: Login, options: SecurityOptions): PinEntry | undefined {
  const isSavedPasswordUsable = pin !== null && !options.sendsOrder && !options.shouldRequestPin;
  return options.pinEntry ?? (isSavedPasswordUsable ? { pin, shouldSavePin: true } : undefined);
}

/** Asks for the password until it is right or the user cancels. The bank sees no attempt. */
async function unlockKeyFile(
  context: DialogContext,
  login: Login,
  options: SecurityOptions,
): Promise<{ userKeys: UserKeys; entry: PinEntry }> {
  const content = await loadKeyFile(context, login);
  const requestPassword = (isRetry: boolean): Promise<PinEntry> =>
    context.promptQueue.requestAnswer(login.bankName, submit => ({
      kind: 'keyPassword',
      isRetry,
      isSavable: !options.sendsOrder,
      summaryRows: options.summaryRows ?? [],
      submit,
    }));

  let entry = findKnownPassword(login, options) ?? (await requestPassword(false));
  while (true) {
    try {
      // A stored key file has exactly one login.
      const [{ userKeys }] = await readKeyFile(context.keyCryptography, content, entry.pin);
      return { userKeys, entry };
    } catch (error) {
      if (!hasErrorCode(error, 'keys.wrongPassword')) {
        throw error;
      }
      entry = await requestPassword(true);
    }
  }
}

export async function openKeyFileSecurity(
  context: DialogContext,
  login: Login,
  options: SecurityOptions,
): Promise<LoginSecurity & { userKeys: UserKeys }> {
  const { database, keyCryptography: crypto } = context;
  const { userKeys, entry } = await unlockKeyFile(context, login, options);
  const medium = createKeyFileMedium(crypto, userKeys, {
    initialValue: login.signatureCounter,
    saveValue: signatureCounter => updateLogin(database, login.id, { signatureCounter }),
  });
  const enteredPinToSave = entry.shouldSavePin ? entry.pin : null;
  return {
    userKeys,
    profile: createKeyProfile({ ...getKeyAccess(login), crypto, medium }),
    pinToSave: options.sendsOrder ? login.pin : enteredPinToSave,
  };
}
