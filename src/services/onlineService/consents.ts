import { findConsent, type Consent } from '../../database/consentRepository';
import type { Database } from '../../database/database';
import { getLogin } from '../../database/loginRepository';
import { findPurchase } from '../../database/purchaseRepository';
import { hasErrorCode, KontorError } from '../../domain/errors';
import { isPaidStatus } from '../../domain/purchases';
import type { AggregationLogin, ConsentState } from '../../platform/aggregationService';
import type { LoginDetails, LoginStatus } from '../../types/login';
import type { IsoDate } from '../../types/primitives';
import { obtainEntitlement, openSession, type OnlineServiceContext } from './onlineSession';

const POLL_INTERVAL_MS = 2000;
const APPROVAL_TIMEOUT_MS = 10 * 60_000;

export interface ApprovalOptions {
  /** Receives the bank's page once it has been opened. */
  onApprovalUrl?(url: string): void;
  signal?: AbortSignal;
}

export interface Approval {
  consent: Omit<Consent, 'id'>;
  session: AggregationLogin;
}

/** A phone drops requests while the bank's app is in front, which says nothing about the consent. */
async function pollConsent(
  { aggregationService }: OnlineServiceContext,
  session: AggregationLogin,
): Promise<ConsentState> {
  try {
    return await aggregationService.fetchConsentState(session);
  } catch (error) {
    if (
      hasErrorCode(
        error,
        'platform.relayUnreachable',
        'platform.bankUnreachable',
        'platform.bankTimeout',
      )
    ) {
      return { status: 'undecided' };
    }
    throw error;
  }
}

/** Resolves with the last day of the consent. */
async function waitForApproval(
  context: OnlineServiceContext,
  session: AggregationLogin,
  signal?: AbortSignal,
): Promise<IsoDate> {
  const deadline = context.clock.getTimestamp() + APPROVAL_TIMEOUT_MS;
  do {
    await context.clock.sleep(POLL_INTERVAL_MS);
    if (signal?.aborted) {
      throw new KontorError('common.cancelled', 'the consent was cancelled');
    }
    const state = await pollConsent(context, session);
    if (state.status === 'valid') {
      return state.validUntil;
    }
    if (state.status === 'refused') {
      throw new KontorError('onlineService.consentRefused', 'the consent was not approved');
    }
  } while (context.clock.getTimestamp() < deadline);
  throw new KontorError(
    'onlineService.approvalTimeout',
    `no approval within ${APPROVAL_TIMEOUT_MS} ms`,
  );
}

/** Sends the user to the bank and waits until the bank reports the approval. */
export function requestConsent(
  context: OnlineServiceContext,
  bankId: string,
  options: ApprovalOptions,
): Promise<Approval> {
  return context.session.suspendAutoLock(async () => {
    const access = { entitlement: await obtainEntitlement(context), bankId, isUserPresent: true };
    const { approvalUrl, consentId, accessToken, refreshToken } =
      await context.aggregationService.createConsent(access);
    await context.browser.openUrl(approvalUrl);
    options.onApprovalUrl?.(approvalUrl);
    const session = { ...access, consentId, accessToken };
    const validUntil = await waitForApproval(context, session, options.signal);
    return { consent: { consentId, refreshToken, validUntil }, session };
  });
}

/** Withdraws the login's consent at the bank. If that fails, the consent expires by itself. */
export function revokeConsent(context: OnlineServiceContext, loginId: string): Promise<void> {
  return context.loginMutex.runExclusively(loginId, async () => {
    const login = await getLogin(context.database, loginId);
    if (login.securityMethod !== 'consent') {
      return;
    }
    try {
      await context.aggregationService.deleteConsent(await openSession(context, login, true));
    } catch (error) {
      context.log.recordError('revokeConsent', error);
    }
  });
}

/** Returns what the online service adds to the summary of `login`. */
export async function summariseConsent(
  database: Database,
  login: LoginDetails,
): Promise<{ status: LoginStatus; consentValidUntil: IsoDate | null }> {
  const consent = await findConsent(database, login.id);
  if (!consent) {
    return { status: login.status, consentValidUntil: null };
  }
  const purchase = await findPurchase(database, 'onlineService');
  return {
    status: isPaidStatus(purchase?.status) ? login.status : 'serviceInactive',
    consentValidUntil: consent.validUntil,
  };
}
