import { getUnlockedContext } from '../../src/services/context';
import { answerPrompts, connectFakeLogin, findStoredAccount } from '../helpers/bankContext';
import { listAllTransactions } from '../helpers/testData';
import { createFaultContext } from './faultContext';

/** Connects one of `FAKE_ACCOUNTS`. The stored and the bank's state are equal after a sync. */
export async function createSyncHarness(fakeAccount, loginOptions = {}) {
  const setup = await createFaultContext();
  const { appContext, context, bank, exchangeMessage } = setup;
  answerPrompts(context);
  const loginId = await connectFakeLogin(context, {
    bankId: fakeAccount.bankId,
    selectAccounts: async accounts => [
      { ...accounts.find(({ number }) => number === fakeAccount.number), groupId: null },
    ],
    ...loginOptions,
  });
  const listAmounts = entries => entries.map(entry => entry.amountMinor);

  return {
    ...setup,
    loginId,

    /** Passes the response to the message at `messageIndex`, counted from now, through `edit`. */
    interceptResponse(messageIndex, edit) {
      let nextIndex = 0;
      exchangeMessage.mockImplementation(async (message, connection) => {
        const response = await connection.exchangeMessage(message);
        return nextIndex++ === messageIndex ? edit(response) : response;
      });
    },

    getBankState: () => ({
      balanceMinor: bank.getBalance(fakeAccount),
      amountsMinor: listAmounts(bank.listBookedEntries(fakeAccount)),
    }),

    async loadStoredState() {
      const currentContext = getUnlockedContext(appContext);
      return {
        balanceMinor: (await findStoredAccount(currentContext, fakeAccount)).balanceMinor,
        amountsMinor: listAmounts(await listAllTransactions(currentContext)),
      };
    },
  };
}
