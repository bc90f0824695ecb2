import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { addDays, getLocalDate } from '../domain/dates';
import * as formatting from '../domain/formatting';
import type { DateRange, IsoDate, Language, Money, Timestamp } from '../types/primitives';
import { useAppContext } from './usePlatform';
import { useAppSelector } from './useStore';

export interface Formatters {
  /** Hides the digits in privacy mode, unless `format.isHidden` is `false`. */
  formatMoney(money: Money, format?: formatting.MoneyFormat): string;
  formatAmountInput(money: Money): string;
  formatNumber(value: number, maxDecimalCount?: number): string;
  formatPercent(ratio: number, maxDecimalCount?: number): string;
  formatDate(date: IsoDate, style?: formatting.DateStyle): string;
  formatDateRange(dateRange: DateRange): string;
  /** `Today`, `Yesterday` or `Tuesday, 16 March`. */
  formatDay(date: IsoDate): string;
  /** `today, 08:12` or `16 Mar 2027, 08:12`. */
  formatDateTime(timestamp: Timestamp): string;
}

export function useLanguage(): Language {
  return useTranslation().i18n.language as Language;
}

export function useFormatters(): Formatters {
  const { t } = useTranslation();
  const language = useLanguage();
  const { clock } = useAppContext();
  const isPrivacyMode = useAppSelector(state => state.preferences.isPrivacyMode);

  return useMemo(() => {
    const getToday = (): IsoDate => getLocalDate(clock.getTimestamp());
    return {
      formatMoney: (money, format) =>
        formatting.formatMoney(money, language, {
          ...format,
          isHidden: format?.isHidden ?? isPrivacyMode,
        }),
      formatAmountInput: money => formatting.formatAmountInput(money, language),
      formatNumber: (value, maxDecimalCount) =>
        formatting.formatNumber(value, language, maxDecimalCount),
      formatPercent: (ratio, maxDecimalCount) =>
        formatting.formatPercent(ratio, language, maxDecimalCount),
      formatDate: (date, style) => formatting.formatDate(date, language, style),
      formatDateRange: dateRange => formatting.formatDateRange(dateRange, language, getToday()),
      formatDay(date) {
        const today = getToday();
        if (date === today || date === addDays(today, -1)) {
          return t(date === today ? 'today' : 'yesterday');
        }
        const isThisYear = date.slice(0, 4) === today.slice(0, 4);
        return formatting.formatDate(date, language, isThisYear ? 'weekday' : 'weekdayYear');
      },
      formatDateTime(timestamp) {
        const date = getLocalDate(timestamp);
        const time = formatting.formatTime(timestamp);
        return date === getToday()
          ? t('todayAt', { time })
          : `${formatting.formatDate(date, language)}, ${time}`;
      },
    };
  }, [clock, isPrivacyMode, language, t]);
}
