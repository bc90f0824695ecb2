import { toHex } from '@exodus/bytes/hex.js';
import { insertStatement, listStatements } from '../../database/statementRepository';
import { getLocalDate } from '../../domain/dates';
import { describeError, type ErrorDescriptor, hasErrorCode } from '../../domain/errors';
import type { Dialog } from '../../fints/dialog/dialog';
import { type DeliveredStatement, fetchStatements } from '../../fints/jobs/fetchStatements';
import type { ProgressOptions } from '../../formats/progress';
import type { Account } from '../../types/account';
import type { PdfStatement } from '../../types/pdfStatement';
import { groupBy } from '../../utils/collections';
import { generateId } from '../../utils/ids';
import type { UnlockedContext } from '../context';
import { getAccountReference } from '../logins/discoverAccounts';
import { runInDialog } from '../logins/runInDialog';
import { getEncryptedFileStore } from '../vault/encryptedFileStore';
import { listStatementAccounts } from './statementAccounts';

export interface StatementSyncResult {
  newCount: number;
  /** `name` is that of the account, or of the bank if the whole dialog failed. */
  failures: { name: string; error: ErrorDescriptor }[];
}

async function buildStatement(
  { clock, crypto }: UnlockedContext,
  accountId: string,
  { content, year, number, period }: DeliveredStatement,
): Promise<PdfStatement> {
  const fetchedAt = clock.getTimestamp();
  return {
    id: generateId(),
    accountId,
    year: year ?? Number((period?.endDate ?? getLocalDate(fetchedAt)).slice(0, 4)),
    number,
    period,
    fileRef: `statement-${accountId}-${toHex(await crypto.computeSha256(content))}`,
    isRead: false,
    fetchedAt,
  };
}

/** A bank may render a statement anew for each delivery, so the content alone does not decide. */
function hasSameHeading(first: PdfStatement, second: PdfStatement): boolean {
  return (
    (first.number !== null || first.period !== null) &&
    first.year === second.year &&
    first.number === second.number &&
    first.period?.endDate === second.period?.endDate
  );
}

async function syncAccountStatements(
  context: UnlockedContext,
  dialog: Dialog,
  account: Account,
  onStored: () => void,
): Promise<void> {
  const unmatched = await listStatements(context.database, account.id);
  const storedFileRefs = new Set(unmatched.map(statement => statement.fileRef));
  await fetchStatements(dialog, getAccountReference(account), async delivered => {
    const statement = await buildStatement(context, account.id, delivered);
    // Each stored statement matches once, so an enclosure with its statement's number is kept.
    const matchIndex = unmatched.findIndex(stored => hasSameHeading(stored, statement));
    if (matchIndex >= 0) {
      unmatched.splice(matchIndex, 1);
    } else if (!storedFileRefs.has(statement.fileRef)) {
      await getEncryptedFileStore(context).put(statement.fileRef, delivered.content);
      await insertStatement(context.database, statement);
      storedFileRefs.add(statement.fileRef);
      onStored();
    }
  });
}

/**
 * Fetches the new statements of `accountId`, or of all accounts, in one dialog per login.
 * A failure is reported in the result and does not stop the others; cancelling does.
 */
export async function syncStatements(
  context: UnlockedContext,
  { accountId, onProgress }: ProgressOptions & { accountId?: string } = {},
): Promise<StatementSyncResult> {
  const accounts = (await listStatementAccounts(context.database)).filter(
    account => account.canFetch && (accountId === undefined || account.id === accountId),
  );
  const result: StatementSyncResult = { newCount: 0, failures: [] };
  let completedCount = 0;

  function recordFailure(name: string, error: unknown): void {
    if (hasErrorCode(error, 'common.cancelled', 'unlock.locked')) {
      throw error;
    }
    context.log.recordError('syncStatements', error);
    result.failures.push({ name, error: describeError(error) });
  }

  async function syncAccounts(dialog: Dialog, loginAccounts: Account[]): Promise<void> {
    for (const account of loginAccounts) {
      try {
        await syncAccountStatements(context, dialog, account, () => result.newCount++);
      } catch (error) {
        if (!dialog.isOpen() || !hasErrorCode(error, 'fints.orderRejected')) {
          throw error;
        }
        recordFailure(account.name, error);
      }
      completedCount++;
      onProgress?.(completedCount / accounts.length);
    }
  }

  for (const [loginId, loginAccounts] of groupBy(accounts, account => account.loginId ?? '')) {
    const [{ bankName, name }] = loginAccounts;
    await runInDialog(context, loginId, dialog => syncAccounts(dialog, loginAccounts)).catch(
      error => recordFailure(bankName ?? name, error),
    );
  }
  return result;
}
