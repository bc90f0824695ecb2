import { RequestError } from '../http/requestError';

/** Cloud Functions limits a response to 32 MB. */
export const MAX_RESPONSE_BYTES = 30 * 1024 * 1024;

/** The base64 form of `HNHBK:`, with which every FinTS message starts. */
export const MESSAGE_PREFIX = 'SE5IQks6';

async function readBody(response: Response): Promise<string> {
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of response.body ?? []) {
    byteCount += chunk.length;
    if (byteCount > MAX_RESPONSE_BYTES) {
      throw new RequestError('bankUnreachable', `Response exceeds ${MAX_RESPONSE_BYTES} bytes`);
    }
    chunks.push(chunk);
  }
  return Buffer.concat(chunks).toString('latin1');
}

/** Posts the base64 `message` exactly once and returns the bank's answer as base64. */
export async function forwardMessage(
  url: URL,
  message: string,
  timeoutMs: number,
): Promise<string> {
  const signal = AbortSignal.timeout(timeoutMs);
  try {
    const response = await fetch(url, {
      method: 'POST',
      headers: { 'Content-Type': 'text/plain' },
      body: message,
      redirect: 'error',
      signal,
    });
    // Re-encoding removes the line breaks that some banks insert.
    const answer = Buffer.from(await readBody(response), 'base64').toString('base64');
    if (!answer.startsWith(MESSAGE_PREFIX)) {
      throw new RequestError(
        'bankUnreachable',
        `${url.host} answered HTTP ${response.status} without a FinTS message`,
      );
    }
    return answer;
  } catch (error) {
    if (error instanceof RequestError) {
      throw error;
    }
    throw signal.aborted
      ? new RequestError('bankTimeout', `${url.host} did not answer within ${timeoutMs} ms`)
      : new RequestError('bankUnreachable', `The request to ${url.host} failed`);
  }
}
