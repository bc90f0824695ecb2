import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import type { z } from 'zod';
import { parseData } from '../http/jsonHandler';
import { RequestError } from '../http/requestError';

const STORE_TIMEOUT_MS = 10_000;

/** Resolves with a response of any status. */
export async function sendStoreRequest(
  url: string,
  config: AxiosRequestConfig,
): Promise<AxiosResponse> {
  try {
    return await axios(url, {
      ...config,
      timeout: STORE_TIMEOUT_MS,
      maxRedirects: 0,
      proxy: false,
      validateStatus: null,
    });
  } catch {
    throw new RequestError('storeUnavailable', `The request to ${new URL(url).host} failed`);
  }
}

/** An unexpected answer counts as an outage, so that it never revokes a purchase. */
export function readStoreResponse<Data>(response: AxiosResponse, schema: z.ZodType<Data>): Data {
  if (response.status >= 300) {
    throw new RequestError('storeUnavailable', `The store answered HTTP ${response.status}`);
  }
  return parseData(response.data, schema, 'storeUnavailable');
}
