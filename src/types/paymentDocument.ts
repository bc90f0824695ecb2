import type { IsoDate, Money } from './primitives';

export interface PostalAddress {
  street?: string;
  buildingNumber?: string;
  postalCode?: string;
  town?: string;
  region?: string;
  /** An ISO 3166 code such as `DE`. */
  country?: string;
  /** Unstructured address lines. */
  lines?: string[];
}

export interface PaymentParty {
  name: string;
  /** Only the payee of a foreign transfer can have an `accountNumber` instead. */
  iban?: string;
  accountNumber?: string;
  bic?: string;
  address?: PostalAddress;
}

/** One transfer or direct debit. Its amount is positive. */
export interface DocumentOrder extends Money {
  counterparty: PaymentParty;
  purpose: string;
  /** A structured reference (ISO 11649), which SEPA allows only in place of `purpose`. */
  creditorReference?: string;
  endToEndId?: string;
  /** An ISO 20022 purpose code such as `SALA`. */
  purposeCode?: string;
  ultimateDebtorName?: string;
  ultimateCreditorName?: string;
}

/** What has changed since the last collection under a mandate. */
export interface MandateAmendment {
  originalMandateId?: string;
  originalCreditorName?: string;
  originalCreditorId?: string;
  originalDebtorIban?: string;
  hasNewDebtorAccount?: boolean;
}

export interface DebitDocumentOrder extends DocumentOrder {
  mandate: { id: string; signatureDate: IsoDate; amendment?: MandateAmendment };
}

/** Orders that share an account, a date and their terms: one `PmtInf`. */
export interface PaymentBlock<Order extends DocumentOrder = DocumentOrder> {
  /** Banks report it as the batch reference of the booking. */
  id: string;
  /** The user's side: the debtor of transfers, the creditor of direct debits. */
  owner: PaymentParty;
  requestedDate: IsoDate;
  categoryPurposeCode?: string;
  /** Whether the statement shows the orders as one booking. If absent, the bank decides. */
  isBatchBooking?: boolean;
  orders: Order[];
}

export const CHARGE_BEARERS = ['SHAR', 'DEBT', 'CRED'] as const;
export const SEQUENCE_TYPES = ['FRST', 'RCUR', 'FNAL', 'OOFF'] as const;

export interface TransferTerms {
  /** `foreign` and `urgent` transfers are outside SEPA. */
  service: 'sepa' | 'instant' | 'foreign' | 'urgent';
  /** Outside SEPA only. Defaults to `SHAR`. */
  chargeBearer?: (typeof CHARGE_BEARERS)[number];
}

export interface DebitTerms {
  scheme: 'CORE' | 'B2B';
  sequenceType: (typeof SEQUENCE_TYPES)[number];
  creditorId: string;
}

export type TransferBlock = PaymentBlock & TransferTerms;
export type DebitBlock = PaymentBlock<DebitDocumentOrder> & DebitTerms;

/** The content of a pain.001 document. */
export interface TransferDocument {
  kind: 'transfer';
  messageId: string;
  blocks: TransferBlock[];
}

/** The content of a pain.008 document. */
export interface DebitDocument {
  kind: 'debit';
  messageId: string;
  blocks: DebitBlock[];
}

export type PaymentDocument = TransferDocument | DebitDocument;
