import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import type { AnimatedRef } from 'react-native-reanimated';
import { normaliseText } from '../../domain/text';
import { useAction } from '../../hooks/useAction';
import { useRuleDescription } from '../../hooks/useRuleDescription';
import { useReorderRulesMutation } from '../../store/api/rulesApi';
import type { Rule } from '../../types/rule';
import { useCategoryAppearance } from '../categories/useCategoryAppearance';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { SortableList } from '../common/SortableList';
import { SearchField } from '../forms/SearchField';
import { ExpandableList } from '../payments/ExpandableList';
import { RuleRow } from './RuleRow';

/** A sortable list cannot recycle its rows, so it grows one page at a time. */
const PAGE_SIZE = 20;

interface Props {
  rules: Rule[];
  scrollRef: AnimatedRef<ScrollView>;
}

function RuleRanking({ rules, scrollRef }: Props): ReactElement {
  const { t } = useTranslation(['rules', 'payments']);
  const describeRule = useRuleDescription();
  const [reorderRules] = useReorderRulesMutation();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const hiddenIds = rules.slice(visibleCount).map(({ id }) => id);
  const reorder = useAction((visibleIds: string[]) =>
    reorderRules([...visibleIds, ...hiddenIds]).unwrap(),
  );
  const visibleRules = useMemo(() => rules.slice(0, visibleCount), [rules, visibleCount]);
  return (
    <>
      <AppText variant="caption" colour="textSecondary">
        {t('explanation')}
      </AppText>
      <SortableList
        items={visibleRules}
        getName={describeRule}
        renderRow={rule => <RuleRow rule={rule} />}
        onReorder={reorder.run}
        scrollRef={scrollRef}
      />
      {hiddenIds.length > 0 && (
        <Button
          variant="text"
          label={t('payments:showMore', { hiddenCount: hiddenIds.length })}
          onPress={() => setVisibleCount(visibleCount + 2 * PAGE_SIZE)}
        />
      )}
    </>
  );
}

function RuleMatches({ rules, searchText }: { rules: Rule[]; searchText: string }): ReactElement {
  const { t } = useTranslation();
  const describeRule = useRuleDescription();
  const getAppearance = useCategoryAppearance();
  const matches = rules.filter(rule =>
    normaliseText(`${getAppearance(rule.categoryId).title} ${describeRule(rule)}`).includes(
      normaliseText(searchText),
    ),
  );
  return matches.length > 0 ? (
    <ExpandableList items={matches} renderItem={rule => <RuleRow key={rule.id} rule={rule} />} />
  ) : (
    <AppText colour="textSecondary" isCentred>
      {t('noMatches')}
    </AppText>
  );
}

/** The rules in their order, or those whose category or condition matches a search. */
export function RuleList({ rules, scrollRef }: Props): ReactElement {
  const { t } = useTranslation('rules');
  const [searchText, setSearchText] = useState('');
  return (
    <>
      <SearchField placeholder={t('search')} value={searchText} onChange={setSearchText} />
      {searchText === '' ? (
        <RuleRanking rules={rules} scrollRef={scrollRef} />
      ) : (
        <RuleMatches rules={rules} searchText={searchText} />
      )}
    </>
  );
}
