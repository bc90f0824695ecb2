import { screen } from '@testing-library/react-native';
import { FAKE_MEMBERS, formatMemberList, TEST_CREDITOR_ID } from '../../dev/fake-bank/data/members';
import { TEST_TAN } from '../../dev/fake-bank/testLogins';
import { updateAccount } from '../../src/database/accountRepository';
import { updateMandate } from '../../src/database/mandateRepository';
import { KontorError } from '../../src/domain/errors';
import { purchaseAddOn } from '../../src/services/purchases/managePurchases';
import { buildDebitFile, createDebitContext } from '../helpers/debitContext';
import { createPaymentContext } from '../helpers/paymentContext';
import {
  fillField,
  openMoreItem,
  pressButton,
  pressElement,
  renderUnlockedApp,
} from '../helpers/renderApp';
import { createTestContext } from '../helpers/testContext';

async function choosePaymentType(context, name) {
  await renderUnlockedApp(context);
  await pressButton('New payment');
  await pressButton(name);
}

async function pickMemberList(context, text) {
  context.documentPicker.pickFile.mockResolvedValue({
    name: 'members.csv',
    content: Buffer.from(text),
  });
  await openMoreItem(context, 'Mandates');
  await pressButton('Import members');
  await pressButton(/^Choose/);
}

describe('acceptance check 11', () => {
  it('opens the Store for a batch direct debit without the add-on', async () => {
    await choosePaymentType(await createTestContext(), 'Batch direct debit');

    expect(await screen.findByRole('heading', { name: 'Store' })).toBeOnTheScreen();
    expect(await screen.findByText('The add-on is missing')).toBeOnTheScreen();
  });
});

describe('the Store', () => {
  it('opens for a pain.008 file without the add-on', async () => {
    const { context } = await createPaymentContext({ bankId: 'buergerbank' });
    context.documentPicker.pickFile.mockResolvedValue({
      name: 'debits.xml',
      content: await buildDebitFile(),
    });
    await openMoreItem(context, 'Import SEPA file');
    await pressButton(/^Choose/);

    await pressButton(/^Review/);

    expect(await screen.findByText('The add-on is missing')).toBeOnTheScreen();
  });

  it("sells an add-on at the store's price", async () => {
    await openMoreItem(await createTestContext(), 'Store');

    await pressButton('Subscribe for €11.99 a year');

    expect(await screen.findByText('Paid until 17 Apr 2027')).toBeOnTheScreen();
  });

  it('restores a purchase that the phone does not know', async () => {
    const context = await createTestContext();
    context.billing.listReceipts.mockResolvedValue([]);
    context.storeStatuses.set('directDebit', 'active');
    await openMoreItem(context, 'Store');

    await pressButton('Restore purchases');

    expect(await screen.findByText('Active')).toBeOnTheScreen();
  });

  it('shows a refund that the renewal on unlock has found', async () => {
    const context = await createTestContext();
    await purchaseAddOn(context, 'directDebit');
    context.storeStatuses.set('directDebit', 'refunded');

    await openMoreItem(context, 'Store');

    expect(await screen.findByText('Refunded')).toBeOnTheScreen();
  });

  it('loads the prices again after a failure', async () => {
    const context = await createTestContext();
    context.billing.products.mockRejectedValueOnce(
      new KontorError('store.unavailable', 'test outage'),
    );
    await openMoreItem(context, 'Store');

    await pressButton(/^The prices could not be loaded/);

    expect(await screen.findByText('Buy for €29.99')).toBeOnTheScreen();
  });
});

describe('a direct debit without a creditor ID', () => {
  async function enterCreditorId(creditorId) {
    const { context, account } = await createDebitContext();
    await updateAccount(context.database, account.id, { creditorId: null });
    await choosePaymentType(context, 'Direct debit');
    await pressButton(/Add creditor ID/);
    await fillField('Creditor ID', creditorId);
    await pressButton('Save');
  }

  it('refuses a mistyped ID', async () => {
    await enterCreditorId('DE98ZZZ09999999998');

    expect(await screen.findByText(/^This creditor ID is not valid/)).toBeOnTheScreen();
  });

  it('continues to its form with a valid ID', async () => {
    await enterCreditorId(TEST_CREDITOR_ID);

    await pressButton('Continue');

    expect(await screen.findByRole('button', { name: /^Payer/ })).toBeOnTheScreen();
  });
});

describe('the mandate register', () => {
  it('imports a member list', async () => {
    const { context } = await createDebitContext({ memberCount: 0 });
    await pickMemberList(context, formatMemberList(2026, FAKE_MEMBERS.slice(0, 3)));

    await pressButton('Import 3 mandates');

    expect(await screen.findByText('3 active mandates')).toBeOnTheScreen();
  });

  it('names the faulty line of a member list', async () => {
    const { context } = await createDebitContext({ memberCount: 0 });

    await pickMemberList(context, formatMemberList(2026, [{ ...FAKE_MEMBERS[0], iban: 'DE00' }]));

    expect(await screen.findByText('Line 2, IBAN: “DE00” is not valid.')).toBeOnTheScreen();
  });

  it('collects from the chosen members only', async () => {
    const { context, listMandates } = await createDebitContext();
    await openMoreItem(context, 'Mandates');
    await pressButton('Collect fees');
    await fillField('Purpose', 'Beitrag 2027');
    await pressElement('checkbox', /Ben Albrecht/);
    await pressButton('Review order');

    await pressButton('Send');
    await fillField('TAN', TEST_TAN);
    await pressButton('Confirm');

    await screen.findByText('Order sent');
    expect((await listMandates()).map(({ collections }) => collections.length)).toEqual([1, 0, 1]);
  });

  it('leaves a member without a fee out of the fees', async () => {
    const { context, listMandates } = await createDebitContext();
    await updateMandate(context.database, (await listMandates())[0].id, { feeMinor: null });
    await choosePaymentType(context, 'Batch direct debit');
    await fillField('Purpose', 'Beitrag 2027');

    await pressButton('Review order');

    expect(await screen.findByText('2 payments')).toBeOnTheScreen();
  });

  it('shares a collection as a file from its review', async () => {
    const { context } = await createDebitContext();
    await choosePaymentType(context, 'Batch direct debit');
    await fillField('Purpose', 'Beitrag 2027');
    await pressButton('Review order');

    await pressButton('More actions');
    await pressButton('Share as a file');

    expect(await screen.findByText('Shared as a file')).toBeOnTheScreen();
  });

  it('stores a mandate that is entered by hand', async () => {
    const { context, listMandates } = await createDebitContext({ memberCount: 0 });
    await openMoreItem(context, 'Mandates');
    await pressButton('New mandate');
    await fillField('Name', 'Ida Otto');
    await fillField('IBAN', FAKE_MEMBERS[0].iban);
    await fillField('Mandate reference', 'M-1');
    await fillField('Mandate date', '15012026');

    await pressButton('Save');

    await screen.findByText('1 active mandate');
    expect(await listMandates()).toMatchObject([{ name: 'Ida Otto', signedOn: '2026-01-15' }]);
  });

  it('offers a returned debit for collecting again', async () => {
    const { context, collectFees, refreshBank } = await createDebitContext({ memberCount: 16 });
    await collectFees();
    await refreshBank();
    await openMoreItem(context, 'Mandates');

    await pressButton('Insufficient funds');
    await pressButton('Collect again');

    expect(await screen.findByLabelText('Purpose')).toHaveDisplayValue('Beitrag 2027');
  });
});
