import { Buffer } from 'node:buffer';
import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text as readText } from 'node:stream/consumers';
import { hasErrorCode } from '../../src/domain/errors';
import { createFakeBank, type FakeBank } from './createFakeBank';

const LOOPBACK_HOST = '127.0.0.1';

export interface FakeBankServer {
  origin: string;
  close(): Promise<void>;
}

interface ServerOptions {
  /** Defaults to a free port. */
  port?: number;
  bank?: FakeBank;
}

async function answerRequest(bank: FakeBank, request: IncomingMessage): Promise<string> {
  const connection = await bank.transport.connect(request.url ?? '');
  const response = await connection.exchangeMessage(Buffer.from(await readText(request), 'base64'));
  return Buffer.from(response).toString('base64');
}

/** Serves each fake bank at `<origin>/<bank code>`, with base64 bodies as FinTS prescribes. */
export async function startFakeBankServer({
  port = 0,
  bank = createFakeBank(),
}: ServerOptions = {}): Promise<FakeBankServer> {
  const server = createServer(async (request, response) => {
    response.setHeader('Content-Type', 'text/plain');
    try {
      response.end(await answerRequest(bank, request));
    } catch (error) {
      response.statusCode = hasErrorCode(error, 'platform.bankAddressNotAllowed') ? 404 : 500;
      response.end(String(error));
    }
  });
  await once(server.listen(port, LOOPBACK_HOST), 'listening');
  return {
    origin: `http://${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`,
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
