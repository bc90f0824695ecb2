import { z } from 'zod';
import { RequestError } from '../http/requestError';
import {
  accountSchema,
  balanceSchema,
  transactionSchema,
  type Account,
  type Money,
  type Transaction,
} from './accountSchemas';
import { requestBank, type BankAccess } from './bankClient';

const MAX_PAGE_COUNT = 500;
const FULL_HISTORY_DAY_COUNT = 3650;
/** Every bank serves 90 days without a new authentication. One day allows for time zones. */
const BASIC_HISTORY_DAY_COUNT = 89;
/** Nearest to the booked balance first. */
const BALANCE_TYPES = ['interimBooked', 'closingBooked', 'expected', 'interimAvailable'];
/** Marks the sum of an account's currency subaccounts, which would count their money twice. */
const MULTI_CURRENCY_CODE = 'XXX';

const pageSchema = z.object({
  transactions: z.object({
    booked: z.array(transactionSchema).default([]),
    pending: z.array(transactionSchema).default([]),
    _links: z.object({ next: z.object({ href: z.string() }).nullish() }).optional(),
  }),
});

interface Transactions {
  booked: Transaction[];
  pending: Transaction[];
}

export async function listAccounts(access: BankAccess): Promise<Account[]> {
  const { accounts } = await requestBank(
    access,
    `${access.profile.apiUrl}/accounts`,
    z.object({ accounts: z.array(accountSchema) }),
  );
  return accounts.filter(
    account => account.status !== 'deleted' && account.currency !== MULTI_CURRENCY_CODE,
  );
}

function buildAccountUrl({ profile }: BankAccess, resourceId: string): string {
  return `${profile.apiUrl}/accounts/${encodeURIComponent(resourceId)}`;
}

export async function fetchBalance(access: BankAccess, resourceId: string): Promise<Money> {
  const { balances } = await requestBank(
    access,
    `${buildAccountUrl(access, resourceId)}/balances`,
    z.object({ balances: z.array(balanceSchema) }),
  );
  const [balance] = BALANCE_TYPES.flatMap(type =>
    balances.filter(item => item.balanceType === type && !item.creditLimitIncluded),
  );
  if (!balance) {
    throw new RequestError('bankRefused', 'balances has no usable balanceType');
  }
  return balance.balanceAmount;
}

/** The request carries the tokens and the certificate, so it never leaves the bank's origin. */
function resolveNextUrl(href: string, pageUrl: string): string {
  if (!URL.canParse(href, pageUrl) || new URL(href, pageUrl).origin !== new URL(pageUrl).origin) {
    throw new RequestError('bankRefused', '_links.next has another origin');
  }
  return new URL(href, pageUrl).href;
}

async function fetchAllPages(
  access: BankAccess,
  resourceId: string,
  dateFrom: string,
): Promise<Transactions> {
  const query = new URLSearchParams({ dateFrom, bookingStatus: access.profile.bookingStatus });
  const pages: Transactions[] = [];
  let url = `${buildAccountUrl(access, resourceId)}/transactions?${query}`;
  while (pages.length < MAX_PAGE_COUNT) {
    const { transactions } = await requestBank(access, url, pageSchema);
    pages.push(transactions);
    if (!transactions._links?.next) {
      return {
        booked: pages.flatMap(page => page.booked),
        pending: pages.flatMap(page => page.pending),
      };
    }
    url = resolveNextUrl(transactions._links.next.href, url);
  }
  throw new RequestError('bankRefused', `transactions has more than ${MAX_PAGE_COUNT} pages`);
}

function getPastDate(dayCount: number): string {
  return new Date(Date.now() - dayCount * 86_400_000).toISOString().slice(0, 10);
}

/**
 * Fetches from `since`, or as far back as the bank allows if it is `null`. A given `since` is
 * never shortened, because that would leave a gap in the stored bookings.
 */
export async function fetchTransactions(
  access: BankAccess,
  resourceId: string,
  since: string | null,
): Promise<Transactions> {
  try {
    return await fetchAllPages(access, resourceId, since ?? getPastDate(FULL_HISTORY_DAY_COUNT));
  } catch (error) {
    if (since === null && error instanceof RequestError && error.code === 'historyUnavailable') {
      return fetchAllPages(access, resourceId, getPastDate(BASIC_HISTORY_DAY_COUNT));
    }
    throw error;
  }
}
