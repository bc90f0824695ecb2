import type { Timestamp } from './primitives';

/** `serviceInactive` is never stored: it follows from the purchase of the online service. */
export type LoginStatus =
  | 'ok'
  | 'awaitingActivation'
  | 'needsTan'
  | 'needsConsent'
  | 'locked'
  | 'error'
  | 'serviceInactive';

/** `consent` marks a login of the online service; all others use FinTS. */
export type SecurityMethod = 'pinTan' | 'chipCard' | 'keyFile' | 'consent';

/** The members of a bank login that are no secret. */
export interface LoginDetails {
  id: string;
  bankCode: string;
  bankName: string;
  address: string;
  userId: string;
  customerId: string | null;
  securityMethod: SecurityMethod;
  status: LoginStatus;
  lastSyncAt: Timestamp | null;
  isAutoRefreshEnabled: boolean;
}
