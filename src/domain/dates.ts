import moment from 'moment';
import type { CalendarDate } from './records';

const CALENDAR_DATE_FORMAT = 'YYYY-MM-DD';

/** Returns the date that `instant` has in the device's time zone. */
export function toCalendarDate(instant: Date | string): CalendarDate {
  return moment(instant).format(CALENDAR_DATE_FORMAT);
}

/** Returns local noon, which exists on every date and is far from both neighbouring dates. */
export function parseCalendarDate(date: CalendarDate): Date {
  return moment(date, CALENDAR_DATE_FORMAT).hour(12).toDate();
}

export function getToday(): CalendarDate {
  return toCalendarDate(new Date());
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return moment.utc(date).add(dayCount, 'days').format(CALENDAR_DATE_FORMAT);
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(
  startDate: CalendarDate,
  endDate: CalendarDate,
): number {
  return moment.utc(endDate).diff(moment.utc(startDate), 'days');
}

/** "9 Jan 2027": the month is a word, so the order of day and month is never ambiguous. */
export function formatFullDate(date: CalendarDate): string {
  return moment(date).format('D MMM YYYY');
}
