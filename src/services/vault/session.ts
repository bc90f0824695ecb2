import type { OpenDatabase } from '../../database/database';
import { KontorError } from '../../domain/errors';

/** The open database and its key. */
export interface Vault {
  database: OpenDatabase;
  key: Uint8Array;
}

/** Holds the vault while the app is unlocked, outside the Redux state. */
export interface Session {
  /** Throws `unlock.locked` while the app is locked. */
  getVault(): Vault;
  setVault(vault: Vault): void;
  /** Closes the database and overwrites the key. Does nothing while the app is locked. */
  closeVault(): Promise<void>;
  /** A database finishes its queued work before it closes, and holds the file until then. */
  waitUntilClosed(): Promise<void>;
  /** Suspends auto-lock during `work`, which may take the user to another app. */
  suspendAutoLock<Result>(work: () => Promise<Result>): Promise<Result>;
  isAutoLockSuspended(): boolean;
}

export function createSession(): Session {
  let openVault: Vault | null = null;
  let closing: Promise<void> | undefined;
  let suspensionCount = 0;

  async function waitUntilClosed(): Promise<void> {
    await Promise.allSettled([closing]);
  }

  return {
    getVault() {
      if (!openVault) {
        throw new KontorError('unlock.locked', 'the vault is closed');
      }
      return openVault;
    },
    setVault(vault) {
      openVault = vault;
    },
    closeVault() {
      if (openVault) {
        openVault.key.fill(0);
        closing = openVault.database.close();
        openVault = null;
      }
      return waitUntilClosed();
    },
    waitUntilClosed,
    async suspendAutoLock(work) {
      suspensionCount++;
      try {
        return await work();
      } finally {
        suspensionCount--;
      }
    },
    isAutoLockSuspended: () => suspensionCount > 0,
  };
}
