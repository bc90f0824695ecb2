export type SqlValue = string | number | null;
export type SqlRow = Record<string, SqlValue>;

export interface DatabaseConnection {
  /** Runs one statement with positional parameters. Rejects with SQLite's own message. */
  execute(sql: string, parameters?: readonly SqlValue[]): Promise<SqlRow[]>;
  /** Re-encrypts the file with the raw 32-byte `key` in one SQL transaction. */
  changeKey(key: Uint8Array): Promise<void>;
  close(): Promise<void>;
}

/** Access to the app's one SQLCipher database file. */
export interface DatabaseDriver {
  /**
   * Opens or creates the file with the raw 32-byte `key`. Rejects if the driver has no cipher.
   * With a wrong key, this call or the first read rejects with "file is not a database".
   */
  open(key: Uint8Array): Promise<DatabaseConnection>;
  /** Deletes the file and its journal, if they exist. The connection must be closed. */
  remove(): Promise<void>;
}
