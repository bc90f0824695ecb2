import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { randomUUID } from 'node:crypto';
import type { Agent } from 'node:https';
import { z } from 'zod';
import { parseData } from '../http/jsonHandler';
import { RequestError, type RequestErrorCode } from '../http/requestError';
import type { BankProfile } from './bankProfiles';

const BANK_TIMEOUT_MS = 30_000;
const MAX_RESPONSE_BYTES = 30 * 1024 * 1024;

/** XS2A message codes, and OAuth's code for a used or expired refresh token. */
const ERROR_CODE_BY_BANK_CODE: Partial<Record<string, RequestErrorCode>> = {
  ACCESS_EXCEEDED: 'accessExceeded',
  CONSENT_EXPIRED: 'consentExpired',
  CONSENT_INVALID: 'consentExpired',
  CONSENT_UNKNOWN: 'consentExpired',
  PERIOD_INVALID: 'historyUnavailable',
  invalid_grant: 'consentExpired',
};

const bankCodeSchema = z
  .union([
    z
      .object({ tppMessages: z.array(z.object({ code: z.string() })).min(1) })
      .transform(body => body.tppMessages[0].code),
    z.object({ error: z.string() }).transform(body => body.error),
  ])
  .catch('no code');

export interface BankAccess {
  profile: BankProfile;
  /** Presents the operator's certificate. */
  httpsAgent: Agent;
  consentId?: string;
  accessToken?: string | null;
  /** Set only if the user started the request; a bank allows four others a day. */
  userIpAddress?: string;
}

async function sendRequest(
  access: BankAccess,
  url: string,
  config: AxiosRequestConfig,
): Promise<AxiosResponse> {
  const signal = AbortSignal.timeout(BANK_TIMEOUT_MS);
  try {
    return await axios(url, {
      ...config,
      headers: {
        Accept: 'application/json',
        Authorization: access.accessToken ? `Bearer ${access.accessToken}` : undefined,
        'Consent-ID': access.consentId,
        'PSU-IP-Address': access.userIpAddress,
        'X-Request-ID': randomUUID(),
        ...config.headers,
      },
      httpsAgent: access.httpsAgent,
      maxContentLength: MAX_RESPONSE_BYTES,
      maxRedirects: 0,
      proxy: false,
      signal,
      validateStatus: null,
    });
  } catch {
    // An axios error holds the tokens and the private key, so it is never passed on.
    throw signal.aborted
      ? new RequestError(
          'bankTimeout',
          `${access.profile.id} did not answer within ${BANK_TIMEOUT_MS} ms`,
        )
      : new RequestError('bankUnreachable', `The request to ${access.profile.id} failed`);
  }
}

/** Sends one request over mutual TLS and returns its body as `schema` reads it. */
export async function requestBank<Data>(
  access: BankAccess,
  url: string,
  schema: z.ZodType<Data>,
  config: AxiosRequestConfig = {},
): Promise<Data> {
  const { status, data } = await sendRequest(access, url, config);
  if (status < 300) {
    return parseData(data, schema, 'bankRefused');
  }
  const bankCode = bankCodeSchema.parse(data);
  throw new RequestError(
    ERROR_CODE_BY_BANK_CODE[bankCode] ?? (status >= 500 ? 'bankUnreachable' : 'bankRefused'),
    `HTTP ${status}, ${bankCode}`,
  );
}
