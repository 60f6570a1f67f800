import { and, eq, type SQL } from 'drizzle-orm';

import { readRecord } from '@/lib/db/recordStore';
import { tasks } from '@/lib/db/schema';
import type { Task, TaskStatus } from '@/lib/records';
import { assertPermitted, runEdit, type Editor } from '@/lib/sync/edits';
import type { Workspace } from '@/lib/workspace';

type User = Workspace['user'];

export interface TaskDetails extends Pick<Task, 'type' | 'title' | 'notes' | 'dueDate' | 'patientId'> {
  /** Defaults to the signed-in user. Only an admin may choose another. */
  assigneeId?: string;
}

export interface NewTask extends TaskDetails {
  /** Create it once per form: a repeated call with the same `id` returns the first task. */
  id?: string;
}

export function canEditTask(user: User, task: Pick<Task, 'assigneeId'>): boolean {
  return user.role === 'admin' || task.assigneeId === user.id;
}

async function requireEditableTask(editor: Editor, user: User, taskId: string): Promise<Task> {
  const task = await editor.requireRecord('task', taskId);
  assertPermitted(canEditTask(user, task), "change another user's task");
  return task;
}

function saveTaskStatus(editor: Editor, task: Task, status: TaskStatus): Promise<Task> {
  return editor.saveRecord('task', { ...task, status, completedAt: status === 'done' ? editor.now : null });
}

export function createTask(workspace: Workspace, input: NewTask): Promise<Task> {
  const { id = workspace.createId(), assigneeId = workspace.user.id, ...details } = input;
  return runEdit(workspace, async (editor) => {
    assertPermitted(canEditTask(workspace.user, { assigneeId }), 'assign a task to another user');
    return (
      (await readRecord(editor.transaction, 'task', id)) ??
      editor.saveRecord('task', {
        ...details,
        id,
        assigneeId,
        referralId: null,
        status: 'pending',
        completedAt: null,
        createdAt: editor.now,
      })
    );
  });
}

export function updateTask(
  workspace: Workspace,
  taskId: string,
  changes: Partial<TaskDetails>,
): Promise<Task> {
  const definedChanges = Object.fromEntries(
    Object.entries(changes).filter(([, value]) => value !== undefined),
  );
  return runEdit(workspace, async (editor) => {
    const task = { ...(await requireEditableTask(editor, workspace.user, taskId)), ...definedChanges };
    assertPermitted(canEditTask(workspace.user, task), 'assign a task to another user');
    return editor.saveRecord('task', task);
  });
}

/** Setting `pending` reopens the task, which is how a completion is undone. */
export function setTaskStatus(workspace: Workspace, taskId: string, status: TaskStatus): Promise<Task> {
  return runEdit(workspace, async (editor) => {
    const task = await requireEditableTask(editor, workspace.user, taskId);
    return task.status === status ? task : saveTaskStatus(editor, task, status);
  });
}

export function deleteTask(workspace: Workspace, taskId: string): Promise<void> {
  return runEdit(workspace, async (editor) => {
    await requireEditableTask(editor, workspace.user, taskId);
    await editor.deleteRecord('task', taskId);
  });
}

/** Closes the pending tasks that match `condition` and that `user` may edit, as part of another edit. */
export async function closePendingTasks(
  editor: Editor,
  user: User,
  condition: SQL,
  status: 'done' | 'cancelled',
): Promise<void> {
  const pendingTasks = await editor.transaction
    .select()
    .from(tasks)
    .where(and(condition, eq(tasks.status, 'pending')));
  for (const task of pendingTasks) {
    if (canEditTask(user, task)) await saveTaskStatus(editor, task, status);
  }
}
