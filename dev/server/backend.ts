import express, { type Express } from 'express';
import { createProxyMiddleware } from 'http-proxy-middleware';
import { generateKeyPairSync } from 'node:crypto';
import { version as appVersion } from '../../package.json';
import { ENVIRONMENT_PATH, FUNCTIONS_PATH, type DevEnvironment } from '../devEnvironment';
import { startFunctionsEmulator } from './firebaseEmulators';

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

/** Starts the Functions emulator. */
export async function startBackend(): Promise<Backend> {
  const emulator = await startFunctionsEmulator({});
  const environment: DevEnvironment = { banks: [], config: createDevConfig() };

  const gateway = express();
  gateway.get(ENVIRONMENT_PATH, (_request, response) => response.json(environment));
  gateway.use(FUNCTIONS_PATH, createProxyMiddleware({ target: emulator.url }));

  return {
    gateway,
    async stop() {
      await emulator.stop();
    },
  };
}
