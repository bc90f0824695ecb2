import type { Account, AccountType } from '../../types/account';
import type { Contract } from '../../types/contract';
import type { CurrencyConversion } from '../../types/exchangeRate';
import type { ExpectedItem, OverdraftWarning, PaydayOutlook } from '../../types/forecast';
import type { IsoDate } from '../../types/primitives';
import { groupBy } from '../../utils/collections';
import { getBalance } from '../accounts';
import { convertAmount, sumConverted } from '../currencyConversion';
import { addDays, listDates } from '../dates';
import { sumAmounts } from '../money';
import { MAX_TRANSFER_DAYS } from '../transactions/transfers';
import { getDayDistance } from './schedule';

/** Reaches past the next monthly salary. */
export const FORECAST_DAY_COUNT = 40;

const DAYS_SHOWN_AFTER_PAYDAY = 4;
const SPENDING_TYPES: AccountType[] = ['current', 'creditCard', 'cash', 'paypal'];

export interface ForecastInput {
  today: IsoDate;
  accounts: readonly Account[];
  contracts: readonly Contract[];
  /** In date order. */
  items: readonly ExpectedItem[];
  conversion: CurrencyConversion;
}

/** Payday is the next payment of the largest monthly income. */
function findSalary({ contracts, items, conversion }: ForecastInput): ExpectedItem | undefined {
  const getSize = (contract: Contract): number => convertAmount(contract, conversion) ?? 0;
  const [salary] = contracts
    .filter(
      contract => contract.intervalMonths === 1 && getSize(contract) > 0 && !contract.isTransfer,
    )
    .sort((left, right) => getSize(right) - getSize(left));
  return salary && items.find(item => item.contractId === salary.id);
}

/** A card has no IBAN, so it is found by the expected other side of the transfer. */
function findCounterAccount(
  item: ExpectedItem,
  { accounts, items }: ForecastInput,
): Account | undefined {
  const findNamedAccount = ({ iban }: ExpectedItem): Account | undefined =>
    accounts.find(account => iban !== null && account.iban === iban);
  const otherSide = items.find(
    other =>
      item.isTransfer &&
      other.isTransfer &&
      !findNamedAccount(other) &&
      other.amountMinor === -item.amountMinor &&
      getDayDistance(other.date, item.date) <= MAX_TRANSFER_DAYS,
  );
  return findNamedAccount(item) ?? accounts.find(({ id }) => id === otherSide?.accountId);
}

/** Money moved between two of `spendingAccounts`, such as a card bill, changes nothing. */
function isInternal(
  item: ExpectedItem,
  input: ForecastInput,
  spendingAccounts: readonly Account[],
): boolean {
  const counterAccount = findCounterAccount(item, input);
  return counterAccount ? spendingAccounts.includes(counterAccount) : item.isTransfer;
}

/**
 * Covers the everyday accounts in the group of the account that receives the salary, so that a
 * club's accounts in another group stay out. Returns `null` without a regular income.
 */
export function buildOutlook(input: ForecastInput): PaydayOutlook | null {
  const { today, conversion } = input;
  const everydayAccounts = input.accounts.filter(account => SPENDING_TYPES.includes(account.type));
  const findAccount = (accountId?: string): Account | undefined =>
    everydayAccounts.find(({ id }) => id === accountId);
  const salary = findSalary({
    ...input,
    contracts: input.contracts.filter(contract => findAccount(contract.accountId)),
  });
  const salaryAccount = findAccount(salary?.accountId);
  if (!salary || !salaryAccount) {
    return null;
  }
  const accounts = everydayAccounts.filter(account => account.groupId === salaryAccount.groupId);
  const items = input.items.filter(
    item => accounts.some(({ id }) => id === item.accountId) && !isInternal(item, input, accounts),
  );
  const balanceMinor = sumConverted(accounts.map(getBalance), conversion).amountMinor;
  const addToBalance = (dueItems: ExpectedItem[]): number =>
    balanceMinor + sumConverted(dueItems, conversion).amountMinor;
  // Pending expenses are already spent, even on payday itself.
  const dueItems = items.filter(
    item => item.date < salary.date || (item.origin === 'pending' && item.amountMinor < 0),
  );
  return {
    currency: conversion.targetCurrency,
    payday: salary.date,
    accounts,
    balanceMinor,
    items: dueItems,
    freeMinor: addToBalance(dueItems),
    futurePoints: listDates({
      startDate: today,
      endDate: addDays(salary.date, DAYS_SHOWN_AFTER_PAYDAY),
    }).map(date => ({
      date,
      amountMinor: addToBalance(items.filter(item => item.date <= date)),
    })),
  };
}

/** Checks the current accounts that are not yet below zero. */
export function listOverdraftWarnings({ accounts, items }: ForecastInput): OverdraftWarning[] {
  return accounts
    .filter(account => account.type === 'current' && account.balanceMinor >= 0)
    .flatMap(account => {
      let amountMinor = account.balanceMinor;
      const accountItems = items.filter(
        item => item.accountId === account.id && item.currency === account.currency,
      );
      for (const [date, dayItems] of groupBy(accountItems, item => item.date)) {
        amountMinor += sumAmounts(dayItems);
        if (amountMinor < 0) {
          return { account, date, amountMinor };
        }
      }
      return [];
    });
}
