import axios from 'axios';
import { generateKeyPairSync } from 'node:crypto';
import { startFunctionsWithFakes } from '../../dev/server/functionsWithFakes';
import { startLoopbackServer } from '../../dev/server/loopbackServer';
import { createRelayAggregationService } from '../../src/platform/relayAggregationService';
import { signTestEntitlement } from '../fakes/memoryStoreAccount';

const HOUR_MS = 3_600_000;

let functions;
let bankState;
let service;

beforeAll(async () => {
  // Unlike Cloud Functions, the emulator does not pass on the caller's address.
  axios.defaults.headers.common['X-Forwarded-For'] = '127.0.0.1';
  functions = await startFunctionsWithFakes();
  bankState = functions.onlineBank.state;
  service = createRelayAggregationService(functions.url);
});

beforeEach(() => {
  Object.assign(bankState, { maxHistoryDayCount: Infinity, nextLinkOrigin: '' });
});

afterAll(() => functions?.stop());

function signEntitlement({
  productId = 'onlineService',
  lifetimeMs = HOUR_MS,
  key = functions.store.settings.entitlementPrivateKey,
} = {}) {
  return signTestEntitlement(productId, Date.now() + lifetimeMs, key);
}

async function openApprovedLogin(bankId = 'flinkbank') {
  const access = { entitlement: signEntitlement(), bankId, isUserPresent: true };
  const { consentId, accessToken } = await service.createConsent(access);
  bankState.consents.at(-1).status = 'valid';
  return { ...access, consentId, accessToken };
}

async function fetchMainAccount(since, bankId) {
  const [account] = await service.listAccounts(await openApprovedLogin(bankId));
  return service.fetchTransactions(account, since);
}

describe('relayAggregation', () => {
  describe.each([
    ['a missing', () => undefined],
    [
      'a forged',
      () => signEntitlement({ key: generateKeyPairSync('ec', { namedCurve: 'P-256' }).privateKey }),
    ],
    ['an expired', () => signEntitlement({ lifetimeMs: -HOUR_MS })],
    ["the other product's", () => signEntitlement({ productId: 'directDebit' })],
  ])('with %s entitlement', (_description, buildEntitlement) => {
    it.each([
      ['a new consent', login => service.createConsent(login)],
      [
        'new tokens',
        login => service.refreshTokens(login, bankState.tokenChains.at(-1).refreshToken),
      ],
      ['the accounts', login => service.listAccounts(login)],
      ['transactions', login => service.fetchTransactions({ login, resourceId: 'main' }, null)],
    ])('refuses %s', async (_operationName, runOperation) => {
      const login = { ...(await openApprovedLogin()), entitlement: buildEntitlement() };

      await expect(runOperation(login)).rejects.toMatchObject({
        code: 'onlineService.entitlementRefused',
      });
    });
  });

  it('lists its banks without an entitlement', async () => {
    expect(await service.listBanks()).toContainEqual({
      id: 'flinkbank',
      name: 'Flinkbank',
      bic: 'FLNKDEB0XXX',
    });
  });

  it('refuses a bank without a profile', async () => {
    await expect(openApprovedLogin('other')).rejects.toMatchObject({
      code: 'onlineService.bankUnsupported',
    });
  });

  it('leaves out the sum of currency subaccounts', async () => {
    const accounts = await service.listAccounts(await openApprovedLogin());

    expect(accounts.map(account => account.currency)).toEqual(['EUR', 'EUR']);
  });

  it('follows every page', async () => {
    expect((await fetchMainAccount(null)).entries).toHaveLength(199);
  });

  it('includes pending entries where the profile allows them', async () => {
    const { entries } = await fetchMainAccount(null, 'gipfelbank');

    expect(entries.filter(entry => entry.status === 'pending')).toHaveLength(1);
  });

  it('falls back to the basic history on a first fetch', async () => {
    bankState.maxHistoryDayCount = 90;

    expect((await fetchMainAccount(null)).entries).toHaveLength(89);
  });

  it('does not shorten a requested period', async () => {
    bankState.maxHistoryDayCount = 90;

    await expect(fetchMainAccount('2020-01-01')).rejects.toMatchObject({
      code: 'onlineService.historyUnavailable',
    });
  });

  it('does not follow a page link to another origin', async () => {
    const handleRequest = jest.fn((_request, response) => response.end());
    const otherServer = await startLoopbackServer(handleRequest);
    bankState.nextLinkOrigin = otherServer.origin;

    await expect(fetchMainAccount(null).finally(otherServer.stop)).rejects.toMatchObject({
      parameters: { detail: '_links.next has another origin' },
    });
    expect(handleRequest).not.toHaveBeenCalled();
  });

  it('logs no token', async () => {
    const login = await openApprovedLogin();
    await service.listAccounts(login);

    for (const secret of [login.entitlement, login.accessToken, login.consentId]) {
      expect(functions.getOutput()).not.toContain(secret);
    }
  });
});

describe('returnToApp', () => {
  it("redirects to the deep link without the bank's parameters", async () => {
    const response = await fetch(`${functions.url}/returnToApp?state=1`, { redirect: 'manual' });

    expect(response.headers.get('Location')).toBe('kontor://consent');
  });
});
