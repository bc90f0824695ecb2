import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ControlProps } from '../forms/bindField';
import { PickerField } from '../forms/PickerField';
import { CategoryPickerSheet } from './CategoryPickerSheet';
import { useCategoryAppearance } from './useCategoryAppearance';

export function CategoryField({
  value,
  onChange,
  errorMessage,
}: ControlProps<string | null>): ReactElement {
  const { t } = useTranslation('categories');
  const getAppearance = useCategoryAppearance();
  const [isOpen, setIsOpen] = useState(false);
  const appearance = value === null ? undefined : getAppearance(value);
  return (
    <>
      <PickerField
        label={t('category')}
        valueText={appearance?.title}
        icon={appearance?.icon}
        tint={appearance?.tint}
        errorMessage={errorMessage}
        onPress={() => setIsOpen(true)}
      />
      <CategoryPickerSheet
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        value={value}
        onChange={onChange}
      />
    </>
  );
}
