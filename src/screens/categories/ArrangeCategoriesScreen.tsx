import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/common/ListRow';
import { ArrangeScreenLayout } from '../../components/groups/ArrangeScreenLayout';
import {
  useListCategoriesQuery,
  useReorderCategoriesMutation,
} from '../../store/api/categoriesApi';
import type { ScreenProps } from '../../types/navigation';

export function ArrangeCategoriesScreen({
  navigation,
}: ScreenProps<'ArrangeCategories'>): ReactElement {
  const { t } = useTranslation('categories');
  const query = useListCategoriesQuery();
  const [reorderCategories] = useReorderCategoriesMutation();
  return (
    <ArrangeScreenLayout
      kind="category"
      title={t('arrange')}
      membersQuery={query}
      renderMember={({ id, name, icon, colour }) => (
        <ListRow
          isSingleLine
          icon={icon}
          tint={colour}
          title={name}
          onPress={() => navigation.navigate('CategoryEditor', { categoryId: id })}
        />
      )}
      saveMemberOrder={orderedIds => reorderCategories(orderedIds).unwrap()}
    />
  );
}
