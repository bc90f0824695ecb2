import { createKeyedMutex, type KeyedMutex } from '../../utils/keyedMutex';
import { PromptQueue } from './promptQueue';

/** What all bank dialogs of the app share. */
export interface BankAccess {
  /** Admits one dialog per login ID at a time. */
  loginMutex: KeyedMutex;
  promptQueue: PromptQueue;
  /** Logins whose PIN the bank has refused. A full disk or a lock can prevent storing that. */
  deniedLoginIds: Set<string>;
}

export function createBankAccess(): BankAccess {
  return {
    loginMutex: createKeyedMutex(),
    promptQueue: new PromptQueue(),
    deniedLoginIds: new Set(),
  };
}
