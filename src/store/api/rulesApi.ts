import { countRuleMatches } from '../../database/ruleMatchRepository';
import {
  deleteRule,
  insertRules,
  listRules,
  reorderRules,
  updateRule,
  type RuleFields,
} from '../../database/ruleRepository';
import { applyRules } from '../../services/rules/applyRules';
import type { Rule, RuleCondition } from '../../types/rule';
import { baseApi, createQueryFn } from './baseApi';

export const {
  useListRulesQuery,
  useCountRuleMatchesQuery,
  useAddRuleMutation,
  useEditRuleMutation,
  useDeleteRuleMutation,
  useReorderRulesMutation,
  useApplyRulesMutation,
} = baseApi.injectEndpoints({
  endpoints: builder => ({
    listRules: builder.query<Rule[], void>({
      queryFn: createQueryFn(({ database }) => listRules(database)),
      providesTags: ['Rule'],
    }),
    countRuleMatches: builder.query<number, RuleCondition>({
      queryFn: createQueryFn(({ database }, condition) => countRuleMatches(database, condition)),
      providesTags: ['Transaction'],
    }),
    addRule: builder.mutation<Rule[], RuleFields>({
      queryFn: createQueryFn(({ database }, fields) => insertRules(database, [fields])),
      invalidatesTags: ['Rule'],
    }),
    editRule: builder.mutation<void, Partial<RuleFields> & { ruleId: string }>({
      queryFn: createQueryFn(({ database }, { ruleId, ...changes }) =>
        updateRule(database, ruleId, changes),
      ),
      invalidatesTags: ['Rule'],
    }),
    deleteRule: builder.mutation<void, string>({
      queryFn: createQueryFn(({ database }, ruleId) => deleteRule(database, ruleId)),
      invalidatesTags: ['Rule'],
    }),
    reorderRules: builder.mutation<void, string[]>({
      queryFn: createQueryFn(({ database }, orderedIds) => reorderRules(database, orderedIds)),
      invalidatesTags: ['Rule'],
    }),
    applyRules: builder.mutation<number, void>({
      queryFn: createQueryFn(({ database }) => applyRules(database)),
      invalidatesTags: ['Transaction'],
    }),
  }),
});
