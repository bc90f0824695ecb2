import type { OnlineBank } from '../types/onlineService';
import type { CurrencyCode, IsoDate, Money } from '../types/primitives';
import type { StatementEntry } from '../types/statement';

/** What every call to a bank needs. The server checks `entitlement` each time. */
export interface AggregationAccess {
  entitlement: string;
  bankId: string;
  /** Whether the user started the call. A bank allows four other fetches a day. */
  isUserPresent: boolean;
}

/** One session under a consent. It is never stored. */
export interface AggregationLogin extends AggregationAccess {
  consentId: string;
  accessToken: string | null;
}

/** Both are `null` at a bank without OAuth. A refresh token may work only once. */
export interface AggregationTokens {
  accessToken: string | null;
  refreshToken: string | null;
}

export type ConsentState =
  { status: 'undecided' } | { status: 'refused' } | { status: 'valid'; validUntil: IsoDate };

export interface AggregationAccount {
  /** The session that listed the account. `resourceId` is valid only under its consent. */
  login: AggregationLogin;
  resourceId: string;
  currency: CurrencyCode;
  iban?: string;
  bic?: string;
  name?: string;
  product?: string;
  ownerName?: string;
  /** An ISO 20022 code such as `CACC`. */
  cashAccountType?: string;
}

/** Reads the accounts of banks without FinTS. */
export interface AggregationService {
  listBanks(): Promise<OnlineBank[]>;
  /** The user approves the consent at `approvalUrl`. */
  createConsent(
    access: AggregationAccess,
  ): Promise<AggregationTokens & { consentId: string; approvalUrl: string }>;
  fetchConsentState(login: AggregationLogin): Promise<ConsentState>;
  deleteConsent(login: AggregationLogin): Promise<void>;
  refreshTokens(access: AggregationAccess, refreshToken: string): Promise<AggregationTokens>;
  listAccounts(login: AggregationLogin): Promise<AggregationAccount[]>;
  /** Returns all pages from `since`, or as far back as the bank allows if it is `null`. */
  fetchTransactions(
    account: AggregationAccount,
    since: IsoDate | null,
  ): Promise<{ entries: StatementEntry[]; balance: Money }>;
}
