import {
  deleteCategory,
  insertCategory,
  listCategories,
  reorderCategories,
  updateCategory,
  type CategoryFields,
} from '../../database/categoryRepository';
import type { CategorySpending } from '../../domain/budgets';
import { loadCategorySpending } from '../../services/categories/loadCategorySpending';
import type { Category } from '../../types/category';
import type { IsoDate } from '../../types/primitives';
import { baseApi, createQueryFn } from './baseApi';

export const {
  useListCategoriesQuery,
  useListCategorySpendingQuery,
  useAddCategoryMutation,
  useEditCategoryMutation,
  useDeleteCategoryMutation,
  useReorderCategoriesMutation,
} = baseApi.injectEndpoints({
  endpoints: builder => ({
    listCategories: builder.query<Category[], void>({
      queryFn: createQueryFn(({ database }) => listCategories(database)),
      providesTags: ['Category'],
    }),
    listCategorySpending: builder.query<CategorySpending[], IsoDate>({
      queryFn: createQueryFn(({ database }, date) => loadCategorySpending(database, date)),
      providesTags: ['Category', 'Transaction', 'Rate'],
    }),
    addCategory: builder.mutation<Category, CategoryFields>({
      queryFn: createQueryFn(({ database }, fields) => insertCategory(database, fields)),
      invalidatesTags: ['Category'],
    }),
    editCategory: builder.mutation<void, CategoryFields & { categoryId: string }>({
      queryFn: createQueryFn(({ database }, { categoryId, ...fields }) =>
        updateCategory(database, categoryId, fields),
      ),
      invalidatesTags: ['Category'],
    }),
    deleteCategory: builder.mutation<void, { categoryId: string; replacementId: string | null }>({
      queryFn: createQueryFn(({ database }, { categoryId, replacementId }) =>
        deleteCategory(database, categoryId, replacementId),
      ),
      invalidatesTags: ['Category', 'Transaction', 'Rule'],
    }),
    reorderCategories: builder.mutation<void, string[]>({
      queryFn: createQueryFn(({ database }, orderedIds) => reorderCategories(database, orderedIds)),
      invalidatesTags: ['Category'],
    }),
  }),
});
