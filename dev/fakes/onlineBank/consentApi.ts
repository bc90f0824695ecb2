import { json, Router, urlencoded } from 'express';
import { randomUUID } from 'node:crypto';
import { addDays } from '../../../src/domain/dates';
import { APPROVAL_PATH } from '../../devEnvironment';
import {
  getToday,
  sendError,
  type FakeConsent,
  type OnlineBankState,
  type TokenChain,
} from './bankState';

const CONSENT_DAY_COUNT = 180;
const REQUIRED_CONSENT_FIELDS = [
  'access',
  'recurringIndicator',
  'validUntil',
  'frequencyPerDay',
  'combinedServiceIndicator',
];

function generateTokens(): TokenChain {
  return { accessToken: randomUUID(), refreshToken: randomUUID() };
}

/** Serves `/token`, and requires an access token for every later route. */
export function createTokenApi({ tokenChains }: OnlineBankState): Router {
  return Router()
    .post('/token', urlencoded({ extended: false }), ({ body }, response) => {
      const tokens = generateTokens();
      const chain = tokenChains.find(({ refreshToken }) => refreshToken === body.refresh_token);
      if (body.grant_type === 'client_credentials') {
        tokenChains.push(tokens);
      } else if (body.grant_type === 'refresh_token' && chain) {
        Object.assign(chain, tokens);
      } else {
        return response.status(400).json({ error: 'invalid_grant' });
      }
      return response.json({
        access_token: tokens.accessToken,
        refresh_token: tokens.refreshToken,
      });
    })
    .use((request, response, next) => {
      response.locals.tokens = tokenChains.find(
        ({ accessToken }) => request.get('Authorization') === `Bearer ${accessToken}`,
      );
      if (!response.locals.tokens) {
        return sendError(response, 401, 'TOKEN_UNKNOWN');
      }
      return request.get('X-Request-ID') ? next() : sendError(response, 400, 'FORMAT_ERROR');
    });
}

export function createConsentApi({ consents }: OnlineBankState): Router {
  return Router()
    .post('/', json(), (request, response) => {
      const redirectUrl = request.get('TPP-Redirect-URI');
      const isComplete = REQUIRED_CONSENT_FIELDS.every(field => field in request.body);
      if (!redirectUrl || !isComplete || !request.get('PSU-IP-Address')) {
        return sendError(response, 400, 'FORMAT_ERROR');
      }
      const consent: FakeConsent = {
        id: randomUUID(),
        status: 'received',
        validUntil: addDays(getToday(), CONSENT_DAY_COUNT),
        redirectUrl,
        tokens: response.locals.tokens,
        unattendedAccessCount: 0,
      };
      consents.push(consent);
      return response.status(201).json({
        consentId: consent.id,
        consentStatus: consent.status,
        _links: {
          scaRedirect: { href: `https://${request.get('Host')}${APPROVAL_PATH}/${consent.id}` },
        },
      });
    })
    .use('/:id', ({ params }, response, next) => {
      const { locals } = response;
      locals.consent = consents.find(
        ({ id, tokens }) => id === params.id && tokens === locals.tokens,
      );
      return locals.consent ? next() : sendError(response, 403, 'CONSENT_UNKNOWN');
    })
    .get('/:id/status', (_request, response) =>
      response.json({ consentStatus: response.locals.consent.status }),
    )
    .get('/:id', (_request, response) => {
      const { status, validUntil } = response.locals.consent;
      response.json({ consentStatus: status, validUntil });
    })
    .delete('/:id', (_request, response) => {
      response.locals.consent.status = 'terminatedByTpp';
      response.sendStatus(204);
    });
}
