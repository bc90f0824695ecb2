import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MAX_NAME_LENGTH } from '../../constants/limits';
import { buildGroupSections } from '../../domain/groups';
import { normaliseText } from '../../domain/text';
import { useListCategoriesQuery } from '../../store/api/categoriesApi';
import { useListGroupsQuery } from '../../store/api/groupsApi';
import { AppText } from '../common/AppText';
import { OptionRow } from '../common/OptionSheet';
import { Sheet, type SheetState } from '../common/Sheet';
import { SearchField } from '../forms/SearchField';
import { NewCategoryRow } from './NewCategoryRow';
import { useCategoryAppearance } from './useCategoryAppearance';

interface Props extends SheetState {
  title?: string;
  /** `null` is uncategorised; `undefined` marks no row. */
  value?: string | null;
  excludedId?: string;
  /** Offers the search text as the name of a new category. */
  allowsCreation?: boolean;
  onChange: (categoryId: string | null) => void;
}

export function CategoryPickerSheet({
  title,
  value,
  excludedId,
  allowsCreation = true,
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
  const newName = searchText.trim().slice(0, MAX_NAME_LENGTH);
  const canCreate =
    allowsCreation &&
    newName !== '' &&
    !categories.some(({ name }) => normaliseText(name) === normaliseText(newName));

  function selectCategory(categoryId: string | null): void {
    sheetState.onClose();
    onChange(categoryId);
  }

  function renderOption(categoryId: string | null): ReactElement {
    return (
      <OptionRow
        key={categoryId}
        {...getAppearance(categoryId)}
        isSelected={categoryId === value}
        onPress={() => selectCategory(categoryId)}
      />
    );
  }

  return (
    <Sheet
      {...sheetState}
      title={title ?? t('choose')}
      header={
        <SearchField
          placeholder={t(allowsCreation ? 'searchOrCreate' : 'search')}
          value={searchText}
          onChange={setSearchText}
        />
      }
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
      {canCreate && <NewCategoryRow name={newName} onCreate={selectCategory} />}
      {searchText !== '' && matches.length === 0 && !canCreate && (
        <AppText colour="textSecondary" isCentred>
          {t('common:noMatches')}
        </AppText>
      )}
    </Sheet>
  );
}
