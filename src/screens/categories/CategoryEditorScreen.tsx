import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { ColourPicker, IconPicker } from '../../components/categories/AppearancePickers';
import { DeleteCategoryButton } from '../../components/categories/DeleteCategoryButton';
import { QueryScreen } from '../../components/common/QueryView';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { bindField } from '../../components/forms/bindField';
import { FormScreen } from '../../components/forms/FormScreen';
import { FormAmountField, FormTextField } from '../../components/forms/FormTextField';
import { GroupField } from '../../components/groups/GroupField';
import { CATEGORY_ICON_NAMES } from '../../constants/categoryIcons';
import { PALETTE } from '../../constants/colours';
import { MAX_NAME_LENGTH } from '../../constants/limits';
import { parsePositiveAmountInput } from '../../domain/money';
import { useDefaultCurrency } from '../../hooks/useDefaultCurrency';
import { useFieldSchemas } from '../../hooks/useFieldSchemas';
import { useFormatters, useLanguage } from '../../hooks/useFormatters';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import {
  useAddCategoryMutation,
  useEditCategoryMutation,
  useListCategoriesQuery,
} from '../../store/api/categoriesApi';
import { PERIOD_UNITS, type Category } from '../../types/category';
import type { ScreenProps } from '../../types/navigation';

function CategoryForm({ title, category }: { title: string; category?: Category }): ReactElement {
  const { t } = useTranslation(['categories', 'common']);
  const schemas = useFieldSchemas();
  const language = useLanguage();
  const { formatAmountInput } = useFormatters();
  const defaultCurrency = useDefaultCurrency();
  const [addCategory] = useAddCategoryMutation();
  const [editCategory] = useEditCategoryMutation();
  const currency = category?.budget?.currency ?? defaultCurrency;
  const form = useSchemaForm(
    {
      name: category?.name ?? '',
      groupId: category?.groupId ?? null,
      icon: category?.icon ?? 'tag',
      colour: category?.colour ?? PALETTE.teal,
      amountMinor: category?.budget ? formatAmountInput(category.budget) : '',
      period: category?.budget?.period ?? 'month',
    },
    () =>
      z
        .object({
          name: schemas.requiredText,
          groupId: z.string().nullable(),
          icon: z.enum(CATEGORY_ICON_NAMES),
          colour: z.string(),
          amountMinor: schemas.buildOptional(text =>
            parsePositiveAmountInput(text, currency, language),
          ),
          period: z.enum(PERIOD_UNITS),
        })
        .transform(({ amountMinor, period, ...fields }) => ({
          ...fields,
          budget: amountMinor === null ? null : { amountMinor, currency, period },
        })),
  );
  return (
    <FormScreen
      title={title}
      form={form}
      onSave={fields =>
        category
          ? editCategory({ ...fields, categoryId: category.id }).unwrap()
          : addCategory(fields).unwrap()
      }
      renderActions={closeForm =>
        category && <DeleteCategoryButton category={category} onDeleted={closeForm} />
      }
    >
      <FormTextField
        form={form}
        name="name"
        nextName="amountMinor"
        label={t('common:name')}
        maxLength={MAX_NAME_LENGTH}
      />
      <FormAmountField
        form={form}
        name="amountMinor"
        currency={currency}
        label={t('form.budget')}
        labelDetail={t('common:optional')}
      />
      <SegmentedControl
        {...bindField(form, 'period')}
        options={PERIOD_UNITS.map(value => ({ value, label: t(`form.periods.${value}`) }))}
      />
      <GroupField kind="category" {...bindField(form, 'groupId')} />
      <ColourPicker {...bindField(form, 'colour')} />
      <IconPicker {...bindField(form, 'icon')} tint={form.watch('colour')} />
    </FormScreen>
  );
}

export function CategoryEditorScreen({ route }: ScreenProps<'CategoryEditor'>): ReactElement {
  const { t } = useTranslation('categories');
  const categoryId = route.params?.categoryId;
  const title = t(categoryId ? 'form.editTitle' : 'form.newTitle');
  return (
    <QueryScreen kind="form" title={title} query={useListCategoriesQuery()}>
      {categories => (
        <CategoryForm title={title} category={categories.find(({ id }) => id === categoryId)} />
      )}
    </QueryScreen>
  );
}
