import fc from 'fast-check';
import { createTestContext } from '../../../test/helpers/testContext';
import {
  createAccount,
  createCategory,
  importEntries,
  listAllTransactions,
} from '../../../test/helpers/testData';
import { saveManualCategory, saveSplitLines } from '../../database/splitRepository';
import {
  listTransactionPage,
  summariseTransactions,
} from '../../database/transactionListRepository';
import { updateTransaction } from '../../database/transactionRepository';
import { convertAmount } from '../../domain/currencyConversion';
import { addDays } from '../../domain/dates';
import { sumAmounts } from '../../domain/money';
import { containsDate, getPeriod, shiftPeriod } from '../../domain/periods';
import { loadConversion } from '../rates/exchangeRates';
import { loadAnalysis, loadTrend } from './loadAnalysis';

const YEAR = getPeriod('year', '2026-01-01');

let context;
let database;

beforeEach(async () => {
  context = await createTestContext();
  database = context.database;
});

const addNumbers = numbers => numbers.reduce((total, number) => total + number, 0);

describe('for any transactions, splits and filters', () => {
  async function storeRow({ account, lines, isTransfer, ...entry }, index) {
    const fields = { ...entry, amountMinor: sumAmounts(lines), bankReference: `R${index}` };
    await importEntries(context, account, [fields], { origin: 'file' });
    const { id } = (await listAllTransactions(context)).at(-1);
    await updateTransaction(database, id, { isTransfer });
    await (lines.length > 1
      ? saveSplitLines(database, id, lines)
      : saveManualCategory(database, [id], lines[0].categoryId));
  }

  /** Calls `check(rows, filter)` on generated rows in and around `YEAR`. */
  async function assertProperty(check) {
    const accounts = [await createAccount(context), await createAccount(context)];
    const categoryIds = [
      (await createCategory(context)).id,
      (await createCategory(context)).id,
      null,
    ];
    const line = fc.record({
      categoryId: fc.constantFrom(...categoryIds),
      amountMinor: fc.integer({ min: -99_999, max: 99_999 }),
      note: fc.constant(''),
    });
    const row = fc.record({
      account: fc.constantFrom(...accounts),
      bookingDate: fc
        .integer({ min: -20, max: 385 })
        .map(offset => addDays(YEAR.startDate, offset)),
      currency: fc.constantFrom('EUR', 'USD', 'JPY', 'XTS'),
      isTransfer: fc.boolean(),
      lines: fc.array(line, { minLength: 1, maxLength: 3 }),
    });
    const filters = fc.record(
      {
        accountIds: fc.subarray(
          accounts.map(({ id }) => id),
          { minLength: 1 },
        ),
        categoryIds: fc.subarray(categoryIds.slice(0, 2), { minLength: 1 }),
      },
      { requiredKeys: [] },
    );
    const property = fc.asyncProperty(
      fc.array(row, { minLength: 8, maxLength: 20 }),
      filters,
      async (rows, filter) => {
        await database.execute('DELETE FROM transactions');
        for (const [index, generatedRow] of rows.entries()) {
          await storeRow(generatedRow, index);
        }
        await check(rows, { ...filter, dateRange: YEAR });
      },
    );
    await fc.assert(property, { seed: 2027, numRuns: 25 });
  }

  it('income, expenses and transfers add up to the transactions', () =>
    assertProperty(async (rows, filter) => {
      const conversion = await loadConversion(database);
      const expectedAmounts = rows
        .filter(row => containsDate(YEAR, row.bookingDate))
        .filter(row => filter.accountIds?.includes(row.account.id) ?? true)
        .flatMap(row => row.lines.map(line => ({ ...line, currency: row.currency })))
        .filter(line => filter.categoryIds?.includes(line.categoryId) ?? true)
        .map(line => convertAmount(line, conversion) ?? 0);

      const { flowTotals } = await loadAnalysis(database, filter);

      expect(addNumbers(Object.values(flowTotals))).toBe(addNumbers(expectedAmounts));
    }));

  it.each([
    ['quarter', 4],
    ['month', 12],
  ])('a year equals the sum of each %s', (unit, periodCount) =>
    assertProperty(async (_rows, filter) => {
      const summed = { income: 0, expense: 0, transfer: 0 };
      for (let index = 0; index < periodCount; index++) {
        const dateRange = shiftPeriod(getPeriod(unit, YEAR.startDate), index);
        const { flowTotals } = await loadAnalysis(database, { ...filter, dateRange });
        Object.keys(summed).forEach(flow => (summed[flow] += flowTotals[flow]));
      }

      expect(summed).toEqual((await loadAnalysis(database, filter)).flowTotals);
    }),
  );

  it('each slice opens the transactions that make up its amount', () =>
    assertProperty(async (_rows, filter) => {
      const conversion = await loadConversion(database);
      const { categoryTotals } = await loadAnalysis(database, filter);

      for (const slice of categoryTotals.filter(total => total.flow !== 'transfer')) {
        const sliceFilter = { ...filter, flow: slice.flow, categoryIds: [slice.categoryId] };
        const items = await listTransactionPage(database, sliceFilter, conversion);
        const summary = await summariseTransactions(database, sliceFilter, conversion);

        expect(items).toHaveLength(slice.transactionCount);
        expect(summary.total.amountMinor).toBe(slice.amountMinor);
      }
    }));
});

describe('loadAnalysis', () => {
  it('counts 1,000 from savings to the current account as neither income nor expense', async () => {
    const current = await createAccount(context, { iban: 'DE02120300000000202051' });
    const savings = await createAccount(context, { iban: 'DE02500105170137075030' });
    await importEntries(context, savings, [
      { amountMinor: -100000, counterpartyIban: current.iban },
    ]);
    await importEntries(context, current, [
      { amountMinor: 100000, counterpartyIban: savings.iban },
    ]);

    const { categoryTotals } = await loadAnalysis(database, {});

    expect(categoryTotals).toMatchObject([
      { flow: 'transfer', amountMinor: 0, transactionCount: 2 },
    ]);
  });
});

describe('loadTrend', () => {
  it('assigns each month to its quarter', async () => {
    await importEntries(context, await createAccount(context), [
      { bookingDate: '2026-12-31', amountMinor: -100 },
      { bookingDate: '2027-01-01', amountMinor: -20 },
      { bookingDate: '2027-03-15', amountMinor: -3 },
    ]);

    const points = await loadTrend(database, {}, getPeriod('quarter', '2027-03-18'));

    expect(points.map(point => point.expense)).toEqual([0, 0, 0, 0, -100, -23]);
  });
});
