import { saveManualCategory, saveSplitLines } from '../../database/splitRepository';
import {
  listTransactionPage,
  PAGE_SIZE,
  summariseTransactions,
} from '../../database/transactionListRepository';
import { updateTransaction } from '../../database/transactionRepository';
import { loadConversion } from '../../services/rates/exchangeRates';
import {
  loadTransactionDetail,
  type TransactionDetail,
} from '../../services/transactions/loadTransactionDetail';
import {
  addManualTransaction,
  editManualTransaction,
  removeManualTransaction,
  type ManualTransactionFields,
} from '../../services/transactions/manualTransactions';
import type {
  SplitLine,
  Transaction,
  TransactionCursor,
  TransactionFilter,
  TransactionId,
  TransactionListItem,
  TransactionSummary,
} from '../../types/transaction';
import { baseApi, createQueryFn } from './baseApi';

/** What the user can change on any transaction, apart from its category. */
export type Annotations = Partial<
  Pick<Transaction, 'note' | 'isTransfer' | 'isManualTransfer' | 'needsReview'>
>;

/** Each keystroke of a search creates a cache entry, so unused ones are dropped quickly. */
const SEARCH_CACHE_SECONDS = 5;

export const {
  useListTransactionsInfiniteQuery,
  useSummariseTransactionsQuery,
  useGetTransactionDetailQuery,
  useCategoriseTransactionsMutation,
  useSplitTransactionMutation,
  useAnnotateTransactionMutation,
  useAddManualTransactionMutation,
  useEditManualTransactionMutation,
  useRemoveManualTransactionMutation,
} = baseApi.injectEndpoints({
  endpoints: builder => ({
    listTransactions: builder.infiniteQuery<
      TransactionListItem[],
      TransactionFilter,
      TransactionCursor | null
    >({
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: page => (page.length === PAGE_SIZE ? page[PAGE_SIZE - 1] : undefined),
      },
      queryFn: createQueryFn(async ({ database }, { queryArg, pageParam }) =>
        listTransactionPage(database, queryArg, await loadConversion(database), pageParam),
      ),
      providesTags: ['Transaction', 'Rate'],
      keepUnusedDataFor: SEARCH_CACHE_SECONDS,
    }),
    summariseTransactions: builder.query<TransactionSummary, TransactionFilter>({
      queryFn: createQueryFn(async ({ database }, filter) =>
        summariseTransactions(database, filter, await loadConversion(database)),
      ),
      providesTags: ['Transaction', 'Rate'],
      keepUnusedDataFor: SEARCH_CACHE_SECONDS,
    }),
    getTransactionDetail: builder.query<TransactionDetail, TransactionId>({
      queryFn: createQueryFn(({ database }, transactionId) =>
        loadTransactionDetail(database, transactionId),
      ),
      providesTags: ['Transaction', 'Rule'],
    }),
    categoriseTransactions: builder.mutation<
      void,
      { transactionIds: TransactionId[]; categoryId: string | null }
    >({
      queryFn: createQueryFn(({ database }, { transactionIds, categoryId }) =>
        saveManualCategory(database, transactionIds, categoryId),
      ),
      invalidatesTags: ['Transaction'],
    }),
    splitTransaction: builder.mutation<void, { transactionId: TransactionId; lines: SplitLine[] }>({
      queryFn: createQueryFn(({ database }, { transactionId, lines }) =>
        saveSplitLines(database, transactionId, lines),
      ),
      invalidatesTags: ['Transaction'],
    }),
    annotateTransaction: builder.mutation<void, Annotations & { transactionId: TransactionId }>({
      queryFn: createQueryFn(({ database }, { transactionId, ...annotations }) =>
        updateTransaction(database, transactionId, annotations),
      ),
      invalidatesTags: ['Transaction'],
    }),
    addManualTransaction: builder.mutation<void, ManualTransactionFields & { accountId: string }>({
      queryFn: createQueryFn(({ database }, { accountId, ...fields }) =>
        addManualTransaction(database, accountId, fields),
      ),
      invalidatesTags: ['Transaction', 'Account'],
    }),
    editManualTransaction: builder.mutation<
      void,
      ManualTransactionFields & { transactionId: TransactionId }
    >({
      queryFn: createQueryFn(({ database }, { transactionId, ...fields }) =>
        editManualTransaction(database, transactionId, fields),
      ),
      invalidatesTags: ['Transaction', 'Account'],
    }),
    removeManualTransaction: builder.mutation<void, TransactionId>({
      queryFn: createQueryFn(({ database }, transactionId) =>
        removeManualTransaction(database, transactionId),
      ),
      invalidatesTags: ['Transaction', 'Account'],
    }),
  }),
});
