import { loadDebitAccess, type DebitAccess } from '../../services/debits/debitAccess';
import { loadAddOn } from '../../services/purchases/entitlements';
import {
  manageSubscription,
  purchaseAddOn,
  renewEntitlements,
  restorePurchases,
} from '../../services/purchases/managePurchases';
import type { AddOn, ProductId, StoreProduct } from '../../types/purchase';
import { baseApi, createQueryFn } from './baseApi';

/** A login's status follows from the purchase, and its refresh can renew the purchase. */
const PURCHASE_TAGS = ['Purchase', 'Login'] as const;

export const {
  useGetAddOnQuery,
  useLazyGetAddOnQuery,
  useGetDebitAccessQuery,
  useLazyGetDebitAccessQuery,
  useListStoreProductsQuery,
  usePurchaseAddOnMutation,
  useRestorePurchasesMutation,
  useRenewEntitlementsMutation,
  useManageSubscriptionMutation,
} = baseApi.enhanceEndpoints({ addTagTypes: ['Purchase'] }).injectEndpoints({
  endpoints: builder => ({
    getAddOn: builder.query<AddOn, ProductId>({
      queryFn: createQueryFn(loadAddOn),
      providesTags: PURCHASE_TAGS,
    }),
    getDebitAccess: builder.query<DebitAccess, void>({
      queryFn: createQueryFn(loadDebitAccess),
      providesTags: ['Purchase', 'Account'],
    }),
    listStoreProducts: builder.query<StoreProduct[], void>({
      queryFn: createQueryFn(({ billing }) => billing.products()),
    }),
    purchaseAddOn: builder.mutation<AddOn, ProductId>({
      queryFn: createQueryFn(purchaseAddOn),
      invalidatesTags: PURCHASE_TAGS,
    }),
    restorePurchases: builder.mutation<AddOn[], void>({
      queryFn: createQueryFn(restorePurchases),
      invalidatesTags: PURCHASE_TAGS,
    }),
    renewEntitlements: builder.mutation<AddOn[], void>({
      queryFn: createQueryFn(renewEntitlements),
      invalidatesTags: PURCHASE_TAGS,
    }),
    manageSubscription: builder.mutation<void, void>({
      queryFn: createQueryFn(manageSubscription),
      invalidatesTags: PURCHASE_TAGS,
    }),
  }),
});
