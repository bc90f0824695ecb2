import { createTestContext } from '../../test/helpers/testContext';
import { sumByCategory } from './analysisRepository';
import { listTransactionPage, summariseTransactions } from './transactionListRepository';

const CONVERSION = { targetCurrency: 'EUR', factors: { EUR: 1 } };
const MARCH = { startDate: '2027-03-01', endDate: '2027-03-31' };

/** The queries name their index, so their plan does not depend on the number of rows. */
async function explainQuery(runQuery) {
  const { database } = await createTestContext();
  const execute = jest.fn(database.execute);
  await runQuery({ execute });
  const [sql, parameters] = execute.mock.calls[0];
  const steps = await database.execute(`EXPLAIN QUERY PLAN ${sql}`, parameters);
  return steps.map(step => step.detail).filter(detail => /transactions|ORDER BY/.test(detail));
}

describe('query plans', () => {
  it('reads a page from its cursor in index order, without sorting', async () => {
    const cursor = { bookingDate: '2027-03-01', id: 7 };

    const plan = await explainQuery(database =>
      listTransactionPage(database, {}, CONVERSION, cursor),
    );

    expect(plan).toEqual([expect.stringMatching(/^SEARCH transactions USING INDEX/)]);
  });

  it('counts and sums a search without reading the table', async () => {
    const plan = await explainQuery(database =>
      summariseTransactions(database, { searchText: 'rent', accountIds: ['a'] }, CONVERSION),
    );

    expect(plan).toEqual([expect.stringContaining('USING COVERING INDEX')]);
  });

  it('analyses a period from a range of a covering index', async () => {
    const plan = await explainQuery(database =>
      sumByCategory(database, { dateRange: MARCH }, CONVERSION),
    );

    const rangeSearch = expect.stringMatching(
      /^SEARCH transactions USING COVERING INDEX.*booking_date>/,
    );
    expect(plan.filter(detail => detail.includes('transactions'))).toEqual(
      Array(3).fill(rangeSearch),
    );
  });
});
