import { Buffer } from 'node:buffer';
import { once } from 'node:events';
import { createServer, type AddressInfo, type Socket } from 'node:net';
import type { FintsConnection } from '../../src/platform/fintsTransport';
import type { FakeBank } from './createFakeBank';

const LOOPBACK_HOST = '127.0.0.1';

async function answerMessages(socket: Socket, connection: FintsConnection): Promise<void> {
  let message = Buffer.alloc(0);
  for await (const chunk of socket) {
    message = Buffer.concat([message, chunk]);
    const byteCount = Number(/^HNHBK:1:3\+(\d{12})/.exec(message.toString('latin1'))?.[1]);
    if (message.length >= byteCount) {
      socket.write(await connection.exchangeMessage(message));
      message = Buffer.alloc(0);
    }
  }
}

/** Serves the fake bank `bankCode` over raw TCP on a free port, as banks do for keys. */
export async function startTcpBankServer(
  bank: FakeBank,
  bankCode: string,
): Promise<{ address: string; close(): Promise<void> }> {
  const connection = await bank.transport.connect(`/${bankCode}`);
  const server = createServer(socket =>
    answerMessages(socket, connection).catch(() => socket.destroy()),
  );
  await once(server.listen(0, LOOPBACK_HOST), 'listening');
  return {
    address: `${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`,
    async close() {
      await once(server.close(), 'close');
    },
  };
}
