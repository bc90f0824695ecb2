import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { buildGroupSections } from '../../domain/groups';
import { normaliseText } from '../../domain/text';
import { useListCategoriesQuery } from '../../store/api/categoriesApi';
import { useListGroupsQuery } from '../../store/api/groupsApi';
import { AppText } from '../common/AppText';
import { OptionRow } from '../common/OptionSheet';
import { Sheet, type SheetState } from '../common/Sheet';
import { SearchField } from '../forms/SearchField';
import { useCategoryAppearance } from './useCategoryAppearance';

interface Props extends SheetState {
  title?: string;
  /** `null` is uncategorised; `undefined` marks no row. */
  value?: string | null;
  excludedId?: string;
  onChange: (categoryId: string | null) => void;
}

export function CategoryPickerSheet({
  title,
  value,
  excludedId,
  onChange,
  ...sheetState
}: Props): ReactElement {
  const { t } = useTranslation(['categories', 'common']);
  const getAppearance = useCategoryAppearance();
  const { data: categories = [] } = useListCategoriesQuery();
  const { data: groups = [] } = useListGroupsQuery('category');
  const [searchText, setSearchText] = useState('');
  const matches = categories.filter(
    ({ id, name }) => id !== excludedId && normaliseText(name).includes(normaliseText(searchText)),
  );

  function renderOption(categoryId: string | null): ReactElement {
    return (
      <OptionRow
        key={categoryId}
        {...getAppearance(categoryId)}
        isSelected={categoryId === value}
        onPress={() => {
          sheetState.onClose();
          onChange(categoryId);
        }}
      />
    );
  }

  return (
    <Sheet
      {...sheetState}
      title={title ?? t('choose')}
      header={<SearchField placeholder={t('search')} value={searchText} onChange={setSearchText} />}
      onHidden={() => setSearchText('')}
    >
      {buildGroupSections(groups, matches).map(({ group, members }) => (
        <View key={group?.id ?? ''}>
          <AppText variant="label" colour="textSecondary">
            {group?.name ?? t('common:groups.none')}
          </AppText>
          {members.map(category => renderOption(category.id))}
        </View>
      ))}
      {searchText === '' && renderOption(null)}
      {searchText !== '' && matches.length === 0 && (
        <AppText colour="textSecondary" isCentred>
          {t('common:noMatches')}
        </AppText>
      )}
    </Sheet>
  );
}
