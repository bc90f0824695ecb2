import { z } from 'zod';
import { parseBankAddress } from './bankAddress';
import { forwardMessage, MESSAGE_PREFIX } from './forwardMessage';
import { RelayError } from './relayError';

export const MAX_REQUEST_BYTES = 10 * 1024 * 1024;

const addressCheckSchema = z.object({ url: z.string() });
const exchangeSchema = addressCheckSchema.extend({
  message: z.base64().startsWith(MESSAGE_PREFIX),
});

export interface RelayOptions {
  allowedOrigins: readonly string[];
  timeoutMs: number;
}

interface RelayRequest {
  method: string;
  path: string;
  body: unknown;
  rawBody?: Uint8Array;
}

interface RelayResponse {
  status(httpStatus: number): { json(body: object): unknown };
}

function parseBody<Body>(request: RelayRequest, schema: z.ZodType<Body>): Body {
  if (request.method !== 'POST') {
    throw new RelayError('methodNotAllowed', `Expected POST, received ${request.method}`);
  }
  if (request.rawBody && request.rawBody.length > MAX_REQUEST_BYTES) {
    throw new RelayError('requestTooLarge', `Request exceeds ${MAX_REQUEST_BYTES} bytes`);
  }
  const result = schema.safeParse(request.body);
  if (!result.success) {
    const fieldName = result.error.issues[0].path.join('.') || 'body';
    throw new RelayError('invalidRequest', `${fieldName} is missing or malformed`);
  }
  return result.data;
}

async function processRequest(request: RelayRequest, options: RelayOptions): Promise<object> {
  if (request.path === '/address') {
    parseBankAddress(parseBody(request, addressCheckSchema).url, options.allowedOrigins);
    return { isAllowed: true };
  }
  const { url, message } = parseBody(request, exchangeSchema);
  const bankUrl = parseBankAddress(url, options.allowedOrigins);
  return { message: await forwardMessage(bankUrl, message, options.timeoutMs) };
}

/**
 * `POST /` with `{ url, message }` returns the bank's unmodified answer as `{ message }`.
 * `POST /address` with `{ url }` only checks the allowlist. A failure is `{ error, detail }`.
 * Messages contain the PIN, so nothing here is stored or logged.
 */
export function createRelayHandler(
  options: RelayOptions,
): (request: RelayRequest, response: RelayResponse) => Promise<void> {
  return async (request, response) => {
    try {
      const body = await processRequest(request, options);
      response.status(200).json(body);
    } catch (error) {
      if (!(error instanceof RelayError)) {
        throw error;
      }
      response.status(error.httpStatus).json({ error: error.code, detail: error.message });
    }
  };
}
