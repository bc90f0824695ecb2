export interface Bank {
  /** The eight-digit German bank code (Bankleitzahl). */
  code: string;
  bic: string;
  name: string;
  fintsUrl: string | null;
  hbciVersion: string;
  viaOnlineService: boolean;
}
