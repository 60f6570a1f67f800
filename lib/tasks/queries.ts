import {
  and,
  asc,
  desc,
  eq,
  getTableColumns,
  gt,
  gte,
  inArray,
  lt,
  lte,
  ne,
  sql,
  type SQL,
} from 'drizzle-orm';

import { addCalendarDays, parseCalendarDate, type CalendarDate } from '@/lib/dates';
import type { Reader } from '@/lib/db/database';
import { withoutIndex } from '@/lib/db/planner';
import { patients, referrals, tasks } from '@/lib/db/schema';
import { patientNameColumn } from '@/lib/patients/columns';
import type { Task, TaskStatus, Urgency } from '@/lib/records';
import { urgencyRankColumn } from '@/lib/referrals/queries';

/** Today shows this many tasks of a group; the task list has the rest. */
export const TASK_GROUP_LIMIT = 20;

export interface TaskItem extends Task {
  patientName: string | null;
  /** The urgency of the referral that the task follows up. */
  urgency: Urgency | null;
}

export interface TaskGroup {
  items: TaskItem[];
  totalCount: number;
}

export interface DayPlan {
  overdue: TaskGroup;
  dueToday: TaskGroup;
  doneTodayCount: number;
  upcomingCount: number;
}

/** `due` and `upcoming` divide the pending tasks at today. `finished` is done or cancelled. */
export type TaskView = TaskStatus | 'due' | 'upcoming' | 'finished';

export interface TaskFilter {
  view: TaskView;
  today: CalendarDate;
  assigneeId?: string;
}

const IS_PENDING = eq(tasks.status, 'pending');

function selectTaskItems(reader: Reader) {
  return reader
    .select({ ...getTableColumns(tasks), patientName: patientNameColumn, urgency: referrals.urgency })
    .from(tasks)
    .leftJoin(patients, eq(patients.id, tasks.patientId))
    .leftJoin(referrals, eq(referrals.id, tasks.referralId));
}

async function readTaskGroup(reader: Reader, condition: SQL | undefined): Promise<TaskGroup> {
  const order = [desc(urgencyRankColumn), tasks.dueDate, tasks.createdAt, tasks.id];
  // Sorting the IDs first spares the join to patients for the tasks beyond the limit.
  const firstIds = reader
    .select({ id: tasks.id })
    .from(tasks)
    .leftJoin(referrals, eq(referrals.id, tasks.referralId))
    .where(condition)
    .orderBy(...order)
    .limit(TASK_GROUP_LIMIT);
  return {
    items: await selectTaskItems(reader)
      .where(inArray(tasks.id, firstIds))
      .orderBy(...order),
    totalCount: await reader.$count(tasks, condition),
  };
}

/** Within each group, emergency follow-ups come first, then urgent ones, then the earliest due date. */
export async function readDayPlan(reader: Reader, assigneeId: string, today: CalendarDate): Promise<DayPlan> {
  const isAssigned = eq(tasks.assigneeId, assigneeId);
  const isDoneToday = and(
    eq(withoutIndex(tasks.assigneeId), assigneeId),
    eq(tasks.status, 'done'),
    gte(tasks.completedAt, parseCalendarDate(today).toISOString()),
    lt(tasks.completedAt, parseCalendarDate(addCalendarDays(today, 1)).toISOString()),
  );
  return {
    overdue: await readTaskGroup(reader, and(isAssigned, IS_PENDING, lt(tasks.dueDate, today))),
    dueToday: await readTaskGroup(reader, and(isAssigned, IS_PENDING, eq(tasks.dueDate, today))),
    doneTodayCount: await reader.$count(tasks, isDoneToday),
    upcomingCount: await reader.$count(tasks, and(isAssigned, IS_PENDING, gt(tasks.dueDate, today))),
  };
}

export function countDueTasks({ overdue, dueToday }: DayPlan): number {
  return overdue.totalCount + dueToday.totalCount;
}

function buildViewCondition({ view, today }: TaskFilter): SQL | undefined {
  switch (view) {
    case 'due':
      return and(IS_PENDING, lte(tasks.dueDate, today));
    case 'upcoming':
      return and(IS_PENDING, gt(tasks.dueDate, today));
    case 'finished':
      return ne(tasks.status, 'pending');
    case 'done':
      return eq(withoutIndex(tasks.status), view);
    default:
      return eq(tasks.status, view);
  }
}

/** Lists pending tasks by earliest due date, and finished tasks by latest change. */
export function listTasks(
  reader: Reader,
  filter: TaskFilter,
  { after, limit }: { after: TaskItem | null; limit: number },
): Promise<TaskItem[]> {
  const isFinished = ['done', 'cancelled', 'finished'].includes(filter.view);
  const sortKey = isFinished ? 'updatedAt' : 'dueDate';
  const [direction, follows] = isFinished ? [desc, lt] : [asc, gt];
  return selectTaskItems(reader)
    .where(
      and(
        buildViewCondition(filter),
        filter.assigneeId ? eq(withoutIndex(tasks.assigneeId), filter.assigneeId) : undefined,
        after
          ? follows(sql`(${tasks[sortKey]}, ${tasks.id})`, sql`(${after[sortKey]}, ${after.id})`)
          : undefined,
      ),
    )
    .orderBy(direction(tasks[sortKey]), direction(tasks.id))
    .limit(limit);
}
