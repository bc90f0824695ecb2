import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { z } from 'zod';
import type { FintsTransport } from './fintsTransport';
import { createFunctionClient, type ErrorCodeMap } from './functionClient';

/** The relay waits 30 s for the bank; the margin lets its timeout response arrive. */
const RELAY_TIMEOUT_MS = 35_000;

const ERROR_CODES: ErrorCodeMap = {
  addressNotAllowed: 'platform.bankAddressNotAllowed',
  bankTimeout: 'platform.bankTimeout',
  bankUnreachable: 'platform.bankUnreachable',
  requestTooLarge: 'platform.messageTooLarge',
};

const addressCheckSchema = z.object({ isAllowed: z.literal(true) });
const exchangeSchema = z.object({ message: z.string().transform(text => fromBase64(text)) });

/** Sends PIN/TAN messages through the `relayFints` function below `relayUrl`. */
export function createRelayFintsTransport(relayUrl: string): FintsTransport {
  const postRequest = createFunctionClient(relayUrl, RELAY_TIMEOUT_MS, ERROR_CODES);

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
