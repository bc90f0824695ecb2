import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PALETTE } from '../../constants/colours';
import { useAction } from '../../hooks/useAction';
import { useAddCategoryMutation, useListCategoriesQuery } from '../../store/api/categoriesApi';
import { Banner } from '../common/Banner';
import { ListRow } from '../common/ListRow';

const COLOURS = Object.values(PALETTE).filter(colour => colour !== PALETTE.grey);

interface Props {
  name: string;
  onCreate: (categoryId: string) => void;
}

/** Creates the category `name` with one tap, without a group or a budget. */
export function NewCategoryRow({ name, onCreate }: Props): ReactElement {
  const { t } = useTranslation('categories');
  const { data: categories = [] } = useListCategoriesQuery();
  const [addCategory] = useAddCategoryMutation();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const colour = COLOURS[categories.length % COLOURS.length];
  const creation = useAction(async () => {
    const fields = { name, colour, icon: 'tag', groupId: null, budget: null } as const;
    const category = await addCategory(fields).unwrap();
    onCreate(category.id);
  }, setErrorMessage);
  return (
    <>
      <ListRow
        icon="plus"
        tint={colour}
        title={t('create', { name })}
        subtitle={t('createHint')}
        trailing={null}
        onPress={creation.run}
      />
      {errorMessage !== null && <Banner tone="error" title={errorMessage} />}
    </>
  );
}
