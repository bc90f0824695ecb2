import type { IsoDate } from '../types/primitives';
import type { Database } from './database';

/** Bounds the cost of suggestions and warnings in a large database. */
const MAX_TRANSFER_COUNT = 5000;

/** A payment that the user has made. Its amount is positive. */
export interface PastTransfer {
  date: IsoDate;
  name: string;
  iban: string;
  amountMinor: number;
  purpose: string;
}

/** Returns the latest payments to an IBAN that were not direct debits, newest first. */
export function listBookedTransfers(database: Database): Promise<PastTransfer[]> {
  return database.execute<PastTransfer>(
    `SELECT booking_date AS date, counterparty_name AS name, counterparty_iban AS iban,
      -amount_minor AS amountMinor, purpose
    FROM transactions
    WHERE amount_minor < 0 AND counterparty_iban IS NOT NULL AND mandate_id IS NULL
      AND coalesce(booking_text, '') NOT LIKE '%KARTE%'
    ORDER BY booking_date DESC, id DESC LIMIT ?`,
    [MAX_TRANSFER_COUNT],
  );
}
