import { setGlobalOptions } from 'firebase-functions/options';
import { onRequest } from 'firebase-functions/https';
import { listAllowedOrigins } from './relay/bankAddress';
import { createRelayHandler } from './relay/relayHandler';

setGlobalOptions({
  region: 'europe-west3',
  invoker: 'public',
  memory: '1GiB',
  concurrency: 40,
  maxInstances: 20,
  timeoutSeconds: 60,
});

export const relayFints = onRequest(
  createRelayHandler({
    allowedOrigins: listAllowedOrigins(process.env.ADDITIONAL_BANK_ORIGINS),
    timeoutMs: 30_000,
  }),
);
