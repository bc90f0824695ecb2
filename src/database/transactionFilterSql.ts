import { normaliseText } from '../domain/text';
import { parseSearchQuery } from '../domain/transactions/searchText';
import type { SqlValue } from '../platform/databaseDriver';
import type { CurrencyConversion } from '../types/exchangeRate';
import type { TransactionFilter } from '../types/transaction';
import { buildFieldPattern, buildWordPattern } from './searchPatterns';

/** A line is a row of `splits`, or a row of `transactions` that has no splits. */
export type LineTable = 'transactions' | 'splits';

/** The SQL fragments of one filter. The list and the analysis share them, so their sums agree. */
export interface FilterSql {
  /** Adds `value` to `parameters` and returns its numbered placeholder. */
  bindValue(value: SqlValue): string;
  parameters: SqlValue[];
  /** The `transactions` table with the index that serves the filter. */
  source: string;
  /** The conditions on whole transactions. */
  transactionCondition: string;
  buildLineCondition(table: LineTable): string;
  /** The line's amount in the default currency, or NULL if the rate is missing. */
  buildConvertedAmount(table: LineTable): string;
}

function joinConditions(conditions: string[]): string {
  return conditions.length > 0 ? conditions.join(' AND ') : 'TRUE';
}

function selectIndex(filter: TransactionFilter): string {
  if (filter.needsReview) {
    return 'transactions_to_review';
  }
  const hasText = filter.searchText || filter.counterpartyName;
  return hasText ? 'transactions_by_date_with_text' : 'transactions_by_date';
}

function listTransactionConditions(
  filter: TransactionFilter,
  bindValue: FilterSql['bindValue'],
): string[] {
  const { accountIds, dateRange, searchText = '', counterpartyName, flow, needsReview } = filter;
  const conditions: string[] = [];
  if (accountIds) {
    conditions.push(`account_id IN (${accountIds.map(bindValue).join(', ')})`);
  }
  if (dateRange) {
    conditions.push(
      `booking_date BETWEEN ${bindValue(dateRange.startDate)} AND ${bindValue(dateRange.endDate)}`,
    );
  }
  if (flow) {
    conditions.push(flow === 'transfer' ? 'is_transfer' : 'NOT is_transfer');
  }
  if (needsReview) {
    conditions.push('needs_review');
  }
  if (counterpartyName) {
    const pattern = buildFieldPattern('counterparty', 'equals', normaliseText(counterpartyName));
    conditions.push(`search_text GLOB ${bindValue(pattern)}`);
  }
  for (const spellings of parseSearchQuery(searchText)) {
    const alternatives = spellings.map(
      spelling => `search_text GLOB ${bindValue(buildWordPattern(spelling))}`,
    );
    conditions.push(`(${alternatives.join(' OR ')})`);
  }
  return conditions;
}

function listLineConditions(
  { categoryIds, flow }: TransactionFilter,
  table: LineTable,
  bindValue: FilterSql['bindValue'],
): string[] {
  const conditions: string[] = [];
  if (categoryIds) {
    const placeholders = categoryIds
      .filter(id => id !== null)
      .map(bindValue)
      .join(', ');
    // A transfer between own accounts needs no category.
    const uncategorised = categoryIds.includes(null)
      ? ` OR ${table}.category_id IS NULL AND NOT is_transfer`
      : '';
    conditions.push(`(${table}.category_id IN (${placeholders})${uncategorised})`);
  }
  if (flow === 'income' || flow === 'expense') {
    conditions.push(`${table}.amount_minor ${flow === 'income' ? '>' : '<='} 0`);
  }
  return conditions;
}

export function buildFilterSql(
  filter: TransactionFilter,
  conversion: CurrencyConversion,
): FilterSql {
  const parameters: SqlValue[] = [];
  const bindValue = (value: SqlValue): string => `?${parameters.push(value)}`;
  return {
    bindValue,
    parameters,
    source: `transactions INDEXED BY ${selectIndex(filter)}`,
    transactionCondition: joinConditions(listTransactionConditions(filter, bindValue)),
    buildLineCondition: table => joinConditions(listLineConditions(filter, table, bindValue)),
    // Each line is rounded on its own, so that a year is exactly the sum of its months.
    buildConvertedAmount: table => `CASE currency
      WHEN ${bindValue(conversion.targetCurrency)} THEN ${table}.amount_minor
      ELSE CAST(round(
        ${table}.amount_minor * (${bindValue(JSON.stringify(conversion.factors))} ->> currency)
      ) AS INTEGER) END`,
  };
}
