import { getRepaymentTemplate } from './templates';

const DEBIT = {
  accountId: 'current',
  amountMinor: -40_73,
  currency: 'EUR',
  counterpartyName: 'Supermarkt',
  counterpartyIban: 'DE23999900020012345678',
  mandateId: null,
};

describe('getRepaymentTemplate', () => {
  it('repeats a transfer', () => {
    const template = getRepaymentTemplate({ ...DEBIT, bookingText: 'Überweisung' }, '');

    expect(template.payload.items).toMatchObject([{ amountMinor: 40_73 }]);
  });

  it.each(['KARTENZAHLUNG', 'Debit Card', 'Bargeldauszahlung', 'Geldautomat'])(
    'offers no transfer to the clearing account of "%s"',
    bookingText => {
      expect(getRepaymentTemplate({ ...DEBIT, bookingText }, '')).toBeNull();
    },
  );
});
