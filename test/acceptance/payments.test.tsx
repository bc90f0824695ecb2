import { act, fireEvent, screen } from '@testing-library/react-native';
import { FAKE_ACCOUNTS } from '../../dev/fake-bank/data/accounts';
import { REGISTERED_PAYEE } from '../../dev/fake-bank/data/payees';
import { UNKNOWN_OUTCOME_PURPOSE } from '../../dev/fake-bank/jobs/transferJobs';
import { TEST_TAN } from '../../dev/fake-bank/testLogins';
import { listOrders, markRestoredOrders } from '../../src/database/orderRepository';
import { listPlannedPayments } from '../../src/database/plannedPaymentRepository';
import { formatIban } from '../../src/domain/iban';
import { writeGiroCode } from '../../src/formats/girocode/giroCode';
import { buildItem, createPaymentContext } from '../helpers/paymentContext';
import { fillField, pressButton, pressElement, renderUnlockedApp } from '../helpers/renderApp';
import { importEntries } from '../helpers/testData';

const SCHEDULE = {
  firstDate: '2027-04-01',
  unit: 'month',
  interval: 1,
  executionDay: 1,
  lastDate: null,
};

async function openForm(context, title) {
  await renderUnlockedApp(context);
  await pressButton('New payment');
  await pressButton(title);
}

async function openList(context, title) {
  await renderUnlockedApp(context);
  await pressElement('tab', 'More');
  await pressButton(title);
}

async function fillTransfer({ name = REGISTERED_PAYEE.name, iban = REGISTERED_PAYEE.iban } = {}) {
  await fillField('Amount', '248,50');
  await fillField('Recipient', name);
  await fillField('IBAN', iban);
}

async function reviewAndSend() {
  await pressButton(/^Review (transfer|order)$/);
  await screen.findByRole('heading', { name: 'Review' });
  await pressButton('Send');
}

async function confirmWithTan() {
  await fillField('TAN', TEST_TAN);
  await pressButton('Confirm');
  await screen.findByText('Order sent');
}

describe('acceptance check 3', () => {
  it('shows the challenge of a transfer, and marks it as sent after the correct TAN', async () => {
    const { context } = await createPaymentContext();
    await openForm(context, 'Transfer');
    await fillTransfer();

    await reviewAndSend();
    await screen.findByText(/Überweisung über 248,50 EUR/);
    await confirmWithTan();

    expect(await listOrders(context.database)).toMatchObject([
      { status: 'sent', amountMinor: 248_50 },
    ]);
  });
});

describe('a sent transfer', () => {
  it('lowers the shown balance after "Update account"', async () => {
    await openForm((await createPaymentContext()).context, 'Transfer');
    await fillTransfer();
    await reviewAndSend();
    await confirmWithTan();

    await pressButton('Update account');

    expect(await screen.findByText(/^5,963\.87/)).toBeOnTheScreen();
  });
});

describe('a mistyped TAN', () => {
  it('can be followed by a second attempt, which pays once', async () => {
    const { context, bank, fakeAccount } = await createPaymentContext();
    await openForm(context, 'Transfer');
    await fillTransfer();
    await reviewAndSend();
    await fillField('TAN', '000000');
    await pressButton('Confirm');

    await pressButton('Try again');
    await screen.findByRole('heading', { name: 'Review' });
    await pressButton('Send');
    await confirmWithTan();

    expect(bank.listBookedEntries(fakeAccount)).toMatchObject([{ amountMinor: -248_50 }]);
  });
});

describe('acceptance check 12', () => {
  it('shows cached balances with their time and disables Send while offline', async () => {
    const { context } = await createPaymentContext();
    context.networkStatus.setOnline(false);

    await renderUnlockedApp(context);

    expect(await screen.findByText(/^6,212\.37/)).toBeOnTheScreen();
    expect(screen.getByText(/last updated/i)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  it('disables Send for a draft, and queues nothing', async () => {
    const { context, createDraft, exchangeMessage } = await createPaymentContext();
    await createDraft();
    context.networkStatus.setOnline(false);
    await openList(context, 'Orders');
    await pressButton(/^Radwerk/);

    await screen.findByText(/^You are offline/);
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();

    await act(async () => context.networkStatus.setOnline(true));
    expect(exchangeMessage).not.toHaveBeenCalled();
  });
});

describe('the transfer form', () => {
  it('shows a field error for an IBAN that is one character short', async () => {
    const { context } = await createPaymentContext();
    await openForm(context, 'Transfer');
    await fillTransfer({ iban: REGISTERED_PAYEE.iban.slice(0, -1) });

    await pressButton('Review transfer');

    expect(await screen.findByText(/^This IBAN is not valid/)).toBeOnTheScreen();
    expect(await listOrders(context.database)).toEqual([]);
  });

  it('is filled in from a GiroCode', async () => {
    await openForm((await createPaymentContext()).context, 'Transfer');
    await screen.findByLabelText('Amount');
    await pressButton('Scan GiroCode');

    fireEvent(await screen.findByTestId('qr-scanner'), 'scan', writeGiroCode(buildItem()));

    expect(await screen.findByDisplayValue(formatIban(REGISTERED_PAYEE.iban))).toBeOnTheScreen();
  });

  it('is filled in to pay a credit back', async () => {
    const { context, account } = await createPaymentContext();
    await importEntries(context, account, [
      { amountMinor: 20_00, counterpartyIban: REGISTERED_PAYEE.iban, purpose: 'Getränke' },
    ]);
    await renderUnlockedApp(context);
    await pressButton(/^Girokonto/);
    await pressButton(/Kaufhaus Mitte/);

    await pressButton('Pay back');

    expect(await screen.findByDisplayValue('Refund Getraenke')).toBeOnTheScreen();
  });

  it('replaces its draft when it is edited after the review', async () => {
    const { context } = await createPaymentContext();
    await openForm(context, 'Transfer');
    await fillTransfer();
    await pressButton('Review transfer');
    await pressButton('Back');

    await fillField('Amount', '10');
    await pressButton('Review transfer');
    await pressButton('Keep as a draft');

    expect(await listOrders(context.database)).toMatchObject([
      { status: 'draft', amountMinor: 10_00 },
    ]);
  });
});

describe('the review', () => {
  it('sends once after a double tap', async () => {
    const { context, bank, createDraft } = await createPaymentContext();
    await createDraft();
    await openList(context, 'Orders');
    await pressButton(/^Radwerk/);
    const button = await screen.findByRole('button', { name: 'Send', disabled: false });

    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    await confirmWithTan();

    expect(bank.listExecutedOrders('HKCCS')).toHaveLength(1);
  });

  it('makes a new order with the registered name after a close match', async () => {
    const { context } = await createPaymentContext();
    await openForm(context, 'Transfer');
    await fillTransfer({ name: 'Radwerk Nord' });
    await reviewAndSend();

    await pressButton('Use the bank’s name');

    await screen.findByText('to Radwerk Nord GmbH');
    expect(await listOrders(context.database)).toMatchObject([
      { status: 'draft' },
      { status: 'failed' },
    ]);
  });

  it('asks before it sends a draft from a backup', async () => {
    const { context, createDraft, exchangeMessage } = await createPaymentContext();
    await createDraft();
    await markRestoredOrders(context.database);
    await openList(context, 'Orders');
    await pressButton(/^Radwerk/);

    await pressButton('Send');

    await screen.findByRole('button', { name: 'Send anyway' });
    expect(exchangeMessage).not.toHaveBeenCalled();
  });
});

describe('an unknown outcome', () => {
  it('cannot be sent again, and is resolved by a refresh', async () => {
    const { context, sendNewOrder } = await createPaymentContext();
    await sendNewOrder({ items: [buildItem({ purpose: UNKNOWN_OUTCOME_PURPOSE })] });
    await renderUnlockedApp(context);
    await pressButton('1 order has an unknown outcome');
    await pressButton(/^Radwerk/);
    await screen.findByText('Check your account before sending again');
    expect(screen.queryByRole('button', { name: /Try again|Use as a template/ })).toBeNull();

    await pressButton('Update account');

    expect(await screen.findByText('Confirmed by a transaction on your account')).toBeOnTheScreen();
  });
});

describe('the other forms', () => {
  it('send a batch with the total of its items', async () => {
    const { context, bank, fakeAccount } = await createPaymentContext();
    await openForm(context, 'Batch');
    for (const expectedCount of ['1 payment', '2 payments']) {
      await pressButton('Add a payment');
      await fillTransfer();
      await pressButton('Save');
      await screen.findByText(expectedCount);
    }

    await reviewAndSend();
    await confirmWithTan();

    expect(bank.listBookedEntries(fakeAccount)).toMatchObject([{ amountMinor: -497_00 }]);
  });

  it('move money to an own account', async () => {
    const { context, bank } = await createPaymentContext();
    await openForm(context, 'Own accounts');
    await fillField('Amount', '100');

    await reviewAndSend();
    await confirmWithTan();

    expect(bank.listBookedEntries(FAKE_ACCOUNTS.savings)).toMatchObject([{ amountMinor: 100_00 }]);
  });

  it('send a foreign transfer', async () => {
    const { context } = await createPaymentContext();
    await openForm(context, 'Abroad');
    await fillField('Amount', '99.90');
    const texts = {
      Recipient: 'Jane Doe',
      'IBAN or account number': '1234 5678',
      BIC: 'chasus33',
      'Street and number': 'Main St 1',
      Town: 'Boston',
      'Country code': 'us',
    };
    for (const [label, text] of Object.entries(texts)) {
      screen.getAllByLabelText(label).forEach(input => fireEvent.changeText(input, text));
    }

    await reviewAndSend();
    await confirmWithTan();

    expect(await listOrders(context.database)).toMatchObject([
      { amountMinor: 99_90, currency: 'USD' },
    ]);
  });

  it('create a standing order', async () => {
    const { context } = await createPaymentContext();
    await openForm(context, 'Standing order');
    await fillTransfer();
    await pressButton(/^First payment/);
    fireEvent.press(await screen.findByText('31'));

    await reviewAndSend();
    await confirmWithTan();

    expect(await listPlannedPayments(context.database)).toMatchObject([
      { schedule: { firstDate: '2027-03-31', executionDay: 99 } },
    ]);
  });

  it('change a standing order', async () => {
    const { context, sendNewOrder } = await createPaymentContext();
    await sendNewOrder({ kind: 'standing', schedule: SCHEDULE });
    await openList(context, 'Standing orders');
    await pressButton(/Radwerk/);
    await pressButton('Change standing order');
    await fillField('Amount', '300');

    await reviewAndSend();
    await confirmWithTan();

    expect(await listPlannedPayments(context.database)).toMatchObject([
      { schedule: SCHEDULE, transfer: { amountMinor: 300_00 } },
    ]);
  });

  it('cancel a scheduled transfer', async () => {
    const { context, sendNewOrder } = await createPaymentContext();
    await sendNewOrder({ kind: 'scheduled', executeOn: '2027-03-25' });
    await openList(context, 'Scheduled transfers');
    await pressButton(/Radwerk/);

    await pressButton('Cancel this transfer');
    await pressButton('Delete at the bank');
    await confirmWithTan();
    await pressButton('Done');

    expect(await screen.findByText('No scheduled transfers')).toBeOnTheScreen();
  });
});
