import { toHex } from '@exodus/bytes/hex.js';
import { listAccounts } from '../../database/accountRepository';
import { insertLogin } from '../../database/loginRepository';
import { KontorError } from '../../domain/errors';
import { readCardLogins, type CardLogin } from '../../fints/security/card/notepad';
import { CARD_PROFILE_VERSION, KEY_FILE_PROFILE_VERSION } from '../../fints/security/keyProfile';
import { readKeyFile } from '../../formats/keyFile/readKeyFile';
import type { PinEntry } from '../../types/bankPrompt';
import type { KeyProfile } from '../../types/keys';
import {
  connectFurtherAccounts,
  type ConnectContext,
  type ConnectOptions,
} from '../logins/connectLogin';
import { removeLogin } from '../logins/manageLogins';
import type { SyncResult } from '../sync/syncEachAccount';
import { listKeyHashes } from './bankKeys';
import { runWithCard, unlockCard } from './cardSecurity';
import { prepareKeyLogin, storeKeyFileLogin, type KeyLoginDetails } from './keyLogins';

// Neither medium states its cipher. The first profile that the bank announces is used.
const IMPORT_PROFILES: KeyProfile[] = [
  { method: 'RDH', version: KEY_FILE_PROFILE_VERSION },
  { method: 'RAH', version: KEY_FILE_PROFILE_VERSION },
];
const CARD_PROFILES: KeyProfile[] = [
  { method: 'RAH', version: CARD_PROFILE_VERSION },
  { method: 'RDH', version: CARD_PROFILE_VERSION },
];

export interface KeyTarget {
  bankCode: string;
  bankName: string;
  /** With `null`, the address in the key file or on the card is used. */
  address: string | null;
}

export interface KeyFileRequest extends KeyTarget, PinEntry {
  content: Uint8Array;
}

type MediumLogin = Pick<KeyLoginDetails, 'bankCode' | 'address' | 'userId' | 'customerId'>;

/** A medium can hold several logins. The user is asked only if several are for this bank. */
async function selectMediumLogin<Candidate extends MediumLogin>(
  { promptQueue }: ConnectContext,
  { bankCode, bankName }: KeyTarget,
  logins: Candidate[],
): Promise<Candidate> {
  const candidates = logins.filter(login => login.bankCode === bankCode);
  if (candidates.length === 0) {
    const code = logins.length === 0 ? 'keys.mediumEmpty' : 'keys.otherBank';
    const bankCodes = [...new Set(logins.map(login => login.bankCode))].join(', ');
    throw new KontorError(code, `no login for bankCode ${bankCode}`, { bankName, bankCodes });
  }
  if (candidates.length === 1) {
    return candidates[0];
  }
  const userIds = candidates.map(login => login.userId);
  const index = await promptQueue.requestAnswer<number>(bankName, submit => ({
    kind: 'keyUser',
    userIds,
    submit,
  }));
  return candidates[index];
}

function buildDetails(
  { bankCode, bankName, address }: KeyTarget,
  { userId, customerId, address: mediumAddress }: MediumLogin,
  securityMethod: KeyLoginDetails['securityMethod'],
): KeyLoginDetails {
  return {
    bankCode,
    bankName,
    userId,
    securityMethod,
    address: address ?? mediumAddress,
    customerId: customerId === userId ? null : customerId,
  };
}

/** The login is stored first, for its signature counter, and removed if it gets no account. */
async function connectFirstAccounts(
  context: ConnectContext,
  loginId: string,
  options: ConnectOptions,
): Promise<SyncResult> {
  try {
    return await connectFurtherAccounts(context, loginId, options);
  } catch (error) {
    if (!(await listAccounts(context.database)).some(account => account.loginId === loginId)) {
      await removeLogin(context, loginId);
    }
    throw error;
  }
}

/** Adds the login in an existing key file, and the accounts that the user selects. */
export async function importKeyFile(
  context: ConnectContext,
  { content, pin, shouldSavePin, ...target }: KeyFileRequest,
  options: ConnectOptions,
): Promise<SyncResult> {
  const fileLogins = await readKeyFile(context.keyCryptography, content, pin);
  const fileLogin = await selectMediumLogin(context, target, fileLogins);
  const login = await prepareKeyLogin(context, buildDetails(target, fileLogin, 'keyFile'), {
    profiles: IMPORT_PROFILES,
    trustedHashes: await listKeyHashes(context, fileLogin.bankKeys),
  });
  await storeKeyFileLogin(context, login, fileLogin.userKeys, pin);
  return connectFirstAccounts(context, login.id, { ...options, pinEntry: { pin, shouldSavePin } });
}

function checkCardLogin({ signingKeyName, areKeysSubmitted }: CardLogin): void {
  if (signingKeyName.number !== CARD_PROFILE_VERSION) {
    throw new KontorError('keys.cardUnsupported', `card has profile ${signingKeyName.number}`);
  }
  if (!areKeysSubmitted) {
    throw new KontorError('keys.cardNotSetUp', 'keys of the card were never submitted');
  }
}

/** Adds the login on a chip card, and the accounts that the user selects. */
export async function connectCard(
  context: ConnectContext,
  target: KeyTarget,
  options: ConnectOptions,
): Promise<SyncResult> {
  const { id, pin, cardLogins } = await runWithCard(context, target.bankName, async cardId => ({
    id: toHex(cardId),
    pin: await unlockCard(context, target.bankName),
    cardLogins: await readCardLogins(context.cardReader),
  }));
  const cardLogin = await selectMediumLogin(context, target, cardLogins);
  checkCardLogin(cardLogin);
  const { bankFingerprint, signingKeyName } = cardLogin;
  const login = await prepareKeyLogin(context, buildDetails(target, cardLogin, 'chipCard'), {
    profiles: CARD_PROFILES,
    trustedHashes: bankFingerprint === null ? [] : [bankFingerprint],
  });
  const keyAccess = { ...login.keyAccess, card: { id, signingKeyName } };
  await insertLogin(context.database, { ...login, keyAccess });
  const pinEntry = { pin, shouldSavePin: false };
  return connectFirstAccounts(context, login.id, { ...options, pinEntry });
}
