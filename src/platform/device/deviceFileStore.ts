import { fromBase64 } from '@exodus/bytes/base64.js';
import { exists, mkdir, moveFile, readdir, readFile } from 'react-native-fs';
import type { FileStore } from '../fileStore';
import { createDataDirectory, DATA_DIRECTORY, removePath, writeBytes } from './dataDirectory';

// On iOS `moveFile` does not replace an existing file, so a replacement cannot be one rename.
// New content is written to PARTIAL_PATH, renamed into STAGING_DIRECTORY once it is complete, and
// then replaces the stored file. After a crash, the last step is repeated.
const PARTIAL_PATH = `${DATA_DIRECTORY}/partial`;
const STAGING_DIRECTORY = `${DATA_DIRECTORY}/staging`;
const FILE_DIRECTORY = `${DATA_DIRECTORY}/files`;

function resolveFilePath(directory: string, name: string): string {
  if (!/^[\w-][\w.-]*$/.test(name)) {
    throw new RangeError(`name must be a plain file name, received "${name}"`);
  }
  return `${directory}/${name}`;
}

async function commitStagedFiles(): Promise<void> {
  for (const name of await readdir(STAGING_DIRECTORY)) {
    const filePath = resolveFilePath(FILE_DIRECTORY, name);
    await removePath(filePath);
    await moveFile(resolveFilePath(STAGING_DIRECTORY, name), filePath);
  }
}

async function prepareDirectories(): Promise<void> {
  await createDataDirectory();
  await mkdir(STAGING_DIRECTORY);
  await mkdir(FILE_DIRECTORY);
  await commitStagedFiles();
}

export function createDeviceFileStore(): FileStore {
  let lastOperation: Promise<unknown> = Promise.resolve();

  function runExclusively<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = Promise.allSettled([lastOperation]).then(prepareDirectories).then(operation);
    lastOperation = result;
    return result;
  }

  return {
    put: (name, content) =>
      runExclusively(async () => {
        const stagingPath = resolveFilePath(STAGING_DIRECTORY, name);
        await removePath(PARTIAL_PATH);
        await writeBytes(PARTIAL_PATH, content);
        await moveFile(PARTIAL_PATH, stagingPath);
        await commitStagedFiles();
      }),

    get: name =>
      runExclusively(async () => {
        const filePath = resolveFilePath(FILE_DIRECTORY, name);
        return (await exists(filePath)) ? fromBase64(await readFile(filePath, 'base64')) : null;
      }),

    remove: name => runExclusively(() => removePath(resolveFilePath(FILE_DIRECTORY, name))),

    list: () => runExclusively(() => readdir(FILE_DIRECTORY)),
  };
}
