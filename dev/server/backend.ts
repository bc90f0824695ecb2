import crypto from 'node:crypto';
import express, { type Express } from 'express';
import getPort from 'get-port';
import { createProxyMiddleware } from 'http-proxy-middleware';
import { version as appVersion } from '../../package.json';
import { createNodeKeyCryptography } from '../../src/platform/nodeKeyCryptography';
import {
  APPROVAL_PATH,
  CHECKOUT_PATH,
  ENVIRONMENT_PATH,
  FUNCTIONS_PATH,
  KEY_FILE_PATH,
  MEMBER_LIST_PATH,
  type DevEnvironment,
} from '../devEnvironment';
import { formatMemberList } from '../fake-bank/data/members';
import { listFakeBanks } from '../fake-bank/directory';
import { startFakeBankServer } from '../fake-bank/startFakeBankServer';
import { writeSampleKeyFile } from '../fake-bank/testKeys';
import { startFunctionsWithFakes } from './functionsWithFakes';
import { LOOPBACK_HOST } from './loopbackServer';

/** Stored logins contain the bank's address, so the port stays the same whenever it is free. */
const PREFERRED_BANK_PORT = 8091;

export interface Backend {
  /** Serves the environment and forwards to the functions, so a client needs only one port. */
  gateway: Express;
  stop(): Promise<void>;
}

/** Starts the fake banks, the fake store and the Functions emulator that calls them. */
export async function startBackend(): Promise<Backend> {
  const bank = await startFakeBankServer({
    port: await getPort({ host: LOOPBACK_HOST, port: PREFERRED_BANK_PORT }),
  });
  const emulator = await startFunctionsWithFakes(bank.origin);
  const environment: DevEnvironment = {
    banks: listFakeBanks(bank.origin),
    config: {
      appVersion,
      entitlementPublicKey: emulator.store.entitlementPublicKey,
      fintsProductId: 'KONTORDEVELOPMENT00000000',
      supportAddress: 'support@kontor.example',
    },
  };

  const gateway = express();
  gateway.get(ENVIRONMENT_PATH, (_request, response) => response.json(environment));
  gateway.get(MEMBER_LIST_PATH, (_request, response) =>
    response.type('csv').send(formatMemberList(new Date().getFullYear() - 1)),
  );
  gateway.get(KEY_FILE_PATH, async (_request, response) =>
    response.send(Buffer.from(await writeSampleKeyFile(createNodeKeyCryptography(crypto)))),
  );
  gateway.use(APPROVAL_PATH, emulator.onlineBank.approvalPages);
  gateway.use(CHECKOUT_PATH, emulator.store.checkout);
  gateway.use(FUNCTIONS_PATH, createProxyMiddleware({ target: emulator.url, xfwd: true }));

  return {
    gateway,
    async stop() {
      await Promise.all([emulator.stop(), bank.close()]);
    },
  };
}
