import { onRequest, type HttpsFunction } from 'firebase-functions/https';
import { setGlobalOptions } from 'firebase-functions/options';
import {
  createAggregationHandler,
  type AggregationSettings,
} from './aggregation/aggregationHandler';
import { createPurchaseHandler, type PurchaseSettings } from './purchases/purchaseHandler';
import { listAllowedOrigins } from './relay/bankAddress';
import { createRelayHandler } from './relay/relayHandler';
import { AGGREGATION_SECRETS, PURCHASE_SECRETS } from './releaseSettings';

/** Brings the app to the foreground, where it asks the bank for the outcome. */
const CONSENT_DEEP_LINK = 'kontor://consent';

type FunctionName = 'relayFints' | 'verifyPurchase' | 'relayAggregation' | 'returnToApp';

/** Secrets exist only while a function runs, so the settings are loaded per request. */
interface SettingsLoaders {
  loadPurchaseSettings(): PurchaseSettings;
  loadAggregationSettings(): AggregationSettings;
}

export function defineFunctions(loaders: SettingsLoaders): Record<FunctionName, HttpsFunction> {
  setGlobalOptions({
    region: 'europe-west3',
    invoker: 'public',
    memory: '1GiB',
    concurrency: 40,
    maxInstances: 20,
    timeoutSeconds: 60,
  });
  return {
    // docs/performance.md derives this limit.
    relayFints: onRequest(
      { maxInstances: 60 },
      createRelayHandler({
        allowedOrigins: listAllowedOrigins(process.env.ADDITIONAL_BANK_ORIGINS),
        timeoutMs: 30_000,
      }),
    ),
    verifyPurchase: onRequest(
      { secrets: PURCHASE_SECRETS },
      createPurchaseHandler(loaders.loadPurchaseSettings),
    ),
    // One request follows all pages of an account's history.
    relayAggregation: onRequest(
      { secrets: AGGREGATION_SECRETS, timeoutSeconds: 180 },
      createAggregationHandler(loaders.loadAggregationSettings),
    ),
    // Banks redirect only to an https address.
    returnToApp: onRequest((_request, response) => response.redirect(CONSENT_DEEP_LINK)),
  };
}
