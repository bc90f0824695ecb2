import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { addDays } from '../../domain/dates';
import { getPeriod, shiftPeriod } from '../../domain/periods';
import { useToday } from '../../hooks/useClock';
import { useFormatters } from '../../hooks/useFormatters';
import type { DateRange, IsoDate } from '../../types/primitives';
import { Button } from '../common/Button';
import { Chip, ChipGroup } from '../common/Chip';
import { Sheet, type SheetState } from '../common/Sheet';
import { MonthCalendar } from './MonthCalendar';

const PRESETS = {
  thisMonth: today => getPeriod('month', today),
  lastMonth: today => shiftPeriod(getPeriod('month', today), -1),
  last90Days: today => ({ startDate: addDays(today, -89), endDate: today }),
  thisYear: today => getPeriod('year', today),
  lastYear: today => shiftPeriod(getPeriod('year', today), -1),
} satisfies Record<string, (today: IsoDate) => DateRange>;

const PRESET_NAMES = Object.keys(PRESETS) as (keyof typeof PRESETS)[];

interface PickerProps {
  value: DateRange | undefined;
  onChange: (dateRange: DateRange) => void;
}

function DateRangePicker({ value, onChange }: PickerProps): ReactElement {
  const { t } = useTranslation('transactions');
  const { formatDateRange } = useFormatters();
  const today = useToday();
  const [dates, setDates] = useState(value ? [value.startDate, value.endDate] : []);
  const selection =
    dates.length > 0 ? { startDate: dates[0], endDate: dates[dates.length - 1] } : null;
  return (
    <>
      <ChipGroup>
        {PRESET_NAMES.map(name => (
          <Chip
            key={name}
            label={t(`dates.${name}`)}
            onPress={() => onChange(PRESETS[name](today))}
          />
        ))}
      </ChipGroup>
      <MonthCalendar
        selection={selection}
        onDatePress={date => setDates(dates.length === 1 ? [...dates, date].sort() : [date])}
      />
      <Button
        label={
          selection ? t('dates.use', { range: formatDateRange(selection) }) : t('dates.prompt')
        }
        isDisabled={!selection}
        onPress={() => selection && onChange(selection)}
      />
    </>
  );
}

/** Presets, and a calendar on which two taps choose the first and the last day. */
export function DateRangeSheet({
  value,
  onChange,
  ...sheetState
}: PickerProps & SheetState): ReactElement {
  const { t } = useTranslation('transactions');
  return (
    <Sheet {...sheetState} title={t('dates.title')}>
      <DateRangePicker
        value={value}
        onChange={dateRange => {
          sheetState.onClose();
          onChange(dateRange);
        }}
      />
    </Sheet>
  );
}
