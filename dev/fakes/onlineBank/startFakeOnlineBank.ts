import express, { type Router } from 'express';
import { exportPKCS8 } from 'jose';
import { once } from 'node:events';
import { createServer } from 'node:https';
import type { AddressInfo } from 'node:net';
import type { AggregationSettings } from '../../../functions/src/aggregation/aggregationHandler';
import { APPROVAL_PATH } from '../../devEnvironment';
import { LOOPBACK_HOST } from '../../server/loopbackServer';
import { createIdentity, type Identity } from '../certificates';
import { createAccountApi } from './accountApi';
import { createApprovalPages } from './approvalPages';
import type { OnlineBankState } from './bankState';
import { createConsentApi, createTokenApi } from './consentApi';

export interface FakeOnlineBank {
  /** Points `relayAggregation` at this bank, with a client certificate that it accepts. */
  settings: Omit<AggregationSettings, 'entitlementPublicKey'>;
  state: OnlineBankState;
  /** To be served below `APPROVAL_PATH` by a server that needs no client certificate. */
  approvalPages: Router;
  stop(): Promise<void>;
}

async function issueTlsOptions(
  name: string,
  issuer: Identity,
): Promise<AggregationSettings['tls']> {
  const { certificate, privateKey } = await createIdentity(name, {
    issuer,
    ipAddress: LOOPBACK_HOST,
  });
  return {
    cert: certificate.toString('pem'),
    key: await exportPKCS8(privateKey),
    ca: issuer.certificate.toString('pem'),
  };
}

/** An XS2A bank with mutual TLS, an OAuth step, consent by redirect and paged transactions. */
export async function startFakeOnlineBank(): Promise<FakeOnlineBank> {
  const state: OnlineBankState = {
    consents: [],
    tokenChains: [],
    maxHistoryDayCount: Infinity,
    nextLinkOrigin: '',
  };
  const app = express()
    .use(createTokenApi(state))
    .use('/v1/consents', createConsentApi(state))
    .use('/v1/accounts', createAccountApi(state));

  const authority = await createIdentity('Fake Trust Service', { isAuthority: true });
  const server = createServer(
    { ...(await issueTlsOptions('Fake Bank', authority)), requestCert: true },
    app,
  );
  await once(server.listen(0, LOOPBACK_HOST), 'listening');
  const origin = `https://${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`;
  const endpoints = { apiUrl: `${origin}/v1`, tokenUrl: `${origin}/token` };

  return {
    settings: {
      bankProfiles: [
        {
          ...endpoints,
          id: 'flinkbank',
          name: 'Flinkbank',
          bic: 'FLNKDEB0XXX',
          consentModel: 'bankOffered',
          bookingStatus: 'booked',
        },
        {
          ...endpoints,
          id: 'gipfelbank',
          name: 'Gipfelbank',
          bic: 'GPFLATW0XXX',
          consentModel: 'global',
          bookingStatus: 'both',
        },
      ],
      redirectUrl: `${APPROVAL_PATH}/return`,
      tls: await issueTlsOptions('Kontor Development', authority),
    },
    state,
    approvalPages: createApprovalPages(state),
    async stop() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
