/** An in-memory react-native-fs that fails where the iOS implementation fails. Contents are base64. */
export const files = new Map<string, string>();

export const CachesDirectoryPath = '/caches';
export const DocumentDirectoryPath = '/documents';

function listPaths(path: string): string[] {
  return [...files.keys()].filter(filePath => filePath === path || filePath.startsWith(`${path}/`));
}

function assertExists(path: string): void {
  if (listPaths(path).length === 0) {
    throw new Error(`ENOENT: ${path}`);
  }
}

export const mkdir = jest.fn(async () => {});

export const getFSInfo = jest.fn(async () => ({ freeSpace: 2 ** 30, totalSpace: 2 ** 36 }));

export const writeFile = jest.fn(async (path: string, content: string) => {
  files.set(path, content);
});

export async function exists(path: string) {
  return listPaths(path).length > 0;
}

export async function readdir(path: string) {
  return listPaths(path).map(filePath => filePath.slice(path.length + 1));
}

export async function readFile(path: string) {
  assertExists(path);
  return files.get(path);
}

export async function stat(path: string) {
  return { size: Buffer.byteLength(await readFile(path), 'base64') };
}

export async function unlink(path: string) {
  assertExists(path);
  listPaths(path).forEach(filePath => files.delete(filePath));
}

export async function moveFile(sourcePath: string, targetPath: string) {
  if (files.has(targetPath)) {
    throw new Error(`EEXIST: ${targetPath}`);
  }
  files.set(targetPath, await readFile(sourcePath));
  files.delete(sourcePath);
}
