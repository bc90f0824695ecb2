import { useTranslation } from 'react-i18next';
import type { Period } from '../domain/periods';
import { useFormatters } from './useFormatters';

/** Returns a function that gives `February 2027` or `Q1 2027`; in short form `Feb` or `Q1`. */
export function usePeriodLabel(): (period: Period, form?: 'long' | 'short') => string {
  const { t } = useTranslation('analysis');
  const { formatDate } = useFormatters();
  return ({ unit, startDate }, form = 'long') => {
    const [year, month] = startDate.split('-');
    if (unit === 'month') {
      return formatDate(startDate, form === 'long' ? 'monthYear' : 'month');
    }
    return unit === 'year'
      ? year
      : t(`quarterLabel.${form}`, { quarter: Math.ceil(Number(month) / 3), year });
  };
}
