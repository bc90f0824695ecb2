import type { ForeignPayload, TransferPayload } from './paymentOrder';
import type { PlannedPayment, Schedule } from './plannedPayment';
import type { IsoDate } from './primitives';

/** The kinds of order that the payment form can edit. */
export const FORM_KINDS = [
  'transfer',
  'instant',
  'scheduled',
  'internal',
  'batch',
  'foreign',
  'standing',
  'standingChange',
] as const;

export type FormKind = (typeof FORM_KINDS)[number];

/** The initial content of a payment form. An item's amount of 0 leaves that field empty. */
export interface PaymentTemplate {
  kind: FormKind;
  accountId?: string;
  executeOn?: IsoDate | null;
  payload?: Partial<
    TransferPayload & ForeignPayload & { schedule: Schedule; target: PlannedPayment }
  >;
}
