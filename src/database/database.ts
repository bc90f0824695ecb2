import { KontorError } from '../domain/errors';
import type { DatabaseConnection, SqlRow, SqlValue } from '../platform/databaseDriver';

export interface Database {
  execute<Row = SqlRow>(sql: string, parameters?: readonly SqlValue[]): Promise<Row[]>;
  /**
   * Commits if `work` resolves and rolls back if it rejects. `work` must use the handle that it
   * receives: every other statement waits until the transaction ends. A nested call joins it.
   */
  runAtomically<Result>(work: (scope: Database) => Promise<Result>): Promise<Result>;
}

export interface OpenDatabase extends Database {
  changeKey(key: Uint8Array): Promise<void>;
  /** Waits for queued work. Later calls reject with `unlock.locked`. */
  close(): Promise<void>;
}

const STORAGE_FAILURE_PATTERN = /disk I\/O error|unable to open database file/;

export function translateSqlError(error: unknown): never {
  if (String(error).includes('disk is full')) {
    throw new KontorError('common.storageFull', 'SQLITE_FULL');
  }
  if (STORAGE_FAILURE_PATTERN.test(String(error))) {
    throw new KontorError('common.storageFailed', 'SQLITE_IOERR or SQLITE_CANTOPEN');
  }
  throw error;
}

/** Serialises all work on `connection`, so that no statement sees another's open transaction. */
export function createDatabase(connection: DatabaseConnection): OpenDatabase {
  let queueTail: Promise<unknown> = Promise.resolve();
  let isClosed = false;

  function enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    if (isClosed) {
      return Promise.reject(new KontorError('unlock.locked', 'the database is closed'));
    }
    const result = queueTail.then(task).catch(translateSqlError);
    queueTail = result.catch(() => undefined);
    return result;
  }

  const scope: Database = {
    execute: <Row>(sql: string, parameters?: readonly SqlValue[]) =>
      connection.execute(sql, parameters) as Promise<Row[]>,
    runAtomically: work => work(scope),
  };

  async function runTransaction<Result>(
    work: (scope: Database) => Promise<Result>,
  ): Promise<Result> {
    await connection.execute('BEGIN IMMEDIATE');
    try {
      const result = await work(scope);
      await connection.execute('COMMIT');
      return result;
    } catch (error) {
      // After a full disk or an I/O error SQLite has rolled back already, and ROLLBACK fails.
      await connection.execute('ROLLBACK').catch(() => undefined);
      throw error;
    }
  }

  return {
    execute: (sql, parameters) => enqueueTask(() => scope.execute(sql, parameters)),
    runAtomically: work => enqueueTask(() => runTransaction(work)),
    changeKey: key => enqueueTask(() => connection.changeKey(key)),
    close() {
      const closing = enqueueTask(() => connection.close());
      isClosed = true;
      return closing;
    },
  };
}
