import { codes as listIsoCurrencyCodes } from 'currency-codes';
import { readFileSync } from 'node:fs';

// Amendments to ISO 4217 since the list in currency-codes was published.
const ADDED_CURRENCIES = ['XCG'];
const WITHDRAWN_CURRENCIES = ['ANG', 'BGN', 'CUC', 'ZWL'];
/** Precious metals and the IMF's unit of account. */
const NON_CURRENCY_CODES = ['XAG', 'XAU', 'XDR', 'XPD', 'XPT'];

export function readExchangeRateTable(): { date: string; perUsd: Record<string, number> } {
  const sourcePath = require.resolve('@fawazahmed0/currency-api/v1/currencies/usd.min.json');
  const { date, usd }: { date: string; usd: Record<string, number> } = JSON.parse(
    readFileSync(sourcePath, 'utf8'),
  );
  const rates = [...listIsoCurrencyCodes(), ...ADDED_CURRENCIES]
    .filter(code => !WITHDRAWN_CURRENCIES.includes(code) && !NON_CURRENCY_CODES.includes(code))
    .filter(code => usd[code.toLowerCase()] > 0)
    .sort()
    .map(code => [code, usd[code.toLowerCase()]]);
  return { date, perUsd: Object.fromEntries(rates) };
}
