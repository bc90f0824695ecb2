import { MAX_ORDERS_PER_FILE } from '../../constants/limits';
import { listAccounts } from '../../database/accountRepository';
import { listLogins } from '../../database/loginRepository';
import { DEFAULT_LEAD_TIME, getCollectionRange } from '../../domain/debits/collectionDates';
import { findDebitJob } from '../../fints/debits/debitJobs';
import type { ClientState } from '../../fints/dialog/clientState';
import type { Account } from '../../types/account';
import { SEQUENCE_TYPES, type DebitTerms } from '../../types/paymentDocument';
import type { DateRange, Timestamp } from '../../types/primitives';
import { getAccountReference } from '../logins/discoverAccounts';
import { getClientState } from '../logins/runInDialog';
import type { OrderContext } from '../payments/drafts';

type DebitType = Pick<DebitTerms, 'scheme' | 'sequenceType'>;

export interface DebitLimits {
  /** The collection dates of an order that is sent now. */
  dateRange: DateRange;
  maxItemCount: number;
}

export type AccountDebitLimits = DebitLimits & DebitType & { accountId: string };

const DEBIT_TYPES: DebitType[] = (['CORE', 'B2B'] as const).flatMap(scheme =>
  SEQUENCE_TYPES.map(sequenceType => ({ scheme, sequenceType })),
);

function listAccountLimits(
  state: ClientState,
  account: Account,
  now: Timestamp,
): AccountDebitLimits[] {
  const reference = getAccountReference(account);
  return DEBIT_TYPES.flatMap(type => {
    const job =
      findDebitJob(state, reference, { ...type, isBatch: true }) ??
      findDebitJob(state, reference, { ...type, isBatch: false });
    if (!job) {
      return [];
    }
    return {
      ...type,
      accountId: account.id,
      dateRange: getCollectionRange(job.leadTime, now),
      maxItemCount: job.batchLimits?.maxItemCount ?? 1,
    };
  });
}

/** Returns the limits of each type of direct debit that a bank offers for an account. */
export async function listDebitLimits({
  clock,
  database,
}: OrderContext): Promise<AccountDebitLimits[]> {
  const logins = await listLogins(database);
  return (await listAccounts(database)).flatMap(account => {
    const login = logins.find(({ id }) => id === account.loginId);
    return login ? listAccountLimits(getClientState(login), account, clock.getTimestamp()) : [];
  });
}

export function findDebitLimits(
  allLimits: readonly AccountDebitLimits[],
  accountId: string,
  { scheme, sequenceType }: DebitType,
): DebitLimits | undefined {
  return allLimits.find(
    limits =>
      limits.accountId === accountId &&
      limits.scheme === scheme &&
      limits.sequenceType === sequenceType,
  );
}

/** The limits of a collection that can only be exported. */
export function getFileLimits(now: Timestamp): DebitLimits {
  return {
    dateRange: getCollectionRange(DEFAULT_LEAD_TIME, now),
    maxItemCount: MAX_ORDERS_PER_FILE,
  };
}
