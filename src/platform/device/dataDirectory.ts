import { toBase64 } from '@exodus/bytes/base64.js';
import {
  DocumentDirectoryPath,
  exists,
  getFSInfo,
  mkdir,
  unlink,
  writeFile,
} from 'react-native-fs';
import { KontorError } from '../../domain/errors';

/** A file system refuses writes before its free space reaches zero. */
const RESERVED_BYTE_COUNT = 10 * 1024 * 1024;

/** Holds the database and the `FileStore`. */
export const DATA_DIRECTORY = `${DocumentDirectoryPath}/kontor`;

/** The option applies to iOS; on Android the manifest excludes all app data from backups. */
export function createDataDirectory(): Promise<void> {
  return mkdir(DATA_DIRECTORY, { NSURLIsExcludedFromBackupKey: true });
}

/** Deletes a file or a directory tree, if it exists. */
export async function removePath(path: string): Promise<void> {
  if (await exists(path)) {
    await unlink(path);
  }
}

/** On iOS, react-native-fs reports every failed write as ENOENT, so the free space tells the cause. */
export async function writeBytes(path: string, content: Uint8Array): Promise<void> {
  try {
    await writeFile(path, toBase64(content), 'base64');
  } catch (error) {
    const { freeSpace } = await getFSInfo();
    throw freeSpace < content.length + RESERVED_BYTE_COUNT
      ? new KontorError(
          'common.storageFull',
          `content has ${content.length} bytes, ${freeSpace} are free`,
        )
      : error;
  }
}
