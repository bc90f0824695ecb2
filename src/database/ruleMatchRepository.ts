import { getAmountRanges, getComparedText } from '../domain/rules';
import type { RuleCondition } from '../types/rule';
import type { Transaction, TransactionId } from '../types/transaction';
import type { Database } from './database';
import { buildFieldPattern } from './searchPatterns';
import { defineTable } from './table';

export type RuleAssignment = Pick<Transaction, 'id' | 'categoryId' | 'ruleId'>;

export type RuleSubject = RuleAssignment & { searchText: string; amountMinor: number };

const subjectTable = defineTable<RuleSubject>('transactions', {
  id: 'value',
  categoryId: 'value',
  ruleId: 'value',
  searchText: 'value',
  amountMinor: 'value',
});

/** Counts in SQL, so that the editor need not load the transactions on each keystroke. */
export async function countRuleMatches(
  database: Database,
  condition: RuleCondition,
): Promise<number> {
  const { field, operator } = condition;
  const countWhere = async (sql: string, parameters: (string | number)[]): Promise<number> => {
    const [{ matchCount }] = await database.execute<{ matchCount: number }>(
      `SELECT count(*) AS matchCount FROM transactions INDEXED BY transactions_by_date_with_text WHERE ${sql}`,
      parameters,
    );
    return matchCount;
  };
  if (field === 'amount') {
    const ranges = getAmountRanges(condition);
    return countWhere(ranges.map(() => 'amount_minor BETWEEN ? AND ?').join(' OR '), ranges.flat());
  }
  return countWhere('search_text GLOB ?', [
    buildFieldPattern(field, operator, getComparedText(condition)),
  ]);
}

/** Returns up to `rowCount` transactions after `afterId` whose category the user did not choose. */
export function listRuleSubjects(
  database: Database,
  afterId: TransactionId,
  rowCount: number,
): Promise<RuleSubject[]> {
  return subjectTable.selectRows(
    database,
    'WHERE id > ? AND NOT is_manual_category ORDER BY id LIMIT ?',
    [afterId, rowCount],
  );
}

export async function saveRuleAssignments(
  database: Database,
  assignments: readonly RuleAssignment[],
): Promise<void> {
  await database.execute(
    `UPDATE transactions SET category_id = item.value ->> 1, rule_id = item.value ->> 2
     FROM json_each(?) AS item
     WHERE transactions.id = item.value ->> 0 AND NOT is_manual_category`,
    [JSON.stringify(assignments.map(({ id, categoryId, ruleId }) => [id, categoryId, ruleId]))],
  );
}
