import { DocumentDirectoryPath, exists, mkdir, unlink } from 'react-native-fs';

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
