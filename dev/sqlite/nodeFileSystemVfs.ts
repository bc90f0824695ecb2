import fs from 'node:fs';
import type { Sqlite3Static } from '@evolu/sqlite-wasm';

const VFS_NAME = 'node-fs';
const SECTOR_SIZE = 4096;
const MAX_PATH_LENGTH = 1024;
/** `sqlite3_file` holds one pointer, to its I/O methods. */
const FILE_STRUCT_SIZE = 8;

/** Maps `sqlite3_file` pointers to file descriptors. */
const fileDescriptors: Record<number, number> = {};

/** SQLite tests callbacks with `instanceof Function`, which those from a Jest sandbox would fail. */
function adoptCallbacks<Methods>(sqlite: Sqlite3Static, methods: object): Methods {
  for (const method of Object.values(methods)) {
    Object.setPrototypeOf(method, Object.getPrototypeOf(sqlite.vfs.installVfs));
  }
  return methods as Methods;
}

function installIoMethods(sqlite: Sqlite3Static): number {
  const { capi, wasm, vfs } = sqlite;
  const struct = Object.assign(new capi.sqlite3_io_methods(), { $iVersion: 1 });
  const methods = {
    xRead(file: number, buffer: number, byteCount: number, offset: number) {
      const target = wasm.heap8u().subarray(buffer, buffer + byteCount);
      const readCount = fs.readSync(fileDescriptors[file], target, 0, byteCount, Number(offset));
      target.fill(0, readCount);
      return readCount === byteCount ? capi.SQLITE_OK : capi.SQLITE_IOERR_SHORT_READ;
    },
    xWrite(file: number, buffer: number, byteCount: number, offset: number) {
      fs.writeSync(fileDescriptors[file], wasm.heap8u(), buffer, byteCount, Number(offset));
      return capi.SQLITE_OK;
    },
    xTruncate(file: number, size: number) {
      fs.ftruncateSync(fileDescriptors[file], Number(size));
      return capi.SQLITE_OK;
    },
    xSync(file: number) {
      fs.fdatasyncSync(fileDescriptors[file]);
      return capi.SQLITE_OK;
    },
    xFileSize(file: number, result: number) {
      wasm.poke(result, fs.fstatSync(fileDescriptors[file]).size, 'i64');
      return capi.SQLITE_OK;
    },
    xClose(file: number) {
      fs.closeSync(fileDescriptors[file]);
      return capi.SQLITE_OK;
    },
    // Each file has one connection, so there is no locking.
    xLock: () => capi.SQLITE_OK,
    xUnlock: () => capi.SQLITE_OK,
    xCheckReservedLock(_file: number, result: number) {
      wasm.poke32(result, 0);
      return capi.SQLITE_OK;
    },
    xFileControl: () => capi.SQLITE_NOTFOUND,
    xSectorSize: () => SECTOR_SIZE,
    xDeviceCharacteristics: () => 0,
  };
  vfs.installVfs({ io: { struct, methods: adoptCallbacks(sqlite, methods) } });
  return struct.pointer;
}

/**
 * Lets the WebAssembly build of SQLite use real files under Node, instead of its in-memory file
 * system. Returns the name of the encrypting VFS.
 */
export function installNodeFileSystemVfs(sqlite: Sqlite3Static): string {
  const { capi, wasm, vfs } = sqlite;
  const ioMethods = installIoMethods(sqlite);
  const readPath = (pointer: number): string => wasm.cstrToJs(pointer) ?? '';
  const struct = Object.assign(new capi.sqlite3_vfs(), {
    $iVersion: 1,
    $szOsFile: FILE_STRUCT_SIZE,
    $mxPathname: MAX_PATH_LENGTH,
  });
  const methods = {
    xOpen(_vfs: number, path: number, file: number) {
      fileDescriptors[file] = fs.openSync(
        readPath(path),
        fs.constants.O_RDWR | fs.constants.O_CREAT,
      );
      wasm.pokePtr(file, ioMethods);
      return capi.SQLITE_OK;
    },
    xDelete(_vfs: number, path: number) {
      fs.rmSync(readPath(path), { force: true });
      return capi.SQLITE_OK;
    },
    xAccess(_vfs: number, path: number, _flags: number, result: number) {
      wasm.poke32(result, Number(fs.existsSync(readPath(path))));
      return capi.SQLITE_OK;
    },
    xFullPathname(_vfs: number, path: number, capacity: number, result: number) {
      wasm.cstrncpy(result, path, capacity);
      return capi.SQLITE_OK;
    },
    xGetLastError: () => capi.SQLITE_OK,
  };
  vfs.installVfs({ vfs: { struct, methods: adoptCallbacks(sqlite, methods), name: VFS_NAME } });
  // The package's declarations omit the functions of SQLite3 Multiple Ciphers.
  const cipherApi = capi as unknown as { sqlite3mc_vfs_create(name: string, asDefault: 0): void };
  cipherApi.sqlite3mc_vfs_create(VFS_NAME, 0);
  return `multipleciphers-${VFS_NAME}`;
}
