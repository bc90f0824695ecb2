import type { CurrencyConversion, ExchangeRates } from '../types/exchangeRate';
import type { CurrencyCode, Money } from '../types/primitives';
import { KontorError } from './errors';
import { getDecimalCount, roundAmount } from './money';

export interface ConvertedTotal extends Money {
  /** Amounts that are left out because their rate is missing. */
  unconvertedCount: number;
}

/** Converts through the cross rate: amount × (rate of `targetCurrency` ÷ rate of the currency). */
export function buildConversion(
  rates: ExchangeRates,
  targetCurrency: CurrencyCode,
): CurrencyConversion {
  const targetRate = rates[targetCurrency];
  const factors: CurrencyConversion['factors'] = { [targetCurrency]: 1 };
  for (const rate of Object.values(rates)) {
    if (rate && targetRate) {
      const decimalShift = getDecimalCount(targetCurrency) - getDecimalCount(rate.currency);
      factors[rate.currency] = (targetRate.perUsd / rate.perUsd) * 10 ** decimalShift;
    }
  }
  return { targetCurrency, factors };
}

/** Returns minor units of the target currency, or `null` if the rate is missing. */
export function convertAmount(money: Money, conversion: CurrencyConversion): number | null {
  const factor = conversion.factors[money.currency];
  return factor === undefined ? null : roundAmount(money.amountMinor * factor);
}

export function sumConverted(
  amounts: readonly Money[],
  conversion: CurrencyConversion,
): ConvertedTotal {
  const converted = amounts.map(money => convertAmount(money, conversion));
  return {
    amountMinor: converted.reduce<number>((total, amountMinor) => total + (amountMinor ?? 0), 0),
    currency: conversion.targetCurrency,
    unconvertedCount: converted.filter(amountMinor => amountMinor === null).length,
  };
}

/** Reads a typed exchange rate. It has many decimals, so a separator is never a digit group. */
export function parseRateInput(text: string): number {
  const rate = /^\d+([.,]\d+)?$/.test(text) ? Number(text.replace(',', '.')) : 0;
  if (rate === 0 || !Number.isFinite(rate)) {
    throw new KontorError('settings.rateInvalid', 'text is not a positive decimal number');
  }
  return rate;
}
