import type { Database } from '@evolu/sqlite-wasm';
import { toHex } from '@exodus/bytes/hex.js';
import type { DatabaseConnection, SqlRow } from '../../src/platform/databaseDriver';

/** Keys a freshly opened WebAssembly `database`, in the file format of SQLCipher 4. */
export function createWasmConnection(database: Database, key: Uint8Array): DatabaseConnection {
  database.exec(`PRAGMA cipher = 'sqlcipher'; PRAGMA legacy = 4; PRAGMA key = 'raw:${toHex(key)}'`);
  return {
    async execute(sql, parameters = []) {
      const bind = parameters.length > 0 ? parameters : undefined;
      return database.selectObjects(sql, bind) as SqlRow[];
    },
    async changeKey(newKey) {
      database.exec(`PRAGMA rekey = 'raw:${toHex(newKey)}'`);
    },
    async close() {
      database.close();
    },
  };
}
