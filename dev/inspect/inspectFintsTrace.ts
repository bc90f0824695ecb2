import { readTrace } from '../../src/fints/readTrace';

/** `bytes` are a bank's response messages, concatenated and not base64-encoded. */
export async function inspectFintsTrace(bytes: Uint8Array): Promise<object> {
  return { format: 'fints', ...(await readTrace(bytes)) };
}
