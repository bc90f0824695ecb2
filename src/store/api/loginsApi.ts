import { updateLogin } from '../../database/loginRepository';
import {
  changeAddress,
  changeTanMethod,
  deleteSavedPin,
  listLoginSummaries,
  reenterPin,
  removeLogin,
  type LoginSummary,
} from '../../services/logins/manageLogins';
import { revokeConsent } from '../../services/onlineService/consents';
import { baseApi, createQueryFn } from './baseApi';

export const {
  useListLoginsQuery,
  useReenterPinMutation,
  useDeleteSavedPinMutation,
  useChangeTanMethodMutation,
  useChangeAddressMutation,
  useSetAutoRefreshMutation,
  useRemoveLoginMutation,
} = baseApi.injectEndpoints({
  endpoints: builder => ({
    listLogins: builder.query<LoginSummary[], void>({
      queryFn: createQueryFn(({ database }) => listLoginSummaries(database)),
      providesTags: ['Login', 'Account'],
    }),
    reenterPin: builder.mutation<void, string>({
      queryFn: createQueryFn(reenterPin),
      invalidatesTags: ['Login'],
    }),
    deleteSavedPin: builder.mutation<void, string>({
      queryFn: createQueryFn(deleteSavedPin),
      invalidatesTags: ['Login'],
    }),
    changeTanMethod: builder.mutation<void, string>({
      queryFn: createQueryFn(changeTanMethod),
      invalidatesTags: ['Login'],
    }),
    changeAddress: builder.mutation<void, { loginId: string; address: string }>({
      queryFn: createQueryFn((context, { loginId, address }) =>
        changeAddress(context, loginId, address),
      ),
      invalidatesTags: ['Login'],
    }),
    setAutoRefresh: builder.mutation<void, { loginId: string; isAutoRefreshEnabled: boolean }>({
      queryFn: createQueryFn(({ database }, { loginId, ...changes }) =>
        updateLogin(database, loginId, changes),
      ),
      invalidatesTags: ['Login'],
    }),
    removeLogin: builder.mutation<void, string>({
      queryFn: createQueryFn(async (context, loginId) => {
        await revokeConsent(context, loginId);
        await removeLogin(context, loginId);
      }),
      invalidatesTags: ['Login', 'Account'],
    }),
  }),
});
