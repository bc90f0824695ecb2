import type { PastTransfer } from '../../../database/recipientRepository';
import type { PaymentOrder } from '../../../domain/payments/orders';
import type { SegmentType } from '../../../fints/dialog/bankParameters';
import type { Dialog } from '../../../fints/dialog/dialog';
import type { ListEntry } from '../../../fints/payments/fetchPlannedPayments';
import type { PreparedOrder } from '../../../fints/payments/sendOrder';
import type { Account } from '../../../types/account';
import type { OrderKind, OrderPayloads, OrderTotals } from '../../../types/paymentOrder';
import type { PlannedKind, PlannedPayment } from '../../../types/plannedPayment';
import type { IsoDate, Timestamp } from '../../../types/primitives';
import type { EntitlementContext } from '../../purchases/entitlements';

/** Which way an order moves money. `none` is for one that approves, changes or deletes an earlier order. */
export type MoneyDirection = 'outgoing' | 'incoming' | 'none';

export interface PreparationContext {
  dialog: Dialog;
  account: Account;
  today: IsoDate;
  /** The list that `bankList` names, fetched in this dialog. */
  listEntries: ListEntry[];
}

/** What one kind of order contributes to the submission pipeline. */
export interface OrderKindDefinition<Kind extends OrderKind> {
  /** The kind is offered for an account if one of these jobs is. */
  jobs: SegmentType[];
  flow: MoneyDirection;
  /** Throws if the order may be neither sent nor exported. It runs before the bank is contacted. */
  checkOrder?(
    context: EntitlementContext,
    order: PaymentOrder<Kind>,
    account: Account,
  ): Promise<void>;
  /** Returns the earlier collections that the order repeats. It replaces the duplicate check. */
  findRepetitions?(
    context: Pick<EntitlementContext, 'database'>,
    order: PaymentOrder<Kind>,
  ): Promise<PastTransfer[]>;
  /** For a kind that can be handed to the bank as an ISO 20022 file. */
  writeFile?(
    account: Account,
    order: PaymentOrder<Kind>,
    createdAt: Timestamp,
  ): Promise<Uint8Array>;
  /** Checks the order against the bank's limits and encodes it. It must not send the order. */
  prepareOrder(context: PreparationContext, order: PaymentOrder<Kind>): Promise<PreparedOrder>;
  /** For a kind whose totals are not those of `payload.items`. */
  summarisePayload?(payload: OrderPayloads[Kind]): OrderTotals;
  /** For a kind that changes one of the bank's order lists. */
  bankList?: {
    kind: PlannedKind;
    showsEffect(order: PaymentOrder<Kind>, payments: PlannedPayment[], today: IsoDate): boolean;
  };
}
