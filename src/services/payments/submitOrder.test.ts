import { REGISTERED_PAYEE } from '../../../dev/fake-bank/data/payees';
import { UNKNOWN_OUTCOME_PURPOSE } from '../../../dev/fake-bank/jobs/transferJobs';
import {
  acceptPayees,
  buildItem,
  createPaymentContext,
  declinePayees,
} from '../../../test/helpers/paymentContext';
import { listAllTransactions } from '../../../test/helpers/testData';
import { deleteDraft, markRestoredOrders } from '../../database/orderRepository';
import { saveDraft } from './drafts';
import { submitOrder } from './submitOrder';

const BANK_IDS = ['musterbank', 'nordbank', 'buergerbank'];
const OPTIONS = { confirmPayees: acceptPayees };

describe.each(BANK_IDS)('a transfer at %s', bankId => {
  it('is sent and appears in the next refresh', async () => {
    const { context, sendNewOrder, refreshBank } = await createPaymentContext({ bankId });

    const order = await sendNewOrder({}, declinePayees);
    await refreshBank();

    expect(order.status).toBe('sent');
    expect(await listAllTransactions(context)).toMatchObject([
      { amountMinor: -248_50, endToEndId: `${order.reference}-1` },
    ]);
  });

  it('reports a close match with the registered name, and can be sent anyway', async () => {
    const { sendNewOrder } = await createPaymentContext({ bankId });
    const confirmPayees = jest.fn(acceptPayees);

    const order = await sendNewOrder(
      { items: [buildItem({ name: 'Radwerk Nord' })] },
      confirmPayees,
    );

    expect(confirmPayees.mock.calls[0][0]).toMatchObject({
      mismatches: [{ result: 'closeMatch', registeredName: REGISTERED_PAYEE.name }],
      explanation: expect.stringContaining('\nEin Anspruch'),
    });
    expect(order.status).toBe('sent');
  });

  it('is not executed if the user declines a name that does not match', async () => {
    const { bank, sendNewOrder } = await createPaymentContext({ bankId });

    const order = await sendNewOrder(
      { items: [buildItem({ name: 'Someone Else' })] },
      declinePayees,
    );

    expect(order.status).toBe('failed');
    expect(bank.listExecutedOrders('HKCCS')).toEqual([]);
  });
});

describe('a stored order', () => {
  it('is executed once if it is submitted twice at the same time', async () => {
    const { context, bank, createDraft } = await createPaymentContext();
    const orderId = await createDraft();

    const results = await Promise.allSettled([
      submitOrder(context, orderId, OPTIONS),
      submitOrder(context, orderId, OPTIONS),
    ]);

    expect(results).toMatchObject([
      { value: 'sent' },
      { reason: { code: 'payments.alreadySubmitted' } },
    ]);
    expect(bank.listExecutedOrders('HKCCS')).toHaveLength(1);
  });

  it.each([
    ['submitted', (context, order) => submitOrder(context, order.id, OPTIONS)],
    ['edited', (context, order) => saveDraft(context, order, order.id)],
    ['deleted', (context, order) => deleteDraft(context.database, order.id)],
  ])('cannot be %s after it was sent', async (_name, runOperation) => {
    const { context, sendNewOrder } = await createPaymentContext();

    await expect(runOperation(context, await sendNewOrder())).rejects.toMatchObject({
      code: 'payments.alreadySubmitted',
    });
  });

  it('stays a draft if the login fails', async () => {
    const { context, createDraft, loadOrder, dropConnectionAt } = await createPaymentContext();
    const orderId = await createDraft();
    dropConnectionAt(/HKIDN/, { isDelivered: false });

    await expect(submitOrder(context, orderId, OPTIONS)).rejects.toMatchObject({
      code: 'platform.relayUnreachable',
    });

    expect((await loadOrder(orderId)).status).toBe('draft');
  });

  it('needs an accepted warning after a restore, also when edited', async () => {
    const { context, createDraft, loadOrder } = await createPaymentContext();
    const draft = await loadOrder(await createDraft());
    await markRestoredOrders(context.database);
    const editedId = await saveDraft(context, draft, draft.id);

    await expect(submitOrder(context, editedId, OPTIONS)).rejects.toMatchObject({
      code: 'payments.restoreUnconfirmed',
    });
  });
});

describe('the status of an order', () => {
  it('is rejected, with the words of the bank, after a wrong TAN', async () => {
    const { prompts, sendNewOrder } = await createPaymentContext();
    prompts.tan.mockImplementation(prompt => prompt.submit('000000'));

    expect(await sendNewOrder()).toMatchObject({
      status: 'rejected',
      bankMessage: 'TAN ungültig. (9941)',
    });
  });

  it('is rejected without sufficient funds', async () => {
    const { sendNewOrder } = await createPaymentContext();

    const order = await sendNewOrder({ items: [buildItem({ amountMinor: 1_000_000_00 })] });

    expect(order.status).toBe('rejected');
  });

  it('is failed if the user cancels a typed TAN', async () => {
    const { prompts, sendNewOrder } = await createPaymentContext();
    prompts.tan.mockImplementation(prompt => prompt.cancel());

    expect(await sendNewOrder()).toMatchObject({
      status: 'failed',
      error: { code: 'common.cancelled' },
    });
  });

  it('is sent if an approval ends with 0010 and no 0020', async () => {
    const { sendNewOrder } = await createPaymentContext({ tanKind: 'decoupled' });

    expect(await sendNewOrder()).toMatchObject({
      status: 'sent',
      bankMessage: 'Auftrag entgegengenommen. (0010)',
    });
  });

  it('is rejected if the user declines in the app of the bank', async () => {
    const { bank, prompts, sendNewOrder } = await createPaymentContext({ tanKind: 'decoupled' });
    prompts.approval.mockImplementation(() => bank.declineChallenge());

    expect((await sendNewOrder()).status).toBe('rejected');
  });

  it('is unknown if the user cancels an approval', async () => {
    const { prompts, sendNewOrder } = await createPaymentContext({ tanKind: 'decoupled' });
    prompts.approval.mockImplementation(prompt => prompt.cancel());

    expect((await sendNewOrder()).status).toBe('unknown');
  });

  it('is unknown if an approval times out', async () => {
    const { sendNewOrder } = await createPaymentContext({
      tanKind: 'decoupled',
      autoApprovalPollCount: Infinity,
    });

    expect((await sendNewOrder()).status).toBe('unknown');
  });

  it('is unknown after 9000', async () => {
    const { sendNewOrder } = await createPaymentContext();

    const order = await sendNewOrder({ items: [buildItem({ purpose: UNKNOWN_OUTCOME_PURPOSE })] });

    expect(order.status).toBe('unknown');
  });
});
