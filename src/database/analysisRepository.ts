import type { CategoryTotal } from '../types/analysis';
import type { CurrencyConversion } from '../types/exchangeRate';
import type { TransactionFilter } from '../types/transaction';
import type { Database } from './database';
import { buildFilterSql } from './transactionFilterSql';

const SOURCE = 'transactions INDEXED BY transactions_by_category';

/** Must equal the expression in that index. */
const FLOW = `CASE WHEN has_splits THEN 'split' WHEN is_transfer THEN 'transfer'
  WHEN transactions.amount_minor > 0 THEN 'income' ELSE 'expense' END`;

/** Naming every category and flow lets SQLite seek to the dates and group without sorting. */
const CATEGORY_CONDITIONS = ['IN (SELECT id FROM categories)', 'IS NULL'];

/** Split lines replace their transaction. The largest magnitude comes first. */
export function sumByCategory(
  database: Database,
  { flow, ...filter }: TransactionFilter,
  conversion: CurrencyConversion,
): Promise<CategoryTotal[]> {
  const { transactionCondition, buildLineCondition, buildConvertedAmount, bindValue, parameters } =
    buildFilterSql(filter, conversion);
  const flows = flow ? bindValue(flow) : "'expense', 'income', 'transfer'";
  // Grouping by a flow that has only one value would make SQLite sort the rows.
  const groupColumns = flow ? 'category_id' : 'category_id, flow';
  const amount = buildConvertedAmount('transactions');
  const wholeTransactions = CATEGORY_CONDITIONS.map(
    categoryCondition => `SELECT category_id, ${FLOW} AS flow,
        sum(${amount}), count(*), count(${amount})
      FROM ${SOURCE}
      WHERE category_id ${categoryCondition} AND ${FLOW} IN (${flows})
        AND ${transactionCondition} AND ${buildLineCondition('transactions')}
      GROUP BY ${groupColumns}`,
  );
  const lineSum = `sum(${buildConvertedAmount('splits')})`;
  const splitTransactions = `SELECT splits.category_id,
      iif(is_transfer, 'transfer', iif(splits.amount_minor > 0, 'income', 'expense')) AS line_flow,
      ${lineSum}, 1, ${lineSum} IS NOT NULL
    FROM ${SOURCE} CROSS JOIN splits ON transaction_id = id
    WHERE transactions.category_id IS NULL AND ${FLOW} = 'split'
      AND ${transactionCondition} AND ${buildLineCondition('splits')}
    GROUP BY id, splits.category_id, line_flow`;
  return database.execute(
    `WITH parts (category_id, flow, amount, row_count, converted_count) AS (
       ${[...wholeTransactions, splitTransactions].join(' UNION ALL ')}
     )
     SELECT category_id AS categoryId, flow, coalesce(sum(amount), 0) AS amountMinor,
       sum(row_count) AS transactionCount, sum(row_count - converted_count) AS unconvertedCount
     FROM parts WHERE flow IN (${flows})
     GROUP BY category_id, flow ORDER BY abs(amountMinor) DESC`,
    parameters,
  );
}
