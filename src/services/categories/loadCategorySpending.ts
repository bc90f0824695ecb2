import { sumByCategory } from '../../database/analysisRepository';
import { listCategories } from '../../database/categoryRepository';
import type { Database } from '../../database/database';
import type { CategorySpending } from '../../domain/budgets';
import { convertAmount } from '../../domain/currencyConversion';
import { getPeriod } from '../../domain/periods';
import type { IsoDate } from '../../types/primitives';
import type { MoneyFlow } from '../../types/transaction';
import { groupBy } from '../../utils/collections';
import { loadConversion } from '../rates/exchangeRates';

/** Returns every category with its expenses and income in the budget period that contains `date`. */
export async function loadCategorySpending(
  database: Database,
  date: IsoDate,
): Promise<CategorySpending[]> {
  const conversion = await loadConversion(database);
  const categories = await listCategories(database);
  const spendings: CategorySpending[] = [];
  for (const [unit, members] of groupBy(
    categories,
    category => category.budget?.period ?? 'month',
  )) {
    const period = getPeriod(unit, date);
    const totals = await sumByCategory(database, { dateRange: period }, conversion);
    for (const category of members) {
      const getFlowTotal = (flow: MoneyFlow): number =>
        Math.abs(
          totals.find(total => total.categoryId === category.id && total.flow === flow)
            ?.amountMinor ?? 0,
        );
      spendings.push({
        ...category,
        period,
        currency: conversion.targetCurrency,
        spentMinor: getFlowTotal('expense'),
        receivedMinor: getFlowTotal('income'),
        budgetMinor: category.budget && convertAmount(category.budget, conversion),
      });
    }
  }
  return spendings.sort((left, right) => left.sortIndex - right.sortIndex);
}
