import type { SplitLine, TransactionId } from '../types/transaction';
import type { Database } from './database';
import { defineTable, JSON_LIST } from './table';

export interface StoredSplitLine extends SplitLine {
  transactionId: TransactionId;
  lineIndex: number;
}

const splitTable = defineTable<StoredSplitLine>('splits', {
  transactionId: 'value',
  lineIndex: 'value',
  categoryId: 'value',
  amountMinor: 'value',
  note: 'value',
});

export function listSplitLines(
  database: Database,
  transactionIds: readonly TransactionId[],
): Promise<StoredSplitLine[]> {
  return splitTable.selectRows(
    database,
    `WHERE transaction_id IN ${JSON_LIST} ORDER BY transaction_id, line_index`,
    [JSON.stringify(transactionIds)],
  );
}

/** Gives the transactions one category that rules will not overwrite, and removes their splits. */
export function saveManualCategory(
  database: Database,
  transactionIds: readonly TransactionId[],
  categoryId: string | null,
): Promise<void> {
  const idList = JSON.stringify(transactionIds);
  return database.runAtomically(async scope => {
    await scope.execute(
      `UPDATE transactions
       SET category_id = ?, rule_id = NULL, is_manual_category = 1, has_splits = 0, needs_review = 0
       WHERE id IN ${JSON_LIST}`,
      [categoryId, idList],
    );
    await scope.execute(`DELETE FROM splits WHERE transaction_id IN ${JSON_LIST}`, [idList]);
  });
}

/** Replaces the transaction's lines. A trigger rejects lines that do not sum to its amount. */
export function saveSplitLines(
  database: Database,
  transactionId: TransactionId,
  lines: readonly SplitLine[],
): Promise<void> {
  return database.runAtomically(async scope => {
    await saveManualCategory(scope, [transactionId], null);
    await splitTable.insertRows(
      scope,
      lines.map((line, lineIndex) => ({ ...line, transactionId, lineIndex })),
    );
    await scope.execute('UPDATE transactions SET has_splits = 1 WHERE id = ?', [transactionId]);
  });
}
