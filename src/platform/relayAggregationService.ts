import { z } from 'zod';
import { parseDecimal } from '../domain/money';
import type { Money } from '../types/primitives';
import type { EntryStatus, StatementEntry } from '../types/statement';
import type { AggregationService } from './aggregationService';
import { createFunctionClient, type ErrorCodeMap } from './functionClient';

/** The function may take 180 s for all pages of a first fetch, and 30 s for each bank request. */
const TRANSACTIONS_TIMEOUT_MS = 185_000;
const TIMEOUT_MS = 35_000;

const ERROR_CODES: ErrorCodeMap = {
  accessExceeded: 'onlineService.accessExceeded',
  bankRefused: 'onlineService.bankRefused',
  bankTimeout: 'platform.bankTimeout',
  bankUnreachable: 'platform.bankUnreachable',
  consentExpired: 'onlineService.consentExpired',
  entitlementRefused: 'onlineService.entitlementRefused',
  historyUnavailable: 'onlineService.historyUnavailable',
  notFound: 'onlineService.bankUnsupported',
};

const optionalText = z.string().optional();
const moneySchema = z.object({ amount: z.string(), currency: z.string() });
const tokensSchema = z.object({
  accessToken: z.string().nullable(),
  refreshToken: z.string().nullable(),
});
const consentSchema = tokensSchema.extend({ consentId: z.string(), approvalUrl: z.string() });
const consentStateSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('undecided') }),
  z.object({ status: z.literal('refused') }),
  z.object({ status: z.literal('valid'), validUntil: z.iso.date() }),
]);
const banksSchema = z.object({
  banks: z.array(z.object({ id: z.string(), name: z.string(), bic: z.string() })),
});
const accountsSchema = z.object({
  accounts: z.array(
    z.object({
      resourceId: z.string(),
      currency: z.string(),
      iban: optionalText,
      bic: optionalText,
      name: optionalText,
      product: optionalText,
      ownerName: optionalText,
      cashAccountType: optionalText,
    }),
  ),
});
const entrySchema = moneySchema.extend({
  bookingDate: z.iso.date().nullable(),
  valueDate: z.iso.date().nullable(),
  counterpartyName: z.string(),
  counterpartyIban: optionalText,
  purpose: z.string(),
  bankReference: optionalText,
  endToEndId: optionalText,
  mandateId: optionalText,
  creditorId: optionalText,
});
const transactionsSchema = z.object({
  booked: z.array(entrySchema.extend({ bookingDate: z.iso.date() })),
  pending: z.array(entrySchema),
  balance: moneySchema,
});

function convertMoney({ amount, currency }: z.infer<typeof moneySchema>): Money {
  return { amountMinor: parseDecimal(amount, currency), currency };
}

function convertEntries(
  entries: z.infer<typeof entrySchema>[],
  status: EntryStatus,
): StatementEntry[] {
  return entries.map(({ amount, currency, ...fields }) => ({
    ...fields,
    ...convertMoney({ amount, currency }),
    status,
  }));
}

/** Calls the `relayAggregation` function below `relayUrl`. */
export function createRelayAggregationService(relayUrl: string): AggregationService {
  const postRequest = createFunctionClient(relayUrl, TIMEOUT_MS, ERROR_CODES);
  const postLongRequest = createFunctionClient(relayUrl, TRANSACTIONS_TIMEOUT_MS, ERROR_CODES);

  return {
    listBanks: async () => (await postRequest('relayAggregation/banks', {}, banksSchema)).banks,
    createConsent: access => postRequest('relayAggregation/consents/create', access, consentSchema),
    fetchConsentState: login =>
      postRequest('relayAggregation/consents/state', login, consentStateSchema),
    refreshTokens: (access, refreshToken) =>
      postRequest('relayAggregation/tokens', { ...access, refreshToken }, tokensSchema),

    async deleteConsent(login) {
      await postRequest('relayAggregation/consents/delete', login, z.unknown());
    },

    async listAccounts(login) {
      const { accounts } = await postRequest('relayAggregation/accounts', login, accountsSchema);
      return accounts.map(account => ({ ...account, login }));
    },

    async fetchTransactions({ login, resourceId }, since) {
      const { booked, pending, balance } = await postLongRequest(
        'relayAggregation/transactions',
        { ...login, resourceId, since },
        transactionsSchema,
      );
      return {
        entries: [...convertEntries(booked, 'booked'), ...convertEntries(pending, 'pending')],
        balance: convertMoney(balance),
      };
    },
  };
}
