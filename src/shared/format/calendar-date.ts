import { getDateFormat } from './intl-cache';

/** A day without a time zone, as `YYYY-MM-DD`. Such strings compare in chronological order. */
export type CalendarDate = string;
/** A month as `YYYY-MM`. */
export type CalendarMonth = string;
/** An RFC 3339 string with an offset, or milliseconds since the epoch. */
export type Instant = string | number;

/** Both ends are inclusive. */
export interface DateRange {
  startDate: CalendarDate;
  endDate: CalendarDate;
}

const DAY_MS = 24 * 60 * 60 * 1000;

/** Returns midnight UTC of `date`, or of the first day of a month. Format it in UTC only. */
export function toUtcDate(date: CalendarDate | CalendarMonth): Date {
  const [year = NaN, month = NaN, day = 1] = date.split('-').map(Number);
  return new Date(Date.UTC(year, month - 1, day));
}

function fromUtcDate(date: Date): CalendarDate {
  return date.toISOString().slice(0, 10);
}

/** Returns the day on which `instant` falls in the IANA `timeZone`. */
export function toCalendarDate(instant: Instant, timeZone: string): CalendarDate {
  return getDateFormat('en-US', { timeZone, year: 'numeric', month: '2-digit', day: '2-digit' })
    .format(new Date(instant))
    .replace(/^(\d\d)\/(\d\d)\/(\d{4})$/, '$3-$1-$2');
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return fromUtcDate(new Date(toUtcDate(date).getTime() + dayCount * DAY_MS));
}

/** Returns `endDate` minus `startDate` in days: 0 for the same day. */
export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return (toUtcDate(endDate).getTime() - toUtcDate(startDate).getTime()) / DAY_MS;
}

export function getMonth(date: CalendarDate): CalendarMonth {
  return date.slice(0, 7);
}

export function addMonths(month: CalendarMonth, monthCount: number): CalendarMonth {
  const firstDay = toUtcDate(month);
  firstDay.setUTCMonth(firstDay.getUTCMonth() + monthCount);
  return getMonth(fromUtcDate(firstDay));
}

export function getMonthRange(month: CalendarMonth): DateRange {
  return { startDate: `${month}-01`, endDate: addDays(`${addMonths(month, 1)}-01`, -1) };
}
