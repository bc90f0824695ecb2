import { useState } from 'react';
import { getPeriod, type Period } from '../domain/periods';
import { useListAccountsQuery } from '../store/api/accountsApi';
import { useListCategoriesQuery } from '../store/api/categoriesApi';
import { useListGroupsQuery } from '../store/api/groupsApi';
import type { PeriodUnit } from '../types/category';
import type { Group, GroupKind } from '../types/group';
import type { TransactionFilter } from '../types/transaction';
import { useToday } from './useClock';

export interface GroupSelection {
  groups: Group[];
  /** `undefined` stands for all groups. */
  group: Group | undefined;
  memberIds: string[] | undefined;
  selectGroup(groupId: string | null): void;
}

export interface AnalysisScope {
  period: Period;
  setPeriod(period: Period): void;
  setUnit(unit: PeriodUnit): void;
  accountSelection: GroupSelection;
  categorySelection: GroupSelection;
  filter: TransactionFilter;
}

function useGroupSelection(
  kind: GroupKind,
  members: readonly { id: string; groupId: string | null }[] = [],
): GroupSelection {
  const { data: groups = [] } = useListGroupsQuery(kind);
  const [groupId, selectGroup] = useState<string | null>(null);
  const group = groups.find(({ id }) => id === groupId);
  const memberIds =
    group && members.filter(member => member.groupId === groupId).map(({ id }) => id);
  return { groups, group, memberIds, selectGroup };
}

/** The period and the groups that the analysis covers. */
export function useAnalysisScope(): AnalysisScope {
  const today = useToday();
  const [period, setPeriod] = useState(getPeriod('month', today));
  const accountSelection = useGroupSelection('account', useListAccountsQuery().data);
  const categorySelection = useGroupSelection('category', useListCategoriesQuery().data);
  return {
    period,
    setPeriod,
    setUnit: unit => setPeriod(getPeriod(unit, period.endDate < today ? period.endDate : today)),
    accountSelection,
    categorySelection,
    filter: {
      dateRange: period,
      accountIds: accountSelection.memberIds,
      categoryIds: categorySelection.memberIds,
    },
  };
}
