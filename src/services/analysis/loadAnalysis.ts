import { sumByCategory } from '../../database/analysisRepository';
import type { Database } from '../../database/database';
import { sumByFlow } from '../../domain/analysis/flowTotals';
import { shiftPeriod, type Period } from '../../domain/periods';
import type { Analysis, FlowTotals } from '../../types/analysis';
import type { TransactionFilter } from '../../types/transaction';
import { loadConversion } from '../rates/exchangeRates';

const TREND_PERIOD_COUNT = 6;

export interface TrendPoint extends FlowTotals {
  period: Period;
}

export async function loadAnalysis(
  database: Database,
  filter: TransactionFilter,
): Promise<Analysis> {
  const conversion = await loadConversion(database);
  const categoryTotals = await sumByCategory(database, filter, conversion);
  return {
    currency: conversion.targetCurrency,
    categoryTotals,
    flowTotals: sumByFlow(categoryTotals),
  };
}

/** Returns the totals of the periods up to `lastPeriod`, oldest first. */
export async function loadTrend(
  database: Database,
  filter: TransactionFilter,
  lastPeriod: Period,
): Promise<TrendPoint[]> {
  const periods = Array.from({ length: TREND_PERIOD_COUNT }, (_, index) =>
    shiftPeriod(lastPeriod, index + 1 - TREND_PERIOD_COUNT),
  );
  return Promise.all(
    periods.map(async period => {
      const { flowTotals } = await loadAnalysis(database, { ...filter, dateRange: period });
      return { period, ...flowTotals };
    }),
  );
}
