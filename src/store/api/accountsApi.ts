import {
  getAccount,
  listAccounts,
  reorderAccounts,
  type AccountChanges,
  type NewAccount,
} from '../../database/accountRepository';
import { listHoldings } from '../../database/holdingRepository';
import { addAccounts, editAccount, removeAccount } from '../../services/accounts/manageAccounts';
import type { Account } from '../../types/account';
import type { Holding } from '../../types/statement';
import { baseApi, createQueryFn } from './baseApi';

export const {
  useListAccountsQuery,
  useGetAccountQuery,
  useListHoldingsQuery,
  useAddAccountsMutation,
  useEditAccountMutation,
  useRemoveAccountMutation,
  useReorderAccountsMutation,
} = baseApi.injectEndpoints({
  endpoints: builder => ({
    listAccounts: builder.query<Account[], void>({
      queryFn: createQueryFn(({ database }) => listAccounts(database)),
      providesTags: ['Account'],
    }),
    getAccount: builder.query<Account, string>({
      queryFn: createQueryFn(({ database }, accountId) => getAccount(database, accountId)),
      providesTags: ['Account'],
    }),
    listHoldings: builder.query<Holding[], string>({
      queryFn: createQueryFn(({ database }, accountId) => listHoldings(database, accountId)),
      providesTags: ['Account'],
    }),
    addAccounts: builder.mutation<Account[], NewAccount[]>({
      queryFn: createQueryFn(({ database }, accounts) => addAccounts(database, accounts)),
      invalidatesTags: ['Account', 'Transaction'],
    }),
    editAccount: builder.mutation<void, { accountId: string; changes: AccountChanges }>({
      queryFn: createQueryFn(({ database }, { accountId, changes }) =>
        editAccount(database, accountId, changes),
      ),
      invalidatesTags: ['Account', 'Transaction'],
    }),
    removeAccount: builder.mutation<void, string>({
      queryFn: createQueryFn(removeAccount),
      invalidatesTags: ['Account', 'Transaction'],
    }),
    reorderAccounts: builder.mutation<void, string[]>({
      queryFn: createQueryFn(({ database }, orderedIds) => reorderAccounts(database, orderedIds)),
      invalidatesTags: ['Account'],
    }),
  }),
});
