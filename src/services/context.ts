import type { Database } from '../database/database';
import { createDiagnosticLog, type DiagnosticLog } from '../domain/diagnosticLog';
import type { AppServices } from '../platform/appServices';
import { createBankAccess, type BankAccess } from './logins/bankAccess';
import { PromptQueue } from './logins/promptQueue';
import { createSession, type Session } from './vault/session';

/** What use cases can reach while the app is locked. Each one picks the members that it needs. */
export interface AppContext extends AppServices, BankAccess {
  log: DiagnosticLog;
  session: Session;
}

export interface UnlockedContext extends AppContext {
  database: Database;
}

export function createAppContext(services: AppServices): AppContext {
  return {
    ...services,
    ...createBankAccess(),
    log: createDiagnosticLog(services.clock.getTimestamp),
    session: createSession(),
  };
}

/** Throws `unlock.locked` while the app is locked. */
export function getUnlockedContext(context: AppContext): UnlockedContext {
  return { ...context, database: context.session.getVault().database };
}

/**
 * Cancels every present and future prompt of the running dialogs. They keep the queue of their
 * `UnlockedContext`, and later dialogs get a new one.
 */
export function discardPrompts(context: AppContext): void {
  const { promptQueue } = context;
  context.promptQueue = new PromptQueue();
  promptQueue.cancelAll();
  promptQueue.subscribe(() => promptQueue.cancelAll());
}
