import { saveRateOverride } from '../../database/rateRepository';
import { saveSetting } from '../../database/settingsRepository';
import { getLocalDate } from '../../domain/dates';
import { KontorError } from '../../domain/errors';
import type { ExchangeRate } from '../../types/exchangeRate';
import type { CurrencyCode } from '../../types/primitives';
import type { UnlockedContext } from '../context';
import { loadConversion, loadExchangeRates } from './exchangeRates';

type RateContext = Pick<UnlockedContext, 'database' | 'clock'>;

export interface RateInput {
  currency: CurrencyCode;
  /** Units of `currency` for one unit of the default currency. */
  perDefaultUnit: number;
}

async function getRate({ database }: RateContext, currency: CurrencyCode): Promise<ExchangeRate> {
  const rate = (await loadExchangeRates(database))[currency];
  if (!rate) {
    throw new KontorError('settings.rateMissing', `no rate for ${currency}`, { currency });
  }
  return rate;
}

export async function changeDefaultCurrency(
  context: RateContext,
  currency: CurrencyCode,
): Promise<void> {
  const rate = await getRate(context, currency);
  await saveSetting(context.database, 'defaultCurrency', rate.currency);
}

/** Changes the value of `currency` alone; all other cross rates stay as they are. */
export async function overrideRate(
  context: RateContext,
  { currency, perDefaultUnit }: RateInput,
): Promise<void> {
  const { database, clock } = context;
  const defaultRate = await getRate(context, (await loadConversion(database)).targetCurrency);
  await saveRateOverride(database, {
    currency,
    perUsd: perDefaultUnit * defaultRate.perUsd,
    date: getLocalDate(clock.getTimestamp()),
  });
}
