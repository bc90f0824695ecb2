import moment from 'moment';
import type { PeriodUnit } from '../types/category';
import type { DateRange, IsoDate } from '../types/primitives';
import { ISO_DATE_FORMAT } from './dates';

/** A calendar month, quarter or year. Quarters start in January, April, July and October. */
export interface Period extends DateRange {
  unit: PeriodUnit;
}

function shiftDate(date: IsoDate, unit: PeriodUnit, stepCount: number): IsoDate {
  return moment.utc(date).add(stepCount, unit).format(ISO_DATE_FORMAT);
}

/** Returns the period that contains `date`. */
export function getPeriod(unit: PeriodUnit, date: IsoDate): Period {
  return {
    unit,
    startDate: moment.utc(date).startOf(unit).format(ISO_DATE_FORMAT),
    endDate: moment.utc(date).endOf(unit).format(ISO_DATE_FORMAT),
  };
}

export function shiftPeriod({ unit, startDate }: Period, stepCount: number): Period {
  return getPeriod(unit, shiftDate(startDate, unit, stepCount));
}

export function containsDate({ startDate, endDate }: DateRange, date: IsoDate): boolean {
  return date >= startDate && date <= endDate;
}

/** Returns the previous period; for a running period, only the part that has also elapsed in it. */
export function getComparisonRange(period: Period, today: IsoDate): DateRange {
  const { startDate, endDate } = shiftPeriod(period, -1);
  const isRunning = containsDate(period, today) && today !== period.endDate;
  return { startDate, endDate: isRunning ? shiftDate(today, period.unit, -1) : endDate };
}
