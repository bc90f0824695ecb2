import type { LeadTime, ScheduleLimits } from '../../types/paymentAccount';
import type { DocumentOrder } from '../../types/paymentDocument';
import type { PlannedPayment, Schedule } from '../../types/plannedPayment';
import type { DateRange, IsoDate } from '../../types/primitives';
import { addBankDays, isBankDay, rollForwardToBankDay } from '../bankCalendar';
import { addDays, addMonths, buildIsoDate, getDaysInMonth } from '../dates';
import { KontorError } from '../errors';
import { normaliseText } from '../text';

/** The `executionDay` for the last day of a month. */
export const LAST_DAY_OF_MONTH = 99;

const MAX_NUMBERED_DAY = 30;
const COMMON_MONTH_INTERVALS = [1, 2, 3, 6, 12];
const DAYS_PER_WEEK = 7;

function getDateInMonth(monthDate: IsoDate, executionDay: number): IsoDate {
  const [year, month] = monthDate.split('-').map(Number);
  const dayCount = getDaysInMonth(year, month);
  const day = executionDay > 31 ? dayCount - (LAST_DAY_OF_MONTH - executionDay) : executionDay;
  return buildIsoDate(year, month, Math.min(day, dayCount));
}

function getExecutionDate(schedule: Schedule, executionIndex: number): IsoDate {
  const { firstDate, unit, interval, executionDay } = schedule;
  return unit === 'week' || executionIndex === 0
    ? addDays(firstDate, executionIndex * interval * DAYS_PER_WEEK)
    : getDateInMonth(addMonths(firstDate, executionIndex * interval), executionDay);
}

/** Returns the first due date on or after `startDate`, or `null` if there is none. */
export function getNextExecutionDate(payment: PlannedPayment, startDate: IsoDate): IsoDate | null {
  if (payment.kind === 'scheduled') {
    return payment.executionDate >= startDate ? payment.executionDate : null;
  }
  const { schedule } = payment;
  let date = schedule.firstDate;
  for (let index = 1; date < startDate; index++) {
    date = getExecutionDate(schedule, index);
  }
  return schedule.lastDate === null || date <= schedule.lastDate ? date : null;
}

/** Returns the due dates in `range`. A bank books one that is no bank day on the next bank day. */
export function listExecutionDates(payment: PlannedPayment, range: DateRange): IsoDate[] {
  const dates: IsoDate[] = [];
  let date = getNextExecutionDate(payment, range.startDate);
  while (date !== null && date <= range.endDate) {
    dates.push(date);
    date = getNextExecutionDate(payment, addDays(date, 1));
  }
  return dates;
}

/** Returns the execution dates that `leadTime` allows, from the next bank day at the earliest. */
export function getExecutionRange(leadTime: LeadTime, today: IsoDate): DateRange {
  const earliestDate = addDays(today, leadTime.minDayCount);
  return {
    startDate: earliestDate > today ? rollForwardToBankDay(earliestDate) : addBankDays(today, 1),
    endDate: addDays(today, leadTime.maxDayCount),
  };
}

function checkDateInRange(date: IsoDate, { startDate, endDate }: DateRange): void {
  if (date < startDate) {
    throw new KontorError('payments.dateTooEarly', `date ${date} is before ${startDate}`);
  }
  if (date > endDate) {
    throw new KontorError('payments.dateTooLate', `date ${date} is after ${endDate}`);
  }
}

/** Returns `date` if a transfer can be scheduled for it, and throws otherwise. */
export function checkExecutionDate(date: IsoDate, leadTime: LeadTime, today: IsoDate): IsoDate {
  checkDateInRange(date, getExecutionRange(leadTime, today));
  if (!isBankDay(date)) {
    throw new KontorError('payments.notBankDay', `date ${date} is not a TARGET day`);
  }
  return date;
}

/** Returns the `executionDay` of a monthly schedule that starts on `date`, if `limits` allow one. */
export function findExecutionDay(date: IsoDate, { monthDays }: ScheduleLimits): number | null {
  const day = Number(date.slice(8));
  const candidates = [
    ...(day <= MAX_NUMBERED_DAY ? [day] : []),
    ...(date === getDateInMonth(date, LAST_DAY_OF_MONTH) ? [LAST_DAY_OF_MONTH] : []),
  ];
  return candidates.find(candidate => monthDays?.includes(candidate) ?? true) ?? null;
}

/** Returns the `executionDay` for `firstDate`, or throws if the bank does not allow that date. */
export function checkFirstDate(firstDate: IsoDate, limits: ScheduleLimits, today: IsoDate): number {
  checkDateInRange(firstDate, getExecutionRange(limits.leadTime, today));
  const executionDay = findExecutionDay(firstDate, limits);
  if (executionDay === null) {
    throw new KontorError(
      'payments.dayNotOffered',
      `the day of firstDate ${firstDate} is not offered`,
    );
  }
  return executionDay;
}

export function listMonthIntervals({ monthIntervals }: ScheduleLimits): number[] {
  return monthIntervals ?? COMMON_MONTH_INTERVALS;
}

export function listMonthDays({ monthDays }: ScheduleLimits): number[] {
  const numberedDays = Array.from({ length: MAX_NUMBERED_DAY }, (_, index) => index + 1);
  return monthDays ?? [...numberedDays, LAST_DAY_OF_MONTH];
}

export function isSameSchedule(first: Schedule, second: Schedule): boolean {
  return (
    first.firstDate === second.firstDate &&
    first.unit === second.unit &&
    first.interval === second.interval &&
    first.executionDay === second.executionDay &&
    first.lastDate === second.lastDate
  );
}

export function isSameTransfer(first: DocumentOrder, second: DocumentOrder): boolean {
  return (
    first.amountMinor === second.amountMinor &&
    first.counterparty.iban === second.counterparty.iban &&
    normaliseText(first.counterparty.name) === normaliseText(second.counterparty.name) &&
    normaliseText(first.purpose) === normaliseText(second.purpose)
  );
}

/** Compares what is paid and when, but not the bank's order ID, which can change. */
export function hasSameTerms(first: PlannedPayment, second: PlannedPayment): boolean {
  if (!isSameTransfer(first.transfer, second.transfer)) {
    return false;
  }
  return first.kind === 'standing'
    ? second.kind === 'standing' && isSameSchedule(first.schedule, second.schedule)
    : second.kind === 'scheduled' && first.executionDate === second.executionDate;
}
