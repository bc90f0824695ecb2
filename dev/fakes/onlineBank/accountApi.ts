import { Router } from 'express';
import { countDaysBetween } from '../../../src/domain/dates';
import { formatBalance, formatEntry, listEntries, ONLINE_ACCOUNTS } from './accountData';
import { getToday, sendError, type OnlineBankState } from './bankState';

const PAGE_SIZE = 50;
const MAX_UNATTENDED_ACCESS_COUNT = 4;

export function createAccountApi(state: OnlineBankState): Router {
  return Router()
    .use((request, response, next) => {
      const consent = state.consents.find(
        ({ id, tokens }) => id === request.get('Consent-ID') && tokens === response.locals.tokens,
      );
      if (consent?.status !== 'valid') {
        return sendError(
          response,
          401,
          consent?.status === 'expired' ? 'CONSENT_EXPIRED' : 'CONSENT_INVALID',
        );
      }
      const isUnattendedSession = request.path === '/' && !request.get('PSU-IP-Address');
      if (isUnattendedSession && ++consent.unattendedAccessCount > MAX_UNATTENDED_ACCESS_COUNT) {
        return sendError(response, 429, 'ACCESS_EXCEEDED');
      }
      return next();
    })
    .get('/', (_request, response) => response.json({ accounts: ONLINE_ACCOUNTS }))
    .get('/:id/balances', ({ params }, response) =>
      response.json({ balances: [formatBalance(listEntries(params.id, getToday()))] }),
    )
    .get('/:id/transactions', ({ baseUrl, params, path, query }, response) => {
      const { dateFrom, bookingStatus, offset = '0' } = query as Partial<Record<string, string>>;
      const today = getToday();
      if (!dateFrom || !bookingStatus) {
        return sendError(response, 400, 'FORMAT_ERROR');
      }
      if (countDaysBetween(dateFrom, today) > state.maxHistoryDayCount) {
        return sendError(response, 400, 'PERIOD_INVALID');
      }
      const entries = listEntries(params.id, today).filter(entry => entry.date >= dateFrom);
      const nextOffset = Number(offset) + PAGE_SIZE;
      const page = entries.slice(Number(offset), nextOffset);
      const nextQuery = new URLSearchParams({
        dateFrom,
        bookingStatus,
        offset: String(nextOffset),
      });
      const next = { href: `${state.nextLinkOrigin}${baseUrl}${path}?${nextQuery}` };
      return response.json({
        transactions: {
          booked: page.filter(entry => entry.date < today).map(formatEntry),
          pending:
            bookingStatus === 'both'
              ? page.filter(entry => entry.date === today).map(formatEntry)
              : undefined,
          _links: nextOffset < entries.length ? { next } : {},
        },
      });
    });
}
