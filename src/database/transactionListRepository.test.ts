import { createTestContext } from '../../test/helpers/testContext';
import {
  createAccount,
  createCategory,
  importEntries,
  listAllTransactions,
} from '../../test/helpers/testData';
import { saveSplitLines } from './splitRepository';
import { listTransactionPage, PAGE_SIZE, summariseTransactions } from './transactionListRepository';
import { updateTransaction } from './transactionRepository';

const CONVERSION = { targetCurrency: 'EUR', factors: { EUR: 1, USD: 0.8 } };

let context;
let account;

beforeEach(async () => {
  context = await createTestContext();
  account = await createAccount(context);
});

const listPage = (filter, cursor) =>
  listTransactionPage(context.database, filter, CONVERSION, cursor);

describe('search', () => {
  it.each([
    ['ärzte', { counterpartyName: 'ÄRZTE OHNE GRENZEN' }],
    ['strasse', { purpose: 'Miete Hauptstraße 4' }],
    ['miete süd', { counterpartyName: 'Hausverwaltung Süd', purpose: 'Miete' }],
    ['DE02 1203 0000', { counterpartyIban: 'DE02120300000000202051' }],
    ['54.07', { amountMinor: -5407 }],
    ['54,07 €', { amountMinor: -5407 }],
    ['1.234,56', { amountMinor: 123456 }],
    ['%', { purpose: '20 % Rabatt' }],
    ['*', { counterpartyName: 'PAYPAL *SHOP' }],
    ['[a', { purpose: 'Los [a-z]' }],
    ["o'", { counterpartyName: "O'Reilly" }],
  ])('finds only the matching row for "%s"', async (searchText, entry) => {
    await importEntries(context, account, [entry, {}]);

    const [{ id }] = await listAllTransactions(context);

    expect(await listPage({ searchText })).toMatchObject([{ id }]);
  });

  it('finds a note', async () => {
    await importEntries(context, account, [{}, {}]);
    const [{ id }] = await listAllTransactions(context);

    await updateTransaction(context.database, id, { note: 'Regenjacke' });

    expect(await listPage({ searchText: 'jacke' })).toMatchObject([{ id }]);
  });
});

describe('listTransactionPage', () => {
  it('continues after the cursor within one day', async () => {
    await importEntries(context, account, Array(PAGE_SIZE + 3).fill({}));
    const firstPage = await listPage({});

    const secondPage = await listPage({}, firstPage.at(-1));

    expect(secondPage.map(item => item.id)).toEqual([3, 2, 1]);
  });

  it('matches a split transaction with the lines of the filtered category', async () => {
    const category = await createCategory(context);
    await importEntries(context, account, [{ amountMinor: -9000 }]);
    const [{ id }] = await listAllTransactions(context);
    await saveSplitLines(context.database, id, [
      { categoryId: category.id, amountMinor: -2000, note: '' },
      { categoryId: null, amountMinor: -7000, note: '' },
    ]);

    const page = await listPage({ categoryIds: [category.id] });

    expect(page).toMatchObject([{ amountMinor: -9000, matchedMinor: -2000 }]);
  });

  it('matches a counterparty by its whole name', async () => {
    await importEntries(context, account, [
      { counterpartyName: 'Aral' },
      { counterpartyName: 'Aral Nord' },
    ]);

    expect(await listPage({ counterpartyName: 'ARAL' })).toHaveLength(1);
  });
});

describe('summariseTransactions', () => {
  it('converts currencies and leaves out those without a rate', async () => {
    await importEntries(context, account, [
      { amountMinor: -1000 },
      { amountMinor: -1000, currency: 'USD' },
      { amountMinor: -1000, currency: 'XXX' },
    ]);

    expect(await summariseTransactions(context.database, {}, CONVERSION)).toEqual({
      transactionCount: 3,
      total: { amountMinor: -1800, currency: 'EUR' },
      unconvertedCount: 1,
    });
  });
});
