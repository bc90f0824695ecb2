import { BANK_PROFILES } from '../../dev/fake-bank/bankProfiles';
import { createFakeBank } from '../../dev/fake-bank/createFakeBank';
import { IN_PROCESS_ORIGIN, listFakeBanks } from '../../dev/fake-bank/directory';
import { CARD_PIN, KEY_FILE_PASSWORD } from '../../dev/fake-bank/testKeys';
import { TEST_LOGINS, TEST_PIN, TEST_TAN } from '../../dev/fake-bank/testLogins';
import { listAccounts } from '../../src/database/accountRepository';
import { createBankDirectory } from '../../src/platform/bundledBankDirectory';
import { connectLogin } from '../../src/services/logins/connectLogin';
import { createFakeClock } from '../fakes/fakeClock';
import { createTestContext } from './testContext';

/**
 * Returns an unlocked `context` that reaches the fake `bank` in process. The bank has no history
 * unless `bankOptions` ask for one. Every message passes through the mock `exchangeMessage`, which
 * receives the message and the connection to the bank.
 */
export async function createBankContext(bankOptions = {}) {
  const clock = createFakeClock();
  const bank = createFakeBank({ clock, historyDayCount: 0, ...bankOptions });
  const exchangeMessage = jest.fn((message, connection) => connection.exchangeMessage(message));
  const fintsTransport = {
    ...bank.transport,
    async connect(address) {
      const connection = await bank.transport.connect(address);
      return { ...connection, exchangeMessage: message => exchangeMessage(message, connection) };
    },
  };
  const bankDirectory = createBankDirectory(listFakeBanks());
  const context = await createTestContext({ clock, fintsTransport, bankDirectory });
  return { context, bank, exchangeMessage };
}

const DEFAULT_HANDLERS = {
  pin: prompt => prompt.submit({ pin: TEST_PIN, shouldSavePin: false }),
  tanMethod: prompt => prompt.submit(prompt.methods.find(method => method.kind === 'typed').id),
  tanMedium: prompt => prompt.submit(prompt.mediumNames[0]),
  tan: prompt => prompt.submit(TEST_TAN),
  approval: () => {},
  keyPassword: prompt => prompt.submit({ pin: KEY_FILE_PASSWORD, shouldSavePin: false }),
  keyUser: prompt => prompt.submit(0),
  bankKey: prompt => prompt.submit(),
  card: prompt => prompt.cancel(),
  cardPin: prompt => prompt.submit(CARD_PIN),
};

/** Answers every prompt correctly. Returns the mock handler of each kind of prompt. */
export function answerPrompts({ promptQueue }) {
  const handlers = Object.fromEntries(
    Object.entries(DEFAULT_HANDLERS).map(([kind, handler]) => [kind, jest.fn(handler)]),
  );
  let lastPromptId = 0;
  promptQueue.subscribe(() => {
    const prompt = promptQueue.getPrompts().find(({ id }) => id > lastPromptId);
    if (prompt) {
      lastPromptId = prompt.id;
      handlers[prompt.kind](prompt);
    }
  });
  return handlers;
}

export async function selectAllAccounts(accounts) {
  return accounts.map(account => ({ ...account, groupId: null }));
}

/** Connects a login, by default one that needs no prompt but that for its TAN method. Returns its ID. */
export async function connectFakeLogin(context, options = {}) {
  const {
    bankId = 'musterbank',
    testLogin = TEST_LOGINS.withoutLoginTan,
    shouldSavePin = true,
    selectAccounts = selectAllAccounts,
  } = options;
  const { code: bankCode, name: bankName } = BANK_PROFILES[bankId];
  const { userId, pin } = testLogin;
  const address = `${IN_PROCESS_ORIGIN}/${bankCode}`;
  let loginId;
  await connectLogin(
    context,
    { bankCode, bankName, address, userId, customerId: null, pin, shouldSavePin },
    { selectAccounts, onAccountsStored: login => (loginId = login.id) },
  );
  return loginId;
}

/** Returns the stored account for one of `FAKE_ACCOUNTS`. */
export async function findStoredAccount({ database }, fakeAccount) {
  return (await listAccounts(database)).find(account => account.number === fakeAccount.number);
}
