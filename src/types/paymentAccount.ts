import type { Account } from './account';
import type { OrderKind } from './paymentOrder';

/** How many calendar days ahead an execution date may lie. */
export interface LeadTime {
  minDayCount: number;
  maxDayCount: number;
}

export interface BatchLimits {
  maxItemCount: number;
  allowsSingleBooking: boolean;
}

export interface ScheduleLimits {
  leadTime: LeadTime;
  /** `null` if the bank allows every value. */
  monthIntervals: number[] | null;
  monthDays: number[] | null;
}

export type ChangeableFields = Record<
  | 'iban'
  | 'name'
  | 'amount'
  | 'purpose'
  | 'firstDate'
  | 'unit'
  | 'interval'
  | 'executionDay'
  | 'lastDate',
  boolean
>;

/** The parameters of a bank's payment jobs. A member is absent if its job is not announced. */
export interface PaymentLimits {
  scheduled?: { leadTime: LeadTime };
  batch?: BatchLimits;
  scheduledBatch?: BatchLimits & { leadTime: LeadTime };
  standing?: ScheduleLimits;
  standingChange?: ScheduleLimits & { changeableFields: ChangeableFields };
}

/** An account with what its bank offers for it. */
export interface PaymentAccount extends Account {
  offeredKinds: OrderKind[];
  limits: PaymentLimits;
}
