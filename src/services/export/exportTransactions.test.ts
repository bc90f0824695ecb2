import fc from 'fast-check';
import { Parser } from 'mt940js';
import { buildMt940File } from '../../../test/helpers/bankFiles';
import { OWNER_IBAN } from '../../../test/helpers/formatSamples';
import { createTestContext } from '../../../test/helpers/testContext';
import {
  createAccount,
  createCategory,
  importEntries,
  listAllTransactions,
} from '../../../test/helpers/testData';
import { deleteAccount } from '../../database/accountRepository';
import { saveBankBalance } from '../../database/balanceRepository';
import { saveSplitLines } from '../../database/splitRepository';
import { addDays } from '../../domain/dates';
import { readTable } from '../../formats/csv/readTable';
import { importHistory } from '../import/importHistory';
import { readHistoryFile } from '../import/readHistoryFile';
import { EXPORT_FORMATS, exportTransactions } from './exportTransactions';

const MARCH = { startDate: '2027-03-01', endDate: '2027-03-31' };
const ENTRIES = [
  { bookingDate: '2027-02-28', amountMinor: -100 },
  { bookingDate: '2027-03-01', amountMinor: -2000 },
  { bookingDate: '2027-03-20', amountMinor: -7, status: 'pending' },
  { bookingDate: '2027-03-31', amountMinor: 500 },
  { bookingDate: '2027-04-01', amountMinor: -30_000 },
];

let context;

beforeEach(async () => {
  context = await createTestContext();
});

function exportMarch(account, format) {
  return exportTransactions(context, {
    accountId: account.id,
    dateRange: MARCH,
    format,
    language: 'de',
  });
}

/** Returns the opening and closing balance of the MT940 export, as mt940js reads them. */
async function exportBalances(account) {
  const { content } = await exportMarch(account, 'mt940');
  const [statement] = new Parser().parse(Buffer.from(content).toString('latin1'));
  return [statement.openingBalance, statement.closingBalance];
}

async function createBankAccount(entries, balanceMinor, date) {
  const account = await createAccount(context, { iban: OWNER_IBAN });
  await importEntries(context, account, entries);
  await saveBankBalance(context.database, account.id, { balanceMinor, date, fetchedAt: 1 });
  return account;
}

async function importFile(content, account) {
  const [fileAccount] = (await readHistoryFile(content)).fileAccounts;
  const result = await importHistory(context, [{ fileAccount, target: { accountId: account.id } }]);
  return { ...result, entries: fileAccount.entries };
}

describe('the balances of an export', () => {
  it('follow from the opening balance of a manual account', async () => {
    const account = await createAccount(context, { isManual: true, openingBalanceMinor: 10_000 });
    await importEntries(context, account, ENTRIES);

    expect(await exportBalances(account)).toEqual([99, 84]);
  });

  it('follow from the balance that the bank reported later', async () => {
    const account = await createBankAccount(ENTRIES, -21_600, '2027-04-02');

    expect(await exportBalances(account)).toEqual([99, 84]);
  });

  it('include imported bookings that are newer than the reported balance', async () => {
    const account = await createBankAccount([ENTRIES[0]], 9900, '2027-02-28');
    await importFile(await buildMt940File([{ amountMinor: -900 }]), account);

    expect(await exportBalances(account)).toEqual([99, 90]);
  });

  it('include an imported booking that was pending at the reported balance', async () => {
    const entry = { amountMinor: -900 };
    const account = await createBankAccount([{ ...entry, status: 'pending' }], 9900, '2027-03-15');
    await importEntries(context, account, [entry], { origin: 'file' });

    expect(await exportBalances(account)).toEqual([99, 90]);
  });

  it('are those of an imported file when later bookings are missing', async () => {
    const account = await createBankAccount([{ bookingDate: '2027-09-01' }], 77_700, '2027-09-02');
    await importFile(await buildMt940File([{ amountMinor: -900 }]), account);

    expect(await exportBalances(account)).toEqual([10, 1]);
  });

  it('are not invented for an account without a balance', async () => {
    await expect(exportMarch(await createAccount(context), 'camt')).rejects.toMatchObject({
      code: 'files.balanceUnknown',
    });
  });

  it('never sum two currencies', async () => {
    const account = await createBankAccount([{}, { currency: 'USD' }], 0, '2027-04-02');

    await expect(exportMarch(account, 'mt940')).rejects.toMatchObject({
      code: 'files.mixedCurrencies',
    });
  });
});

describe('exportTransactions', () => {
  it('writes a split as one CSV row per line, with its category', async () => {
    const account = await createBankAccount([{ amountMinor: -9000 }], 0, '2027-04-02');
    const { id: categoryId } = await createCategory(context);
    const lines = [-6000, -2000, -1000].map(amountMinor => ({ amountMinor, categoryId, note: '' }));
    await saveSplitLines(context.database, (await listAllTransactions(context))[0].id, lines);

    const [header, ...rows] = (await readTable((await exportMarch(account, 'csv')).content)).rows;

    const getColumn = heading => rows.map(row => row.cells[header.cells.indexOf(heading)]);
    expect(getColumn('Betrag')).toEqual(['-60,00', '-20,00', '-10,00']);
    expect(getColumn('Kategorie')).toEqual(['Groceries', 'Groceries', 'Groceries']);
  });

  it('includes every transaction of a day that spans several pages', async () => {
    const entries = Array.from({ length: 1100 }, (_, index) => ({ amountMinor: index + 1 }));
    const account = await createBankAccount(entries, 0, '2027-04-02');

    const { fileAccounts } = await readHistoryFile((await exportMarch(account, 'mt940')).content);

    expect(fileAccounts[0].entries).toMatchObject(entries);
  });

  it('builds a safe file name from the account name', async () => {
    const account = await createAccount(context, { isManual: true, name: '../Bürokasse 1/2' });

    expect((await exportMarch(account, 'csv')).name).toBe(
      'Buerokasse-1-2_2027-03-01_2027-03-18.csv',
    );
  });
});

describe('exporting and importing again', () => {
  const arbitraryText = fc.string({
    unit: fc.oneof(
      fc.constantFrom(...'aß €?ł;"=\n', 'EREF+', 'SVWZ+', 'x'.repeat(90)),
      fc.string({ unit: 'grapheme', maxLength: 2 }),
    ),
  });
  const arbitraryEntries = fc.array(
    fc.record({
      bookingDate: fc.nat(30).map(dayCount => addDays(MARCH.startDate, dayCount)),
      amountMinor: fc.oneof(fc.constant(-350), fc.integer()),
      counterpartyName: arbitraryText,
      purpose: arbitraryText,
      bookingText: fc.constantFrom(undefined, 'ENTGELT'),
      bankReference: fc.option(fc.stringMatching(/^[A-Z0-9]{1,50}$/, { size: 'medium' }), {
        nil: undefined,
      }),
    }),
    { minLength: 1 },
  );
  const listKeys = entries =>
    entries.map(entry => `${entry.bookingDate} ${entry.amountMinor}`).sort();

  it('keeps SEPA keywords in the purpose of a CSV row', async () => {
    const purpose = 'Miete SVWZ+März EREF+7';
    const account = await createAccount(context, { isManual: true });
    await importEntries(context, account, [{ purpose }], { source: 'csv' });

    const result = await importFile((await exportMarch(account, 'csv')).content, account);

    expect(result).toMatchObject({ insertedCount: 0, entries: [{ purpose }] });
  });

  it.each(EXPORT_FORMATS)('gives the same dates and amounts and adds no row in %s', format =>
    fc.assert(
      fc.asyncProperty(
        arbitraryEntries,
        fc.constantFrom(format, 'manual'),
        async (entries, source) => {
          const account = await createAccount(context, { isManual: true });
          await importEntries(context, account, entries, { source });
          const [{ id, amountMinor }] = await listAllTransactions(context);
          await saveSplitLines(context.database, id, [
            { amountMinor: amountMinor - 1, categoryId: null, note: '' },
            { amountMinor: 1, categoryId: null, note: '' },
          ]);

          const result = await importFile((await exportMarch(account, format)).content, account);
          await deleteAccount(context.database, account.id);

          expect(listKeys(result.entries)).toEqual(listKeys(entries));
          expect(result.insertedCount).toBe(0);
        },
      ),
      { seed: 53, numRuns: 40 },
    ),
  );
});
