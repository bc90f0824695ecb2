import { FAKE_ACCOUNTS } from '../../../dev/fake-bank/data/accounts';
import { REGISTERED_PAYEE, UNREACHABLE_PAYEE } from '../../../dev/fake-bank/data/payees';
import { MAX_BATCH_ITEM_COUNT } from '../../../dev/fake-bank/jobs/transferJobs';
import { buildItem, createPaymentContext } from '../../../test/helpers/paymentContext';
import { decodeLatin1 } from '../../../test/helpers/scriptedBank';
import { readPain } from '../../formats/pain/readPain';
import { exportOrder } from './exportOrder';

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
