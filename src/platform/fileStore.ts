/** Files in the app's private storage, beside the database and excluded from OS backups. */
export interface FileStore {
  /** `name` is a plain file name. After a crash the file has its old or its new content. */
  put(name: string, content: Uint8Array): Promise<void>;
  /** Returns `null` if there is no such file. */
  get(name: string): Promise<Uint8Array | null>;
  /** Does nothing if there is no such file. */
  remove(name: string): Promise<void>;
  /** Returns the names of all files that were stored with `put`. */
  list(): Promise<string[]>;
}
