import { SignJWT } from 'jose';
import { createPrivateKey } from 'node:crypto';
import { z } from 'zod';
import { parseData } from '../http/jsonHandler';
import { RequestError } from '../http/requestError';
import { readSignedPayload } from './appleSignature';
import { APPLICATION_ID, type Product, type PurchaseState } from './products';
import { readStoreResponse, sendStoreRequest } from './storeRequest';

export interface AppStoreSettings {
  /** App Review buys in the sandbox, so a release accepts both environments. */
  apiUrls: { Production: string; Sandbox: string };
  rootFingerprint: string;
  issuerId: string;
  keyId: string;
  /** The In-App Purchase key, as PEM. */
  privateKey: string;
}

const TRANSACTION_NOT_FOUND = 4040010;

/** Status 3 is a billing retry after the grace period. */
const SUBSCRIPTION_STATUSES = {
  1: 'active',
  2: 'expired',
  3: 'expired',
  4: 'gracePeriod',
  5: 'refunded',
} as const;

const transactionSchema = z.object({
  originalTransactionId: z.string().regex(/^\d+$/),
  transactionId: z.string().regex(/^\d+$/),
  bundleId: z.literal(APPLICATION_ID),
  productId: z.string(),
  environment: z.enum(['Production', 'Sandbox']),
  expiresDate: z.number().optional(),
  revocationDate: z.number().optional(),
});
const subscriptionsSchema = z.object({
  data: z.array(
    z.object({
      lastTransactions: z.array(
        z.object({
          originalTransactionId: z.string(),
          status: z.literal([1, 2, 3, 4, 5]),
          signedTransactionInfo: z.string(),
          signedRenewalInfo: z.string(),
        }),
      ),
    }),
  ),
});

type Transaction = z.infer<typeof transactionSchema>;

function createApiToken({ issuerId, keyId, privateKey }: AppStoreSettings): Promise<string> {
  return new SignJWT({ bid: APPLICATION_ID })
    .setProtectedHeader({ alg: 'ES256', kid: keyId, typ: 'JWT' })
    .setIssuer(issuerId)
    .setAudience('appstoreconnect-v1')
    .setIssuedAt()
    .setExpirationTime('5m')
    .sign(createPrivateKey(privateKey));
}

async function fetchResource<Data>(
  settings: AppStoreSettings,
  resource: 'transactions' | 'subscriptions',
  { environment, transactionId }: Transaction,
  schema: z.ZodType<Data>,
): Promise<Data> {
  const response = await sendStoreRequest(
    `${settings.apiUrls[environment]}/inApps/v1/${resource}/${transactionId}`,
    { headers: { Authorization: `Bearer ${await createApiToken(settings)}` } },
  );
  if (response.data?.errorCode === TRANSACTION_NOT_FOUND) {
    throw new RequestError('invalidReceipt', 'The App Store does not know transactionId');
  }
  return readStoreResponse(response, schema);
}

async function readSignedAnswer<Data>(
  { rootFingerprint }: AppStoreSettings,
  jws: string,
  schema: z.ZodType<Data>,
): Promise<Data> {
  return parseData(await readSignedPayload(jws, rootFingerprint), schema, 'storeUnavailable');
}

async function fetchOneTimeState(
  settings: AppStoreSettings,
  purchase: Transaction,
): Promise<PurchaseState> {
  const { signedTransactionInfo } = await fetchResource(
    settings,
    'transactions',
    purchase,
    z.object({ signedTransactionInfo: z.string() }),
  );
  const { revocationDate } = await readSignedAnswer(
    settings,
    signedTransactionInfo,
    transactionSchema,
  );
  return { status: revocationDate === undefined ? 'active' : 'refunded', validUntil: null };
}

async function fetchSubscriptionState(
  settings: AppStoreSettings,
  purchase: Transaction,
): Promise<PurchaseState> {
  const { data } = await fetchResource(settings, 'subscriptions', purchase, subscriptionsSchema);
  const subscription = data
    .flatMap(group => group.lastTransactions)
    .find(item => item.originalTransactionId === purchase.originalTransactionId);
  if (!subscription) {
    throw new RequestError('storeUnavailable', 'lastTransactions lacks originalTransactionId');
  }
  const status = SUBSCRIPTION_STATUSES[subscription.status];
  if (status === 'gracePeriod') {
    const renewal = await readSignedAnswer(
      settings,
      subscription.signedRenewalInfo,
      z.object({ gracePeriodExpiresDate: z.number() }),
    );
    return { status, validUntil: renewal.gracePeriodExpiresDate };
  }
  const transaction = await readSignedAnswer(
    settings,
    subscription.signedTransactionInfo,
    transactionSchema.required({ expiresDate: true }),
  );
  return { status, validUntil: transaction.expiresDate };
}

/** `jws` shows neither a later refund nor a renewal, so it only identifies the purchase. */
export async function fetchAppStoreState(
  settings: AppStoreSettings,
  product: Product,
  jws: string,
): Promise<PurchaseState> {
  const purchase = parseData(
    await readSignedPayload(jws, settings.rootFingerprint),
    transactionSchema.extend({ productId: z.literal(product.sku) }),
    'invalidReceipt',
  );
  return product.isSubscription
    ? fetchSubscriptionState(settings, purchase)
    : fetchOneTimeState(settings, purchase);
}
