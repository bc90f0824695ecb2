import { Router, urlencoded } from 'express';
import { jwtVerify } from 'jose';
import { randomUUID, type KeyObject } from 'node:crypto';
import type { FakePurchase, FakePurchases } from './fakePurchase';

const PURCHASES_PATH = '/applications/:packageName/purchases';

const SUBSCRIPTION_STATES = {
  active: 'SUBSCRIPTION_STATE_ACTIVE',
  gracePeriod: 'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  pending: 'SUBSCRIPTION_STATE_PENDING',
  expired: 'SUBSCRIPTION_STATE_EXPIRED',
  refunded: 'SUBSCRIPTION_STATE_EXPIRED',
};
const ONE_TIME_STATES: Partial<Record<FakePurchase['status'], string>> = {
  active: 'PURCHASED',
  pending: 'PENDING',
  refunded: 'CANCELLED',
};

function getAcknowledgementState({ isAcknowledged }: FakePurchase): string {
  return `ACKNOWLEDGEMENT_STATE_${isAcknowledged ? 'ACKNOWLEDGED' : 'PENDING'}`;
}

/** Google's token endpoint and the parts of the Play Developer API that Kontor uses. */
export function createPlayStoreApi(purchases: FakePurchases, accountPublicKey: KeyObject): Router {
  const accessToken = randomUUID();
  const router = Router();

  router.post('/token', urlencoded({ extended: false }), async ({ body }, response) => {
    const claims = await jwtVerify(body.assertion, accountPublicKey, {
      requiredClaims: ['iss', 'aud', 'iat', 'exp'],
    }).catch(() => null);
    const isGranted =
      body.grant_type === 'urn:ietf:params:oauth:grant-type:jwt-bearer' &&
      claims?.payload.scope === 'https://www.googleapis.com/auth/androidpublisher';
    return isGranted
      ? response.json({ access_token: accessToken })
      : response.status(400).json({ error: 'invalid_grant' });
  });

  router.param('token', (request, response, next, token) => {
    if (request.get('Authorization') !== `Bearer ${accessToken}`) {
      return response.sendStatus(401);
    }
    const purchase = purchases.get(token);
    response.locals.purchase = purchase;
    return purchase?.applicationId === request.params.packageName
      ? next()
      : response.sendStatus(404);
  });

  router.get(`${PURCHASES_PATH}/productsv2/tokens/:token`, (_request, response) => {
    const purchase: FakePurchase = response.locals.purchase;
    response.json({
      purchaseStateContext: { purchaseState: ONE_TIME_STATES[purchase.status] },
      productLineItem: [{ productId: purchase.sku }],
      acknowledgementState: getAcknowledgementState(purchase),
    });
  });

  router.get(`${PURCHASES_PATH}/subscriptionsv2/tokens/:token`, (_request, response) => {
    const purchase: FakePurchase = response.locals.purchase;
    response.json({
      subscriptionState: SUBSCRIPTION_STATES[purchase.status],
      lineItems: [
        { productId: purchase.sku, expiryTime: purchase.expiresAt && new Date(purchase.expiresAt) },
      ],
      acknowledgementState: getAcknowledgementState(purchase),
    });
  });

  router.post(
    `${PURCHASES_PATH}/:resource/:sku/tokens/:token\\:acknowledge`,
    (_request, response) => {
      response.locals.purchase.isAcknowledged = true;
      response.sendStatus(204);
    },
  );

  return router;
}
