import type { Bank } from '../types/bank';

export interface BankDirectory {
  /** Matches `query` against bank code, BIC, name or a German IBAN; best matches first. */
  searchBanks(query: string, maxResultCount: number): Bank[];
  findBank(bankCode: string): Bank | null;
}
