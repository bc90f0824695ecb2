import {
  buildItem,
  createPaymentContext,
  TAN_MESSAGE_PATTERN,
} from '../../../test/helpers/paymentContext';
import { listAllTransactions } from '../../../test/helpers/testData';
import { listPlannedPayments } from '../../database/plannedPaymentRepository';
import { refreshPlannedPayments } from './plannedPayments';

const DAY_MS = 86_400_000;
const SCHEDULE = {
  firstDate: '2027-04-01',
  unit: 'month',
  interval: 1,
  executionDay: 1,
  lastDate: '2028-03-01',
};
const STANDING_CONTENT = { kind: 'standing', schedule: SCHEDULE };
const SCHEDULED_CONTENT = { kind: 'scheduled', executeOn: '2027-03-25' };

async function createContextWith(content) {
  const payments = await createPaymentContext();
  const listStored = () => listPlannedPayments(payments.context.database);
  await payments.sendNewOrder(content);
  const [target] = await listStored();
  return { ...payments, listStored, target };
}

describe('a standing order', () => {
  it('is stored from the list of the bank after its creation', async () => {
    const { target } = await createContextWith(STANDING_CONTENT);

    expect(target).toMatchObject({ kind: 'standing', schedule: SCHEDULE, transfer: buildItem() });
  });

  it('can be changed', async () => {
    const { target, sendNewOrder, listStored } = await createContextWith(STANDING_CONTENT);
    const schedule = { ...SCHEDULE, interval: 3 };

    await sendNewOrder({
      kind: 'standingChange',
      target,
      schedule,
      items: [buildItem({ amountMinor: 99_00 })],
    });

    expect(await listStored()).toMatchObject([{ schedule, transfer: { amountMinor: 99_00 } }]);
  });

  it('is deleted under the order ID of a fresh list', async () => {
    const { target, sendNewOrder, listStored } = await createContextWith(STANDING_CONTENT);

    await sendNewOrder({
      kind: 'standingDeletion',
      schedule: SCHEDULE,
      target: { ...target, bankReference: 'outdated' },
    });

    expect(await listStored()).toEqual([]);
  });

  it('is not deleted if its terms have changed since the user saw them', async () => {
    const { target, sendNewOrder } = await createContextWith(STANDING_CONTENT);
    const outdatedTarget = { ...target, transfer: buildItem({ amountMinor: 1_00 }) };

    await expect(
      sendNewOrder({ kind: 'standingDeletion', schedule: SCHEDULE, target: outdatedTarget }),
    ).rejects.toMatchObject({
      code: 'payments.targetChanged',
    });
  });
});

describe('a scheduled transfer', () => {
  it('moves from the list to the transactions on its date', async () => {
    const { context, refreshBank, listStored } = await createContextWith(SCHEDULED_CONTENT);

    context.clock.advance(7 * DAY_MS);
    await refreshBank();

    expect(await listStored()).toEqual([]);
    expect(await listAllTransactions(context)).toMatchObject([{ bookingDate: '2027-03-25' }]);
  });

  it('can be cancelled', async () => {
    const { target, sendNewOrder, listStored } = await createContextWith(SCHEDULED_CONTENT);

    await sendNewOrder({ kind: 'scheduledCancellation', target });

    expect(await listStored()).toEqual([]);
  });

  it('is not transmitted once its date has passed', async () => {
    const { sendNewOrder } = await createPaymentContext();

    await expect(
      sendNewOrder({ kind: 'scheduled', executeOn: '2027-03-18' }),
    ).rejects.toMatchObject({ code: 'payments.dateTooEarly' });
  });
});

describe('the order list of the bank', () => {
  it.each([STANDING_CONTENT, SCHEDULED_CONTENT])(
    'resolves an unknown $kind order',
    async content => {
      const { context, sendNewOrder, dropConnectionAt, loadOrder } = await createPaymentContext();
      dropConnectionAt(TAN_MESSAGE_PATTERN, { isDelivered: true });
      const { id } = await sendNewOrder(content);

      await refreshPlannedPayments(context);

      expect(await loadOrder(id)).toMatchObject({ status: 'sent', resolvedBy: 'bankList' });
    },
  );

  it('resolves an unknown deletion', async () => {
    const { target, sendNewOrder, dropConnectionAt, refreshBank, loadOrder } =
      await createContextWith(STANDING_CONTENT);
    dropConnectionAt(TAN_MESSAGE_PATTERN, { isDelivered: true });
    const { id } = await sendNewOrder({ kind: 'standingDeletion', schedule: SCHEDULE, target });

    await refreshBank();

    expect((await loadOrder(id)).status).toBe('sent');
  });

  it('does not mistake an older standing order with equal terms for the unknown one', async () => {
    const { context, sendNewOrder, dropConnectionAt, refreshBank, loadOrder } =
      await createContextWith(STANDING_CONTENT);
    // The older one was set up outside Kontor.
    await context.database.execute('DELETE FROM payment_orders');
    dropConnectionAt(TAN_MESSAGE_PATTERN, { isDelivered: false });
    const { id } = await sendNewOrder(STANDING_CONTENT);

    await refreshBank();

    expect((await loadOrder(id)).status).toBe('unknown');
  });

  it('does not mistake a later standing order with equal terms for the unknown one', async () => {
    const { sendNewOrder, dropConnectionAt, refreshBank, loadOrder } = await createPaymentContext();
    dropConnectionAt(TAN_MESSAGE_PATTERN, { isDelivered: false });
    const { id } = await sendNewOrder(STANDING_CONTENT);

    await sendNewOrder(STANDING_CONTENT);
    await refreshBank();

    expect((await loadOrder(id)).status).toBe('unknown');
  });

  it('does not mistake the execution of a transfer for its cancellation', async () => {
    const { context, target, sendNewOrder, dropConnectionAt, refreshBank, loadOrder } =
      await createContextWith(SCHEDULED_CONTENT);
    dropConnectionAt(TAN_MESSAGE_PATTERN, { isDelivered: false });
    const { id } = await sendNewOrder({ kind: 'scheduledCancellation', target });

    context.clock.advance(7 * DAY_MS);
    await refreshBank();

    expect((await loadOrder(id)).status).toBe('unknown');
  });
});
