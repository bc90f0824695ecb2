import type { DebitTerms } from './paymentDocument';
import type { IsoDate, Money } from './primitives';
import type { TransactionId } from './transaction';

export type DebitKind = 'debit' | 'batchDebit';

/** A payer's permission to collect direct debits into the account `accountId`. */
export interface Mandate {
  id: string;
  accountId: string;
  /** The mandate reference. It is unique per account, ignoring case. */
  reference: string;
  name: string;
  /** Set if someone else, such as a parent, holds the debited account. */
  holderName: string | null;
  iban: string;
  bic: string | null;
  signedOn: IsoDate;
  scheme: DebitTerms['scheme'];
  isOneOff: boolean;
  /** The usual amount in euros. */
  feeMinor: number | null;
  /** The last collection that was made without Kontor. */
  lastCollectedOn: IsoDate | null;
  isRevoked: boolean;
}

export type MandateFields = Omit<Mandate, 'id' | 'accountId' | 'isRevoked'>;

/** A row of a member list. A value that the list lacks is omitted. */
export type ListedMember = Pick<MandateFields, 'reference' | 'name' | 'iban' | 'signedOn'> &
  Partial<MandateFields>;

export interface DebitReturn {
  transactionId: TransactionId;
  date: IsoDate;
  /** An ISO 20022 code such as `AM04`. */
  reason: string | null;
}

/** One direct debit of an order that the bank has received or may have received. */
export interface Collection extends Money, Pick<DebitTerms, 'sequenceType' | 'creditorId'> {
  orderId: string;
  mandateReference: string;
  endToEndId: string;
  name: string;
  iban: string;
  purpose: string;
  submittedOn: IsoDate;
  /** The collection date. */
  date: IsoDate;
  debitReturn: DebitReturn | null;
}

/** A mandate is `completed` after its one-off or final collection. */
export type MandateStatus = 'active' | 'completed' | 'expired' | 'revoked';

export interface MandateRecord extends Mandate {
  status: MandateStatus;
  /** The last date for a collection. */
  expiresOn: IsoDate;
  /** Newest first. */
  collections: Collection[];
}

export interface DebitFormParameters {
  kind: DebitKind;
  accountId?: string;
  mandateId?: string;
}
