import type { DocumentOrder } from './paymentDocument';
import type { IsoDate } from './primitives';

export interface Schedule {
  firstDate: IsoDate;
  unit: 'month' | 'week';
  /** The number of units between two executions. */
  interval: number;
  /** The day of the month, where 97 to 99 are its last three days; or the weekday, from 1. */
  executionDay: number;
  lastDate: IsoDate | null;
}

interface ListedPayment {
  accountId: string;
  /** The bank's order ID. */
  bankReference: string;
  transfer: DocumentOrder;
  isDeletable: boolean;
}

export interface StandingOrder extends ListedPayment {
  kind: 'standing';
  schedule: Schedule;
  isChangeable: boolean;
}

export interface ScheduledTransfer extends ListedPayment {
  kind: 'scheduled';
  executionDate: IsoDate;
}

/** A payment that the bank holds for later execution. */
export type PlannedPayment = StandingOrder | ScheduledTransfer;

export type PlannedKind = PlannedPayment['kind'];
