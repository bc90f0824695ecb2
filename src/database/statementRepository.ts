import { KontorError } from '../domain/errors';
import type { PdfStatement } from '../types/pdfStatement';
import type { Database } from './database';
import { defineTable } from './table';

export const STATEMENT_TABLE_NAME = 'statements';

const NEWEST_FIRST = 'ORDER BY year DESC, number DESC, rowid DESC';

const statementTable = defineTable<PdfStatement>(STATEMENT_TABLE_NAME, {
  id: 'value',
  accountId: 'value',
  year: 'value',
  number: 'value',
  period: 'json',
  fileRef: 'value',
  isRead: 'boolean',
  fetchedAt: 'value',
});

/** Returns the statements of `accountId`, or of all accounts, newest first. */
export function listStatements(database: Database, accountId?: string): Promise<PdfStatement[]> {
  return accountId === undefined
    ? statementTable.selectRows(database, NEWEST_FIRST)
    : statementTable.selectRows(database, `WHERE account_id = ? ${NEWEST_FIRST}`, [accountId]);
}

export async function getStatement(database: Database, statementId: string): Promise<PdfStatement> {
  const statement = await statementTable.findRow(database, statementId);
  if (!statement) {
    throw new KontorError('files.statementNotFound', `no statement with ID ${statementId}`);
  }
  return statement;
}

export function insertStatement(database: Database, statement: PdfStatement): Promise<void> {
  return statementTable.insertRows(database, [statement]);
}

export function markStatementRead(database: Database, statementId: string): Promise<void> {
  return statementTable.updateRow(database, statementId, { isRead: true });
}
