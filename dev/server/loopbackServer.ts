import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

export const LOOPBACK_HOST = '127.0.0.1';

export interface LoopbackServer {
  origin: string;
  stop(): Promise<void>;
}

/** Listens on `preferredPort`, or on a free port if that one is in use or omitted. */
export async function startLoopbackServer(
  listener: RequestListener,
  preferredPort = 0,
): Promise<LoopbackServer> {
  const server = createServer(listener);
  try {
    await once(server.listen(preferredPort, LOOPBACK_HOST), 'listening');
  } catch {
    await once(server.listen(0, LOOPBACK_HOST), 'listening');
  }
  return {
    origin: `http://${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`,
    async stop() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
