import { loadConversion, loadExchangeRates } from '../../services/rates/exchangeRates';
import type { CurrencyConversion, ExchangeRates } from '../../types/exchangeRate';
import { baseApi, createQueryFn } from './baseApi';

export const { useGetConversionQuery, useGetExchangeRatesQuery } = baseApi.injectEndpoints({
  endpoints: builder => ({
    getConversion: builder.query<CurrencyConversion, void>({
      queryFn: createQueryFn(({ database }) => loadConversion(database)),
      providesTags: ['Rate'],
    }),
    getExchangeRates: builder.query<ExchangeRates, void>({
      queryFn: createQueryFn(({ database }) => loadExchangeRates(database)),
      providesTags: ['Rate'],
    }),
  }),
});
