import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { useSummariseTransactionsQuery } from '../../store/api/transactionsApi';
import type { TransactionFilter } from '../../types/transaction';
import { CategoryPickerSheet } from '../categories/CategoryPickerSheet';
import { useCategoryAppearance } from '../categories/useCategoryAppearance';
import { Chip, ChipRow } from '../common/Chip';
import { DateRangeSheet } from '../forms/DateRangeSheet';

interface Props {
  filter: TransactionFilter;
  onChange: (filter: TransactionFilter) => void;
  /** The counts wait for the first page, which the user needs sooner. */
  isListLoaded: boolean;
}

export const FilterChips = memo(function FilterChipRow({
  filter,
  onChange,
  isListLoaded,
}: Props): ReactElement {
  const { t } = useTranslation(['transactions', 'categories']);
  const { formatDateRange, formatNumber } = useFormatters();
  const getAppearance = useCategoryAppearance();
  const [openSheet, setOpenSheet] = useState<'dates' | 'category' | null>(null);
  const options = { skip: !isListLoaded };
  const uncategorisedCount =
    useSummariseTransactionsQuery({ ...filter, categoryIds: [null] }, options).data
      ?.transactionCount ?? 0;
  const reviewCount =
    useSummariseTransactionsQuery({ ...filter, needsReview: true }, options).data
      ?.transactionCount ?? 0;
  const { dateRange, flow, needsReview } = filter;
  const categoryId = filter.categoryIds?.[0];
  const changeFilter = (changes: TransactionFilter): void => onChange({ ...filter, ...changes });
  const clearFlow = (): void => changeFilter({ flow: undefined });
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <>
      <ChipRow>
        <Chip
          icon="calendar"
          label={dateRange ? formatDateRange(dateRange) : t('dates.title')}
          isSelected={dateRange !== undefined}
          onPress={() => setOpenSheet('dates')}
          onClear={() => changeFilter({ dateRange: undefined })}
        />
        <Chip
          hasMenu
          label={
            categoryId && filter.categoryIds
              ? filter.categoryIds.map(id => getAppearance(id).title).join(', ')
              : t('categories:category')
          }
          isSelected={Boolean(categoryId)}
          onPress={() => setOpenSheet('category')}
          onClear={() => changeFilter({ categoryIds: undefined })}
        />
        {(uncategorisedCount > 0 || categoryId === null) && (
          <Chip
            label={`${t('categories:uncategorised')} · ${formatNumber(uncategorisedCount)}`}
            isSelected={categoryId === null}
            onPress={() => changeFilter({ categoryIds: categoryId === null ? undefined : [null] })}
          />
        )}
        {(reviewCount > 0 || needsReview) && (
          <Chip
            label={`${t('review.badge')} · ${formatNumber(reviewCount)}`}
            isSelected={needsReview}
            onPress={() => changeFilter({ needsReview: !needsReview })}
          />
        )}
        {flow && (
          <Chip isSelected label={t(`flows.${flow}`)} onPress={clearFlow} onClear={clearFlow} />
        )}
      </ChipRow>
      <DateRangeSheet
        isVisible={openSheet === 'dates'}
        onClose={closeSheet}
        value={dateRange}
        onChange={value => changeFilter({ dateRange: value })}
      />
      <CategoryPickerSheet
        allowsCreation={false}
        isVisible={openSheet === 'category'}
        onClose={closeSheet}
        value={categoryId}
        onChange={value => changeFilter({ categoryIds: [value] })}
      />
    </>
  );
});
