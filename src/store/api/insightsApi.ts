import { deleteEarlierSnapshots } from '../../database/balanceRepository';
import { deleteContractRecord, saveContractRecord } from '../../database/contractRepository';
import type { Reconciliation } from '../../domain/insights/reconciliation';
import {
  loadBalanceHistory,
  type BalanceHistoryQuery,
} from '../../services/insights/loadBalanceHistory';
import { loadInsights, type Insights } from '../../services/insights/loadInsights';
import { reconcileAccount } from '../../services/insights/reconcileAccount';
import type { ContractRecord } from '../../types/contract';
import type { BalancePoint } from '../../types/forecast';
import type { IsoDate } from '../../types/primitives';
import { baseApi, createQueryFn } from './baseApi';

// Whatever adds or removes a booking also invalidates `Account`. Leaving out `Transaction` keeps a
// changed note or category from repeating the detection.
export const {
  useGetInsightsQuery,
  useGetBalanceHistoryQuery,
  useReconcileAccountQuery,
  useSaveContractMutation,
  useDeleteContractMutation,
  useAcceptGapMutation,
} = baseApi.enhanceEndpoints({ addTagTypes: ['Contract', 'Order'] }).injectEndpoints({
  endpoints: builder => ({
    getInsights: builder.query<Insights, IsoDate>({
      queryFn: createQueryFn(({ database }, today) => loadInsights(database, today)),
      providesTags: ['Account', 'Contract', 'Order', 'Rate'],
    }),
    getBalanceHistory: builder.query<BalancePoint[], BalanceHistoryQuery>({
      queryFn: createQueryFn(({ database }, query) => loadBalanceHistory(database, query)),
      providesTags: ['Account', 'Rate'],
    }),
    reconcileAccount: builder.query<Reconciliation, string>({
      queryFn: createQueryFn(({ database }, accountId) => reconcileAccount(database, accountId)),
      providesTags: ['Account'],
    }),
    saveContract: builder.mutation<void, ContractRecord>({
      queryFn: createQueryFn(({ database }, record) => saveContractRecord(database, record)),
      invalidatesTags: ['Contract'],
    }),
    deleteContract: builder.mutation<void, string>({
      queryFn: createQueryFn(({ database }, contractId) =>
        deleteContractRecord(database, contractId),
      ),
      invalidatesTags: ['Contract'],
    }),
    acceptGap: builder.mutation<void, string>({
      queryFn: createQueryFn(({ database }, accountId) =>
        deleteEarlierSnapshots(database, accountId),
      ),
      invalidatesTags: ['Account'],
    }),
  }),
});
