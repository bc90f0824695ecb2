import { Router } from 'express';
import { jwtVerify } from 'jose';
import type { KeyObject } from 'node:crypto';
import { buildTransactionPayload, type AppleSigner } from './appleSigner';
import type { FakePurchase, FakePurchases } from './fakePurchase';

const SUBSCRIPTION_STATUSES = { active: 1, expired: 2, gracePeriod: 4, refunded: 5 };

/** The two endpoints of the App Store Server API that Kontor uses, for one `environment`. */
export function createAppStoreApi(
  environment: FakePurchase['environment'],
  purchases: FakePurchases,
  signer: AppleSigner,
  apiPublicKey: KeyObject,
): Router {
  return Router().get('/inApps/v1/:resource/:id', async (request, response) => {
    const apiToken = request.get('Authorization')?.replace('Bearer ', '') ?? '';
    const claims = await jwtVerify(apiToken, apiPublicKey, {
      audience: 'appstoreconnect-v1',
      typ: 'JWT',
      requiredClaims: ['iss', 'iat', 'exp', 'bid'],
    }).catch(() => null);
    if (!claims?.protectedHeader.kid) {
      return response.sendStatus(401);
    }

    const purchase = purchases.get(request.params.id);
    if (
      purchase?.environment !== environment ||
      purchase.applicationId !== claims.payload.bid ||
      purchase.status === 'pending'
    ) {
      return response.status(404).json({ errorCode: 4040010 });
    }
    const signedTransactionInfo = await signer.signPayload(buildTransactionPayload(purchase));
    if (request.params.resource === 'transactions') {
      return response.json({ signedTransactionInfo });
    }
    const gracePeriodExpiresDate =
      purchase.status === 'gracePeriod' ? purchase.expiresAt : undefined;
    const lastTransaction = {
      originalTransactionId: purchase.id,
      status: SUBSCRIPTION_STATUSES[purchase.status],
      signedTransactionInfo,
      signedRenewalInfo: await signer.signPayload({ gracePeriodExpiresDate }),
    };
    return response.json({ data: [{ lastTransactions: [lastTransaction] }] });
  });
}
