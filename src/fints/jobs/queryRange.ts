import { addDays, getLocalDate } from '../../domain/dates';
import type { DateRange, IsoDate } from '../../types/primitives';
import type { Dialog } from '../dialog/dialog';

/** Applies if the bank announces no retention period. */
const DEFAULT_RETENTION_DAY_COUNT = 90;

/** Returns the days from `startDate` to today that the bank retains; all of them for `null`. */
export function getQueryRange(
  dialog: Dialog,
  startDate: IsoDate | null,
  retentionDayCount?: number,
): DateRange {
  const endDate = getLocalDate(dialog.session.clock.getTimestamp());
  const earliestDate = addDays(endDate, 1 - (retentionDayCount || DEFAULT_RETENTION_DAY_COUNT));
  return { startDate: startDate && startDate > earliestDate ? startDate : earliestDate, endDate };
}
