import { getLogin } from '../../database/loginRepository';
import { computeFingerprint } from '../../fints/security/bankSignature';
import { writeIniLetter } from '../../formats/keyFile/writeIniLetter';
import type { SharedFile } from '../../platform/sharing';
import type { DialogContext } from '../logins/runInDialog';
import { getKeyAccess } from './keyAccess';
import { loadKeyFile } from './keyFileSecurity';

export async function exportIniLetter(
  context: DialogContext,
  loginId: string,
): Promise<SharedFile> {
  const login = await getLogin(context.database, loginId);
  const { bankName, bankCode, customerId } = login;
  const { profile, enrolment } = getKeyAccess(login);
  if (!enrolment) {
    throw new Error(`login ${loginId} has no enrolment`);
  }
  const { signingKey } = enrolment;
  const content = await writeIniLetter({
    bankName,
    bankCode,
    customerId,
    profile,
    signingKey,
    fingerprint: await computeFingerprint(context.keyCryptography, signingKey.key),
    createdAt: context.clock.getTimestamp(),
  });
  return { name: `INI-Brief-${bankCode}.pdf`, mimeType: 'application/pdf', content };
}

/** The copy is protected by the key file's own password. */
export async function exportKeyFile(context: DialogContext, loginId: string): Promise<SharedFile> {
  const login = await getLogin(context.database, loginId);
  const content = await loadKeyFile(context, login);
  return { name: `Kontor-${login.bankCode}.rdh`, mimeType: 'application/octet-stream', content };
}
