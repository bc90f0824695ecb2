import { z } from 'zod';
import { PURCHASE_STATUSES } from '../types/purchase';
import { createFunctionClient } from './functionClient';
import type { PurchaseVerifier } from './purchaseVerifier';

/** The function makes up to three store requests of 10 s each. */
const TIMEOUT_MS = 35_000;

const verdictSchema = z.object({
  status: z.enum(PURCHASE_STATUSES),
  validUntil: z.number().nullable(),
  entitlement: z.string().nullable(),
});

export function createRelayPurchaseVerifier(relayUrl: string): PurchaseVerifier {
  const postRequest = createFunctionClient(relayUrl, TIMEOUT_MS, {
    invalidReceipt: 'store.invalidReceipt',
    storeUnavailable: 'store.unavailable',
  });
  return { verifyPurchase: receipt => postRequest('verifyPurchase', receipt, verdictSchema) };
}
