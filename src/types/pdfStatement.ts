import type { DateRange, Timestamp } from './primitives';

/** An electronic account statement. Its PDF is in the encrypted file store. */
export interface PdfStatement {
  id: string;
  accountId: string;
  /** The year of the fetch, if the bank names neither a year nor a period. */
  year: number;
  number: number | null;
  period: DateRange | null;
  /** Derived from the account and the PDF's content. */
  fileRef: string;
  isRead: boolean;
  fetchedAt: Timestamp;
}
