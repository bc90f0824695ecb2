import { insertLogin } from '../../src/database/loginRepository';
import { getOrder } from '../../src/database/orderRepository';
import { readResponse } from '../../src/fints/dialog/bankResponse';
import { applyResponse } from '../../src/fints/dialog/clientState';
import { readPaymentLimits } from '../../src/fints/payments/paymentLimits';
import { HICDB } from '../../src/fints/segments/standingOrders';
import { readListedTransfer } from '../../src/formats/pain/readListedTransfer';
import { buildLogin } from '../../src/services/logins/connectLogin';
import { saveDraft } from '../../src/services/payments/drafts';
import { submitOrder } from '../../src/services/payments/submitOrder';
import { answerPrompts } from '../helpers/bankContext';
import { buildItem, createConnectionError, declinePayees } from '../helpers/paymentContext';
import { ACCEPTED, encodeLatin1 } from '../helpers/scriptedBank';
import { createTestContext } from '../helpers/testContext';
import { createAccount } from '../helpers/testData';
import { loadRecording, readOrders } from './fintsRecordings';

/** Replaces the anonymised IBANs, which fail the mod-97 check. */
const OWNER_IBAN = 'DE89370400440532013000';
const ADMINISTRATION_RESPONSE = encodeLatin1(
  `HNHBK:1:3+000000000000+300+D1+1'${ACCEPTED}HNHBS:3:1+1'`,
);
const LOGIN_REQUEST = {
  bankCode: '12030000',
  bankName: 'Bank',
  address: 'https://bank.invalid/',
  userId: 'user',
  customerId: null,
  pin: '12345',
  shouldSavePin: true,
};

const isPayment = ({ code }) => code === 'HKCCS' || code === 'HKIPZ';
const readSegments = message => readOrders(encodeLatin1(message));

function readClientState(exchanges) {
  return exchanges.reduce(
    (state, { response }) => applyResponse(state, readResponse(readSegments(response))),
    buildLogin(LOGIN_REQUEST).clientState,
  );
}

/** Submits an order with the recorded parameters, and answers with the recorded payment dialog. */
async function replayPayment(name, kind = 'transfer') {
  const { exchanges } = loadRecording(`${name}.json`);
  const startIndex = exchanges.findIndex(({ request }) => readSegments(request).some(isPayment));
  const paymentExchanges = exchanges
    .slice(startIndex)
    .filter(({ request }) => !request.includes('HKEND'));
  const recordedRequests = paymentExchanges.map(({ request }) => readSegments(request));
  const sentRequests = [];

  async function exchangeMessage(message) {
    const orders = readOrders(message);
    if (['HKIDN', 'HKEND'].includes(orders[0].code)) {
      return ADMINISTRATION_RESPONSE;
    }
    const exchange = paymentExchanges[sentRequests.length];
    sentRequests.push(orders);
    return exchange ? encodeLatin1(exchange.response) : Promise.reject(createConnectionError());
  }

  const context = await createTestContext({
    fintsTransport: { connect: async () => ({ exchangeMessage, close: async () => {} }) },
  });
  answerPrompts(context);
  const [, bic, number = '1', subaccount = '', , bankCode = '12030000'] =
    recordedRequests[0].find(isPayment).elements[0];
  const accountKey = { number, subaccount, bankCode, iban: OWNER_IBAN };
  const login = buildLogin(LOGIN_REQUEST);
  await insertLogin(context.database, {
    ...login,
    clientState: {
      ...readClientState(exchanges.slice(0, startIndex)),
      userParameters: {
        version: 1,
        allowsUnlistedJobs: true,
        accounts: [{ ...accountKey, jobCodes: [] }],
      },
      tanMethodId: /HNSHK:\d+:\d\+PIN:\d\+(\d+)/.exec(paymentExchanges[0].request)[1],
      tanMediumName:
        recordedRequests[0].find(({ code }) => code === 'HKTAN').elements[10]?.[0] ?? null,
    },
  });
  const account = await createAccount(context, { ...accountKey, bic, loginId: login.id });
  const orderId = await saveDraft(context, {
    kind,
    accountId: account.id,
    executeOn: null,
    payload: { items: [buildItem()] },
  });
  await submitOrder(context, orderId, { confirmPayees: declinePayees });
  return { order: await getOrder(context.database, orderId), sentRequests, recordedRequests };
}

/** Masks what is a client's own choice: segment order, IBAN, pain.001 version and document. */
function describeLayout(orders) {
  const maskMember = member => {
    const text = Buffer.from(member).toString('latin1');
    const maskedText = text.includes('<Document')
      ? 'document'
      : text.replace(/^DE\w{20}$/, 'iban').replace(/(pain\.001)[.\d]+/, '$1');
    return typeof member === 'string' ? maskedText : `binary ${maskedText}`;
  };
  return Object.fromEntries(
    orders.map(({ code, version, elements }) => [
      `${code}:${version}`,
      elements.map(element => element.map(maskMember)),
    ]),
  );
}

describe.each([
  ['atruvia/2025-transfer-vop-match', 'sent'],
  ['atruvia/2025-transfer-vop-3091', 'sent'],
  ['atruvia/2025-transfer-executed-without-tan', 'sent'],
  ['dkb/2026-transfer-vop-match', 'sent'],
  ['dkb/2026-transfer-vop-no-match-cancelled', 'failed'],
  ['dkb/2019-transfer-with-tan', 'sent'],
  ['dkb/2019-instant-transfer-status', 'sent'],
])('replay of %s', (name, expectedStatus) => {
  let replay;

  beforeAll(async () => {
    replay = await replayPayment(name, name.includes('instant') ? 'instant' : 'transfer');
  });

  it(`ends with the status ${expectedStatus}`, () => {
    expect(replay.order.status).toBe(expectedStatus);
  });

  it('sends the recorded segment layouts', () => {
    expect(replay.sentRequests.map(describeLayout)).toEqual(
      replay.recordedRequests.map(describeLayout),
    );
  });
});

describe('replay of an intermediate report', () => {
  it('leads to a further poll', async () => {
    const { sentRequests } = await replayPayment('atruvia/2025-transfer-vop-intermediate-report');
    const { recordedRequests } = await replayPayment('atruvia/2025-transfer-vop-match');

    expect(sentRequests.slice(1)).toEqual([recordedRequests[1]]);
  });
});

describe('recorded standing orders', () => {
  it('are read from HICDB 2', async () => {
    const [{ response }] = loadRecording('deutsche-bank/2025-standing-orders.json').exchanges;

    const { schedule, document } = HICDB.decodeFirst(readSegments(response));

    expect(schedule).toEqual({
      firstDate: '2025-11-01',
      unit: 'month',
      interval: 1,
      executionDay: 1,
      lastDate: null,
    });
    expect((await readListedTransfer(document)).transfer).toMatchObject({
      amountMinor: 1_00,
      purpose: 'Uebertrag',
    });
  });
});

describe('recorded bank parameters', () => {
  it('give the payment limits of DKB', () => {
    const { exchanges } = loadRecording('dkb/2026-transfer-vop-match.json');

    expect(readPaymentLimits(readClientState(exchanges))).toMatchObject({
      scheduled: { leadTime: { minDayCount: 1, maxDayCount: 360 } },
      batch: { maxItemCount: 1000, allowsSingleBooking: true },
      standing: { leadTime: { maxDayCount: 30 }, monthIntervals: [1, 2, 3, 6, 12] },
      standingChange: { changeableFields: { iban: false, name: false, amount: true } },
    });
  });
});
