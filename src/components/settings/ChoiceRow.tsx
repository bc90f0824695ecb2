import { useState, type ReactElement } from 'react';
import { ListRow, type ListRowProps } from '../common/ListRow';
import { OptionSheet, type Option } from '../common/OptionSheet';

interface Props<Value> extends Pick<ListRowProps, 'title' | 'icon' | 'tint'> {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A setting that shows its value and opens a sheet with the alternatives. */
export function ChoiceRow<Value extends string | number>({
  options,
  value,
  onChange,
  ...rowProps
}: Props<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        {...rowProps}
        subtitle={options.find(option => option.value === value)?.title}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        title={rowProps.title}
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        options={options}
        value={value}
        onChange={onChange}
      />
    </>
  );
}
