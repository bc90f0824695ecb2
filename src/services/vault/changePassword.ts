import { KontorError } from '../../domain/errors';
import type { AppContext } from '../context';
import { limitPasswordAttempts } from './lockout';
import { assertPasswordLength, deriveVaultKey } from './vaultKey';

/** Rejects with `unlock.wrongPassword` unless `password` is that of the open vault. */
export function verifyPassword(context: AppContext, password: string): Promise<void> {
  return limitPasswordAttempts(context, async () => {
    const derivedKey = await deriveVaultKey(context, password);
    const { key } = context.session.getVault();
    if (!derivedKey.every((byte, index) => byte === key[index])) {
      throw new KontorError('unlock.wrongPassword', 'password does not derive the vault key');
    }
  });
}

/**
 * Re-encrypts the database and removes the old key from the keystore. The salt stays the same, so
 * the change is one SQL transaction: after a crash exactly one of the passwords opens everything.
 */
export async function changePassword(
  context: AppContext,
  currentPassword: string,
  newPassword: string,
): Promise<void> {
  assertPasswordLength(newPassword);
  await verifyPassword(context, currentPassword);
  const key = await deriveVaultKey(context, newPassword);
  const vault = context.session.getVault();
  await context.session.suspendAutoLock(() => vault.database.changeKey(key));
  vault.key.fill(0);
  vault.key = key;
  // The password has changed either way, and the next biometric unlock removes an outdated key.
  await context.keystore.removeKey().catch(error => context.log.recordError('removeKey', error));
}
