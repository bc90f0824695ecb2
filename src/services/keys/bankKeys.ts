import { getLogin, updateLogin } from '../../database/loginRepository';
import type { AnonymousSession } from '../../fints/dialog/bankSession';
import { fetchBankKeys, KEY_PURPOSES } from '../../fints/dialog/keyExchange';
import { computeFingerprint } from '../../fints/security/bankSignature';
import type { BankKeys, KeyFingerprint, KeyProfile } from '../../types/keys';
import { createAnonymousSession } from '../logins/createSession';
import { getClientState, type DialogContext } from '../logins/runInDialog';
import { getKeyAccess } from './keyAccess';

async function listFingerprints(
  { keyCryptography }: DialogContext,
  bankKeys: BankKeys | null,
): Promise<KeyFingerprint[]> {
  const fingerprints: KeyFingerprint[] = [];
  for (const purpose of KEY_PURPOSES) {
    const key = bankKeys?.[purpose]?.key;
    if (key) {
      fingerprints.push({ purpose, hash: await computeFingerprint(keyCryptography, key) });
    }
  }
  return fingerprints;
}

export async function listKeyHashes(
  context: DialogContext,
  bankKeys: BankKeys | null,
): Promise<string[]> {
  return (await listFingerprints(context, bankKeys)).map(({ hash }) => hash);
}

/**
 * Fetches the bank's keys. The user confirms them unless they match `trustedHashes`, which come
 * from the key file or the card. A missing key is a mismatch, because it would disable a check.
 */
export async function obtainBankKeys(
  context: DialogContext,
  session: AnonymousSession,
  profile: KeyProfile,
  trustedHashes: string[],
): Promise<BankKeys> {
  const { bankKeys, isSigned } = await fetchBankKeys(context.keyCryptography, session, profile);
  const allFingerprints = await listFingerprints(context, bankKeys);
  const fingerprints = allFingerprints.filter(({ purpose }) => !isSigned || purpose === 'signing');
  const isTrusted =
    fingerprints.every(({ hash }) => trustedHashes.includes(hash)) &&
    trustedHashes.every(trustedHash => allFingerprints.some(({ hash }) => hash === trustedHash));
  if (!isTrusted) {
    const hasChanged = trustedHashes.length > 0;
    await context.promptQueue.requestAnswer<void>(session.bankName, submit => ({
      kind: 'bankKey',
      fingerprints,
      hasChanged,
      submit,
    }));
  }
  return bankKeys;
}

/** Adopts the bank's current keys, after the user has confirmed any that changed. */
export function renewBankKeys(context: DialogContext, loginId: string): Promise<void> {
  return context.loginMutex.runExclusively(loginId, async () => {
    const login = await getLogin(context.database, loginId);
    const access = getKeyAccess(login);
    const session = createAnonymousSession(context, login, getClientState(login));
    const trustedHashes = await listKeyHashes(context, access.bankKeys);
    const bankKeys = await obtainBankKeys(context, session, access.profile, trustedHashes);
    await updateLogin(context.database, loginId, { keyAccess: { ...access, bankKeys } });
  });
}
