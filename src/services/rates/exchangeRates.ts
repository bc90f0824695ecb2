import bundledRates from '../../data/exchangeRates.generated.json';
import type { Database } from '../../database/database';
import { listRateOverrides } from '../../database/rateRepository';
import { findSetting } from '../../database/settingsRepository';
import { buildConversion } from '../../domain/currencyConversion';
import type { CurrencyConversion, ExchangeRates } from '../../types/exchangeRate';

export const INITIAL_CURRENCY = 'EUR';

/** Returns the bundled rates with the user's overrides applied. */
export async function loadExchangeRates(database: Database): Promise<ExchangeRates> {
  const rates: ExchangeRates = {};
  for (const [currency, perUsd] of Object.entries(bundledRates.perUsd)) {
    rates[currency] = { currency, perUsd, date: bundledRates.date, isOverridden: false };
  }
  for (const override of await listRateOverrides(database)) {
    rates[override.currency] = { ...override, isOverridden: true };
  }
  return rates;
}

/** Returns the conversion into the user's default currency. */
export async function loadConversion(database: Database): Promise<CurrencyConversion> {
  const defaultCurrency = (await findSetting(database, 'defaultCurrency')) ?? INITIAL_CURRENCY;
  return buildConversion(await loadExchangeRates(database), defaultCurrency);
}
