import { generateKeyPairSync, sign } from 'node:crypto';

const DAY_MS = 86_400_000;

const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });

export const TEST_ENTITLEMENT_PUBLIC_KEY = publicKey
  .export({ type: 'spki', format: 'der' })
  .toString('base64');

export function signTestEntitlement(productId, expiresAt, key = privateKey) {
  const content = [{ alg: 'ES256' }, { sub: productId, exp: Math.floor(expiresAt / 1000) }]
    .map(part => Buffer.from(JSON.stringify(part)).toString('base64url'))
    .join('.');
  const signature = sign('sha256', Buffer.from(content), { key, dsaEncoding: 'ieee-p1363' });
  return `${content}.${signature.toString('base64url')}`;
}

/** A `billing` and a `purchaseVerifier` in process. `storeStatuses` holds what the store reports. */
export function createMemoryStoreAccount(clock) {
  const storeStatuses = new Map();
  const buildReceipt = productId => ({
    productId,
    store: 'playStore',
    token: `token-${productId}`,
  });
  const listReceipts = async () => [...storeStatuses.keys()].map(buildReceipt);

  return {
    storeStatuses,
    billing: {
      products: jest.fn(async () => [
        { productId: 'directDebit', price: '€29.99', period: null },
        { productId: 'onlineService', price: '€11.99', period: 'P1Y' },
      ]),
      purchase: jest.fn(async productId => {
        storeStatuses.set(productId, 'active');
        return buildReceipt(productId);
      }),
      restore: jest.fn(listReceipts),
      listReceipts: jest.fn(listReceipts),
      manageSubscription: jest.fn(async () => {}),
    },
    purchaseVerifier: {
      verifyPurchase: jest.fn(async ({ productId }) => {
        const status = storeStatuses.get(productId);
        const expiresAt = clock.getTimestamp() + 30 * DAY_MS;
        return {
          status,
          validUntil: productId === 'onlineService' ? expiresAt : null,
          entitlement: status === 'active' ? signTestEntitlement(productId, expiresAt) : null,
        };
      }),
    },
  };
}
