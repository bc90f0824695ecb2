import { KontorError } from '../../domain/errors';
import { buildPublicKey, getExponent, getModulus } from '../../domain/rsaKeys';
import type { KeyCryptography } from '../../platform/keyCryptography';
import type { BankKeys, KeyProfile, KeyPurpose, NamedKey } from '../../types/keys';
import { verifyBankSignature } from '../security/bankSignature';
import { HIISA, HISHV, HKISA, HKSAK, KEY_TYPES } from '../segments/keyExchange';
import type { Segment } from '../syntax/segment';
import { createSyntaxError } from '../syntax/syntaxError';
import { runAnonymousDialog } from './anonymousDialog';
import type { AnonymousSession, BankSession } from './bankSession';
import { buildIdentification, runSingleMessageDialog } from './openDialog';

export const KEY_PURPOSES: KeyPurpose[] = ['encryption', 'signing'];

const KEY_REQUEST = { relation: 2, functionType: 124 };
const KEY_SUBMISSION = { relation: 2, functionType: 112 };
/** Asks for the current key, whatever its name. */
const UNKNOWN_KEY_NAME = { userId: '999', number: 999, version: 999 };
const RSA_KEY_FORMAT = { algorithm: 10, modulusTag: 12, exponentTag: 13 };
const KEY_USAGES = { signing: { usage: 6, mode: 19 }, encryption: { usage: 5, mode: 2 } };

/** Returns the first of `candidates` that the bank announces. */
export async function selectKeyProfile(
  session: AnonymousSession,
  candidates: KeyProfile[],
): Promise<KeyProfile> {
  const { segments } = await runAnonymousDialog(session);
  const offers = HISHV.decodeFirst(segments)?.profiles ?? [];
  const profile = candidates.find(({ method, version }) =>
    offers.some(offer => offer.method === method && offer.versions.includes(version)),
  );
  if (!profile) {
    const profiles = candidates.map(({ method, version }) => `${method}-${version}`).join(', ');
    throw new KontorError('keys.profileNotOffered', `HISHV lists none of ${profiles}`, {
      bankName: session.bankName,
      profiles,
    });
  }
  return profile;
}

function findBankKey(segments: Segment[], purpose: KeyPurpose): NamedKey | null {
  const values = HIISA.decodeAll(segments).find(
    ({ keyName }) => keyName.type === KEY_TYPES[purpose],
  );
  if (!values) {
    return null;
  }
  const { userId, number, version } = values.keyName;
  const { modulus, exponent } = values.publicKey;
  return { userId, number, version, key: buildPublicKey(modulus, exponent) };
}

/**
 * Fetches the bank's keys over an unprotected dialog, so the caller must check their fingerprints.
 * If `isSigned` is set, the signing key authenticates the encryption key.
 */
export async function fetchBankKeys(
  crypto: KeyCryptography,
  session: AnonymousSession,
  profile: KeyProfile,
): Promise<{ bankKeys: BankKeys; isSigned: boolean }> {
  const { bankCode } = session.state;
  const requests = KEY_PURPOSES.map(purpose =>
    HKISA.encode({
      ...KEY_REQUEST,
      profile,
      keyName: { ...UNKNOWN_KEY_NAME, bankCode, type: KEY_TYPES[purpose] },
    }),
  );
  const { segments, bytes } = await runAnonymousDialog(session, requests);
  const encryption = findBankKey(segments, 'encryption');
  const signing = findBankKey(segments, 'signing');
  if (!encryption) {
    throw createSyntaxError('response to HKISA has no encryption key');
  }
  const isSigned = signing !== null && (await verifyBankSignature(crypto, signing.key, bytes));
  return { bankKeys: { encryption, signing }, isSigned };
}

/** Sends the user's public keys. The bank activates them after it has received the INI letter. */
export async function submitUserKeys(
  session: BankSession,
  profile: KeyProfile,
  keys: Record<KeyPurpose, NamedKey>,
): Promise<void> {
  const submissions = KEY_PURPOSES.map(purpose => {
    const { key, ...keyName } = keys[purpose];
    return HKSAK.encode({
      ...KEY_SUBMISSION,
      profile,
      keyName: { ...keyName, bankCode: session.state.bankCode, type: KEY_TYPES[purpose] },
      publicKey: {
        ...RSA_KEY_FORMAT,
        ...KEY_USAGES[purpose],
        modulus: getModulus(key),
        exponent: getExponent(key),
      },
    });
  });
  // The bank does not encrypt for a key that is not active. The copy of the session discards
  // whatever state this unprotected response carries.
  const security = { ...session.security, verify: async () => true };
  await runSingleMessageDialog({ ...session, security }, [
    buildIdentification(session),
    ...submissions,
  ]);
}
