import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { hasBudget, sumBudgets, type CategorySpending } from '../../domain/budgets';
import { buildGroupSections } from '../../domain/groups';
import { useFormatters } from '../../hooks/useFormatters';
import type { Group } from '../../types/group';
import { AppText } from '../common/AppText';
import { ListCard } from '../common/Card';
import { MenuSheet } from '../common/MenuSheet';
import { Section } from '../common/Section';
import type { SheetState } from '../common/Sheet';
import { CategorySpendingRow } from './CategorySpendingRow';

function CategoryMenu({
  spending,
  ...sheetState
}: { spending: CategorySpending } & SheetState): ReactElement {
  const { t } = useTranslation('categories');
  const { navigate } = useNavigation();
  const { id, name, period } = spending;
  return (
    <MenuSheet
      {...sheetState}
      title={name}
      items={[
        {
          icon: 'list',
          title: t('showTransactions'),
          onPress: () =>
            navigate('Transactions', {
              filter: {
                categoryIds: [id],
                dateRange: period,
                flow: hasBudget(spending) ? 'expense' : undefined,
              },
            }),
        },
        {
          icon: 'pencil',
          title: t(hasBudget(spending) ? 'editWithBudget' : 'editWithoutBudget'),
          onPress: () => navigate('CategoryEditor', { categoryId: id }),
        },
      ]}
    />
  );
}

interface Props {
  groups: readonly Group[];
  spendings: readonly CategorySpending[];
}

/** The tree of groups and categories: first those with a budget, then the others. */
export function CategorySpendingList({ groups, spendings }: Props): ReactElement {
  const { t } = useTranslation(['categories', 'common']);
  const { formatMoney } = useFormatters();
  const [menu, setMenu] = useState<{ spending: CategorySpending; isVisible: boolean }>();
  const budgeted = spendings.filter(hasBudget);
  const unbudgeted = spendings.filter(spending => !hasBudget(spending));

  function formatGroupTotal(members: CategorySpending[]): string | undefined {
    if (!members.every(hasBudget)) {
      return undefined;
    }
    const { spentMinor, budgetMinor, currency, isPartial } = sumBudgets(members);
    const amounts = [spentMinor, budgetMinor].map(amountMinor =>
      formatMoney({ amountMinor, currency }, { isRounded: true }),
    );
    return isPartial ? undefined : amounts.join(' / ');
  }

  function renderSections(sectionSpendings: CategorySpending[]): ReactElement[] {
    return buildGroupSections(groups, sectionSpendings).map(({ group, members }) => (
      <Section
        key={group?.id ?? ''}
        title={group?.name ?? t('common:groups.none')}
        detail={formatGroupTotal(members)}
      >
        <ListCard>
          {members.map(spending => (
            <CategorySpendingRow
              key={spending.id}
              spending={spending}
              onPress={() => setMenu({ spending, isVisible: true })}
            />
          ))}
        </ListCard>
      </Section>
    ));
  }

  return (
    <>
      {renderSections(budgeted)}
      {budgeted.length > 0 && unbudgeted.length > 0 && (
        <AppText role="heading" variant="label" colour="textSecondary" isCentred>
          {t('withoutBudget')}
        </AppText>
      )}
      {renderSections(unbudgeted)}
      {menu && <CategoryMenu {...menu} onClose={() => setMenu({ ...menu, isVisible: false })} />}
    </>
  );
}
