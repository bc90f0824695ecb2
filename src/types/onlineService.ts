/** A bank that the online service reaches. */
export interface OnlineBank {
  id: string;
  name: string;
  bic: string;
}

export interface ConsentRequest {
  bankId: string;
  bankName: string;
  /** The stored login that receives the consent. */
  loginId?: string;
  /** Keeps the login's accounts as they are, without a selection. */
  isRenewal?: boolean;
}
