import { KontorError } from '../../domain/errors';
import type { MappingRequest } from '../../formats/csv/csvMapping';
import type { CsvOptions } from '../../formats/csv/readBankCsv';
import { readBankFile } from '../../formats/readBankFile';
import { type FileAccount, listFileAccounts } from './fileAccounts';

export type HistoryContent =
  | { kind: 'accounts'; fileAccounts: FileAccount[] }
  | { kind: 'needsMapping'; request: MappingRequest };

/** Reads a file that must hold at least one booked transaction. */
export async function readHistoryFile(
  content: Uint8Array,
  options: CsvOptions = {},
): Promise<HistoryContent> {
  const file = await readBankFile(content, options);
  if (file.kind === 'needsMapping') {
    return file;
  }
  if (file.kind === 'payments') {
    throw new KontorError('files.isPaymentFile', 'content is a pain document');
  }
  const fileAccounts = listFileAccounts(file.statements, file.format);
  if (fileAccounts.length === 0) {
    const hasPendingEntries = file.statements.some(statement => statement.entries.length > 0);
    throw new KontorError(
      hasPendingEntries ? 'files.onlyPending' : 'files.noTransactions',
      'content has no booked entries',
    );
  }
  return { kind: 'accounts', fileAccounts };
}
