import express from 'express';
import { startFakeOnlineBank } from '../../../dev/fakes/onlineBank/startFakeOnlineBank';
import { startLoopbackServer } from '../../../dev/server/loopbackServer';
import { createAggregationHandler } from '../../../functions/src/aggregation/aggregationHandler';
import { createFakeClock } from '../../../test/fakes/fakeClock';
import { TEST_ENTITLEMENT_PUBLIC_KEY } from '../../../test/fakes/memoryStoreAccount';
import { selectAllAccounts } from '../../../test/helpers/bankContext';
import { createTestContext } from '../../../test/helpers/testContext';
import { listAllTransactions } from '../../../test/helpers/testData';
import { listAccounts } from '../../database/accountRepository';
import { KontorError } from '../../domain/errors';
import { createRelayAggregationService } from '../../platform/relayAggregationService';
import { listLoginSummaries } from '../logins/manageLogins';
import { listPaymentAccounts } from '../payments/paymentAccounts';
import { purchaseAddOn, renewEntitlements } from '../purchases/managePurchases';
import { refreshLogins } from '../sync/refreshLogins';
import { connectOnlineLogin } from './connectOnlineLogin';
import { revokeConsent } from './consents';

const HOUR_MS = 3_600_000;

let bank;
let relay;
let context;

beforeAll(async () => {
  bank = await startFakeOnlineBank();
  const handler = createAggregationHandler(() => ({
    ...bank.settings,
    entitlementPublicKey: TEST_ENTITLEMENT_PUBLIC_KEY,
  }));
  relay = await startLoopbackServer(express().use('/relayAggregation', express.json(), handler));
});

beforeEach(async () => {
  context = await createTestContext({
    aggregationService: createRelayAggregationService(relay.origin),
    clock: createFakeClock(Date.now()),
  });
  bank.state.maxHistoryDayCount = 90;
  answerConsent('valid');
  await purchaseAddOn(context, 'onlineService');
});

afterAll(() => Promise.all([bank.stop(), relay.stop()]));

const getConsent = () => bank.state.consents.at(-1);
const loadLogin = async () => (await listLoginSummaries(context.database))[0];

function answerConsent(status) {
  context.browser.openUrl.mockImplementation(async () => {
    getConsent().status = status;
  });
}

function connectBank(request, options) {
  return connectOnlineLogin(
    context,
    { bankId: 'flinkbank', bankName: 'Flinkbank', ...request },
    { selectAccounts: selectAllAccounts, ...options },
  );
}

describe('connectOnlineLogin', () => {
  it('stores the accounts with their balances', async () => {
    await connectBank();

    expect(await listAccounts(context.database)).toMatchObject([
      { name: 'Hauptkonto', type: 'current', balanceUpdatedAt: expect.any(Number) },
      { name: 'Urlaubskasse', type: 'savings', iban: null, balanceUpdatedAt: expect.any(Number) },
    ]);
  });

  it('takes the payer as the counterparty of a credit', async () => {
    await connectBank();

    expect(await listAllTransactions(context)).toContainEqual(
      expect.objectContaining({
        counterpartyName: 'Studio Nordlicht',
        amountMinor: 520_00,
        purpose: 'Honorar',
      }),
    );
  });

  it.each([
    ['rejected', 'onlineService.consentRefused'],
    ['received', 'onlineService.approvalTimeout'],
  ])('stores nothing if the consent stays %s', async (status, code) => {
    answerConsent(status);
    jest
      .spyOn(context.clock, 'sleep')
      .mockImplementation(async () => context.clock.advance(HOUR_MS));

    await expect(connectBank()).rejects.toMatchObject({ code });
    expect(await loadLogin()).toBeUndefined();
  });

  it('stops waiting when it is cancelled', async () => {
    await expect(connectBank({}, { signal: AbortSignal.abort() })).rejects.toMatchObject({
      code: 'common.cancelled',
    });
  });

  it('keeps waiting after a dropped poll', async () => {
    jest
      .spyOn(context.aggregationService, 'fetchConsentState')
      .mockRejectedValueOnce(new KontorError('platform.relayUnreachable', 'test outage'));

    await connectBank();

    expect(await loadLogin()).toMatchObject({ status: 'ok' });
  });

  it('reuses the login when the same accounts are connected again', async () => {
    await connectBank();
    await connectBank();

    expect(await listLoginSummaries(context.database)).toHaveLength(1);
  });
});

describe('a connected login', () => {
  beforeEach(() => connectBank());

  it('refreshes repeatedly with single-use tokens and without duplicates', async () => {
    await refreshLogins(context);

    expect(await refreshLogins(context)).toMatchObject([
      { status: 'completed', result: { insertedCount: 0, accountFailures: [] } },
    ]);
  });

  it('is refreshed automatically only after six hours', async () => {
    context.clock.advance(5 * HOUR_MS);
    await refreshLogins(context, { isAutomatic: true });
    context.clock.advance(HOUR_MS);
    await refreshLogins(context, { isAutomatic: true });

    expect(getConsent().unattendedAccessCount).toBe(1);
  });

  it("does not spend the bank's daily limit on a manual refresh", async () => {
    await refreshLogins(context);

    expect(getConsent().unattendedAccessCount).toBe(0);
  });

  it('renews an expired entitlement before it fetches', async () => {
    context.clock.advance(31 * 24 * HOUR_MS);

    expect(await refreshLogins(context)).toMatchObject([{ status: 'completed' }]);
  });

  it('offers no payment', async () => {
    expect(await listPaymentAccounts(context.database)).toMatchObject([{ offeredKinds: [] }]);
  });

  it('needs a consent once the old one has expired', async () => {
    getConsent().status = 'expired';

    await refreshLogins(context);

    expect(await loadLogin()).toMatchObject({ status: 'needsConsent' });
  });

  it('needs a consent if a refresh would leave a gap', async () => {
    bank.state.maxHistoryDayCount = 1;

    await refreshLogins(context);

    expect(await loadLogin()).toMatchObject({ status: 'needsConsent' });
  });

  it('works again after the consent is renewed', async () => {
    getConsent().status = 'expired';
    await refreshLogins(context);

    await connectBank({ loginId: (await loadLogin()).id, isRenewal: true });

    expect(await loadLogin()).toMatchObject({ status: 'ok' });
    expect(await refreshLogins(context)).toMatchObject([{ status: 'completed' }]);
  });

  it('ends the consent at the bank when it is revoked', async () => {
    await revokeConsent(context, (await loadLogin()).id);

    expect(getConsent().status).toBe('terminatedByTpp');
  });

  describe('after the subscription has lapsed', () => {
    beforeEach(async () => {
      context.storeStatuses.set('onlineService', 'expired');
      await renewEntitlements(context);
    });

    it('keeps its accounts and is marked inactive', async () => {
      expect(await loadLogin()).toMatchObject({ status: 'serviceInactive', accounts: [{}, {}] });
    });

    it('is not fetched', async () => {
      expect(await refreshLogins(context)).toMatchObject([
        { error: { code: 'onlineService.inactive' } },
      ]);
    });

    it('is active again after a new purchase', async () => {
      await purchaseAddOn(context, 'onlineService');

      expect(await loadLogin()).toMatchObject({ status: 'ok' });
    });
  });
});
