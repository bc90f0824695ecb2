import { act, fireEvent, screen } from '@testing-library/react-native';
import { REGISTERED_PAYEE } from '../../dev/fake-bank/data/payees';
import { UNKNOWN_OUTCOME_PURPOSE } from '../../dev/fake-bank/jobs/transferJobs';
import { listOrders, markRestoredOrders } from '../../src/database/orderRepository';
import { formatIban } from '../../src/domain/iban';
import { writeGiroCode } from '../../src/formats/girocode/giroCode';
import { buildItem, createPaymentContext } from '../helpers/paymentContext';
import { confirmWithTan, fillTransfer, openForm, reviewAndSend } from '../helpers/paymentScreens';
import { fillField, openMoreItem, pressButton, renderUnlockedApp } from '../helpers/renderApp';
import { importEntries } from '../helpers/testData';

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
    await openMoreItem(context, 'Orders');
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
    await openMoreItem(context, 'Orders');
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
    await openMoreItem(context, 'Orders');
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
