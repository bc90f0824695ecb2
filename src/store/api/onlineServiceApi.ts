import type { OnlineBank } from '../../types/onlineService';
import { baseApi, createQueryFn } from './baseApi';

export const { useListOnlineBanksQuery } = baseApi.injectEndpoints({
  endpoints: builder => ({
    listOnlineBanks: builder.query<OnlineBank[], void>({
      queryFn: createQueryFn(({ aggregationService }) => aggregationService.listBanks()),
    }),
  }),
});
