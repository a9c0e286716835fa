import { countDaysBetween, toCalendarDate } from '../dates';
import type { CalendarDate, Scheme } from '../records';
import { sortByLastEdit } from './options';

export const RESTORE_DAY_COUNT = 30;

/** The days after `today` on which a deleted scheme can still be restored. */
export function countRestoreDays(scheme: Scheme, today: CalendarDate): number {
  return (
    RESTORE_DAY_COUNT -
    Math.max(0, countDaysBetween(toCalendarDate(scheme.updatedAt), today))
  );
}

export function selectRestorableSchemes(
  deletedSchemes: readonly Scheme[],
  today: CalendarDate,
): Scheme[] {
  return sortByLastEdit(
    deletedSchemes.filter(scheme => countRestoreDays(scheme, today) >= 0),
  );
}
