import type { Response } from 'express';
import type { IsoDate } from '../../../src/types/primitives';

/** A chain of OAuth tokens. It serves one consent, and each refresh token works once. */
export interface TokenChain {
  accessToken: string;
  refreshToken: string;
}

export interface FakeConsent {
  id: string;
  status: 'received' | 'valid' | 'rejected' | 'expired' | 'terminatedByTpp';
  validUntil: IsoDate;
  redirectUrl: string;
  tokens: TokenChain;
  unattendedAccessCount: number;
}

export interface OnlineBankState {
  consents: FakeConsent[];
  tokenChains: TokenChain[];
  /** The oldest `dateFrom` that the bank accepts, in days before today. */
  maxHistoryDayCount: number;
  /** Precedes the path in `_links.next`. */
  nextLinkOrigin: string;
}

export function getToday(): IsoDate {
  return new Date().toISOString().slice(0, 10);
}

export function sendError(response: Response, httpStatus: number, code: string): Response {
  return response.status(httpStatus).json({ tppMessages: [{ category: 'ERROR', code }] });
}
