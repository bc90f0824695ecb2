import type { Period } from '../../domain/periods';
import { loadAnalysis, loadTrend, type TrendPoint } from '../../services/analysis/loadAnalysis';
import type { Analysis } from '../../types/analysis';
import type { TransactionFilter } from '../../types/transaction';
import { baseApi, createQueryFn } from './baseApi';

export const { useGetAnalysisQuery, useGetTrendQuery } = baseApi.injectEndpoints({
  endpoints: builder => ({
    getAnalysis: builder.query<Analysis, TransactionFilter>({
      queryFn: createQueryFn(({ database }, filter) => loadAnalysis(database, filter)),
      providesTags: ['Transaction', 'Rate'],
    }),
    getTrend: builder.query<TrendPoint[], { filter: TransactionFilter; period: Period }>({
      queryFn: createQueryFn(({ database }, { filter, period }) =>
        loadTrend(database, filter, period),
      ),
      providesTags: ['Transaction', 'Rate'],
    }),
  }),
});
