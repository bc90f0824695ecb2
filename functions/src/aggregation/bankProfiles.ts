/** What differs between the banks that implement Berlin Group XS2A 1.3. */
export interface BankProfile {
  /** Stored on the phone with each login, so it never changes. */
  id: string;
  name: string;
  bic: string;
  /** The URL below which `consents` and `accounts` lie. */
  apiUrl: string;
  /** The OAuth endpoint of a bank that demands a `client_credentials` token for each consent. */
  tokenUrl: string | null;
  /** With `bankOffered`, the user selects the accounts at the bank; `global` covers them all. */
  consentModel: 'bankOffered' | 'global';
  /** `both` includes pending entries, which a bank need not offer. */
  bookingStatus: 'booked' | 'both';
}

/** docs/add-ons.md publishes this list. */
export const BANK_PROFILES: readonly BankProfile[] = [
  {
    id: 'n26',
    name: 'N26',
    bic: 'NTSBDEB1XXX',
    apiUrl: 'https://xs2a.tech26.de/v1/berlin-group/v1',
    tokenUrl: 'https://xs2a.tech26.de/oauth2/token?role=DEDICATED_AISP',
    consentModel: 'bankOffered',
    bookingStatus: 'booked',
  },
];
