import type { FileStore } from '../../../src/platform/fileStore';

async function openDirectory(): Promise<FileSystemDirectoryHandle> {
  const rootDirectory = await navigator.storage.getDirectory();
  return rootDirectory.getDirectoryHandle('files', { create: true });
}

async function listFileNames(): Promise<string[]> {
  const names: string[] = [];
  for await (const name of (await openDirectory()).keys()) {
    names.push(name);
  }
  return names;
}

export const browserFileStore: FileStore = {
  list: listFileNames,

  async put(name, content) {
    const handle = await (await openDirectory()).getFileHandle(name, { create: true });
    const stream = await handle.createWritable();
    await stream.write(content.slice());
    await stream.close();
  },

  async get(name) {
    if (!(await listFileNames()).includes(name)) {
      return null;
    }
    const handle = await (await openDirectory()).getFileHandle(name);
    const file = await handle.getFile();
    return new Uint8Array(await file.arrayBuffer());
  },

  async remove(name) {
    if ((await listFileNames()).includes(name)) {
      await (await openDirectory()).removeEntry(name);
    }
  },
};
