import { REGISTERED_PAYEE, UNREACHABLE_PAYEE } from '../../../dev/fake-bank/data/payees';
import { UNKNOWN_OUTCOME_PURPOSE } from '../../../dev/fake-bank/jobs/transferJobs';
import {
  buildItem,
  createPaymentContext,
  declinePayees,
} from '../../../test/helpers/paymentContext';
import { copyOrder, saveDraft } from './drafts';
import { submitOrder } from './submitOrder';

describe('copyOrder', () => {
  it('gives the copy its own reference', async () => {
    const { context, sendNewOrder, loadOrder } = await createPaymentContext();
    const order = await sendNewOrder();

    const copy = await loadOrder(await copyOrder(context, order.id));

    expect(copy).toMatchObject({ status: 'draft', payload: order.payload, bankMessage: null });
    expect(JSON.stringify(copy)).not.toContain(order.reference);
  });

  it('refuses an order whose outcome is unknown', async () => {
    const { context, sendNewOrder } = await createPaymentContext();
    const order = await sendNewOrder({ items: [buildItem({ purpose: UNKNOWN_OUTCOME_PURPOSE })] });

    await expect(copyOrder(context, order.id)).rejects.toMatchObject({
      code: 'payments.outcomeOpen',
    });
  });

  it('repeats a part of a file only once', async () => {
    const { context, account } = await createPaymentContext();
    const payload = { items: [buildItem({ name: 'Someone Else' })] };
    const orderId = await saveDraft(context, {
      kind: 'transfer',
      accountId: account.id,
      executeOn: null,
      payload,
      sourceKey: 'file:1',
    });
    await submitOrder(context, orderId, { confirmPayees: declinePayees });
    await copyOrder(context, orderId);

    await expect(copyOrder(context, orderId)).rejects.toMatchObject({
      code: 'payments.alreadyRepeated',
    });
  });

  it('applies a registered name to the item of a batch that it belongs to', async () => {
    const { context, sendNewOrder, loadOrder } = await createPaymentContext();
    const confirmPayees = jest.fn(declinePayees);
    const items = [
      buildItem({ name: 'Other' }),
      buildItem({ name: 'Radwerk' }),
      buildItem(UNREACHABLE_PAYEE),
    ];
    const order = await sendNewOrder({ kind: 'batch', items }, confirmPayees);

    const copy = await loadOrder(
      await copyOrder(context, order.id, confirmPayees.mock.calls[0][0].mismatches),
    );

    expect(copy.payload.items.map(item => item.counterparty.name)).toEqual([
      'Other',
      REGISTERED_PAYEE.name,
      UNREACHABLE_PAYEE.name,
    ]);
  });
});
