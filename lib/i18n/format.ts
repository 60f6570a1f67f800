import { millisecondsInMinute } from 'date-fns/constants';
import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import type { TFunction } from 'i18next';

import {
  countDaysBetween,
  parseCalendarDate,
  toCalendarDate,
  type CalendarDate,
  type Instant,
} from '@/lib/dates';

import { loadCldrData } from './cldr';
import type { Language } from './languages';

const MAX_FRACTION_DIGITS = 3;

export interface Formatter {
  /** "22.9". With `fractionDigits`, always shows that many. */
  formatNumber(value: number, fractionDigits?: number): string;
  /** "78%", from 0.78. */
  formatPercent(fraction: number): string;
  /** "14 January", with the year when it is not this year. */
  formatDate(date: CalendarDate | Instant): string;
  /** "14 January 2027" */
  formatFullDate(date: CalendarDate | Instant): string;
  /** "14 Jan" */
  formatShortDate(date: CalendarDate | Instant): string;
  /** "Jan" */
  formatMonth(date: CalendarDate | Instant): string;
  /** "Tuesday 12 January" */
  formatWeekdayDate(date: CalendarDate | Instant): string;
  /** "Today", "Yesterday", "Tomorrow" or the date. */
  formatDay(date: CalendarDate | Instant): string;
  /** "09:14" */
  formatTime(instant: Instant): string;
  /** "12 Jan, 09:14", with the year when it is not this year. */
  formatDateTime(instant: Instant): string;
  /** "5 minutes ago" */
  formatTimeAgo(instant: Instant): string;
}

const numberFormats = new Map<number | undefined, Intl.NumberFormat>();

export function formatNumber(language: Language, value: number, fractionDigits?: number): string {
  const numberFormat =
    numberFormats.get(fractionDigits) ??
    new Intl.NumberFormat('en-US', {
      minimumFractionDigits: fractionDigits ?? 0,
      maximumFractionDigits: fractionDigits ?? MAX_FRACTION_DIGITS,
    });
  numberFormats.set(fractionDigits, numberFormat);
  const { decimalSeparator, groupSeparator } = loadCldrData(language);
  return numberFormat
    .format(value)
    .replace(/[.,]/g, (symbol) => (symbol === '.' ? decimalSeparator : groupSeparator));
}

function describeElapsedTime(t: TFunction, start: Date, now: Date): string {
  const minuteCount = Math.floor((now.getTime() - start.getTime()) / millisecondsInMinute);
  if (minuteCount < 1) return t('common.justNow');
  if (minuteCount < 60) return t('common.minutesAgo', { count: minuteCount });
  if (minuteCount < 24 * 60) return t('common.hoursAgo', { count: Math.floor(minuteCount / 60) });
  return t('common.daysAgo', { count: Math.floor(minuteCount / (24 * 60)) });
}

/** Instants are shown in the phone's time zone. */
export function createFormatter(language: Language, t: TFunction, getNow: () => Date): Formatter {
  const { months, shortMonths, weekdays, patterns } = loadCldrData(language);
  const locale = {
    ...enUS,
    localize: {
      ...enUS.localize,
      month: (index: number, options?: { width?: string }) =>
        (options?.width === 'wide' ? months : shortMonths)[index] ?? '',
      day: (index: number) => weekdays[index] ?? '',
    },
  };
  const formatPattern = (date: string, pattern: string): string =>
    format(parseCalendarDate(date), pattern, { locale });
  const shortenPattern = (pattern: string): string => pattern.replace('MMMM', 'MMM');
  const getDatePattern = (date: string): string =>
    parseCalendarDate(date).getFullYear() === getNow().getFullYear()
      ? patterns.dayMonth
      : patterns.dayMonthYear;

  return {
    formatNumber: (value, fractionDigits) => formatNumber(language, value, fractionDigits),
    formatPercent: (fraction) => `${formatNumber(language, fraction * 100, 0)}%`,
    formatDate: (date) => formatPattern(date, getDatePattern(date)),
    formatFullDate: (date) => formatPattern(date, patterns.dayMonthYear),
    formatShortDate: (date) => formatPattern(date, shortenPattern(patterns.dayMonth)),
    formatMonth: (date) => formatPattern(date, 'MMM'),
    formatWeekdayDate: (date) => formatPattern(date, `EEEE ${patterns.dayMonth}`),
    formatTime: (instant) => formatPattern(instant, 'HH:mm'),
    formatDateTime: (instant) => formatPattern(instant, `${shortenPattern(getDatePattern(instant))}, HH:mm`),
    formatTimeAgo: (instant) => describeElapsedTime(t, new Date(instant), getNow()),
    formatDay(date) {
      const dayOffset = countDaysBetween(toCalendarDate(getNow()), date);
      if (dayOffset === 0) return t('common.today');
      if (dayOffset === -1) return t('common.yesterday');
      if (dayOffset === 1) return t('common.tomorrow');
      return formatPattern(date, getDatePattern(date));
    },
  };
}

/** Joins the parts that are present: "Female · 58 years". */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}
