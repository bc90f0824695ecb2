import type { Group, GroupKind } from '../types/group';
import { generateId } from '../utils/ids';
import type { Database } from './database';
import { getNextSortIndex, saveSortOrder } from './sortOrder';
import { defineTable, type ColumnKinds } from './table';

const GROUP_COLUMNS: ColumnKinds<Group> = { id: 'value', name: 'value', sortIndex: 'value' };

const groupTables = {
  account: defineTable<Group>('account_groups', GROUP_COLUMNS),
  category: defineTable<Group>('category_groups', GROUP_COLUMNS),
};

export function listGroups(database: Database, kind: GroupKind): Promise<Group[]> {
  return groupTables[kind].selectRows(database, 'ORDER BY sort_index');
}

export async function insertGroup(
  database: Database,
  kind: GroupKind,
  name: string,
): Promise<Group> {
  const sortIndex = await getNextSortIndex(database, `${kind}_groups`);
  const group = { id: generateId(), name, sortIndex };
  await groupTables[kind].insertRows(database, [group]);
  return group;
}

export function renameGroup(
  database: Database,
  kind: GroupKind,
  groupId: string,
  name: string,
): Promise<void> {
  return groupTables[kind].updateRow(database, groupId, { name });
}

/** The group's members remain, without a group. */
export function deleteGroup(database: Database, kind: GroupKind, groupId: string): Promise<void> {
  return groupTables[kind].deleteRow(database, groupId);
}

export function reorderGroups(
  database: Database,
  kind: GroupKind,
  orderedIds: readonly string[],
): Promise<void> {
  return saveSortOrder(database, `${kind}_groups`, orderedIds);
}
