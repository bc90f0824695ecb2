import type { CategoryTotal, LineTotal } from '../types/analysis';
import type { CurrencyConversion } from '../types/exchangeRate';
import type { IsoDate } from '../types/primitives';
import type { TransactionFilter } from '../types/transaction';
import type { Database } from './database';
import { buildFilterSql, type LineTable } from './transactionFilterSql';

function buildFlow(table: LineTable): string {
  return `CASE WHEN is_transfer THEN 'transfer'
    WHEN ${table}.amount_minor > 0 THEN 'income' ELSE 'expense' END`;
}

/** Split lines replace their transaction. */
function sumLines<Key>(
  database: Database,
  filter: TransactionFilter,
  conversion: CurrencyConversion,
  buildKey: (table: LineTable) => string,
): Promise<LineTotal<Key>[]> {
  const { source, transactionCondition, buildLineCondition, buildConvertedAmount, parameters } =
    buildFilterSql(filter, conversion);
  return database.execute(
    `SELECT key, flow, coalesce(sum(amount), 0) AS amountMinor,
       count(*) AS transactionCount, count(*) - count(amount) AS unconvertedCount
     FROM (
       SELECT ${buildKey('transactions')} AS key, ${buildFlow('transactions')} AS flow,
         ${buildConvertedAmount('transactions')} AS amount
       FROM ${source}
       WHERE NOT has_splits AND ${transactionCondition} AND ${buildLineCondition('transactions')}
       UNION ALL
       SELECT ${buildKey('splits')} AS key, ${buildFlow('splits')} AS flow,
         sum(${buildConvertedAmount('splits')})
       FROM ${source} CROSS JOIN splits ON transaction_id = id
       WHERE has_splits AND ${transactionCondition} AND ${buildLineCondition('splits')}
       GROUP BY id, key, flow
     )
     GROUP BY key, flow ORDER BY abs(amountMinor) DESC`,
    parameters,
  );
}

export function sumByCategory(
  database: Database,
  filter: TransactionFilter,
  conversion: CurrencyConversion,
): Promise<CategoryTotal[]> {
  return sumLines(database, filter, conversion, table => `${table}.category_id`);
}

/** The key is the first day of the month. */
export function sumByMonth(
  database: Database,
  filter: TransactionFilter,
  conversion: CurrencyConversion,
): Promise<LineTotal<IsoDate>[]> {
  return sumLines(database, filter, conversion, () => "substr(booking_date, 1, 8) || '01'");
}
