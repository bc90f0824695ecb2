import type { Contract, Payment } from '../../types/contract';
import type { IsoDate } from '../../types/primitives';
import { isBankDay } from '../bankCalendar';
import { addDays, buildIsoDate, countDaysBetween, getDaysInMonth } from '../dates';

export type Schedule = Pick<Contract, 'intervalMonths' | 'dueDay' | 'shiftsBackward'>;

const MAX_DUE_DAY = 31;
/** Older payments may follow an earlier agreement. */
const RECENT_PAYMENT_COUNT = 6;

export function getDayOfMonth(date: IsoDate): number {
  return Number(date.slice(8));
}

export function getDayDistance(left: IsoDate, right: IsoDate): number {
  return Math.abs(countDaysBetween(left, right));
}

/** Returns `day`, or the last day, of the month that lies `monthCount` months from `date`. */
export function getDayInMonth(
  date: IsoDate,
  monthCount: number,
  day = getDayOfMonth(date),
): IsoDate {
  const monthIndex = Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7)) - 1 + monthCount;
  const [year, month] = [Math.floor(monthIndex / 12), (monthIndex % 12) + 1];
  return buildIsoDate(year, month, Math.min(day, getDaysInMonth(year, month)));
}

/** A shift to a bank day can move a payment into the adjacent month. */
function getNearestDueDate(date: IsoDate, dueDay: number): IsoDate {
  const monthCount = Math.round((getDayOfMonth(date) - dueDay) / MAX_DUE_DAY);
  return getDayInMonth(date, monthCount, dueDay);
}

/** Returns the date of the payment that lies `stepCount` intervals after the one near `date`. */
export function getScheduledDate(date: IsoDate, schedule: Schedule, stepCount: number): IsoDate {
  const { intervalMonths, dueDay, shiftsBackward } = schedule;
  let result = getDayInMonth(getNearestDueDate(date, dueDay), stepCount * intervalMonths, dueDay);
  while (!isBankDay(result)) {
    result = addDays(result, shiftsBackward ? -1 : 1);
  }
  return result;
}

/** Returns the due day and the direction of shifts that best explain the recent `payments`. */
export function inferSchedule(
  payments: readonly Payment[],
  intervalMonths: Schedule['intervalMonths'],
): Schedule {
  const dates = payments.slice(0, RECENT_PAYMENT_COUNT).map(payment => payment.bookingDate);
  const dueDays = new Set([1, ...dates.map(getDayOfMonth), MAX_DUE_DAY]);
  const candidates = [false, true].flatMap(shiftsBackward =>
    [...dueDays].map(dueDay => {
      const schedule = { intervalMonths, dueDay, shiftsBackward };
      const errorDays = dates.reduce(
        (total, date) => total + getDayDistance(date, getScheduledDate(date, schedule, 0)),
        0,
      );
      return { schedule, errorDays };
    }),
  );
  return candidates.reduce((best, candidate) =>
    candidate.errorDays < best.errorDays ? candidate : best,
  ).schedule;
}
