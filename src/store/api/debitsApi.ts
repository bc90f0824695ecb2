import { deleteMandate, updateMandate } from '../../database/mandateRepository';
import { getLocalDate } from '../../domain/dates';
import { listDebitLimits, type AccountDebitLimits } from '../../services/debits/debitLimits';
import { draftCollection, type CollectionRequest } from '../../services/debits/draftCollection';
import { importMembers, type MemberImport } from '../../services/debits/importMembers';
import {
  listMandateRecords,
  saveMandate,
  type MandateEdit,
} from '../../services/debits/mandateRegister';
import type { MandateRecord } from '../../types/mandate';
import { baseApi, createQueryFn } from './baseApi';

export const {
  useListMandatesQuery,
  useListDebitLimitsQuery,
  useSaveMandateMutation,
  useSetMandateRevokedMutation,
  useDeleteMandateMutation,
  useImportMembersMutation,
  useDraftCollectionMutation,
} = baseApi.enhanceEndpoints({ addTagTypes: ['Mandate', 'Order'] }).injectEndpoints({
  endpoints: builder => ({
    listMandates: builder.query<MandateRecord[], string>({
      queryFn: createQueryFn(({ clock, database }, accountId) =>
        listMandateRecords(database, accountId, getLocalDate(clock.getTimestamp())),
      ),
      providesTags: ['Mandate', 'Order', 'Transaction'],
    }),
    listDebitLimits: builder.query<AccountDebitLimits[], void>({
      queryFn: createQueryFn(listDebitLimits),
      // The dates depend on the time of day.
      keepUnusedDataFor: 0,
      providesTags: ['Account', 'Login'],
    }),
    saveMandate: builder.mutation<void, MandateEdit>({
      queryFn: createQueryFn(({ database }, edit) => saveMandate(database, edit)),
      invalidatesTags: ['Mandate'],
    }),
    setMandateRevoked: builder.mutation<void, { mandateId: string; isRevoked: boolean }>({
      queryFn: createQueryFn(({ database }, { mandateId, ...changes }) =>
        updateMandate(database, mandateId, changes),
      ),
      invalidatesTags: ['Mandate'],
    }),
    deleteMandate: builder.mutation<void, string>({
      queryFn: createQueryFn(({ database }, mandateId) => deleteMandate(database, mandateId)),
      invalidatesTags: ['Mandate'],
    }),
    importMembers: builder.mutation<void, MemberImport>({
      queryFn: createQueryFn(importMembers),
      invalidatesTags: ['Mandate'],
    }),
    draftCollection: builder.mutation<string[], CollectionRequest>({
      queryFn: createQueryFn(draftCollection),
      invalidatesTags: ['Order'],
    }),
  }),
});
