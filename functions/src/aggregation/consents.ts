import { z } from 'zod';
import { requestBank, type BankAccess } from './bankClient';

/** Asks for the longest validity that the bank grants. */
const MAX_VALID_UNTIL = '9999-12-31';
const UNATTENDED_ACCESSES_PER_DAY = 4;

const ACCESS_BY_CONSENT_MODEL = {
  bankOffered: { accounts: [], balances: [], transactions: [] },
  global: { allPsd2: 'allAccounts' },
};
const UNDECIDED_STATUSES = ['received', 'partiallyAuthorised'];

const tokenSchema = z.object({ access_token: z.string(), refresh_token: z.string().optional() });
const creationSchema = z.object({
  consentId: z.string(),
  _links: z.object({ scaRedirect: z.object({ href: z.url({ protocol: /^https$/ }) }) }),
});

/** Both are `null` at a bank without an OAuth step. */
interface Tokens {
  accessToken: string | null;
  refreshToken: string | null;
}

type ConsentState = { status: 'undecided' | 'refused' } | { status: 'valid'; validUntil: string };

/** Starts a chain of tokens if `refreshToken` is `null`, and otherwise continues it. */
export async function fetchTokens(
  access: BankAccess,
  refreshToken: string | null,
): Promise<Tokens> {
  const { tokenUrl } = access.profile;
  if (tokenUrl === null) {
    return { accessToken: null, refreshToken: null };
  }
  const data = new URLSearchParams(
    refreshToken === null
      ? { grant_type: 'client_credentials' }
      : { grant_type: 'refresh_token', refresh_token: refreshToken },
  );
  const tokens = await requestBank(access, tokenUrl, tokenSchema, { method: 'POST', data });
  return { accessToken: tokens.access_token, refreshToken: tokens.refresh_token ?? refreshToken };
}

export async function createConsent(
  access: BankAccess,
  redirectUrl: string,
): Promise<Tokens & { consentId: string; approvalUrl: string }> {
  const { apiUrl, consentModel } = access.profile;
  const tokens = await fetchTokens(access, null);
  const consent = await requestBank(
    { ...access, ...tokens },
    `${apiUrl}/consents`,
    creationSchema,
    {
      method: 'POST',
      headers: { 'TPP-Redirect-Preferred': 'true', 'TPP-Redirect-URI': redirectUrl },
      data: {
        access: ACCESS_BY_CONSENT_MODEL[consentModel],
        recurringIndicator: true,
        validUntil: MAX_VALID_UNTIL,
        frequencyPerDay: UNATTENDED_ACCESSES_PER_DAY,
        combinedServiceIndicator: false,
      },
    },
  );
  return { ...tokens, consentId: consent.consentId, approvalUrl: consent._links.scaRedirect.href };
}

function buildConsentUrl({ profile }: BankAccess, consentId: string): string {
  return `${profile.apiUrl}/consents/${encodeURIComponent(consentId)}`;
}

export async function fetchConsentState(
  access: BankAccess,
  consentId: string,
): Promise<ConsentState> {
  const url = buildConsentUrl(access, consentId);
  const { consentStatus } = await requestBank(
    access,
    `${url}/status`,
    z.object({ consentStatus: z.string() }),
  );
  if (consentStatus !== 'valid') {
    return { status: UNDECIDED_STATUSES.includes(consentStatus) ? 'undecided' : 'refused' };
  }
  const { validUntil } = await requestBank(access, url, z.object({ validUntil: z.iso.date() }));
  return { status: 'valid', validUntil };
}

export async function deleteConsent(access: BankAccess, consentId: string): Promise<void> {
  await requestBank(access, buildConsentUrl(access, consentId), z.unknown(), { method: 'DELETE' });
}
