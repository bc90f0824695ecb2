import initialiseSqlite from '@evolu/sqlite-wasm';
import { expose, proxy } from 'comlink';
import type { DatabaseDriver } from '../../src/platform/databaseDriver';
import { createWasmConnection } from '../sqlite/wasmConnection';

const DATABASE_PATHS = { primary: '/kontor.db', secondary: '/kontor-secondary.db' };

// The browser grants synchronous access to its private file system (OPFS) only to workers.
const initialisation = initialiseSqlite().then(async sqlite => {
  const filePool = await sqlite.installOpfsSAHPoolVfs({});
  // @ts-expect-error The package does not declare the functions of its cipher extension.
  sqlite.capi.sqlite3mc_vfs_create('opfs-sahpool', 0);
  return { sqlite, filePool };
});

const databaseDriver: DatabaseDriver = {
  async open(key, slot = 'primary') {
    const { sqlite } = await initialisation;
    const database = new sqlite.oo1.DB({
      filename: DATABASE_PATHS[slot],
      vfs: 'multipleciphers-opfs-sahpool',
    });
    return proxy(createWasmConnection(database, key));
  },

  async remove(slot = 'primary') {
    const { filePool } = await initialisation;
    filePool.unlink(DATABASE_PATHS[slot]);
    filePool.unlink(`${DATABASE_PATHS[slot]}-journal`);
  },
};

expose(databaseDriver);
