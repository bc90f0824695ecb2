import { deleteDraft, findLatestOrder, listOrders } from '../../database/orderRepository';
import { listPlannedPayments } from '../../database/plannedPaymentRepository';
import type { OrderListItem } from '../../domain/payments/orders';
import { copyOrder, saveDraft } from '../../services/payments/drafts';
import { exportOrder } from '../../services/payments/exportOrder';
import { loadOrderDetail, type OrderDetail } from '../../services/payments/loadOrderDetail';
import { listPaymentAccounts } from '../../services/payments/paymentAccounts';
import { refreshPlannedPayments } from '../../services/payments/plannedPayments';
import { listRecipients, type Recipient } from '../../services/payments/recipients';
import { recordOutcome } from '../../services/payments/resolveOrders';
import type { PaymentAccount } from '../../types/paymentAccount';
import type { PostalAddress } from '../../types/paymentDocument';
import type { OrderContent, PayeeMismatch } from '../../types/paymentOrder';
import type { PlannedPayment } from '../../types/plannedPayment';
import { baseApi, createQueryFn } from './baseApi';

// A refresh invalidates `Transaction`, and can resolve orders and replace the order lists.
const ORDER_TAGS = ['Order', 'Transaction'] as const;

export const paymentsApi = baseApi.enhanceEndpoints({ addTagTypes: ['Order'] }).injectEndpoints({
  endpoints: builder => ({
    listPaymentAccounts: builder.query<PaymentAccount[], void>({
      queryFn: createQueryFn(({ database }) => listPaymentAccounts(database)),
      providesTags: ['Account', 'Login'],
    }),
    listRecipients: builder.query<Recipient[], void>({
      queryFn: createQueryFn(listRecipients),
      providesTags: ORDER_TAGS,
    }),
    getOwnerAddress: builder.query<PostalAddress, void>({
      queryFn: createQueryFn(async ({ database }) => {
        const order = await findLatestOrder(database, 'foreign');
        return order?.kind === 'foreign' ? order.payload.ownerAddress : {};
      }),
      providesTags: ['Order'],
    }),
    listOrders: builder.query<OrderListItem[], void>({
      queryFn: createQueryFn(({ database }) => listOrders(database)),
      providesTags: ORDER_TAGS,
    }),
    getOrderDetail: builder.query<OrderDetail, string>({
      queryFn: createQueryFn(loadOrderDetail),
      providesTags: [...ORDER_TAGS, 'Account'],
    }),
    listPlannedPayments: builder.query<PlannedPayment[], void>({
      queryFn: createQueryFn(({ database }) => listPlannedPayments(database)),
      providesTags: ORDER_TAGS,
    }),
    saveDraft: builder.mutation<string, { content: OrderContent; replacedDraftId?: string }>({
      queryFn: createQueryFn((context, { content, replacedDraftId }) =>
        saveDraft(context, content, replacedDraftId),
      ),
      invalidatesTags: ['Order'],
    }),
    copyOrder: builder.mutation<string, { orderId: string; mismatches?: PayeeMismatch[] }>({
      queryFn: createQueryFn((context, { orderId, mismatches }) =>
        copyOrder(context, orderId, mismatches),
      ),
      invalidatesTags: ['Order'],
    }),
    deleteDraft: builder.mutation<unknown, string>({
      queryFn: createQueryFn(({ database }, orderId) => deleteDraft(database, orderId)),
      invalidatesTags: ['Order'],
    }),
    exportOrder: builder.mutation<void, { orderId: string; isRestoreWarningAccepted: boolean }>({
      queryFn: createQueryFn((context, { orderId, ...options }) =>
        exportOrder(context, orderId, options),
      ),
      invalidatesTags: ['Order'],
    }),
    recordOutcome: builder.mutation<void, { orderId: string; wasExecuted: boolean }>({
      queryFn: createQueryFn((context, { orderId, wasExecuted }) =>
        recordOutcome(context, orderId, wasExecuted),
      ),
      invalidatesTags: ['Order'],
    }),
    refreshPlannedPayments: builder.mutation<void, void>({
      queryFn: createQueryFn(refreshPlannedPayments),
      invalidatesTags: ['Order', 'Login'],
    }),
  }),
});

export const {
  useListPaymentAccountsQuery,
  useListRecipientsQuery,
  useGetOwnerAddressQuery,
  useListOrdersQuery,
  useGetOrderDetailQuery,
  useListPlannedPaymentsQuery,
  useSaveDraftMutation,
  useCopyOrderMutation,
  useDeleteDraftMutation,
  useExportOrderMutation,
  useRecordOutcomeMutation,
  useRefreshPlannedPaymentsMutation,
} = paymentsApi;
