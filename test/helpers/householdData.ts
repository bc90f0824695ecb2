import { createAccount, importEntries } from './testData';

export const LANDLORD_IBAN = 'DE02100500000054540402';

export function repeatMonthly(day, entry) {
  return ['2026-12', '2027-01', '2027-02'].map(month => ({
    ...entry,
    bookingDate: `${month}-${day}`,
  }));
}

/** On 18 March: 2,000.00 on the account, with 980.00 of rent and 44.99 due before payday. */
export async function createHousehold(context, accountFields = {}) {
  const account = await createAccount(context, {
    balanceMinor: 200000,
    balanceUpdatedAt: 0,
    fetchedThroughDate: '2027-03-18',
    ...accountFields,
  });
  await importEntries(context, account, [
    ...repeatMonthly('25', { counterpartyName: 'Employer', amountMinor: 315000 }),
    ...repeatMonthly('22', { counterpartyName: 'Netzwelle DSL', amountMinor: -4499 }),
    ...repeatMonthly('23', {
      counterpartyName: 'Landlord',
      counterpartyIban: LANDLORD_IBAN,
      amountMinor: -98000,
    }),
  ]);
  return account;
}
