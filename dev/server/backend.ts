import express, { type Express } from 'express';
import getPort from 'get-port';
import { createProxyMiddleware } from 'http-proxy-middleware';
import { generateKeyPairSync } from 'node:crypto';
import { version as appVersion } from '../../package.json';
import { ENVIRONMENT_PATH, FUNCTIONS_PATH, type DevEnvironment } from '../devEnvironment';
import { listFakeBanks } from '../fake-bank/directory';
import { startFakeBankServer } from '../fake-bank/startFakeBankServer';
import { startFunctionsEmulator } from './firebaseEmulators';
import { LOOPBACK_HOST } from './loopbackServer';

/** Stored logins contain the bank's address, so the port stays the same whenever it is free. */
const PREFERRED_BANK_PORT = 8091;

export interface Backend {
  /** Serves the environment and forwards to the functions, so a client needs only one port. */
  gateway: Express;
  stop(): Promise<void>;
}

function createDevConfig(): DevEnvironment['config'] {
  const { publicKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  return {
    appVersion,
    entitlementPublicKey: publicKey.export({ type: 'spki', format: 'der' }).toString('base64'),
    fintsProductId: 'KONTORDEVELOPMENT00000000',
    supportAddress: 'support@kontor.example',
  };
}

/** Starts the fake bank, and the Functions emulator with that bank on the relay's allowlist. */
export async function startBackend(): Promise<Backend> {
  const bank = await startFakeBankServer({
    port: await getPort({ host: LOOPBACK_HOST, port: PREFERRED_BANK_PORT }),
  });
  const emulator = await startFunctionsEmulator({
    environment: { ADDITIONAL_BANK_ORIGINS: bank.origin },
  });
  const environment: DevEnvironment = {
    banks: listFakeBanks(bank.origin),
    config: createDevConfig(),
  };

  const gateway = express();
  gateway.get(ENVIRONMENT_PATH, (_request, response) => response.json(environment));
  gateway.use(FUNCTIONS_PATH, createProxyMiddleware({ target: emulator.url }));

  return {
    gateway,
    async stop() {
      await Promise.all([emulator.stop(), bank.close()]);
    },
  };
}
