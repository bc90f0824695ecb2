import type { Segment } from '../../../src/fints/syntax/segment';
import type { DocumentOrder } from '../../../src/types/paymentDocument';
import type { BankId } from '../bankProfiles';
import type { AccountKind } from '../data/accounts';
import type { BankRequest } from '../protocol/envelope';
import type { Reply } from '../protocol/reply';
import type { BankState, Dialog } from '../protocol/state';

export interface JobContext {
  state: BankState;
  dialog: Dialog;
  request: BankRequest;
  order: Segment;
}

/** The order must come with HKTAN. */
export interface TanPolicy {
  /** Returns what the user is asked to approve, or `null` if this order is exempt. */
  getChallengeSubject(context: JobContext): Promise<string | null> | string | null;
}

/** One business transaction. The BPD, the UPD and HIPINS are derived from these definitions. */
export interface Job {
  code: string;
  /** A bank without an entry does not offer the job. */
  versions: Partial<Record<BankId, number[]>>;
  accountKinds: AccountKind[];
  /** The members of the parameter group in the BPD. */
  parameters?: string[] | ((version: number) => string[]);
  /** Set for a job that requires a Verification of Payee. */
  listPayees?(context: JobContext): Promise<DocumentOrder[]>;
  tanPolicy: TanPolicy | 'none';
  /** Runs after any TAN step. Throws `OrderRejection` to refuse the order. */
  execute(context: JobContext): Promise<Reply> | Reply;
}

export const IBAN_ACCOUNT_KINDS: AccountKind[] = [
  'current',
  'savings',
  'fixedTerm',
  'buildingSavings',
  'loan',
];
