import axios, { isAxiosError } from 'axios';
import type { z } from 'zod';
import { KontorError, type ErrorCode } from '../domain/errors';

/** The app's error code for each `error` that a function can answer. */
export type ErrorCodeMap = Partial<Record<string, ErrorCode>>;

export type PostRequest = <Result>(
  path: string,
  body: object,
  schema: z.ZodType<Result>,
) => Promise<Result>;

/** An axios error holds the request body, and with it a PIN or token, so it is never passed on. */
function convertError(error: unknown, path: string, errorCodes: ErrorCodeMap): KontorError {
  if (!isAxiosError<{ error?: string; detail?: string } | null>(error)) {
    return new KontorError('platform.relayUnreachable', `${path} returned a malformed response`);
  }
  const { error: functionError = '', detail = '' } = error.response?.data ?? {};
  const cause = error.response ? `HTTP ${error.response.status}` : error.code;
  return new KontorError(
    errorCodes[functionError] ?? 'platform.relayUnreachable',
    `${path} failed with ${cause}`,
    { detail },
  );
}

/** Returns a function that posts to the Cloud Functions below `relayUrl`. */
export function createFunctionClient(
  relayUrl: string,
  timeoutMs: number,
  errorCodes: ErrorCodeMap,
): PostRequest {
  const client = axios.create({ baseURL: relayUrl, timeout: timeoutMs });
  return async (path, body, schema) => {
    try {
      const response = await client.post(path, body);
      return schema.parse(response.data);
    } catch (error) {
      throw convertError(error, path, errorCodes);
    }
  };
}
