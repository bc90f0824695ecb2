import { wrap } from 'comlink';
import type { DatabaseDriver } from '../../../src/platform/databaseDriver';

/** Returns plain objects, because a Comlink proxy turns every property access into a message. */
export function createWorkerDatabaseDriver(): DatabaseDriver {
  const remoteDriver = wrap<DatabaseDriver>(new Worker('/databaseWorker.js', { type: 'module' }));
  return {
    async open(key, slot) {
      const connection = await remoteDriver.open(key, slot);
      return {
        execute: (sql, parameters) => connection.execute(sql, parameters),
        changeKey: newKey => connection.changeKey(newKey),
        close: () => connection.close(),
      };
    },
    remove: slot => remoteDriver.remove(slot),
  };
}
