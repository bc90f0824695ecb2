import moment from 'moment';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Calendar, LocaleConfig, type CalendarProps } from 'react-native-calendars';
import type { ThemeColours } from '../../constants/colours';
import { FONTS } from '../../constants/typography';
import { addDays, addMonths } from '../../domain/dates';
import { useToday } from '../../hooks/useClock';
import { useFormatters, useLanguage } from '../../hooks/useFormatters';
import { useColours } from '../../hooks/useTheme';
import type { DateRange, IsoDate } from '../../types/primitives';
import { Stepper } from '../common/Stepper';

const MAX_DAYS_IN_MONTH = 31;

for (const language of ['de', 'en']) {
  const localeData = moment.localeData(language);
  LocaleConfig.locales[language] = {
    monthNames: localeData.months(),
    monthNamesShort: localeData.monthsShort(),
    dayNames: localeData.weekdays(),
    dayNamesShort: localeData.weekdaysMin(),
  };
}

export interface DateLimits {
  minDate?: IsoDate;
  maxDate?: IsoDate;
  /** For example, to allow bank days only. */
  isDateAllowed?: (date: IsoDate) => boolean;
}

interface Props extends DateLimits {
  selection: DateRange | null;
  onDatePress: (date: IsoDate) => void;
}

function buildMarkedDates(
  firstDate: IsoDate,
  { selection, isDateAllowed }: Props,
  colours: ThemeColours,
): CalendarProps['markedDates'] {
  const markedDates: CalendarProps['markedDates'] = {};
  for (let index = 0; index < MAX_DAYS_IN_MONTH; index++) {
    const date = addDays(firstDate, index);
    if (selection && date >= selection.startDate && date <= selection.endDate) {
      markedDates[date] = {
        startingDay: date === selection.startDate,
        endingDay: date === selection.endDate,
        color: colours.primary,
        textColor: colours.onPrimary,
      };
    } else if (isDateAllowed?.(date) === false) {
      markedDates[date] = { disabled: true, disableTouchEvent: true };
    }
  }
  return markedDates;
}

function buildTheme(colours: ThemeColours): CalendarProps['theme'] {
  return {
    calendarBackground: colours.surface,
    dayTextColor: colours.text,
    todayTextColor: colours.primary,
    textDisabledColor: colours.border,
    textSectionTitleColor: colours.textSecondary,
    textDayFontFamily: FONTS.medium,
    textDayFontWeight: 'normal',
    textDayHeaderFontFamily: FONTS.semiBold,
    weekVerticalMargin: 5,
  };
}

export function MonthCalendar(props: Props): ReactElement {
  const { selection, minDate, maxDate, onDatePress } = props;
  const { t } = useTranslation();
  const colours = useColours();
  const today = useToday();
  const { formatDate } = useFormatters();
  const [firstDate, setFirstDate] = useState(
    `${(selection?.endDate ?? minDate ?? today).slice(0, 7)}-01`,
  );
  LocaleConfig.defaultLocale = useLanguage();
  return (
    <View style={styles.container}>
      <Stepper
        title={formatDate(firstDate, 'monthYear')}
        previousLabel={t('previousMonth')}
        nextLabel={t('nextMonth')}
        onStep={stepCount => setFirstDate(addMonths(firstDate, stepCount))}
      />
      <Calendar
        initialDate={firstDate}
        minDate={minDate}
        maxDate={maxDate}
        firstDay={1}
        hideArrows
        hideExtraDays
        disableAllTouchEventsForDisabledDays
        renderHeader={() => null}
        markingType="period"
        markedDates={buildMarkedDates(firstDate, props, colours)}
        theme={buildTheme(colours)}
        onDayPress={day => onDatePress(day.dateString)}
      />
    </View>
  );
}

// The height of six weeks, so that the sheet does not move between months.
const styles = StyleSheet.create({ container: { minHeight: 348 } });
