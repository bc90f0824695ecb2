import type { AggregationSettings } from './aggregation/aggregationHandler';
import { BANK_PROFILES } from './aggregation/bankProfiles';
import type { PurchaseSettings } from './purchases/purchaseHandler';

/** The SHA-256 fingerprint of Apple Root CA - G3. */
const APPLE_ROOT_FINGERPRINT = '63343abfb89a6a03ebb57e9b3f5fa7be7c4f5c756f3017b3a8c488c3653e9179';

/** Secret Manager supplies each of these only to the function that needs it. */
export const PURCHASE_SECRETS = [
  'ENTITLEMENT_PRIVATE_KEY',
  'APP_STORE_PRIVATE_KEY',
  'PLAY_PRIVATE_KEY',
];
export const AGGREGATION_SECRETS = ['XS2A_CERTIFICATE', 'XS2A_PRIVATE_KEY'];

function readVariable(name: string): string {
  const value = process.env[name];
  if (!value) {
    throw new Error(`The environment variable ${name} is missing; see docs/release.md`);
  }
  return value;
}

export function loadPurchaseSettings(): PurchaseSettings {
  return {
    entitlementPrivateKey: readVariable('ENTITLEMENT_PRIVATE_KEY'),
    appStore: {
      apiUrls: {
        Production: 'https://api.storekit.apple.com',
        Sandbox: 'https://api.storekit-sandbox.apple.com',
      },
      rootFingerprint: APPLE_ROOT_FINGERPRINT,
      issuerId: readVariable('APP_STORE_ISSUER_ID'),
      keyId: readVariable('APP_STORE_KEY_ID'),
      privateKey: readVariable('APP_STORE_PRIVATE_KEY'),
    },
    playStore: {
      apiUrl: 'https://androidpublisher.googleapis.com/androidpublisher/v3',
      tokenUrl: 'https://oauth2.googleapis.com/token',
      clientEmail: readVariable('PLAY_CLIENT_EMAIL'),
      privateKey: readVariable('PLAY_PRIVATE_KEY'),
    },
  };
}

export function loadAggregationSettings(): AggregationSettings {
  return {
    bankProfiles: BANK_PROFILES,
    entitlementPublicKey: readVariable('ENTITLEMENT_PUBLIC_KEY'),
    redirectUrl: readVariable('CONSENT_REDIRECT_URL'),
    tls: { cert: readVariable('XS2A_CERTIFICATE'), key: readVariable('XS2A_PRIVATE_KEY') },
  };
}
