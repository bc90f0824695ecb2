import { addDays } from '../../../domain/dates';
import { KontorError } from '../../../domain/errors';
import {
  checkExecutionDate,
  checkFirstDate,
  getNextExecutionDate,
  hasSameTerms,
  isSameSchedule,
  isSameTransfer,
} from '../../../domain/payments/schedules';
import { addressAccount } from '../../../fints/dialog/clientState';
import type { ListEntry } from '../../../fints/payments/fetchPlannedPayments';
import { HKCDE, HKCDL, HKCDN } from '../../../fints/segments/standingOrders';
import { HKCSE, HKCSL } from '../../../fints/segments/transfers';
import type { SegmentValues } from '../../../fints/syntax/defineSegment';
import type { OrderPayloads } from '../../../types/paymentOrder';
import type { PlannedPayment } from '../../../types/plannedPayment';
import type { IsoDate } from '../../../types/primitives';
import { getAccountReference } from '../../logins/discoverAccounts';
import type { OrderKindDefinition, PreparationContext } from './orderKind';
import { buildTransferValues, getJobLimits } from './transferDocument';

/** Returns the entry that still has the terms that the user saw. Its order ID may have changed. */
function getTargetEntry({ listEntries }: PreparationContext, target: PlannedPayment): ListEntry {
  const candidates = listEntries.filter(({ payment }) => hasSameTerms(payment, target));
  const entry =
    candidates.find(({ payment }) => payment.bankReference === target.bankReference) ??
    (candidates.length === 1 ? candidates[0] : undefined);
  if (!entry) {
    throw new KontorError('payments.targetChanged', `the ${target.kind} list lacks the target`);
  }
  return entry;
}

function buildDeletionValues(
  context: PreparationContext,
  target: PlannedPayment,
): SegmentValues<typeof HKCSL> {
  const { descriptor, document, payment } = getTargetEntry(context, target);
  const account = addressAccount(
    context.dialog.session.state,
    getAccountReference(context.account),
  );
  return { account, descriptor, document, orderId: payment.bankReference };
}

function showsStandingOrder(
  { payload }: { payload: OrderPayloads['standing'] },
  payments: PlannedPayment[],
): boolean {
  return payments.some(
    payment =>
      payment.kind === 'standing' &&
      isSameTransfer(payment.transfer, payload.items[0]) &&
      isSameSchedule(payment.schedule, payload.schedule),
  );
}

/** An entry also leaves the list with its last execution, so only an earlier absence counts. */
function showsDeletion(
  { payload: { target } }: { payload: { target: PlannedPayment } },
  payments: PlannedPayment[],
  today: IsoDate,
): boolean {
  return (
    getNextExecutionDate(target, addDays(today, 1)) !== null &&
    !payments.some(
      payment => payment.bankReference === target.bankReference || hasSameTerms(payment, target),
    )
  );
}

export const SCHEDULED_KIND: OrderKindDefinition<'scheduled'> = {
  jobs: [HKCSE],
  flow: 'outgoing',
  async prepareOrder(context, order) {
    const { dialog, today } = context;
    checkExecutionDate(order.executeOn ?? today, getJobLimits(dialog, 'scheduled').leadTime, today);
    return { segment: dialog.encodeOrder(HKCSE, await buildTransferValues(context, order)) };
  },
  bankList: {
    kind: 'scheduled',
    showsEffect: ({ reference }, payments) =>
      payments.some(({ transfer }) => transfer.endToEndId?.startsWith(reference)),
  },
};

export const SCHEDULED_CANCELLATION_KIND: OrderKindDefinition<'scheduledCancellation'> = {
  jobs: [HKCSL],
  flow: 'none',
  async prepareOrder(context, { payload }) {
    return {
      segment: context.dialog.encodeOrder(HKCSL, buildDeletionValues(context, payload.target)),
    };
  },
  bankList: { kind: 'scheduled', showsEffect: showsDeletion },
};

// An end-to-end ID identifies one payment, so a standing order gets no generated one.
export const STANDING_KIND: OrderKindDefinition<'standing'> = {
  jobs: [HKCDE],
  flow: 'outgoing',
  async prepareOrder(context, order) {
    const { dialog, today } = context;
    const { items, schedule } = order.payload;
    checkFirstDate(schedule.firstDate, getJobLimits(dialog, 'standing'), today);
    const values = await buildTransferValues(context, order, { orders: items });
    return { segment: dialog.encodeOrder(HKCDE, { ...values, schedule }) };
  },
  bankList: { kind: 'standing', showsEffect: showsStandingOrder },
};

export const STANDING_CHANGE_KIND: OrderKindDefinition<'standingChange'> = {
  jobs: [HKCDN],
  flow: 'none',
  async prepareOrder(context, order) {
    const { items, schedule, target } = order.payload;
    const orderId = getTargetEntry(context, target).payment.bankReference;
    const values = await buildTransferValues(context, order, { orders: items });
    return { segment: context.dialog.encodeOrder(HKCDN, { ...values, orderId, schedule }) };
  },
  bankList: { kind: 'standing', showsEffect: showsStandingOrder },
};

export const STANDING_DELETION_KIND: OrderKindDefinition<'standingDeletion'> = {
  jobs: [HKCDL],
  flow: 'none',
  async prepareOrder(context, { payload: { target, schedule } }) {
    return {
      segment: context.dialog.encodeOrder(HKCDL, {
        ...buildDeletionValues(context, target),
        schedule,
      }),
    };
  },
  bankList: { kind: 'standing', showsEffect: showsDeletion },
};
