import { countDaysBetween, type CalendarDate } from '@/lib/dates';
import type { Task } from '@/lib/records';

/** Returns 0 unless the task is pending and `today` is after its due date. */
export function countOverdueDays(task: Pick<Task, 'status' | 'dueDate'>, today: CalendarDate): number {
  return task.status === 'pending' ? Math.max(0, countDaysBetween(task.dueDate, today)) : 0;
}
