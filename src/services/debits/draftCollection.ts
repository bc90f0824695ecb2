import { getAccount } from '../../database/accountRepository';
import { deleteDraft } from '../../database/orderRepository';
import { checkCollectionDate } from '../../domain/debits/collectionDates';
import {
  buildDebitItem,
  getMandateType,
  getSequenceType,
  requireActiveMandate,
} from '../../domain/debits/mandates';
import { KontorError } from '../../domain/errors';
import type { MandateRecord } from '../../types/mandate';
import type { DebitDocumentOrder } from '../../types/paymentDocument';
import type { IsoDate } from '../../types/primitives';
import { splitIntoChunks } from '../../utils/collections';
import { saveDraft } from '../payments/drafts';
import type { EntitlementContext } from '../purchases/entitlements';
import { requireDebitAccess } from './debitAccess';
import { findDebitLimits, getFileLimits, listDebitLimits } from './debitLimits';
import { listMandateRecords } from './mandateRegister';

export interface CollectionRequest {
  accountId: string;
  /** At least one, and all of one mandate type. */
  mandateIds: string[];
  /** `null` collects each mandate's own fee. */
  amountMinor: number | null;
  purpose: string;
  date: IsoDate;
  isFinal?: boolean;
  /** The result of an earlier call, which this one replaces. */
  replacedDraftIds?: string[];
}

function buildItem(mandate: MandateRecord, request: CollectionRequest): DebitDocumentOrder {
  requireActiveMandate(mandate);
  const { id, name, feeMinor } = mandate;
  const amountMinor = request.amountMinor ?? feeMinor;
  if (amountMinor === null) {
    throw new KontorError('debits.feeMissing', `mandate ${id} has no feeMinor`, { name });
  }
  return buildDebitItem(mandate, amountMinor, request.purpose);
}

/** Stores the collection as a draft, or as several if it exceeds the bank's batch size. Returns their IDs. */
export async function draftCollection(
  context: EntitlementContext,
  request: CollectionRequest,
): Promise<string[]> {
  const { clock, database } = context;
  const { accountId, date, isFinal = false, replacedDraftIds = [] } = request;
  const creditorId = await requireDebitAccess(context, await getAccount(database, accountId));
  const mandateIds = new Set(request.mandateIds);
  const mandates = (await listMandateRecords(database, accountId, date)).filter(({ id }) =>
    mandateIds.has(id),
  );
  if (new Set(mandates.map(getMandateType)).size !== 1) {
    throw new RangeError('mandateIds must name mandates of exactly one type');
  }

  const items = mandates.map(mandate => buildItem(mandate, request));
  const terms = { scheme: mandates[0].scheme, sequenceType: getSequenceType(mandates, isFinal) };
  const limits =
    findDebitLimits(await listDebitLimits(context), accountId, terms) ??
    getFileLimits(clock.getTimestamp());
  checkCollectionDate(date, limits.dateRange);

  return database.runAtomically(async scope => {
    for (const draftId of replacedDraftIds) {
      await deleteDraft(scope, draftId);
    }
    const draftIds: string[] = [];
    for (const part of splitIntoChunks(items, limits.maxItemCount)) {
      const kind = part.length === 1 ? 'debit' : 'batchDebit';
      const payload = { ...terms, creditorId, items: part };
      draftIds.push(
        await saveDraft({ clock, database: scope }, { kind, accountId, executeOn: date, payload }),
      );
    }
    return draftIds;
  });
}
