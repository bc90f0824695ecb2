import { deleteRateOverride } from '../../database/rateRepository';
import { loadConversion, loadExchangeRates } from '../../services/rates/exchangeRates';
import {
  changeDefaultCurrency,
  overrideRate,
  type RateInput,
} from '../../services/rates/rateSettings';
import type { CurrencyConversion, ExchangeRates } from '../../types/exchangeRate';
import type { CurrencyCode } from '../../types/primitives';
import { baseApi, createQueryFn } from './baseApi';

export const {
  useGetConversionQuery,
  useGetExchangeRatesQuery,
  useChangeDefaultCurrencyMutation,
  useOverrideRateMutation,
  useResetRateMutation,
} = baseApi.injectEndpoints({
  endpoints: builder => ({
    getConversion: builder.query<CurrencyConversion, void>({
      queryFn: createQueryFn(({ database }) => loadConversion(database)),
      providesTags: ['Rate'],
    }),
    getExchangeRates: builder.query<ExchangeRates, void>({
      queryFn: createQueryFn(({ database }) => loadExchangeRates(database)),
      providesTags: ['Rate'],
    }),
    changeDefaultCurrency: builder.mutation<void, CurrencyCode>({
      queryFn: createQueryFn(changeDefaultCurrency),
      invalidatesTags: ['Rate'],
    }),
    overrideRate: builder.mutation<void, RateInput>({
      queryFn: createQueryFn(overrideRate),
      invalidatesTags: ['Rate'],
    }),
    resetRate: builder.mutation<void, CurrencyCode>({
      queryFn: createQueryFn(({ database }, currency) => deleteRateOverride(database, currency)),
      invalidatesTags: ['Rate'],
    }),
  }),
});
