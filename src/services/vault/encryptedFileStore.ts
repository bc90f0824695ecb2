import { fromHex, toHex } from '@exodus/bytes/hex.js';
import { KEY_BYTE_COUNT } from '../../constants/security';
import { findSetting, saveSetting } from '../../database/settingsRepository';
import type { FileStore } from '../../platform/fileStore';
import type { UnlockedContext } from '../context';
import { SLOT_FILE_NAME } from './databaseSlot';
import { SALT_FILE_NAME } from './vaultKey';

type FileContext = Pick<UnlockedContext, 'database' | 'crypto' | 'fileStore'>;

/** The key is kept in the database, so that a password change does not touch the files. */
function loadFileKey({ database, crypto }: FileContext): Promise<Uint8Array> {
  return database.runAtomically(async scope => {
    const storedKey = await findSetting(scope, 'fileKey');
    if (storedKey) {
      return fromHex(storedKey);
    }
    const key = crypto.getRandomBytes(KEY_BYTE_COUNT);
    await saveSetting(scope, 'fileKey', toHex(key));
    return key;
  });
}

export async function listUserFiles(fileStore: FileStore): Promise<string[]> {
  return (await fileStore.list()).filter(name => ![SALT_FILE_NAME, SLOT_FILE_NAME].includes(name));
}

/** Returns the store for the user's files, such as statements and key files. */
export function getEncryptedFileStore(context: FileContext): FileStore {
  const { crypto, fileStore } = context;
  return {
    async put(name, content) {
      await fileStore.put(name, await crypto.encrypt(await loadFileKey(context), content));
    },
    async get(name) {
      const sealedData = await fileStore.get(name);
      return sealedData && crypto.decrypt(await loadFileKey(context), sealedData);
    },
    remove: name => fileStore.remove(name),
    list: () => listUserFiles(fileStore),
  };
}
