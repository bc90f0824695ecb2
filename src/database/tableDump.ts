import type { SqlValue } from '../platform/databaseDriver';
import type { Database } from './database';
import { migrateDatabase } from './migrateDatabase';
import { buildJsonInsert } from './table';

export interface TableLayout {
  name: string;
  columnNames: string[];
}

export interface DumpedTable extends TableLayout {
  rowCount: number;
}

type SchemaObjectType = 'index' | 'table' | 'trigger' | 'view';

interface SchemaObject {
  name: string;
  sql: string;
}

interface Column {
  name: string;
  type: string;
}

const PAGE_SIZE = 500;
/** Holds the AUTOINCREMENT counters. Of SQLite's own tables, only this one has user data. */
const SEQUENCE_TABLE_NAME = 'sqlite_sequence';

function quoteName(name: string): string {
  return `"${name.replace(/"/g, '""')}"`;
}

/** Returns the objects in the order of their creation, so parent tables precede their children. */
function listSchemaObjects(database: Database, type: SchemaObjectType): Promise<SchemaObject[]> {
  return database.execute(
    "SELECT name, sql FROM sqlite_schema WHERE type = ? AND name NOT GLOB 'sqlite_*' ORDER BY rowid",
    [type],
  );
}

function listColumns(database: Database, tableName: string): Promise<Column[]> {
  return database.execute('SELECT name, type FROM pragma_table_info(?)', [tableName]);
}

async function listKeyNames(database: Database, tableName: string): Promise<string[]> {
  const keyColumns = await database.execute<{ name: string }>(
    `SELECT name FROM pragma_table_info(?)
      WHERE pk > 0 AND (SELECT wr FROM pragma_table_list(?)) ORDER BY pk`,
    [tableName, tableName],
  );
  return keyColumns.length > 0 ? keyColumns.map(({ name }) => quoteName(name)) : ['rowid'];
}

/** Lists every table, as read from the schema, in an order in which their rows can be inserted. */
export async function listTables(database: Database): Promise<DumpedTable[]> {
  const names = (await listSchemaObjects(database, 'table')).map(table => table.name);
  const tables: DumpedTable[] = [];
  for (const name of [SEQUENCE_TABLE_NAME, ...names]) {
    const columnNames = (await listColumns(database, name)).map(column => column.name);
    const [{ rowCount }] = await database.execute<{ rowCount: number }>(
      `SELECT count(*) AS rowCount FROM ${quoteName(name)}`,
    );
    tables.push({ name, columnNames, rowCount });
  }
  return tables;
}

/** Passes the rows of a table to `handlePage` in their stored order, as JSON arrays of arrays. */
export async function dumpTable(
  database: Database,
  tableName: string,
  handlePage: (rowsJson: string, rowCount: number) => Promise<void>,
): Promise<void> {
  // JSON would round a REAL to 15 digits. `quote` keeps all, and the column converts the text back.
  const values = (await listColumns(database, tableName)).map(({ name, type }) =>
    type === 'REAL' ? `nullif(quote(${quoteName(name)}), 'NULL')` : quoteName(name),
  );
  const keyList = (await listKeyNames(database, tableName)).join();

  function selectPage(cursor: SqlValue[]): Promise<{ rowJson: string; keyJson: string }[]> {
    const condition = cursor.length > 0 ? `(${keyList}) > (${cursor.map(() => '?').join()})` : '1';
    return database.execute(
      `SELECT json_array(${values.join()}) AS rowJson, json_array(${keyList}) AS keyJson
        FROM ${quoteName(tableName)} WHERE ${condition} ORDER BY ${keyList} LIMIT ${PAGE_SIZE}`,
      cursor,
    );
  }

  let rows = await selectPage([]);
  while (rows.length > 0) {
    await handlePage(`[${rows.map(row => row.rowJson).join()}]`, rows.length);
    rows = await selectPage(JSON.parse(rows[rows.length - 1].keyJson));
  }
}

/** Inserts one page of `dumpTable`. */
export async function insertDumpedRows(
  database: Database,
  { name, columnNames }: TableLayout,
  rowsJson: string,
): Promise<void> {
  await database.execute(buildJsonInsert(quoteName(name), columnNames.map(quoteName)), [rowsJson]);
}

async function dropSchemaObjects(
  database: Database,
  type: SchemaObjectType,
): Promise<SchemaObject[]> {
  const objects = await listSchemaObjects(database, type);
  for (const { name } of [...objects].reverse()) {
    await database.execute(`DROP ${type} ${quoteName(name)}`);
  }
  return objects;
}

/**
 * Replaces all content in one transaction: creates the empty tables of `schemaVersion`, lets
 * `insertRows` fill them, and applies the later migrations.
 */
export function rebuildDatabase(
  database: Database,
  schemaVersion: number,
  insertRows: (scope: Database) => Promise<void>,
): Promise<void> {
  return database.runAtomically(async scope => {
    await scope.execute('PRAGMA defer_foreign_keys = ON');
    await dropSchemaObjects(scope, 'trigger');
    await dropSchemaObjects(scope, 'view');
    await dropSchemaObjects(scope, 'table');
    await scope.execute('PRAGMA user_version = 0');
    await migrateDatabase(scope, schemaVersion);

    // The rows already hold what the triggers maintain, such as the balances of manual accounts.
    const triggers = await dropSchemaObjects(scope, 'trigger');
    // An index is built faster from a full table than row by row.
    const indexes = await dropSchemaObjects(scope, 'index');
    // The dump also holds any rows that a migration inserts.
    for (const { name } of await listSchemaObjects(scope, 'table')) {
      await scope.execute(`DELETE FROM ${quoteName(name)}`);
    }
    await insertRows(scope);
    for (const { sql } of [...indexes, ...triggers]) {
      await scope.execute(sql);
    }
    await migrateDatabase(scope);
  });
}
