import { toHex } from '@exodus/bytes/hex.js';
import { isSQLCipher, open, type DB } from '@op-engineering/op-sqlite';
import type { DatabaseConnection, DatabaseDriver, SqlRow, SqlValue } from '../databaseDriver';
import { createDataDirectory, DATA_DIRECTORY, removePath } from './dataDirectory';

const DATABASE_NAMES = { primary: 'kontor.db', secondary: 'kontor-secondary.db' };
const FILE_SUFFIXES = ['-journal', '-shm', '-wal', ''];
const KEY_BYTE_COUNT = 32;

/** SQLCipher uses this form as the key itself. Any other length would be taken as a passphrase. */
function formatRawKey(key: Uint8Array): string {
  if (key.length !== KEY_BYTE_COUNT) {
    throw new RangeError(`key must have ${KEY_BYTE_COUNT} bytes, received ${key.length}`);
  }
  return `x'${toHex(key)}'`;
}

function createConnection(database: DB): DatabaseConnection {
  let lastExecution: Promise<unknown> = Promise.resolve();

  async function execute(sql: string, parameters: readonly SqlValue[] = []): Promise<SqlRow[]> {
    const execution = database.execute(sql, [...parameters]);
    lastExecution = execution;
    return (await execution).rows as SqlRow[];
  }

  return {
    execute,

    async changeKey(key) {
      await execute(`PRAGMA rekey = "${formatRawKey(key)}"`);
    },

    async close() {
      // op-sqlite runs statements in order, and `close` interrupts those that are still running.
      await Promise.allSettled([lastExecution]);
      database.close();
    },
  };
}

export const deviceDatabaseDriver: DatabaseDriver = {
  async open(key, slot = 'primary') {
    // Without SQLCipher, op-sqlite ignores the key and writes plaintext.
    if (!isSQLCipher()) {
      throw new Error('op-sqlite has no cipher; op-sqlite.sqlcipher must be true in package.json');
    }
    const encryptionKey = formatRawKey(key);
    await createDataDirectory();
    return createConnection(
      open({ name: DATABASE_NAMES[slot], location: DATA_DIRECTORY, encryptionKey }),
    );
  },

  async remove(slot = 'primary') {
    for (const suffix of FILE_SUFFIXES) {
      await removePath(`${DATA_DIRECTORY}/${DATABASE_NAMES[slot]}${suffix}`);
    }
  },
};
