import { getAccount } from '../../database/accountRepository';
import { getStatement, markStatementRead } from '../../database/statementRepository';
import { getLocalDate } from '../../domain/dates';
import { KontorError } from '../../domain/errors';
import { buildFileName } from '../../domain/fileNames';
import type { SharedFile } from '../../platform/sharing';
import type { PdfStatement } from '../../types/pdfStatement';
import type { UnlockedContext } from '../context';
import { getEncryptedFileStore } from '../vault/encryptedFileStore';

export interface OpenedStatement {
  statement: PdfStatement;
  file: SharedFile;
}

function getNameSuffix({ year, number, period, fetchedAt }: PdfStatement): string {
  return number === null
    ? (period?.endDate ?? getLocalDate(fetchedAt))
    : `${year}-${String(number).padStart(3, '0')}`;
}

/** Decrypts the statement's PDF in memory and marks the statement as read. */
export async function openStatement(
  context: UnlockedContext,
  statementId: string,
): Promise<OpenedStatement> {
  const { database } = context;
  const statement = await getStatement(database, statementId);
  const account = await getAccount(database, statement.accountId);
  const content = await getEncryptedFileStore(context).get(statement.fileRef);
  if (!content) {
    throw new KontorError('files.statementNotFound', `statement ${statementId} has no file`);
  }
  await markStatementRead(database, statementId);
  const name = buildFileName([account.name, getNameSuffix(statement)], 'pdf');
  return { statement, file: { name, mimeType: 'application/pdf', content } };
}
