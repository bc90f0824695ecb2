export interface Bank {
  /** The eight-digit German bank code (Bankleitzahl). */
  code: string;
  bic: string;
  name: string;
  fintsUrl: string | null;
  /** The address for key files and chip cards, where one is known. */
  keyAddress?: string;
  hbciVersion: string;
  viaOnlineService: boolean;
}
