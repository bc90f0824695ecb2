import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useDeleteCategoryMutation } from '../../store/api/categoriesApi';
import type { Category } from '../../types/category';
import { IconButton } from '../common/IconButton';
import { CategoryPickerSheet } from './CategoryPickerSheet';
import { useCategoryAppearance } from './useCategoryAppearance';

interface Props {
  category: Category;
  onDeleted: () => void;
}

/** Asks where the category's transactions, split lines and rules go, then for confirmation. */
export function DeleteCategoryButton({ category, onDeleted }: Props): ReactElement {
  const { t } = useTranslation(['categories', 'common']);
  const getAppearance = useCategoryAppearance();
  const requestConfirmation = useConfirmation();
  const [deleteCategory] = useDeleteCategoryMutation();
  const [isPicking, setIsPicking] = useState(false);
  const remove = useAction(async (replacementId: string | null) => {
    const isConfirmed = await requestConfirmation({
      title: t('delete.title', { name: category.name }),
      message:
        replacementId === null
          ? t('delete.withoutReplacement')
          : t('delete.withReplacement', { name: getAppearance(replacementId).title }),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteCategory({ categoryId: category.id, replacementId }).unwrap();
      onDeleted();
    }
  });
  return (
    <>
      <IconButton
        icon="trash-2"
        colour="error"
        label={t('delete.action')}
        onPress={() => setIsPicking(true)}
      />
      <CategoryPickerSheet
        title={t('delete.chooseReplacement')}
        isVisible={isPicking}
        onClose={() => setIsPicking(false)}
        excludedId={category.id}
        onChange={remove.run}
      />
    </>
  );
}
