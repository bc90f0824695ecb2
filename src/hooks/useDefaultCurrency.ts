import { INITIAL_CURRENCY } from '../services/rates/exchangeRates';
import { useGetConversionQuery } from '../store/api/ratesApi';
import type { CurrencyCode } from '../types/primitives';

export function useDefaultCurrency(): CurrencyCode {
  return useGetConversionQuery().data?.targetCurrency ?? INITIAL_CURRENCY;
}
