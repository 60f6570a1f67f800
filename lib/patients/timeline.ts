import { eq } from 'drizzle-orm';

import type { Instant } from '@/lib/dates';
import type { Reader } from '@/lib/db/database';
import { referrals, screenings, tasks } from '@/lib/db/schema';
import type { Referral, Screening, Task } from '@/lib/records';

export type TimelineEntry = { id: string; at: Instant } & (
  | { type: 'screening'; screening: Screening }
  | { type: 'referral'; referral: Referral }
  | { type: 'task'; task: Task }
);

/** Lists the pending tasks by due date, then everything else, newest first. */
export async function readTimeline(reader: Reader, patientId: string): Promise<TimelineEntry[]> {
  const taskRows = await reader
    .select()
    .from(tasks)
    .where(eq(tasks.patientId, patientId))
    .orderBy(tasks.dueDate);
  const screeningRows = await reader.select().from(screenings).where(eq(screenings.patientId, patientId));
  const referralRows = await reader.select().from(referrals).where(eq(referrals.patientId, patientId));

  const taskEntries = taskRows.map((task) => ({
    type: 'task' as const,
    id: task.id,
    at: task.completedAt ?? task.updatedAt,
    task,
  }));
  const pastEntries: TimelineEntry[] = [
    ...taskEntries.filter((entry) => !isPendingTask(entry)),
    ...referralRows.map((referral) => ({
      type: 'referral' as const,
      id: referral.id,
      at: referral.createdAt,
      referral,
    })),
    ...screeningRows.map((screening) => ({
      type: 'screening' as const,
      id: screening.id,
      at: screening.performedAt,
      screening,
    })),
  ];
  return [
    ...taskEntries.filter(isPendingTask),
    ...pastEntries.sort((first, second) => Date.parse(second.at) - Date.parse(first.at)),
  ];
}

export function isPendingTask(entry: TimelineEntry): boolean {
  return entry.type === 'task' && entry.task.status === 'pending';
}
