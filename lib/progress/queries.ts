// The phone's version of the server's dashboard figures. Both are tested on server/tests/fixtures/figures.json.
import { and, eq, gte, inArray } from 'drizzle-orm';

import { addCalendarDays, type CalendarDate, type Instant } from '@/lib/dates';
import type { Reader } from '@/lib/db/database';
import { patients, referrals, screenings, tasks } from '@/lib/db/schema';

import type { DayFigures, Figures } from './figures';
import { createZonedDateResolver } from './zonedDates';

const ZERO_FIGURES: Figures = {
  patientsRegistered: 0,
  screeningsDone: 0,
  referralsOpened: 0,
  referralsCompleted: 0,
  tasksDue: 0,
  tasksDone: 0,
};
const FIGURE_NAMES = Object.keys(ZERO_FIGURES) as (keyof Figures)[];

export interface ProgressRequest {
  userId: string;
  rangeDays: number;
  /** The organization's time zone. */
  timeZone: string;
  now: Date;
}

export interface Progress {
  totals: Figures;
  previousTotals: Figures;
  /** Every day of the period, oldest first. */
  days: DayFigures[];
}

function sumFigures(days: Figures[]): Figures {
  const totals = { ...ZERO_FIGURES };
  for (const name of FIGURE_NAMES) totals[name] = days.reduce((sum, day) => sum + day[name], 0);
  return totals;
}

/** Returns the date of each counted record since `startDate`, and of some records just before it. */
async function readFigureDates(
  reader: Reader,
  userId: string,
  startDate: CalendarDate,
  getZonedDate: (instant: Instant) => CalendarDate,
): Promise<Record<keyof Figures, CalendarDate[]>> {
  // A local day starts less than a day before the same UTC day.
  const lowerBound = addCalendarDays(startDate, -1);
  const patientRows = await reader
    .select({ at: patients.createdAt })
    .from(patients)
    .where(and(eq(patients.createdBy, userId), gte(patients.createdAt, lowerBound)));
  const screeningRows = await reader
    .select({ at: screenings.performedAt })
    .from(screenings)
    .where(
      and(
        eq(screenings.performedBy, userId),
        eq(screenings.enteredInError, false),
        gte(screenings.performedAt, lowerBound),
      ),
    );
  const referralRows = await reader
    .select({ at: referrals.createdAt, status: referrals.status })
    .from(referrals)
    .where(and(eq(referrals.createdBy, userId), gte(referrals.createdAt, lowerBound)));
  const taskRows = await reader
    .select({ dueDate: tasks.dueDate, status: tasks.status })
    .from(tasks)
    .where(
      and(
        eq(tasks.assigneeId, userId),
        inArray(tasks.status, ['pending', 'done']),
        gte(tasks.dueDate, startDate),
      ),
    );

  const toDates = (rows: { at: Instant }[]): CalendarDate[] => rows.map((row) => getZonedDate(row.at));
  return {
    patientsRegistered: toDates(patientRows),
    screeningsDone: toDates(screeningRows),
    referralsOpened: toDates(referralRows),
    referralsCompleted: toDates(referralRows.filter((row) => row.status === 'completed')),
    tasksDue: taskRows.map((row) => row.dueDate),
    tasksDone: taskRows.filter((row) => row.status === 'done').map((row) => row.dueDate),
  };
}

/** The period is the `rangeDays` days that end today; the previous period is as many days before it. */
export async function readProgress(reader: Reader, request: ProgressRequest): Promise<Progress> {
  const { userId, rangeDays, timeZone, now } = request;
  const getZonedDate = createZonedDateResolver(timeZone);
  const startDate = addCalendarDays(getZonedDate(now.toISOString()), 1 - 2 * rangeDays);
  const allDays = Array.from({ length: 2 * rangeDays }, (_, index) => ({
    date: addCalendarDays(startDate, index),
    ...ZERO_FIGURES,
  }));
  const daysByDate = new Map(allDays.map((day) => [day.date, day]));

  const figureDates = await readFigureDates(reader, userId, startDate, getZonedDate);
  for (const name of FIGURE_NAMES) {
    for (const date of figureDates[name]) {
      const day = daysByDate.get(date);
      if (day) day[name] += 1;
    }
  }

  const days = allDays.slice(rangeDays);
  return { totals: sumFigures(days), previousTotals: sumFigures(allDays.slice(0, rangeDays)), days };
}
