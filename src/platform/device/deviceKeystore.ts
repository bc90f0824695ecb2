import { fromHex, toHex } from '@exodus/bytes/hex.js';
import {
  ACCESS_CONTROL,
  ACCESSIBLE,
  ERROR_CODE,
  getGenericPassword,
  hasGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
  type GetOptions,
} from 'react-native-keychain';
import { KontorError } from '../../domain/errors';
import type { BiometricPrompt, Keystore } from '../keystore';

const SERVICE = 'app.kontor.databaseKey';
const ACCOUNT_NAME = 'kontor';

function buildAccessOptions({ title, cancelLabel }: BiometricPrompt): GetOptions {
  return {
    service: SERVICE,
    accessControl: ACCESS_CONTROL.BIOMETRY_CURRENT_SET,
    authenticationPrompt: { title, cancel: cancelLabel },
  };
}

function getKeychainErrorCode(error: unknown): string | undefined {
  return (error as { code?: string }).code;
}

function convertError(error: unknown): KontorError {
  const keychainCode = getKeychainErrorCode(error);
  return new KontorError(
    keychainCode === ERROR_CODE.AUTH_CANCELED
      ? 'common.cancelled'
      : 'platform.biometricsUnavailable',
    `Keychain access failed with ${keychainCode}`,
  );
}

async function removeKey(): Promise<void> {
  await resetGenericPassword({ service: SERVICE });
}

export const deviceKeystore: Keystore = {
  hasKey: () => hasGenericPassword({ service: SERVICE }),

  removeKey,

  async saveKey(key, prompt) {
    try {
      await setGenericPassword(ACCOUNT_NAME, toHex(key), {
        ...buildAccessOptions(prompt),
        accessible: ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM,
      });
    } catch (error) {
      throw convertError(error);
    }
  },

  async loadKey(prompt) {
    try {
      const credentials = await getGenericPassword(buildAccessOptions(prompt));
      return credentials ? fromHex(credentials.password) : null;
    } catch (error) {
      switch (getKeychainErrorCode(error)) {
        case ERROR_CODE.AUTH_CANCELED:
          return null;
        case ERROR_CODE.AUTH_INVALIDATED:
          await removeKey();
          return null;
        default:
          throw convertError(error);
      }
    }
  },
};
