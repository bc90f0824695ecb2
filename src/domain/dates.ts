import moment from 'moment';
import type { DateRange, IsoDate, Timestamp } from '../types/primitives';

export const ISO_DATE_FORMAT = 'YYYY-MM-DD';
const MILLISECONDS_PER_DAY = 86_400_000;

/** Returns the date of `timestamp` in the phone's time zone. */
export function getLocalDate(timestamp: Timestamp): IsoDate {
  return moment(timestamp).format(ISO_DATE_FORMAT);
}

/** `month` is 1 to 12. */
export function getDaysInMonth(year: number, month: number): number {
  return new Date(Date.UTC(year, month, 0)).getUTCDate();
}

/** `month` is 1 to 12. The arguments are not validated; see `isValidIsoDate`. */
export function buildIsoDate(year: number, month: number, day: number): IsoDate {
  return `${year}-${String(month).padStart(2, '0')}-${String(day).padStart(2, '0')}`;
}

export function isValidIsoDate(text: string): boolean {
  if (!/^\d{4}-\d{2}-\d{2}$/.test(text)) {
    return false;
  }
  const [year, month, day] = text.split('-').map(Number);
  return month >= 1 && month <= 12 && day >= 1 && day <= getDaysInMonth(year, month);
}

export function addDays(date: IsoDate, dayCount: number): IsoDate {
  return new Date(Date.parse(date) + dayCount * MILLISECONDS_PER_DAY).toISOString().slice(0, 10);
}

/** Clamps to the last day of a shorter month. */
export function addMonths(date: IsoDate, monthCount: number): IsoDate {
  return moment.utc(date).add(monthCount, 'months').format(ISO_DATE_FORMAT);
}

/** Negative if `endDate` is before `startDate`. */
export function countDaysBetween(startDate: IsoDate, endDate: IsoDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / MILLISECONDS_PER_DAY;
}

/** Returns 0 for Sunday to 6 for Saturday. */
export function getWeekday(date: IsoDate): number {
  return new Date(date).getUTCDay();
}

export function listDates({ startDate, endDate }: DateRange): IsoDate[] {
  return Array.from({ length: countDaysBetween(startDate, endDate) + 1 }, (_, index) =>
    addDays(startDate, index),
  );
}
