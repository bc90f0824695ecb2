import type { SqlValue } from '../platform/databaseDriver';
import { splitIntoChunks } from '../utils/collections';
import type { Database } from './database';

/** How a property is stored: as it is, as 0 or 1, or as JSON text. */
type ColumnKind = 'value' | 'boolean' | 'json';

export type ColumnKinds<Row> = { [Property in keyof Row]-?: ColumnKind };

/** Maps the camelCase properties of `Row` to the snake_case columns of one table. */
export interface Table<Row> {
  /** `clauses` is the SQL after the table name, such as `WHERE … ORDER BY …`. */
  selectRows(database: Database, clauses: string, parameters?: SqlValue[]): Promise<Row[]>;
  findRow(database: Database, id: SqlValue): Promise<Row | null>;
  insertRows(database: Database, rows: readonly Row[]): Promise<void>;
  /** Leaves the columns alone whose property is `undefined`. */
  updateRow(database: Database, id: SqlValue, changes: Partial<Row>): Promise<void>;
  deleteRow(database: Database, id: SqlValue): Promise<void>;
}

/** Binds a list of any length as one parameter: `id IN ${JSON_LIST}` with `JSON.stringify(ids)`. */
export const JSON_LIST = '(SELECT value FROM json_each(?))';

const INSERT_CHUNK_SIZE = 1000;

function getColumnName(property: string): string {
  return property.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`);
}

function encodeValue(value: unknown, kind: ColumnKind): SqlValue {
  if (value === null || kind === 'value') {
    return value as SqlValue;
  }
  return kind === 'boolean' ? Number(value) : JSON.stringify(value);
}

function decodeValue(value: SqlValue, kind: ColumnKind): unknown {
  if (value === null || kind === 'value') {
    return value;
  }
  return kind === 'boolean' ? value === 1 : JSON.parse(String(value));
}

interface RowQuery<Row> {
  columnKinds: ColumnKinds<Row>;
  /** The SQL for properties that are not columns. */
  expressions?: Partial<Record<keyof Row, string>>;
  /** Everything after the select list, from `FROM` on. */
  clauses: string;
  parameters?: readonly SqlValue[];
}

/** Each row crosses from SQLite as one JSON array, which is faster than a value per column. */
export async function queryRows<Row>(
  database: Database,
  { columnKinds, expressions, clauses, parameters }: RowQuery<Row>,
): Promise<Row[]> {
  const properties = Object.keys(columnKinds) as (keyof Row & string)[];
  const selectList = properties.map(property => expressions?.[property] ?? getColumnName(property));
  const results = await database.execute<{ json: string }>(
    `SELECT json_array(${selectList.join(', ')}) AS json ${clauses}`,
    parameters,
  );
  return results.map(({ json }) => {
    const values: SqlValue[] = JSON.parse(json);
    const row: Record<string, unknown> = {};
    for (let index = 0; index < properties.length; index++) {
      row[properties[index]] = decodeValue(values[index], columnKinds[properties[index]]);
    }
    return row as Row;
  });
}

/** The parameter is a JSON array of rows, which crosses to SQLite faster than a value per cell. */
export function buildJsonInsert(tableName: string, columnNames: string[]): string {
  return `WITH new_rows AS MATERIALIZED (SELECT jsonb(value) AS row FROM json_each(?))
    INSERT INTO ${tableName} (${columnNames.join(', ')})
    SELECT ${columnNames.map((_, index) => `row ->> '$[${index}]'`).join(', ')} FROM new_rows`;
}

export function defineTable<Row>(tableName: string, columnKinds: ColumnKinds<Row>): Table<Row> {
  const properties = Object.keys(columnKinds) as (keyof Row & string)[];
  const insertSql = buildJsonInsert(tableName, properties.map(getColumnName));

  const selectRows: Table<Row>['selectRows'] = (database, clauses, parameters) =>
    queryRows(database, { columnKinds, clauses: `FROM ${tableName} ${clauses}`, parameters });

  return {
    selectRows,
    async findRow(database, id) {
      const [row] = await selectRows(database, 'WHERE id = ?', [id]);
      return row ?? null;
    },
    async insertRows(database, rows) {
      for (const chunk of splitIntoChunks(rows, INSERT_CHUNK_SIZE)) {
        const values = chunk.map(row =>
          properties.map(property => encodeValue(row[property], columnKinds[property])),
        );
        await database.execute(insertSql, [JSON.stringify(values)]);
      }
    },
    async updateRow(database, id, changes) {
      const changed = properties.filter(property => changes[property] !== undefined);
      if (changed.length > 0) {
        const assignments = changed.map(property => `${getColumnName(property)} = ?`).join(', ');
        const values = changed.map(property =>
          encodeValue(changes[property], columnKinds[property]),
        );
        await database.execute(`UPDATE ${tableName} SET ${assignments} WHERE id = ?`, [
          ...values,
          id,
        ]);
      }
    },
    async deleteRow(database, id) {
      await database.execute(`DELETE FROM ${tableName} WHERE id = ?`, [id]);
    },
  };
}
