import { REGISTERED_PAYEE, UNREACHABLE_PAYEE } from '../../../dev/fake-bank/data/payees';
import { UNKNOWN_OUTCOME_PURPOSE } from '../../../dev/fake-bank/jobs/transferJobs';
import { buildItem, createPaymentContext } from '../../../test/helpers/paymentContext';
import { importEntries } from '../../../test/helpers/testData';
import { loadOrderDetail } from './loadOrderDetail';
import { listRecipients } from './recipients';

const EQUAL_ENTRY = {
  amountMinor: -248_50,
  counterpartyName: REGISTERED_PAYEE.name,
  counterpartyIban: REGISTERED_PAYEE.iban,
  purpose: 'INVOICE 2027-03 12',
};

async function listWarningKinds({ context, createDraft }) {
  const { warnings } = await loadOrderDetail(context, await createDraft());
  return warnings.map(warning => warning.kind);
}

describe('the warnings of a draft', () => {
  it.each([
    ['an equal booking 30 days ago', { bookingDate: '2027-02-16' }, ['duplicate']],
    ['an equal booking 31 days ago', { bookingDate: '2027-02-15' }, []],
    ['a booking with another purpose', { purpose: 'Invoice 2027-0313' }, []],
    ['a booking with another amount', { amountMinor: -248_51 }, []],
    ['an equal credit', { amountMinor: 248_50 }, []],
    [
      'a payment to another IBAN of the recipient',
      { counterpartyIban: UNREACHABLE_PAYEE.iban },
      ['newIban'],
    ],
  ])('after %s', async (_name, overrides, expectedKinds) => {
    const payments = await createPaymentContext();
    await importEntries(payments.context, payments.account, [{ ...EQUAL_ENTRY, ...overrides }]);

    expect(await listWarningKinds(payments)).toEqual(expectedKinds);
  });

  it('include an equal order that is not booked yet', async () => {
    const payments = await createPaymentContext();
    await payments.sendNewOrder();

    expect(await listWarningKinds(payments)).toEqual(['duplicate']);
  });

  it('include an unknown order with the same amount and IBAN, whatever its purpose', async () => {
    const payments = await createPaymentContext();
    await payments.sendNewOrder({ items: [buildItem({ purpose: UNKNOWN_OUTCOME_PURPOSE })] });

    expect(await listWarningKinds(payments)).toEqual(['unresolved']);
  });
});

describe('the expected balance', () => {
  it('counts a sent payment once, before and after the next refresh', async () => {
    const { context, account, sendNewOrder, refreshBank } = await createPaymentContext();
    const { id } = await sendNewOrder();
    const expected = { expectedBalanceMinor: account.balanceMinor - 248_50 };
    expect(await loadOrderDetail(context, id)).toMatchObject(expected);

    context.clock.advance(1000);
    await refreshBank();

    expect(await loadOrderDetail(context, id)).toMatchObject(expected);
  });
});

describe('listRecipients', () => {
  it('lists a payee once and omits the creditors of direct debits', async () => {
    const { context, account } = await createPaymentContext();
    const debitEntry = { counterpartyIban: UNREACHABLE_PAYEE.iban, mandateId: 'M-1' };
    await importEntries(context, account, [EQUAL_ENTRY, EQUAL_ENTRY, debitEntry]);

    expect(await listRecipients(context)).toEqual([REGISTERED_PAYEE]);
  });
});
