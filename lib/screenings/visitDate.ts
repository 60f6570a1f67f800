import { setHours } from 'date-fns/setHours';

import { parseCalendarDate, toCalendarDate, type CalendarDate, type Instant } from '@/lib/dates';

export function getVisitDate(screening: { performedAt: Instant }): CalendarDate {
  return toCalendarDate(new Date(screening.performedAt));
}

/** A back-dated visit is stored at noon, so that it keeps its date in nearby time zones. */
export function getBackDatedInstant(visitDate: CalendarDate): Instant {
  return setHours(parseCalendarDate(visitDate), 12).toISOString();
}
