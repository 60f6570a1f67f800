import type { CalendarDate, Instant } from '@/lib/dates';

/** Every time zone's offset is a multiple of this interval, so an interval lies within one local date. */
const OFFSET_STEP_MS = 15 * 60_000;

/** Returns a function that gives an instant's date in `timeZone`. It caches, since `Intl` is slow on Hermes. */
export function createZonedDateResolver(timeZone: string): (instant: Instant) => CalendarDate {
  const dateFormat = new Intl.DateTimeFormat('en-US', {
    timeZone,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
  });
  const datesByInterval = new Map<number, CalendarDate>();
  return (instant) => {
    const timeMs = Date.parse(instant);
    const intervalIndex = Math.floor(timeMs / OFFSET_STEP_MS);
    const date =
      datesByInterval.get(intervalIndex) ??
      dateFormat.format(timeMs).replace(/(\d+)\/(\d+)\/(\d+)/, '$3-$1-$2');
    datesByInterval.set(intervalIndex, date);
    return date;
  };
}
