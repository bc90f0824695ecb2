import { createDiagnosticLog } from '../../src/domain/diagnosticLog';
import { isValidIban } from '../../src/domain/iban';
import { sumAmounts } from '../../src/domain/money';
import { createClientState } from '../../src/fints/dialog/clientState';
import { logIn } from '../../src/fints/dialog/logIn';
import { fetchAccounts } from '../../src/fints/jobs/fetchAccounts';
import { fetchBalance } from '../../src/fints/jobs/fetchBalance';
import { fetchHoldings } from '../../src/fints/jobs/fetchHoldings';
import { fetchTransactions } from '../../src/fints/jobs/fetchTransactions';
import { createPinTanProfile } from '../../src/fints/security/pinTanProfile';
import { createAnsweringPrompts, createInstantClock } from '../../test/helpers/scriptedBank';
import { BANK_PROFILES } from './bankProfiles';
import { createFakeBank } from './createFakeBank';
import { FAKE_ACCOUNTS } from './data/accounts';
import { IN_PROCESS_ORIGIN } from './directory';
import { TEST_LOGINS } from './testLogins';

const { club, creditCard, current, depot, dollar, household } = FAKE_ACCOUNTS;
const DAY_MS = 86_400_000;

function createBank(options) {
  return createFakeBank({ clock: createInstantClock(), ...options });
}

function createSession(bank, bankId, { userId, pin } = TEST_LOGINS.standard) {
  const { code, name } = BANK_PROFILES[bankId];
  return {
    state: createClientState({ bankCode: code, userId, customerId: null }),
    bankName: name,
    address: `${IN_PROCESS_ORIGIN}/${code}`,
    product: { id: 'PRODUCT', version: '1.0.0' },
    security: createPinTanProfile(pin),
    prompts: createAnsweringPrompts(),
    transport: bank.transport,
    clock: createInstantClock(),
    log: createDiagnosticLog(Date.now),
  };
}

async function runJob(bank, account, fetchData, login) {
  const dialog = await logIn(createSession(bank, account.bankId, login));
  const accounts = await fetchAccounts(dialog);
  return fetchData(
    dialog,
    accounts.find(({ number }) => number === account.number),
    null,
  );
}

/** Returns `bank` with a transport that applies `editText` to each HKKAZ request. */
function editRequests(bank, editText) {
  const connect = async address => {
    const connection = await bank.transport.connect(address);
    const exchangeMessage = message => {
      const text = Buffer.from(message).toString('latin1');
      const editedText = text.includes("'HKKAZ:") ? editText(text) : text;
      return connection.exchangeMessage(Buffer.from(editedText, 'latin1'));
    };
    return { ...connection, exchangeMessage };
  };
  return { transport: { ...bank.transport, connect } };
}

const summariseEntry = entry =>
  [
    entry.bookingDate,
    entry.amountMinor,
    entry.counterpartyName,
    entry.purpose,
    entry.status,
  ].join();

describe('the fake bank’s jobs', () => {
  it.each([current, household, club, dollar])(
    'lists the entries of $productName',
    async account => {
      const bank = createBank({ historyDayCount: 700 });

      const { entries } = await runJob(bank, account, fetchTransactions);

      const expected = [...bank.listBookedEntries(account), ...bank.listPendingEntries(account)];
      expect(entries.map(summariseEntry)).toEqual(expected.map(summariseEntry));
    },
  );

  it.each([current, household, club])('adds a booking to the balance at $bankId', async account => {
    const bank = createBank({ historyDayCount: 0 });
    bank.addBooking(account, { amountMinor: -350 });

    const { booked } = await runJob(bank, account, fetchBalance);

    expect(booked.amountMinor).toBe(account.referenceBalanceMinor - 350);
  });

  it('reports the credit card balance with its entries', async () => {
    const bank = createBank();

    const { balance } = await runJob(bank, creditCard, fetchTransactions);

    expect(balance.amountMinor).toBe(bank.getBalance(creditCard));
  });

  it('reports holdings that add up to the total', async () => {
    const { holdings, total } = await runJob(createBank(), depot, fetchHoldings);

    expect(holdings.reduce((sum, holding) => sum + holding.valueMinor, 0)).toBe(total.amountMinor);
  });
});

describe('the fake bank’s logins', () => {
  it.each(['specialPin', 'tanForFetch', 'slow'])('returns every entry to %s', async loginName => {
    const bank = createBank({ historyDayCount: 30 });

    const { entries } = await runJob(bank, household, fetchTransactions, TEST_LOGINS[loginName]);

    const bookedEntries = entries.filter(entry => entry.status === 'booked');
    expect(bookedEntries).toHaveLength(bank.listBookedEntries(household).length);
  });

  it.each([
    ['3938', TEST_LOGINS.locked],
    ['9010', TEST_LOGINS.bankError],
    ['9942', { ...TEST_LOGINS.standard, pin: '99999' }],
  ])('fails with %s', async (returnCode, login) => {
    const result = runJob(createBank(), household, fetchTransactions, login);

    await expect(result).rejects.toMatchObject({
      returnCodes: expect.arrayContaining([returnCode]),
    });
  });

  it('answers with an HTML page', async () => {
    const session = createSession(createBank(), 'nordbank', TEST_LOGINS.htmlPage);

    await expect(logIn(session)).rejects.toMatchObject({ code: 'fints.notFintsResponse' });
  });
});

describe('the fake bank’s app approval', () => {
  function createApprovalSession(decideChallenge) {
    const bank = createBank({ autoApprovalPollCount: Infinity });
    const session = createSession(bank, 'musterbank');
    session.prompts.selectTanMethod.mockResolvedValue('940');
    session.clock.sleep.mockImplementationOnce(async () => decideChallenge(bank));
    return session;
  }

  it('lists the accounts after the approval', async () => {
    const dialog = await logIn(createApprovalSession(bank => bank.approveChallenge()));

    expect(await fetchAccounts(dialog)).toHaveLength(5);
  });

  it('refuses a declined login', async () => {
    const result = logIn(createApprovalSession(bank => bank.declineChallenge()));

    await expect(result).rejects.toMatchObject({ returnCodes: expect.arrayContaining(['9210']) });
  });
});

describe('the fake bank’s checks', () => {
  it.each([
    ['a wrong size', '9110', text => text.replace('HNHBK:1:3+0', 'HNHBK:1:3+1')],
    ['a wrong dialog ID', '9120', text => text.replace('+300+DLG', '+300+XXX')],
    ['a wrong message number', '9120', text => text.replace(/\d'HNVSK/, "9'HNVSK")],
    ['an unannounced version', '9010', text => text.replace('HKKAZ:3:6', 'HKKAZ:3:4')],
    ['an HKTAN for another job', '9210', text => text.replace('+4+HKKAZ', '+4+HKSAL')],
  ])('rejects %s', async (_description, returnCode, editText) => {
    const result = runJob(editRequests(createBank(), editText), household, fetchTransactions);

    await expect(result).rejects.toMatchObject({
      returnCodes: expect.arrayContaining([returnCode]),
    });
  });
});

describe('the fake bank’s data', () => {
  const today = createInstantClock().getTimestamp();

  it('changes a balance by exactly the new bookings after a restart 40 days later', () => {
    const earlierBank = createBank();
    const laterBank = createBank({ clock: createInstantClock(today + 40 * DAY_MS) });

    const newEntries = laterBank
      .listBookedEntries(current)
      .filter(entry => entry.bookingDate > earlierBank.getToday());

    expect(laterBank.getBalance(current) - earlierBank.getBalance(current)).toBe(
      sumAmounts(newEntries),
    );
  });

  it('has valid IBANs only', () => {
    const ibans = createBank()
      .listBookedEntries(current)
      .flatMap(entry => entry.counterpartyIban ?? []);

    expect([current.iban, ...ibans].filter(iban => !isValidIban(iban))).toEqual([]);
  });
});
