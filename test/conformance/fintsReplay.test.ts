import { listAccounts } from '../../src/database/accountRepository';
import { insertLogin } from '../../src/database/loginRepository';
import { sumAmounts } from '../../src/domain/money';
import { readResponse } from '../../src/fints/dialog/bankResponse';
import { applyResponse } from '../../src/fints/dialog/clientState';
import { buildLogin, connectFurtherAccounts } from '../../src/services/logins/connectLogin';
import { createFakeClock } from '../fakes/fakeClock';
import { encodeLatin1 } from '../helpers/scriptedBank';
import { createTestContext } from '../helpers/testContext';
import { listAllTransactions } from '../helpers/testData';
import { createReplayTransport, loadRecording, readOrders } from './fintsRecordings';

const RECORDINGS = [
  {
    name: 'dkb/2026-decoupled-login-balance-camt',
    today: '2026-11-07',
    unrecordedJobCodes: ['HKSPA'],
  },
  {
    name: 'dkb/2019-mt940-touchdown',
    today: '2019-09-22',
    // The recorded client chose MT940, whereas Kontor prefers CAMT if it is announced.
    hiddenAnnouncementCode: 'HICAZS',
    unrecordedJobCodes: ['HKSPA', 'HKSAL', 'HKCDB', 'HKCSB'],
    tanSelection: { tanMethodId: '921', tanMediumName: 'SomePhone1' },
  },
  {
    name: 'consors/2026-9075-retry-mt940-depot',
    today: '2026-10-14',
    depotValueMinor: 337,
    tanSelection: { tanMethodId: '901' },
    unrecordedJobCodes: ['HKSPA'],
  },
];

const isAboutAccount = (exchange, account) => exchange.request.includes(`${account.number}:`);

async function replayRecording(recording, options) {
  const { today, unrecordedJobCodes, tanSelection, hiddenAnnouncementCode } = options;
  const { transport, requestPairs } = createReplayTransport(recording, unrecordedJobCodes);
  const context = await createTestContext({
    fintsTransport: transport,
    clock: createFakeClock(`${today}T12:00:00`),
  });
  const [[, bankCode], [userId]] = recording.exchanges
    .flatMap(exchange => readOrders(encodeLatin1(exchange.request)))
    .findLast(order => order.code === 'HKIDN').elements;
  const login = buildLogin({
    bankCode,
    bankName: 'Bank',
    address: 'https://bank.invalid/',
    userId,
    customerId: null,
    pin: '12345',
    shouldSavePin: true,
  });
  const firstResponse = readResponse(readOrders(encodeLatin1(recording.exchanges[0].response)));
  const { bankParameters } = applyResponse(login.clientState, firstResponse);
  bankParameters.announcements = bankParameters.announcements.filter(
    ({ code }) => code !== hiddenAnnouncementCode,
  );
  await insertLogin(context.database, {
    ...login,
    clientState: { ...login.clientState, bankParameters, ...tanSelection },
  });

  const result = await connectFurtherAccounts(context, login.id, {
    selectAccounts: async accounts =>
      accounts
        .filter(account => recording.exchanges.some(exchange => isAboutAccount(exchange, account)))
        .map(account => ({ ...account, groupId: null })),
  });
  return {
    result,
    requestPairs,
    accounts: await listAccounts(context.database),
    transactions: await listAllTransactions(context),
  };
}

/** Returns the values of `factName` in the recorded responses to the jobs of `account`. */
function listRecordedFacts(recording, account, factName) {
  return recording.exchanges.flatMap((exchange, index) =>
    isAboutAccount(exchange, account) ? (recording.expected.responses[index][factName] ?? []) : [],
  );
}

/** Masks what is a client's own choice: its product data and the requested dates. */
function describeLayout(orders) {
  return orders.map(({ code, version, elements }) => ({
    code,
    version,
    elements: elements.map(element =>
      code === 'HKVVB' || /^20\d{6}$/.test(element.join(':')) ? 'masked' : element,
    ),
  }));
}

describe.each(RECORDINGS)('replay of $name', ({ name, ...options }) => {
  const recording = loadRecording(`${name}.json`);
  // Anonymisation replaced the bank code in the user parameters of 2019, but not in the requests.
  for (const exchange of recording.exchanges) {
    exchange.response = exchange.response.replaceAll('280:ABCDEFGH', '280:12030000');
  }
  let replay;

  beforeAll(async () => {
    replay = await replayRecording(recording, options);
  });

  it('fetches every recorded account', () => {
    expect(replay.result.accountFailures).toEqual([]);
  });

  it('stores the recorded balances', () => {
    const expectedBalances = replay.accounts.map(account =>
      account.type === 'depot'
        ? options.depotValueMinor
        : (listRecordedFacts(recording, account, 'balances')[0]?.bookedCents ?? 0),
    );

    expect(replay.accounts.map(account => account.balanceMinor)).toEqual(expectedBalances);
  });

  it('stores the recorded count and sum of bookings per account', () => {
    for (const account of replay.accounts) {
      const [{ count = 0, sumCents = 0 } = {}] = listRecordedFacts(
        recording,
        account,
        'bookedTransactions',
      );
      const bookings = replay.transactions.filter(
        ({ accountId, status }) => accountId === account.id && status === 'booked',
      );

      expect([bookings.length, sumAmounts(bookings)]).toEqual([count, sumCents]);
    }
    expect(replay.transactions).not.toHaveLength(0);
  });

  it('sends the recorded segment layouts', () => {
    expect(replay.requestPairs.map(pair => describeLayout(pair.sentOrders))).toEqual(
      replay.requestPairs.map(pair => describeLayout(pair.recordedOrders)),
    );
  });
});
