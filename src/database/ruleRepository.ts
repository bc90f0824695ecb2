import type { Rule } from '../types/rule';
import { generateId } from '../utils/ids';
import type { Database } from './database';
import { defineTable } from './table';

export type RuleFields = Omit<Rule, 'id' | 'priority'>;

const ruleTable = defineTable<Rule>('rules', {
  id: 'value',
  field: 'value',
  operator: 'value',
  value: 'value',
  categoryId: 'value',
  priority: 'value',
  isEnabled: 'boolean',
});

export function listRules(database: Database): Promise<Rule[]> {
  return ruleTable.selectRows(database, 'ORDER BY priority');
}

/** The new rules keep their order and rank above all existing rules. */
export async function insertRules(
  database: Database,
  ruleFields: readonly RuleFields[],
): Promise<Rule[]> {
  const [{ topPriority }] = await database.execute<{ topPriority: number }>(
    'SELECT coalesce(min(priority), 0) AS topPriority FROM rules',
  );
  const rules = ruleFields.map((fields, index) => ({
    ...fields,
    id: generateId(),
    priority: topPriority - ruleFields.length + index,
  }));
  await ruleTable.insertRows(database, rules);
  return rules;
}

export function updateRule(
  database: Database,
  ruleId: string,
  changes: Partial<RuleFields>,
): Promise<void> {
  return ruleTable.updateRow(database, ruleId, changes);
}

export function deleteRule(database: Database, ruleId: string): Promise<void> {
  return ruleTable.deleteRow(database, ruleId);
}

export async function reorderRules(
  database: Database,
  orderedIds: readonly string[],
): Promise<void> {
  await database.execute(
    'UPDATE rules SET priority = item.key FROM json_each(?) AS item WHERE rules.id = item.value',
    [JSON.stringify(orderedIds)],
  );
}
