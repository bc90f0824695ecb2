import { readWithLibFints } from '../../test/helpers/readWithLibFints';
import { createFakeBank } from './createFakeBank';
import { FAKE_ACCOUNTS } from './data/accounts';

const bank = createFakeBank({ clock: { getTimestamp: () => Date.UTC(2027, 0, 13, 12) } });
const { creditCard, current, depot, household } = FAKE_ACCOUNTS;

describe('the fake bank, read by lib-fints', () => {
  it.each([current, household])('reports the ledger of an account at $bankId', async account => {
    expect(await readWithLibFints(bank, account)).toEqual({
      balanceMinor: bank.getBalance(account),
      amountsMinor: bank.listBookedEntries(account).map(entry => entry.amountMinor),
    });
  });

  it('reports credit card transactions', async () => {
    const { amountsMinor } = await readWithLibFints(bank, creditCard);

    expect(amountsMinor).toEqual(
      bank.listBookedEntries(creditCard).map(entry => entry.amountMinor),
    );
  });

  it('reports holdings', async () => {
    const { holdings } = await readWithLibFints(bank, depot);

    expect(holdings[0]).toMatchObject({ isin: 'IE00B4L5Y983', amount: 112 });
  });
});
