import initialiseSqlite from '@evolu/sqlite-wasm';
import { expose, proxy } from 'comlink';
import type { DatabaseDriver } from '../../src/platform/databaseDriver';
import { createWasmConnection } from '../sqlite/wasmConnection';

const DATABASE_PATH = '/kontor.db';

// The browser grants synchronous access to its private file system (OPFS) only to workers.
const initialisation = initialiseSqlite().then(async sqlite => {
  const filePool = await sqlite.installOpfsSAHPoolVfs({});
  // @ts-expect-error The package does not declare the functions of its cipher extension.
  sqlite.capi.sqlite3mc_vfs_create('opfs-sahpool', 0);
  return { sqlite, filePool };
});

const databaseDriver: DatabaseDriver = {
  async open(key) {
    const { sqlite } = await initialisation;
    const database = new sqlite.oo1.DB({
      filename: DATABASE_PATH,
      vfs: 'multipleciphers-opfs-sahpool',
    });
    return proxy(createWasmConnection(database, key));
  },

  async remove() {
    const { filePool } = await initialisation;
    await filePool.wipeFiles();
  },
};

expose(databaseDriver);
