import { FAKE_ACCOUNTS } from '../../../dev/fake-bank/data/accounts';
import { TEST_LOGINS } from '../../../dev/fake-bank/testLogins';
import {
  answerPrompts,
  connectFakeLogin,
  createBankContext,
  findStoredAccount,
} from '../../../test/helpers/bankContext';
import { readWithLibFints } from '../../../test/helpers/readWithLibFints';
import { decodeLatin1, encodeLatin1 } from '../../../test/helpers/scriptedBank';
import { listAllTransactions } from '../../../test/helpers/testData';
import { listAccounts } from '../../database/accountRepository';
import { listHoldings } from '../../database/holdingRepository';
import { getLogin, updateLogin } from '../../database/loginRepository';
import { KontorError } from '../../domain/errors';
import { getFetchStartDate } from './fetchStartDate';
import { refreshLogins } from './refreshLogins';
import { syncLogin } from './syncLogin';

const DAY_MS = 86_400_000;
const timeout = new KontorError('platform.bankTimeout', 'no response');
const { current, creditCard, household, depot } = FAKE_ACCOUNTS;

async function createConnectedContext(loginOptions = {}, bankOptions = {}) {
  const setup = await createBankContext(bankOptions);
  const prompts = answerPrompts(setup.context);
  return { ...setup, prompts, loginId: await connectFakeLogin(setup.context, loginOptions) };
}

async function listBookedAmounts(context, fakeAccount) {
  const { id } = await findStoredAccount(context, fakeAccount);
  return (await listAllTransactions(context))
    .filter(({ accountId, status }) => accountId === id && status === 'booked')
    .map(transaction => transaction.amountMinor);
}

function interceptMessages(exchangeMessage, text, respond) {
  exchangeMessage.mockImplementation(async (message, connection) =>
    decodeLatin1(message).includes(text)
      ? respond(message, connection)
      : connection.exchangeMessage(message),
  );
}

describe('syncLogin', () => {
  it.each([current, household])(
    'stores the same balance and transactions as lib-fints reads at $bankId',
    async account => {
      const { context, bank } = await createConnectedContext(
        { bankId: account.bankId },
        { historyDayCount: 200 },
      );

      expect(await readWithLibFints(bank, account)).toEqual({
        balanceMinor: (await findStoredAccount(context, account)).balanceMinor,
        amountsMinor: await listBookedAmounts(context, account),
      });
    },
  );

  it('reads all pages after a TAN', async () => {
    const { context, bank } = await createConnectedContext(
      { testLogin: TEST_LOGINS.tanForFetch },
      { historyDayCount: 120 },
    );

    expect(await listBookedAmounts(context, current)).toEqual(
      bank.listBookedEntries(current).map(entry => entry.amountMinor),
    );
  });

  it('logs the codes of its messages and no credentials', async () => {
    const { context } = await createConnectedContext({ testLogin: TEST_LOGINS.standard });

    const logText = context.log.listLines().join('\n');

    expect(logText).toContain('HKCAZ:1');
    expect(logText).not.toMatch(/12345|demo|DE\d{20}/);
  });

  it('adds nothing if nothing has changed', async () => {
    const { context, loginId } = await createConnectedContext({}, { historyDayCount: 60 });

    expect(await syncLogin(context, loginId)).toEqual({ insertedCount: 0, accountFailures: [] });
  });

  it('keeps two identical purchases across refreshes', async () => {
    const { context, bank, loginId } = await createConnectedContext({ bankId: 'nordbank' });
    bank.addBooking(household, { amountMinor: -350 });
    await syncLogin(context, loginId);
    bank.addBooking(household, { amountMinor: -350 });

    await syncLogin(context, loginId);
    await syncLogin(context, loginId);

    expect(await listBookedAmounts(context, household)).toEqual([-350, -350]);
  });

  it('imports a card entry that arrives late with an older booking date', async () => {
    const { context, bank, loginId } = await createConnectedContext();
    bank.addBooking(creditCard, { amountMinor: -100, bookingDate: '2027-03-18' });
    await syncLogin(context, loginId);
    bank.addBooking(creditCard, { amountMinor: -200, bookingDate: '2027-02-25' });

    await syncLogin(context, loginId);

    expect(await listBookedAmounts(context, creditCard)).toEqual([-100, -200]);
  });

  it('values a depot at the sum of its holdings', async () => {
    const { context } = await createConnectedContext({ bankId: 'nordbank' });
    const { id, balanceMinor } = await findStoredAccount(context, depot);

    const values = (await listHoldings(context.database, id)).map(holding => holding.valueMinor);

    expect(values.reduce((sum, value) => sum + value)).toBe(balanceMinor);
  });

  it('leaves the login, the balances and the cursors unchanged after a timeout', async () => {
    const { context, exchangeMessage, loginId } = await createConnectedContext();
    const readState = () =>
      Promise.all([getLogin(context.database, loginId), listAccounts(context.database)]);
    const previousState = await readState();
    context.clock.advance(DAY_MS);
    interceptMessages(exchangeMessage, 'HKSAL', () => Promise.reject(timeout));

    await expect(syncLogin(context, loginId)).rejects.toBe(timeout);

    expect(await readState()).toEqual(previousState);
  });

  it('fetches the other accounts if one statement is unreadable', async () => {
    const { context, bank, exchangeMessage, loginId } = await createConnectedContext();
    bank.addBooking(current, { amountMinor: -1234 });
    bank.addBooking(creditCard, { amountMinor: -100 });
    interceptMessages(exchangeMessage, current.iban, async (message, connection) =>
      encodeLatin1(
        decodeLatin1(await connection.exchangeMessage(message)).replaceAll('>12.34<', '>xx.xx<'),
      ),
    );

    expect(await syncLogin(context, loginId)).toMatchObject({
      insertedCount: 1,
      accountFailures: [{ accountName: 'Girokonto' }],
    });
  });

  it('marks the login if the TAN for a fetch is cancelled', async () => {
    const { context, prompts, loginId } = await createConnectedContext({
      testLogin: TEST_LOGINS.tanForFetch,
    });
    prompts.tan.mockImplementation(prompt => prompt.cancel());

    await expect(syncLogin(context, loginId)).rejects.toThrow('cancelled');

    expect((await getLogin(context.database, loginId)).status).toBe('needsTan');
  });
});

describe('refreshLogins', () => {
  it('reports a result per bank', async () => {
    const { context, exchangeMessage } = await createConnectedContext();
    await connectFakeLogin(context, { bankId: 'nordbank' });
    interceptMessages(exchangeMessage, '280:99990001', () => Promise.reject(timeout));

    expect(await refreshLogins(context)).toMatchObject([
      { bankName: 'Musterbank', status: 'failed', error: { code: 'platform.bankTimeout' } },
      { bankName: 'Nordbank', status: 'completed' },
    ]);
  });

  it.each([
    [{}, 1],
    [{ status: 'locked' }, 0],
    [{ status: 'error' }, 0],
    [{ status: 'needsTan' }, 0],
    [{ pin: null }, 0],
    [{ isAutoRefreshEnabled: false }, 0],
  ])('automatically refreshes a login with %j %d times', async (changes, expectedCount) => {
    const { context, loginId } = await createConnectedContext();
    await updateLogin(context.database, loginId, changes);
    context.clock.advance(DAY_MS);

    expect(await refreshLogins(context, { isAutomatic: true })).toHaveLength(expectedCount);
  });

  it('does not automatically refresh a login that was just refreshed', async () => {
    const { context } = await createConnectedContext();

    expect(await refreshLogins(context, { isAutomatic: true })).toEqual([]);
  });
});

describe('getFetchStartDate', () => {
  it.each([
    ['the first fetch', null, '2027-03-15', null],
    ['an active account', '2027-03-18', '2027-03-15', '2027-03-01'],
    ['a dormant account', '2027-03-18', '2025-01-01', '2027-02-02'],
    ['bookings from a later file', '2027-01-15', '2027-03-15', '2027-01-01'],
  ])('handles %s', (_name, fetchedThroughDate, lastBookingDate, expectedDate) => {
    expect(getFetchStartDate({ type: 'current', fetchedThroughDate }, lastBookingDate)).toBe(
      expectedDate,
    );
  });
});
