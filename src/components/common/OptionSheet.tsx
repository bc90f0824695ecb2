import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../icons/Icon';
import { ListRow, type ListRowProps } from './ListRow';
import { Sheet, type SheetState } from './Sheet';

export interface Option<Value> extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'tint' | 'isDisabled'
> {
  value: Value;
}

interface RowProps extends Omit<Option<unknown>, 'value'> {
  isSelected: boolean;
  onPress: () => void;
}

export function OptionRow({ isSelected, ...rowProps }: RowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      role="radio"
      aria-checked={isSelected}
      trailing={isSelected && <Icon name="check" colour="primary" />}
    />
  );
}

interface Props<Value> extends SheetState {
  title: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  header?: ReactNode;
  footer?: ReactNode;
}

/** A single choice. Choosing closes the sheet. */
export function OptionSheet<Value extends string | number | null>({
  options,
  value,
  onChange,
  ...sheetProps
}: Props<Value>): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <View role="radiogroup">
        {options.map(({ value: optionValue, ...rowProps }) => (
          <OptionRow
            key={String(optionValue)}
            {...rowProps}
            isSelected={optionValue === value}
            onPress={() => {
              sheetProps.onClose();
              onChange(optionValue);
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
