import { APPROVAL_JOB_CODE } from '../../../dev/fake-bank/jobs/advisorJobs';
import { buildPaymentFile, buildTransferBlock } from '../../../test/helpers/bankFiles';
import {
  acceptPayees,
  buildItem,
  createPaymentContext,
  TAN_MESSAGE_PATTERN,
} from '../../../test/helpers/paymentContext';
import { listOrders } from '../../database/orderRepository';
import { readSepaFile } from '../import/readSepaFile';
import { loadSepaParts, prepareSepaPart } from '../import/sepaParts';
import { loadOrderDetail } from '../payments/loadOrderDetail';
import { submitOrder } from '../payments/submitOrder';
import { loadAdvisorOverview, openAdvisorFile, refreshAdvisorFiles } from './advisorOrders';

let payments;
let context;
/** The fake bank's file of two transfers, which total 497.00 €. */
let file;

async function listEntries() {
  return (await loadAdvisorOverview(context)).accounts[0].entries;
}

const openFile = (changes = {}) =>
  openAdvisorFile(context, { accountId: payments.account.id, file: { ...file, ...changes } });
const sendOrder = orderId => submitOrder(context, orderId, { confirmPayees: acceptPayees });

async function listWarningKinds(orderId) {
  return (await loadOrderDetail(context, orderId)).warnings.map(warning => warning.kind);
}

async function sendSepaFile(amountsByBlock) {
  const owner = { name: 'Verein', iban: payments.account.iban };
  const blocks = amountsByBlock.map(amounts =>
    buildTransferBlock({ owner, orders: amounts.map(amountMinor => buildItem({ amountMinor })) }),
  );
  const sepaFile = await readSepaFile(context, await buildPaymentFile(blocks));
  for (const { sourceKey } of await loadSepaParts(context, sepaFile)) {
    await sendOrder(await prepareSepaPart(context, sepaFile, sourceKey));
  }
}

describe('at a bank that announces the advisor jobs', () => {
  beforeEach(async () => {
    payments = await createPaymentContext({ bankId: 'buergerbank' });
    ({ context } = payments);
    await refreshAdvisorFiles(context);
    file = (await listEntries())[1].file;
  });

  it('lists a pending file with its terms', () => {
    expect(file).toEqual({
      fileId: 'RZ-1042',
      submitterName: 'Steuerkanzlei Weber & Partner',
      kind: 'transfers',
      itemCount: 2,
      amountMinor: 497_00,
      currency: 'EUR',
      executeOn: '2027-03-23',
    });
  });

  it('approves a file with a TAN', async () => {
    expect(await sendOrder(await openFile())).toBe('sent');

    expect(payments.prompts.tan).toHaveBeenCalledTimes(1);
    expect(payments.bank.listExecutedOrders(APPROVAL_JOB_CODE)).toHaveLength(1);
  });

  it('opens the same draft each time', async () => {
    expect(await openFile()).toBe(await openFile());
  });

  it('creates no second draft while the outcome of an approval is unknown', async () => {
    const orderId = await openFile();
    payments.dropConnectionAt(TAN_MESSAGE_PATTERN, { isDelivered: true });

    expect(await sendOrder(orderId)).toBe('unknown');
    expect(await openFile()).toBe(orderId);
  });

  it('does not approve a file whose total differs from the reviewed one', async () => {
    const orderId = await openFile({ amountMinor: 1_00 });

    await expect(sendOrder(orderId)).rejects.toMatchObject({ code: 'advisor.fileChanged' });
  });

  it('deletes the draft of a file that has left the list', async () => {
    await openFile({ fileId: 'withdrawn' });

    await refreshAdvisorFiles(context);

    expect(await listOrders(context.database)).toEqual([]);
  });

  it.each([
    ['as one order', [[400_00, 97_00]]],
    ['in parts', [[400_00], [97_00]]],
  ])(
    'warns if a SEPA file with the same count and total was sent %s',
    async (_form, amountsByBlock) => {
      await sendSepaFile(amountsByBlock);

      expect(await listWarningKinds(await openFile())).toEqual(['sentDirectly']);
    },
  );

  it('does not warn about a SEPA file with another count', async () => {
    await sendSepaFile([[497_00]]);

    expect(await listWarningKinds(await openFile())).toEqual([]);
  });

  it('warns about a batch that repeats an approved file', async () => {
    await sendOrder(await openFile());

    const orderId = await payments.createDraft({
      kind: 'batch',
      items: [buildItem(), buildItem()],
    });

    expect(await listWarningKinds(orderId)).toEqual(['approvedForAdvisor']);
  });
});

describe('at any other bank', () => {
  it('names the bank as unsupported and sends it nothing', async () => {
    payments = await createPaymentContext();

    await refreshAdvisorFiles(payments.context);

    expect(await loadAdvisorOverview(payments.context)).toEqual({
      accounts: [],
      unsupportedBankNames: ['Musterbank'],
    });
    expect(payments.exchangeMessage).not.toHaveBeenCalled();
  });
});
