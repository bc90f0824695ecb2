/** Values that the operator supplies for a release. */
export interface AppConfig {
  appVersion: string;
  /** The 25-character ID from the FinTS product registration. */
  fintsProductId: string;
  /** The base URL of the Cloud Functions. */
  relayUrl: string;
  /** The ES256 key that verifies entitlements, as base64 SPKI. */
  entitlementPublicKey: string;
  supportAddress: string;
}
