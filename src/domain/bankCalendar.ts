import type { IsoDate } from '../types/primitives';
import { addDays, buildIsoDate, getWeekday } from './dates';

const FIXED_CLOSING_DAYS = ['01-01', '05-01', '12-25', '12-26'];
const WEEKEND_DAYS = [0, 6];

/** Gauss's Easter formula in Lichtenberg's form. Days count from the first of March. */
function getEasterSunday(year: number): IsoDate {
  const century = Math.floor(year / 100);
  const leapCorrection = Math.floor((3 * century + 3) / 4);
  const lunarShift = 15 + leapCorrection - Math.floor((8 * century + 13) / 25);
  const cycleYear = year % 19;
  const moonSeed = (19 * cycleYear + lunarShift) % 30;
  const fullMoonDay = 21 + moonSeed - Math.floor((moonSeed + Math.floor(cycleYear / 11)) / 29);
  const firstSunday = 7 - ((year + Math.floor(year / 4) + 2 - leapCorrection) % 7);
  const easterDay = fullMoonDay + 7 - ((fullMoonDay - firstSunday) % 7);
  return addDays(buildIsoDate(year, 3, 1), easterDay - 1);
}

/** Returns whether TARGET, the euro settlement system, is open on `date`. */
export function isBankDay(date: IsoDate): boolean {
  if (WEEKEND_DAYS.includes(getWeekday(date)) || FIXED_CLOSING_DAYS.includes(date.slice(5))) {
    return false;
  }
  const easterSunday = getEasterSunday(Number(date.slice(0, 4)));
  return date !== addDays(easterSunday, -2) && date !== addDays(easterSunday, 1);
}

/** Returns `date` if it is a bank day, otherwise the first bank day after it. */
export function rollForwardToBankDay(date: IsoDate): IsoDate {
  return isBankDay(date) ? date : rollForwardToBankDay(addDays(date, 1));
}

/** `bankDayCount` must not be negative. With 1, returns the next bank day after `date`. */
export function addBankDays(date: IsoDate, bankDayCount: number): IsoDate {
  let result = date;
  for (let index = 0; index < bankDayCount; index++) {
    result = rollForwardToBankDay(addDays(result, 1));
  }
  return result;
}
