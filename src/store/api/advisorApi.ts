import {
  loadAdvisorOverview,
  openAdvisorFile,
  refreshAdvisorFiles,
  type AdvisorOverview,
} from '../../services/advisor/advisorOrders';
import type { AdvisorFile } from '../../types/advisorFile';
import { createQueryFn } from './baseApi';
import { paymentsApi } from './paymentsApi';

export const {
  useGetAdvisorOverviewQuery,
  useRefreshAdvisorFilesMutation,
  useOpenAdvisorFileMutation,
} = paymentsApi.injectEndpoints({
  endpoints: builder => ({
    getAdvisorOverview: builder.query<AdvisorOverview, void>({
      queryFn: createQueryFn(loadAdvisorOverview),
      providesTags: ['Order', 'Account', 'Login'],
    }),
    refreshAdvisorFiles: builder.mutation<void, void>({
      queryFn: createQueryFn(refreshAdvisorFiles),
      invalidatesTags: ['Order', 'Login'],
    }),
    openAdvisorFile: builder.mutation<string, { accountId: string; file: AdvisorFile }>({
      queryFn: createQueryFn(openAdvisorFile),
      invalidatesTags: ['Order'],
    }),
  }),
});
