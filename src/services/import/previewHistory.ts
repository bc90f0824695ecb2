import { getAccount } from '../../database/accountRepository';
import { findFirstBookingDate } from '../../database/bookedHistoryRepository';
import { KontorError } from '../../domain/errors';
import { sumAmounts } from '../../domain/money';
import type { Account } from '../../types/account';
import type { IsoDate } from '../../types/primitives';
import type { UnlockedContext } from '../context';
import { type ImportPlan, planImport } from '../transactions/importTransactions';
import type { FileAccount } from './fileAccounts';

export type HistoryContext = Pick<UnlockedContext, 'database' | 'clock'>;

/**
 * How entries that precede a manual account's first transaction relate to its opening balance:
 * it `includes` them, it `excludes` them, or the opening balance of the `file` replaces it.
 */
export const OPENING_MODES = ['includes', 'excludes', 'file'] as const;
export type OpeningMode = (typeof OPENING_MODES)[number];

export interface OpeningOption {
  mode: OpeningMode;
  openingBalanceMinor: number;
}

export interface HistoryPreview extends ImportPlan {
  /** The possible balances of a manual account after the import; the first is the default. */
  balanceOptions: { mode: OpeningMode; balanceMinor: number }[];
}

export function assertSameCurrency({ currency }: FileAccount, account: Account): void {
  if (currency !== account.currency) {
    throw new KontorError(
      'files.currencyMismatch',
      `entries are in ${currency}, account ${account.id} is in ${account.currency}`,
      { fileCurrency: currency, accountCurrency: account.currency },
    );
  }
}

/** Sums the booked entries; with `endDate`, only those before that date. */
export function sumBookedEntries({ entries }: FileAccount, endDate: IsoDate | null = null): number {
  return sumAmounts(
    entries.filter(
      ({ status, bookingDate }) =>
        status === 'booked' && (endDate === null || (bookingDate ?? endDate) < endDate),
    ),
  );
}

/** Returns the distinct opening balances that a manual `account` could have, likeliest first. */
export function listOpeningOptions(
  fileAccount: FileAccount,
  { openingBalanceMinor }: Account,
  firstBookingDate: IsoDate | null,
): OpeningOption[] {
  const earlierMinor = sumBookedEntries(fileAccount, firstBookingDate);
  const options: OpeningOption[] = [
    { mode: 'includes', openingBalanceMinor: openingBalanceMinor - earlierMinor },
    { mode: 'excludes', openingBalanceMinor },
  ];
  if (firstBookingDate === null && openingBalanceMinor === 0) {
    // The user has never stated a balance that would have to be kept.
    options.reverse();
  }
  if (firstBookingDate === null && fileAccount.openingBalance) {
    options.unshift({ mode: 'file', openingBalanceMinor: fileAccount.openingBalance.amountMinor });
  }
  const balances = options.map(option => option.openingBalanceMinor);
  return options.filter((option, index) => balances.indexOf(option.openingBalanceMinor) === index);
}

/** Returns what an import would do. `accountId` is `null` for an account yet to be created. */
export async function previewHistory(
  context: HistoryContext,
  fileAccount: FileAccount,
  accountId: string | null,
): Promise<HistoryPreview> {
  const { database } = context;
  const { entries, source } = fileAccount;
  const account = accountId === null ? null : await getAccount(database, accountId);
  const request = { accountId: accountId ?? '', entries, source, origin: 'file' } as const;
  const plan = await planImport(context, request);
  if (!account?.isManual) {
    return { ...plan, balanceOptions: [] };
  }
  const turnoverMinor =
    account.balanceMinor - account.openingBalanceMinor + sumAmounts(plan.newBookings);
  const firstBookingDate = await findFirstBookingDate(database, account.id);
  return {
    ...plan,
    balanceOptions: listOpeningOptions(fileAccount, account, firstBookingDate).map(option => ({
      mode: option.mode,
      balanceMinor: option.openingBalanceMinor + turnoverMinor,
    })),
  };
}
