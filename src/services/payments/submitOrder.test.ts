import { FAKE_ACCOUNTS } from '../../../dev/fake-bank/data/accounts';
import { REGISTERED_PAYEE, UNREACHABLE_PAYEE } from '../../../dev/fake-bank/data/payees';
import {
  MAX_BATCH_ITEM_COUNT,
  UNKNOWN_OUTCOME_PURPOSE,
} from '../../../dev/fake-bank/jobs/transferJobs';
import {
  acceptPayees,
  buildItem,
  createPaymentContext,
  declinePayees,
} from '../../../test/helpers/paymentContext';
import { decodeLatin1 } from '../../../test/helpers/scriptedBank';
import { listAllTransactions } from '../../../test/helpers/testData';
import { deleteDraft, markRestoredOrders } from '../../database/orderRepository';
import { readPain } from '../../formats/pain/readPain';
import { copyOrder, saveDraft } from './drafts';
import { exportOrder } from './exportOrder';
import { submitOrder } from './submitOrder';

const BANK_IDS = ['musterbank', 'nordbank', 'buergerbank'];
const OPTIONS = { confirmPayees: acceptPayees };
const FOREIGN_CONTENT = {
  kind: 'foreign',
  chargeBearer: 'DEBT',
  ownerAddress: { street: 'Lindenstrasse 12', town: 'Musterstadt', country: 'DE' },
  items: [
    buildItem({
      currency: 'USD',
      counterparty: {
        name: 'Jane Doe',
        accountNumber: '123456789',
        bic: 'CHASUS33',
        address: { town: 'New York', country: 'US' },
      },
    }),
  ],
};

const buildOwnItem = ({ holderName, iban }) => buildItem({ name: holderName, iban });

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

describe('an instant transfer', () => {
  it.each([
    ['sent', REGISTERED_PAYEE],
    ['rejected', UNREACHABLE_PAYEE],
  ])('is %s according to its status query', async (expectedStatus, payee) => {
    const { sendNewOrder } = await createPaymentContext();

    expect((await sendNewOrder({ kind: 'instant', items: [buildItem(payee)] })).status).toBe(
      expectedStatus,
    );
  });

  it('is not transmitted to a bank that does not offer it', async () => {
    const { sendNewOrder } = await createPaymentContext({ bankId: 'nordbank' });

    await expect(sendNewOrder({ kind: 'instant' })).rejects.toMatchObject({
      code: 'fints.jobNotOffered',
    });
  });
});

describe('an internal transfer', () => {
  it.each([
    ['HKCUM', 'the same login', FAKE_ACCOUNTS.savings],
    ['HKCCS', 'another bank', FAKE_ACCOUNTS.household],
  ])('uses %s for an account of %s', async (jobCode, _name, target) => {
    const { bank, sendNewOrder } = await createPaymentContext();

    await sendNewOrder({ kind: 'internal', items: [buildOwnItem(target)] });

    expect(bank.listExecutedOrders(jobCode)).toHaveLength(1);
    expect(bank.getBalance(target)).toBe(target.referenceBalanceMinor + 248_50);
  });
});

describe('a batch', () => {
  const buildItems = itemCount =>
    Array.from({ length: itemCount }, () => buildItem({ amountMinor: 12_10 }));

  it('of 300 × 12.10 has 3630.00 as segment total and control sum', async () => {
    const { bank, sendNewOrder } = await createPaymentContext({ bankId: 'buergerbank' });

    await sendNewOrder({ kind: 'batch', items: buildItems(300) });

    const [, total, , , [document]] = bank.listExecutedOrders('HKCCM')[0].segment.elements;
    expect(total).toEqual(['3630,', 'EUR']);
    expect(decodeLatin1(document).match(/(?<=<CtrlSum>)[^<]+/g)).toEqual(['3630.00', '3630.00']);
  });

  it('with a date uses HKCME', async () => {
    const { bank, sendNewOrder } = await createPaymentContext();

    await sendNewOrder({ kind: 'batch', executeOn: '2027-03-25', items: buildItems(2) });

    expect(bank.listExecutedOrders('HKCME')).toHaveLength(1);
  });

  it('above the limit of the bank is not transmitted', async () => {
    const { sendNewOrder } = await createPaymentContext();

    await expect(
      sendNewOrder({ kind: 'batch', items: buildItems(MAX_BATCH_ITEM_COUNT + 1) }),
    ).rejects.toMatchObject({
      code: 'payments.batchTooLarge',
    });
  });
});

describe('a foreign transfer', () => {
  it.each(['musterbank', 'buergerbank'])('is sent as DTAZV to %s', async bankId => {
    const { bank, fakeAccount, sendNewOrder } = await createPaymentContext({ bankId });

    await sendNewOrder(FOREIGN_CONTENT);

    expect(bank.listBookedEntries(fakeAccount)).toMatchObject([
      { amountMinor: -248_50, counterpartyName: 'JANE DOE' },
    ]);
  });

  it('is not sent in a version whose layout is unconfirmed', async () => {
    const { sendNewOrder } = await createPaymentContext({ bankId: 'nordbank' });

    await expect(sendNewOrder(FOREIGN_CONTENT)).rejects.toMatchObject({
      code: 'fints.jobNotOffered',
    });
  });

  it('can be shared as a pain.001 file', async () => {
    const { context, createDraft, loadOrder } = await createPaymentContext({ bankId: 'nordbank' });
    const orderId = await createDraft(FOREIGN_CONTENT);

    await exportOrder(context, orderId);

    const { blocks } = await readPain(context.sharing.shareFile.mock.calls[0][0].content);
    expect(blocks).toMatchObject([
      { service: 'foreign', chargeBearer: 'DEBT', orders: FOREIGN_CONTENT.items },
    ]);
    expect((await loadOrder(orderId)).status).toBe('exported');
  });
});
