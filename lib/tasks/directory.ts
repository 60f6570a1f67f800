import type { ApiClient } from '@/lib/api/client';
import type { Page } from '@/lib/api/page';
import { getFullName } from '@/lib/patients/labels';
import { TASK_STATUSES } from '@/lib/records';
import { storeFetchedRecords } from '@/lib/sync/serverChanges';
import type { Workspace } from '@/lib/workspace';

import type { TaskFilter, TaskItem } from './queries';

/** Also stores the page, so that its rows open from SQLite. The server filters only by a `TaskStatus` view. */
export async function fetchTaskPage(
  api: ApiClient,
  workspace: Workspace,
  { view, assigneeId }: TaskFilter,
  cursor: string | undefined,
): Promise<Page<TaskItem>> {
  const status = TASK_STATUSES.find((candidate) => candidate === view);
  const { items, patients, nextCursor } = await api.request((client) =>
    client.GET('/directory/tasks', { params: { query: { status, assigneeId, cursor } } }),
  );
  await storeFetchedRecords(workspace, { patient: patients, task: items });
  const names = new Map<string | null, string>(patients.map((patient) => [patient.id, getFullName(patient)]));
  return {
    items: items.map((task) => ({ ...task, patientName: names.get(task.patientId) ?? null, urgency: null })),
    nextCursor,
  };
}
