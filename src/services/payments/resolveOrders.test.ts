import { REGISTERED_PAYEE } from '../../../dev/fake-bank/data/payees';
import {
  buildItem,
  createPaymentContext,
  TAN_MESSAGE_PATTERN,
} from '../../../test/helpers/paymentContext';
import { markRestoredOrders } from '../../database/orderRepository';
import { recordOutcome } from './resolveOrders';

async function createUnknownOrder(content, { isDelivered }) {
  const payments = await createPaymentContext();
  payments.dropConnectionAt(TAN_MESSAGE_PATTERN, { isDelivered });
  const order = await payments.sendNewOrder(content);
  expect(order.status).toBe('unknown');

  async function loadAfterRefresh() {
    await payments.refreshBank();
    return payments.loadOrder(order.id);
  }
  return { ...payments, order, loadAfterRefresh };
}

describe('an unknown order', () => {
  it.each([
    ['end-to-end ID', {}],
    ['batch reference', { kind: 'batch', items: [buildItem(), buildItem()] }],
  ])('is resolved by its %s', async (_name, content) => {
    const { loadAfterRefresh } = await createUnknownOrder(content, { isDelivered: true });

    expect(await loadAfterRefresh()).toMatchObject({ status: 'sent', resolvedBy: 'booking' });
  });

  it('is not resolved by the booking of an equal order', async () => {
    const { sendNewOrder, loadAfterRefresh } = await createUnknownOrder({}, { isDelivered: false });

    await sendNewOrder();

    expect((await loadAfterRefresh()).status).toBe('unknown');
  });

  it('is not resolved by an end-to-end ID that came with its content', async () => {
    const items = [buildItem({ endToEndId: 'SALARY-001' })];
    const { bank, fakeAccount, loadAfterRefresh } = await createUnknownOrder(
      { items },
      { isDelivered: false },
    );

    bank.addBooking(fakeAccount, {
      amountMinor: -248_50,
      counterpartyIban: REGISTERED_PAYEE.iban,
      endToEndId: 'SALARY-001',
    });

    expect((await loadAfterRefresh()).status).toBe('unknown');
  });

  it('takes the outcome that the user records', async () => {
    const { context, order, loadAfterRefresh } = await createUnknownOrder(
      {},
      { isDelivered: false },
    );

    await recordOutcome(context, order.id, false);

    expect(await loadAfterRefresh()).toMatchObject({ status: 'failed', resolvedBy: 'user' });
  });

  it('becomes sent if its booking contradicts the user', async () => {
    const { context, order, loadAfterRefresh } = await createUnknownOrder(
      {},
      { isDelivered: true },
    );

    await recordOutcome(context, order.id, false);

    expect((await loadAfterRefresh()).status).toBe('sent');
  });
});

describe('a restored draft', () => {
  it('becomes sent if a booking carries its reference', async () => {
    const { context, bank, fakeAccount, createDraft, loadOrder, refreshBank } =
      await createPaymentContext();
    const { id, reference } = await loadOrder(await createDraft());
    await markRestoredOrders(context.database);
    bank.addBooking(fakeAccount, { amountMinor: -248_50, endToEndId: `${reference}-1` });

    await refreshBank();

    expect((await loadOrder(id)).status).toBe('sent');
  });
});
