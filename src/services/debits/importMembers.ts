import type { Database } from '../../database/database';
import { insertMandates, updateMandate } from '../../database/mandateRepository';
import { getLocalDate } from '../../domain/dates';
import { buildMandateRecord, getReferenceKey } from '../../domain/debits/mandates';
import { KontorError } from '../../domain/errors';
import { readMemberList, type MemberList } from '../../formats/mandates/readMemberList';
import type { PickedFile } from '../../platform/documentPicker';
import type { ListedMember, Mandate, MandateRecord } from '../../types/mandate';
import type { IsoDate } from '../../types/primitives';
import { generateId } from '../../utils/ids';
import type { OrderContext } from '../payments/drafts';
import { listMandateRecords } from './mandateRegister';

export interface MemberImport {
  accountId: string;
  members: ListedMember[];
  /** The last collection of those mandates that would otherwise count as expired. */
  lastCollectedOn?: IsoDate;
}

export interface PlannedMandate {
  mandate: MandateRecord;
  change: 'added' | 'updated' | 'unchanged';
}

export interface MemberImportPreview extends MemberList {
  fileName: string;
  plan: PlannedMandate[];
}

/** A value that the list lacks keeps the stored one, unless it belongs to a replaced IBAN. */
function mergeMember(accountId: string, member: ListedMember, stored?: Mandate): Mandate {
  const storedBankDetails = stored?.iban === member.iban ? stored : undefined;
  const { holderName = storedBankDetails?.holderName, feeMinor = stored?.feeMinor } = member;
  return {
    ...member,
    id: stored?.id ?? generateId(),
    accountId,
    holderName: holderName ?? null,
    bic: member.bic ?? storedBankDetails?.bic ?? null,
    scheme: member.scheme ?? stored?.scheme ?? 'CORE',
    isOneOff: stored?.isOneOff ?? false,
    feeMinor: feeMinor ?? null,
    lastCollectedOn: member.lastCollectedOn ?? stored?.lastCollectedOn ?? null,
    isRevoked: stored?.isRevoked ?? false,
  };
}

function getChange(mandate: Mandate, stored?: Mandate): PlannedMandate['change'] {
  if (!stored) {
    return 'added';
  }
  const fieldNames = Object.keys(mandate) as (keyof Mandate)[];
  return fieldNames.every(name => mandate[name] === stored[name]) ? 'unchanged' : 'updated';
}

async function planImport(
  database: Database,
  { accountId, members }: MemberImport,
  today: IsoDate,
): Promise<PlannedMandate[]> {
  const records = await listMandateRecords(database, accountId, today);
  const recordsByKey = new Map(records.map(record => [getReferenceKey(record.reference), record]));
  return members.map(member => {
    if (member.signedOn > today) {
      throw new KontorError(
        'debits.signedInFuture',
        `signedOn ${member.signedOn} is after ${today}`,
        { name: member.name },
      );
    }
    const stored = recordsByKey.get(getReferenceKey(member.reference));
    const mandate = mergeMember(accountId, member, stored);
    return {
      mandate: buildMandateRecord(mandate, stored?.collections ?? [], today),
      change: getChange(mandate, stored),
    };
  });
}

/** An old mandate is valid if it has been in use, which few member lists record. */
export function needsLastCollection({
  status,
  lastCollectedOn,
  collections,
}: MandateRecord): boolean {
  return status === 'expired' && lastCollectedOn === null && collections.length === 0;
}

/** Returns what importing the member list `file` would change. */
export async function previewMemberImport(
  { clock, database }: OrderContext,
  accountId: string,
  file: PickedFile,
): Promise<MemberImportPreview> {
  const list = await readMemberList(file.content);
  const plan = await planImport(
    database,
    { accountId, ...list },
    getLocalDate(clock.getTimestamp()),
  );
  return { ...list, fileName: file.name, plan };
}

/** Adds the new mandates and updates the known ones by reference, all or nothing. */
export function importMembers(
  { clock, database }: OrderContext,
  request: MemberImport,
): Promise<void> {
  return database.runAtomically(async scope => {
    const plan = await planImport(scope, request, getLocalDate(clock.getTimestamp()));
    const additions: Mandate[] = [];
    for (const { mandate, change } of plan) {
      const lastCollectedOn = needsLastCollection(mandate)
        ? (request.lastCollectedOn ?? null)
        : mandate.lastCollectedOn;
      if (change === 'added') {
        additions.push({ ...mandate, lastCollectedOn });
      } else if (change === 'updated' || lastCollectedOn !== mandate.lastCollectedOn) {
        await updateMandate(scope, mandate.id, { ...mandate, lastCollectedOn });
      }
    }
    await insertMandates(scope, additions);
  });
}
