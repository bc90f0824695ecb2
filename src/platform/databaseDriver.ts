export type SqlValue = string | number | null;
export type SqlRow = Record<string, SqlValue>;

export interface DatabaseConnection {
  /** Runs one statement with positional parameters. Rejects with SQLite's own message. */
  execute(sql: string, parameters?: readonly SqlValue[]): Promise<SqlRow[]>;
  /** Re-encrypts the file with the raw 32-byte `key`, all or nothing. A driver can fail silently. */
  changeKey(key: Uint8Array): Promise<void>;
  close(): Promise<void>;
}

/** The database is one of two files, so that a restore can fill the other before it takes over. */
export type DatabaseSlot = 'primary' | 'secondary';

/** Access to the app's SQLCipher database file. `slot` defaults to `primary`. */
export interface DatabaseDriver {
  /**
   * Opens or creates the file with the raw 32-byte `key`. Rejects if the driver has no cipher.
   * With a wrong key, this call or the first read rejects with "file is not a database".
   */
  open(key: Uint8Array, slot?: DatabaseSlot): Promise<DatabaseConnection>;
  /** Deletes the file and its journal, if they exist. The connection must be closed. */
  remove(slot?: DatabaseSlot): Promise<void>;
}
