// The phone's version of the server's dashboard figures. Both are tested on server/tests/fixtures/figures.json.
import { and, eq, gte, inArray, lt, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import { addCalendarDays, type CalendarDate, type Instant } from '@/lib/dates';
import type { Reader } from '@/lib/db/database';
import { patients, referrals, screenings, tasks } from '@/lib/db/schema';
import type { TaskStatus } from '@/lib/records';

import type { DayFigures, Figures } from './figures';
import { createZonedDateResolver, listDayStarts } from './zonedDates';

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

/** Counts the rows that meet `condition` and whose `column` lies between each of `boundaries` and the next. */
async function countByDay(
  reader: Reader,
  column: SQLiteColumn,
  condition: SQL | undefined,
  boundaries: (Instant | CalendarDate)[],
): Promise<number[]> {
  const ranges = boundaries.slice(1).map((end, index) => [boundaries[index], end]);
  const isInDay = and(gte(column, sql`day.value ->> 0`), lt(column, sql`day.value ->> 1`));
  const rows = await reader.values<[number]>(sql`
    select (select count(*) from ${column.table} where ${and(condition, isInDay)})
    from json_each(${JSON.stringify(ranges)}) as day order by day.key`);
  return rows.map(([count]) => count);
}

/** Returns the figures of each of `dates` but the last, which only ends the day before it. */
async function readDayFigures(
  reader: Reader,
  { userId, timeZone }: ProgressRequest,
  dates: CalendarDate[],
): Promise<DayFigures[]> {
  const dayStarts = listDayStarts(dates, timeZone);
  const isOwnScreening = and(eq(screenings.performedBy, userId), eq(screenings.enteredInError, false));
  const isOwnReferral = eq(referrals.createdBy, userId);
  const isCompletedReferral = and(isOwnReferral, eq(referrals.status, 'completed'));
  const matchOwnTasks = (statuses: TaskStatus[]): SQL | undefined =>
    and(eq(tasks.assigneeId, userId), inArray(tasks.status, statuses));

  const counts: Record<keyof Figures, number[]> = {
    patientsRegistered: await countByDay(
      reader,
      patients.createdAt,
      eq(patients.createdBy, userId),
      dayStarts,
    ),
    screeningsDone: await countByDay(reader, screenings.performedAt, isOwnScreening, dayStarts),
    referralsOpened: await countByDay(reader, referrals.createdAt, isOwnReferral, dayStarts),
    referralsCompleted: await countByDay(reader, referrals.createdAt, isCompletedReferral, dayStarts),
    tasksDue: await countByDay(reader, tasks.dueDate, matchOwnTasks(['pending', 'done']), dates),
    tasksDone: await countByDay(reader, tasks.dueDate, matchOwnTasks(['done']), dates),
  };
  return dates.slice(0, -1).map((date, index) => {
    const day = { date, ...ZERO_FIGURES };
    for (const name of FIGURE_NAMES) day[name] = counts[name][index] ?? 0;
    return day;
  });
}

/** The period is the `rangeDays` days that end today; the previous period is as many days before it. */
export async function readProgress(reader: Reader, request: ProgressRequest): Promise<Progress> {
  const { rangeDays, timeZone, now } = request;
  const startDate = addCalendarDays(createZonedDateResolver(timeZone)(now.getTime()), 1 - 2 * rangeDays);
  const dates = Array.from({ length: 2 * rangeDays + 1 }, (_, index) => addCalendarDays(startDate, index));
  const allDays = await readDayFigures(reader, request, dates);

  const days = allDays.slice(rangeDays);
  return { totals: sumFigures(days), previousTotals: sumFigures(allDays.slice(0, rangeDays)), days };
}
