import type { AdvisorFile } from './advisorFile';
import type {
  DebitDocumentOrder,
  DebitTerms,
  DocumentOrder,
  PaymentBlock,
  PostalAddress,
  TransferTerms,
} from './paymentDocument';
import type { Schedule, ScheduledTransfer, StandingOrder } from './plannedPayment';
import type { IsoDate, Money, Timestamp } from './primitives';

/** An order leaves `draft` once and never returns to it. docs/payments.md explains each status. */
export type OrderStatus =
  'draft' | 'awaitingTan' | 'sent' | 'rejected' | 'failed' | 'unknown' | 'exported';

export interface ItemsPayload {
  items: DocumentOrder[];
}

export type TransferPayload = ItemsPayload &
  Pick<PaymentBlock, 'categoryPurposeCode' | 'isBatchBooking'>;

export interface ForeignPayload extends ItemsPayload {
  chargeBearer: NonNullable<TransferTerms['chargeBearer']>;
  ownerAddress: PostalAddress;
}

export type DebitPayload = Omit<TransferPayload, 'items'> &
  DebitTerms & { items: DebitDocumentOrder[] };

/** The payload of each kind of order. */
export interface OrderPayloads {
  transfer: TransferPayload;
  instant: TransferPayload;
  scheduled: TransferPayload;
  internal: TransferPayload;
  batch: TransferPayload;
  foreign: ForeignPayload;
  debit: DebitPayload;
  batchDebit: DebitPayload;
  standing: ItemsPayload & { schedule: Schedule };
  standingChange: ItemsPayload & { schedule: Schedule; target: StandingOrder };
  standingDeletion: ItemsPayload & { schedule: Schedule; target: StandingOrder };
  scheduledCancellation: ItemsPayload & { target: ScheduledTransfer };
  /** `items` is empty: the bank discloses only the totals of a file. */
  advisorApproval: ItemsPayload & { file: AdvisorFile };
}

export type OrderKind = keyof OrderPayloads;

/** What the user asks the bank to do. */
export type OrderContent<Kind extends OrderKind = OrderKind> = {
  [Name in Kind]: {
    kind: Name;
    accountId: string;
    /** `null` for immediate execution. */
    executeOn: IsoDate | null;
    payload: OrderPayloads[Name];
    /** Groups the orders that have one origin, such as the parts of an imported file. */
    sourceKey?: string | null;
  };
}[Kind];

export interface OrderTotals extends Money {
  itemCount: number;
  /** That of the first item, or the submitter of an advisor file. */
  counterpartyName: string;
}

/** An order without its payload, which can hold thousands of items. */
export interface OrderSummary extends OrderTotals {
  id: string;
  kind: OrderKind;
  accountId: string;
  executeOn: IsoDate | null;
  sourceKey: string | null;
  status: OrderStatus;
  /** Random and unique. The message ID, the batch reference and end-to-end IDs derive from it. */
  reference: string;
  /** The bank's own words. */
  bankMessage: string | null;
  /** What ended the status `unknown`. */
  resolvedBy: 'booking' | 'bankList' | 'user' | null;
  /** Set if the order came from a backup, so that it may have been sent since. */
  isRestored: boolean;
  createdAt: Timestamp;
  submittedAt: Timestamp | null;
}

export type PayeeResult = 'closeMatch' | 'noMatch' | 'notPossible';

/** A payee whose name the recipient's bank did not confirm. */
export interface PayeeMismatch {
  result: PayeeResult;
  /** `null` if the bank did not say which payee is meant. */
  iban: string | null;
  endToEndId: string | null;
  registeredName: string | null;
  reason: string | null;
}

export interface PayeeCheck {
  mismatches: PayeeMismatch[];
  /** The bank's own words on the consequences of sending anyway. */
  explanation: string;
}

/** Resolves if the user sends anyway, and rejects with `common.cancelled` otherwise. */
export type ConfirmPayees = (check: PayeeCheck) => Promise<void>;
