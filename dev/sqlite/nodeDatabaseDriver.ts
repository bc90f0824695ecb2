import fs from 'node:fs';
import type { Database } from '@evolu/sqlite-wasm';
import type { DatabaseDriver } from '../../src/platform/databaseDriver';
import { installNodeFileSystemVfs } from './nodeFileSystemVfs';
import { createWasmConnection } from './wasmConnection';

type OpenFile = (filePath: string) => Database;

async function loadSqlite(): Promise<OpenFile> {
  // Node's own `require`: Jest's cannot load this ES module.
  const nodeRequire = process.getBuiltinModule('module').createRequire(__filename);
  const sqliteModule: typeof import('@evolu/sqlite-wasm') = nodeRequire('@evolu/sqlite-wasm');
  const sqlite = await sqliteModule.default();
  // A failed statement throws anyway; by default it is also logged.
  Object.assign(sqlite.config, { warn: () => {} });
  const vfs = installNodeFileSystemVfs(sqlite);
  return filePath => new sqlite.oo1.DB({ filename: filePath, flags: 'c', vfs });
}

let sqliteLoading: Promise<OpenFile> | undefined;

/** The driver for tests and benchmarks: an SQLCipher file at the absolute `filePath`. */
export function createNodeDatabaseDriver(filePath: string): DatabaseDriver {
  const filePaths = { primary: filePath, secondary: `${filePath}.secondary` };
  return {
    async open(key, slot = 'primary') {
      sqliteLoading ??= loadSqlite();
      const openFile = await sqliteLoading;
      return createWasmConnection(openFile(filePaths[slot]), key);
    },
    async remove(slot = 'primary') {
      fs.rmSync(filePaths[slot], { force: true });
      fs.rmSync(`${filePaths[slot]}-journal`, { force: true });
    },
  };
}
