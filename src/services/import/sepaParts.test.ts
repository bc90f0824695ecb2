import { FAKE_ACCOUNTS } from '../../../dev/fake-bank/data/accounts';
import { MAX_BATCH_ITEM_COUNT } from '../../../dev/fake-bank/jobs/transferJobs';
import { buildPaymentFile, buildTransferBlock } from '../../../test/helpers/bankFiles';
import { OWNER_IBAN } from '../../../test/helpers/formatSamples';
import {
  acceptPayees,
  buildItem,
  createPaymentContext,
  TAN_MESSAGE_PATTERN,
} from '../../../test/helpers/paymentContext';
import { listOrders, listOrdersBySource } from '../../database/orderRepository';
import { listPaymentAccounts } from '../payments/paymentAccounts';
import { submitOrder } from '../payments/submitOrder';
import { listDocumentOrders, readSepaFile, repeatSubmission } from './readSepaFile';
import { loadSepaParts, planSepaParts, prepareSepaPart } from './sepaParts';

let payments;
let context;

beforeEach(async () => {
  payments = await createPaymentContext();
  ({ context } = payments);
});

const buildItems = count =>
  Array.from({ length: count }, (_, index) =>
    buildItem({ amountMinor: 1, purpose: `Nr ${index}` }),
  );
const getItemCounts = parts => parts.map(part => part.content.payload.items.length);
const getStatuses = parts => parts.map(part => part.order?.status);

async function readBlocks(...blocks) {
  return readSepaFile(context, await buildPaymentFile(blocks.map(buildTransferBlock)));
}

async function sendPart(file, partIndex) {
  const parts = await loadSepaParts(context, file);
  const orderId = await prepareSepaPart(context, file, parts[partIndex].sourceKey);
  return submitOrder(context, orderId, { confirmPayees: acceptPayees });
}

describe('readSepaFile', () => {
  it('names the faulty order, and reads exactly three once it is corrected', async () => {
    const orders = [buildItem(), buildItem({ iban: OWNER_IBAN }), buildItem()];
    const corrected = await buildPaymentFile([buildTransferBlock({ orders })]);
    const faulty = Buffer.from(
      Buffer.from(corrected).toString().replace(OWNER_IBAN, OWNER_IBAN.slice(0, -1)),
    );

    await expect(readSepaFile(context, faulty)).rejects.toMatchObject({
      parameters: { unit: 'order', position: 2 },
    });
    await sendPart(await readSepaFile(context, corrected), 0);

    expect(await listOrders(context.database)).toMatchObject([{ itemCount: 3, status: 'sent' }]);
  });

  it('spells out umlauts in a purpose', async () => {
    const file = await readBlocks({ orders: [buildItem({ purpose: 'März, 2% Skonto' })] });

    expect(listDocumentOrders(file.document)[0].purpose).toBe('Maerz, 2% Skonto');
  });

  it('names a character that banks do not accept', async () => {
    await expect(readBlocks({ orders: [buildItem({ purpose: '5 €' })] })).rejects.toMatchObject({
      code: 'files.charactersInvalid',
      parameters: { position: 1, characters: '€' },
    });
  });

  it('refuses a file of transactions', async () => {
    await expect(readSepaFile(context, Buffer.from('Datum;Betrag\n'))).rejects.toMatchObject({
      code: 'files.notPaymentFile',
    });
  });
});

describe('the parts of a SEPA file', () => {
  it('keep the date and the purpose code of each block', async () => {
    const file = await readBlocks(
      { orders: buildItems(2), requestedDate: '2027-03-31', categoryPurposeCode: 'SALA' },
      { orders: buildItems(1) },
    );

    expect((await loadSepaParts(context, file)).map(part => part.content)).toMatchObject([
      { kind: 'batch', executeOn: '2027-03-31', payload: { categoryPurposeCode: 'SALA' } },
      { kind: 'transfer', executeOn: null, accountId: payments.account.id },
    ]);
  });

  it('move from a weekend to the next bank day', async () => {
    const [part] = await loadSepaParts(context, await readBlocks({ requestedDate: '2027-04-03' }));

    expect(part.content.executeOn).toBe('2027-04-05');
  });

  it.each([
    ['files.accountUnknown', { owner: { name: 'Other', iban: OWNER_IBAN } }],
    ['files.kindNotOffered', { owner: { name: 'Erika', iban: FAKE_ACCOUNTS.loan.iban } }],
    ['files.dateTooLate', { requestedDate: '2031-01-02' }],
    ['files.dateNotOffered', { requestedDate: '2027-04-06', service: 'instant' }],
  ])('are refused with %s', async (code, block) => {
    await expect(loadSepaParts(context, await readBlocks(block))).rejects.toMatchObject({ code });
  });

  it('end at the batch limit of the bank', async () => {
    const file = await readBlocks({ orders: buildItems(MAX_BATCH_ITEM_COUNT + 2) });

    expect(getItemCounts(await loadSepaParts(context, file))).toEqual([MAX_BATCH_ITEM_COUNT, 2]);
  });

  it('keep their items when the batch limit changes', async () => {
    const file = await readBlocks({ orders: buildItems(5) });
    await sendPart(file, 0);
    const accounts = (await listPaymentAccounts(context.database)).map(account => ({
      ...account,
      limits: { batch: { maxItemCount: 2 } },
    }));
    const orders = await listOrdersBySource(context.database, 'sepa:');

    expect(getItemCounts(planSepaParts(file, { accounts, orders, today: '2027-03-18' }))).toEqual([
      5,
    ]);
  });

  it('keep their statuses when the file is exported again under another message ID', async () => {
    const blocks = [{ orders: buildItems(2) }, { orders: buildItems(3) }].map(buildTransferBlock);
    await sendPart(await readSepaFile(context, await buildPaymentFile(blocks)), 0);

    const file = await readSepaFile(context, await buildPaymentFile(blocks, 'OTHER-ID'));

    expect(getStatuses(await loadSepaParts(context, file))).toEqual(['sent', 'draft']);
  });
});

describe('prepareSepaPart', () => {
  it('refuses a part that was accepted', async () => {
    const file = await readBlocks({ orders: buildItems(2) });
    await sendPart(file, 0);

    await expect(sendPart(file, 0)).rejects.toMatchObject({ code: 'payments.alreadySubmitted' });
    expect(payments.bank.listExecutedOrders('HKCCM')).toHaveLength(1);
  });

  it('refuses a part whose outcome is unknown', async () => {
    const file = await readBlocks({ orders: buildItems(2) });
    payments.dropConnectionAt(TAN_MESSAGE_PATTERN, { isDelivered: true });
    await sendPart(file, 0);

    await expect(sendPart(file, 0)).rejects.toMatchObject({ code: 'payments.alreadySubmitted' });
  });

  it('lets a rejected part be sent again', async () => {
    const file = await readBlocks({ orders: [buildItem({ amountMinor: 90_000_00 })] });
    expect(await sendPart(file, 0)).toBe('rejected');
    payments.bank.addBooking(payments.fakeAccount, {
      amountMinor: 90_000_00,
      counterpartyName: 'Erika',
      purpose: '',
    });

    expect(await sendPart(file, 0)).toBe('sent');
  });

  it('sends a draft at once whose date has passed in the meantime', async () => {
    const file = await readBlocks({}, { requestedDate: '2027-03-19', orders: buildItems(2) });
    await sendPart(file, 0);
    context.clock.advance(4 * 86_400_000);

    expect(await sendPart(file, 1)).toBe('sent');
  });

  it('replaces a draft when the file has a corrected name', async () => {
    const file = await readBlocks({ orders: [buildItem({ name: 'Misspelt' })] });
    await prepareSepaPart(context, file, (await loadSepaParts(context, file))[0].sourceKey);

    await sendPart(await readBlocks({}), 0);

    expect(await listOrders(context.database)).toMatchObject([
      { counterpartyName: buildItem().counterparty.name },
    ]);
  });

  it('continues a repeated submission when the file is read again', async () => {
    const file = await readBlocks({}, { orders: buildItems(2) });
    await sendPart(file, 0);
    await sendPart(file, 1);
    await sendPart(repeatSubmission(file), 0);

    const parts = await loadSepaParts(context, await readBlocks({}, { orders: buildItems(2) }));

    expect(getStatuses(parts)).toEqual(['sent', 'draft']);
  });
});
