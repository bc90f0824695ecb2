import type { DebitLeadTime } from '../../domain/debits/collectionDates';
import type { BatchLimits } from '../../types/paymentAccount';
import type { DebitTerms } from '../../types/paymentDocument';
import { findJobParameters } from '../dialog/bankParameters';
import { isJobOffered, type ClientState } from '../dialog/clientState';
import type { AccountReference } from '../segments/groups';
import { DEBIT_SEGMENTS, readLeadTime } from './debitSegments';

/** The bank's conditions for one direct debit order. */
export interface DebitJob {
  leadTime: DebitLeadTime;
  descriptors: string[];
  /** Set if the order goes as a batch. */
  batchLimits?: BatchLimits;
}

interface DebitJobQuery extends Omit<DebitTerms, 'creditorId'> {
  isBatch: boolean;
}

/** Some banks offer only the batch job, which then also carries a single direct debit. */
export function findDebitJob(
  state: ClientState,
  account: AccountReference,
  query: DebitJobQuery,
): DebitJob | null {
  const { single, batch } = DEBIT_SEGMENTS[query.scheme];
  const segments = (query.isBatch ? [batch] : [single, batch]).find(({ job }) =>
    isJobOffered(state, job, account),
  );
  const parameters = segments && findJobParameters(state.bankParameters, segments.announcement);
  if (!parameters) {
    return null;
  }
  const { descriptors, batchLimits } = parameters;
  return { leadTime: readLeadTime(parameters, query), descriptors, batchLimits };
}
