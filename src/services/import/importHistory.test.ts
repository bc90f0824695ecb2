import { FAKE_ACCOUNTS } from '../../../dev/fake-bank/data/accounts';
import {
  answerPrompts,
  connectFakeLogin,
  createBankContext,
} from '../../../test/helpers/bankContext';
import { buildCsvFile, buildMt940File } from '../../../test/helpers/bankFiles';
import { OWNER_IBAN } from '../../../test/helpers/formatSamples';
import { createTestContext } from '../../../test/helpers/testContext';
import {
  createAccount,
  createCategory,
  createRule,
  importEntries,
  listAllTransactions,
} from '../../../test/helpers/testData';
import { getAccount, listAccounts } from '../../database/accountRepository';
import { formatIban } from '../../domain/iban';
import { importHistory } from './importHistory';
import { previewHistory } from './previewHistory';
import { readHistoryFile } from './readHistoryFile';

const HEADER = 'Datum;Name;Betrag;Währung';
const JANUARY_CSV = buildCsvFile(HEADER, '15.01.2027;Kiosk;-30,00;EUR');

const readAccounts = async content => (await readHistoryFile(await content)).fileAccounts;

describe('readHistoryFile', () => {
  it('joins the statements of one account and separates other accounts', async () => {
    const files = [
      buildMt940File([{}]),
      buildMt940File([{}], { number: '42' }),
      buildMt940File([{ amountMinor: 1 }]),
    ];

    const fileAccounts = await readAccounts(Buffer.concat(await Promise.all(files)));

    expect(fileAccounts.map(({ number, entries }) => [number, entries.length])).toEqual([
      ['532013000', 2],
      ['42', 1],
    ]);
  });

  it('finds the IBAN in the title rows of a table', async () => {
    const content = buildCsvFile(
      `Konto:;${formatIban(OWNER_IBAN)} Giro`,
      HEADER,
      '15.01.2027;A;-1,00;EUR',
    );

    expect(await readAccounts(content)).toMatchObject([{ iban: OWNER_IBAN }]);
  });

  it('separates currencies', async () => {
    const content = buildCsvFile(HEADER, '15.01.2027;A;-1,00;EUR', '15.01.2027;B;-2,00;USD');

    expect(await readAccounts(content)).toMatchObject([{ currency: 'EUR' }, { currency: 'USD' }]);
  });

  it.each([
    ['files.noTransactions', buildCsvFile(HEADER)],
    ['files.onlyPending', buildCsvFile('Datum;Betrag;Status', '15.01.2027;-1,00;Vorgemerkt')],
  ])('rejects with %s', async (code, content) => {
    await expect(readHistoryFile(content)).rejects.toMatchObject({ code });
  });
});

describe('importHistory', () => {
  let context;

  beforeEach(async () => {
    context = await createTestContext();
  });

  /** Returns the target account after the import. */
  async function importFile(content, target) {
    const [fileAccount] = await readAccounts(content);
    const { accountIds } = await importHistory(context, [{ fileAccount, target }]);
    return getAccount(context.database, accountIds[0]);
  }

  async function createManualAccount(openingBalanceMinor, entries = []) {
    const account = await createAccount(context, { isManual: true, openingBalanceMinor });
    await importEntries(context, account, entries);
    return account.id;
  }

  it('creates an account with the opening balance of the file', async () => {
    const account = await importFile(buildMt940File([{ amountMinor: -250 }]), { name: 'Giro' });

    expect(account).toMatchObject({ isManual: true, openingBalanceMinor: 1000, balanceMinor: 750 });
  });

  it('derives the opening balance from a closing balance that the user states', async () => {
    const account = await importFile(JANUARY_CSV, { name: 'PayPal', closingBalanceMinor: 500 });

    expect(account).toMatchObject({ openingBalanceMinor: 3500, balanceMinor: 500 });
  });

  it('keeps the balance of a manual account when the history is older', async () => {
    const accountId = await createManualAccount(10_000, [{ amountMinor: -1000 }]);

    expect((await importFile(JANUARY_CSV, { accountId })).balanceMinor).toBe(9000);
  });

  it('adds older history to the balance if the user says so', async () => {
    const accountId = await createManualAccount(10_000, [{ amountMinor: -1000 }]);

    const account = await importFile(JANUARY_CSV, { accountId, openingMode: 'excludes' });

    expect(account.balanceMinor).toBe(6000);
  });

  it('adds newer history to the balance', async () => {
    const accountId = await createManualAccount(10_000, [{ bookingDate: '2026-12-01' }]);

    expect((await importFile(JANUARY_CSV, { accountId })).balanceMinor).toBe(6000);
  });

  it('changes nothing when a file is imported twice', async () => {
    const accountId = await createManualAccount(10_000);
    const account = await importFile(JANUARY_CSV, { accountId });

    expect(await importFile(JANUARY_CSV, { accountId })).toEqual(account);
    expect(await listAllTransactions(context)).toHaveLength(1);
  });

  it('gives an empty manual account the balance that the preview shows first', async () => {
    const accountId = await createManualAccount(5000);
    const content = await buildMt940File([{ amountMinor: -250 }]);

    const preview = await previewHistory(context, (await readAccounts(content))[0], accountId);

    expect(preview.balanceOptions.map(option => option.balanceMinor)).toEqual([750, 5000, 4750]);
    expect((await importFile(content, { accountId })).balanceMinor).toBe(750);
  });

  it('applies the rules', async () => {
    const { id: categoryId } = await createCategory(context);
    await createRule(context, { value: 'kiosk', categoryId });

    await importFile(JANUARY_CSV, { name: 'Giro' });

    expect(await listAllTransactions(context)).toMatchObject([{ categoryId }]);
  });

  it('imports nothing if one account of the file has the wrong currency', async () => {
    const account = await createAccount(context);
    const [euro, dollar] = await readAccounts(
      buildCsvFile(HEADER, '15.01.2027;A;-1,00;EUR', '15.01.2027;B;-2,00;USD'),
    );

    const importing = importHistory(context, [
      { fileAccount: euro, target: { name: 'New' } },
      { fileAccount: dollar, target: { accountId: account.id } },
    ]);

    await expect(importing).rejects.toMatchObject({ code: 'files.currencyMismatch' });
    expect(await listAccounts(context.database)).toEqual([account]);
    expect(await listAllTransactions(context)).toEqual([]);
  });
});

describe('an account that was created from a file', () => {
  it('is continued when its bank is connected', async () => {
    const { context } = await createBankContext();
    const [fileAccount] = await readAccounts(
      buildMt940File([{}], { number: FAKE_ACCOUNTS.current.number }),
    );
    const { accountIds } = await importHistory(context, [
      { fileAccount, target: { name: 'Giro' } },
    ]);
    answerPrompts(context);

    await connectFakeLogin(context);

    const accounts = await listAccounts(context.database);
    expect(accounts.filter(({ number }) => number === FAKE_ACCOUNTS.current.number)).toMatchObject([
      { id: accountIds[0], isManual: false },
    ]);
  });
});
