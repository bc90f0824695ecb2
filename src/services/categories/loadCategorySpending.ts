import { sumByCategory } from '../../database/analysisRepository';
import { listCategories } from '../../database/categoryRepository';
import type { Database } from '../../database/database';
import type { CategorySpending } from '../../domain/budgets';
import { convertAmount } from '../../domain/currencyConversion';
import { getPeriod } from '../../domain/periods';
import type { IsoDate } from '../../types/primitives';
import { groupBy } from '../../utils/collections';
import { loadConversion } from '../rates/exchangeRates';

/** Returns every category with its expenses in the budget period that contains `date`. */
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
    const totals = await sumByCategory(
      database,
      { dateRange: period, flow: 'expense' },
      conversion,
    );
    for (const category of members) {
      spendings.push({
        ...category,
        period,
        currency: conversion.targetCurrency,
        spentMinor: Math.abs(
          totals.find(total => total.categoryId === category.id)?.amountMinor ?? 0,
        ),
        budgetMinor: category.budget && convertAmount(category.budget, conversion),
      });
    }
  }
  return spendings.sort((left, right) => left.sortIndex - right.sortIndex);
}
