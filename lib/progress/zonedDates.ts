import type { CalendarDate, Instant } from '@/lib/dates';

/** Every time zone's offset is a multiple of this interval, so every day starts at a multiple of it. */
const OFFSET_STEP_MS = 15 * 60_000;

/** Returns a function that gives an instant's date in `timeZone`. */
export function createZonedDateResolver(timeZone: string): (instant: Instant | number) => CalendarDate {
  const dateFormat = new Intl.DateTimeFormat('en-US', {
    timeZone,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
  });
  return (instant) => dateFormat.format(new Date(instant)).replace(/(\d+)\/(\d+)\/(\d+)/, '$3-$1-$2');
}

/** Returns the first instant of each of `dates` in `timeZone`. */
export function listDayStarts(dates: CalendarDate[], timeZone: string): Instant[] {
  const getZonedDate = createZonedDateResolver(timeZone);
  // `Intl` is slow on Hermes. Each search starts from the previous day's offset, so it takes two calls.
  let offsetMs = 0;
  return dates.map((date) => {
    const utcStartMs = Date.parse(date);
    while (getZonedDate(utcStartMs + offsetMs) < date) offsetMs += OFFSET_STEP_MS;
    while (getZonedDate(utcStartMs + offsetMs - OFFSET_STEP_MS) >= date) offsetMs -= OFFSET_STEP_MS;
    return new Date(utcStartMs + offsetMs).toISOString();
  });
}
