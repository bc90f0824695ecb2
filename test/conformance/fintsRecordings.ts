import fs from 'node:fs';
import path from 'node:path';
import { HNVSD } from '../../src/fints/security/envelope';
import { parseSegments } from '../../src/fints/syntax/parseSegments';
import { encodeLatin1 } from '../helpers/scriptedBank';

const EMPTY_RESPONSE = "HNHBK:1:3+000000000000+300+0+1'HIRMG:2:2+3010::Leer'HNHBS:3:1+1'";

/** `filePath` is relative to the directory of the FinTS recordings. */
export function loadRecording(filePath) {
  const { FIXTURE_DIRECTORY } = process.env;
  if (!FIXTURE_DIRECTORY) {
    throw new Error('FIXTURE_DIRECTORY is not set');
  }
  return JSON.parse(
    fs.readFileSync(path.join(FIXTURE_DIRECTORY, 'fints-recordings', filePath), 'utf8'),
  );
}

/** Returns the segments of a request without its envelope and without segment numbers. */
export function readOrders(message) {
  const segments = parseSegments(message);
  const body = HNVSD.decodeFirst(segments);
  return (body ? parseSegments(body.data) : segments)
    .filter(segment => !segment.code.startsWith('HN'))
    .map(({ code, version, elements }) => ({ code, version, elements }));
}

/** Identifies a request by its job code and its first element, which is the account of a job. */
function getRequestKey(orders) {
  const [{ code, elements }] = orders;
  if (code === 'HKIDN') {
    const isAnonymous = elements[3][0] === '0';
    return isAnonymous ? 'anonymous' : (orders.find(order => order.code === 'HKSYN')?.code ?? code);
  }
  return code === 'HKEND' ? code : `${code} ${elements[0].find(Boolean)}`;
}

/**
 * Returns a transport that answers each request with the next recorded response to the same job
 * and account, and the pairs of sent and recorded orders. `unrecordedJobCodes` get an empty result.
 */
export function createReplayTransport(recording, unrecordedJobCodes = []) {
  const remainingExchanges = recording.exchanges.map(exchange => ({
    orders: readOrders(encodeLatin1(exchange.request)),
    response: encodeLatin1(exchange.response),
  }));
  const requestPairs = [];

  async function exchangeMessage(message) {
    const sentOrders = readOrders(message);
    if (unrecordedJobCodes.includes(sentOrders[0].code)) {
      return encodeLatin1(EMPTY_RESPONSE);
    }
    const key = getRequestKey(sentOrders);
    const index = remainingExchanges.findIndex(exchange => getRequestKey(exchange.orders) === key);
    if (index < 0) {
      throw new Error(`recording has no further response to ${key}`);
    }
    const [exchange] = remainingExchanges.splice(index, 1);
    requestPairs.push({ sentOrders, recordedOrders: exchange.orders });
    return exchange.response;
  }

  const connection = { exchangeMessage, close: async () => {} };
  return {
    transport: { checkAddress: async () => {}, connect: async () => connection },
    requestPairs,
  };
}
