import { findConsent, saveConsent } from '../../database/consentRepository';
import { KontorError } from '../../domain/errors';
import type { AggregationLogin } from '../../platform/aggregationService';
import type { LoginDetails } from '../../types/login';
import type { UnlockedContext } from '../context';
import { findEntitlement } from '../purchases/entitlements';
import { renewEntitlements, type PurchaseContext } from '../purchases/managePurchases';

export type OnlineServiceContext = PurchaseContext &
  Pick<UnlockedContext, 'aggregationService' | 'browser' | 'loginMutex'>;

/** An entitlement ends with each billing period, so a missing one is first renewed. */
export async function obtainEntitlement(context: OnlineServiceContext): Promise<string> {
  if ((await findEntitlement(context, 'onlineService')) === null) {
    await renewEntitlements(context);
  }
  const entitlement = await findEntitlement(context, 'onlineService');
  if (entitlement === null) {
    throw new KontorError('onlineService.inactive', 'no valid entitlement to onlineService');
  }
  return entitlement;
}

/** A refresh token works once, so the caller must hold the mutex of `login`. */
export async function openSession(
  context: OnlineServiceContext,
  login: LoginDetails,
  isUserPresent: boolean,
): Promise<AggregationLogin> {
  const access = {
    entitlement: await obtainEntitlement(context),
    bankId: login.bankCode,
    isUserPresent,
  };
  const consent = await findConsent(context.database, login.id);
  if (!consent) {
    throw new KontorError('onlineService.consentExpired', `login ${login.id} has no consent`);
  }
  if (consent.refreshToken === null) {
    return { ...access, consentId: consent.consentId, accessToken: null };
  }
  const { accessToken, refreshToken } = await context.aggregationService.refreshTokens(
    access,
    consent.refreshToken,
  );
  await saveConsent(context.database, { ...consent, refreshToken });
  return { ...access, consentId: consent.consentId, accessToken };
}
