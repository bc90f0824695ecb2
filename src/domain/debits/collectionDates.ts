import moment from 'moment';
import type { DateRange, IsoDate, Timestamp } from '../../types/primitives';
import { addBankDays, isBankDay, rollForwardToBankDay } from '../bankCalendar';
import { addDays, getLocalDate } from '../dates';
import { KontorError } from '../errors';

export interface DebitLeadTime {
  minBankDayCount: number;
  maxDayCount: number;
  /** `HHmmss`. An order from this time on counts as one of the next bank day. */
  cutOffTime: string | null;
}

/** Applies where the bank announces nothing, and to exported files. */
export const DEFAULT_LEAD_TIME: DebitLeadTime = {
  minBankDayCount: 1,
  maxDayCount: 365,
  cutOffTime: null,
};

export function getCollectionRange(
  { minBankDayCount, maxDayCount, cutOffTime }: DebitLeadTime,
  now: Timestamp,
): DateRange {
  const today = getLocalDate(now);
  const isPastCutOff = cutOffTime !== null && moment(now).format('HHmmss') >= cutOffTime;
  const submissionDate = rollForwardToBankDay(isPastCutOff ? addDays(today, 1) : today);
  return {
    startDate: addBankDays(submissionDate, Math.max(1, minBankDayCount)),
    endDate: addDays(today, maxDayCount),
  };
}

export function checkCollectionDate(date: IsoDate, { startDate, endDate }: DateRange): void {
  if (date < startDate) {
    throw new KontorError('debits.dateTooEarly', `date ${date} is before ${startDate}`);
  }
  if (date > endDate) {
    throw new KontorError('payments.dateTooLate', `date ${date} is after ${endDate}`);
  }
  if (!isBankDay(date)) {
    throw new KontorError('payments.notBankDay', `date ${date} is not a bank day`);
  }
}
