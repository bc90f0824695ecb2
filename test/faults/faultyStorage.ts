export const IO_ERROR = 'disk I/O error';
export const DISK_FULL = 'database or disk is full';

const WRITE_PATTERN = /\b(INSERT|UPDATE|DELETE|REPLACE|CREATE|ALTER|DROP)\b/;

/** Wraps the database driver and the file store of `services`. `faults` makes them fail. */
export function createFaultyStorage(services) {
  let beforeStatement = async _sql => {};
  let beforeFileWrite = () => {};
  let rekeyOutcome = 'success';
  let connectionCount = 0;
  let faultCount = 0;

  function throwFault(message) {
    faultCount++;
    throw new Error(message);
  }

  function createCountdown(index, message) {
    let nextIndex = 0;
    return () => nextIndex++ === index && throwFault(message);
  }

  function wrapConnection(connection) {
    let hasMixedKeys = false;
    connectionCount++;
    return {
      async execute(sql, parameters) {
        // SQLite ends a transaction even if its ROLLBACK reports an error.
        if (sql !== 'ROLLBACK') {
          await beforeStatement(sql);
        }
        // After a failed rekey, SQLCipher writes pages with the new key into a file with the old.
        if (hasMixedKeys && WRITE_PATTERN.test(sql)) {
          throw new Error('database disk image is malformed');
        }
        return connection.execute(sql, parameters);
      },
      async changeKey(key) {
        hasMixedKeys = rekeyOutcome !== 'success';
        if (rekeyOutcome === 'success') {
          await connection.changeKey(key);
        } else if (rekeyOutcome === 'reported failure') {
          throwFault('An error occurred with PRAGMA key or rekey.');
        }
      },
      async close() {
        await connection.close();
        connectionCount--;
      },
    };
  }

  const databaseDriver = {
    ...services.databaseDriver,
    async open(key, slot) {
      // The test driver takes no file locks, so it would admit a second writer.
      if (connectionCount > 0) {
        throw new Error('database is locked');
      }
      return wrapConnection(await services.databaseDriver.open(key, slot));
    },
  };

  const fileStore = {
    ...services.fileStore,
    async put(name, content) {
      beforeFileWrite();
      await services.fileStore.put(name, content);
    },
  };

  const faults = {
    failStatement(index) {
      beforeStatement = createCountdown(index, IO_ERROR);
    },
    failFileWrite(index) {
      beforeFileWrite = createCountdown(index, DISK_FULL);
    },
    /** `outcome` is `reported failure` or `silent failure`. SQLCipher 4.21 has both. */
    failRekey(outcome) {
      rekeyOutcome = outcome;
    },
    fillDisk() {
      beforeStatement = sql => WRITE_PATTERN.test(sql) && throwFault(DISK_FULL);
      beforeFileWrite = () => throwFault(DISK_FULL);
    },
    interceptStatements(listener) {
      beforeStatement = listener;
    },
    /** Ends all faults, and returns whether one has occurred since the last call. */
    reset() {
      const hasOccurred = faultCount > 0;
      beforeStatement = beforeFileWrite = () => {};
      rekeyOutcome = 'success';
      faultCount = 0;
      return hasOccurred;
    },
  };

  return { databaseDriver, fileStore, faults };
}
