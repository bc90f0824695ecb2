import { openDatabase } from '../../database/openDatabase';
import { hasErrorCode, KontorError } from '../../domain/errors';
import type { BiometricPrompt } from '../../platform/keystore';
import type { AppContext } from '../context';
import { getActiveSlot } from './databaseSlot';
import { clearFailures, limitPasswordAttempts } from './lockout';
import { deriveVaultKey } from './vaultKey';

async function openVaultWithKey(context: AppContext, key: Uint8Array): Promise<void> {
  await context.session.waitUntilClosed();
  const database = await openDatabase(context.databaseDriver, key, await getActiveSlot(context));
  context.session.setVault({ database, key });
}

export function openVaultWithPassword(context: AppContext, password: string): Promise<void> {
  return limitPasswordAttempts(context, async () =>
    openVaultWithKey(context, await deriveVaultKey(context, password)),
  );
}

/** Returns `false` if the user cancels the prompt. */
export async function openVaultWithBiometrics(
  context: AppContext,
  prompt: BiometricPrompt,
): Promise<boolean> {
  const key = await context.keystore.loadKey(prompt);
  if (!key) {
    return false;
  }
  try {
    await openVaultWithKey(context, key);
  } catch (error) {
    if (hasErrorCode(error, 'unlock.wrongPassword')) {
      await context.keystore.removeKey();
      throw new KontorError('unlock.biometricKeyInvalid', 'the stored key is outdated');
    }
    throw error;
  }
  await clearFailures(context);
  return true;
}
