import { fireEvent, screen } from '@testing-library/react-native';
import { FAKE_ACCOUNTS } from '../../dev/fake-bank/data/accounts';
import { listOrders } from '../../src/database/orderRepository';
import { listPlannedPayments } from '../../src/database/plannedPaymentRepository';
import { createPaymentContext } from '../helpers/paymentContext';
import { confirmWithTan, fillTransfer, openForm, reviewAndSend } from '../helpers/paymentScreens';
import { fillField, openMoreItem, pressButton } from '../helpers/renderApp';

const SCHEDULE = {
  firstDate: '2027-04-01',
  unit: 'month',
  interval: 1,
  executionDay: 1,
  lastDate: null,
};

describe('the payment forms', () => {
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
    await openMoreItem(context, 'Standing orders');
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
    await openMoreItem(context, 'Scheduled transfers');
    await pressButton(/Radwerk/);

    await pressButton('Cancel this transfer');
    await pressButton('Delete at the bank');
    await confirmWithTan();
    await pressButton('Done');

    expect(await screen.findByText('No scheduled transfers')).toBeOnTheScreen();
  });
});
