import type { CategoryIconName } from '../src/constants/categoryIcons';
import { listCategories, updateCategory } from '../src/database/categoryRepository';
import { summariseTransactions } from '../src/database/transactionListRepository';
import { getLocalDate } from '../src/domain/dates';
import type { UnlockedContext } from '../src/services/context';
import { loadConversion } from '../src/services/rates/exchangeRates';

const BUDGETED_CATEGORY_ICONS: CategoryIconName[] = [
  'shopping-basket',
  'coffee',
  'tram-front',
  'ticket',
];

/** The first two budgets with spending become amber and red; the others stay green. */
const HIGH_USAGE_RATIOS = [0.88, 1.2];
const LOW_USAGE_RATIO = 0.5;
const UNUSED_BUDGET_MINOR = 100_00;

/** Sizes monthly budgets by this month's spending, so that each budget status occurs. */
export async function addSampleBudgets({ database, clock }: UnlockedContext): Promise<void> {
  const today = getLocalDate(clock.getTimestamp());
  const dateRange = { startDate: today.replace(/\d\d$/, '01'), endDate: today };
  const conversion = await loadConversion(database);
  const categories = await listCategories(database);
  const remainingRatios = [...HIGH_USAGE_RATIOS];

  for (const { id } of categories.filter(({ icon }) => BUDGETED_CATEGORY_ICONS.includes(icon))) {
    const { total } = await summariseTransactions(
      database,
      { categoryIds: [id], dateRange },
      conversion,
    );
    const spentMinor = -total.amountMinor;
    const budgetMinor =
      spentMinor > 0
        ? spentMinor / (remainingRatios.shift() ?? LOW_USAGE_RATIO)
        : UNUSED_BUDGET_MINOR;
    const amountMinor = Math.ceil(budgetMinor / 100) * 100;
    await updateCategory(database, id, {
      budget: { amountMinor, currency: total.currency, period: 'month' },
    });
  }
}
