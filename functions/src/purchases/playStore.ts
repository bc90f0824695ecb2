import { SignJWT } from 'jose';
import { createPrivateKey } from 'node:crypto';
import { z } from 'zod';
import { RequestError } from '../http/requestError';
import { APPLICATION_ID, type Product, type PurchaseState } from './products';
import { readStoreResponse, sendStoreRequest } from './storeRequest';

export interface PlayStoreSettings {
  apiUrl: string;
  tokenUrl: string;
  clientEmail: string;
  /** The service account's key, as PEM. */
  privateKey: string;
}

interface PlayPurchase extends PurchaseState {
  sku: string;
  needsAcknowledgement: boolean;
}

const PLAY_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';

const UNKNOWN_TOKEN_STATUSES = [400, 404];
/** Google answers this from 60 days after a subscription's expiry. */
const GONE_STATUS = 410;
const UNACKNOWLEDGED = 'ACKNOWLEDGEMENT_STATE_PENDING';

const ONE_TIME_STATUSES = {
  PURCHASED: 'active',
  PENDING: 'pending',
  CANCELLED: 'refunded',
} as const;
const SUBSCRIPTION_STATUSES = {
  SUBSCRIPTION_STATE_ACTIVE: 'active',
  // A cancelled subscription is paid for until its expiryTime.
  SUBSCRIPTION_STATE_CANCELED: 'active',
  SUBSCRIPTION_STATE_IN_GRACE_PERIOD: 'gracePeriod',
  SUBSCRIPTION_STATE_PENDING: 'pending',
  SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED: 'expired',
  SUBSCRIPTION_STATE_ON_HOLD: 'expired',
  SUBSCRIPTION_STATE_PAUSED: 'expired',
  SUBSCRIPTION_STATE_EXPIRED: 'expired',
} as const;

function buildStatusSchema(
  statuses: Record<string, PurchaseState['status']>,
): z.ZodType<PurchaseState['status']> {
  return z.enum(Object.keys(statuses)).transform(state => statuses[state]);
}

const oneTimeSchema = z
  .object({
    purchaseStateContext: z.object({ purchaseState: buildStatusSchema(ONE_TIME_STATUSES) }),
    productLineItem: z.array(z.object({ productId: z.string() })).min(1),
    acknowledgementState: z.string().optional(),
  })
  .transform((purchase): PlayPurchase => ({
    sku: purchase.productLineItem[0].productId,
    status: purchase.purchaseStateContext.purchaseState,
    validUntil: null,
    needsAcknowledgement: purchase.acknowledgementState === UNACKNOWLEDGED,
  }));

const subscriptionSchema = z
  .object({
    subscriptionState: buildStatusSchema(SUBSCRIPTION_STATUSES),
    lineItems: z
      .array(z.object({ productId: z.string(), expiryTime: z.coerce.date().optional() }))
      .min(1),
    acknowledgementState: z.string().optional(),
  })
  .transform((purchase): PlayPurchase => ({
    sku: purchase.lineItems[0].productId,
    status: purchase.subscriptionState,
    validUntil: purchase.lineItems[0].expiryTime?.getTime() ?? null,
    needsAcknowledgement: purchase.acknowledgementState === UNACKNOWLEDGED,
  }));

async function fetchAccessToken({
  tokenUrl,
  clientEmail,
  privateKey,
}: PlayStoreSettings): Promise<string> {
  const assertion = await new SignJWT({ scope: PLAY_SCOPE })
    .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
    .setIssuer(clientEmail)
    .setAudience(tokenUrl)
    .setIssuedAt()
    .setExpirationTime('5m')
    .sign(createPrivateKey(privateKey));
  const response = await sendStoreRequest(tokenUrl, {
    method: 'POST',
    data: new URLSearchParams({
      grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
      assertion,
    }),
  });
  return readStoreResponse(response, z.object({ access_token: z.string() })).access_token;
}

/** Also acknowledges a paid purchase, which Google would otherwise refund after three days. */
export async function fetchPlayStoreState(
  settings: PlayStoreSettings,
  product: Product,
  purchaseToken: string,
): Promise<PurchaseState> {
  const headers = { Authorization: `Bearer ${await fetchAccessToken(settings)}` };
  const resource = product.isSubscription ? 'subscriptions' : 'products';
  const resourceUrl = `${settings.apiUrl}/applications/${APPLICATION_ID}/purchases/${resource}`;
  const tokenPath = `tokens/${encodeURIComponent(purchaseToken)}`;

  const response = await sendStoreRequest(`${resourceUrl}v2/${tokenPath}`, { headers });
  if (response.status === GONE_STATUS) {
    return { status: 'expired', validUntil: null };
  }
  if (UNKNOWN_TOKEN_STATUSES.includes(response.status)) {
    throw new RequestError('invalidReceipt', 'Google Play does not know purchaseToken');
  }
  const { sku, needsAcknowledgement, ...state } = readStoreResponse(
    response,
    product.isSubscription ? subscriptionSchema : oneTimeSchema,
  );
  if (sku !== product.sku) {
    throw new RequestError('invalidReceipt', `purchaseToken is not for ${product.sku}`);
  }
  if (needsAcknowledgement && state.status === 'active') {
    const url = `${resourceUrl}/${sku}/${tokenPath}:acknowledge`;
    readStoreResponse(
      await sendStoreRequest(url, { method: 'POST', headers, data: {} }),
      z.unknown(),
    );
  }
  return state;
}
