import type { z } from 'zod';
import { RequestError, type RequestErrorCode } from './requestError';

export const MAX_REQUEST_BYTES = 10 * 1024 * 1024;

export interface JsonRequest {
  method: string;
  path: string;
  body: unknown;
  rawBody?: Uint8Array;
  ip?: string;
}

interface JsonResponse {
  status(httpStatus: number): { json(body: object): unknown };
}

export type JsonHandler = (request: JsonRequest, response: JsonResponse) => Promise<void>;

/** Throws `errorCode` with the name of the first field of `data` that violates `schema`. */
export function parseData<Data>(
  data: unknown,
  schema: z.ZodType<Data>,
  errorCode: RequestErrorCode,
): Data {
  const result = schema.safeParse(data);
  if (!result.success) {
    const fieldName = result.error.issues[0].path.join('.') || 'body';
    throw new RequestError(errorCode, `${fieldName} is missing or malformed`);
  }
  return result.data;
}

export function parseBody<Body>(request: JsonRequest, schema: z.ZodType<Body>): Body {
  return parseData(request.body, schema, 'invalidRequest');
}

function checkRequest(request: JsonRequest): void {
  if (request.method !== 'POST') {
    throw new RequestError('methodNotAllowed', `Expected POST, received ${request.method}`);
  }
  if (request.rawBody && request.rawBody.length > MAX_REQUEST_BYTES) {
    throw new RequestError('requestTooLarge', `Request exceeds ${MAX_REQUEST_BYTES} bytes`);
  }
}

/** Answers a POST with the result of `processRequest`, or with `{ error, detail }`. */
export function createJsonHandler(
  processRequest: (request: JsonRequest) => Promise<object>,
): JsonHandler {
  return async (request, response) => {
    try {
      checkRequest(request);
      const body = await processRequest(request);
      response.status(200).json(body);
    } catch (error) {
      if (!(error instanceof RequestError)) {
        throw error;
      }
      response.status(error.httpStatus).json({ error: error.code, detail: error.message });
    }
  };
}
