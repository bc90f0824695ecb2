import {
  deleteGroup,
  insertGroup,
  listGroups,
  renameGroup,
  reorderGroups,
} from '../../database/groupRepository';
import type { Group, GroupKind } from '../../types/group';
import { baseApi, createQueryFn } from './baseApi';

export const {
  useListGroupsQuery,
  useAddGroupMutation,
  useRenameGroupMutation,
  useDeleteGroupMutation,
  useReorderGroupsMutation,
} = baseApi.injectEndpoints({
  endpoints: builder => ({
    listGroups: builder.query<Group[], GroupKind>({
      queryFn: createQueryFn(({ database }, kind) => listGroups(database, kind)),
      providesTags: ['Group'],
    }),
    addGroup: builder.mutation<Group, { kind: GroupKind; name: string }>({
      queryFn: createQueryFn(({ database }, { kind, name }) => insertGroup(database, kind, name)),
      invalidatesTags: ['Group'],
    }),
    renameGroup: builder.mutation<void, { kind: GroupKind; groupId: string; name: string }>({
      queryFn: createQueryFn(({ database }, { kind, groupId, name }) =>
        renameGroup(database, kind, groupId, name),
      ),
      invalidatesTags: ['Group'],
    }),
    deleteGroup: builder.mutation<void, { kind: GroupKind; groupId: string }>({
      queryFn: createQueryFn(({ database }, { kind, groupId }) =>
        deleteGroup(database, kind, groupId),
      ),
      invalidatesTags: ['Group', 'Account', 'Category'],
    }),
    reorderGroups: builder.mutation<void, { kind: GroupKind; orderedIds: string[] }>({
      queryFn: createQueryFn(({ database }, { kind, orderedIds }) =>
        reorderGroups(database, kind, orderedIds),
      ),
      invalidatesTags: ['Group'],
    }),
  }),
});
