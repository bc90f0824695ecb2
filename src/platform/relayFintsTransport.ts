import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import axios, { isAxiosError } from 'axios';
import { z } from 'zod';
import { KontorError, type ErrorCode } from '../domain/errors';
import type { FintsTransport } from './fintsTransport';

/** The relay waits 30 s for the bank; the margin lets its timeout response arrive. */
const RELAY_TIMEOUT_MS = 35_000;

const ERROR_CODE_BY_RELAY_ERROR: Partial<Record<string, ErrorCode>> = {
  addressNotAllowed: 'platform.bankAddressNotAllowed',
  bankTimeout: 'platform.bankTimeout',
  bankUnreachable: 'platform.bankUnreachable',
  requestTooLarge: 'platform.messageTooLarge',
};

const addressCheckSchema = z.object({ isAllowed: z.literal(true) });
const exchangeSchema = z.object({ message: z.string().transform(text => fromBase64(text)) });

/** An axios error holds the request body, and with it the PIN, so it is never passed on. */
function convertError(error: unknown): KontorError {
  if (!isAxiosError<{ error?: string } | null>(error)) {
    return new KontorError('platform.relayUnreachable', 'relayFints returned a malformed response');
  }
  const code = ERROR_CODE_BY_RELAY_ERROR[error.response?.data?.error ?? ''];
  const cause = error.response ? `HTTP ${error.response.status}` : error.code;
  return new KontorError(code ?? 'platform.relayUnreachable', `relayFints failed with ${cause}`);
}

/** Sends PIN/TAN messages through the `relayFints` function below `relayUrl`. */
export function createRelayFintsTransport(relayUrl: string): FintsTransport {
  const client = axios.create({ baseURL: relayUrl, timeout: RELAY_TIMEOUT_MS });

  async function postRequest<Result>(
    path: string,
    body: object,
    schema: z.ZodType<Result>,
  ): Promise<Result> {
    try {
      const response = await client.post(path, body);
      return schema.parse(response.data);
    } catch (error) {
      throw convertError(error);
    }
  }

  return {
    async checkAddress(address) {
      await postRequest('relayFints/address', { url: address }, addressCheckSchema);
    },

    async connect(address) {
      return {
        async exchangeMessage(message) {
          const body = { url: address, message: toBase64(message) };
          const answer = await postRequest('relayFints', body, exchangeSchema);
          return answer.message;
        },
        // Each message is a request of its own, so there is nothing to release.
        async close() {},
      };
    },
  };
}
