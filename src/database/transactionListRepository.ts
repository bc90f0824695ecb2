import type { CurrencyConversion } from '../types/exchangeRate';
import type {
  TransactionCursor,
  TransactionFilter,
  TransactionListItem,
  TransactionSummary,
} from '../types/transaction';
import type { Database } from './database';
import { queryRows, type ColumnKinds } from './table';
import { buildFilterSql, type FilterSql, type LineTable } from './transactionFilterSql';

export const PAGE_SIZE = 50;

const ITEM_COLUMNS: ColumnKinds<TransactionListItem> = {
  id: 'value',
  accountId: 'value',
  bookingDate: 'value',
  amountMinor: 'value',
  currency: 'value',
  status: 'value',
  counterpartyName: 'value',
  counterpartyIban: 'value',
  purpose: 'value',
  bookingText: 'value',
  categoryId: 'value',
  hasSplits: 'boolean',
  isTransfer: 'boolean',
  needsReview: 'boolean',
  matchedMinor: 'value',
  convertedMinor: 'value',
};

/** Sums `buildAmount` over the lines of one transaction that match the filter. */
function buildLineSum(filterSql: FilterSql, buildAmount: (table: LineTable) => string): string {
  return `CASE WHEN has_splits THEN (
      SELECT sum(${buildAmount('splits')}) FROM splits
      WHERE transaction_id = transactions.id AND ${filterSql.buildLineCondition('splits')}
    ) ELSE ${buildAmount('transactions')} END`;
}

function buildWhereClause(filter: TransactionFilter, filterSql: FilterSql): string {
  if (!filter.categoryIds && !filter.flow) {
    return filterSql.transactionCondition;
  }
  return `${filterSql.transactionCondition} AND CASE WHEN has_splits THEN EXISTS (
      SELECT 1 FROM splits
      WHERE transaction_id = transactions.id AND ${filterSql.buildLineCondition('splits')}
    ) ELSE ${filterSql.buildLineCondition('transactions')} END`;
}

/** Returns up to `PAGE_SIZE` rows after `cursor`, newest first. */
export function listTransactionPage(
  database: Database,
  filter: TransactionFilter,
  conversion: CurrencyConversion,
  cursor: TransactionCursor | null = null,
): Promise<TransactionListItem[]> {
  const filterSql = buildFilterSql(filter, conversion);
  const { bindValue } = filterSql;
  const cursorCondition = cursor
    ? `AND (booking_date, id) < (${bindValue(cursor.bookingDate)}, ${bindValue(cursor.id)})`
    : '';
  return queryRows<TransactionListItem>(database, {
    columnKinds: ITEM_COLUMNS,
    expressions: {
      matchedMinor: buildLineSum(filterSql, table => `${table}.amount_minor`),
      convertedMinor: buildLineSum(filterSql, filterSql.buildConvertedAmount),
    },
    clauses: `FROM ${filterSql.source}
      WHERE ${buildWhereClause(filter, filterSql)} ${cursorCondition}
      ORDER BY booking_date DESC, id DESC LIMIT ${PAGE_SIZE}`,
    parameters: filterSql.parameters,
  });
}

export async function summariseTransactions(
  database: Database,
  filter: TransactionFilter,
  conversion: CurrencyConversion,
): Promise<TransactionSummary> {
  const filterSql = buildFilterSql(filter, conversion);
  const { bindValue } = filterSql;
  const [{ amountMinor, ...counts }] = await database.execute<
    Omit<TransactionSummary, 'total'> & { amountMinor: number }
  >(
    `SELECT count(*) AS transactionCount,
       coalesce(sum(${buildLineSum(filterSql, filterSql.buildConvertedAmount)}), 0) AS amountMinor,
       count(*) FILTER (
         WHERE currency <> ${bindValue(conversion.targetCurrency)}
           AND ${bindValue(JSON.stringify(conversion.factors))} ->> currency IS NULL
       ) AS unconvertedCount
     FROM ${filterSql.source} WHERE ${buildWhereClause(filter, filterSql)}`,
    filterSql.parameters,
  );
  return { ...counts, total: { amountMinor, currency: conversion.targetCurrency } };
}
