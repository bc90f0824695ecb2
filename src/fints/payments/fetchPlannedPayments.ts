import { TRANSFER_VERSIONS } from '../../formats/pain/painVersions';
import { readListedTransfer } from '../../formats/pain/readListedTransfer';
import type { PlannedKind, PlannedPayment } from '../../types/plannedPayment';
import { addressAccount } from '../dialog/clientState';
import type { Dialog } from '../dialog/dialog';
import type { AccountReference } from '../segments/groups';
import { HICDB, HKCDB } from '../segments/standingOrders';
import { HICSB, HKCSB } from '../segments/transfers';
import type { SegmentValues } from '../syntax/defineSegment';
import { selectPainFormat } from './painFormat';

export const LIST_JOBS = { standing: HKCDB, scheduled: HKCSB };

/** An entry of the bank's order list. A deletion sends `descriptor` and `document` back. */
export interface ListEntry {
  payment: PlannedPayment;
  descriptor: string;
  document: Uint8Array;
}

async function readEntry(
  accountId: string,
  values: SegmentValues<typeof HICDB> | SegmentValues<typeof HICSB>,
): Promise<ListEntry> {
  const { descriptor, document, orderId, isDeletable = true } = values;
  const { transfer, requestedDate } = await readListedTransfer(document);
  const common = { accountId, bankReference: orderId, transfer, isDeletable };
  const payment: PlannedPayment =
    'schedule' in values
      ? {
          ...common,
          kind: 'standing',
          schedule: values.schedule,
          isChangeable: values.isChangeable ?? true,
        }
      : { ...common, kind: 'scheduled', executionDate: requestedDate };
  return { payment, descriptor, document };
}

/** Fetches the standing orders or the scheduled transfers of `account`. */
export async function fetchPlannedPayments(
  dialog: Dialog,
  account: AccountReference & { id: string },
  kind: PlannedKind,
): Promise<ListEntry[]> {
  const query = {
    account: addressAccount(dialog.session.state, account),
    descriptors: [selectPainFormat(dialog.session, TRANSFER_VERSIONS).descriptor],
  };
  const results =
    kind === 'standing'
      ? await dialog.runReadJob(HKCDB, query, HICDB)
      : await dialog.runReadJob(HKCSB, query, HICSB);
  return Promise.all(results.map(values => readEntry(account.id, values)));
}
