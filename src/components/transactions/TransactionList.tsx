import { FlashList } from '@shopify/flash-list';
import { memo, useCallback, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SCREEN_MARGIN } from '../../constants/layout';
import { buildListEntries, type TransactionListEntry } from '../../domain/transactions/daySections';
import { useDefaultCurrency } from '../../hooks/useDefaultCurrency';
import { useFormatters } from '../../hooks/useFormatters';
import { useListTransactionsInfiniteQuery } from '../../store/api/transactionsApi';
import type { IsoDate } from '../../types/primitives';
import type { TransactionFilter, TransactionId } from '../../types/transaction';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { QueryView } from '../common/QueryView';
import { SectionHeader } from '../common/Section';
import { SearchField } from '../forms/SearchField';
import { FilterChips } from './FilterChips';
import { ResultSummary } from './ResultSummary';
import { TransactionListRow, type RowActionHandler } from './TransactionListRow';

const DayHeader = memo(function DayHeaderRow({
  date,
  totalMinor,
}: {
  date: IsoDate;
  totalMinor: number | null;
}): ReactElement {
  const { formatDay, formatMoney } = useFormatters();
  const currency = useDefaultCurrency();
  return (
    <View style={styles.dayHeader}>
      <SectionHeader
        title={formatDay(date)}
        detail={
          totalMinor === null
            ? undefined
            : formatMoney({ amountMinor: totalMinor, currency }, { isSigned: true })
        }
      />
    </View>
  );
});

function NoResults({ onReset }: { onReset: () => void }): ReactElement {
  const { t } = useTranslation('transactions');
  return (
    <EmptyState picture="search" title={t('noResults.title')} message={t('noResults.message')}>
      <Button variant="outline" label={t('noResults.action')} onPress={onReset} />
    </EmptyState>
  );
}

function isNarrowed({
  searchText,
  dateRange,
  categoryIds,
  flow,
  needsReview,
}: TransactionFilter): boolean {
  return Boolean(searchText || dateRange || categoryIds || flow || needsReview);
}

interface Props {
  initialFilter: TransactionFilter;
  startsSearching?: boolean;
  /** Above the search field. */
  headline: ReactNode;
  /** Shown if there is no transaction at all. */
  emptyState: ReactElement;
  /** `null` outside selection mode. */
  selectedIds: readonly TransactionId[] | null;
  onRowAction: RowActionHandler;
  refreshControl?: ScrollViewProps['refreshControl'];
}

/** Owns the search and the filters, so that a keystroke does not render the screen around it. */
export function TransactionList({
  initialFilter,
  startsSearching,
  headline,
  emptyState,
  selectedIds,
  onRowAction,
  refreshControl,
}: Props): ReactElement {
  const { t } = useTranslation('transactions');
  const insets = useSafeAreaInsets();
  const [chipFilter, setChipFilter] = useState(initialFilter);
  const [searchText, setSearchText] = useState('');
  const filter = { ...chipFilter, searchText };
  // Results are cached by filter, so a slow earlier search cannot replace a newer one.
  const query = useListTransactionsInfiniteQuery(filter);
  const { data, error, hasNextPage } = query;
  const entries = useMemo(
    () => buildListEntries(error ? [] : (data?.pages.flat() ?? []), hasNextPage),
    [data, error, hasNextPage],
  );

  const renderEntry = useCallback(
    ({ item: entry }: { item: TransactionListEntry }) =>
      entry.kind === 'day' ? (
        <DayHeader date={entry.date} totalMinor={entry.totalMinor} />
      ) : (
        <TransactionListRow
          {...entry.item}
          isFirst={entry.isFirst}
          isLast={entry.isLast}
          isSelected={selectedIds?.includes(entry.item.id)}
          onAction={onRowAction}
        />
      ),
    [onRowAction, selectedIds],
  );

  function resetFilters(): void {
    setChipFilter({ accountIds: filter.accountIds, counterpartyName: filter.counterpartyName });
    setSearchText('');
  }

  return (
    <FlashList
      data={entries}
      renderItem={renderEntry}
      keyExtractor={entry => entry.key}
      getItemType={entry => entry.kind}
      onEndReached={() => hasNextPage && query.fetchNextPage()}
      onEndReachedThreshold={2}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={{
        paddingHorizontal: SCREEN_MARGIN,
        paddingBottom: insets.bottom + SCREEN_MARGIN,
      }}
      ListHeaderComponent={
        <View style={styles.header}>
          {headline}
          <SearchField
            placeholder={t('searchPlaceholder')}
            value={searchText}
            onChange={setSearchText}
            autoFocus={startsSearching}
          />
          <FilterChips
            filter={chipFilter}
            onChange={setChipFilter}
            isListLoaded={data !== undefined}
          />
          {(isNarrowed(filter) || filter.counterpartyName !== undefined) && (
            <ResultSummary filter={filter} isPageLoaded={query.currentData !== undefined} />
          )}
        </View>
      }
      ListEmptyComponent={
        <View style={styles.empty}>
          <QueryView query={query}>
            {() => (isNarrowed(filter) ? <NoResults onReset={resetFilters} /> : emptyState)}
          </QueryView>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: 4, gap: 12 },
  dayHeader: { paddingTop: 16, paddingBottom: 8 },
  empty: { paddingTop: 24 },
});
