import { z } from 'zod';
import { createJsonHandler, parseBody, type JsonHandler } from '../http/jsonHandler';
import { parseBankAddress } from './bankAddress';
import { forwardMessage, MESSAGE_PREFIX } from './forwardMessage';

const addressCheckSchema = z.object({ url: z.string() });
const exchangeSchema = addressCheckSchema.extend({
  message: z.base64().startsWith(MESSAGE_PREFIX),
});

export interface RelayOptions {
  allowedOrigins: readonly string[];
  timeoutMs: number;
}

/**
 * `POST /` with `{ url, message }` returns the bank's unmodified answer as `{ message }`.
 * `POST /address` with `{ url }` only checks the allowlist.
 * Messages contain the PIN, so nothing here is stored or logged.
 */
export function createRelayHandler(options: RelayOptions): JsonHandler {
  return createJsonHandler(async request => {
    if (request.path === '/address') {
      parseBankAddress(parseBody(request, addressCheckSchema).url, options.allowedOrigins);
      return { isAllowed: true };
    }
    const { url, message } = parseBody(request, exchangeSchema);
    const bankUrl = parseBankAddress(url, options.allowedOrigins);
    return { message: await forwardMessage(bankUrl, message, options.timeoutMs) };
  });
}
