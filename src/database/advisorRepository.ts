import type { AdvisorFile } from '../types/advisorFile';
import type { Timestamp } from '../types/primitives';
import type { Database } from './database';
import { defineTable } from './table';

/** The files that awaited approval when the bank was last asked. */
export interface AdvisorList {
  /** That of the account. */
  id: string;
  files: AdvisorFile[];
  fetchedAt: Timestamp;
}

const listTable = defineTable<AdvisorList>('advisor_lists', {
  id: 'value',
  files: 'json',
  fetchedAt: 'value',
});

export function listAdvisorLists(database: Database): Promise<AdvisorList[]> {
  return listTable.selectRows(database, '');
}

export function replaceAdvisorList(database: Database, list: AdvisorList): Promise<void> {
  return database.runAtomically(async scope => {
    await listTable.deleteRow(scope, list.id);
    await listTable.insertRows(scope, [list]);
  });
}
