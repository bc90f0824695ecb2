import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { PALETTE } from '../../constants/colours';
import { useListCategoriesQuery } from '../../store/api/categoriesApi';
import { indexById } from '../../utils/collections';
import type { IconName } from '../icons/Icon';

export interface CategoryAppearance {
  title: string;
  icon: IconName;
  tint: string;
}

/** Returns a function that gives the name and tile of a category; `null` is uncategorised. */
export function useCategoryAppearance(): (categoryId: string | null) => CategoryAppearance {
  const { t } = useTranslation('categories');
  const { data: categories } = useListCategoriesQuery();
  return useMemo(() => {
    const categoriesById = indexById(categories ?? []);
    return categoryId => {
      const category = categoriesById.get(categoryId ?? '');
      return category
        ? { title: category.name, icon: category.icon, tint: category.colour }
        : { title: t('uncategorised'), icon: 'store', tint: PALETTE.grey };
    };
  }, [categories, t]);
}
