import type { Category } from '../types/category';
import { generateId } from '../utils/ids';
import type { Database } from './database';
import { getNextSortIndex, saveSortOrder } from './sortOrder';
import { defineTable } from './table';

export type CategoryFields = Omit<Category, 'id' | 'sortIndex'>;

const categoryTable = defineTable<Category>('categories', {
  id: 'value',
  groupId: 'value',
  name: 'value',
  icon: 'value',
  colour: 'value',
  budget: 'json',
  sortIndex: 'value',
});

export function listCategories(database: Database): Promise<Category[]> {
  return categoryTable.selectRows(database, 'ORDER BY sort_index');
}

export async function insertCategory(
  database: Database,
  fields: CategoryFields,
): Promise<Category> {
  const sortIndex = await getNextSortIndex(database, 'categories');
  const category = { ...fields, id: generateId(), sortIndex };
  await categoryTable.insertRows(database, [category]);
  return category;
}

export function updateCategory(
  database: Database,
  categoryId: string,
  changes: Partial<CategoryFields>,
): Promise<void> {
  return categoryTable.updateRow(database, categoryId, changes);
}

/**
 * Moves the category's transactions, split lines and rules to `replacementId`. With `null`, the
 * transactions and lines become uncategorised and the rules are deleted.
 */
export function deleteCategory(
  database: Database,
  categoryId: string,
  replacementId: string | null,
): Promise<void> {
  return database.runAtomically(async scope => {
    if (replacementId === null) {
      await scope.execute('DELETE FROM rules WHERE category_id = ?', [categoryId]);
      await scope.execute(
        'UPDATE transactions SET is_manual_category = 0, rule_id = NULL WHERE category_id = ?',
        [categoryId],
      );
    }
    for (const tableName of ['transactions', 'splits', 'rules']) {
      await scope.execute(`UPDATE ${tableName} SET category_id = ? WHERE category_id = ?`, [
        replacementId,
        categoryId,
      ]);
    }
    await categoryTable.deleteRow(scope, categoryId);
  });
}

export function reorderCategories(
  database: Database,
  orderedIds: readonly string[],
): Promise<void> {
  return saveSortOrder(database, 'categories', orderedIds);
}
