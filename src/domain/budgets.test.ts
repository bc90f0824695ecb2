import { getBudgetStatus, sumBudgets } from './budgets';
import { getPeriod } from './periods';

describe('getBudgetStatus', () => {
  it.each([
    [15999, 'ok'],
    [16000, 'warning'],
    [20000, 'warning'],
    [20001, 'exceeded'],
  ])('rates %i of 20000 as %s', (spentMinor, expected) => {
    expect(getBudgetStatus(spentMinor, 20000)).toBe(expected);
  });
});

describe('sumBudgets', () => {
  it('does not add a yearly budget to monthly ones', () => {
    const buildUse = unit => ({
      period: getPeriod(unit, '2027-03-18'),
      spentMinor: 100,
      budgetMinor: 300,
    });

    const total = sumBudgets([buildUse('year'), buildUse('month'), buildUse('month')]);

    expect(total).toMatchObject({ spentMinor: 200, budgetMinor: 600, isPartial: true });
  });
});
