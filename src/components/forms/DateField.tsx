import { useState, type ReactElement } from 'react';
import { useFormatters } from '../../hooks/useFormatters';
import type { IsoDate } from '../../types/primitives';
import { Sheet } from '../common/Sheet';
import type { ControlProps } from './bindField';
import type { FieldProps } from './FieldFrame';
import { MonthCalendar, type DateLimits } from './MonthCalendar';
import { PickerField } from './PickerField';

/** An empty `value` means that no date is chosen. */
type Props = FieldProps & DateLimits & ControlProps<IsoDate>;

export function DateField({
  value,
  onChange,
  minDate,
  maxDate,
  isDateAllowed,
  ...fieldProps
}: Props): ReactElement {
  const { formatDay } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        {...fieldProps}
        valueText={value ? formatDay(value) : undefined}
        trailingIcon="calendar"
        onPress={() => setIsOpen(true)}
      />
      <Sheet title={fieldProps.label} isVisible={isOpen} onClose={() => setIsOpen(false)}>
        <MonthCalendar
          selection={value ? { startDate: value, endDate: value } : null}
          minDate={minDate}
          maxDate={maxDate}
          isDateAllowed={isDateAllowed}
          onDatePress={date => {
            onChange(date);
            setIsOpen(false);
          }}
        />
      </Sheet>
    </>
  );
}
