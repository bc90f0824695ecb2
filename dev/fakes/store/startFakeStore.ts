import express, { json, Router } from 'express';
import { generateKeyPairSync, randomInt, type KeyObject } from 'node:crypto';
import {
  APPLICATION_ID,
  PRODUCTS,
  type ProductId,
} from '../../../functions/src/purchases/products';
import type { PurchaseSettings } from '../../../functions/src/purchases/purchaseHandler';
import { startLoopbackServer } from '../../server/loopbackServer';
import { createAppleSigner, type AppleSigner } from './appleSigner';
import { createAppStoreApi } from './appStoreApi';
import type { FakePurchase, FakePurchases } from './fakePurchase';
import { createPlayStoreApi } from './playStoreApi';

const SUBSCRIPTION_PERIOD_MS = 365 * 86_400_000;

export interface FakeStore {
  /** Points `verifyPurchase` at this store, with generated keys. */
  settings: PurchaseSettings;
  /** The other half of `settings.entitlementPrivateKey`, as base64 SPKI. */
  entitlementPublicKey: string;
  appleSigner: AppleSigner;
  /** What the fake billing calls to buy and to change a purchase. */
  checkout: Router;
  /** Later changes to the returned purchase are what the APIs report. */
  addPurchase(productId: ProductId, overrides?: Partial<FakePurchase>): FakePurchase;
  /** Makes every API request fail with `httpStatus`, until it is set to `null`. */
  setFailure(httpStatus: number | null): void;
  stop(): Promise<void>;
}

function exportPrivateKey({ privateKey }: { privateKey: KeyObject }): string {
  return privateKey.export({ type: 'pkcs8', format: 'pem' }).toString();
}

function addPurchase(
  purchases: FakePurchases,
  productId: ProductId,
  overrides?: Partial<FakePurchase>,
): FakePurchase {
  const { sku, isSubscription } = PRODUCTS[productId];
  const purchase: FakePurchase = {
    id: String(randomInt(1e13, 1e14)),
    applicationId: APPLICATION_ID,
    sku,
    status: 'active',
    environment: 'Production',
    expiresAt: isSubscription ? Date.now() + SUBSCRIPTION_PERIOD_MS : undefined,
    isAcknowledged: false,
    ...overrides,
  };
  purchases.set(purchase.id, purchase);
  return purchase;
}

function createCheckout(purchases: FakePurchases): Router {
  return Router()
    .post('/purchases', json(), ({ body }, response) =>
      response.json(addPurchase(purchases, body.productId, { status: body.status })),
    )
    .post('/purchases/:id/status', json(), ({ body, params }, response) => {
      const purchase = purchases.get(params.id);
      if (purchase) {
        purchase.status = body.status;
        purchase.expiresAt = Date.now() + body.remainingDayCount * 86_400_000;
      }
      response.sendStatus(204);
    });
}

export async function startFakeStore(): Promise<FakeStore> {
  const purchases: FakePurchases = new Map();
  const appleSigner = await createAppleSigner();
  const appStoreKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const playStoreKeys = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const entitlementKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  let failureStatus: number | null = null;

  const app = express()
    .use((_request, response, next) =>
      failureStatus ? response.sendStatus(failureStatus) : next(),
    )
    .use('/apple', createAppStoreApi('Production', purchases, appleSigner, appStoreKeys.publicKey))
    .use(
      '/apple-sandbox',
      createAppStoreApi('Sandbox', purchases, appleSigner, appStoreKeys.publicKey),
    )
    .use('/google', createPlayStoreApi(purchases, playStoreKeys.publicKey));
  const { origin, stop } = await startLoopbackServer(app);

  return {
    settings: {
      entitlementPrivateKey: exportPrivateKey(entitlementKeys),
      appStore: {
        apiUrls: { Production: `${origin}/apple`, Sandbox: `${origin}/apple-sandbox` },
        rootFingerprint: appleSigner.rootFingerprint,
        issuerId: 'fake-issuer',
        keyId: 'FAKEKEY',
        privateKey: exportPrivateKey(appStoreKeys),
      },
      playStore: {
        apiUrl: `${origin}/google`,
        tokenUrl: `${origin}/google/token`,
        clientEmail: 'purchases@kontor.example',
        privateKey: exportPrivateKey(playStoreKeys),
      },
    },
    entitlementPublicKey: entitlementKeys.publicKey
      .export({ type: 'spki', format: 'der' })
      .toString('base64'),
    appleSigner,
    checkout: createCheckout(purchases),
    addPurchase: (productId, overrides) => addPurchase(purchases, productId, overrides),
    setFailure(httpStatus) {
      failureStatus = httpStatus;
    },
    stop,
  };
}
