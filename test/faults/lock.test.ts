import { FAKE_ACCOUNTS } from '../../dev/fake-bank/data/accounts';
import { TEST_LOGINS } from '../../dev/fake-bank/testLogins';
import { createStore } from '../../src/store';
import { refreshBanks } from '../../src/store/thunks/bankThunks';
import { eraseAllData, lockApp, unlockWithPassword } from '../../src/store/thunks/vaultThunks';
import { TEST_PASSWORD } from '../helpers/testContext';
import { createSyncHarness } from './syncHarness';

const { household } = FAKE_ACCOUNTS;
const FETCH_MESSAGE_INDEX = 1;

async function createApp(loginOptions) {
  const harness = await createSyncHarness(household, loginOptions);
  const { dispatch } = createStore(harness.appContext);
  const lockAndUnlock = () =>
    Promise.all([dispatch(lockApp()), dispatch(unlockWithPassword(TEST_PASSWORD))]);
  return { ...harness, dispatch, lockAndUnlock };
}

describe('locking and unlocking at once during a sync', () => {
  it('loses no booking, whichever message is under way', async () => {
    const app = await createApp();
    app.exchangeMessage.mockClear();
    await app.dispatch(refreshBanks());
    const messageCount = app.exchangeMessage.mock.calls.length;

    for (let messageIndex = 0; messageIndex < messageCount; messageIndex++) {
      let secondRefresh;
      app.bank.addBooking(household, { amountMinor: -350 });
      app.interceptResponse(messageIndex, async response => {
        await app.lockAndUnlock();
        secondRefresh = app.dispatch(refreshBanks());
        return response;
      });

      await app.dispatch(refreshBanks());
      await secondRefresh;

      expect(await app.loadStoredState()).toEqual(app.getBankState());
    }
  });

  it('waits for a running SQL transaction', async () => {
    const app = await createApp();
    app.bank.addBooking(household, { amountMinor: -350 });
    const key = app.appContext.session.getVault().key.slice();
    jest.spyOn(app.appContext.crypto, 'deriveKey').mockResolvedValue(key);
    let unlocking;
    app.faults.interceptStatements(async sql => {
      if (sql.includes('INSERT INTO transactions')) {
        unlocking = app.lockAndUnlock();
        await Promise.race([unlocking, new Promise(setImmediate)]);
      }
    });

    await app.dispatch(refreshBanks());
    await unlocking;

    expect(await app.loadStoredState()).toEqual(app.getBankState());
  });
});

describe.each([
  ['a lock', lockApp],
  ['an erase', eraseAllData],
])('a TAN challenge that arrives after %s', (_name, closeApp) => {
  it('is not shown', async () => {
    const app = await createApp({ testLogin: TEST_LOGINS.tanForFetch });
    const showPrompts = jest.fn();
    app.interceptResponse(FETCH_MESSAGE_INDEX, async response => {
      await app.dispatch(closeApp());
      app.appContext.promptQueue.subscribe(showPrompts);
      return response;
    });

    await app.dispatch(refreshBanks());

    expect(showPrompts).not.toHaveBeenCalled();
  });
});
