import { rollForwardToBankDay } from '../../domain/bankCalendar';
import { KontorError } from '../../domain/errors';
import { getExecutionRange } from '../../domain/payments/schedules';
import type { PaymentAccount } from '../../types/paymentAccount';
import type { DocumentOrder, TransferBlock } from '../../types/paymentDocument';
import type { OrderContent } from '../../types/paymentOrder';
import type { IsoDate } from '../../types/primitives';

/** How one block of a payment file becomes orders. */
export interface BlockPlan {
  maxItemCount: number;
  /** Returns the order for the block's items from `startIndex` up to, but without, `endIndex`. */
  buildContent(startIndex: number, endIndex: number): OrderContent;
}

type ScheduleLimits = PaymentAccount['limits']['scheduled'];

/** A date that has come means at once. A later one never moves earlier, only to the next allowed. */
function getExecutionDate(
  { requestedDate }: TransferBlock,
  limits: ScheduleLimits,
  today: IsoDate,
): IsoDate | null {
  if (requestedDate <= today) {
    return null;
  }
  if (!limits) {
    throw new KontorError('files.dateNotOffered', `cannot schedule for ${requestedDate}`);
  }
  const { startDate, endDate } = getExecutionRange(limits.leadTime, today);
  const date = requestedDate < startDate ? startDate : rollForwardToBankDay(requestedDate);
  if (date > endDate) {
    throw new KontorError('files.dateTooLate', `date ${date} is after ${endDate}`, {
      dayCount: limits.leadTime.maxDayCount,
    });
  }
  return date;
}

export function planTransferBlock(
  block: TransferBlock,
  { id: accountId, limits, offeredKinds }: PaymentAccount,
  today: IsoDate,
): BlockPlan {
  const { service, categoryPurposeCode, isBatchBooking, chargeBearer = 'SHAR' } = block;
  if (service === 'urgent') {
    throw new KontorError('files.urgentUnsupported', 'service urgent has no order kind');
  }

  function buildContent(items: DocumentOrder[]): OrderContent {
    const scheduleLimits = items.length > 1 ? limits.scheduledBatch : limits.scheduled;
    const executeOn = getExecutionDate(
      block,
      service === 'sepa' ? scheduleLimits : undefined,
      today,
    );
    if (service === 'foreign') {
      const ownerAddress = block.owner.address ?? {};
      return {
        kind: service,
        accountId,
        executeOn,
        payload: { items, chargeBearer, ownerAddress },
      };
    }
    // Some banks refuse a batch of one.
    const sepaKind = executeOn ? 'scheduled' : 'transfer';
    const singleKind = service === 'instant' ? service : sepaKind;
    const payload = { items, categoryPurposeCode, isBatchBooking };
    return { kind: items.length > 1 ? 'batch' : singleKind, accountId, executeOn, payload };
  }

  const batchLimits = block.requestedDate > today ? limits.scheduledBatch : limits.batch;
  const allowsBatch = service === 'sepa' && offeredKinds.includes('batch');
  return {
    maxItemCount: allowsBatch && batchLimits ? batchLimits.maxItemCount : 1,
    buildContent: (startIndex, endIndex) => buildContent(block.orders.slice(startIndex, endIndex)),
  };
}
