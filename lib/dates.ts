import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isValid } from 'date-fns/isValid';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** A `YYYY-MM-DD` date with no time zone. Calendar dates compare as text. */
export type CalendarDate = string;

/** An ISO 8601 UTC timestamp with milliseconds. Instants compare as text. */
export type Instant = string;

/** Returns the calendar date of `date` in the device's time zone. */
export function toCalendarDate(date: Date): CalendarDate {
  return lightFormat(date, 'yyyy-MM-dd');
}

/** Returns the start of `date` in the device's time zone, for formatters and date pickers. */
export function parseCalendarDate(date: CalendarDate): Date {
  return parseISO(date);
}

export function isCalendarDate(text: string): boolean {
  return /^\d{4}-\d{2}-\d{2}$/.test(text) && isValid(parseISO(text));
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return toCalendarDate(addDays(parseCalendarDate(date), dayCount));
}

/** Clamps to the last day of a shorter month. */
export function addCalendarMonths(date: CalendarDate, monthCount: number): CalendarDate {
  return toCalendarDate(addMonths(parseCalendarDate(date), monthCount));
}

/** Negative when `endDate` precedes `startDate`. */
export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return differenceInCalendarDays(parseCalendarDate(endDate), parseCalendarDate(startDate));
}

/** The start of the last `dayCount` days, today included. Anything earlier is at least `dayCount` days old. */
export function getWindowStart(today: CalendarDate, dayCount: number): Instant {
  return parseCalendarDate(addCalendarDays(today, 1 - dayCount)).toISOString();
}
