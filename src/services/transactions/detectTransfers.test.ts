import { createTestContext } from '../../../test/helpers/testContext';
import { createAccount, importEntries, listAllTransactions } from '../../../test/helpers/testData';
import { updateTransaction } from '../../database/transactionRepository';
import { removeAccount } from '../accounts/manageAccounts';
import { redetectTransfers } from './detectTransfers';

const CURRENT_IBAN = 'DE02120300000000202051';
const SAVINGS_IBAN = 'DE02500105170137075030';

let context;
let current;

beforeEach(async () => {
  context = await createTestContext();
  current = await createAccount(context, { iban: CURRENT_IBAN });
});

async function listTransferMarks() {
  return (await listAllTransactions(context)).map(transaction => transaction.isTransfer);
}

describe('transfer detection', () => {
  it('marks stored payments once their counter account is added', async () => {
    await importEntries(context, current, [{ counterpartyIban: SAVINGS_IBAN }]);

    await createAccount(context, { iban: SAVINGS_IBAN });

    expect(await listTransferMarks()).toEqual([true]);
  });

  it('marks the other side although its bank reports no IBAN', async () => {
    const savings = await createAccount(context, { iban: SAVINGS_IBAN });
    await importEntries(context, current, [{ amountMinor: -5000, counterpartyIban: SAVINGS_IBAN }]);

    await importEntries(context, savings, [{ amountMinor: 5000, bookingDate: '2027-03-16' }]);

    expect(await listTransferMarks()).toEqual([true, true]);
  });

  it('marks both sides of a card bill', async () => {
    const card = await createAccount(context, { type: 'creditCard' });
    await importEntries(context, card, [{ amountMinor: 41660, purpose: 'Gutschrift' }]);

    await importEntries(context, current, [
      { amountMinor: -41660, purpose: 'Kreditkartenabrechnung' },
    ]);

    expect(await listTransferMarks()).toEqual([true, true]);
  });

  it('does not pair a second withdrawal with a deposit that has its counterpart', async () => {
    const cash = await createAccount(context, { type: 'cash' });
    const withdrawal = { amountMinor: -5000, purpose: 'Geldautomat' };
    await importEntries(context, current, [{ ...withdrawal, bookingDate: '2027-03-10' }]);
    await importEntries(context, cash, [{ amountMinor: 5000, bookingDate: '2027-03-12' }]);

    await importEntries(context, current, [{ ...withdrawal, bookingDate: '2027-03-13' }]);

    expect(await listTransferMarks()).toEqual([true, true, false]);
  });

  it('does not pair a card refund with an unrelated purchase', async () => {
    const card = await createAccount(context, { type: 'creditCard' });
    await importEntries(context, card, [{ amountMinor: 4999, purpose: 'Retoure' }]);

    await importEntries(context, current, [{ amountMinor: -4999 }]);

    expect(await listTransferMarks()).toEqual([false, false]);
  });

  it('does not mark a fee that carries the IBAN of its own account', async () => {
    await importEntries(context, current, [{ counterpartyIban: CURRENT_IBAN }]);

    expect(await listTransferMarks()).toEqual([false]);
  });

  it('keeps a mark that the user cleared', async () => {
    await createAccount(context, { iban: SAVINGS_IBAN });
    await importEntries(context, current, [{ counterpartyIban: SAVINGS_IBAN }]);
    const [{ id }] = await listAllTransactions(context);
    await updateTransaction(context.database, id, { isTransfer: false, isManualTransfer: true });

    await redetectTransfers(context.database);

    expect(await listTransferMarks()).toEqual([false]);
  });

  it('clears the mark when the counter account is deleted', async () => {
    const savings = await createAccount(context, { iban: SAVINGS_IBAN });
    await importEntries(context, current, [{ counterpartyIban: SAVINGS_IBAN }]);

    await removeAccount(context, savings.id);

    expect(await listTransferMarks()).toEqual([false]);
  });
});
