import { FAKE_ACCOUNTS } from '../../dev/fake-bank/data/accounts';
import { TEST_LOGINS } from '../../dev/fake-bank/testLogins';
import { updateTransaction } from '../../src/database/transactionRepository';
import { describeError } from '../../src/domain/errors';
import { refreshLogins } from '../../src/services/sync/refreshLogins';
import { syncLogin } from '../../src/services/sync/syncLogin';
import { answerPrompts, connectFakeLogin, createBankContext } from '../helpers/bankContext';
import { decodeLatin1 } from '../helpers/scriptedBank';
import { listAllTransactions } from '../helpers/testData';
import { runWithEachFault } from './faultContext';
import { createSyncHarness } from './syncHarness';

const { club, creditCard, current, depot, household } = FAKE_ACCOUNTS;
const ACCOUNTS_BY_FORMAT = [
  ['CAMT', current],
  ['MT940', household],
  ['card', creditCard],
];

const getMidpoint = bytes => Math.floor(bytes.length / 2);
const CORRUPTIONS = {
  'is empty': () => new Uint8Array(),
  'ends halfway': bytes => bytes.subarray(0, getMidpoint(bytes)),
  'lacks its last byte': bytes => bytes.subarray(0, -1),
  'lacks a byte in the middle': bytes => bytes.filter((_, index) => index !== getMidpoint(bytes)),
  'has its second half overwritten': bytes =>
    Uint8Array.from(bytes).fill(0xff, getMidpoint(bytes), decodeLatin1(bytes).indexOf("''HNHBS")),
};

describe.each(ACCOUNTS_BY_FORMAT)('a %s sync', (_format, fakeAccount) => {
  let harness;

  const runSync = () => syncLogin(harness.context, harness.loginId);
  const addPurchase = () => harness.bank.addBooking(fakeAccount, { amountMinor: -350 });

  beforeEach(async () => {
    harness = await createSyncHarness(fakeAccount);
  });

  it.each(Object.keys(CORRUPTIONS))('loses nothing if any response %s', async name => {
    harness.exchangeMessage.mockClear();
    await runSync();
    // The response to the last message only confirms the end of the dialog.
    const messageCount = harness.exchangeMessage.mock.calls.length - 1;

    for (let messageIndex = 0; messageIndex < messageCount; messageIndex++) {
      addPurchase();
      harness.interceptResponse(messageIndex, CORRUPTIONS[name]);
      const error = await runSync().then(result => result.accountFailures[0]?.error, describeError);

      // Damage to a text that Kontor does not use, such as a greeting, causes no error.
      if (error) {
        expect(error.code).toMatch(/^(fints\.(responseUnreadable|notFintsResponse)|formats\.)/);
        await runSync();
      }
      expect(await harness.loadStoredState()).toEqual(harness.getBankState());
    }
  });

  it('stores each booking once if two refreshes run at once', async () => {
    addPurchase();

    await Promise.all([refreshLogins(harness.context), refreshLogins(harness.context)]);

    expect(await harness.loadStoredState()).toEqual(harness.getBankState());
  });
});

describe('a sync in which any one statement fails', () => {
  it('stores bookings and balance together or not at all', async () => {
    const { context, bank, faults, loginId, getBankState, loadStoredState } =
      await createSyncHarness(current);
    const previousState = getBankState();
    bank.addBooking(current, { amountMinor: -350 });

    await runWithEachFault({
      faults,
      run: () => syncLogin(context, loginId),
      async verify(errorCode) {
        expect([null, 'common.storageFailed']).toContain(errorCode);
        expect([previousState, getBankState()]).toContainEqual(await loadStoredState());
      },
    });

    expect(await loadStoredState()).toEqual(getBankState());
  });

  it('keeps the note of a pending entry that it books', async () => {
    const { context, bank, faults, loginId } = await createSyncHarness(household);
    const pending = bank.addBooking(household, { amountMinor: -4000, status: 'pending' });
    await syncLogin(context, loginId);
    const [{ id }] = await listAllTransactions(context);
    await updateTransaction(context.database, id, { note: 'Dinner' });
    bank.removeBooking(pending);
    bank.addBooking(household, { amountMinor: -4600 });

    await runWithEachFault({
      faults,
      run: () => syncLogin(context, loginId),
      verify: async () =>
        expect(await listAllTransactions(context)).toMatchObject([{ note: 'Dinner' }]),
    });

    expect(await listAllTransactions(context)).toMatchObject([
      { amountMinor: -4600, note: 'Dinner' },
    ]);
  });
});

describe('a sync on a full disk', () => {
  it('reports the full disk', async () => {
    const { context, faults } = await createSyncHarness(household);
    faults.fillDisk();

    expect(await refreshLogins(context)).toMatchObject([{ error: { code: 'common.storageFull' } }]);
  });
});

describe('a refresh of five logins', () => {
  it('completes four while the first waits for its bank', async () => {
    const { context, exchangeMessage } = await createBankContext();
    answerPrompts(context);
    const loginIds = [];
    for (const [index, { bankId, number }] of [
      club,
      current,
      creditCard,
      household,
      depot,
    ].entries()) {
      const testLogin = index % 2 === 0 ? TEST_LOGINS.withoutLoginTan : TEST_LOGINS.standard;
      const selectAccounts = async accounts => [
        { ...accounts.find(account => account.number === number), groupId: null },
      ];
      loginIds.push(await connectFakeLogin(context, { bankId, testLogin, selectAccounts }));
    }
    let releaseSlowBank;
    const slowBankDelay = new Promise(resolve => (releaseSlowBank = resolve));
    exchangeMessage.mockImplementation(async (message, connection) => {
      if (decodeLatin1(message).includes(club.number)) {
        await slowBankDelay;
      }
      return connection.exchangeMessage(message);
    });
    const completedIds = [];

    await refreshLogins(context, {
      onChange({ status, loginId }) {
        if (status === 'completed') {
          completedIds.push(loginId);
        }
        if (completedIds.length === 4) {
          releaseSlowBank();
        }
      },
    });

    expect(completedIds.indexOf(loginIds[0])).toBe(4);
  });
});
