import { MIN_PASSWORD_LENGTH, PBKDF2_ITERATION_COUNT } from '../../constants/security';
import { KontorError } from '../../domain/errors';
import type { AppServices } from '../../platform/appServices';

/** The salt is written last when a vault is created, so its presence marks a complete vault. */
export const SALT_FILE_NAME = 'kontor.salt';

export async function hasVault({ fileStore }: Pick<AppServices, 'fileStore'>): Promise<boolean> {
  return (await fileStore.get(SALT_FILE_NAME)) !== null;
}

export function assertPasswordLength(password: string): void {
  if ([...password].length < MIN_PASSWORD_LENGTH) {
    throw new KontorError(
      'unlock.passwordTooShort',
      `password has fewer than ${MIN_PASSWORD_LENGTH} characters`,
      { minimumLength: MIN_PASSWORD_LENGTH },
    );
  }
}

/** Derives the database key from `password` and the stored salt. */
export async function deriveVaultKey(
  { crypto, fileStore }: Pick<AppServices, 'crypto' | 'fileStore'>,
  password: string,
): Promise<Uint8Array> {
  const salt = await fileStore.get(SALT_FILE_NAME);
  if (!salt) {
    throw new KontorError('platform.fileNotFound', `${SALT_FILE_NAME} is missing`);
  }
  return crypto.deriveKey(password, salt, PBKDF2_ITERATION_COUNT);
}
