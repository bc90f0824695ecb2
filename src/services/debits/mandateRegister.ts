import type { Database } from '../../database/database';
import {
  insertMandates,
  listMandates,
  listReturnCandidates,
  listSubmittedDebitOrders,
  updateMandate,
  type SubmittedDebitOrder,
} from '../../database/mandateRepository';
import { getLocalDate } from '../../domain/dates';
import { buildMandateRecord, getReferenceKey } from '../../domain/debits/mandates';
import { matchReturns } from '../../domain/debits/matchReturns';
import { KontorError } from '../../domain/errors';
import { listIdentifiedItems } from '../../domain/payments/orders';
import type { Collection, MandateFields, MandateRecord } from '../../types/mandate';
import type { IsoDate } from '../../types/primitives';
import { groupBy } from '../../utils/collections';
import { generateId } from '../../utils/ids';

export interface MandateEdit {
  accountId: string;
  /** Absent for a new mandate. */
  mandateId?: string;
  fields: MandateFields;
}

function listOrderCollections(order: SubmittedDebitOrder): Collection[] {
  const { sequenceType, creditorId } = order.payload;
  const submittedOn = getLocalDate(order.submittedAt);
  return listIdentifiedItems(order).map(item => ({
    orderId: order.id,
    mandateReference: item.mandate.id,
    endToEndId: item.endToEndId ?? '',
    name: item.ultimateDebtorName ?? item.counterparty.name,
    iban: item.counterparty.iban ?? '',
    amountMinor: item.amountMinor,
    currency: item.currency,
    purpose: item.creditorReference ?? item.purpose,
    sequenceType,
    creditorId,
    submittedOn,
    date: order.executeOn,
    debitReturn: null,
  }));
}

/** Returns the account's collections with their returns, newest first, by `getReferenceKey`. */
export async function loadCollections(
  database: Database,
  accountId: string,
): Promise<Map<string, Collection[]>> {
  const collections = (await listSubmittedDebitOrders(database, accountId)).flatMap(
    listOrderCollections,
  );
  const oldest = collections.at(-1);
  const bookings = oldest
    ? await listReturnCandidates(database, accountId, oldest.submittedOn)
    : [];
  return groupBy(matchReturns(collections, bookings), collection =>
    getReferenceKey(collection.mandateReference),
  );
}

/** Returns the account's mandates with their history and their status on `date`. */
export async function listMandateRecords(
  database: Database,
  accountId: string,
  date: IsoDate,
): Promise<MandateRecord[]> {
  const collections = await loadCollections(database, accountId);
  return (await listMandates(database, accountId)).map(mandate =>
    buildMandateRecord(mandate, collections.get(getReferenceKey(mandate.reference)) ?? [], date),
  );
}

export function saveMandate(
  database: Database,
  { accountId, mandateId, fields }: MandateEdit,
): Promise<void> {
  return database.runAtomically(async scope => {
    const conflicting = (await listMandates(scope, accountId)).find(
      ({ id, reference }) =>
        id !== mandateId && getReferenceKey(reference) === getReferenceKey(fields.reference),
    );
    if (conflicting) {
      throw new KontorError(
        'debits.referenceTaken',
        `mandate ${conflicting.id} has the same reference`,
        { name: conflicting.name },
      );
    }
    await (mandateId === undefined
      ? insertMandates(scope, [{ ...fields, id: generateId(), accountId, isRevoked: false }])
      : updateMandate(scope, mandateId, fields));
  });
}
