import type { PurchaseStatus } from '../types/purchase';

export function isPaidStatus(status: PurchaseStatus | undefined): boolean {
  return status === 'active' || status === 'gracePeriod';
}
