import { createTestContext } from '../../../test/helpers/testContext';
import { createAccount, importEntries, listAllTransactions } from '../../../test/helpers/testData';
import { saveBankBalance } from '../../database/balanceRepository';
import { deleteTransactions } from '../../database/transactionRepository';
import { loadBalanceHistory } from './loadBalanceHistory';
import { reconcileAccount } from './reconcileAccount';

const MISSING_ENTRY = { bookingDate: '2027-03-09', amountMinor: -5407 };

let context;
let account;

async function storeFetch(date, balanceMinor, entries) {
  await importEntries(context, account, entries);
  await saveBankBalance(context.database, account.id, { date, balanceMinor, fetchedAt: 0 });
}

async function removeBooking() {
  const { id } = (await listAllTransactions(context)).find(
    row => row.amountMinor === MISSING_ENTRY.amountMinor,
  );
  await deleteTransactions(context.database, [id]);
}

const reconcile = () => reconcileAccount(context.database, account.id);

beforeEach(async () => {
  context = await createTestContext();
  account = await createAccount(context, { fetchedThroughDate: '2027-03-01' });
  await storeFetch('2027-03-01', 100000, [{ bookingDate: '2027-03-01', amountMinor: -100 }]);
  await storeFetch('2027-03-05', 99800, [{ bookingDate: '2027-03-01', amountMinor: -200 }]);
  await storeFetch('2027-03-10', 94393, [
    MISSING_ENTRY,
    { status: 'pending', counterpartyName: 'Kiosk' },
  ]);
  await storeFetch('2027-03-15', 95393, [{ bookingDate: '2027-03-12', amountMinor: 1000 }]);
});

describe('reconcileAccount', () => {
  it('matches although a booking arrived after the fetch of its own day', async () => {
    expect(await reconcile()).toEqual({ status: 'matched' });
  });

  it('matches after an entry that was pending at the first fetch is booked', async () => {
    account = await createAccount(context, { fetchedThroughDate: '2027-03-01' });
    await storeFetch('2027-03-15', 5000, [{ amountMinor: -1000, status: 'pending' }]);

    await storeFetch('2027-03-16', 4000, [{ amountMinor: -1000, bookingDate: '2027-03-16' }]);

    expect(await reconcile()).toEqual({ status: 'matched' });
  });

  it('reports exactly the amount and the period of a removed booking', async () => {
    await removeBooking();

    expect(await reconcile()).toEqual({
      status: 'gap',
      missingMinor: -5407,
      startDate: '2027-03-05',
      endDate: '2027-03-10',
    });
  });

  it('matches again after the booking is imported from a file', async () => {
    await removeBooking();

    await importEntries(context, account, [MISSING_ENTRY], { origin: 'file' });

    expect(await reconcile()).toEqual({ status: 'matched' });
  });

  it('is not disturbed by imported history', async () => {
    await importEntries(context, account, [{ bookingDate: '2027-02-20' }], { origin: 'file' });

    expect(await reconcile()).toEqual({ status: 'matched' });
  });

  it('waits for the next bank day before it reports a difference on a weekend', async () => {
    await storeFetch('2027-03-20', 90000, []);

    expect(await reconcile()).toEqual({ status: 'unchecked' });
  });

  it('accepts a late card entry that is dated before the first balance', async () => {
    await storeFetch('2027-03-16', 95093, [{ bookingDate: '2027-02-27', amountMinor: -300 }]);

    expect(await reconcile()).toEqual({ status: 'matched' });
  });
});

describe('loadBalanceHistory', () => {
  async function listAmounts({ id }) {
    const dateRange = { startDate: '2027-03-11', endDate: '2027-03-13' };
    return (await loadBalanceHistory(context.database, { accountIds: [id], dateRange })).map(
      point => point.amountMinor,
    );
  }

  it('counts back from the current balance', async () => {
    expect(await listAmounts(account)).toEqual([94393, 95393, 95393]);
  });

  it('follows the fetched values of a depot', async () => {
    const depot = await createAccount(context, { type: 'depot' });
    await saveBankBalance(context.database, depot.id, {
      date: '2027-03-12',
      balanceMinor: 500,
      fetchedAt: 0,
    });
    await saveBankBalance(context.database, depot.id, {
      date: '2027-03-13',
      balanceMinor: 700,
      fetchedAt: 0,
    });

    expect(await listAmounts(depot)).toEqual([500, 500, 700]);
  });
});
