import { decodeJwt } from 'jose';
import { createIdentity } from '../../dev/fakes/certificates';
import { buildTransactionPayload, createAppleSigner } from '../../dev/fakes/store/appleSigner';
import { startFunctionsWithFakes } from '../../dev/server/functionsWithFakes';
import { systemClock } from '../../src/platform/clock';
import { createRelayPurchaseVerifier } from '../../src/platform/relayPurchaseVerifier';
import { purchaseAddOn } from '../../src/services/purchases/managePurchases';
import { createTestContext } from '../helpers/testContext';

const DAY_MS = 86_400_000;
const INVALID_RECEIPT = { code: 'store.invalidReceipt' };

let functions;
let fakeStore;
let purchaseVerifier;

beforeAll(async () => {
  functions = await startFunctionsWithFakes();
  fakeStore = functions.store;
  purchaseVerifier = createRelayPurchaseVerifier(functions.url);
});

afterEach(() => fakeStore.setFailure(null));

afterAll(() => functions?.stop());

/** The receipt dates from the moment of buying; `changes` happen at the store afterwards. */
async function buyProduct(store, productId, { changes, ...overrides } = {}) {
  const purchase = fakeStore.addPurchase(productId, overrides);
  const token =
    store === 'appStore'
      ? await fakeStore.appleSigner.signPayload(buildTransactionPayload(purchase))
      : purchase.id;
  Object.assign(purchase, changes);
  return { purchase, receipt: { productId, store, token } };
}

describe.each(['appStore', 'playStore'])('verifyPurchase with %s', store => {
  async function verifyNewPurchase(productId, options) {
    return purchaseVerifier.verifyPurchase((await buyProduct(store, productId, options)).receipt);
  }

  it('issues an entitlement that the app accepts', async () => {
    const config = { entitlementPublicKey: fakeStore.entitlementPublicKey };
    const context = await createTestContext({ clock: systemClock, config, purchaseVerifier });
    context.billing.purchase.mockResolvedValue((await buyProduct(store, 'directDebit')).receipt);

    expect(await purchaseAddOn(context, 'directDebit')).toMatchObject({
      status: 'active',
      isUnlocked: true,
      validUntil: null,
    });
  });

  it('limits an entitlement to 30 days', async () => {
    const { entitlement } = await verifyNewPurchase('onlineService');

    expect((decodeJwt(entitlement).exp * 1000 - Date.now()) / DAY_MS).toBeCloseTo(30);
  });

  it.each(['active', 'gracePeriod'])(
    'entitles a subscription in the status %s until its end',
    async status => {
      const expiresAt = Date.now() + 5 * DAY_MS;

      const verdict = await verifyNewPurchase('onlineService', { changes: { status, expiresAt } });

      expect(verdict).toMatchObject({ status, validUntil: expiresAt });
      expect(decodeJwt(verdict.entitlement).exp).toBe(Math.floor(expiresAt / 1000));
    },
  );

  it.each(['expired', 'active'])(
    'refuses a subscription past its end in the status %s',
    async status => {
      const changes = { status, expiresAt: Date.now() - DAY_MS };

      expect(await verifyNewPurchase('onlineService', { changes })).toEqual({
        status: 'expired',
        validUntil: changes.expiresAt,
        entitlement: null,
      });
    },
  );

  it('refuses a purchase that was refunded later', async () => {
    expect(
      await verifyNewPurchase('directDebit', { changes: { status: 'refunded' } }),
    ).toMatchObject({ status: 'refunded', entitlement: null });
  });

  it('refuses a subscription that was refunded within its period', async () => {
    const verdict = await verifyNewPurchase('onlineService', { changes: { status: 'refunded' } });

    expect(verdict.entitlement).toBeNull();
  });

  it.each([
    ['app', { applicationId: 'app.other' }],
    ['product', { sku: 'app.kontor.other' }],
  ])('rejects the receipt of another %s', async (_description, overrides) => {
    await expect(verifyNewPurchase('directDebit', overrides)).rejects.toMatchObject(
      INVALID_RECEIPT,
    );
  });

  it('rejects an invented receipt', async () => {
    const receipt = { productId: 'directDebit', store, token: 'invented-token' };

    await expect(purchaseVerifier.verifyPurchase(receipt)).rejects.toMatchObject(INVALID_RECEIPT);
  });

  it.each([401, 429, 503])('reports HTTP %i from the store as an outage', async httpStatus => {
    fakeStore.setFailure(httpStatus);

    await expect(verifyNewPurchase('directDebit')).rejects.toMatchObject({
      code: 'store.unavailable',
    });
  });
});

describe('Google Play', () => {
  it.each(['directDebit', 'onlineService'])('acknowledges a paid %s', async productId => {
    const { purchase, receipt } = await buyProduct('playStore', productId);

    await purchaseVerifier.verifyPurchase(receipt);

    expect(purchase.isAcknowledged).toBe(true);
  });

  it.each(['directDebit', 'onlineService'])(
    'neither entitles nor acknowledges a pending %s',
    async productId => {
      const { purchase, receipt } = await buyProduct('playStore', productId, { status: 'pending' });

      expect(await purchaseVerifier.verifyPurchase(receipt)).toMatchObject({
        status: 'pending',
        entitlement: null,
      });
      expect(purchase.isAcknowledged).toBe(false);
    },
  );
});

describe('App Store', () => {
  const verifyToken = token =>
    purchaseVerifier.verifyPurchase({ productId: 'directDebit', store: 'appStore', token });
  const buildPayload = () => buildTransactionPayload(fakeStore.addPurchase('directDebit'));
  const createForeignIssuer = async () => ({
    issuer: await createIdentity('Foreign', { isAuthority: true }),
  });

  it('checks a sandbox purchase with the sandbox', async () => {
    const { receipt } = await buyProduct('appStore', 'directDebit', { environment: 'Sandbox' });

    expect(await verifyToken(receipt.token)).toMatchObject({ status: 'active' });
  });

  it('rejects a chain under another root', async () => {
    const token = await (await createAppleSigner()).signPayload(buildPayload());

    await expect(verifyToken(token)).rejects.toMatchObject(INVALID_RECEIPT);
  });

  it.each([
    ['a leaf without the marker', async () => ({ leaf: { markerOid: undefined } })],
    ['a leaf from another issuer', async () => ({ leaf: await createForeignIssuer() })],
    [
      'an intermediate without the marker',
      async () => ({ intermediate: { markerOid: undefined } }),
    ],
    [
      'an intermediate that is no authority',
      async () => ({ intermediate: { isAuthority: false } }),
    ],
    [
      'an intermediate from another issuer',
      async () => ({ intermediate: await createForeignIssuer() }),
    ],
  ])('rejects %s', async (_description, buildDefects) => {
    const token = await fakeStore.appleSigner.signPayload(buildPayload(), await buildDefects());

    await expect(verifyToken(token)).rejects.toMatchObject(INVALID_RECEIPT);
  });

  it("rejects a signature outside the certificates' validity", async () => {
    const token = await fakeStore.appleSigner.signPayload({ ...buildPayload(), signedDate: 0 });

    await expect(verifyToken(token)).rejects.toMatchObject(INVALID_RECEIPT);
  });

  it('rejects a replaced payload', async () => {
    const [header, , signature] = (await fakeStore.appleSigner.signPayload({})).split('.');
    const payload = Buffer.from(
      JSON.stringify({ ...buildPayload(), signedDate: Date.now() }),
    ).toString('base64url');

    await expect(verifyToken(`${header}.${payload}.${signature}`)).rejects.toMatchObject(
      INVALID_RECEIPT,
    );
  });
});
