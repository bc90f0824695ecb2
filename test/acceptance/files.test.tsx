import { act, screen } from '@testing-library/react-native';
import { Parser } from 'mt940js';
import { listAccounts } from '../../src/database/accountRepository';
import { readSepaFile } from '../../src/services/import/readSepaFile';
import { loadSepaParts, prepareSepaPart } from '../../src/services/import/sepaParts';
import { submitOrder } from '../../src/services/payments/submitOrder';
import { syncStatements } from '../../src/services/statements/syncStatements';
import {
  buildCsvFile,
  buildMt940File,
  buildPaymentFile,
  buildTransferBlock,
  getSharedFile,
  offerFile,
} from '../helpers/bankFiles';
import { COUNTERPARTY_IBAN, OWNER_IBAN } from '../helpers/formatSamples';
import { acceptPayees, buildItem, createPaymentContext } from '../helpers/paymentContext';
import {
  fillField,
  openMoreItem,
  pressButton,
  pressElement,
  renderUnlockedApp,
} from '../helpers/renderApp';
import { createTestContext } from '../helpers/testContext';
import { createAccount, importEntries, listAllTransactions } from '../helpers/testData';

const THREE_ORDERS = [120_00, 35_50, 1_000_05].map(amountMinor => buildItem({ amountMinor }));

async function openFile(context, screenName, content) {
  offerFile(context, await content);
  await openMoreItem(context, screenName);
  await pressButton('Choose file');
}

async function selectOption(label, optionName) {
  await pressButton(new RegExp(`^${label}:`));
  await pressElement('radio', optionName);
}

async function submitImport() {
  await pressButton('Import');
  await screen.findByText(/ imported$/);
}

describe('acceptance check 9', () => {
  it('previews a SEPA file with its 3 orders and their total', async () => {
    const { context } = await createPaymentContext();

    await openFile(
      context,
      'Import SEPA file',
      buildPaymentFile([buildTransferBlock({ orders: THREE_ORDERS })]),
    );

    expect(await screen.findByText('3 orders')).toBeOnTheScreen();
    expect(screen.getByText('1,155.55 €')).toBeOnTheScreen();
    expect(screen.getAllByText(THREE_ORDERS[0].purpose)).toHaveLength(3);
  });
});

describe('acceptance check 10', () => {
  it('exports every March transaction as MT940', async () => {
    const context = await createTestContext();
    const account = await createAccount(context, { isManual: true });
    const dates = ['2027-02-28', '2027-03-01', '2027-03-15', '2027-03-31', '2027-04-01'];
    await importEntries(
      context,
      account,
      dates.map(bookingDate => ({ bookingDate })),
    );
    await openMoreItem(context, 'Export transactions');

    await pressButton(/^Period/);
    await pressButton('This month');
    await pressElement('radio', 'MT940');
    await pressButton('Export and share');

    await screen.findByText('Transactions exported');
    const [{ transactions }] = new Parser().parse(
      Buffer.from(getSharedFile(context).content).toString('latin1'),
    );
    expect(transactions.map(({ date }) => date.toISOString().slice(0, 10))).toEqual(
      dates.slice(1, 4),
    );
  });
});

describe('Import SEPA file', () => {
  it('says that a file is for somebody else’s account', async () => {
    const content = buildPaymentFile([buildTransferBlock()]);

    await openFile(await createTestContext(), 'Import SEPA file', content);

    expect(await screen.findByText(/not one of your connected accounts/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Review and send' })).toBeNull();
  });

  it('warns about a partly submitted file and continues with its open part', async () => {
    const { context } = await createPaymentContext();
    const content = await buildPaymentFile([{}, { orders: THREE_ORDERS }].map(buildTransferBlock));
    const file = await readSepaFile(context, content);
    const [{ sourceKey }] = await loadSepaParts(context, file);
    await submitOrder(context, await prepareSepaPart(context, file, sourceKey), {
      confirmPayees: acceptPayees,
    });

    await openFile(context, 'Import SEPA file', content);

    expect(await screen.findByText('Already submitted')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Review part 2 of 2' })).toBeOnTheScreen();
  });
});

describe('Import transactions', () => {
  it('creates the first account from a file', async () => {
    const context = await createTestContext();
    offerFile(context, await buildMt940File([{ amountMinor: -250 }]));
    await renderUnlockedApp(context);

    await pressButton('Import a file');
    await pressButton('Choose file');
    await fillField('Name', 'Old bank');
    await submitImport();
    await pressButton('Done');

    expect(await screen.findByRole('button', { name: /Kept by hand/ })).toHaveTextContent(
      /^Old bank.*7\.50 €$/,
    );
  });

  it('suggests the account of the file and counts new and known rows', async () => {
    const context = await createTestContext();
    const account = await createAccount(context, { name: 'Giro', iban: OWNER_IBAN });
    await importEntries(context, account, [{ bookingDate: '2027-03-05', amountMinor: -1 }]);

    await openFile(
      context,
      'Import transactions',
      buildMt940File([-1, -2, -3].map(amountMinor => ({ amountMinor }))),
    );

    expect(await screen.findByText('2 new')).toBeOnTheScreen();
    expect(screen.getByText('1 known')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Import into: Giro' })).toBeOnTheScreen();
  });

  it('warns when another account is chosen', async () => {
    const context = await createTestContext();
    await createAccount(context, { name: 'Savings', iban: COUNTERPARTY_IBAN });
    await openFile(context, 'Import transactions', buildMt940File([{}]));

    await selectOption('Import into', /^Savings/);

    expect(await screen.findByText('Is this the right account?')).toBeOnTheScreen();
  });

  it('asks for unknown columns and then for an ambiguous date', async () => {
    const context = await createTestContext();
    await openFile(
      context,
      'Import transactions',
      buildCsvFile('Fecha;Importe', '01/02/2027;-3,50'),
    );

    await selectOption('Date', /^Fecha/);
    await selectOption('Amount', /^Importe/);
    await pressButton('Continue');
    await pressButton('2 Jan 2027');
    await submitImport();

    expect(await listAllTransactions(context)).toMatchObject([
      { bookingDate: '2027-01-02', amountMinor: -350 },
    ]);
  });

  it('reads a table without a currency in that of the chosen account', async () => {
    const context = await createTestContext();
    await createAccount(context, { name: 'Francs', currency: 'CHF', isManual: true });
    await openFile(context, 'Import transactions', buildCsvFile('Datum;Betrag', '15.01.2027;3,50'));

    await selectOption('Import into', /^Francs/);
    await submitImport();

    expect(await listAccounts(context.database)).toMatchObject([
      { currency: 'CHF', balanceMinor: 350 },
    ]);
  });

  it('names the faulty line of a file', async () => {
    const content = buildCsvFile('Datum;Betrag', '15.01.2027;3,50', '32.01.2027;1,00');

    await openFile(await createTestContext(), 'Import transactions', content);

    expect(await screen.findByText(/^Line 3: The date/)).toBeOnTheScreen();
  });
});

describe('Statements', () => {
  async function openNewestStatement() {
    const { context, account } = await createPaymentContext();
    await syncStatements(context, { accountId: account.id });
    await openMoreItem(context, 'Statements');
    await pressButton(/14 unread/);
    await pressButton(/^Statement 2\/2027/);
    return { context, viewer: await screen.findByTestId('pdf-viewer') };
  }

  it('fetches the statements of all accounts', async () => {
    await openMoreItem((await createPaymentContext()).context, 'Statements');

    await pressButton('Fetch new statements');

    expect(await screen.findAllByText('14 unread')).toHaveLength(2);
  });

  it('shares the PDF that it shows', async () => {
    const { context, viewer } = await openNewestStatement();

    await pressButton('Share');

    expect(getSharedFile(context)).toEqual({
      name: 'Girokonto_2027-002.pdf',
      mimeType: 'application/pdf',
      content: viewer.props.content,
    });
  });

  it('offers another app if the PDF cannot be shown', async () => {
    const { viewer } = await openNewestStatement();

    act(() => viewer.props.onError());

    expect(screen.getByRole('button', { name: 'Open in another app' })).toBeOnTheScreen();
  });
});
