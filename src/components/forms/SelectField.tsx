import { useState, type ReactElement } from 'react';
import { OptionSheet, type Option } from '../common/OptionSheet';
import type { ControlProps } from './bindField';
import type { FieldProps } from './FieldFrame';
import { PickerField } from './PickerField';

interface Props<Value> extends FieldProps, ControlProps<Value> {
  options: readonly Option<Value>[];
}

export function SelectField<Value extends string | number | null>({
  options,
  value,
  onChange,
  ...fieldProps
}: Props<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selected = options.find(option => option.value === value);
  return (
    <>
      <PickerField
        {...fieldProps}
        valueText={selected?.title}
        icon={selected?.icon}
        tint={selected?.tint}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        title={fieldProps.label}
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        options={options}
        value={value}
        onChange={onChange}
      />
    </>
  );
}
