import { createKeyedMutex, type KeyedMutex } from '../../utils/keyedMutex';
import { PromptQueue } from './promptQueue';

/** What all bank dialogs of the app share. */
export interface BankAccess {
  /** Admits one dialog per login ID at a time. */
  loginMutex: KeyedMutex;
  promptQueue: PromptQueue;
}

export function createBankAccess(): BankAccess {
  return { loginMutex: createKeyedMutex(), promptQueue: new PromptQueue() };
}
