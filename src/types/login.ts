import type { Timestamp } from './primitives';

export type LoginStatus = 'ok' | 'needsTan' | 'locked' | 'error';

export type SecurityMethod = 'pinTan' | 'chipCard' | 'keyFile';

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
