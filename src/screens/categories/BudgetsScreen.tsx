import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BudgetSummaryCard } from '../../components/categories/BudgetSummaryCard';
import { CategorySpendingList } from '../../components/categories/CategorySpendingList';
import { Button } from '../../components/common/Button';
import { IconButton } from '../../components/common/IconButton';
import { PeriodStepper } from '../../components/common/PeriodStepper';
import { QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { SkeletonList } from '../../components/common/Skeleton';
import { hasBudget } from '../../domain/budgets';
import { getPeriod } from '../../domain/periods';
import { useToday } from '../../hooks/useClock';
import { useListCategorySpendingQuery } from '../../store/api/categoriesApi';
import { useListGroupsQuery } from '../../store/api/groupsApi';
import { combineQueries } from '../../utils/combineQueries';

export function BudgetsScreen(): ReactElement {
  const { t } = useTranslation(['categories', 'common', 'rules']);
  const { navigate } = useNavigation();
  const [month, setMonth] = useState(getPeriod('month', useToday()));
  const query = combineQueries({
    groups: useListGroupsQuery('category'),
    spendings: useListCategorySpendingQuery(month.startDate),
  });
  return (
    <Screen
      kind="tab"
      title={t('common:tabs.Budgets')}
      actions={
        <>
          <IconButton
            icon="wand-sparkles"
            label={t('rules:title')}
            onPress={() => navigate('Rules')}
          />
          <IconButton
            icon="plus"
            label={t('form.newTitle')}
            onPress={() => navigate('CategoryEditor')}
          />
        </>
      }
    >
      <PeriodStepper period={month} onChange={setMonth} />
      <QueryView query={query} skeleton={<SkeletonList headerHeight={112} />}>
        {({ groups, spendings }) => (
          <>
            <BudgetSummaryCard uses={spendings.filter(hasBudget)} />
            <CategorySpendingList groups={groups} spendings={spendings} />
            <Button
              variant="dashed"
              icon="plus"
              label={t('add')}
              onPress={() => navigate('CategoryEditor')}
            />
            <Button
              variant="text"
              icon="arrow-up-down"
              label={t('arrange')}
              onPress={() => navigate('ArrangeCategories')}
            />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
