import type { ExchangeRate } from '../types/exchangeRate';
import type { CurrencyCode } from '../types/primitives';
import type { Database } from './database';

export type RateOverride = Omit<ExchangeRate, 'isOverridden'>;

export function listRateOverrides(database: Database): Promise<RateOverride[]> {
  return database.execute('SELECT currency, per_usd AS perUsd, date FROM rate_overrides');
}

export async function saveRateOverride(database: Database, rate: RateOverride): Promise<void> {
  await database.execute(
    'INSERT OR REPLACE INTO rate_overrides (currency, per_usd, date) VALUES (?, ?, ?)',
    [rate.currency, rate.perUsd, rate.date],
  );
}

export async function deleteRateOverride(
  database: Database,
  currency: CurrencyCode,
): Promise<void> {
  await database.execute('DELETE FROM rate_overrides WHERE currency = ?', [currency]);
}
