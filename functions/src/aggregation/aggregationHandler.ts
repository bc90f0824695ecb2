import { Agent } from 'node:https';
import { z } from 'zod';
import {
  createJsonHandler,
  parseBody,
  type JsonHandler,
  type JsonRequest,
} from '../http/jsonHandler';
import { RequestError } from '../http/requestError';
import { requireEntitlement } from '../purchases/entitlement';
import { fetchBalance, fetchTransactions, listAccounts } from './accounts';
import type { BankAccess } from './bankClient';
import type { BankProfile } from './bankProfiles';
import { createConsent, deleteConsent, fetchConsentState, fetchTokens } from './consents';

export interface AggregationSettings {
  bankProfiles: readonly BankProfile[];
  /** Base64 SPKI. */
  entitlementPublicKey: string;
  /** Where a bank sends the user after the approval. */
  redirectUrl: string;
  /** The operator's certificate chain and key as PEM. `ca` replaces the public root certificates. */
  tls: { cert: string; key: string; ca?: string };
}

/** Goes into a header or a path segment, where `.` and `..` would change the path. */
const identifierSchema = z.string().regex(/^(?!\.+$)[!-~]{1,8000}$/);

const accessSchema = z.object({
  entitlement: z.string().catch(''),
  bankId: z.string(),
  isUserPresent: z.boolean(),
});
const sessionSchema = z.object({
  consentId: identifierSchema,
  accessToken: identifierSchema.nullable(),
});
const refreshSchema = z.object({ refreshToken: identifierSchema });
const transactionQuerySchema = z.object({
  resourceId: identifierSchema,
  since: z.iso.date().nullable(),
});

async function processSessionRequest(
  request: JsonRequest,
  bankAccess: BankAccess,
): Promise<object> {
  const access = { ...bankAccess, ...parseBody(request, sessionSchema) };
  switch (request.path) {
    case '/consents/state':
      return fetchConsentState(access, access.consentId);
    case '/consents/delete':
      await deleteConsent(access, access.consentId);
      return {};
    case '/accounts':
      return { accounts: await listAccounts(access) };
    case '/transactions': {
      const { resourceId, since } = parseBody(request, transactionQuerySchema);
      const transactions = await fetchTransactions(access, resourceId, since);
      return { ...transactions, balance: await fetchBalance(access, resourceId) };
    }
    default:
      throw new RequestError('notFound', 'path names no operation');
  }
}

/**
 * Every path except `/banks` needs an entitlement to `onlineService`. The phone keeps the consent
 * and its tokens; nothing here is stored or logged.
 */
export function createAggregationHandler(loadSettings: () => AggregationSettings): JsonHandler {
  let httpsAgent: Agent | undefined;

  return createJsonHandler(async request => {
    const { bankProfiles, entitlementPublicKey, redirectUrl, tls } = loadSettings();
    if (request.path === '/banks') {
      return { banks: bankProfiles.map(({ id, name, bic }) => ({ id, name, bic })) };
    }

    const { entitlement, bankId, isUserPresent } = parseBody(request, accessSchema);
    await requireEntitlement(entitlement, 'onlineService', entitlementPublicKey);
    const profile = bankProfiles.find(candidate => candidate.id === bankId);
    if (!profile) {
      throw new RequestError('notFound', 'bankId names no bank of the online service');
    }
    httpsAgent ??= new Agent({ ...tls, keepAlive: true });
    const access = { profile, httpsAgent, userIpAddress: isUserPresent ? request.ip : undefined };

    switch (request.path) {
      case '/consents/create':
        return createConsent(access, redirectUrl);
      case '/tokens':
        return fetchTokens(access, parseBody(request, refreshSchema).refreshToken);
      default:
        return processSessionRequest(request, access);
    }
  });
}
