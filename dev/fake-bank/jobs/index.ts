import type { BankProfile } from '../bankProfiles';
import { ACCOUNT_JOBS } from './accountJobs';
import { ADVISOR_JOBS } from './advisorJobs';
import { CARD_JOBS } from './cardJobs';
import { DEBIT_JOBS } from './debitJobs';
import { DEPOT_JOBS } from './depotJobs';
import { HELD_ORDER_JOBS } from './heldOrderJobs';
import type { Job } from './job';
import { STATEMENT_JOBS } from './statementJobs';
import { TRANSACTION_JOBS } from './transactionJobs';
import { TRANSFER_JOBS } from './transferJobs';

const JOBS: Job[] = [
  ...ACCOUNT_JOBS,
  ...TRANSACTION_JOBS,
  ...CARD_JOBS,
  ...DEPOT_JOBS,
  ...TRANSFER_JOBS,
  ...HELD_ORDER_JOBS,
  ...DEBIT_JOBS,
  ...STATEMENT_JOBS,
  ...ADVISOR_JOBS,
];

export function listJobs(bank: BankProfile): Job[] {
  return JOBS.filter(job => job.versions[bank.id]);
}
