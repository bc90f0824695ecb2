import type { Database } from './database';

type SortedTableName = 'accounts' | 'account_groups' | 'categories' | 'category_groups';

export async function getNextSortIndex(
  database: Database,
  tableName: SortedTableName,
): Promise<number> {
  const [{ sortIndex }] = await database.execute<{ sortIndex: number }>(
    `SELECT coalesce(max(sort_index) + 1, 0) AS sortIndex FROM ${tableName}`,
  );
  return sortIndex;
}

/** Sets the `sort_index` of each row to its index in `orderedIds`. */
export async function saveSortOrder(
  database: Database,
  tableName: SortedTableName,
  orderedIds: readonly string[],
): Promise<void> {
  await database.execute(
    `UPDATE ${tableName} SET sort_index = item.key
     FROM json_each(?) AS item WHERE ${tableName}.id = item.value`,
    [JSON.stringify(orderedIds)],
  );
}
